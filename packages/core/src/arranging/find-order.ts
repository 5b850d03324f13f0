import { type DayConstraints, type Item, needsPerson } from './day-constraints';
import { hashInteger } from './hash-integer';
import { firstOnSet, overrunOf } from './overrun';
import { isMove, type Layout, layOutInOrder, Timeline, type WaitsFor } from './timeline';

/**
 * A try lays out one scene. A quick search usually finds a valid order, and a thorough one can exhaust a usual day.
 * With `keepsNearest`, a search that finds no valid order goes on to find the one that overruns least.
 */
const EFFORTS = {
  quick: { maxTries: 120, keepsNearest: false },
  thorough: { maxTries: 4000, keepsNearest: false },
  quickNearest: { maxTries: 400, keepsNearest: true },
  nearest: { maxTries: 4000, keepsNearest: true },
};
export type Effort = keyof typeof EFFORTS;

interface Search {
  effort: Effort;
  /** It stops at an order that overruns by no more than this. */
  allowed?: number;
  /** With scenes `left` to lay out, it must give a lower bound. */
  measure?(layout: Layout, left: readonly Item[], enough?: number): number;
  waitsFor?: WaitsFor;
}

/** Branch and bound over the orders of a day's scenes, nearest to the given order first. */
export function findOrder(
  constraints: DayConstraints,
  scenes: readonly Item[],
  { effort, allowed = 0, measure = overrunOf, waitsFor }: Search,
): { layout: Layout; overrun: number; tries: number } {
  const { maxTries, keepsNearest } = EFFORTS[effort];
  const given = layOutInOrder(constraints, scenes, waitsFor);
  const best = { layout: given, overrun: measure(given, []), tries: scenes.length };
  const isFinished = (): boolean => best.overrun <= allowed || best.tries > maxTries;
  if (isFinished()) return best;
  const order: Item[] = [];
  const seen = new Set<number>();

  function keepIfBest(): void {
    const layout = layOutInOrder(constraints, order, waitsFor);
    const overrun = measure(layout, []);
    if (overrun < best.overrun) Object.assign(best, { layout, overrun });
  }

  /** Whether another order of the scenes so far has reached the same state, so that this branch holds nothing new. */
  function isSeen({ timeline, last }: Layout, left: readonly Item[], least: number): boolean {
    const place = scenes.findIndex((scene) => scene.place === last.place);
    let key = 0;
    for (const part of [last.free, last.othersPlaced, last.travelsPlaced, place, least]) key = hashInteger(key + part);
    for (const scene of left) key = hashInteger(key + scenes.indexOf(scene));
    for (const hours of timeline.people)
      if (left.some((scene) => needsPerson(scene, hours))) key = hashInteger(key + firstOnSet(hours, last));
    return seen.size === seen.add(key).size;
  }

  function extend(layout: Layout, left: readonly Item[], mayReturn: boolean): void {
    const { timeline, last } = layout;
    const tooMuch = keepsNearest ? best.overrun : allowed + 1;
    const least = measure(layout, left, tooMuch);
    if (least >= tooMuch) return;
    if (left.length === 0) keepIfBest();
    if (left.length > 1 && isSeen(layout, left, least)) return;

    const mayLeave = mayReturn || last.place === undefined || !left.some(({ place }) => place === last.place);
    for (const moves of mayLeave ? [false, true] : [false])
      for (const scene of left) {
        if (isFinished() || isMove(last.place, scene.place) !== moves) continue;
        const rest = left.filter((each) => each !== scene);
        best.tries++;
        order.push(scene);
        extend({ timeline, last: timeline.add(last, scene) }, rest, mayReturn);
        order.pop();
      }
  }

  const hasMoves = scenes.some((one) => scenes.some((other) => isMove(one.place, other.place)));
  // The company goes back to a location only if nothing else will do.
  for (const mayReturn of hasMoves ? [false, true] : [true])
    for (let travelCount = constraints.travels.length; travelCount >= 0; travelCount--) {
      const timeline = new Timeline(constraints, scenes, travelCount, waitsFor);
      seen.clear();
      extend({ timeline, last: timeline.open() }, scenes, mayReturn);
    }
  return best;
}
