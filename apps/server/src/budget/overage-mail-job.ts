import { awaitsClient, overageMailJob, Refusal, SYSTEM, step } from '@shootday/core';
import { overageMail } from '@shootday/documents';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import { projectOf } from '../projects/project-of';
import { refuseSampleMail } from '../samples/refuse';
import type { Services } from '../services';
import { overageLink } from './overage-routes';

export function mailOverage(services: Services): JobHandler {
  return handleDayDelivery(services, overageMailJob, {
    async prepare({ changeId, personId, mailId }, opened) {
      const { workspaceLog, workspace, day } = opened;
      const change = day.budgetChanges.get(changeId);
      if (change?.clientMail?.mailId !== mailId || change.clientMail.status !== 'waiting') return;
      refuseSampleMail(services, day.shoot);
      const project = await projectOf(workspaceLog, day);
      const to = project?.people.get(personId)?.email;
      if (!to) throw new Refusal('blocked', 'They no longer have an email address.');
      if (!awaitsClient(day, change)) throw new Refusal('blocked', 'It was answered or withdrawn before it went.');
      return {
        ...overageMail({ workspace, project, day, change }, overageLink(services, opened, changeId).url),
        to,
        fromName: workspace.settings.name,
        replyTo: workspace.members.get(change.decidedBy ?? change.requestedBy)?.email,
        attachments: [await services.printer.print('overage', workspace, project, day, change)],
      };
    },
    record: ({ shootId, changeId: id, mailId }, workspaceLog, { status, reason }) =>
      workspaceLog.perform(SYSTEM, step('budgetChange.noteClientMail', { id, mailId, status, reason }, shootId)),
  });
}
