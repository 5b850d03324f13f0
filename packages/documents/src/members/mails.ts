import { type Member, ROLE_LABELS, SIGN_IN_MINUTES } from '@shootday/core';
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
}

export function invitationMail({ member, workspaceName, invitedBy, publicUrl }: Invitation): MailContent {
  const signIn = `sign-in#email=${encodeURIComponent(member.email)}`;
  return mail(`${invitedBy} invited you to ${workspaceName} on Shootday`, `Join ${workspaceName}`, [
    `${invitedBy} runs shoots on Shootday and has added you. There is no password: you sign in with a code sent to this address.`,
    {
      facts: [
        ['Your role', ROLE_LABELS[member.role]],
        ['Sign in as', member.email],
        ['Server address', publicUrl],
      ],
    },
    { button: 'Open the phone app', url: `${publicUrl}/app/${signIn}` },
    member.role !== 'shooter' && { link: 'Open the planner', url: `${publicUrl}/plan/${signIn}` },
  ]);
}
