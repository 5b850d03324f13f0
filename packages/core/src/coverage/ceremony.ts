import { defineTrigger } from '../actions/define-trigger';
import type { Block } from '../schedule/block';

const CEREMONY = /\bceremony(?: (?:begins|starts)| (?:at|in) .*| ?[(:,–—-].*)?$/i;
const AROUND_IT = /\b(?:pre|post|before|after|to|for|from|of|rehearsal|set-? ?up|ends?)\b/i;

function isCeremony({ type, sceneLabel = '' }: Block): boolean {
  return type === 'scene' && CEREMONY.test(sceneLabel) && !AROUND_IT.test(sceneLabel);
}

/** An event's ceremony does not wait for its photographers, so it is fixed unless someone says otherwise. */
export const fixCeremonies = defineTrigger({
  on: ['blocks', 'shoots'],
  run(day, changes) {
    if (day.shoot.type !== 'event') return;
    const fresh = changes.flatMap(({ collection, before, after }) => {
      if (collection === 'shoots') return before?.type === 'production' ? day.blocks.all() : [];
      return after.removed || (before && isCeremony(before)) ? [] : [after];
    });
    for (const block of fresh)
      if (block.fixed === undefined && isCeremony(block)) day.blocks.update(block.id, { fixed: true });
  },
});
