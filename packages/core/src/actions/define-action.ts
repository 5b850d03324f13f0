import { z } from 'zod';
import { Id } from '../records/fields';
import type { Workspace } from '../records/scopes';
import type { MutableDay, MutableProject, MutableWorkspace } from '../records/working-copy';
import type { ActionContext, Actor } from './context';
import type { Step } from './envelope';
import type { Values } from './field-changes';

export interface ActionRules<Type extends string, Schema extends z.ZodType, State> {
  type: Type;
  allowed: readonly Actor['role'][];
  args: Schema;
  /** Narrows `allowed`, where the role is not enough to decide. */
  permits?(actor: Actor, args: z.output<Schema>, workspace: Workspace): boolean;
  /** The action in a person's words, for Undo, "Not applied" and the history. It runs before `apply`. */
  describe(state: State, args: z.output<Schema>): string;
  /** Pure. Throw a `Refusal` to refuse: all that it changed is then rolled back. */
  apply(state: State, args: z.output<Schema>, context: ActionContext): void;
  /** The values that it would overwrite. A device sends them as `was`, and the server compares. */
  seen?(state: State, args: z.output<Schema>): Values;
  /** The values that it aims for. Two people who want the same are not in conflict. */
  wants?(args: z.output<Schema>): Values;
  /** Arguments that say what its author could see. A device fills in those that were left out. */
  observed?(state: State, args: z.output<Schema>, context: ActionContext): Values;
  /** Those whom it concerns are told, even before the day. */
  announced?: boolean;
  /** It erases a person's data, so the log keeps no trace of it. */
  erases?: boolean;
  /** It cannot be undone: it sends mail, decides money, signs or locks. */
  final?: boolean;
  /** An action that undoes it, where restoring its fields would not be enough. */
  undoWith?(args: z.output<Schema>): Step;
  /** The argument that holds its steps, each of which finds the records as if the one before had come alone. */
  steps?: string;
  /** It applies on a locked day, where others are held. */
  afterLock?: boolean;
  /** The action that runs in its place when it is sent for a project. */
  onProject?: string;
  /** What it does when its shoot is not there, in place of being refused. */
  missingShoot?: 'creates' | 'brings back';
}

export interface Action<Type extends string = string, Schema extends z.ZodType = z.ZodType>
  extends ActionRules<Type, Schema, MutableDay & MutableProject & MutableWorkspace> {
  scope: 'shoot' | 'project' | 'workspace';
}

/** An action on one shoot. */
export function defineAction<const Type extends string, Schema extends z.ZodType>(
  rules: ActionRules<Type, Schema, MutableDay>,
): Action<Type, Schema> {
  return { ...rules, scope: 'shoot' };
}

/** An action by which the server records what its own work on a shoot came to. No lock holds it. */
export function defineSystemAction<const Type extends string, Schema extends z.ZodType>(
  rules: Omit<ActionRules<Type, Schema, MutableDay>, 'allowed' | 'afterLock'>,
): Action<Type, Schema> {
  return defineAction({ ...rules, allowed: ['system'], afterLock: true });
}

/** An action on one project. Sent for a shoot, it is on that shoot's project. */
export function defineProjectAction<const Type extends string, Schema extends z.ZodType>(
  rules: ActionRules<Type, Schema, MutableProject>,
): Action<Type, Schema> {
  return { ...rules, scope: 'project' };
}

/** An action on what the workspace keeps apart from its shoots. */
export function defineWorkspaceAction<const Type extends string, Schema extends z.ZodType>(
  rules: ActionRules<Type, Schema, MutableWorkspace>,
): Action<Type, Schema> {
  return { ...rules, scope: 'workspace' };
}

export const Was = z
  .record(z.string(), z.unknown())
  .optional()
  .describe('The values that you saw. Leave it out to skip the conflict check.');
export const IdOnly = z.object({ id: Id });
export const IdAndWas = IdOnly.extend({ was: Was });
