import { callsheetNote, dayLabel, formatDate, keyContacts, line, mapLink } from '@shootday/core';
import { type MailContent, mail, paperClock } from '../layout';
import {
  callChanges,
  callDate,
  DO_NOT_COME,
  type PersonalCall,
  placeLine,
  reportingPlace,
  whoseCall,
  whyOff,
} from './personal-call';

export type CallMailKind = 'callsheet' | 'reminder' | 'test';

function subjectLead(kind: CallMailKind, { revision, send }: PersonalCall, changed: boolean): string {
  if (kind !== 'callsheet') return kind === 'test' ? 'Test callsheet' : 'Reminder';
  if (changed) return send.previousCall?.off ? 'Back on' : 'Call changed';
  return revision.number > 1 && send.sentAt ? `Callsheet, revision ${revision.number}` : 'Callsheet';
}

function whomToAsk({ day }: PersonalCall): string {
  return keyContacts(day)
    .flatMap(({ personName, role, phone }) => [line(personName, role), phone])
    .filter(Boolean)
    .join('\n');
}

/** Their own call and address come first, in the subject too, for someone who reads no further. */
function standingCallMail(personal: PersonalCall, kind: CallMailKind): MailContent {
  const { workspace, day, booking, send, revision, url } = personal;
  const { shoot } = day;
  const { call, confirmedAt } = send;
  const clock = paperClock(workspace, shoot);
  const date = callDate(personal, call);
  const changes = callChanges(personal);
  const place = reportingPlace(personal);
  const map = place && mapLink(place);
  const subject = `${subjectLead(kind, personal, changes.length > 0)}: ${whoseCall(booking)} is ${clock(call.callTime)}, ${formatDate(date, 'short')} · ${shoot.title}`;
  return mail(subject, line(shoot.title, dayLabel(shoot)), [
    { label: `${whoseCall(booking)} on ${formatDate(date, 'long')}`, figure: clock(call.callTime) },
    changes.length > 0 && { alert: `${changes.join(' ')} Please confirm again.` },
    {
      facts: [
        ['Where', placeLine(call)],
        ['Parking', place?.parking],
        ['Make-up', clock(call.makeUpTime)],
        ['On set', clock(call.onSetTime)],
        ['For', line(booking.personName, booking.role)],
      ],
    },
    kind === 'reminder' && 'We have not heard from you yet. Please let us know that you have this.',
    kind === 'test' && {
      alert: 'This is a test, sent only to you. In the real mail, the button opens that person’s page.',
    },
    !!confirmedAt && 'Your time and place are the same, so your confirmation stands.',
    { button: confirmedAt ? 'View my call' : 'View and confirm my call', url },
    revision.message,
    {
      facts: [
        ['Wrap', clock(call.wrapTime)],
        ['Weather', callsheetNote(day, 'weather')],
        ['Notes', callsheetNote(day, 'general')],
        ['Questions', whomToAsk(personal)],
      ],
    },
    !!map && { link: 'Open the map', url: map },
    {
      small: `Revision ${revision.number} from ${workspace.name}. The full callsheet and a calendar entry are attached. Times are local to the set. The link is yours alone, so please do not forward this.`,
    },
  ]);
}

/** Someone taken off the day has no page any more. Anyone else is asked to say that they know. */
function cancellationMail(personal: PersonalCall, kind: CallMailKind): MailContent {
  const { workspace, day, booking, send, url } = personal;
  const { shoot } = day;
  const date = callDate(personal, send.call);
  const lead = { callsheet: 'Cancelled', reminder: 'Reminder, cancelled', test: 'Test cancellation' }[kind];
  const subject = `${lead}: ${whoseCall(booking)} on ${formatDate(date, 'short')} · ${shoot.title}`;
  return mail(subject, line(shoot.title, dayLabel(shoot)), [
    { label: `${whoseCall(booking)} on ${formatDate(date, 'long')}`, figure: 'Cancelled' },
    DO_NOT_COME,
    !!shoot.calledOff && { alert: whyOff(shoot) },
    !booking.removed && { button: 'Let us know that you have this', url },
    {
      facts: [
        ['It was', line(paperClock(workspace, shoot)(send.call.callTime), placeLine(send.call))],
        ['For', line(booking.personName, booking.role)],
        ['Questions', whomToAsk(personal)],
      ],
    },
    { small: `From ${workspace.name}. Open the attached file to take the call off your calendar.` },
  ]);
}

export function callMail(personal: PersonalCall, kind: CallMailKind): MailContent {
  return personal.send.call.off ? cancellationMail(personal, kind) : standingCallMail(personal, kind);
}
