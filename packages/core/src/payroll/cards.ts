import { reachOf } from '../callsheet/personal-call';
import { type Booking, isMinor } from '../check-in/booking';
import { rulesOf } from '../deadlines/presets';
import { orderedDays } from '../projects/project';
import { deriveId } from '../records/ids';
import { pick, sum } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import { count, line, type Tone } from '../text';
import { formatMinutes, minutesBetween } from '../time';
import { decimalHours, GAP_LABELS, type Hours, minorsWorkMinutes, timesheet } from '../time-cards/timesheet';
import { lateMealCounter, type Overtime, overtimeOf, termsOf } from './pay';
import { type PayTerms, type TimeCardRecord, timeCardId } from './time-card';

export interface Pay {
  terms: PayTerms;
  overtime: Overtime[];
  lateMeals: number;
  total: number;
}

export interface TimeCard extends Hours {
  /** The booking's. */
  id: string;
  /** What must be filled in before it can be sent or approved. */
  missing?: string;
  lateMealPeriods: number;
  /** How far their rest since the day before fell short of the limit. */
  shortRestMinutes?: number;
  /** There is none without a rate, so an AD's device never has it. */
  pay?: Pay;
  /** It changes with the card, so that an answer or an approval is known to be of an earlier one. */
  key: string;
  /** Where the card goes. */
  address: Pick<Booking, 'email' | 'phone'>;
  record?: TimeCardRecord;
}

/** A locked day keeps the address that it had, so a correction is read from the project. */
function addressOf(day: Day, project: Project | undefined, booking: Booking): TimeCard['address'] {
  const { email, phone, guardianEmail, guardianPhone } = project?.people.get(booking.personId) ?? booking;
  return pick(reachOf(day, { ...booking, email, phone, guardianEmail, guardianPhone }), ['email', 'phone']);
}

/** It changes with the card's person or address, since the old one may be a stranger's. */
export function addressKeyOf({ booking, address: { email, phone } }: TimeCard): string {
  return deriveId(JSON.stringify([booking.personId, email, phone]));
}

/** The delivery of the card as it stands, to the address that they now have. */
export function deliveryOf(card: TimeCard): TimeCardRecord['delivery'] {
  const { delivery } = card.record ?? {};
  return delivery?.key === card.key && delivery.addressKey === addressKeyOf(card) ? delivery : undefined;
}

/** The day from whose end people's rest is counted. */
export function previousShootId(project: Project | undefined, shootId: string): string | undefined {
  const days = project ? orderedDays(project).filter(({ id, off }) => !off || id === shootId) : [];
  return days[days.findIndex(({ id }) => id === shootId) - 1]?.id;
}

function shortRest({ booking: { personId, checkedInAt } }: Hours, previous: Day | undefined): number | undefined {
  const out = personId && previous?.bookings.where('personId', personId)[0]?.checkedOutAt;
  if (!previous || !out || !checkedInAt || out > checkedInAt) return undefined;
  return Math.max(0, (rulesOf(previous).restMinutes ?? 0) - minutesBetween(out, checkedInAt)) || undefined;
}

function missingFrom(hours: Hours): string | undefined {
  if (hours.gap) return GAP_LABELS[hours.gap];
  return isMinor(hours.booking) && minorsWorkMinutes(hours) === undefined ? 'School and rest not logged' : undefined;
}

function payOf(terms: PayTerms, minutesWorked: number, lateMeals: number): Pay {
  const overtime = overtimeOf(terms, minutesWorked);
  return { terms, overtime, lateMeals, total: terms.dayRate + sum(overtime, ({ amount }) => amount) + lateMeals };
}

export function timeCardsOf(day: Day, project: Project | undefined, previous?: Day): TimeCard[] {
  const { id: shootId, currency } = day.shoot;
  const countLateMeals = lateMealCounter(day);
  const { mealRate = 0 } = rulesOf(day);
  // Rates are in the project's currency, and nothing is converted.
  const rated = (project?.details.currency ?? currency) === currency ? project : undefined;
  return timesheet(day).map((hours) => {
    const { booking, meals, minutesWorked } = hours;
    const record = project?.timeCards.get(timeCardId(shootId, booking.id));
    const terms = rated && (record?.approval?.terms ?? termsOf(rated, booking.personId));
    const lateMealPeriods = minutesWorked === undefined ? 0 : countLateMeals(hours);
    const pay =
      terms && minutesWorked !== undefined ? payOf(terms, minutesWorked, lateMealPeriods * mealRate) : undefined;
    const { checkedInAt, checkedOutAt, schoolMinutes, restMinutes } = booking;
    return {
      ...hours,
      id: booking.id,
      missing: missingFrom(hours),
      lateMealPeriods,
      shortRestMinutes: shortRest(hours, previous),
      pay,
      key: deriveId(JSON.stringify([checkedInAt, checkedOutAt, meals, schoolMinutes, restMinutes, pay?.total])),
      address: addressOf(day, project, booking),
      record,
    };
  });
}

/** An approved amount stands even if the check-in behind it was taken back. */
export const isOnPayroll = ({ booking, record }: TimeCard): boolean => !!(booking.checkedInAt || record?.approval);
export const isApproved = ({ record, key }: TimeCard): boolean => record?.approval?.key === key;
export const replyTo = ({ record, key }: TimeCard): TimeCardRecord['reply'] =>
  record?.reply?.key === key ? record.reply : undefined;

export function cardStanding(card: TimeCard): { label: string; tone: Tone } {
  const { missing, gap, key, record: { approval, delivery, reply } = {} } = card;
  if (isApproved(card)) return { label: 'Approved', tone: 'good' };
  if (approval) return { label: 'Changed since approval', tone: 'late' };
  if (missing) return { label: missing, tone: gap === 'absent' ? 'neutral' : 'at risk' };
  if (reply?.key === key)
    return reply.answer === 'agreed'
      ? { label: 'Agreed', tone: 'good' }
      : { label: line('Disputed', reply.message), tone: 'late' };
  if (delivery?.key !== key)
    return { label: delivery || reply ? 'Changed since they saw it' : 'Complete', tone: 'neutral' };
  if (!deliveryOf(card)) return { label: 'Not sent to their new address', tone: 'neutral' };
  if (delivery.status === 'failed') return { label: line('Not sent', delivery.reason), tone: 'late' };
  return { label: delivery.status === 'waiting' ? line('Sending', delivery.reason) : 'Sent', tone: 'neutral' };
}

/** The parts of someone's pay, which add up to its total. */
export function payLines({ pay, lateMealPeriods }: TimeCard): [label: string, amount: number][] {
  if (!pay) return [];
  const lines: [string, number][] = [[`Day of ${pay.terms.hours} hours`, pay.terms.dayRate]];
  for (const { minutes, factor, amount } of pay.overtime)
    lines.push([`${decimalHours(minutes)} hours at ${factor}×`, amount]);
  if (pay.lateMeals > 0) lines.push([`Late meal, ${count(lateMealPeriods, 'period')}`, pay.lateMeals]);
  return lines;
}

/** What a card notes beside its hours. */
export function cardNotes(card: TimeCard): string {
  const { booking, lateMealPeriods, shortRestMinutes } = card;
  const work = minorsWorkMinutes(card);
  return line(
    lateMealPeriods > 0 && `Late meal: ${count(lateMealPeriods, 'period')}`,
    shortRestMinutes !== undefined && `Rest ${formatMinutes(shortRestMinutes)} short`,
    work !== undefined &&
      `Work ${formatMinutes(work)}, school ${formatMinutes(booking.schoolMinutes ?? 0)}, rest ${formatMinutes(booking.restMinutes ?? 0)}`,
  );
}
