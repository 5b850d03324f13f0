import {
  attachmentsFor,
  type Booking,
  type CallMail,
  type CallsheetSend,
  callMailJob,
  callOf,
  callsheetTestJob,
  copyFor,
  currentRevision,
  type Day,
  dayWeather,
  generalCall,
  isCancellationReversed,
  type Member,
  orderedBookings,
  printRevisionJob,
  Refusal,
  revisionNumbered,
  routesOf,
  SYSTEM,
  step,
  toIso,
} from '@shootday/core';
import { calendarFile, calendarType, callMail, type MailContent, type PersonalCall } from '@shootday/documents';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { NamedFile } from '../files/send-file';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import { guestUrl } from '../links/guest-links';
import type { Mail } from '../mail/mailer';
import { refuseSampleMail } from '../samples/refuse';
import type { Services } from '../services';
import { CALL, callLink } from './call-link';
import { printCallsheet, revisionPdf } from './callsheet-pdf';
import { type SentCall, sentCall } from './sent-call';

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
    fromName: personal.settings.name,
    replyTo: sender?.email,
    attachments: [...(pdf ? [pdf] : []), calendarAttachment(personal, sender)],
  };
}

function awaiting(day: Day, { sendId, mailId }: CallMail): CallsheetSend | undefined {
  const send = day.callsheetSends.get(sendId);
  return mailId === send?.waitingMail || mailId === send?.waitingReminder ? send : undefined;
}

/** While the mail waited, its address was corrected or its cancellation was reversed. */
function isObsolete(day: Day, send: CallsheetSend): boolean {
  const booking = day.bookings.get(send.bookingId);
  return isCancellationReversed(day, send) || (booking !== undefined && routesOf(day, booking).email !== send.to);
}

/** One person's callsheet, reminder or cancellation. */
export function mailCall(services: Services): JobHandler {
  return handleDayDelivery(services, callMailJob, {
    async prepare(job, opened) {
      const { shootId, sendId: id, mailId } = job;
      const { workspaceLog, workspace } = opened;
      function dueOn(day: Day): SentCall | undefined {
        const send = awaiting(day, job);
        return send && sentCall(workspace, day, send, guestUrl(services, CALL, callLink(services, opened, send)));
      }

      const due = dueOn(opened.day);
      if (!due) return;
      const pdf = due.send.call.off
        ? undefined
        : await revisionPdf(services, workspaceLog, due.day.shoot, due.revision, due.copy);
      // Printing takes a moment, in which this mail may have been replaced.
      const day = await workspaceLog.day(shootId);
      const personal = dueOn(day);
      const to = personal?.send.to;
      if (!to) return;

      const { send, removed, sender } = personal;
      if (removed && !send.call.off) throw new Refusal('blocked', 'They were taken off the day before it went.');
      refuseSampleMail(services, day.shoot);
      const kind = mailId === send.waitingMail ? 'callsheet' : 'reminder';
      if (isObsolete(day, send) || (kind === 'reminder' && send.openedAt)) {
        await workspaceLog.perform(SYSTEM, step('callsheet.recordDelivery', { id, mailId }, shootId));
        return;
      }
      return { ...compose(personal, callMail(personal, kind), sender, pdf), to };
    },
    record: ({ shootId, sendId: id, mailId }, workspaceLog, { status, reason, to }) =>
      workspaceLog.perform(
        SYSTEM,
        status === 'failed' && to
          ? step('callsheet.recordBounce', { id, to, reason }, shootId)
          : step('callsheet.recordDelivery', { id, mailId, status, reason }, shootId),
      ),
  });
}

export function printRevision(services: Services): JobHandler {
  return handleJob(printRevisionJob, {
    async run({ shootId, number }, workspaceLog) {
      const day = await workspaceLog.day(shootId);
      const revision = revisionNumbered(day, number);
      if (revision)
        for (const copy of new Set(day.bookings.all().map(copyFor)))
          await revisionPdf(services, workspaceLog, day.shoot, revision, copy);
    },
  });
}

/** The sender's own call, or else the first person's, with no link that could answer for anyone. */
export function mailTest(services: Services): JobHandler {
  return handleDayDelivery(services, callsheetTestJob, {
    async prepare({ shootId, memberId, message }, { workspaceLog, workspace, day }) {
      const { settings, members } = workspace;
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
        settings,
        day,
        booking,
        send: { call: callOf(day, booking), sequence: 0 },
        revision: current ?? {
          number: day.callsheetRevisions.size + 1,
          issuedAt: toIso(services.clock()),
          weather: dayWeather(day),
        },
        copy: 'crew',
        attachments: attachmentsFor(day, model ?? booking),
        messages: message ? [{ id: member.id, text: message }] : [],
        url: `${services.publicUrl}/plan/shoots/${shootId}/callsheet`,
      };
      const pdf = await printCallsheet(services, workspaceLog, day.shoot, current, 'crew');
      return { ...compose(personal, callMail(personal, 'test'), member, pdf), to: member.email };
    },
    async record({ shootId, memberId }, workspaceLog, { reason }) {
      if (reason)
        await workspaceLog.perform(SYSTEM, step('callsheet.recordTestFailure', { memberId, reason }, shootId));
    },
  });
}
