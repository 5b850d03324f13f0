import type { Actor } from '../actions/context';
import { memberName } from '../members/access';
import type { Member } from '../members/member';
import { groupByEach } from '../records';
import { sortBy, sum } from '../records/lists';
import type { Day, Workspace } from '../records/scopes';
import { shootersOf } from '../schedule/credit';
import { orderedShots } from '../schedule/running-order';
import { assigneesOf, isLost, isUnfinished, type Shot } from '../schedule/shot';
import { allowedMinutes } from '../schedule/shot-clock';
import { count, line } from '../text';
import { formatMinutes, laterOf, minutesBetween } from '../time';
import { bookingsOf, isOnTheTeam } from './availability';

export interface ShotTally {
  /** In running order, without those carried over or dropped. */
  shots: Shot[];
  left: Shot[];
  done: number;
  mustGetsLeft: number;
  minutesLeft: number;
}

/** One shooter's share of the day, or with no `shooterId`, what nobody has. */
export interface Lane extends ShotTally {
  shooterId?: string;
  name: string;
}

export interface Coverage extends ShotTally {
  /** Shooters by name, then the unassigned shots if there are any. */
  lanes: Lane[];
}

export function tallyShots(shots: Shot[]): ShotTally {
  const left = shots.filter(isUnfinished);
  return {
    shots,
    left,
    done: shots.length - left.length,
    mustGetsLeft: left.filter(({ mustGet }) => mustGet).length,
    minutesLeft: sum(left, allowedMinutes),
  };
}

/** A shooter may write on a shot that they have, had or got. */
export function mayNote(day: Day, { id, role }: Actor, shot: Shot): boolean {
  const tickers = day.ticks.where('shotId', shot.id).map(({ by }) => by);
  return role !== 'shooter' || [...assigneesOf(shot), ...(shot.formerShooterIds ?? []), ...tickers].includes(id);
}

export function nameAmongShooters(workspace: Workspace, { shoot }: Day, shooterId: string): string {
  if (!workspace.members.getEvenRemoved(shooterId)?.uninvited) return memberName(workspace, shooterId);
  return shoot.attendance?.[shooterId]?.knownAs ?? 'Booked crew';
}

export function shooterName(workspace: Workspace, day: Day, shooterId: string | undefined): string {
  if (!shooterId) return 'Unassigned';
  const booking = workspace.members.get(shooterId)?.uninvited && bookingsOf(workspace, day, shooterId)[0];
  return booking?.personName ?? nameAmongShooters(workspace, day, shooterId);
}

/** Who has a shot, or got it. */
export function shooterNames(workspace: Workspace, day: Day, shot: Shot): string {
  return shootersOf(workspace, day, shot)
    .map((shooterId) => shooterName(workspace, day, shooterId))
    .join(' and ');
}

export function coverage(workspace: Workspace, day: Day): Coverage {
  const shots = orderedShots(day).filter((shot) => !isLost(shot));
  const shares = groupByEach(shots, (shot) => shootersOf(workspace, day, shot));
  for (const { id } of workspace.members.all())
    if (!shares.has(id) && isOnTheTeam(workspace, day, id)) shares.set(id, []);
  const lanes = [...shares].map(
    ([shooterId, share]): Lane => ({
      shooterId,
      name: shooterName(workspace, day, shooterId),
      ...tallyShots(share),
    }),
  );
  return {
    ...tallyShots(shots),
    lanes: sortBy(lanes, ({ shooterId }) => (shooterId ? 0 : 1), 'name'),
  };
}

/** Members who could be given shots but have none here: shooters, then staff. */
export function membersWithoutLane(workspace: Workspace, lanes: readonly Lane[]): Member[] {
  return sortBy(
    workspace.members
      .all()
      .filter(({ id, uninvited }) => !uninvited && !lanes.some(({ shooterId }) => shooterId === id)),
    ({ role }) => (role === 'shooter' ? 0 : 1),
    'name',
  );
}

/** "1 h 10 left · 3 must-gets". */
export function workLeft({ left, minutesLeft, mustGetsLeft }: ShotTally): string {
  if (left.length === 0) return 'Nothing left';
  return line(`${formatMinutes(minutesLeft)} left`, mustGetsLeft > 0 && count(mustGetsLeft, 'must-get'));
}

// Devices report about once a minute, and are asked about every two.
const IN_TOUCH_MINUTES = 4;

/** Says how far to trust a shooter's progress, since a phone with no signal holds its marks back. */
export function lastHeardLabel(lane: Lane, lastHeard: ReadonlyMap<string, string>, now: number): string | undefined {
  const { shooterId, shots } = lane;
  if (!shooterId || lastHeard.size === 0) return undefined;
  const marks = shots.flatMap(({ doneBy, doneAt }) => (doneBy === shooterId && doneAt ? [doneAt] : []));
  const minutes = minutesBetween(marks.reduce(laterOf, lastHeard.get(shooterId) ?? '') || 0, now);
  if (minutes >= 24 * 60) return 'Not online today';
  return minutes <= IN_TOUCH_MINUTES ? 'Online just now' : `Last online ${formatMinutes(minutes)} ago`;
}
