import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Instant, recordFields, ShortText } from '../records/fields';

/** A message that went with a send. Only its recipients see it, until it is withdrawn. */
export const CallsheetMessage = z.object({
  ...recordFields,
  text: ShortText,
  bookingIds: z.array(Id),
  sentAt: Instant,
  sentBy: Id,
});
export type CallsheetMessage = z.infer<typeof CallsheetMessage>;

export const TypedMessage = z.object({ message: ShortText.min(1, 'is required') });

export const callsheetMessages = defineCollection({ scope: 'shoot', noun: 'message', schema: CallsheetMessage });
