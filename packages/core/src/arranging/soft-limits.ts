import { sum } from '../records/lists';
import { formatMinutes } from '../time';
import { type Call, type Item, isLunch, isMovableScene } from './day-constraints';
import { findOrder } from './find-order';
import { MINUTES_A_DAY, NEVER } from './minutes';
import { overrunOf, soonestEnd } from './overrun';
import { countMoves, type Layout, slotsOf, type WaitsFor } from './timeline';

// Meals, rest and adults' calls never cost a scene its day. A plan keeps to them where it can, and names the rest.

const WORDING = {
  meal: (length: string) => `a meal is ${length} late`,
  noMeal: (length: string) => `work goes on ${length} after a meal is due`,
  rest: (length: string) => `rest is ${length} short`,
  call: (length: string, name?: string) => `${name} is needed on set ${length} earlier than called`,
};

interface Miss {
  kind: keyof typeof WORDING;
  minutes: number;
  name?: string;
}

/** With scenes `left` to lay out, it gives only the misses that are already certain. */
function missesOf(layout: Layout, left: readonly Item[] = []): Miss[] {
  const { timeline, last } = layout;
  const { firstMealBy, minutesBetweenMeals, restFrom } = timeline.constraints;
  const misses: Miss[] = [];
  const onSet = new Set<Call>();
  let mealBy = firstMealBy;
  for (const { item, start } of slotsOf(layout)) {
    for (const call of item.calls) {
      if (!onSet.has(call)) misses.push({ kind: 'call', minutes: call.onSet - start, name: call.name });
      onSet.add(call);
    }
    if (!isLunch(item)) continue;
    misses.push({ kind: 'meal', minutes: start - mealBy });
    mealBy = start + item.minutes + minutesBetweenMeals;
  }
  const end = soonestEnd(layout, left);
  const hasMealLeft = timeline.others.slice(last.othersPlaced).some(({ item }) => isLunch(item));
  if (!hasMealLeft) misses.push({ kind: 'noMeal', minutes: end - mealBy });
  misses.push({ kind: 'rest', minutes: end - restFrom });
  return misses.filter(({ minutes }) => minutes > 0);
}

export function warningsOf(layout: Layout): string[] {
  return missesOf(layout).map(({ kind, minutes, name }) => WORDING[kind](formatMinutes(minutes), name));
}

/** One for each company move, and one for each scene that directly precedes a dawn scene or follows a dusk scene. */
function orderPenalty(layout: Layout): number {
  const scenes = slotsOf(layout).flatMap(({ item }) => (item.isScene ? item : []));
  const twilights = scenes.flatMap(({ light, twilight }) => (light === 'darkness' ? [] : twilight));
  const outOfTurn = twilights.filter((twilight, index) => twilight < (twilights[index - 1] ?? twilight));
  return countMoves(scenes.map(({ place }) => place)) + outOfTurn.length;
}

/** The minutes missed. The shorter day breaks a tie. */
function scoreOf(layout: Layout, left: readonly Item[] = []): number {
  const missed = sum(missesOf(layout, left), ({ minutes }) => minutes);
  return missed * MINUTES_A_DAY + soonestEnd(layout, left) - layout.timeline.constraints.start;
}

/** The same scenes, in the order and at the times that score best, and are no worse in any other way. */
export function withSoftLimits(layout: Layout): Layout {
  const [overrun, disorder] = [overrunOf(layout), orderPenalty(layout)];
  const measure = (each: Layout, left: readonly Item[]): number =>
    overrunOf(each, left) > overrun || orderPenalty(each) > disorder ? NEVER : scoreOf(each, left);
  const scenes = slotsOf(layout).flatMap(({ item }) => (isMovableScene(item) ? item : []));
  const waits: WaitsFor[] = scenes.some(({ calls }) => calls.length > 0) ? ['everyone', 'minors'] : ['minors'];
  let best = { layout, overrun: scoreOf(layout) };
  for (const waitsFor of waits) {
    const found = findOrder(layout.timeline.constraints, scenes, { effort: 'quickNearest', measure, waitsFor });
    if (found.overrun < best.overrun) best = found;
  }
  return best.layout;
}
