import { formatMinutes } from '../time';
import { type Item, needsPerson } from './day-constraints';
import type { Hours } from './hours';
import { type Light, lightBetween } from './light';
import { MINUTES_A_DAY, NEVER } from './minutes';
import type { Layout, Slot, Timeline } from './timeline';

const WORDING = {
  daylight: (name: string, length: string) => `${name} is ${length} short of daylight`,
  darkness: (name: string, length: string) => `${name} is ${length} short of darkness`,
  sunset: (name: string, length: string) => `${name} ends ${length} after sunset`,
  mustEnd: (name: string, length: string) => `${name} ends ${length} after it must`,
  fixed: (name: string, length: string) => `${length} late for ${name}`,
  early: (name: string, length: string) => `${length} before ${name}’s hours`,
  late: (name: string, length: string) => `${length} past ${name}’s hours`,
  wrap: (_: string, length: string) => `${length} past wrap`,
};

/** Returns the minutes that count against the day. */
type Penalty = (minutes: number, kind: keyof typeof WORDING, name: string) => number;
/** A person's hours outweigh every other limit. */
const PERSONS_WEIGHT = 1000;
const weigh: Penalty = (minutes, kind) =>
  Math.max(0, minutes) * (kind === 'early' || kind === 'late' ? PERSONS_WEIGHT : 1);

function blockOverrun(timeline: Timeline, { start, clash }: Slot, item: Item, penalty: Penalty): number {
  const { name, light, minutes, sun = timeline.sun } = item;
  const end = start + minutes;
  return (
    penalty(clash, 'fixed', name) +
    penalty(end - item.mustEndBy, 'mustEnd', name) +
    (light ? penalty(minutes - lightBetween(light, sun, start, end), light, name) : 0) +
    (item.endsBySunset && light !== 'daylight' ? penalty(end - sun.sunset, 'sunset', name) : 0)
  );
}

/** The start of their first scene so far. */
export function firstOnSet(hours: Hours, last: Slot): number {
  let first = NEVER;
  for (let slot: Slot | undefined = last; slot?.item; slot = slot.previous)
    if (needsPerson(slot.item, hours)) first = slot.start;
  return first;
}

function lastOnSet(hours: Hours, last: Slot): number {
  if (hours.staysToWrap) return last.free;
  for (let slot: Slot | undefined = last; slot?.item; slot = slot.previous)
    if (needsPerson(slot.item, hours)) return slot.free;
  return 0;
}

function personsOverrun({ timeline, last }: Layout, hours: Hours, left: readonly Item[], penalty: Penalty): number {
  let toCome = 0;
  let end = 0;
  for (const item of left) {
    if (!hours.staysToWrap && !needsPerson(item, hours)) continue;
    toCome += item.minutes;
    end = Math.max(end, last.free + toCome, timeline.whenReady(item, last.free) + item.minutes);
  }
  end ||= lastOnSet(hours, last);
  const first = firstOnSet(hours, last);
  const over = Math.max(end - hours.until, Math.max(toCome, end - first) - hours.longest);
  return penalty(hours.from - first, 'early', hours.name) + penalty(over, 'late', hours.name);
}

function isFirstAtPlace(scenes: readonly Item[], index: number, light: Light | undefined): boolean {
  for (let before = 0; before < index; before++)
    if (scenes[before]?.place === scenes[index]?.place && (!light || scenes[before]?.light === light)) return false;
  return true;
}

/** The soonest that the scenes which are left can end, or just those that need this light. */
export function soonestEnd({ timeline, last }: Layout, left: readonly Item[], light?: Light): number {
  let places = 0;
  let mayStay = last.scenesPlaced === 0 || last.place === undefined;
  let minutes = 0;
  let ready = NEVER;
  for (let index = 0; index < left.length; index++) {
    const item = left[index] as Item;
    if (light && item.light !== light) continue;
    minutes += item.minutes;
    if (ready > last.free) ready = Math.min(ready, timeline.whenReady(item, last.free));
    if (item.place && isFirstAtPlace(left, index, light)) places++;
    mayStay ||= item.place === last.place;
  }
  if (ready === NEVER) return light ? 0 : last.free;
  const { shortestMove, others } = timeline;
  const mustLeave = places > 0 && !mayStay;
  minutes += Math.max(0, places - 1) * shortestMove;
  let end = last.free + minutes + (mustLeave ? shortestMove : 0);
  for (let index = last.othersPlaced; index < others.length; index++) {
    const { item, latest } = others[index] as Timeline['others'][number];
    if (!light || latest < end) end += item.minutes;
  }
  return Math.max(end, ready + minutes);
}

function runsOutOfDaylight(layout: Layout, left: readonly Item[]): boolean {
  const { sun: usual, constraints } = layout.timeline;
  let latest = 0;
  for (const { light, sun = usual } of left)
    if (light === 'daylight')
      latest = Math.max(latest, sun.sunrise + MINUTES_A_DAY < constraints.wrap ? NEVER : sun.sunset);
  return latest > 0 && soonestEnd(layout, left, 'daylight') > latest;
}

function blocksOverrun(timeline: Timeline, slot: Slot | undefined): number {
  if (!slot?.item) return 0;
  slot.overrun ??= blockOverrun(timeline, slot, slot.item, weigh) + blocksOverrun(timeline, slot.previous);
  return slot.overrun;
}

/**
 * The weighted minutes by which a day passes its limits. With scenes `left` to lay out, it is a lower bound. It stops
 * counting once it has reached `enough`.
 */
export function overrunOf(layout: Layout, left: readonly Item[] = [], enough = NEVER): number {
  const { timeline, last } = layout;
  let overrun = blocksOverrun(timeline, last);
  if (overrun < enough && runsOutOfDaylight(layout, left)) overrun++;
  for (const hours of timeline.people) if (overrun < enough) overrun += personsOverrun(layout, hours, left, weigh);
  if (overrun >= enough) return overrun;
  const end = Math.max(soonestEnd(layout, left), soonestEnd(layout, left, 'darkness'));
  return overrun + Math.max(0, end - timeline.constraints.wrap);
}

/** Each limit that it passes, in words. */
export function faultsOf(layout: Layout): string[] {
  const { timeline, last } = layout;
  const faults = timeline.people.flatMap(({ name, calledEarlyBy = 0 }) =>
    calledEarlyBy > 0 ? `${name} is called ${formatMinutes(calledEarlyBy)} too early` : [],
  );
  const note: Penalty = (minutes, kind, name) =>
    minutes > 0 ? faults.push(WORDING[kind](name, formatMinutes(minutes))) : 0;
  for (const hours of timeline.people) personsOverrun(layout, hours, [], note);
  for (let slot: Slot | undefined = last; slot?.item; slot = slot.previous)
    blockOverrun(timeline, slot, slot.item, note);
  note(last.free - timeline.constraints.wrap, 'wrap', '');
  return faults;
}
