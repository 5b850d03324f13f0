import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { isStillToShoot } from '../scenes';
import { type Block, realEnd } from '../schedule/block';
import { generalCall } from '../schedule/day-time';
import { orderedShots, workBlocks } from '../schedule/running-order';
import { isUnfinished, type Shot } from '../schedule/shot';
import { stillOnSite } from '../time-cards/timesheet';

/** The figures of a daily production report. A time that nobody recorded is left out, never guessed. */
export interface DaySummary {
  call?: string;
  firstShot?: string;
  lunchStart?: string;
  lunchEnd?: string;
  firstShotAfterLunch?: string;
  cameraWrap?: string;
  lastOut?: string;
  shots: Record<'done' | 'carried' | 'dropped' | 'added' | 'left', Shot[]>;
  takes: number;
  delayMinutes: number;
}

/** When the camera ran for a shot: its takes, or for a crew that logs none, the shot's own clock. */
function cameraTimes(day: Day, { id, firstStartedAt, doneAt }: Shot): { start?: string; end?: string }[] {
  const takes = day.takes.where('shotId', id);
  return takes.length > 0
    ? takes.map(({ rolledAt, cutAt }) => ({ start: rolledAt, end: cutAt ?? rolledAt }))
    : [{ start: firstStartedAt ?? doneAt, end: doneAt }];
}

const inOrder = (times: (string | undefined)[]): string[] => times.filter((time) => time !== undefined).sort();

export function daySummary(day: Day): DaySummary {
  const shots = orderedShots(day);
  const unlisted = workBlocks(day)
    .filter(
      ({ id, type, actualStart }) => type === 'scene' && actualStart && day.shots.where('blockId', id).length === 0,
    )
    .map((scene) => ({ start: scene.actualStart, end: realEnd(scene) }));
  // A scene with no shot list counts as one shot.
  const runs = [...shots.flatMap((shot) => cameraTimes(day, shot)), ...unlisted];
  const lastEnd = inOrder(runs.map(({ end }) => end)).pop() ?? '';
  const starts = inOrder(runs.map(({ start }) => start));
  const lunch = workBlocks(day).find(({ type, actualStart }) => type === 'lunch' && actualStart);
  const lunchStart = lunch?.actualStart;
  const stillShooting = day.shoot.status !== 'locked' && (shots.some(isUnfinished) || unshotScenes(day).length > 0);
  const endIsUnknown = !lastEnd || unlisted.some(({ start = '', end }) => !end && start >= lastEnd);
  return {
    call: generalCall(day),
    firstShot: starts[0],
    lunchStart,
    lunchEnd: lunch && realEnd(lunch),
    firstShotAfterLunch: lunchStart && starts.find((start) => start > lunchStart),
    cameraWrap: stillShooting || endIsUnknown ? undefined : lastEnd,
    lastOut:
      stillOnSite(day).length > 0
        ? undefined
        : inOrder(day.bookings.all().map(({ checkedOutAt }) => checkedOutAt)).pop(),
    shots: {
      done: shots.filter(({ status }) => status === 'done'),
      carried: shots.filter(({ status }) => status === 'carried_over'),
      dropped: shots.filter(({ status }) => status === 'dropped'),
      added: shots.filter(({ addedOnSet }) => addedOnSet),
      left: shots.filter(isUnfinished),
    },
    takes: day.takes.size,
    delayMinutes: sum(day.delays.all(), ({ minutes }) => minutes),
  };
}

/** The scenes that would have work left if the day ended now. */
export function unshotScenes(day: Day): Block[] {
  const asLocked = { ...day, shoot: { ...day.shoot, status: 'locked' as const } };
  return workBlocks(day).filter((block) => block.sceneId && isStillToShoot(asLocked, block));
}

/** The six times that head a report, as `clock` writes them. */
export function keyTimes(summary: DaySummary, clock: (moment: string) => string): [label: string, time: string][] {
  // "12:55–1:55 PM" says PM once.
  const show = (...times: (string | undefined)[]): string =>
    inOrder(times)
      .map(clock)
      .join('–')
      .replace(/\s([AP]M)(?=–.*\1)/, '');
  return [
    ['Call', show(summary.call)],
    ['First shot', show(summary.firstShot)],
    ['Lunch', show(summary.lunchStart, summary.lunchEnd)],
    ['First shot after lunch', show(summary.firstShotAfterLunch)],
    ['Camera wrap', show(summary.cameraWrap)],
    ['Last out', show(summary.lastOut)],
  ];
}

export function keyCounts({ shots, takes }: DaySummary): [label: string, count: number][] {
  return [
    ['Shots done', shots.done.length],
    ['Not shot', shots.left.length],
    ['Carried over', shots.carried.length],
    ['Dropped', shots.dropped.length],
    ['Added on set', shots.added.length],
    ['Takes', takes],
  ];
}
