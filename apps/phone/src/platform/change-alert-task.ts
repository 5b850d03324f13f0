import type { AlertChange } from '@shootday/core';
import { type NotificationTaskPayload, registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { changeAlert } from './notifications';

const TASK = 'change-alert';

defineTask<NotificationTaskPayload>(TASK, async ({ data: push }) => {
  if ('actionIdentifier' in push) return;
  const { change }: { change?: AlertChange } = JSON.parse(push.data.dataString ?? '{}');
  if (change) await changeAlert(change);
});

registerTaskAsync(TASK).catch((error) => console.warn('Alerts cannot be changed while the app sleeps.', error));
