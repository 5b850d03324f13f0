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
} from '@shootday/core';
import { announcementMail } from '@shootday/documents';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import { shortLink } from '../links/short-links';
import { refuseSampleMail, refuseSampleText } from '../samples/refuse';
import type { Services } from '../services';
import { ANNOUNCEMENT, announcementLink } from './links';

function recordBy(by: 'text' | 'mail'): JobHandler<AnnouncementJob>['record'] {
  return ({ shootId, receiptId: id }, workspaceLog, { status, reason }) =>
    workspaceLog.perform(SYSTEM, step('announcement.recordDelivery', { id, by, status, reason }, shootId));
}

export function announcementJobs(services: Services): JobHandler[] {
  function dueBy(by: 'text' | 'mail', day: Day, receiptId: string): (SentAnnouncement & { to: string }) | undefined {
    const sent = sentAnnouncement(day, day.announcementReceipts.get(receiptId));
    if (sent?.receipt.by !== by || sent.receipt.status !== 'waiting') return undefined;
    if (services.clock() > toMs(sent.message.sentAt) + ANNOUNCEMENT_FRESH_MS)
      throw new Refusal('expired', 'It was over six hours old, so it was not sent.');
    const address = reachOf(day, sent.booking)[by === 'text' ? 'phone' : 'email'];
    if (!address) throw new Refusal('blocked', 'Their address was removed before it went.');
    return { ...sent, to: address };
  }

  return [
    handleDayDelivery(services, announcementTextJob, {
      async prepare({ receiptId }, opened) {
        const { workspace, day } = opened;
        const sent = dueBy('text', day, receiptId);
        if (!sent) return undefined;
        refuseSampleText(services, day.shoot);
        const url = await shortLink(services, ANNOUNCEMENT, announcementLink(services, opened, sent));
        const body = announcementSms(workspace.settings, day, sent, url);
        return { to: requireNumber(sent.to, workspace.settings.country), body, validMs: HOUR };
      },
      record: recordBy('text'),
      reply: ({ shootId, receiptId: id }, workspaceLog, reply) =>
        workspaceLog.perform(
          SYSTEM,
          step('announcement.recordReply', { id, reply: reply.body, confirms: reply.confirms }, shootId),
          reply.id,
        ),
    }),
    handleDayDelivery(services, announcementMailJob, {
      async prepare({ receiptId }, opened) {
        const { workspace, day } = opened;
        const sent = dueBy('mail', day, receiptId);
        if (!sent) return undefined;
        refuseSampleMail(services, day.shoot);
        const url = await shortLink(services, ANNOUNCEMENT, announcementLink(services, opened, sent));
        const replyTo = workspace.members.get(sent.message.sentBy)?.email;
        return { ...announcementMail(day, sent, url), to: sent.to, fromName: workspace.settings.name, replyTo };
      },
      record: recordBy('mail'),
    }),
  ];
}
