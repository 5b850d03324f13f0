import type { ActionContext } from '../actions/context';
import type { Step } from '../actions/envelope';
import type { Values } from '../actions/field-changes';
import { idOfScope, isShootScope } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { hasWorkLeft } from '../scenes/scene-state';
import type { Block } from '../schedule/block';
import { nextStopOf, withdrawShot } from '../schedule/withdraw-shot';

// What a phone did with no signal still lands after its shot or scene was moved.

/** These say that the work was done on this day. Each names the argument that holds its shot. */
const SHOT_TAPS: Record<string, string> = {
  'shot.start': 'id',
  'shot.finish': 'id',
  'shot.moveOn': 'id',
  'take.roll': 'shotId',
};
const BLOCK_TAPS = ['block.start', 'block.end', 'block.record'];

/** These change the plan, wherever that now is. Each gives its form for a shot that is on no day. */
const SHOT_EDITS: Record<string, (args: Values, minutes: number) => Pick<Step, 'type' | 'args'>> = {
  'shot.edit': (args) => ({ type: 'sceneShot.edit', args }),
  'shot.note': ({ id, notes, was }) => ({ type: 'sceneShot.edit', args: { id, set: { notes }, was } }),
  'shot.assign': ({ id, shooterId }) => ({ type: 'sceneShot.edit', args: { id, set: { shooterId } } }),
  'shot.extend': ({ id, minutes }, planned) => ({
    type: 'sceneShot.edit',
    args: { id, set: { plannedMinutes: planned + Number(minutes) } },
  }),
  'shot.drop': ({ id }) => ({ type: 'sceneShot.remove', args: { id } }),
  'shot.remove': ({ id }) => ({ type: 'sceneShot.remove', args: { id } }),
};

const SCENE_FIELDS: Record<string, string> = {
  sceneNumber: 'number',
  sceneLabel: 'title',
  notes: 'synopsis',
  plannedMinutes: 'minutes',
};
const asSceneFields = (values: unknown): Values | undefined =>
  values
    ? Object.fromEntries(Object.entries(values).map(([field, value]) => [SCENE_FIELDS[field] ?? field, value]))
    : undefined;

/** Restores a block that was moved away, since work on it was done on this day. */
function reclaimBlock(day: MutableDay, block: Block | undefined, context: ActionContext): void {
  if (!block?.removed || !block.movedTo) return;
  const project = context.project(day.shoot.projectId);
  const strips =
    (block.sceneId &&
      project?.strips.where('sceneId', block.sceneId).filter(({ progress }) => progress === 'to_shoot')) ||
    [];
  const others = context.openDays(strips.map(({ shootId }) => shootId));
  const unlisted = others.filter(
    (other) => other.blocks.get(block.id) && other.shots.where('blockId', block.id).length === 0,
  );
  for (const other of unlisted)
    other.blocks.put({ ...other.blocks.require(block.id), removed: true, movedTo: day.shoot.id });
  const hasShots =
    unlisted.length < others.length || !!project?.sceneShots.where('sceneId', block.sceneId ?? '').length;
  day.blocks.put({
    ...block,
    removed: undefined,
    movedTo: hasShots ? block.movedTo : undefined,
    broughtBack: true,
    ...(hasShots && { holdsCarried: true }),
  });
}

function reclaimShot(day: MutableDay, id: unknown, context: ActionContext): void {
  const shot = day.shots.getEvenRemoved(String(id));
  if (!shot?.removed || !shot.movedTo) return;
  reclaimBlock(day, day.blocks.getEvenRemoved(shot.blockId), context);
  withdrawShot(shot, true, context);
  day.shots.put({ ...shot, removed: undefined, movedTo: undefined, carriedBy: undefined });
}

function forwardShotEdit(day: MutableDay, { type, args }: Step, context: ActionContext): Step | undefined {
  const shot = day.shots.getEvenRemoved(String(args.id));
  // An extension or a drop of a carried shot is about the day that it left.
  const hasLeft = shot?.removed || (shot?.status === 'carried_over' && (type === 'shot.edit' || type === 'shot.note'));
  const next = shot && hasLeft ? nextStopOf(shot) : undefined;
  if (!next || isShootScope(next.scope)) return next && { type, shootId: next.scope, args: { ...args, id: next.id } };
  const projectId = idOfScope(next.scope);
  const waiting = context.project(projectId)?.sceneShots.getEvenRemoved(next.id);
  if (waiting?.movedTo) return { type, shootId: waiting.movedTo, args };
  const edit = waiting && SHOT_EDITS[type]?.(args, waiting.plannedMinutes);
  return edit && { ...edit, projectId };
}

function forwardBlockEdit(day: MutableDay, { type, args }: Step, context: ActionContext): Step | undefined {
  const field = type === 'shot.add' ? 'blockId' : 'id';
  const block = day.blocks.getEvenRemoved(String(args[field]));
  const project = block?.removed && block.movedTo ? context.project(day.shoot.projectId) : undefined;
  const scene = project?.scenes.get(block?.sceneId);
  if (!project || !scene) return undefined;
  const strip = project.strips.where('sceneId', scene.id).find(hasWorkLeft);
  if (strip) return { type, shootId: strip.shootId, args: { ...args, [field]: strip.blockId } };
  const { id, minutes } = scene;
  const projectId = project.details.id;
  if (type === 'shot.add') return { type: 'sceneShot.add', projectId, args: { ...args, sceneId: id } };
  const set = type === 'block.extend' ? { minutes: minutes + Number(args.minutes) } : asSceneFields(args.set);
  return { type: 'scene.edit', projectId, args: { id, set, was: asSceneFields(args.was) } };
}

/** A tap brings its shot or scene back to the day where it happened. An edit becomes the step that is returned. */
export function reroute(day: MutableDay, action: Step, context: ActionContext): Step | undefined {
  const { type, args } = action;
  if (type in SHOT_EDITS) return forwardShotEdit(day, action, context);
  if (type === 'block.edit' || type === 'block.extend' || type === 'shot.add')
    return forwardBlockEdit(day, action, context);
  if (day.shoot?.status === 'locked') return undefined;
  const shotField = SHOT_TAPS[type];
  if (shotField) reclaimShot(day, args[shotField], context);
  if (BLOCK_TAPS.includes(type)) reclaimBlock(day, day.blocks.getEvenRemoved(String(args.id)), context);
  return undefined;
}
