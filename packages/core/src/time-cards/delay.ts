import { z } from 'zod';
import { keysOf } from '../records';
import { defineCollection } from '../records/collection';
import { Id, Instant, Money, oneOf, recordFields, ShortText, wholeNumber } from '../records/fields';
import { orBlank, TypedMinutes } from '../records/typed';
import { formatMinutes } from '../time';

export const DELAY_REASON_LABELS = {
  camera: 'Camera',
  lighting: 'Lighting',
  sound: 'Sound',
  art: 'Art',
  wardrobe: 'Make-up or wardrobe',
  talent: 'Talent',
  client: 'Client',
  weather: 'Weather',
  location: 'Location',
  other: 'Other',
};
export const DelayReason = oneOf(keysOf(DELAY_REASON_LABELS));
export type DelayReason = z.infer<typeof DelayReason>;

export const DelayFields = z.object({
  minutes: wholeNumber(1, 1440),
  reason: DelayReason,
  note: ShortText.optional(),
  blockId: Id.optional(),
  shotId: Id.optional(),
  /** What it is likely to cost. */
  estimate: Money.optional(),
});

export const TypedDelay = z.object({
  minutes: TypedMinutes.pipe(DelayFields.shape.minutes),
  reason: DelayReason,
  note: orBlank(ShortText),
});

/** Why time was lost. It explains the day, and moves nothing: an extension does that. */
export const Delay = DelayFields.extend({
  ...recordFields,
  at: Instant,
  notedBy: Id,
  extensionId: Id.optional().describe('The action that it gives the reason for. Undoing that removes the delay.'),
  /** Its draft of a charge to the client was discarded. */
  notCharged: z.literal(true).optional(),
});
export type Delay = z.infer<typeof Delay>;

/** "Weather, 20 min". */
export function delayTitle({ reason, minutes }: Pick<Delay, 'reason' | 'minutes'>): string {
  return `${DELAY_REASON_LABELS[reason]}, ${formatMinutes(minutes)}`;
}

export const delays = defineCollection({
  scope: 'shoot',
  noun: 'delay',
  schema: Delay,
  references: { blockId: 'blocks', shotId: 'shots' },
  followsFrom: 'extensionId',
});
