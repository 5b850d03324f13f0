import { rulesOf } from '../deadlines/presets';
import { sortBy } from '../records/lists';
import type { MutableDay } from '../records/working-copy';
import { type Block, isUntouched, plannedEnd } from '../schedule/block';
import { placeOf } from '../schedule/place';
import { workBlocks } from '../schedule/running-order';
import type { Location } from '../shoots/location';
import { laterOf, minutesLater, toIso } from '../time';
import { lightNeeded } from './light';

const USUAL_MINUTES_TO_LUNCH = 6 * 60;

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

/**
 * Runs the scenes that have not begun end to end in this order, with time for each company move. Lunch comes before the
 * scene that would make it late, an exterior waits for its light, and every other block stays at about its time.
 */
export function layOut(
  day: MutableDay,
  sceneIds: readonly string[],
  sun: { sunrise: number; sunset: number },
  moveMinutes: number,
): void {
  const blocks = workBlocks(day);
  const past = blocks.slice(0, blocks.map(isUntouched).lastIndexOf(false) + 1);
  const ahead = blocks.slice(past.length);
  const [first] = ahead;
  if (!first) return;

  const isScene = ({ sceneId, fixed }: Block): boolean => sceneId !== undefined && !fixed;
  const scenes = sortBy(ahead.filter(isScene), ({ sceneId = '' }) =>
    sceneIds.includes(sceneId) ? sceneIds.indexOf(sceneId) : sceneIds.length,
  );
  const lastBegun = past.filter(({ sceneId }) => sceneId).pop();
  const hasMoved = past.slice(lastBegun && past.indexOf(lastBegun)).some(({ type }) => type === 'travel');
  const afterMoves = scenes.filter((scene, index) => {
    const previous = scenes[index - 1] ?? (hasMoved ? undefined : lastBegun);
    return previous && placeOf(day, previous) !== placeOf(day, scene);
  });
  // Travel before the day's first scene is no company move.
  const firstScene = blocks.findIndex(({ sceneId }) => sceneId);
  const travels = ahead
    .filter((block) => block.type === 'travel' && !block.fixed && blocks.indexOf(block) > firstScene)
    .slice(0, afterMoves.length);
  const others = ahead.filter((block) => !isScene(block) && !travels.includes(block));
  const lunch = blocks.find(({ type }) => type === 'lunch');
  const lunchDue = minutesLater(
    (past[0] ?? first).plannedStart,
    rulesOf(day).firstMealMinutes ?? USUAL_MINUTES_TO_LUNCH,
  );
  let { order, plannedStart: free } = first;
  function put({ id, fixed, plannedStart }: Block, notBefore = free): void {
    const start = fixed ? plannedStart : laterOf(free, notBefore);
    free = laterOf(free, plannedEnd(day.blocks.update(id, { order: order++, plannedStart: start })));
  }
  function goesBefore(other: Block, start: string, end: string): boolean {
    if (other.fixed) return other.plannedStart < end;
    return other === lunch ? lunchDue < end : other.plannedStart <= start;
  }

  for (const scene of scenes) {
    const moves = afterMoves.includes(scene);
    const travel = moves ? travels.shift() : undefined;
    // The first scene's start already allows for a move before it.
    const minutes = travel?.plannedMinutes ?? (moves && scene !== scenes[0] ? moveMinutes : 0);
    const light = lightNeeded(scene);
    const lit = light && toIso(light === 'daylight' ? sun.sunrise : sun.sunset);
    const notBefore = lit && lit < day.shoot.wrapTime ? lit : free;
    const start = (): string => laterOf(minutesLater(free, minutes), notBefore);
    while (others[0] && goesBefore(others[0], start(), minutesLater(start(), scene.plannedMinutes)))
      for (const other of others.splice(0, 1)) put(other);
    if (travel) put(travel);
    else free = minutesLater(free, minutes);
    put(scene, notBefore);
  }
  for (const other of others) put(other, other === lunch && other.plannedStart > lunchDue ? free : other.plannedStart);
  followFirstScene(
    day,
    blocks[firstScene],
    workBlocks(day).find(({ sceneId }) => sceneId),
  );
  followCompany(day);
}
