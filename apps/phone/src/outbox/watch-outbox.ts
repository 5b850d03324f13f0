import { type Client, NoticeMarks } from '@shootday/client';
import { dismissalOf, type Notice, noticeKey, noticeMessage } from '@shootday/core';
import type { Notifier } from '../platform/notifier';
import { DevicePush } from './device-push';

/** Drops held changes that a producer has applied, which would otherwise stay under "Not applied". */
async function forgetHeldChanges(client: Client, { shootId, at }: Notice): Promise<void> {
  for (const { key, status, action } of client.notApplied)
    if (status === 'held' && action.shootId === shootId && action.at <= at && !dismissalOf(client.notices(), action.id))
      await client.dismiss(key);
}

/** Raises each notice once, as syncing brings it. A failure is only logged, since the badges do not depend on it. */
export function watchOutbox(client: Client, notifier: Notifier): () => void {
  let known: readonly Notice[] | undefined;
  let online = false;
  const push = DevicePush.of(client);

  async function raiseDue(): Promise<void> {
    for (const notice of await NoticeMarks.of(client).claimDue()) {
      if (notice.kind === 'held_changes_applied') await forgetHeldChanges(client, notice);
      if (await push.claim(noticeKey(notice))) await notifier.raise(noticeMessage(notice)).catch(logFailure);
    }
  }

  function check(): void {
    if (!online && client.connection === 'online') void push.connect();
    online = client.connection === 'online';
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
