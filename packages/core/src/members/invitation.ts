import { mailKind, textKind } from '../actions/jobs';
import { composeText } from '../deliveries/text-message';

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
