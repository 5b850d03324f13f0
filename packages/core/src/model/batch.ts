import { z } from 'zod';
import { defineWorkspaceAction } from '../actions/define-action';
import { Step } from '../actions/envelope';
import { EVERYONE } from '../members/roles';
import { Note } from '../records/fields';
import { Refusal } from '../records/refusal';
import { count } from '../text';
import { withImportAdvice } from './check-import';

const MAX_STEPS = 25_000;

/** Many actions, applied whole or not at all, with one undo. Each is checked as if it came alone. */
export const batch = defineWorkspaceAction({
  type: 'batch',
  allowed: [...EVERYONE, 'system'],
  args: z.object({ summary: Note.optional(), actions: z.array(Step).max(MAX_STEPS, `must be at most ${MAX_STEPS}`) }),
  steps: 'actions',
  describe: (_, { summary, actions }) => summary ?? count(actions.length, 'change'),
  apply(_, { actions }, context) {
    for (const step of actions) {
      if (step.type === 'batch') throw new Refusal('invalid', 'A batch cannot hold another batch.');
      try {
        context.run(step);
      } catch (error) {
        throw withImportAdvice(error, actions);
      }
    }
  },
});
