import {
  type Actor,
  deriveId,
  type Envelope,
  heldEnvelope,
  type Outcome,
  Refusal,
  type RefusalCode,
  runAction,
  ScratchWorld,
  type SentBack,
  SYSTEM,
  sortBy,
  step,
  type World,
} from '@shootday/core';
import type { LogDocument } from '../database/database';
import { type FirstOrder, hasEffect } from './first-order';

const HELD = 'A backup was restored, and this is held until it fits again or the producer decides.';
const OUT_OF_ORDER = 'A backup was restored, and this came back out of order. Check that it stands as you want it.';
/** Refusals that no other device's actions would lift. */
const LASTING: readonly (RefusalCode | undefined)[] = ['forbidden', 'invalid', 'exists', 'too_large'];

/**
 * Runs the actions that devices send back after a restore. One that would not have its first effect is held for the
 * producer, and applied by itself if what it needs comes back later.
 */
export class SentBackActions {
  constructor(
    private readonly world: World,
    private readonly now: string,
    readonly order: FirstOrder,
  ) {}

  run(action: Envelope, actor: Actor, sentBack: SentBack): Outcome {
    const { world, now } = this;
    const trial = this.tryOut(action, actor);
    if (this.fits(action, sentBack, trial) || LASTING.includes(trial.refusal?.code))
      return runAction(world, action, { actor, now });

    if (!action.shootId) {
      // Only a shoot has a list of held changes, so here the author is told.
      if (trial.refusal || !(hasEffect(trial) || action.args.was)) return runAction(world, action, { actor, now });
      const refusal = new Refusal('conflict', OUT_OF_ORDER);
      const { summary, used } = trial;
      return { status: 'refused', refusal, summary, used, changes: [], jobs: [], notices: [] };
    }
    const held = { id: action.id, actionJson: JSON.stringify(action), actor, summary: trial.summary, sentBack };
    const holding = runAction(
      world,
      { ...action, ...step('restore.hold', held, action.shootId) },
      { actor: SYSTEM, now },
    );
    return holding.refusal
      ? holding
      : { ...holding, status: 'held', trace: undefined, refusal: new Refusal('blocked', HELD) };
  }

  /** Applies a shoot's held actions that now fit, in their first order. Each must be logged before the next is asked for. */
  *applyHeld(shootId: string): Generator<{ action: Envelope; outcome: Outcome; sentBack: LogDocument['sentBack'] }> {
    const { world, now } = this;
    const { heldActions } = world.workingCopy(shootId).editors;
    for (const held of sortBy(
      heldActions.where('status', 'held'),
      ({ sentBack }) => sentBack?.version ?? 0,
      ({ order }) => order,
    )) {
      const { id, actor, sentBack } = held;
      if (sentBack?.status !== 'applied' || heldActions.get(id)?.status !== 'held') continue;
      const first = heldEnvelope(held);
      // Its own lock was held, so the lock that it would now lift is a later one.
      if (first.type === 'shoot.reopen') continue;
      if (!this.fits(first, sentBack, this.tryOut(first, actor))) continue;
      const action = { ...step('restore.apply', { id }, shootId), id: deriveId(id, 'after a restore'), at: first.at };
      const outcome = runAction(world, action, { actor: SYSTEM, now });
      if (!outcome.refusal) yield { action, outcome, sentBack: { type: first.type, version: sentBack.version ?? 0 } };
    }
  }

  private tryOut(action: Envelope, actor: Actor): Outcome {
    const { world, now } = this;
    return runAction(new ScratchWorld((scope) => world.workingCopy(scope).tables, world.trace), action, { actor, now });
  }

  private fits(action: Envelope, sentBack: SentBack, trial: Outcome): boolean {
    // A lock prints the day as it stands, and only the producer can tell that every device is back.
    if (action.type === 'shoot.lock') return false;
    return sentBack.status === 'applied' && hasEffect(trial) && !this.order.overwritesLater(action, sentBack, trial);
  }
}
