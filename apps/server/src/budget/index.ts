import { budgetMailJob, PRODUCERS } from '@shootday/core';
import { budgetChangeMail } from '@shootday/documents';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services, Subject } from '../services';
import { overageRoutes } from './overage-routes';
import { budgetRoutes } from './routes';

/** A closed app hears nothing, so producers are told by mail too. */
function mailPendingChange(services: Services): JobHandler {
  const { mailer, localMail } = services;
  return handleJob(budgetMailJob, {
    async run({ shootId, changeId, memberId }, workspaceLog) {
      const workspace = await workspaceLog.workspace();
      const day = await workspaceLog.day(shootId);
      const change = day.budgetChanges.get(changeId);
      const producer = workspace.members.get(memberId);
      if (change?.status !== 'pending' || !producer || !PRODUCERS.includes(producer.role)) return;
      if (day.shoot.sample && !localMail) return;
      await mailer.send({
        ...budgetChangeMail(workspace, day, change, services.publicUrl),
        to: producer.email,
        fromName: workspace.settings.name,
        replyTo: workspace.members.get(change.requestedBy)?.email,
      });
    },
  });
}

export const budget: Subject = {
  routes(app, services) {
    budgetRoutes(app, services);
    overageRoutes(app, services);
  },
  jobs: (services) => [mailPendingChange(services)],
};
