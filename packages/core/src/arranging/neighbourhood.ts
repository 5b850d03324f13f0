// biome-ignore-all lint/style/noNonNullAssertion: every index is made from these lists, and this is the search's inner loop
import { NO_DAY, type Problem, type Work } from './problem';
import type { Tally } from './tally';

/** Up to this many, filling each day well matters more than their order. */
export const FEW_DAYS = 6;

/** The annealer's random changes. The seed is fixed, so the same problem gets the same ones. */
export class Neighbourhood {
  readonly movable: number[];
  private seed = 1;
  private readonly open: number[];
  /** The movable work on each day. */
  private readonly onDay: number[][];
  /** Where each piece of work is in its day's list. */
  private readonly positions: Int32Array;
  /** For each piece of work, a list of all the work of each of its cast, and one of all the work at its location. */
  private readonly related: number[][][];
  /** By piece of work, then by day. */
  private readonly allowed: Uint8Array;
  private readonly chanceOfReordering: number;
  /** The latest change, as pairs: a piece of work, and the day that `toggle` will move it to. */
  private readonly change: number[] = [];
  private changeLength = 0;

  constructor(
    private readonly problem: Problem,
    private readonly tally: Tally,
  ) {
    const { work, days, cast, fees } = problem;
    const having = (test: (each: Work) => boolean): number[] =>
      work.flatMap((each, index) => (test(each) ? index : []));
    const withCast = cast.map((_, who) => having((each) => each.cast.includes(who)));
    const atLocation = fees.map((_, location) => having((each) => each.location === location));
    this.movable = having(({ mustStay }) => !mustStay);
    this.open = days.flatMap(({ open }, day) => (open ? day : []));
    this.onDay = days.map(() => []);
    this.positions = new Int32Array(work.length);
    this.related = work.map((each) => [
      ...each.cast.map((who) => withCast[who]!),
      atLocation[each.location] ?? this.movable,
    ]);
    this.allowed = Uint8Array.from(
      work.flatMap(({ unavailable, tooLateFor }) =>
        days.map(({ open }, day) => Number(open && unavailable[day]!.length === 0 && !tooLateFor.includes(day))),
      ),
    );
    // With one scene a day, the order of the days is the whole problem.
    this.chanceOfReordering = Math.min(0.8, 0.8 * (this.open.length / this.movable.length) ** 2.5);
  }

  /** The mean time that a change takes, where moving scenes takes 1. */
  get stepCost(): number {
    return 1 + 2.5 * this.chanceOfReordering;
  }

  /** From 0 up to 1, by Marsaglia's xorshift. */
  random(): number {
    this.seed ^= this.seed << 13;
    this.seed ^= this.seed >>> 17;
    this.seed ^= this.seed << 5;
    return (this.seed >>> 0) / 4_294_967_296;
  }

  allows(index: number, day: number): boolean {
    return day === NO_DAY || this.allowed[index * this.onDay.length + day] === 1;
  }

  startFrom(dayOf: Int32Array): void {
    this.tally.putAll(dayOf);
    for (const day of this.open) this.onDay[day] = this.movable.filter((index) => dayOf[index] === day);
    for (const day of this.onDay) for (const [position, index] of day.entries()) this.positions[index] = position;
  }

  /** False if it found nothing that it may change. */
  changeAtRandom(): boolean {
    this.changeLength = 0;
    if (this.random() < this.chanceOfReordering) this.reorderDays();
    else this.moveWork();
    for (let at = 0; at < this.changeLength; at += 2)
      if (!this.allows(this.change[at]!, this.change[at + 1]!)) return false;
    this.toggle();
    return this.changeLength > 0;
  }

  /** Makes the latest change. Called again, it takes it back. */
  toggle(): void {
    const { change, tally, onDay, positions } = this;
    for (let at = 0; at < this.changeLength; at += 2) {
      const index = change[at]!;
      const to = change[at + 1]!;
      const from = tally.dayOf[index]!;
      if (from !== NO_DAY) {
        const left = onDay[from]!;
        const last = left[left.length - 1]!;
        positions[last] = positions[index]!;
        left[positions[last]] = last;
        left.pop();
      }
      if (to !== NO_DAY) positions[index] = onDay[to]!.push(index) - 1;
      tally.put(index, to);
      change[at + 1] = from;
    }
  }

  private anyOf<Item>(list: readonly Item[]): Item {
    return list[Math.floor(this.random() * list.length)]!;
  }

  private propose(index: number, day: number): void {
    this.change[this.changeLength++] = index;
    this.change[this.changeLength++] = day;
  }

  /** Moves one scene or swaps two: alone, with all that share their locations, or with another of their day. */
  private moveWork(): void {
    const { dayOf } = this.tally;
    const index = this.anyOf(this.movable);
    const from = dayOf[index]!;
    const roll = this.random();
    const to =
      roll < 0.02 ? NO_DAY : roll < 0.3 ? this.anyOf(this.open) : dayOf[this.anyOf(this.anyOf(this.related[index]!))]!;
    if (to === from) return;
    const withLocation = this.random() < 0.25;
    this.proposeWith(index, to, withLocation);
    if (to !== NO_DAY && this.onDay[to]!.length > 0 && this.random() < 0.6)
      this.proposeWith(this.anyOf(this.onDay[to]!), from, withLocation);
  }

  private proposeWith(index: number, to: number, withLocation: boolean): void {
    const { work } = this.problem;
    const from = this.tally.dayOf[index]!;
    this.propose(index, to);
    if (from === NO_DAY) return;
    const day = this.onDay[from]!;
    if (withLocation) {
      for (const other of day)
        if (other !== index && work[other]!.location === work[index]!.location) this.propose(other, to);
    } else if (day.length > 2 && this.open.length <= FEW_DAYS && this.random() < 0.2) {
      // On full days, a long scene fits only in place of two short ones.
      const other = this.anyOf(day);
      if (other !== index) this.propose(other, to);
    }
  }

  /** Reverses a run of days, or moves some from one end of it to the other. */
  private reorderDays(): void {
    const { open } = this;
    const length = 2 + Math.floor(this.random() * this.random() * (open.length - 1));
    const first = Math.floor(this.random() * (open.length - length + 1));
    const shift = this.random() < 0.4 ? 0 : 1 + Math.floor(this.random() * (length - 1));
    for (let offset = 0; length <= open.length && offset < length; offset++) {
      const to = open[first + (shift ? (offset + shift) % length : length - 1 - offset)]!;
      for (const index of this.onDay[open[first + offset]!]!) this.propose(index, to);
    }
  }
}
