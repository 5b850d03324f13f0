import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Instant, oneOf, recordFields, ShortText, wholeNumber } from '../records/fields';

export const DelayReason = oneOf([
  'camera',
  'lighting',
  'sound',
  'art',
  'wardrobe',
  'talent',
  'client',
  'weather',
  'location',
  'other',
]);
export type DelayReason = z.infer<typeof DelayReason>;

export const DELAY_REASON_LABELS: Record<DelayReason, string> = {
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

export const DelayFields = z.object({
  minutes: wholeNumber(1, 1440),
  reason: DelayReason,
  note: ShortText.optional(),
  blockId: Id.optional(),
  shotId: Id.optional(),
});

/** Why time was lost. It explains the day, and moves nothing: an extension does that. */
export const Delay = DelayFields.extend({ ...recordFields, at: Instant, notedBy: Id });
export type Delay = z.infer<typeof Delay>;

export const delays = defineCollection({
  scope: 'shoot',
  noun: 'delay',
  schema: Delay,
  references: { blockId: 'blocks', shotId: 'shots' },
});
