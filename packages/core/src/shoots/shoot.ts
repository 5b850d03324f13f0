import { z } from 'zod';
import { defineCollection } from '../records/collection';
import {
  CalendarDate,
  Currency,
  Id,
  Instant,
  Name,
  oneOf,
  recordFields,
  ShortText,
  TimeZone,
  wholeNumber,
} from '../records/fields';
import { line } from '../text';

export const ShootFields = z.object({
  title: Name,
  date: CalendarDate,
  type: oneOf(['production', 'event']),
  timeZone: TimeZone,
  currency: Currency,
  wrapTime: Instant,
  mainLocationId: Id.optional(),
  dayNumber: wholeNumber(1, 999).optional(),
  dayCount: wholeNumber(1, 999).optional(),
});

export const CallOff = z.object({ reason: ShortText.optional().describe('Everyone who is told reads it.') });

/** Whom the work is for. Every document carries it. */
export const Billing = z.object({
  client: Name.optional(),
  agency: Name.optional(),
  number: Name.optional(),
  purchaseOrder: Name.optional(),
});
export type Billing = z.infer<typeof Billing>;

/** "Client: Kite Foods · Project 2614 · PO 88-104". */
export function billingLine({ client, agency, number, purchaseOrder }: Billing = {}): string {
  return line(
    client && `Client: ${client}`,
    agency && `Agency: ${agency}`,
    number && `Project ${number}`,
    purchaseOrder && `PO ${purchaseOrder}`,
  );
}

export const Attendance = z.object({
  callTime: Instant,
  checkedInAt: Instant.optional(),
  checkedOutAt: Instant.optional(),
  absent: z.literal(true).optional(),
  removed: z.literal(true).optional(),
  /** The job of someone who is not a member. Shooters see no booking, and so no name. */
  knownAs: z.string().optional(),
});

export const Shoot = ShootFields.extend({
  ...recordFields,
  status: oneOf(['planned', 'live', 'locked']),
  updatedAt: Instant,
  lockedAt: Instant.optional(),
  /** Everyone who was added as a shooter or has had a shot here, until they are taken off. */
  shooterIds: z.array(Id).optional(),
  /** Who of them is there, for devices that do not hold the booking: a shooter's, or any once it is removed. */
  attendance: z.record(Id, Attendance).optional(),
  sample: z.literal(true).optional(),
  projectId: Id.optional(),
  /** A copy of its project's. */
  billing: Billing.optional(),
  /** It is kept, but off every list except the planner's archive. */
  archived: z.literal(true).optional(),
  /** It was removed: archived, and no longer one of its project's days. */
  discarded: z.literal(true).optional(),
  /** Amounts that a change of currency had to round, in ten-thousandths, so that changing back restores them. */
  unroundedAmounts: z.record(z.string(), z.number()).optional(),
  calledOff: CallOff.optional(),
  /** So that a call-off which waited on a phone cannot cancel a day that has been put back on since. */
  timesBackOn: z.int().optional(),
  /** A device that hears of it writes its copy afresh, so that no erased value stays on its disk. */
  lastErasureAt: Instant.optional(),
});
export type Shoot = z.infer<typeof Shoot>;

export const SHOOT_TYPE_LABELS: Record<Shoot['type'], string> = { production: 'Production', event: 'Event' };
const SHOOT_STATUS_LABELS: Record<Shoot['status'], string> = {
  planned: 'Planned',
  live: 'Live',
  locked: 'Locked',
};

export function shootStatusLabel({ status, calledOff }: Shoot): string {
  return calledOff && status !== 'locked' ? 'Called off' : SHOOT_STATUS_LABELS[status];
}

export function archiveLabel({ archived, discarded }: Shoot): string | undefined {
  return archived && (discarded ? 'Removed' : 'Archived');
}

/** "Day 1 of 2". */
export function dayLabel({ dayNumber, dayCount }: Shoot): string | undefined {
  return dayNumber === undefined ? undefined : `Day ${dayNumber}${dayCount ? ` of ${dayCount}` : ''}`;
}

export const shoots = defineCollection({
  scope: 'shoot',
  noun: 'shoot',
  schema: Shoot,
  root: 'shoot',
  touchedAt: 'updatedAt',
  references: { mainLocationId: 'locations', projectId: 'projects' },
  plannedTimes: ['wrapTime'],
  // It may hold a budget line's rate.
  producersOnly: ['unroundedAmounts'],
  shooterSees: [
    'id',
    'title',
    'date',
    'type',
    'status',
    'timeZone',
    'wrapTime',
    'mainLocationId',
    'dayNumber',
    'dayCount',
    'updatedAt',
    'lockedAt',
    'shooterIds',
    'attendance',
    'sample',
    'archived',
    'calledOff',
  ],
});
