import { z } from 'zod';
import { EVERYONE } from '../members/roles';
import { Note } from '../records/fields';
import { count } from '../text';
import { defineOfficeAction } from './define-action';
import { Step } from './envelope';
import { Refusal } from './refusal';

const MOST_STEPS = 25_000;

/** Many actions, applied whole or not at all, with one undo. Each is checked as if it came alone. */
export const batch = defineOfficeAction({
  type: 'batch',
  allowed: [...EVERYONE, 'system'],
  args: z.object({ summary: Note.optional(), actions: z.array(Step).max(MOST_STEPS, `must be at most ${MOST_STEPS}`) }),
  describe: (_, { summary, actions }) => summary ?? count(actions.length, 'change'),
  apply(_, { actions }, context) {
    for (const step of actions) {
      if (step.type === 'batch') throw new Refusal('invalid', 'A batch cannot hold another batch.');
      context.run(step);
    }
  },
});
