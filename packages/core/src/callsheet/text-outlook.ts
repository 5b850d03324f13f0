import { orderedBookings } from '../check-in/arrivals';
import { isMinor } from '../check-in/booking';
import { readPhone } from '../deliveries/phone-number';
import { segmentsOf } from '../deliveries/text-message';
import type { WorkspaceSettings } from '../members/workspace';
import { groupBy, sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { count } from '../text';
import { clockIn, formatDate } from '../time';
import { dayAsIssued } from './as-issued';
import { composeCallText } from './call-text';
import { callsToCancel } from './cancellations';
import { callOf } from './personal-call';
import { latestRevision } from './printed';
import { addresseesOf, type SendRequest } from './send-request';

export const SHORT_CODE_LENGTH = 12;
const MAX_DOUBTS_LISTED = 5;

export interface TextOutlook {
  /** How many people are texted, and what that costs. */
  cost?: string;
  doubts: string[];
}

/** What a send would do by text, as both apps say it. */
export function textOutlook(
  settings: WorkspaceSettings,
  day: Day,
  request: SendRequest,
  serverUrl: string,
  /** The server's word on who has replied STOP. With no connection, only this day's replies are known. */
  stoppedPhones?: readonly string[],
): TextOutlook {
  const people = addresseesOf(day, request).filter(({ textTo }) => textTo);
  const url = `${serverUrl}/t/${'x'.repeat(SHORT_CODE_LENGTH)}`;
  const texts = [
    ...people.map(({ booking, call, send, affected }) => ({
      booking,
      call,
      url,
      message: request.message,
      ...(affected
        ? { previousCall: send?.call }
        : { previousRevision: send?.revision, confirmedAt: send?.confirmedAt }),
    })),
    ...callsToCancel(day).flatMap(({ textTo, call }) =>
      textTo ? { booking: undefined, call: { ...call, off: true as const } } : [],
    ),
  ];
  const doubts = people.flatMap(({ booking: { personName }, textTo = '', send }) => {
    if (stoppedPhones?.includes(textTo) ?? (send?.textsStopped && send.textTo === textTo))
      return `${personName} replied STOP, so no text will reach them.`;
    const { doubt } = readPhone(textTo, settings.country);
    return doubt ? `${personName}: ${textTo} ${doubt}.` : [];
  });
  const segments = sum(texts, (text) => segmentsOf(composeCallText(settings, day.shoot, text)));
  const who = count(texts.length, 'person', 'people');
  const cost = settings.textProvider
    ? `Texting ${who} costs ${count(segments, 'text')}.`
    : `After sending, text ${who} from the phone app. The messages are written for you.`;
  const more = doubts.splice(MAX_DOUBTS_LISTED).length;
  return {
    cost: texts.length > 0 ? cost : undefined,
    doubts: more > 0 ? [...doubts, `Check ${count(more, 'more number')} too.`] : doubts,
  };
}

/** Everyone's call as last sent, in one message for a group chat. As on the sheet, a minor goes by their role. */
export function groupChatMessage({ twelveHour }: WorkspaceSettings, today: Day): string {
  const revision = latestRevision(today);
  const day = (revision && dayAsIssued(today, revision)) ?? today;
  const { title, date, timeZone, calledOff } = day.shoot;
  const heading = `${title}, ${formatDate(date, 'short')}`;
  if (calledOff) return `${heading} is CALLED OFF. Do not come. ${calledOff.reason ?? ''}`.trim();
  const people = sortBy(orderedBookings(day), 'callTime');
  const places = groupBy(people, (booking) => {
    const { place, address } = callOf(day, booking);
    return [place, address].filter(Boolean).join(', ');
  });
  const lines = [...places].flatMap(([place, there]) => [
    place && `At ${place}:`,
    ...[...groupBy(there, ({ callTime }) => callTime)].map(([callTime, called]) => {
      const names = called.map((booking) => (isMinor(booking) ? (booking.role ?? 'Minor') : booking.personName));
      return `${clockIn(callTime, timeZone, twelveHour)} ${names.join(', ')}`;
    }),
  ]);
  return [heading, ...lines].filter(Boolean).join('\n');
}
