import { type DayShape, type Item, needs } from './day-shape';
import { firstOnSet, overrunOf } from './overrun';
import { scramble } from './scramble';
import { isMove, type Layout, layOutInOrder, Timeline } from './timeline';

/**
 * How many scenes a search may lay out. A quick one finds most orders that there are. The others can settle a usual day,
 * and `nearest` also keeps the order that overruns least.
 */
const MAX_TRIES = { quick: 120, thorough: 4000, nearest: 4000 };
export type Effort = keyof typeof MAX_TRIES;

/** Branch and bound over the orders of a day's scenes, nearest to the given order first. */
export class OrderSearch {
  /** How many scenes it has laid out. */
  tries: number;
  best: Layout;
  overrun: number;
  private readonly order: Item[] = [];
  private readonly seen = new Set<number>();

  /** It stops at an order that overruns by no more than `allowed`. */
  constructor(
    private readonly shape: DayShape,
    private readonly scenes: readonly Item[],
    private readonly allowed: number,
    private readonly effort: Effort,
  ) {
    this.tries = scenes.length;
    this.best = layOutInOrder(shape, scenes);
    this.overrun = overrunOf(this.best);
    if (this.isOver) return;
    const hasMoves = scenes.some((one) => scenes.some((other) => isMove(one.place, other.place)));
    // The company goes back to a location only if nothing else will do.
    for (const mayReturn of hasMoves ? [false, true] : [true])
      for (let travelCount = shape.travels.length; travelCount >= 0; travelCount--) {
        const timeline = new Timeline(shape, scenes, travelCount);
        this.seen.clear();
        this.extend({ timeline, last: timeline.open() }, scenes, mayReturn);
      }
  }

  private get isOver(): boolean {
    return this.overrun <= this.allowed || this.tries > MAX_TRIES[this.effort];
  }

  private extend(layout: Layout, left: readonly Item[], mayReturn: boolean): void {
    const { timeline, last } = layout;
    const least = overrunOf(layout, left);
    if (this.effort === 'nearest' ? least >= this.overrun : least > this.allowed) return;
    if (left.length === 0) this.keepIfBest();
    if (left.length > 1 && this.isSeen(layout, left, least)) return;

    const mayLeave = mayReturn || last.place === undefined || !left.some(({ place }) => place === last.place);
    for (const moves of mayLeave ? [false, true] : [false])
      for (const scene of left) {
        if (this.isOver || isMove(last.place, scene.place) !== moves) continue;
        const rest = left.filter((each) => each !== scene);
        this.tries++;
        this.order.push(scene);
        this.extend({ timeline, last: timeline.add(last, scene) }, rest, mayReturn);
        this.order.pop();
      }
  }

  /** Another order of the same scenes has left the day, and the minors who have more to do, just as this one does. */
  private isSeen({ timeline, last }: Layout, left: readonly Item[], least: number): boolean {
    const { scenes, seen } = this;
    const place = scenes.findIndex((scene) => scene.place === last.place);
    let key = 0;
    for (const part of [last.free, last.others, last.travels, place, least]) key = scramble(key + part);
    for (const scene of left) key = scramble(key + scenes.indexOf(scene));
    for (const hours of timeline.people)
      if (left.some((scene) => needs(scene, hours))) key = scramble(key + firstOnSet(hours, last));
    return seen.size === seen.add(key | 0).size;
  }

  private keepIfBest(): void {
    const layout = layOutInOrder(this.shape, this.order);
    const overrun = overrunOf(layout);
    if (overrun < this.overrun) [this.best, this.overrun] = [layout, overrun];
  }
}
