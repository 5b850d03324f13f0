import type { Actor } from '../actions/context';
import type { Step } from '../actions/envelope';
import { ScratchWorld } from '../actions/scratch-world';
import { emptyTables } from '../model/collections';
import { runAction } from '../model/run-action';
import { asDay, type Day, type Project, projectScope, type Tables, WORKSPACE, type Workspace } from '../records/scopes';
import { toIso } from '../time';

/** A day as one person sees it at one moment. */
export interface Situation {
  day: Day;
  /** Where shots are carried to, and whose call the crew must be rested for. */
  nextDay?: Day;
  /** Only a move of a scene needs it. */
  project?: Project;
  workspace: Workspace;
  actor: Actor;
  now: number;
}

/** Something that could be done about the day. Nothing happens until its step is dispatched. */
export interface Proposal {
  step: Step;
  /** What it changes, in plain words. */
  changes: string[];
}

/** The situation after an action, by running the action itself on a copy. Nothing, if it would be refused. */
export function whatIf(situation: Situation, step: Step): Situation | undefined {
  const { day, nextDay, project, workspace, actor, now } = situation;
  const scopes = new Map<string | undefined, unknown>([
    [WORKSPACE, workspace],
    [project && projectScope(project.details.id), project],
    [day.shoot.id, day],
    [nextDay?.shoot.id, nextDay],
  ]);
  const world = new ScratchWorld((scope) => (scopes.get(scope) as Tables | undefined) ?? emptyTables());
  const at = toIso(now);
  const { status } = runAction(world, { ...step, id: day.shoot.id, shootId: day.shoot.id, at }, { actor, now: at });
  const after = (before: Day): Day => asDay(world.workingCopy(before.shoot.id).tables) ?? before;
  return status === 'applied' ? { ...situation, day: after(day), nextDay: nextDay && after(nextDay) } : undefined;
}
