import type { Step } from '../actions/envelope';
import { type ArgsOf, step } from '../actions/step';
import { groupByEach } from '../records';
import { sortBy } from '../records/lists';
import type { Day, Workspace } from '../records/scopes';
import { assigneesOf, type Shot } from '../schedule/shot';
import { floorToMinute, MINUTE, type Moment } from '../time';
import { type Availability, availabilityOf } from './availability';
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
  /** Or why they cannot get it. */
  away?: string;
  rescue?: ShotRescue;
}

const UNASSIGNED_WARNING_MS = 30 * MINUTE;

/** Each shooter's work in order, and when they can start on it. */
type Queues = (shooterId: string) => Availability & { queue: OpenShot[] };

function queuesOf(workspace: Workspace, day: Day, all: readonly OpenShot[], now: number): Queues {
  const queues = groupByEach(all, ({ leftBehind, shot }) => (leftBehind ? [] : assigneesOf(shot)));
  return (shooterId) => ({ ...availabilityOf(workspace, day, shooterId, now), queue: queues.get(shooterId) ?? [] });
}

function missedIn(queue: readonly OpenShot[], from: number): OpenShot[] {
  return [...finishTimes(queue, from)].flatMap(([open, end]) =>
    open.shot.mustGet && end > open.lastChance ? open : [],
  );
}

/**
 * When the changed queue would have `wanted`, provided that it loses no must-get that it had. It must be in time, or,
 * while the block runs on past its end, sooner than it is expected now.
 */
function savedAt(
  wanted: OpenShot,
  expectedAt: number,
  before: OpenShot[],
  after: OpenShot[],
  from: number,
): number | undefined {
  const end = after.slice(0, after.indexOf(wanted) + 1).reduce(finishTime, from);
  if (end > wanted.lastChance && !(wanted.stillOn && from <= wanted.lastChance && end < expectedAt)) return undefined;
  const missedAnyway = [wanted, ...missedIn(before, from)];
  return missedIn(after, from).every((open) => missedAnyway.includes(open)) ? end : undefined;
}

function rescueBy(label: string, { shot }: OpenShot, move: Step): ShotRescue {
  return { label, batch: { summary: `${shot.label}: ${label}`, actions: [move] } };
}

function giveAway(open: OpenShot, expectedAt: number, lanes: readonly Lane[], queues: Queues): ShotRescue | undefined {
  const able = lanes.flatMap(({ shooterId, name, minutesLeft }) => {
    if (!shooterId || shooterId === open.shot.shooterId) return [];
    const { queue, from } = queues(shooterId);
    const after = [
      ...queue.filter(({ rank }) => rank < open.rank),
      open,
      ...queue.filter(({ rank }) => rank > open.rank),
    ];
    const end = from === undefined ? undefined : savedAt(open, expectedAt, queue, after, from);
    return end === undefined ? [] : [{ shooterId, name, minutesLeft, end }];
  });
  const [best] = sortBy(able, 'end', 'minutesLeft');
  return (
    best && rescueBy(`Give to ${best.name}`, open, step('shot.assign', { id: open.shot.id, shooterId: best.shooterId }))
  );
}

function shootFirst(open: OpenShot, expectedAt: number, queues: Queues): ShotRescue | undefined {
  const { id, blockId, shooterId } = open.shot;
  if (!shooterId) return undefined;
  const { queue, from } = queues(shooterId);
  const first = queue.find(({ shot }) => shot.blockId === blockId);
  if (!first || from === undefined) return undefined;
  const after = sortBy(queue, (other) => (other === open ? first.rank - 0.5 : other.rank));
  return savedAt(open, expectedAt, queue, after, from) === undefined
    ? undefined
    : rescueBy('Shoot it first', open, step('shot.move', { id, beforeId: first.shot.id }));
}

/** The must-gets that will be missed as things stand, each with when its shooter would have it. */
export function mustGetsInDanger(
  workspace: Workspace,
  day: Day,
  all: readonly OpenShot[],
  now: number,
): Map<OpenShot, number | undefined> {
  const queues = queuesOf(workspace, day, all, now);
  const shooterIds = new Set(all.flatMap(({ shot }) => assigneesOf(shot)));
  const times = [...shooterIds]
    .map(queues)
    .flatMap(({ queue, from }) => (from === undefined ? [] : [...finishTimes(queue, from)]));
  // A shared shot is had when the first of its shooters gets to it.
  const expected = new Map(sortBy(times, ([, time]) => -time));
  function isSafe(open: OpenShot): boolean {
    if (!open.shot.shooterId) return Math.min(open.opens, open.lastChance) > now + UNASSIGNED_WARNING_MS;
    return (expected.get(open) ?? Number.POSITIVE_INFINITY) <= open.lastChance;
  }
  return new Map(all.filter((open) => open.shot.mustGet && !isSafe(open)).map((open) => [open, expected.get(open)]));
}

/** Each must-get in danger, with the move that saves it. Those that can be saved come first, the most urgent on top. */
export function mustGetRisks(workspace: Workspace, day: Day, moment: number): MustGetRisk[] {
  if (day.shoot.type !== 'event') return [];
  const now = floorToMinute(moment);
  const all = openShots(day, now);
  if (day.shoot.status === 'locked') {
    const end = floorToMinute(day.shoot.lockedAt ?? now);
    const missed = all.filter(({ shot }) => shot.mustGet);
    return missed.map(({ shot, lastChance }) => ({ shot, lastChance: Math.min(lastChance, end), passed: true }));
  }
  const queues = queuesOf(workspace, day, all, now);
  // Someone without the app would not hear of a shot in time.
  const lanes = coverage(workspace, day).lanes.filter(({ shooterId }) => !workspace.members.get(shooterId)?.uninvited);
  const risks = [...mustGetsInDanger(workspace, day, all, now)].map(([open, expectedAt]): MustGetRisk => {
    const { shot, lastChance } = open;
    if (lastChance < now) return { shot, lastChance, passed: true };
    const asItIs = expectedAt ?? Number.POSITIVE_INFINITY;
    const rescue = giveAway(open, asItIs, lanes, queues) ?? shootFirst(open, asItIs, queues);
    return { shot, lastChance, passed: false, expectedAt, away: shot.shooterId && queues(shot.shooterId).away, rescue };
  });
  return sortBy(risks, ({ passed, rescue }) => (rescue ? 0 : passed ? 2 : 1), 'lastChance');
}

export function describeMustGetRisk(
  workspace: Workspace,
  day: Day,
  risk: MustGetRisk,
  clock: (moment: Moment) => string,
): string {
  const { shot, lastChance, expectedAt, away, passed } = risk;
  if (passed) return `Its last chance was ${clock(lastChance)}.`;
  const outlook = shot.shooterId
    ? `${workspace.members.get(shot.shooterId) ? shooterName(workspace, day, shot.shooterId) : 'its shooter'} ${away ?? `would have it at ${clock(expectedAt ?? lastChance)}`}`
    : 'nobody has it';
  return `Due by ${clock(lastChance)}, and ${outlook}.`;
}
