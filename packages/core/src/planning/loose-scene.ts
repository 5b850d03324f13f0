import type { ActionContext } from '../actions/context';
import { pick } from '../records/lists';
import { pairUp } from '../records/pair-up';
import { Refusal } from '../records/refusal';
import type { Day } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { type Block, wrapIsFixed } from '../schedule/block';
import { sameScene } from '../schedule/carried-block';
import { nextFreeSlot } from '../schedule/next-free-slot';
import { placeOf } from '../schedule/place';
import { workBlocks } from '../schedule/running-order';
import type { Shot } from '../schedule/shot';
import { LocationFields } from '../shoots/location';
import { SAME_PLACE } from '../shoots/same-place';
import { shotMinutes } from './plan-problems';
import { reflow } from './reflow';
import { type LooseScene, LooseShot, SceneFields } from './unscheduled';

/** A scene with these of its shots, ready to leave its day. What has happened on set stays on that day's record. */
export function detachScene(day: Day, block: Block, shots: readonly Shot[]): LooseScene {
  if (block.type === 'wrap') throw wrapIsFixed();
  for (const { status, firstStartedAt, label } of shots) {
    if (firstStartedAt || (status !== 'todo' && status !== 'dropped'))
      throw new Refusal('blocked', `${label} was begun or carried over on set, so it stays on this day’s record.`);
  }
  const place = placeOf(day, block);
  return {
    ...pick(block, SceneFields.keyof().options),
    type: block.type,
    location: place && LocationFields.parse(place),
    shots: shots.map((shot) => LooseShot.parse(shot)),
  };
}

/** Puts a scene after the day's last block. If the day already has that scene, its shots join it. Returns its id. */
export function placeScene(day: MutableDay, scene: LooseScene, key: string, context: ActionContext): string {
  const run = (type: string, args: Record<string, unknown>): void => context.run({ type, args, shootId: day.shoot.id });
  function locationId(): string | undefined {
    if (!scene.location) return undefined;
    const [known] = pairUp([scene.location], day.locations.all(), SAME_PLACE).values();
    if (!known) run('location.add', { ...scene.location, id: context.newId(`${key}/location`) });
    return known?.id ?? context.newId(`${key}/location`);
  }

  const before = workBlocks(day);
  const same = scene.shots.length > 0 ? sameScene(day, scene) : undefined;
  const { id: blockId } =
    same ??
    day.blocks.add({
      ...pick(scene, SceneFields.keyof().options),
      ...nextFreeSlot(day),
      id: context.newId(key),
      locationId: locationId(),
      extraMinutes: 0,
    });
  for (const [index, shot] of scene.shots.entries()) {
    const shooterId = context.workspace.members.get(shot.shooterId)?.id;
    run('shot.add', { ...shot, id: context.newId(`${key}/${index}`), blockId, shooterId, onSet: false });
  }
  if (same && shotMinutes(day, blockId) > same.plannedMinutes) {
    day.blocks.update(blockId, { plannedMinutes: shotMinutes(day, blockId) });
    reflow(day, before);
  }
  run('cast.match', { ids: [blockId] });
  return blockId;
}
