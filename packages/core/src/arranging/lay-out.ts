import { outlineOf } from '../projects/day-outline';
import { sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { type Block, isUntouched, plannedEnd } from '../schedule/block';
import { placeOf } from '../schedule/place';
import { workBlocks } from '../schedule/running-order';
import type { Location } from '../shoots/location';
import { laterOf, MINUTE, toIso } from '../time';
import { dayShapeOf, isMovableScene } from './day-shape';
import { type Layout, layOutInOrder, slotsOf } from './timeline';

/** `id` is a block's, or a scene's. */
export type Starts = { id: string; start: string }[];

export function startsOf(layout: Layout): Starts {
  return slotsOf(layout).map(({ item, start }) => ({ id: item.id, start: toIso(start * MINUTE) }));
}

/** The crew is called to where the first scene is, unless the main location was chosen apart from that or has gone out. */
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

/** Lunch is where the company is, and a move goes to the next scene. One at a place that no scene brought stays there. */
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

/** Gives the blocks that are ahead this order and these times. Any that are not named follow, and none overlaps the last. */
export function retime(day: MutableDay, starts: Starts): void {
  const blocks = workBlocks(day);
  const ahead = blocks.slice(blocks.map(isUntouched).lastIndexOf(false) + 1);
  const places = new Map<string | undefined, number>(starts.map(({ id }, index) => [id, index]));
  const placeIn = ({ id, sceneId }: Block): number => places.get(id) ?? places.get(sceneId) ?? starts.length;
  let order = ahead[0]?.order ?? 0;
  let free: string | undefined;
  for (const block of sortBy(ahead, placeIn)) {
    const wanted = starts[placeIn(block)]?.start ?? free ?? block.plannedStart;
    const plannedStart = block.fixed ? block.plannedStart : laterOf(wanted, free ?? wanted);
    const end = plannedEnd(day.blocks.update(block.id, { order: order++, plannedStart }));
    free = laterOf(end, free ?? end);
  }
  const isScene = ({ sceneId }: Block): boolean => sceneId !== undefined;
  followFirstScene(day, blocks.find(isScene), workBlocks(day).find(isScene));
  followCompany(day);
}

/** Someone chose this order, so a scene does not wait for a call that was typed or sent. The callsheet warns of that. */
export function layOut(day: MutableDay, project: Project, sceneIds: readonly string[]): void {
  const [first] = workBlocks(day);
  if (!first) return;
  const shape = dayShapeOf(project, { ...day.shoot, start: first.plannedStart, outline: outlineOf(day) });
  const scenes = sortBy(shape.ahead.filter(isMovableScene), ({ id }) => {
    const place = sceneIds.indexOf(day.blocks.get(id)?.sceneId ?? '');
    return place < 0 ? sceneIds.length : place;
  });
  retime(day, startsOf(layOutInOrder(shape, scenes, 'no calls')));
}
