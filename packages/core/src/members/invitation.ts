import { jobKind } from '../actions/jobs';

export const invitationJob = jobKind<{ memberId: string; invitedBy: string }>('member.invitation');
