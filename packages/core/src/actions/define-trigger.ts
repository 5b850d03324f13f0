import type { CollectionIn, RecordOf } from '../records/model-types';
import type { MutableDay } from '../records/working-copy';
import type { ActionContext } from './context';

type ChangeIn<C extends CollectionIn<'shoot'>> = {
  [Name in C]: { collection: Name; before: RecordOf<Name> | undefined; after: RecordOf<Name> };
}[C];

export interface TriggerContext extends ActionContext {
  /** The action, or the one that it undoes, is meant to tell those whom it concerns. */
  readonly announced: boolean;
}

/**
 * What follows when records change, whichever action, undo or corrected time changed them. Undo does not reverse what a
 * trigger wrote: it runs the trigger again.
 */
export interface Trigger<C extends CollectionIn<'shoot'> = CollectionIn<'shoot'>> {
  on: readonly C[];
  /** It runs once on a batch's net changes, and not after each step. */
  perAction?: boolean;
  run(day: MutableDay, changes: readonly ChangeIn<C>[], context: TriggerContext): void;
}

export function defineTrigger<C extends CollectionIn<'shoot'>>(trigger: Trigger<C>): Trigger {
  return trigger;
}
