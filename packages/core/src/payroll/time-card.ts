import { z } from 'zod';
import { mailKind, textKind } from '../actions/jobs';
import { DeliveryState } from '../deliveries/delivery';
import { DayRate, RateHours } from '../people/person';
import { OvertimeSteps } from '../projects/project';
import { defineCollection } from '../records/collection';
import { Id, Instant, Money, oneOf, recordFields, ShortText } from '../records/fields';
import { deriveId } from '../records/ids';

const PayTerms = z.object({ dayRate: DayRate, hours: RateHours, steps: OvertimeSteps });
export type PayTerms = z.infer<typeof PayTerms>;

export const CardAnswer = z.object({
  answer: oneOf(['agreed', 'disputed']),
  message: ShortText.optional(),
  /** The card as they saw it. */
  key: Id,
});

/** What has been said of one person's day. Its hours are worked out from the day, and are not stored. */
const TimeCardRecord = z.object({
  ...recordFields,
  shootId: Id,
  bookingId: Id,
  delivery: DeliveryState.extend({ deliveryId: Id, key: Id, addressKey: Id }).optional(),
  reply: CardAnswer.extend({ at: Instant }).optional(),
  /** A later change of rate leaves an approved card alone. */
  approval: z
    .object({ amount: Money, categoryId: Id, terms: PayTerms.optional(), key: Id, by: Id, at: Instant })
    .optional(),
});
export type TimeCardRecord = z.infer<typeof TimeCardRecord>;

export const timeCardId = (shootId: string, bookingId: string): string => deriveId(shootId, bookingId, 'time card');

export type TimeCardJob = Record<'shootId' | 'bookingId' | 'deliveryId', string>;
export const timeCardMailJob = mailKind<TimeCardJob>('timeCard.mail');
export const timeCardTextJob = textKind<TimeCardJob>('timeCard.text');

/** They are the project's, so that they stay open after the day is locked. */
export const timeCards = defineCollection({
  scope: 'project',
  noun: 'time card',
  schema: TimeCardRecord,
  producersOnly: 'all',
});
