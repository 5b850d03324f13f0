import type { ActionContext } from '../actions/context';
import { shotMinutes } from '../planning/plan-problems';
import { reflow } from '../planning/reflow';
import { sortBy } from '../records/lists';
import { orderAfter } from '../records/order';
import { Refusal } from '../records/refusal';
import type { Day, Project } from '../records/scopes';
import type { MutableDay, MutableProject } from '../records/working-copy';
import { type Scene, TravellingShot } from '../scenes/scene';
import { plannedMinutesOf, unfinishedShotsOf } from '../schedule';
import { type Block, isRunning, isUntouched, plannedEnd } from '../schedule/block';
import { closeBlock } from '../schedule/block-progress';
import { copyPlace } from '../schedule/carried-block';
import { lastTakeNumber } from '../schedule/last-take-number';
import { nextFreeSlot } from '../schedule/next-free-slot';
import { shotsOf, workBlocks } from '../schedule/running-order';
import { remainingAssignees, type Shot } from '../schedule/shot';
import { loseShot } from '../schedule/stop-shot';
import { minutesBetween } from '../time';
import { charactersIn } from './casting';
import { sceneAsBlock } from './show-on-day';

// A shot keeps its id wherever it goes, and leaves word of where that was, so that what was queued for it still lands.

function isUnbegun(day: Day, { id, status, firstStartedAt }: Shot): boolean {
  return status === 'todo' && !firstStartedAt && day.takes.where('shotId', id).length === 0;
}

/** Nothing has happened to it on set, so it can leave the day's record. */
export function leavesWhole(day: Day, block: Block): boolean {
  return !block.actualStart && shotsOf(day, block.id).every((shot) => isUnbegun(day, shot));
}

/** With `staysOnRecord`, the day still shows them, as carried over. `to` is a scope. */
export function takeShotsOff(
  day: MutableDay,
  shots: readonly Shot[],
  to: string,
  staysOnRecord: boolean,
  { at, actor }: ActionContext,
): TravellingShot[] {
  return shots.map((shot) => {
    const left = { movedTo: to, carriedBy: actor.id };
    const stays = staysOnRecord || !isUnbegun(day, shot);
    if (stays) loseShot(day, shot, at, { ...left, status: 'carried_over' });
    else day.shots.put({ ...shot, ...left, removed: true });
    return { ...travelling(day, shot), ...(stays && { carriedFromDate: day.shoot.date }) };
  });
}

export function travelling(day: Day, shot: Shot): TravellingShot {
  return {
    ...TravellingShot.parse(shot),
    carriedVia: shot.carriedFromShotId && (shot.carriedVia ?? day.shoot.id),
    earlierTakes: lastTakeNumber(day, shot.id),
  };
}

/** Takes what is left of a block off its day. */
export function takeBlockOff(day: MutableDay, block: Block, to: string, context: ActionContext): TravellingShot[] {
  const whole = leavesWhole(day, block);
  if (isRunning(block)) closeBlock(day, block, context.at);
  const left = unfinishedShotsOf(day, block.id);
  day.blocks.update(block.id, { movedTo: to, removed: whole || undefined });
  return takeShotsOff(day, left, to, !whole, context);
}

/** The scene's shots that are on no day. */
export function takeWaitingShots(project: MutableProject, sceneId: string, to: string): TravellingShot[] {
  return sortBy(project.sceneShots.where('sceneId', sceneId), 'order').map((shot) =>
    TravellingShot.parse(project.sceneShots.put({ ...shot, movedTo: to, removed: true })),
  );
}

export function keepWaiting(project: MutableProject, sceneId: string, shots: readonly TravellingShot[]): void {
  const first = orderAfter(project.sceneShots.where('sceneId', sceneId));
  for (const [index, shot] of shots.entries()) project.sceneShots.put({ ...shot, sceneId, order: first + index });
}

/** A part with no shots has only its minutes to show that it is still to shoot. */
export function keepMinutesWaiting({ scenes }: MutableProject, { sceneId, isPart, plannedMinutes }: Block): void {
  const scene = scenes.get(sceneId);
  if (scene && isPart) scenes.update(scene.id, { waitingMinutes: (scene.waitingMinutes ?? 0) + plannedMinutes });
}

export function landShots(
  day: MutableDay,
  blockId: string,
  shots: readonly TravellingShot[],
  { workspace }: ActionContext,
): void {
  const first = orderAfter(day.shots.where('blockId', blockId));
  for (const [index, shot] of shots.entries()) {
    const assignees = remainingAssignees(workspace, shot);
    // One that comes back to a day where it was begun keeps its clock and takes there.
    const { movedTo, carriedBy, ...kept } = day.shots.get(shot.id) ?? {
      extraMinutes: 0,
      movedTo: undefined,
      carriedBy: undefined,
    };
    const carriedFromDate = shot.carriedFromDate === day.shoot.date ? undefined : shot.carriedFromDate;
    day.shots.put({ ...kept, ...shot, ...assignees, carriedFromDate, blockId, order: first + index, status: 'todo' });
  }
}

/** After the last block, unless that is a lunch with room before it. */
function slotFor(day: MutableDay, minutes: number): Pick<Block, 'order' | 'plannedStart'> {
  const [last, previous] = workBlocks(day).reverse();
  const isFree = day.shoot.status === 'planned' && last?.type === 'lunch' && previous;
  if (!isFree || minutesBetween(plannedEnd(previous), last.plannedStart) < minutes) return nextFreeSlot(day);
  day.blocks.update(last.id, { order: last.order + 1 });
  return { order: last.order, plannedStart: plannedEnd(previous) };
}

/** Puts a scene in its block on the day, or else after the last, and returns its id. `from` is the block that it left whole. */
export function landScene(
  day: MutableDay,
  scene: Scene,
  shots: readonly TravellingShot[],
  minutes: number,
  context: ActionContext,
  from?: Block,
): string {
  if (day.shoot.discarded) throw new Refusal('blocked', 'That day has been removed. Choose another.');
  const before = workBlocks(day);
  const known = day.blocks.where('sceneId', scene.id).find((block) => isRunning(block) || isUntouched(block));
  const id = known?.id ?? (from && !day.blocks.get(from.id) ? from.id : context.newId(scene.id));
  const fresh = {
    id,
    type: 'scene',
    sceneId: scene.id,
    plannedMinutes: minutes,
    extraMinutes: 0,
    shortestMinutes: from?.shortestMinutes,
    isPart: scene.waitingMinutes ? true : from?.isPart,
  } as const;
  day.blocks.put(known ? { ...known, movedTo: undefined } : { ...fresh, ...slotFor(day, minutes) });
  landShots(day, id, shots, context);
  if (!known || known.holdsCarried) return id;
  const plannedMinutes = Math.max(shotMinutes(day, id), known.plannedMinutes + (fresh.isPart ? minutes : 0));
  day.blocks.update(id, { plannedMinutes });
  reflow(day, before);
  return id;
}

/** Spells a scene out on a block of another project's day, which then finds or makes its own. */
export function copyScene(from: Project, scene: Scene, day: MutableDay, blockId: string): void {
  const cast = charactersIn(from, scene).map(({ name }) => name);
  const locationId = copyPlace(from.projectLocations.get(scene.locationId), day);
  const { id: sceneId, elements } = scene;
  const copyOf = { projectId: from.details.id, sceneId };
  day.blocks.update(blockId, { ...sceneAsBlock(scene), sceneId: undefined, cast, elements, locationId, copyOf });
}

/** How long the part of a scene takes that has these shots, once another part has been shot or scheduled. */
export function minutesOfPart(scene: Scene, shots: readonly TravellingShot[]): number {
  return Math.min(24 * 60, plannedMinutesOf(shots)) || (scene.waitingMinutes ?? scene.minutes);
}
