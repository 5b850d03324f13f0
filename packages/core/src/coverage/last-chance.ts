import type { Step } from '../actions/envelope';
import { type ArgsOf, step } from '../actions/registry';
import { groupBy, sortBy } from '../records/lists';
import type { Day, Office } from '../records/scopes';
import type { Shot } from '../schedule/shot';
import { floorToMinute, MINUTE, type Moment } from '../time';
import { coverage, type Lane, shooterName } from './coverage';
import { finishTime, finishTimes, type OpenShot, openShots } from './workload';

/** One move that gets a must-get in time, and costs no other. */
export interface ShotRescue {
  label: string;
  batch: ArgsOf<'batch'>;
}

export interface MustGetRisk {
  shot: Shot;
  lastChance: number;
  passed: boolean;
  /** When its shooter would have it, as things stand. */
  expectedAt?: number;
  rescue?: ShotRescue;
}

const UNASSIGNED_WARNING_MS = 30 * MINUTE;

function missedIn(queue: readonly OpenShot[], now: number): OpenShot[] {
  let free = now;
  return queue.filter((open) => {
    free = finishTime(free, open);
    return open.shot.mustGet && free > open.lastChance;
  });
}

/** Whether the queue, once changed, gets `wanted` in time and loses no must-get that it had. */
function saves(wanted: OpenShot, before: readonly OpenShot[], after: readonly OpenShot[], now: number): boolean {
  const missed = missedIn(after, now);
  if (missed.includes(wanted)) return false;
  const missedAnyway = missedIn(before, now);
  return missed.every((open) => missedAnyway.includes(open));
}

function rescueBy(label: string, { shot }: OpenShot, move: Step): ShotRescue {
  return { label, batch: { summary: `${shot.label}: ${label}`, actions: [move] } };
}

type Queues = ReadonlyMap<string | undefined, OpenShot[]>;

function giveAway(open: OpenShot, helpers: readonly Lane[], queues: Queues, now: number): ShotRescue | undefined {
  const able = helpers.flatMap(({ shooterId, name, minutesLeft }) => {
    const before = queues.get(shooterId) ?? [];
    const upToIt = [...before.filter(({ rank }) => rank < open.rank), open];
    const after = upToIt.concat(before.filter(({ rank }) => rank > open.rank));
    if (!shooterId || shooterId === open.shot.shooterId || !saves(open, before, after, now)) return [];
    return [{ shooterId, name, minutesLeft, end: upToIt.reduce(finishTime, now) }];
  });
  const [best] = sortBy(
    able,
    ({ end }) => end,
    ({ minutesLeft }) => minutesLeft,
  );
  return (
    best && rescueBy(`Give to ${best.name}`, open, step('shot.assign', { id: open.shot.id, shooterId: best.shooterId }))
  );
}

function shootFirst(open: OpenShot, queue: readonly OpenShot[], now: number): ShotRescue | undefined {
  const { id, blockId, shooterId } = open.shot;
  const first = queue.find(({ shot }) => shot.blockId === blockId);
  if (!shooterId || !first) return undefined;
  const after = sortBy(queue, (other) => (other === open ? first.rank - 0.5 : other.rank));
  return saves(open, queue, after, now)
    ? rescueBy('Shoot it first', open, step('shot.move', { id, beforeId: first.shot.id }))
    : undefined;
}

/** Booked and not gone home, or at work here without a booking. */
function isOnHand(office: Office, day: Day, { shooterId, shots }: Lane): boolean {
  const member = office.members.get(shooterId);
  if (!member) return false;
  const [booking] = day.bookings.where('email', member.email);
  return booking ? !booking.absent && !booking.checkedOutAt : shots.length > 0;
}

function queuesOf(all: readonly OpenShot[]): Queues {
  return groupBy(
    all.filter(({ leftBehind }) => !leftBehind),
    ({ shot }) => shot.shooterId,
  );
}

/** The must-gets that will be missed as things stand, each with when its shooter would have it. */
export function mustGetsInDanger(all: readonly OpenShot[], now: number): Map<OpenShot, number | undefined> {
  const expected = new Map(
    [...queuesOf(all)].flatMap(([shooterId, queue]) => (shooterId ? [...finishTimes(queue, now)] : [])),
  );
  const isSafe = (open: OpenShot, end = expected.get(open)): boolean =>
    end ? end <= open.lastChance : Math.min(open.opens, open.lastChance) > now + UNASSIGNED_WARNING_MS;
  return new Map(all.filter((open) => open.shot.mustGet && !isSafe(open)).map((open) => [open, expected.get(open)]));
}

/** Each must-get in danger, with the move that saves it. Those that can be saved come first, the most urgent on top. */
export function mustGetRisks(office: Office, day: Day, moment: number): MustGetRisk[] {
  if (day.shoot.type !== 'event' || day.shoot.status === 'locked') return [];
  const now = floorToMinute(moment);
  const all = openShots(day, now);
  const queues = queuesOf(all);
  const helpers = coverage(office, day).lanes.filter((lane) => isOnHand(office, day, lane));
  const risks = [...mustGetsInDanger(all, now)].map(([open, expectedAt]): MustGetRisk => {
    const { shot, lastChance } = open;
    if (lastChance < now) return { shot, lastChance, passed: true };
    const rescue = giveAway(open, helpers, queues, now) ?? shootFirst(open, queues.get(shot.shooterId) ?? [], now);
    return { shot, lastChance, passed: false, expectedAt, rescue };
  });
  return sortBy(
    risks,
    ({ passed, rescue }) => (rescue ? 0 : passed ? 2 : 1),
    ({ lastChance }) => lastChance,
  );
}

export function describeMustGetRisk(office: Office, risk: MustGetRisk, clock: (moment: Moment) => string): string {
  const { shot, lastChance, expectedAt, passed } = risk;
  if (passed) return `Its last chance was ${clock(lastChance)}.`;
  const outlook = expectedAt
    ? `${shooterName(office, shot.shooterId)} would have it at ${clock(expectedAt)}`
    : 'nobody has it';
  return `Due by ${clock(lastChance)}, and ${outlook}.`;
}
