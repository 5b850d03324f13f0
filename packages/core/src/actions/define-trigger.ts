import type { CollectionIn, CollectionName, RecordOf } from '../records/model-types';
import type { MutableDay, MutableProject } from '../records/working-copy';
import type { ActionContext, Trace } from './context';

export type ChangeIn<C extends CollectionName> = {
  [Name in C]: { collection: Name; before: RecordOf<Name> | undefined; after: RecordOf<Name> };
}[C];

export interface TriggerContext extends ActionContext {
  /** The action, or the one that it undoes, is meant to tell those whom it concerns. */
  readonly announced: boolean;
  /** The action erases a person's data. */
  readonly erases: boolean;
  /** What the action takes back. */
  readonly undone: readonly Trace[];
}

/**
 * What follows when records change, whichever action, undo or corrected time changed them. Undo does not reverse what a
 * trigger wrote: it runs the trigger again.
 */
export interface Trigger<C extends CollectionName = CollectionName, State = MutableDay & MutableProject> {
  on: readonly C[];
  /** It runs once on a batch's net changes, and not after each step. */
  perAction?: boolean;
  /** It runs for a removed shoot too. */
  evenRemoved?: boolean;
  run(state: State, changes: readonly ChangeIn<C>[], context: TriggerContext): void;
}

export function defineTrigger<C extends CollectionIn<'shoot'>>(trigger: Trigger<C, MutableDay>): Trigger {
  return trigger;
}

export function defineProjectTrigger<C extends CollectionIn<'project'>>(trigger: Trigger<C, MutableProject>): Trigger {
  return trigger;
}
