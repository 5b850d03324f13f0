import type { Notice } from '../outbox/notice';
import { type Change, Draft } from '../records/draft';
import type { Tables } from '../records/scopes';
import { fieldLabel } from '../text';
import { summaryAfterHeld } from '../wrap/held-summary';
import { HELD_MESSAGE, hold } from '../wrap/hold';
import { ActionRun, DayLocked, type RunOptions } from './action-run';
import type { Trace, World } from './context';
import type { Envelope } from './envelope';
import { toFieldChange } from './field-changes';
import type { Job } from './jobs';
import { Refusal } from './refusal';

export interface Outcome {
  status: 'applied' | 'refused' | 'held';
  summary: string;
  /** Why it was not applied. */
  refusal?: Refusal;
  /** Present when it was applied. */
  trace?: Trace;
  changes: Change[];
  jobs: Job[];
  notices: Notice[];
}

/** Applies one action, whole or not at all. Phones, the planner and the server all come through here. */
export function runAction(world: World, action: Envelope, options: RunOptions): Outcome {
  const { actor } = options;
  const run = new ActionRun(world, options);
  const outcome = (status: Outcome['status'], refusal?: Refusal): Outcome => ({
    status,
    refusal,
    summary: run.summary ?? fieldLabel(action.type.replace('.', ' ')),
    changes: run.keep(),
    jobs: run.jobs,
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
    if (!(error instanceof DayLocked) || error.shootId !== action.shootId || options.witness)
      return outcome('refused', error);
    run.summary = summaryAfterHeld(world, action, options) ?? run.summary;
    const context = run.context(action, actor);
    hold(context.day(error.shootId, { evenLocked: true }), action, outcome('held').summary, context);
    return outcome('held', new Refusal('locked', HELD_MESSAGE));
  }
}

/** A world that leaves its source untouched: for a device's replay, and for asking "what if". */
export class ScratchWorld implements World {
  readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly tablesOf: (scope: string) => Tables,
    readonly trace: (actionId: string) => Trace | undefined = () => undefined,
    readonly isUndone?: (actionId: string) => boolean,
  ) {}

  draft(scope: string): Draft {
    const draft = this.drafts.get(scope) ?? new Draft(scope, this.tablesOf(scope));
    this.drafts.set(scope, draft);
    return draft;
  }
}
