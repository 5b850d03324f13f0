import { invitationJob, memberName } from '@shootday/core';
import { invitationMail } from '@shootday/documents';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';

export function sendInvitation(services: Services): JobHandler {
  return handleJob(invitationJob, {
    async run({ memberId, invitedBy }, ledger) {
      const office = await ledger.office();
      const member = office.members.get(memberId);
      if (!member) return;
      const content = invitationMail({
        member,
        publicUrl: services.publicUrl,
        workspaceName: office.workspace.name,
        invitedBy: memberName(office, invitedBy),
      });
      await services.mailer.send({ to: member.email, replyTo: office.members.get(invitedBy)?.email, ...content });
    },
  });
}
