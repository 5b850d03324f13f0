import { type BudgetMail, budgetMailJob, isMailOwed, membersWith, PRODUCERS, SYSTEM, step } from '@shootday/core';
import { budgetChangeMail } from '@shootday/documents';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

async function record(
  { shootId, changeId: id, ...mail }: BudgetMail,
  workspaceLog: WorkspaceLog,
  { reason: problem }: { reason?: string },
): Promise<void> {
  if (problem || (await workspaceLog.day(shootId)).budgetChanges.get(id)?.mails)
    await workspaceLog.perform(
      SYSTEM,
      step('budgetChange.noteMail', { ...mail, id, ...(problem && { problem }) }, shootId),
    );
}

/** Not every producer has push, so they are told by mail too. */
export function mailPendingChange(services: Services): JobHandler {
  const { localMail } = services;
  return handleDayDelivery(services, budgetMailJob, {
    async prepare(job, { workspaceLog, workspace, day }) {
      const change = day.budgetChanges.get(job.changeId);
      const producer = membersWith(workspace, PRODUCERS, day.shoot).find(({ id }) => id === job.memberId);
      if (!change || !isMailOwed(change, job) || (day.shoot.sample && !localMail)) return;
      if (producer)
        return {
          ...budgetChangeMail(workspace, day, change, services.publicUrl),
          to: producer.email,
          fromName: workspace.settings.name,
          replyTo: workspace.members.get(change.requestedBy)?.email,
        };
      await record(job, workspaceLog, {});
      return undefined;
    },
    record,
  });
}
