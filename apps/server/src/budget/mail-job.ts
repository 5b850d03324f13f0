import { type BudgetMail, budgetMailJob, isMailOwed, membersWith, PRODUCERS, SYSTEM, step } from '@shootday/core';
import { budgetChangeMail } from '@shootday/documents';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

async function note(
  { shootId, changeId, ...mail }: BudgetMail,
  workspaceLog: WorkspaceLog,
  problem?: string,
): Promise<void> {
  await workspaceLog.perform(
    SYSTEM,
    step('budgetChange.noteMail', { ...mail, id: changeId, ...(problem && { problem }) }, shootId),
  );
}

/** A closed app hears nothing, so producers are told by mail too. */
export function mailPendingChange(services: Services): JobHandler {
  const { mailer, localMail } = services;
  return handleJob(budgetMailJob, {
    async run(job, workspaceLog) {
      const workspace = await workspaceLog.workspace();
      const day = await workspaceLog.day(job.shootId);
      const change = day.budgetChanges.get(job.changeId);
      const producer = membersWith(workspace, PRODUCERS, day.shoot).find(({ id }) => id === job.memberId);
      if (!change || !isMailOwed(change, job) || (day.shoot.sample && !localMail)) return;
      if (producer)
        await mailer.send({
          ...budgetChangeMail(workspace, day, change, services.publicUrl),
          to: producer.email,
          fromName: workspace.settings.name,
          replyTo: workspace.members.get(change.requestedBy)?.email,
        });
      if (change.mails) await note(job, workspaceLog);
    },
    delayed: note,
    giveUp: note,
  });
}
