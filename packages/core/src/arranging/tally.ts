// biome-ignore-all lint/style/noNonNullAssertion: every index is made from these lists, and this is the search's inner loop
import { sum } from '../records/lists';
import { hashInteger } from './hash-integer';
import { isCalled, NO_DAY, NO_LOCATION, type Problem, type Work } from './problem';

/** What a day has too much of. */
interface Excess {
  room: number;
  daylight: number;
  darkness: number;
  minors: number;
}

const zeros = (length: number): Float64Array => new Float64Array(length);

/** Where each piece of work is, with the figures that rank that arrangement. Moving one recounts only what it touches. */
export class Tally {
  readonly dayOf: Int32Array;
  /** For each day, a hash of which work is on it: the sum of a random number for each. */
  readonly hashes: Float64Array;
  /** The minutes by which days pass their limits, beyond what the work that must stay already does. */
  excess = 0;
  unplaced = 0;
  cost = 0;
  moves = 0;
  /** The sum of the squares of the days' minutes, which is least when they are even. */
  unevenness = 0;
  callsChanged = 0;
  moved = 0;

  private readonly dayCount: number;
  private readonly workHashes: number[];
  private readonly minors: number[];
  /** By cast or location, then by day. */
  private readonly scenes: Int32Array;
  private readonly castMinutes: Int32Array;
  private readonly atLocation: Int32Array;
  private called: Int32Array | undefined;
  private readonly byDay: Record<'minutes' | 'daylight' | 'darkness' | 'locations' | 'excess', Float64Array>;
  private readonly byCast: Record<'cost' | 'changed', Float64Array>;
  /** By cast. They work on no day outside these, so `paidDays` need not look there. */
  private readonly firstDay: Int32Array;
  private readonly lastDay: Int32Array;
  private readonly unavoidableExcess: number[];
  /** How many days before each are not called off. */
  private readonly shootDaysBefore: number[] = [0];
  private readonly staleDays: number[] = [];
  private readonly staleCast: number[] = [];

  constructor(private readonly problem: Problem) {
    const { work, days, cast, fees } = problem;
    const { length } = days;
    this.dayCount = length;
    this.dayOf = new Int32Array(work.length).fill(NO_DAY);
    this.hashes = zeros(length);
    this.workHashes = work.map(
      (_, index) => hashInteger(2 * index + 1) * 2 ** 12 + (hashInteger(2 * index + 2) >>> 20),
    );
    this.minors = cast.flatMap(({ limits }, index) => (limits ? index : []));
    this.scenes = new Int32Array(cast.length * length);
    this.castMinutes = new Int32Array(cast.length * length);
    this.atLocation = new Int32Array(fees.length * length);
    this.byDay = {
      minutes: zeros(length),
      daylight: zeros(length),
      darkness: zeros(length),
      locations: zeros(length),
      excess: zeros(length),
    };
    this.byCast = { cost: zeros(cast.length), changed: zeros(cast.length) };
    this.firstDay = new Int32Array(cast.length);
    this.lastDay = new Int32Array(cast.length).fill(length - 1);
    for (const [index, { day }] of days.entries())
      this.shootDaysBefore.push(this.shootDaysBefore[index]! + Number(!day.off));
    for (const [index, { worked }] of cast.entries()) {
      for (const day of worked) this.scenes[index * length + day] = 1;
      this.staleCast.push(index);
    }
    for (const index of work.keys()) this.count(index, NO_DAY, 1);
    for (const [index, { day, mustStay }] of work.entries()) if (mustStay) this.put(index, day);
    this.unavoidableExcess = days.map((_, day) => this.totalExcessOn(day));
    for (const [index, { day }] of work.entries()) this.put(index, day);
    if (days.some(({ day }) => isCalled(day))) this.called = this.scenes.slice();
    this.recount();
  }

  /** Call `recount` before reading the figures. */
  put(index: number, day: number): void {
    this.count(index, this.dayOf[index]!, -1);
    this.count(index, day, 1);
    this.dayOf[index] = day;
  }

  putAll(dayOf: ArrayLike<number>): void {
    for (const index of this.dayOf.keys()) this.put(index, dayOf[index]!);
    this.recount();
  }

  recount(): void {
    const { byDay, byCast } = this;
    for (let day = this.staleDays.pop(); day !== undefined; day = this.staleDays.pop()) {
      const excess = this.totalExcessOn(day) - this.unavoidableExcess[day]!;
      this.excess += excess - byDay.excess[day]!;
      byDay.excess[day] = excess;
    }
    for (let who = this.staleCast.pop(); who !== undefined; who = this.staleCast.pop()) {
      const cost = this.paidDays(who) * this.problem.cast[who]!.rate;
      const changed = Number(this.isCallChanged(who));
      this.cost += cost - byCast.cost[who]!;
      this.callsChanged += changed - byCast.changed[who]!;
      byCast.cost[who] = cost;
      byCast.changed[who] = changed;
    }
  }

  workOn(day: number): Work[] {
    const { dayOf, problem } = this;
    const work = [];
    for (let index = dayOf.indexOf(day); index >= 0; index = dayOf.indexOf(day, index + 1))
      work.push(problem.work[index]!);
    return work;
  }

  excessOn(day: number): Excess {
    const { minutes, locations, daylight, darkness } = this.byDay;
    const limits = this.problem.days[day]!;
    const moving = Math.max(0, locations[day]! - 1 - limits.day.moves) * this.problem.moveMinutes;
    let minors = 0;
    for (const who of this.minors) minors += this.minorsExcess(who, day);
    return {
      room: Math.max(0, minutes[day]! + moving - limits.room),
      daylight: Math.max(0, daylight[day]! - limits.daylight),
      darkness: Math.max(0, darkness[day]! - limits.darkness),
      minors,
    };
  }

  minorsExcess(who: number, day: number): number {
    const { limits } = this.problem.cast[who]!;
    return limits ? Math.max(0, this.castMinutes[who * this.dayCount + day]! - limits[day]!) : 0;
  }

  works(who: number, day: number): boolean {
    return this.scenes[who * this.dayCount + day]! > 0;
  }

  /** Work and hold days. */
  paidDays(who: number): number {
    const { firstDay, lastDay, shootDaysBefore } = this;
    const { days, dropDays } = this.problem;
    let first = firstDay[who]!;
    let last = lastDay[who]!;
    while (first <= last && !this.works(who, first)) first++;
    if (first > last) return 0;
    while (!this.works(who, last)) last--;
    firstDay[who] = first;
    lastDay[who] = last;
    let paid = shootDaysBefore[last + 1]! - shootDaysBefore[first]!;
    for (let day = first + 1, previous = first; dropDays < Number.POSITIVE_INFINITY && day <= last; day++) {
      if (!this.works(who, day)) continue;
      if (days[day]!.calendarDay - days[previous]!.calendarDay > dropDays)
        paid -= shootDaysBefore[day]! - shootDaysBefore[previous + 1]!;
      previous = day;
    }
    return paid;
  }

  holdDays(): number {
    const { cast, days } = this.problem;
    return sum([...cast.entries()], ([who, { isCharacter }]) =>
      isCharacter ? this.paidDays(who) - days.filter((_, day) => this.works(who, day)).length : 0,
    );
  }

  /** They gain or lose a day that is under way, or whose calls have gone out. */
  isCallChanged(who: number): boolean {
    const { called, dayCount, problem } = this;
    for (let day = 0; called && day < dayCount; day++) {
      const before = called[who * dayCount + day]!;
      const after = this.scenes[who * dayCount + day]!;
      if (before === after || !isCalled(problem.days[day]!.day)) continue;
      // A day that they have begun counts one, even with no scene left on it.
      if (before === 0 || after === Number(problem.cast[who]!.worked.includes(day))) return true;
    }
    return false;
  }

  totalExcessOn(day: number): number {
    const { room, daylight, darkness, minors } = this.excessOn(day);
    return room + daylight + darkness + minors;
  }

  private count(index: number, day: number, sign: 1 | -1): void {
    const work = this.problem.work[index]!;
    const { dayCount, byDay, firstDay, lastDay, staleDays, staleCast } = this;
    const minutes = sign * work.minutes;
    const isFirstOrLast = sign > 0 ? 1 : 0;
    if (work.day !== NO_DAY && work.day !== day) this.moved += sign;
    if (day === NO_DAY) {
      this.unplaced += minutes || sign;
      return;
    }
    this.hashes[day]! += sign * this.workHashes[index]!;
    this.unevenness += minutes * (2 * byDay.minutes[day]! + minutes);
    byDay.minutes[day]! += minutes;
    if (work.light) (work.light === 'daylight' ? byDay.daylight : byDay.darkness)[day]! += minutes;
    if (!staleDays.includes(day)) staleDays.push(day);
    for (const who of work.cast) {
      const at = who * dayCount + day;
      this.scenes[at]! += sign;
      this.castMinutes[at]! += minutes;
      if (this.scenes[at] !== isFirstOrLast) continue;
      if (day < firstDay[who]!) firstDay[who] = day;
      if (day > lastDay[who]!) lastDay[who] = day;
      if (!staleCast.includes(who)) staleCast.push(who);
    }
    if (work.location === NO_LOCATION) return;
    const at = work.location * dayCount + day;
    this.atLocation[at]! += sign;
    if (this.atLocation[at] !== isFirstOrLast) return;
    byDay.locations[day]! += sign;
    this.cost += sign * this.problem.fees[work.location]!;
    if (byDay.locations[day] !== isFirstOrLast) this.moves += sign;
  }
}
