import { type Client, NoticeMarks } from '@shootday/client';
import { dismissalOf, type Notice, step } from '@shootday/core';
import type { Notifier } from '../platform/notifier';
import { pathOf } from './notice-path';
import { pushToken } from './push-token';

async function registerPushToken(client: Client): Promise<void> {
  const token = await pushToken();
  if (token) await client.dispatch(step('member.setPushToken', { pushToken: token }));
}

/** Drops held changes that a producer has applied, which would otherwise stay under "Not applied". */
async function forgetHeldChanges(client: Client, { shootId, at }: Notice): Promise<void> {
  for (const { key, status, action } of client.notApplied)
    if (status === 'held' && action.shootId === shootId && action.at <= at && !dismissalOf(client.notices(), action.id))
      await client.dismiss(key);
}

/** Raises each notice once, as syncing brings it. A failure is only logged, since the badges do not depend on it. */
export function watchOutbox(client: Client, notifier: Notifier): () => void {
  let known: readonly Notice[] | undefined;
  let registered = false;

  async function raiseDue(): Promise<void> {
    for (const notice of await NoticeMarks.of(client).claimDue()) {
      const { id, title, body } = notice;
      if (notice.kind === 'held_changes_applied') await forgetHeldChanges(client, notice);
      await notifier.raise({ id, title, body, path: pathOf(notice) }).catch(logFailure);
    }
  }

  function check(): void {
    if (!registered && client.connection === 'online') {
      registered = true;
      registerPushToken(client).catch((error) => console.warn('This phone has no push token.', error));
    }
    if (known === client.notices()) return;
    known = client.notices();
    raiseDue().catch(logFailure);
  }

  check();
  return client.subscribe(check);
}

function logFailure(error: unknown): void {
  console.warn('A notice could not be raised.', error);
}
