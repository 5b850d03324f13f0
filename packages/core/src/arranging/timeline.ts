import { sortBy } from '../records/lists';
import { type DayShape, type Item, isMovableScene, needs } from './day-shape';
import type { Hours } from './hours';
import { type Sun, whenLit } from './light';
import { NEVER } from './minutes';

// How scenes are laid out on a day. A drop writes these times, and the search tries them.

/** The end of a day that is laid out so far. Orders that start alike share their first slots. */
export interface Slot {
  /** Nothing, before the first block. */
  item: Item | undefined;
  previous: Slot | undefined;
  start: number;
  /** When the company is free again, and where. */
  free: number;
  place: string | undefined;
  /** For a fixed block, how late the company would get to it. */
  clash: number;
  scenesPlaced: number;
  othersPlaced: number;
  travelsPlaced: number;
}

/** Which of the calls that were typed or sent a scene waits for. */
export type WaitsFor = 'no calls' | 'minors' | 'everyone';

/** A block that scenes are laid out around. */
interface Other {
  item: Item;
  /** It goes before a scene that starts at this time or later. */
  dueAt: number;
  /** If it started later, it or a block after it would be late. */
  latest: number;
  /** The next fixed scene's place, and when work anywhere else must end to get there. */
  nextPlace: string | undefined;
  leaveBy: number;
  /** Its own minutes, and those of the others after it. */
  minutesLeft: number;
}

export const isMove = (from: string | undefined, to: string | undefined): boolean =>
  from !== to && from !== undefined && to !== undefined;

export function countMoves(places: readonly (string | undefined)[]): number {
  const known = places.filter((place) => place !== undefined);
  return known.filter((place, index) => isMove(known[index - 1], place)).length;
}

function othersOf({ ahead, lunch, lunchDue, moveMinutes }: DayShape, withScenes: readonly Item[]): Other[] {
  const items = ahead.filter((item) => !isMovableScene(item) && !withScenes.includes(item));
  const others: Other[] = [];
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

function goesBefore({ dueAt, latest, nextPlace, leaveBy }: Other, scene: Item, start: number): boolean {
  const end = start + scene.minutes;
  return dueAt <= start || latest < end || (leaveBy < end && isMove(scene.place, nextPlace));
}

/** While a scene waits, a block before it comes as near to its own time as the wait allows. */
function startWhileWaiting({ item, dueAt, latest, leaveBy, minutesLeft }: Other, waitEnds: number): number {
  return Math.min(dueAt, latest, leaveBy, item.mustEndBy - item.minutes, waitEnds - minutesLeft);
}

/** Lays these scenes out on a day, one at a time, using so many of its travel blocks for company moves. */
export class Timeline {
  readonly others: Other[];
  readonly travels: Item[];
  /** For a location with no pin: of the day's other locations, the one where the sun sets first. */
  readonly sun: Sun;
  readonly people: Hours[];
  readonly shortestMove: number;

  constructor(
    readonly shape: DayShape,
    scenes: readonly Item[],
    travelCount: number,
    private readonly waitsFor: WaitsFor = 'minors',
  ) {
    this.travels = shape.travels.slice(0, travelCount);
    this.shortestMove = Math.min(shape.moveMinutes, ...this.travels.map(({ minutes }) => minutes));
    this.others = othersOf(shape, [
      ...this.travels,
      ...scenes.map(({ setup }) => setup).filter((setup) => setup !== undefined),
    ]);
    const all = [...scenes, ...this.others.map(({ item }) => item), ...(shape.running ? [shape.running] : [])];
    this.sun = sortBy(all, ({ sun }) => sun?.sunset ?? NEVER)[0]?.sun ?? shape.usualSun;
    this.people = [...shape.hours.values()].filter(
      (hours) => hours.staysToWrap || all.some((item) => needs(item, hours)),
    );
  }

  open(start = this.shape.start): Slot {
    const { place } = this.shape;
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
    };
  }

  /** Adds a scene, after the blocks that are due, its company move, its setup, and any wait for its light or its minors. */
  add(from: Slot, scene: Item): Slot {
    for (let last = from; ;) {
      const moves = isMove(last.place, scene.place);
      const travel = moves ? this.travels[last.travelsPlaced] : undefined;
      // The first scene's start already allows for a move before it.
      const moving = travel?.minutes ?? (moves && last.scenesPlaced > 0 ? this.shape.moveMinutes : 0);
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
    for (const { from, isSettled } of people)
      if (!isSettled || this.waitsFor !== 'no calls') ready = Math.max(ready, from);
    if (this.waitsFor === 'everyone') for (const { onSet } of calls) ready = Math.max(ready, onSet);
    return light ? whenLit(light, sun, ready, minutes, this.shape.wrap) : ready;
  }

  private addOther(last: Slot, notBefore?: number): Slot {
    const { item } = this.others[last.othersPlaced] as Other;
    const slot = append(last, item, notBefore, isMove(last.place, item.place) ? this.shape.moveMinutes : 0);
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
export function layOutInOrder(shape: DayShape, scenes: readonly Item[], waitsFor?: WaitsFor): Layout {
  for (let travelCount = shape.travels.length; ; travelCount--) {
    const timeline = new Timeline(shape, scenes, travelCount, waitsFor);
    const last = timeline.close(scenes.reduce((slot, scene) => timeline.add(slot, scene), timeline.open()));
    if (last.travelsPlaced === travelCount) return { timeline, last };
  }
}
