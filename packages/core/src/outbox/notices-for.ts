import type { Actor } from '../actions/context';
import { deriveId } from '../records/ids';
import type { Notice, NoticeContent } from './notice';

/** The actor gets no notice of their own action, but may remove one that they have. */
export function noticesFor(
  memberIds: readonly string[],
  { replaces, ...content }: NoticeContent,
  { actionId, actor, now }: { actionId: string; actor: Actor; now: string },
): Notice[] {
  return [...new Set(memberIds)]
    .filter((memberId) => content.removed || memberId !== actor.id)
    .map((memberId) => ({ ...content, id: deriveId(memberId, content.kind, replaces ?? actionId), memberId, at: now }));
}
