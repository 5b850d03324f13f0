import { type DayConstraints, type Item, isMovableScene, needsPerson } from './day-constraints';
import type { Hours } from './hours';
import { type Sun, whenLit } from './light';
import { NEVER } from './minutes';

// How scenes get their times on a day, both when a strip is dropped and in the search.

type Place = Item['place'];

/** The end of a day that is laid out so far. Orders that start alike share their first slots. */
export interface Slot {
  /** Nothing, before the first block. */
  item: Item | undefined;
  previous: Slot | undefined;
  start: number;
  /** When the company is free again, and where. */
  free: number;
  place: Place;
  /** For a fixed block, how late the company would get to it. */
  clash: number;
  scenesPlaced: number;
  othersPlaced: number;
  travelsPlaced: number;
  /** That of its block and those before it, once it has been asked for. */
  overrun: number | undefined;
}

/** Which of the calls that were typed or sent a scene waits for. */
export type WaitsFor = 'no calls' | 'minors' | 'everyone';

/** A block that scenes are laid out around. */
interface OtherBlock {
  item: Item;
  /** It goes before a scene that starts at this time or later. */
  dueAt: number;
  /** If it started later, it or a block after it would be late. */
  latest: number;
  /** The next fixed scene's place, and when work anywhere else must end to get there. */
  nextPlace: Place;
  leaveBy: number;
  /** Its own minutes, and those of the others after it. */
  minutesLeft: number;
}

export const isMove = (from: Place, to: Place): boolean => from !== to && from !== undefined && to !== undefined;

export function countMoves(places: readonly (Place | string)[]): number {
  const known = places.filter((place) => place !== undefined);
  return known.filter((place, index) => index > 0 && known[index - 1] !== place).length;
}

function othersOf(
  { ahead, lunch, lunchDue, moveMinutes }: DayConstraints,
  scenes: readonly Item[],
  travels: Item[],
): OtherBlock[] {
  const items = ahead.filter(
    (item) => !isMovableScene(item) && !travels.includes(item) && !scenes.some(({ setup }) => setup === item),
  );
  const others: OtherBlock[] = [];
  for (const item of items.reverse()) {
    const { fixed, place, plannedStart, minutes } = item;
    const { latest = NEVER, leaveBy = NEVER, minutesLeft = 0, nextPlace } = others[0] ?? {};
    others.unshift({
      item,
      dueAt: fixed || item === lunch ? NEVER : plannedStart,
      latest: fixed ? plannedStart : Math.min(latest - minutes, item === lunch ? lunchDue : NEVER),
      nextPlace: place ?? nextPlace,
      leaveBy: place ? plannedStart - moveMinutes : leaveBy - minutes,
      minutesLeft: minutesLeft + minutes,
    });
  }
  return others;
}

function goesBefore({ dueAt, latest, nextPlace, leaveBy }: OtherBlock, scene: Item, start: number): boolean {
  const end = start + scene.minutes;
  return dueAt <= start || latest < end || (leaveBy < end && isMove(scene.place, nextPlace));
}

/** While a scene waits, a block before it comes as near to its own time as the wait allows. */
function startWhileWaiting({ item, dueAt, latest, leaveBy, minutesLeft }: OtherBlock, waitEnds: number): number {
  return Math.min(dueAt, latest, leaveBy, item.mustEndBy - item.minutes, waitEnds - minutesLeft);
}

function firstToSet(items: readonly Item[]): Sun | undefined {
  let first: Sun | undefined;
  for (const { sun } of items) if (sun && sun.sunset < (first?.sunset ?? NEVER)) first = sun;
  return first;
}

/** Lays these scenes out on a day, one at a time, using `travelCount` of its travel blocks for company moves. */
export class Timeline {
  readonly others: OtherBlock[];
  readonly travels: Item[];
  /** For a location with no pin: of the day's other locations, the one where the sun sets first. */
  readonly sun: Sun;
  readonly people: Hours[];
  readonly shortestMove: number;

  constructor(
    readonly constraints: DayConstraints,
    scenes: readonly Item[],
    travelCount: number,
    private readonly waitsFor: WaitsFor = 'minors',
  ) {
    this.travels = constraints.travels.slice(0, travelCount);
    this.shortestMove = Math.min(constraints.moveMinutes, ...this.travels.map(({ minutes }) => minutes));
    this.others = othersOf(constraints, scenes, this.travels);
    const all = scenes.concat(
      this.others.map(({ item }) => item),
      constraints.running ?? [],
    );
    this.sun = firstToSet(all) ?? constraints.usualSun;
    this.people = [...constraints.hours.values()].filter(
      (hours) => hours.staysToWrap || all.some((item) => needsPerson(item, hours)),
    );
  }

  open(start = this.constraints.start): Slot {
    const { place } = this.constraints;
    return {
      item: undefined,
      previous: undefined,
      start,
      free: start,
      place,
      clash: 0,
      scenesPlaced: 0,
      othersPlaced: 0,
      travelsPlaced: 0,
      overrun: 0,
    };
  }

  /** Adds a scene, after the blocks that are due, its company move, its setup, and any wait for its light or its minors. */
  add(from: Slot, scene: Item): Slot {
    for (let last = from; ;) {
      const moves = isMove(last.place, scene.place);
      const travel = moves ? this.travels[last.travelsPlaced] : undefined;
      // The first scene's start already allows for a move before it.
      const moving = travel?.minutes ?? (moves && last.scenesPlaced > 0 ? this.constraints.moveMinutes : 0);
      const preparing = moving + (scene.setup?.minutes ?? 0);
      const start = this.whenReady(scene, last.free + preparing);
      const other = this.others[last.othersPlaced];
      if (other && goesBefore(other, scene, start)) {
        last = this.addOther(last, startWhileWaiting(other, start - preparing));
        continue;
      }
      if (travel) last = { ...append(last, travel), travelsPlaced: last.travelsPlaced + 1 };
      if (scene.setup) last = append(last, scene.setup, start - scene.setup.minutes);
      return append(last, scene, start);
    }
  }

  /** Adds the blocks that are left, at about their times. */
  close(from: Slot): Slot {
    let last = from;
    for (const { item, latest } of this.others.slice(from.othersPlaced))
      last = this.addOther(last, item.plannedStart > latest ? undefined : item.plannedStart);
    return last;
  }

  whenReady({ people, calls, light, sun = this.sun, minutes }: Item, free: number): number {
    let ready = free;
    for (const { from, hasFixedCall } of people)
      if (!hasFixedCall || this.waitsFor !== 'no calls') ready = Math.max(ready, from);
    if (this.waitsFor === 'everyone') for (const { onSet } of calls) ready = Math.max(ready, onSet);
    return light ? whenLit(light, sun, ready, minutes, this.constraints.wrap) : ready;
  }

  private addOther(last: Slot, notBefore?: number): Slot {
    const { item } = this.others[last.othersPlaced] as OtherBlock;
    const slot = append(last, item, notBefore, isMove(last.place, item.place) ? this.constraints.moveMinutes : 0);
    slot.othersPlaced++;
    return slot;
  }
}

export function append(previous: Slot, item: Item, notBefore = previous.free, moveMinutes = 0): Slot {
  const { free, place, scenesPlaced, othersPlaced, travelsPlaced } = previous;
  const start = item.fixed ? item.plannedStart : Math.max(free, notBefore);
  return {
    item,
    previous,
    start,
    free: Math.max(free, start + item.minutes),
    place: item.place ?? place,
    clash: item.fixed ? Math.max(0, free + moveMinutes - start) : 0,
    scenesPlaced: scenesPlaced + Number(item.isScene),
    othersPlaced,
    travelsPlaced,
    overrun: undefined,
  };
}

/** A whole day, laid out. */
export interface Layout {
  timeline: Timeline;
  last: Slot;
}

/** In running order. */
export function slotsOf({ last }: Layout): { item: Item; start: number }[] {
  const slots = [];
  for (let slot: Slot | undefined = last; slot?.item; slot = slot.previous)
    slots.push({ item: slot.item, start: slot.start });
  return slots.reverse();
}

/**
 * Runs the scenes end to end in this order, with time for each company move. Lunch comes before the scene that would
 * make it late, and every other block stays at about its time, as does a travel block that no move needs.
 */
export function layOutInOrder(constraints: DayConstraints, scenes: readonly Item[], waitsFor?: WaitsFor): Layout {
  for (let travelCount = constraints.travels.length; ; travelCount--) {
    const timeline = new Timeline(constraints, scenes, travelCount, waitsFor);
    const last = timeline.close(scenes.reduce((slot, scene) => timeline.add(slot, scene), timeline.open()));
    if (last.travelsPlaced === travelCount) return { timeline, last };
  }
}
