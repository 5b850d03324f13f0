import { outdatedSides } from '../attachments/sides';
import { callsheetSummary } from '../callsheet/summary';
import { type ActorRole, PRODUCERS } from '../members/roles';
import { formatMoney } from '../money';
import { isApproved, replyTo, timeCardsOf } from '../payroll/cards';
import type { Day, Project } from '../records/scopes';
import { releaseName } from '../releases/release';
import { disputedReleases } from '../releases/standing';
import { owedCount } from '../scenes/scene-state';
import { generalCall } from '../schedule/day-time';
import { count } from '../text';
import { DAY, HOUR, toMs } from '../time';

/** Something that stands still until a person acts. */
export interface WaitingItem {
  text: string;
  /** The planner's view in which it is settled. */
  view: string;
}

const MAX_NAMED = 3;

const inView = (view: string, ...texts: (string | false | undefined)[]): WaitingItem[] =>
  texts.flatMap((text) => (text ? { view, text } : []));

/** A few are each named, and more are counted. */
function eachOrCount(texts: string[], many: string): string[] {
  return texts.length > MAX_NAMED ? [`${texts.length} ${many}`] : texts;
}

function aboutCalls(day: Day, project: Project | undefined, now: number): WaitingItem[] {
  const { people, latest, reach } = callsheetSummary(day);
  const { calledOff, wrapTime, status: dayStatus } = day.shoot;
  if (dayStatus === 'locked' || now > toMs(wrapTime)) return [];
  const expected = people.filter(({ booking }) => !booking.checkedInAt && !booking.absent);
  const named = (wanted: string): string[] =>
    expected.flatMap(({ status, booking }) => (status === wanted ? booking.personName : []));
  const isDue = people.length > 0 && toMs(generalCall(day) ?? wrapTime) - now < DAY;
  const sent = calledOff ? 'cancellation' : 'callsheet';
  // Someone who was booked after the day was called off was never asked to come.
  const toTell = reach.affected - (calledOff ? people.filter(({ send }) => !send).length : 0);
  const untold = count(toTell, 'person has', 'people have');
  return inView(
    'callsheet',
    ...eachOrCount(
      named('declined').map((name) => `${name} can’t make it`),
      'people can’t make it',
    ),
    ...eachOrCount(
      named('failed').map((name) => `The ${sent} did not reach ${name}`),
      `${sent}s did not arrive`,
    ),
    !latest && isDue && !calledOff && dayStatus === 'planned' && 'The callsheet has not been sent',
    latest && outdatedSides(day, project) && 'The attached sides are out of date',
    latest && toTell > 0 && `${untold} not been ${calledOff ? 'told that the day is off' : 'sent their current call'}`,
  );
}

/** What waits on a day for someone in this role. */
export function waitingOnDay(day: Day, project: Project | undefined, role: ActorRole, now: number): WaitingItem[] {
  const { currency, status, wrapTime } = day.shoot;
  const forStaff = [
    ...aboutCalls(day, project, now),
    ...inView('releases', ...disputedReleases(day).map((release) => `Say who signed as ${releaseName(release)}`)),
  ];
  if (!PRODUCERS.includes(role)) return forStaff;

  const pending = day.budgetChanges.where('status', 'pending');
  const held = day.heldActions.where('status', 'held').length;
  const disputed = timeCardsOf(day, project).filter(
    (card) => replyTo(card)?.answer === 'disputed' && !isApproved(card),
  );
  return [
    ...inView(
      'budget',
      ...eachOrCount(
        pending.map(({ amount, reason }) => `Approve or reject ${formatMoney(amount, currency)} for “${reason}”`),
        'budget changes to approve or reject',
      ),
    ),
    ...forStaff,
    ...inView(
      'wrap',
      held > 0 && `${count(held, 'change')} arrived after the day was locked`,
      status === 'live' && now > toMs(wrapTime) + 3 * HOUR && 'Lock the day, to send its wrap report',
      ...eachOrCount(
        disputed.map(({ booking }) => `${booking.personName} disputes their time card`),
        'people dispute their time cards',
      ),
    ),
  ];
}

export function waitingOnProject(project: Project, role: ActorRole, now: number): WaitingItem[] {
  const receipts = PRODUCERS.includes(role) ? project.expenses.where('status', 'waiting').length : 0;
  const owed = project.projectDays.size > 1 ? owedCount(project, now) : 0;
  return [
    ...inView('budget', receipts > 0 && `${count(receipts, 'receipt')} to accept or decline`),
    ...inView('stripboard', owed > 0 && `${count(owed, 'unshot scene needs', 'unshot scenes need')} a new day`),
  ];
}
