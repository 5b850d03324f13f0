import { z } from 'zod';
import { mailKind } from '../actions/jobs';
import { oneOf, ShortText } from '../records/fields';

export interface InvitationMail {
  memberId: string;
  invitedBy: string;
  mailId?: string;
}

export const invitationJob = mailKind<InvitationMail>('member.invitation');

export const InvitationProblem = z.object({ status: oneOf(['waiting', 'failed']), reason: ShortText });
export type InvitationProblem = z.infer<typeof InvitationProblem>;
