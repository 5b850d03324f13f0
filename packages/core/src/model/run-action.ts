import { ActionRun, type RunOptions } from '../actions/action-run';
import type { Outcome, World } from '../actions/context';
import type { Envelope } from '../actions/envelope';
import { toFieldChange } from '../actions/field-changes';
import { pushNotices } from '../outbox/push-notices';
import { Refusal } from '../records/refusal';
import { DayLocked } from '../shoots/locked';
import { fieldLabel } from '../text';
import { HELD_MESSAGE, hold } from '../wrap/hold';
import { summaryAfterHeld } from './held-summary';
import { MODEL } from './model';

/** Applies one action, whole or not at all. Phones, the planner and the server all come through here. */
export function runAction(world: World, action: Envelope, options: RunOptions): Outcome {
  const { actor } = options;
  const run = new ActionRun(MODEL, world, options);
  const outcome = (status: Outcome['status'], refusal?: Refusal): Outcome => ({
    status,
    refusal,
    summary: run.summary ?? fieldLabel(action.type.replace('.', ' ')),
    erases: run.erases,
    changes: run.keep(),
    used: run.used,
    jobs: [...run.jobs, ...pushNotices(run.notices)],
    notices: run.notices,
  });

  try {
    run.perform(action, actor);
    const applied = outcome('applied');
    const changes = applied.changes.map(toFieldChange);
    applied.trace = {
      actor,
      at: action.at,
      summary: applied.summary,
      changes,
      final: run.final || undefined,
      undoWith: run.undoWith,
      announced: run.announced || undefined,
      undoes: run.undoes.length > 0 ? run.undoes : undefined,
    };
    return applied;
  } catch (error) {
    run.rollBack();
    if (!(error instanceof Refusal)) throw error;
    if (!(error instanceof DayLocked) || error.shootId !== action.shootId || options.onDevice)
      return outcome('refused', error);
    run.summary = summaryAfterHeld(world, action, options) ?? run.summary;
    const context = run.context(action, actor);
    hold(context.day(error.shootId, { evenLocked: true }), action, outcome('held').summary, context);
    return outcome('held', new Refusal('locked', HELD_MESSAGE));
  }
}
