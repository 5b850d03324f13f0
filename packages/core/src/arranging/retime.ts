import { sortBy } from '../records/lists';
import type { MutableDay } from '../records/working-copy';
import { type Block, isUntouched, plannedEnd } from '../schedule/block';
import { placeOf } from '../schedule/place';
import { firstAhead, workBlocks } from '../schedule/running-order';
import type { Location } from '../shoots/location';
import { laterOf } from '../time';

/** `id` is a block's, or a scene's. */
export type Starts = { id: string; start: string }[];

/** The main location follows the first scene, unless someone set it by hand or a callsheet has gone out. */
function followFirstScene(day: MutableDay, was: Block | undefined, first: Block | undefined): void {
  const { id, status, mainLocationId } = day.shoot;
  const main = day.locations.get(mainLocationId);
  const follows = was && main?.forScenes && placeOf(day, was) === main;
  if (!follows || !first?.locationId || status !== 'planned' || day.callsheetSends.size > 0) return;
  if (first.locationId === mainLocationId) return;
  for (const block of day.blocks.where('locationId', undefined))
    if (block.sceneId) day.blocks.update(block.id, { locationId: mainLocationId });
  day.shoots.update(id, { mainLocationId: first.locationId });
}

/** Lunch is where the company is, and travel goes to the next scene. Either keeps a location that was added by hand. */
function followCompany(day: MutableDay): void {
  const blocks = workBlocks(day);
  let here: Location | undefined;
  for (const [index, block] of blocks.entries()) {
    const { id, type, sceneId, locationId } = block;
    const scene = type === 'travel' ? blocks.slice(index).find((each) => each.sceneId) : sceneId && block;
    if (scene) here = placeOf(day, scene);
    const follows = type === 'lunch' || (type === 'travel' && scene);
    if (!follows || !here?.forScenes || !isUntouched(block) || placeOf(day, block) === here) continue;
    if (!locationId || day.locations.get(locationId)?.forScenes) day.blocks.update(id, { locationId: here.id });
  }
}

/** Gives the blocks ahead this order and these times. Blocks that are not listed go last, and one that would overlap waits. */
export function retime(day: MutableDay, starts: Starts): void {
  const blocks = workBlocks(day);
  const ahead = blocks.slice(firstAhead(blocks));
  const positions = new Map<string | undefined, number>(starts.map(({ id }, index) => [id, index]));
  const positionOf = ({ id, sceneId }: Block): number => positions.get(id) ?? positions.get(sceneId) ?? starts.length;
  let order = ahead[0]?.order ?? 0;
  let free: string | undefined;
  for (const block of sortBy(ahead, positionOf)) {
    const wanted = starts[positionOf(block)]?.start ?? free ?? block.plannedStart;
    const plannedStart = block.fixed ? block.plannedStart : laterOf(wanted, free ?? wanted);
    const end = plannedEnd(day.blocks.update(block.id, { order: order++, plannedStart }));
    free = laterOf(end, free ?? end);
  }
  const isScene = ({ sceneId }: Block): boolean => sceneId !== undefined;
  followFirstScene(day, blocks.find(isScene), workBlocks(day).find(isScene));
  followCompany(day);
}
