import type { AlertCancellation } from '@shootday/core';
import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  type NotificationTaskPayload,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const TASK = 'cancel-alert';

defineTask<NotificationTaskPayload>(TASK, async ({ data: push }) => {
  if ('actionIdentifier' in push) return;
  const { cancel }: Partial<AlertCancellation> = JSON.parse(push.data.dataString ?? '{}');
  if (!cancel) return;
  const scheduled = (await getAllScheduledNotificationsAsync()).find(({ identifier }) => identifier === cancel.id);
  // The app may have woken and moved the alert while this push was on its way.
  if (scheduled?.content.data?.dueAt === cancel.dueAt) await cancelScheduledNotificationAsync(cancel.id);
});

registerTaskAsync(TASK).catch((error) => console.warn('Alerts cannot be cancelled while the app sleeps.', error));
