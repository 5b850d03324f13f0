import { INVITATION_DAYS, type Member, ROLE_LABELS, SIGN_IN_MINUTES } from '@shootday/core';
import { type MailContent, mail } from '../layout';

export function signInMail(code: string, url: string): MailContent {
  return mail(`${code} is your Shootday sign-in code`, 'Sign in to Shootday', [
    { label: 'Your code', figure: code },
    { button: 'Sign in', url },
    {
      small: `The code and the link work once, for ${SIGN_IN_MINUTES} minutes. If you did not ask for them, ignore this mail.`,
    },
  ]);
}

interface Invitation {
  member: Member;
  workspaceName: string;
  invitedBy: string;
  publicUrl: string;
  /** It signs them in. */
  url: string;
}

export function invitationMail({ member, workspaceName, invitedBy, publicUrl, url }: Invitation): MailContent {
  const signIn = `sign-in#email=${encodeURIComponent(member.email)}`;
  return mail(`${invitedBy} invited you to ${workspaceName} on Shootday`, `Join ${workspaceName}`, [
    `${invitedBy} runs shoots on Shootday and has added you. There is no password. The button signs you in, once, within ${INVITATION_DAYS} days.`,
    {
      facts: [
        ['Your role', ROLE_LABELS[member.role]],
        ['Sign in as', member.email],
        ['Server address', publicUrl],
      ],
    },
    { button: member.role === 'shooter' ? 'Open my shots' : 'Open the phone app', url },
    { link: 'Sign in with a code instead', url: `${publicUrl}/app/${signIn}` },
    member.role !== 'shooter' && { link: 'Open the planner', url: `${publicUrl}/plan/${signIn}` },
  ]);
}
