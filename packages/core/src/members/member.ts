import { z } from 'zod';
import { DeliveryState } from '../deliveries/delivery';
import { defineCollection } from '../records/collection';
import { Email, Id, Name, oneOf, Phone, recordFields, ShortText } from '../records/fields';
import { deriveId } from '../records/ids';
import { ROLES } from './roles';

export const MemberFields = z.object({
  name: Name,
  email: Email,
  phone: Phone.optional().describe('They can sign in with it. It is kept in international form.'),
  role: oneOf(ROLES),
  projectIds: z
    .array(Id)
    .max(10_000)
    .optional()
    .describe('The only projects that a producer or an AD has. Without it, they have all.'),
});

export const Member = MemberFields.extend({
  ...recordFields,
  authUserId: Id,
  pushToken: ShortText.optional(),
  /** Rises when they are signed out everywhere, which ends every sign-in made before. */
  signInGeneration: z.int().optional(),
  /** Sign-ins of this generation that were ended one at a time. */
  endedSignInIds: z.array(Id).optional(),
  /** The latest invitation. A job for any other has been replaced. */
  invitationId: Id.optional(),
  invitationProblem: DeliveryState.optional(),
  /** They were given shots from a booking, and cannot sign in until an owner invites them. */
  uninvited: z.literal(true).optional(),
  /** The projects' people whom they stand for, which finds their bookings where no email does. */
  personIds: z.array(Id).optional(),
  /** Came with the sample shoots, and leaves with them. */
  sample: z.literal(true).optional(),
});
export type Member = z.infer<typeof Member>;

/** A person is their email address, in however many workspaces. */
export function authUserIdOf(email: string): string {
  return deriveId('user', email);
}

// A reserved domain, to which no mail can go.
const NO_EMAIL = '@no-email.invalid';

/** Sign-ins are kept by address, so a member who cannot sign in is given one that no mail reaches. */
export function uninvitedIdentity(memberId: string): Pick<Member, 'email' | 'authUserId' | 'uninvited'> {
  const email = memberId.toLowerCase() + NO_EMAIL;
  return { email, authUserId: authUserIdOf(email), uninvited: true };
}

export function mailAddressOf({ email }: { email?: string }): string | undefined {
  return email?.endsWith(NO_EMAIL) ? undefined : email;
}

export const members = defineCollection({
  scope: 'workspace',
  noun: 'member',
  schema: Member,
  problem: (member) =>
    member.role === 'shooter' || !member.email?.endsWith(NO_EMAIL)
      ? undefined
      : 'Staff need an email address. Invite them with one.',
  shooterSees: ['id', 'name', 'role', 'uninvited'],
  serverOnly: ['pushToken', 'endedSignInIds'],
});
