import { type InvitationMail, type InvitationProblem, invitationJob, memberName, SYSTEM, step } from '@shootday/core';
import { invitationMail } from '@shootday/documents';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';

async function note({ memberId, mailId }: InvitationMail, ledger: Ledger, problem?: InvitationProblem): Promise<void> {
  await ledger.perform(SYSTEM, step('member.noteInvitation', { id: memberId, mailId, problem }));
}

export function sendInvitation(services: Services): JobHandler {
  return handleJob(invitationJob, {
    async run(job, ledger) {
      const { memberId, invitedBy, mailId } = job;
      const office = await ledger.office();
      const member = office.members.get(memberId);
      if (!member || member.invitationId !== mailId) return;
      const content = invitationMail({
        member,
        publicUrl: services.publicUrl,
        workspaceName: office.workspace.name,
        invitedBy: memberName(office, invitedBy),
      });
      await services.mailer.send({ to: member.email, replyTo: office.members.get(invitedBy)?.email, ...content });
      if (member.invitationProblem) await note(job, ledger);
    },
    delayed: (job, ledger, reason) => note(job, ledger, { status: 'waiting', reason }),
    giveUp: (job, ledger, reason) => note(job, ledger, { status: 'failed', reason }),
  });
}
