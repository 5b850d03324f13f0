import { z } from 'zod';
import { validate } from '../actions/validate';
import { Address, EmailOrPhone, typedAddress } from '../deliveries/phone-number';
import { Email, Flag, Id, Name, oneOf, textUpTo } from '../records/fields';
import { Refusal } from '../records/refusal';
import { ROLES } from './roles';
import { WorkspaceFields } from './workspace';

export const NOT_INVITED = 'You need an invitation from your workspace owner.';
export const CANNOT_SIGN_IN = "Can't sign in right now, retry";
export const SIGN_IN_NEEDS_SIGNAL =
  'There is no connection, and signing in again needs one. Until then you cannot open any shoot here.';
export const SIGN_IN_MINUTES = 15;
const TYPE_A_PHONE = 'Type your phone number in digits, such as +1 213 555 0100.';
const TYPE_EITHER = 'Type your email address or your phone number.';

export const SignInCode = textUpTo(20)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'must be the 8 digits that you were sent');
const LinkToken = textUpTo(200);

export const CodeRequest = Address.extend({
  app: oneOf(['phone', 'planner']).optional().describe('Which app the mailed link opens.'),
}).refine(({ email, phone }) => email ?? phone, { path: ['email'], error: 'is required' });

/** What was typed into the sign-in field. Only text with an @ is taken to be meant as an email. */
export function signInAddress(typed: string): Address {
  if (!typed.includes('@') && !(/\d/.test(typed) && EmailOrPhone.safeParse(typed).success))
    throw new Refusal('invalid', /^\s*[\d(+][^\p{L}]{3}/u.test(typed) ? TYPE_A_PHONE : TYPE_EITHER);
  return validate(Address, typedAddress(typed));
}

export const TokenRequest = Address.extend({ code: SignInCode.optional(), link: LinkToken.optional() }).refine(
  ({ email, phone, code, link }) => link ?? ((email ?? phone) && code),
  'Give an email or a phone with a code, or a link',
);

export const SignedIn = z.object({
  token: z.string(),
  signOutToken: z.string().describe('It can end this sign-in, and do nothing else.'),
  email: Email,
  members: z.array(
    z.object({
      id: Id,
      workspaceId: Id,
      workspaceName: Name,
      role: oneOf(ROLES),
      epoch: z.string().describe('It changes when the workspace is restored from a backup.'),
    }),
  ),
});
export type SignedIn = z.infer<typeof SignedIn>;

export const NewWorkspace = WorkspaceFields.extend({
  link: LinkToken,
  ownerName: Name,
  email: Email,
  samples: Flag.optional(),
});
export type NewWorkspace = z.infer<typeof NewWorkspace>;

export const ServerInfo = z.object({
  product: z.literal('shootday'),
  protocol: z.int(),
  publicUrl: z.string(),
  /** Mail goes to an inbox on the server's computer and no further. */
  localMail: z.boolean(),
  samples: z.boolean(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;

export const LOCAL_MAIL_NOTE =
  'Mail is not leaving the computer that runs Shootday. It goes to the local inbox, whose link was printed at start.';
