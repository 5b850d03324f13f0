import { budgetOf, isDeclinedByClient } from '../budget/totals';
import { maySee } from '../members/access';
import { formatMoney } from '../money/money';
import type { Day, Workspace } from '../records/scopes';
import { releaseName } from '../releases/release';
import {
  disputedReleases,
  pendingReleases,
  releaseState,
  talentWithoutRelease,
  unsignedInApprovedTake,
} from '../releases/standing';
import { numberedTitle } from '../scenes/scene-line';
import { generalCall } from '../schedule/day-time';
import { openTake } from '../schedule/open-take';
import { orderedShots } from '../schedule/running-order';
import { isUnfinished } from '../schedule/shot';
import { standsAlone } from '../shoots/same-project';
import type { Shoot } from '../shoots/shoot';
import { count, firstFew } from '../text';
import { DAY, formatDate, formatMinutes, minutesBetween, toMs } from '../time';
import { stillOnSite } from '../time-cards/timesheet';
import { unshotScenes } from './day-summary';

const QUIET_MINUTES = 15;
const MAX_NAMED = 6;

/** What each kind does to the lock: it blocks it, must be overridden on the record, or only reminds. */
const WEIGHTS = {
  pending_changes: 'blocks',
  client_declined: 'warns',
  open_take: 'warns',
  unsigned: 'warns',
  signer_differs: 'warns',
  must_get_left: 'warns',
  scenes_owed: 'warns',
  quiet_phones: 'warns',
  held_changes: 'warns',
  scenes_unshot: 'reminds',
  files_waiting: 'reminds',
  talent_without_release: 'reminds',
  not_checked_out: 'reminds',
  not_checked_in: 'reminds',
} as const;

export interface WrapWarning {
  kind: keyof typeof WEIGHTS;
  weight: (typeof WEIGHTS)[keyof typeof WEIGHTS];
  message: string;
  /** The block where it is put right. */
  blockId?: string;
}

/** Who is asking, and when each member's device was last heard from. */
export interface Heard {
  workspace: Workspace;
  actorId: string;
  now: number;
  lastHeard: ReadonlyMap<string, string>;
}

const named = (names: readonly string[]): string => firstFew(names, MAX_NAMED);

/** Members whose device had this day and has since gone silent, so may hold changes. */
function quietMembers(day: Day, { workspace, actorId, now, lastHeard }: Heard): string[] {
  const eve = toMs(generalCall(day) ?? day.shoot.wrapTime) - DAY;
  return workspace.members.all().flatMap((member) => {
    const heardAt = lastHeard.get(member.id);
    if (!heardAt || toMs(heardAt) < eve || member.id === actorId || !maySee(member, workspace, day)) return [];
    const silence = minutesBetween(heardAt, now);
    return silence > QUIET_MINUTES ? `${member.name} (${formatMinutes(silence)})` : [];
  });
}

export function wrapWarnings(day: Day, heard?: Heard): WrapWarning[] {
  const warnings: WrapWarning[] = [];
  const add = (kind: WrapWarning['kind'], { length }: readonly unknown[], message: string, blockId?: string): void => {
    if (length > 0) warnings.push({ kind, weight: WEIGHTS[kind], message, blockId });
  };
  const people = ({ length }: readonly unknown[]): string => count(length, 'person is', 'people are');
  const shots = orderedShots(day);

  const pending = day.budgetChanges.where('status', 'pending');
  add('pending_changes', pending, `${count(pending.length, 'pending budget change')} must be decided first.`);

  const declined = budgetOf(day).changes.flatMap((change) =>
    isDeclinedByClient(day, change) ? `${formatMoney(change.amount, day.shoot.currency)} for “${change.reason}”` : [],
  );
  add('client_declined', declined, `Declined by the client, so left out of what they pay: ${named(declined)}.`);

  const take = openTake(day);
  const rolling = day.shots.get(take?.shotId);
  add('open_take', take ? [take] : [], `Take ${take?.number} of ${rolling?.label} is still rolling.`, rolling?.blockId);

  const unsigned = [
    ...new Set([
      ...pendingReleases(day).map(releaseName),
      ...shots.flatMap(({ id }) => unsignedInApprovedTake(day, id)),
    ]),
  ];
  add('unsigned', unsigned, `On camera without a signed release: ${named(unsigned)}.`);

  const disputed = disputedReleases(day).map(releaseName);
  add('signer_differs', disputed, `Signed in another name than the booking’s: ${named(disputed)}.`);

  const owed = shots.filter((shot) => shot.mustGet && isUnfinished(shot));
  add(
    'must_get_left',
    owed,
    `${count(owed.length, 'must-get shot')} left: ${named(owed.map(({ label }) => label))}.`,
    owed[0]?.blockId,
  );

  const unshot = unshotScenes(day);
  const scenes = `${count(unshot.length, 'scene is', 'scenes are')} not shot`;
  const titles = named(unshot.map(numberedTitle));
  if (standsAlone(day.shoot)) add('scenes_unshot', unshot, `${scenes}: ${titles}.`, unshot[0]?.id);
  else add('scenes_owed', unshot, `${scenes}, and will be owed: ${titles}.`, unshot[0]?.id);

  const quiet = heard ? quietMembers(day, heard) : [];
  add('quiet_phones', quiet, `Not heard from lately, and may hold changes: ${named(quiet)}.`);

  const held = day.heldActions.where('status', 'held');
  add('held_changes', held, `${count(held.length, 'held change')} to apply or dismiss in the planner.`);

  const awaited = day.releases.all().filter((release) => releaseState(release) === 'files_waiting');
  add(
    'files_waiting',
    awaited,
    `${count(awaited.length, 'signed release has', 'signed releases have')} files waiting on a phone.`,
  );

  const talent = talentWithoutRelease(day).flatMap(({ checkedInAt, personName }) =>
    checkedInAt && !unsigned.includes(personName) ? personName : [],
  );
  add('talent_without_release', talent, `Talent with no release: ${named(talent)}.`);

  const present = stillOnSite(day);
  add('not_checked_out', present, `${people(present)} not checked out, and will have no hours.`);

  const expected = day.bookings
    .all()
    .filter(({ checkedInAt, absent, erasedAt }) => !checkedInAt && !absent && !erasedAt);
  add('not_checked_in', expected, `${people(expected)} neither checked in nor marked absent.`);
  return warnings;
}

/** The days of a job look alike, and tomorrow's is one tap from today's. */
export function wrongDayNote({ status, date }: Shoot): string | undefined {
  return status === 'planned'
    ? `This day, ${formatDate(date, 'short')}, has not started. Check that it is the one to lock.`
    : undefined;
}
