import { type InvitationMail, type InvitationProblem, invitationJob, memberName, SYSTEM, step } from '@shootday/core';
import { invitationMail } from '@shootday/documents';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

async function note(
  { memberId, mailId }: InvitationMail,
  workspaceLog: WorkspaceLog,
  problem?: InvitationProblem,
): Promise<void> {
  await workspaceLog.perform(SYSTEM, step('member.noteInvitation', { id: memberId, mailId, problem }));
}

export function sendInvitation(services: Services): JobHandler {
  return handleJob(invitationJob, {
    async run(job, workspaceLog) {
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
      await services.mailer.send({ to: member.email, replyTo: workspace.members.get(invitedBy)?.email, ...content });
      if (member.invitationProblem) await note(job, workspaceLog);
    },
    delayed: (job, workspaceLog, reason) => note(job, workspaceLog, { status: 'waiting', reason }),
    giveUp: (job, workspaceLog, reason) => note(job, workspaceLog, { status: 'failed', reason }),
  });
}
