import type { ActionContext } from '../actions';
import { mailKind, textKind } from '../actions/jobs';
import { composeText } from '../deliveries/text-message';
import { mailAddressOf } from './member';

export interface InvitationMail {
  memberId: string;
  invitedBy: string;
  mailId?: string;
  shootId?: string;
}

export const invitationJob = mailKind<InvitationMail>('member.invitation');
export const invitationTextJob = textKind<InvitationMail>('member.invitationText');

export const INVITATION_DAYS = 7;

export function invitationText(workspaceName: string, url: string): string {
  return composeText([
    { typed: workspaceName, after: ': ' },
    `Open your shots in Shootday. This link signs you in: ${url}`,
  ]);
}

/** It takes the place of any that was waiting. With `shootId`, its button opens that shoot. */
export function sendInvitation(
  memberId: string,
  { by, shootId }: { by?: 'mail' | 'text'; shootId?: string },
  { workspace, actor, newId, enqueue }: ActionContext,
): void {
  const mailId = newId('invitation');
  const member = workspace.members.update(memberId, { invitationId: mailId, invitationProblem: undefined });
  enqueue(by === 'text' || !mailAddressOf(member) ? invitationTextJob : invitationJob, {
    memberId,
    invitedBy: actor.id,
    mailId,
    shootId,
  });
}
