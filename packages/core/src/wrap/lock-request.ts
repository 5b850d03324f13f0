import { z } from 'zod';
import { Email, Flag, Id } from '../records/fields';

const Emails = z.array(Email).max(200, 'must be at most 200 addresses');

export const LockRequest = z.object({
  overrideWarnings: z
    .union([Flag, z.array(z.string())], 'must be true, false or a list of kinds')
    .optional()
    .describe('True overrides every warning. A list overrides only those kinds, such as must_get_left.'),
  sendTo: Emails.optional().describe('Who gets the whole report. The default is every owner and producer.'),
  sendToMembers: z
    .array(Id)
    .max(200)
    .optional()
    .describe('Members who get it too, if they are still owners or producers.'),
  clientCopyTo: Emails.optional(),
  editorCopyTo: Emails.optional(),
});
export type LockRequest = z.infer<typeof LockRequest>;

/** Addresses as a person types them, with commas or spaces between. */
const TypedEmails = z.string().transform((text, context) => {
  const words = text.split(/[\s,;]+/).filter(Boolean);
  const wrong = words.find((word) => !Email.safeParse(word).success);
  if (wrong) context.addIssue(`has “${wrong}”, which is not an email address`);
  return words;
});

export const TypedRecipients = z.object({ alsoTo: TypedEmails, clientCopyTo: TypedEmails, editorCopyTo: TypedEmails });
