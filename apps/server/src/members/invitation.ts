import { invitationJob, memberName, SYSTEM, step } from '@shootday/core';
import { invitationMail } from '@shootday/documents';
import { handleDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';

export function sendInvitation(services: Services): JobHandler {
  return handleDelivery(services, invitationJob, {
    async prepare(job, workspaceLog) {
      const { memberId, invitedBy, mailId } = job;
      const workspace = await workspaceLog.workspace();
      const member = workspace.members.get(memberId);
      if (!member || member.invitationId !== mailId) return;
      const content = invitationMail({
        member,
        publicUrl: services.publicUrl,
        workspaceName: workspace.settings.name,
        invitedBy: memberName(workspace, invitedBy),
      });
      return { to: member.email, replyTo: workspace.members.get(invitedBy)?.email, ...content };
    },
    async record({ memberId: id, mailId }, workspaceLog, { status, reason }) {
      const problem = reason ? { status, reason } : undefined;
      if (problem || (await workspaceLog.workspace()).members.get(id)?.invitationProblem)
        await workspaceLog.perform(SYSTEM, step('member.noteInvitation', { id, mailId, problem }));
    },
  });
}
