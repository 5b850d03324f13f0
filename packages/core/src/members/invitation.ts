import { mailKind } from '../actions/jobs';

export const invitationJob = mailKind<{ memberId: string; invitedBy: string }>('member.invitation');
