import { mailKind } from '../actions/jobs';

export interface InvitationMail {
  memberId: string;
  invitedBy: string;
  mailId?: string;
}

export const invitationJob = mailKind<InvitationMail>('member.invitation');
