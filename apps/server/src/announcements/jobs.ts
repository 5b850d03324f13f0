import {
  ANNOUNCEMENT_FRESH_MS,
  type AnnouncementJob,
  announcementMailJob,
  announcementSms,
  announcementTextJob,
  type Day,
  HOUR,
  Refusal,
  reachOf,
  requireNumber,
  type SentAnnouncement,
  SYSTEM,
  sentAnnouncement,
  step,
  toMs,
  type Workspace,
} from '@shootday/core';
import { announcementMail } from '@shootday/documents';
import { handleDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import { refuseSampleMail } from '../mail/sample-mail';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { refuseSample } from '../texts/refuse-sample';
import { announcementUrl } from './links';

interface Due {
  workspace: Workspace;
  day: Day;
  sent: SentAnnouncement;
  address: string;
  url: string;
}

function recordBy(by: 'text' | 'mail'): JobHandler<AnnouncementJob>['record'] {
  return ({ shootId, receiptId: id }, workspaceLog, { status, reason }) =>
    workspaceLog.perform(SYSTEM, step('announcement.recordDelivery', { id, by, status, reason }, shootId));
}

export function announcementJobs(services: Services): JobHandler[] {
  async function dueBy(
    by: 'text' | 'mail',
    { shootId, receiptId }: AnnouncementJob,
    workspaceLog: WorkspaceLog,
  ): Promise<Due | undefined> {
    const workspace = await workspaceLog.workspace();
    const day = await workspaceLog.day(shootId);
    const sent = sentAnnouncement(day, day.announcementReceipts.get(receiptId));
    if (sent?.receipt.by !== by || sent.receipt.status !== 'waiting') return undefined;
    if (services.clock() > toMs(sent.message.sentAt) + ANNOUNCEMENT_FRESH_MS)
      throw new Refusal('expired', 'It was over six hours old, so it was not sent.');
    const address = reachOf(day, sent.booking)[by === 'text' ? 'phone' : 'email'];
    if (!address) throw new Refusal('blocked', 'Their address was removed before it went.');
    return { workspace, day, sent, address, url: await announcementUrl(services, workspaceLog, shootId, receiptId) };
  }

  return [
    handleDelivery(services, announcementTextJob, {
      async prepare(job, workspaceLog) {
        const due = await dueBy('text', job, workspaceLog);
        if (!due) return undefined;
        const { workspace, day, sent, address, url } = due;
        refuseSample(services, day.shoot);
        const body = announcementSms(workspace.settings, day, sent, url);
        return { to: requireNumber(address, workspace.settings.country), body, validMs: HOUR };
      },
      record: recordBy('text'),
      reply: ({ shootId, receiptId: id }, workspaceLog, reply) =>
        workspaceLog.perform(
          SYSTEM,
          step('announcement.recordReply', { id, reply: reply.body, confirms: reply.confirms }, shootId),
          reply.id,
        ),
    }),
    handleDelivery(services, announcementMailJob, {
      async prepare(job, workspaceLog) {
        const due = await dueBy('mail', job, workspaceLog);
        if (!due) return undefined;
        const { workspace, day, sent, address: to, url } = due;
        refuseSampleMail(services, day.shoot);
        const replyTo = workspace.members.get(sent.message.sentBy)?.email;
        return { ...announcementMail(day, sent, url), to, fromName: workspace.settings.name, replyTo };
      },
      record: recordBy('mail'),
    }),
  ];
}
