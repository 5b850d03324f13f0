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
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import { refuseSampleMail, refuseSampleText } from '../samples/refuse';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';
import { cardUrl, ownCard } from './card-link';

const record: JobHandler<TimeCardJob>['record'] = (
  { shootId, bookingId: id, deliveryId },
  workspaceLog,
  { status, reason },
) => workspaceLog.perform(SYSTEM, step('timeCard.recordDelivery', { id, deliveryId, status, reason }, shootId));

export function timeCardJobs(services: Services): JobHandler[] {
  async function dueTo(
    address: 'email' | 'phone',
    { bookingId, deliveryId }: TimeCardJob,
    opened: OpenedDay,
  ): Promise<(OwnCard & { to: string; url: string }) | undefined> {
    const own = await ownCard(opened, bookingId);
    const { delivery } = own?.card.record ?? {};
    if (!own || delivery?.deliveryId !== deliveryId || delivery.status !== 'waiting') return undefined;
    const to = own.card.address[address];
    if (!to) throw new Refusal('blocked', 'Their address was removed before it went.');
    return { ...own, to, url: cardUrl(services, opened, own.card) };
  }

  return [
    handleDayDelivery(services, timeCardMailJob, {
      record,
      async prepare(job, opened) {
        const due = await dueTo('email', job, opened);
        if (!due) return undefined;
        refuseSampleMail(services, due.day.shoot);
        return { ...timeCardMail(due, due.url), to: due.to, fromName: due.settings.name };
      },
    }),
    handleDayDelivery(services, timeCardTextJob, {
      record,
      async prepare(job, opened) {
        const due = await dueTo('phone', job, opened);
        if (!due) return undefined;
        refuseSampleText(services, due.day.shoot);
        return { to: requireNumber(due.to, due.settings.country), body: timeCardSms(due, due.url), validMs: 8 * HOUR };
      },
    }),
  ];
}
