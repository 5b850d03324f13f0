import { ActionRun, type RunOptions } from '../actions/action-run';
import type { World } from '../actions/context';
import type { Envelope } from '../actions/envelope';
import { sortBy } from '../records/lists';
import { Refusal } from '../records/refusal';
import { editorOf, type MutableDay } from '../records/working-copy';
import { type HeldAction, heldEnvelope } from '../wrap/held-action';
import { collectionsIn } from './collections';
import { MODEL } from './model';

const NAMING_FIELDS = ['id', 'blockId', 'shotId', 'takeId', 'bookingId'];

/** The held changes that make the records which this action names, with those that they need in turn. */
function makersOf(day: MutableDay, { args }: Envelope, earlier: readonly HeldAction[]): HeldAction[] {
  const isMissing = (id: unknown): boolean =>
    typeof id === 'string' && collectionsIn('shoot').every((name) => !editorOf(day, name).getEvenRemoved(id));
  return NAMING_FIELDS.map((field) => args[field])
    .filter(isMissing)
    .flatMap((id) => {
      const index = earlier.findIndex(({ actionJson }) => actionJson.includes(`"${id}"`));
      const maker = earlier[index];
      return maker ? [...makersOf(day, heldEnvelope(maker), earlier.slice(0, index)), maker] : [];
    });
}

/**
 * The words for a change whose record is itself held, such as the cut of a held roll. It is described on the day as
 * those changes would leave it, and they are then taken back.
 */
export function summaryAfterHeld(world: World, action: Envelope, options: RunOptions): string | undefined {
  const trial = new ActionRun(MODEL, world, options);
  const day = trial.context(action, options.actor).day(action.shootId ?? '', { evenLocked: true });
  const makers = makersOf(day, action, sortBy(day.heldActions.where('status', 'held'), 'order'));
  if (makers.length === 0) return undefined;
  try {
    day.shoots.update(day.shoot.id, { status: 'live' });
    for (const held of new Set(makers)) trial.perform(heldEnvelope(held), held.actor, action);
    day.shoots.update(day.shoot.id, { status: 'locked' });
    trial.perform(action, options.actor);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  } finally {
    trial.rollBack();
  }
  return trial.summary;
}
