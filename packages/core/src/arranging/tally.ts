// biome-ignore-all lint/style/noNonNullAssertion: every index is made from these lists, and this is the search's inner loop
import { sum } from '../records/lists';
import { hashInteger } from './hash-integer';
import type { Light } from './light';
import { isCalled, NO_DAY, type Problem, type Work } from './problem';

type DayLimit = 'room' | Light;

/** A limit's field holds the minutes that are left of it. */
interface DayTally extends Record<DayLimit | 'minutes' | 'locations' | 'plannedMoves' | 'calendarDay', number> {
  /** How many days are not called off, before it and up to its end. */
  shootDaysBefore: number;
  shootDaysAfter: number;
}

/** Someone's call on a day changes if the count of their scenes leaves this range. */
type CallRange = Record<'least' | 'most', number>;
const isOutside = ({ least, most }: CallRange, scenes: number): boolean => scenes < least || scenes > most;

interface CastTally {
  rate: number;
  /** By day. One that they have begun counts as a scene more. */
  scenes: Int32Array;
  /** By day, for someone whose hours are limited. */
  minutesLeft: Int32Array | undefined;
  /** With no day, `firstDay` is the number of days and `lastDay` is -1. */
  firstDay: number;
  lastDay: number;
  /** By day, where calls have gone out. */
  calls: (CallRange | undefined)[] | undefined;
  callsChanged: number;
}

interface WorkTally extends Pick<Work, 'minutes' | 'light' | 'day'> {
  hash: number;
  cast: CastTally[];
  location: { fee: number; scenes: Int32Array } | undefined;
}

const shortfall = (minutesLeft: number): number => Math.max(0, -minutesLeft);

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

  private readonly days: DayTally[];
  private readonly cast: CastTally[];
  private readonly work: WorkTally[];

  constructor(private readonly problem: Problem) {
    const { work, days, cast, fees } = problem;
    const locations = fees.map((fee) => ({ fee, scenes: new Int32Array(days.length) }));
    let shootDays = 0;
    this.dayOf = new Int32Array(work.length).fill(NO_DAY);
    this.hashes = new Float64Array(days.length);
    this.days = days.map(({ day, room, daylight, darkness, calendarDay }) => ({
      room,
      daylight,
      darkness,
      calendarDay,
      minutes: 0,
      locations: 0,
      plannedMoves: day.moves,
      shootDaysBefore: shootDays,
      shootDaysAfter: day.off ? shootDays : ++shootDays,
    }));
    this.cast = cast.map(({ rate, limits }) => ({
      rate,
      scenes: new Int32Array(days.length),
      minutesLeft: limits && Int32Array.from(limits),
      firstDay: days.length,
      lastDay: -1,
      calls: undefined,
      callsChanged: 0,
    }));
    this.work = work.map((each, index) => ({
      minutes: each.minutes,
      light: each.light,
      day: each.day,
      hash: (hashInteger(2 * index + 1) >>> 0) * 2 ** 12 + (hashInteger(2 * index + 2) >>> 20),
      cast: each.cast.map((who) => this.cast[who]!),
      location: locations[each.location],
    }));

    for (const [who, { worked }] of cast.entries())
      for (const day of worked) this.countCast(this.cast[who]!, day, 0, 1);
    for (const each of this.work) this.count(each, NO_DAY, 1);
    for (const [index, { day, mustStay }] of work.entries()) if (mustStay) this.put(index, day);
    this.excess = 0;
    for (const [index, { day }] of work.entries()) this.put(index, day);
    if (days.some(({ day }) => isCalled(day))) this.noteCalls();
  }

  put(index: number, day: number): void {
    const work = this.work[index]!;
    this.count(work, this.dayOf[index]!, -1);
    this.count(work, day, 1);
    this.dayOf[index] = day;
  }

  putAll(dayOf: ArrayLike<number>): void {
    for (const index of this.dayOf.keys()) this.put(index, dayOf[index]!);
  }

  workOn(day: number): Work[] {
    const { dayOf, problem } = this;
    const work = [];
    for (let index = dayOf.indexOf(day); index >= 0; index = dayOf.indexOf(day, index + 1))
      work.push(problem.work[index]!);
    return work;
  }

  excessOn(day: number): Record<DayLimit, number> {
    const { room, daylight, darkness } = this.days[day]!;
    return { room: shortfall(room), daylight: shortfall(daylight), darkness: shortfall(darkness) };
  }

  minorsExcess(who: number, day: number): number {
    return shortfall(this.cast[who]!.minutesLeft?.[day] ?? 0);
  }

  totalExcessOn(day: number): number {
    const { room, daylight, darkness } = this.excessOn(day);
    return room + daylight + darkness + sum([...this.cast.keys()], (who) => this.minorsExcess(who, day));
  }

  holdDays(): number {
    let held = 0;
    for (const [who, { scenes, firstDay, lastDay }] of this.cast.entries()) {
      if (!this.problem.cast[who]!.isCharacter) continue;
      for (let day = firstDay + 1, previous = firstDay; day <= lastDay; day++) {
        if (!scenes[day]) continue;
        held += this.heldBetween(previous, day);
        previous = day;
      }
    }
    return held;
  }

  /** They gain or lose a day that is under way, or whose calls have gone out. */
  isCallChanged(who: number): boolean {
    return this.cast[who]!.callsChanged > 0;
  }

  private noteCalls(): void {
    const { days, cast } = this.problem;
    for (const [who, member] of this.cast.entries())
      member.calls = days.map(({ day }, at) => {
        const scenes = member.scenes[at]!;
        const least = Math.min(scenes, cast[who]!.worked.includes(at) ? 2 : 1);
        return isCalled(day) ? { least, most: scenes && Number.POSITIVE_INFINITY } : undefined;
      });
  }

  /** The hold days between two days of someone's work. There are none if either is off the end of the schedule. */
  private heldBetween(previous: number, next: number): number {
    if (previous < 0 || next === this.days.length) return 0;
    const from = this.days[previous]!;
    const to = this.days[next]!;
    return to.calendarDay - from.calendarDay > this.problem.dropDays ? 0 : to.shootDaysBefore - from.shootDaysAfter;
  }

  /** Returns what is left of a limit after these minutes. */
  private spend(left: number, minutes: number): number {
    this.excess += Math.min(0, left) - Math.min(0, left - minutes);
    return left - minutes;
  }

  private count(work: WorkTally, at: number, sign: 1 | -1): void {
    const { cast, location, light } = work;
    const minutes = sign * work.minutes;
    if (work.day !== NO_DAY && work.day !== at) this.moved += sign;
    if (at === NO_DAY) {
      this.unplaced += minutes || sign;
      return;
    }
    const day = this.days[at]!;
    this.hashes[at]! += sign * work.hash;
    this.unevenness += minutes * (2 * day.minutes + minutes);
    day.minutes += minutes;
    day.room = this.spend(day.room, minutes);
    if (light === 'daylight') day.daylight = this.spend(day.daylight, minutes);
    else if (light) day.darkness = this.spend(day.darkness, minutes);
    for (let index = 0; index < cast.length; index++) this.countCast(cast[index]!, at, minutes, sign);

    if (!location) return;
    const isFirstOrLast = sign > 0 ? 1 : 0;
    location.scenes[at]! += sign;
    if (location.scenes[at] !== isFirstOrLast) return;
    day.locations += sign;
    this.cost += sign * location.fee;
    const otherLocations = day.locations - isFirstOrLast;
    if (otherLocations > 0) this.moves += sign;
    if (otherLocations > day.plannedMoves) day.room = this.spend(day.room, sign * this.problem.moveMinutes);
  }

  private countCast(member: CastTally, day: number, minutes: number, sign: 1 | -1): void {
    const { scenes, minutesLeft, calls } = member;
    const before = scenes[day]!;
    const after = before + sign;
    scenes[day] = after;
    if (minutesLeft) minutesLeft[day] = this.spend(minutesLeft[day]!, minutes);
    // Between their first day and their last, they are paid whether or not they work.
    const isHeld = member.firstDay < day && day < member.lastDay && this.problem.dropDays === Number.POSITIVE_INFINITY;
    if (!isHeld && before + after === 1) this.countPaidDay(member, day, sign);

    const call = calls?.[day];
    if (!call) return;
    this.callsChanged -= Math.sign(member.callsChanged);
    member.callsChanged += Number(isOutside(call, after)) - Number(isOutside(call, before));
    this.callsChanged += Math.sign(member.callsChanged);
  }

  /** They gain or lose a day of work, which changes the hold days on either side of it. */
  private countPaidDay(member: CastTally, day: number, sign: 1 | -1): void {
    const { scenes, firstDay, lastDay } = member;
    const { shootDaysBefore, shootDaysAfter } = this.days[day]!;
    let previous = day > firstDay ? Math.min(day - 1, lastDay) : -1;
    let next = day < lastDay ? Math.max(day + 1, firstDay) : this.days.length;
    while (previous > firstDay && !scenes[previous]) previous--;
    while (next < lastDay && !scenes[next]) next++;
    if (day <= firstDay) member.firstDay = sign > 0 ? day : next;
    if (day >= lastDay) member.lastDay = sign > 0 ? day : previous;
    const held = this.heldBetween(previous, day) + this.heldBetween(day, next) - this.heldBetween(previous, next);
    this.cost += sign * member.rate * (shootDaysAfter - shootDaysBefore + held);
  }
}
