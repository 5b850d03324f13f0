import type { Actor } from '../actions/context';
import { deriveId } from '../records/ids';
import type { Notice, NoticeContent } from './notice';

/** Nobody is told of their own doing. */
export function noticesFor(
  memberIds: readonly string[],
  { replaces, ...content }: NoticeContent,
  { actionId, actor, now }: { actionId: string; actor: Actor; now: string },
): Notice[] {
  return [...new Set(memberIds)]
    .filter((memberId) => memberId !== actor.id)
    .map((memberId) => ({ ...content, id: deriveId(memberId, content.kind, replaces ?? actionId), memberId, at: now }));
}
