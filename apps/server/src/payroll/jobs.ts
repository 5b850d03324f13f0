import {
  HOUR,
  Refusal,
  requireNumber,
  SYSTEM,
  step,
  type TimeCardJob,
  timeCardMailJob,
  timeCardTextJob,
} from '@shootday/core';
import { type OwnCard, timeCardMail, timeCardSms } from '@shootday/documents';
import { handleDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import { refuseSampleMail } from '../mail/sample-mail';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { refuseSample } from '../texts/refuse-sample';
import { cardUrl, ownCard } from './card-link';

const record: JobHandler<TimeCardJob>['record'] = (
  { shootId, bookingId: id, deliveryId },
  workspaceLog,
  { status, reason },
) => workspaceLog.perform(SYSTEM, step('timeCard.recordDelivery', { id, deliveryId, status, reason }, shootId));

export function timeCardJobs(services: Services): JobHandler[] {
  async function dueTo(
    address: 'email' | 'phone',
    { shootId, bookingId, deliveryId }: TimeCardJob,
    workspaceLog: WorkspaceLog,
  ): Promise<(OwnCard & { to: string; url: string }) | undefined> {
    const own = await ownCard(workspaceLog, shootId, bookingId);
    const { delivery } = own?.card.record ?? {};
    if (!own || delivery?.deliveryId !== deliveryId || delivery.status !== 'waiting') return undefined;
    const to = own.card.address[address];
    if (!to) throw new Refusal('blocked', 'Their address was removed before it went.');
    return { ...own, to, url: cardUrl(services, workspaceLog, own.day, own.card) };
  }

  return [
    handleDelivery(services, timeCardMailJob, {
      record,
      async prepare(job, workspaceLog) {
        const due = await dueTo('email', job, workspaceLog);
        if (!due) return undefined;
        refuseSampleMail(services, due.day.shoot);
        return { ...timeCardMail(due, due.url), to: due.to, fromName: due.settings.name };
      },
    }),
    handleDelivery(services, timeCardTextJob, {
      record,
      async prepare(job, workspaceLog) {
        const due = await dueTo('phone', job, workspaceLog);
        if (!due) return undefined;
        refuseSample(services, due.day.shoot);
        return { to: requireNumber(due.to, due.settings.country), body: timeCardSms(due, due.url), validMs: 8 * HOUR };
      },
    }),
  ];
}
