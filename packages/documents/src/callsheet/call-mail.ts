import { callsheetNote, dayLabel, formatDate, keyContacts, line, mapLink } from '@shootday/core';
import { type MailContent, mail, paperClock } from '../layout';
import { sceneLinesOf } from './cast';
import {
  callChanges,
  callDate,
  DO_NOT_COME,
  forecastLines,
  type PersonalCall,
  placeLine,
  reportingPlace,
  whoseCall,
  whyOff,
} from './personal-call';
import { revisionChanges } from './revision-changes';

export type CallMailKind = 'callsheet' | 'reminder' | 'test';

function subjectLead(kind: CallMailKind, { revision, send, messages }: PersonalCall, changed: boolean): string {
  if (kind !== 'callsheet') return kind === 'test' ? 'Test callsheet' : 'Reminder';
  if (
    send.previousRevision === revision.number &&
    messages.some(({ id }) => id === (send.unsentMail ?? send.waitingMail))
  )
    return 'Message';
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
  const { settings, day, booking, send, revision, messages, url } = personal;
  const { shoot } = day;
  const { call, confirmedAt, declinedAt } = send;
  const clock = paperClock(settings, shoot);
  const date = callDate(personal, call);
  const changes = callChanges(personal);
  const news = revisionChanges(personal);
  const place = reportingPlace(personal);
  const map = place && mapLink(place);
  const subject = `${subjectLead(kind, personal, changes.length > 0)}: ${whoseCall(booking)} is ${clock(call.callTime)}, ${formatDate(date, 'short')} · ${shoot.title}`;
  return mail(subject, line(shoot.title, dayLabel(shoot)), [
    { label: `${whoseCall(booking)} on ${formatDate(date, 'long')}`, figure: clock(call.callTime) },
    changes.length > 0 && { alert: `${changes.join(' ')}${declinedAt ? '' : ' Please confirm again.'}` },
    messages.length > 0 && { facts: messages.map(({ text }) => ['Message', text] as const) },
    news.length > 0 && { facts: [[`New in revision ${revision.number}`, news.join('\n')]] },
    {
      facts: [
        ['Pick-up', clock(call.pickUpTime)],
        ['Where', placeLine(call)],
        ['Parking', place?.parking],
        ['Make-up', clock(call.makeUpTime)],
        ['On set', clock(call.onSetTime)],
        ['For', line(booking.personName, booking.role)],
        ['Scenes', sceneLinesOf(day, booking).join('\n')],
        ['Files on your page', personal.attachments.map(({ name }) => name).join('\n')],
      ],
    },
    kind === 'reminder' && 'We have not heard from you yet. Please let us know that you have this.',
    kind === 'test' && {
      alert: 'This is a test, sent only to you. In the real mail, the button opens that person’s page.',
    },
    !!confirmedAt && 'Your time and place are the same, so you need not confirm again.',
    !!declinedAt && 'You told us that you can’t make it. If that has changed, say so on your page.',
    { button: confirmedAt || declinedAt ? 'View my call' : 'View and confirm my call', url },
    {
      facts: [
        ['Wrap', clock(call.wrapTime)],
        [
          'Weather',
          [callsheetNote(day, 'weather'), ...forecastLines(personal, revision.weather)].filter(Boolean).join('\n'),
        ],
        ['Safety', callsheetNote(day, 'safety')],
        ['Notes', callsheetNote(day, 'general')],
        ['Questions', whomToAsk(personal)],
      ],
    },
    !!map && { link: 'Open the map', url: map },
    {
      small: `Revision ${revision.number} from ${settings.name}. The full callsheet and a calendar entry are attached. Times are local to the set. The link is yours alone, so please do not forward this.`,
    },
  ]);
}

/** Someone taken off the day has no page any more. Anyone else is asked to say that they know. */
function cancellationMail(personal: PersonalCall, kind: CallMailKind): MailContent {
  const { settings, day, booking, send, messages, removed, url } = personal;
  const { shoot } = day;
  const date = callDate(personal, send.call);
  const lead = { callsheet: 'Cancelled', reminder: 'Reminder, cancelled', test: 'Test cancellation' }[kind];
  const subject = `${lead}: ${whoseCall(booking)} on ${formatDate(date, 'short')} · ${shoot.title}`;
  return mail(subject, line(shoot.title, dayLabel(shoot)), [
    { label: `${whoseCall(booking)} on ${formatDate(date, 'long')}`, figure: 'Cancelled' },
    DO_NOT_COME,
    !!shoot.calledOff && { alert: whyOff(shoot) },
    messages.find(({ id }) => id === (send.unsentMail ?? send.waitingMail))?.text,
    !removed && { button: 'Let us know that you have this', url },
    {
      facts: [
        ['It was', line(paperClock(settings, shoot)(send.call.callTime), placeLine(send.call))],
        ['For', line(booking.personName, booking.role)],
        ['Questions', whomToAsk(personal)],
      ],
    },
    { small: `From ${settings.name}. Open the attached file to take the call off your calendar.` },
  ]);
}

export function callMail(personal: PersonalCall, kind: CallMailKind): MailContent {
  return personal.send.call.off ? cancellationMail(personal, kind) : standingCallMail(personal, kind);
}
