import {
  type Booking,
  type CallMail,
  type CallsheetSend,
  callMailJob,
  callOf,
  callsheetTestJob,
  currentRevision,
  type Day,
  generalCall,
  latestRevision,
  type Member,
  orderedBookings,
  Refusal,
  SYSTEM,
  step,
  toIso,
} from '@shootday/core';
import { calendarFile, calendarType, callMail, type MailContent, type PersonalCall } from '@shootday/documents';
import type { NamedFile } from '../files/send-file';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import { type Mail, MailFailure } from '../mail/mailer';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';
import { callUrl } from './call-link';
import { printCallsheet, revisionPdf } from './callsheet-pdf';

export function calendarAttachment(personal: PersonalCall, sender?: Member): NamedFile {
  return {
    filename: 'call.ics',
    contentType: calendarType(personal),
    content: Buffer.from(calendarFile(personal, sender)),
  };
}

/** It comes from the company, and a reply reaches whoever sent it. */
function compose(
  personal: PersonalCall,
  content: MailContent,
  sender: Member | undefined,
  pdf?: NamedFile,
): Omit<Mail, 'to'> {
  return {
    ...content,
    fromName: personal.workspace.name,
    replyTo: sender?.email,
    attachments: [...(pdf ? [pdf] : []), calendarAttachment(personal, sender)],
  };
}

async function recordDelivery(
  { shootId, sendId, mailId }: CallMail,
  ledger: Ledger,
  failure?: string,
  willRetry?: boolean,
): Promise<void> {
  await ledger.perform(SYSTEM, step('callsheet.recordDelivery', { id: sendId, mailId, failure, willRetry }, shootId));
}

function awaiting(day: Day, { sendId, mailId }: CallMail): CallsheetSend | undefined {
  const send = day.callsheetSends.get(sendId);
  return mailId === send?.waitingMail || mailId === send?.waitingReminder ? send : undefined;
}

/** One person's callsheet, reminder or cancellation. It always carries the latest revision, however long it has waited. */
export function mailCall(services: Services): JobHandler {
  return handleJob(callMailJob, {
    async run(job, ledger) {
      const { shootId, mailId } = job;
      const due = awaiting(await ledger.day(shootId), job);
      if (!due) return;
      const { workspace, members } = await ledger.office();
      const pdf = due.call.off ? undefined : await revisionPdf(services, ledger, await ledger.day(shootId));
      // Printing takes a moment, in which this mail may have been replaced.
      const day = await ledger.day(shootId);
      const send = awaiting(day, job);
      const revision = latestRevision(day);
      if (!send?.to || !revision) return;

      const booking = day.bookings.getEvenRemoved(send.bookingId);
      if (!booking || (booking.removed && !send.call.off))
        throw new Refusal('blocked', 'They were taken off the day before it went.');
      if (day.shoot.sample && !services.localMail) throw new Refusal('blocked', 'A sample shoot sends no real mail.');
      const kind = mailId === send.waitingMail ? 'callsheet' : 'reminder';
      const stillWanted = send.cancelledAt ? booking.removed : kind === 'callsheet' || !send.openedAt;
      if (stillWanted) {
        const personal = { workspace, day, booking, send, revision, url: callUrl(services, ledger, shootId, send) };
        const mail = {
          ...compose(personal, callMail(personal, kind), members.get(revision.issuedBy), pdf),
          to: send.to,
        };
        await services.mailer.send(mail).catch(async (error) => {
          if (error instanceof MailFailure && !error.refused && !send.holdUp)
            await recordDelivery(job, ledger, error.reason, true);
          throw error;
        });
      }
      await recordDelivery(job, ledger);
    },
    giveUp: recordDelivery,
  });
}

/** The sender's own call, or else the first person's, with no link that could answer for anyone. */
export function mailTest(services: Services): JobHandler {
  return handleJob(callsheetTestJob, {
    async run({ shootId, memberId, message }, ledger) {
      const { workspace, members } = await ledger.office();
      const day = await ledger.day(shootId);
      const member = members.get(memberId);
      if (!member) return;
      const [model] = [...day.bookings.where('email', member.email), ...orderedBookings(day)];
      const callTime = generalCall(day) ?? day.shoot.wrapTime;
      // Under the member's id, so that its calendar entry never replaces a real one.
      const booking: Booking = {
        personName: member.name,
        order: 0,
        isTalent: false,
        callTime,
        ...model,
        id: member.id,
      };
      const current = currentRevision(day);
      const personal: PersonalCall = {
        workspace,
        day,
        booking,
        send: { call: callOf(day, booking), sequence: 0 },
        revision: current ?? { number: day.callsheetRevisions.size + 1, message, issuedAt: toIso(services.clock()) },
        url: `${services.publicUrl}/plan/shoots/${shootId}/callsheet`,
      };
      const pdf = await printCallsheet(services, ledger, day.shoot, current);
      await services.mailer.send({ ...compose(personal, callMail(personal, 'test'), member, pdf), to: member.email });
    },
  });
}
