import {
  type Attachment,
  type Booking,
  type Call,
  type CallsheetCopy,
  type CallsheetMessage,
  type CallsheetRevision,
  type CallsheetSend,
  type Day,
  type DayWeather,
  dateIn,
  formatDate,
  isMinor,
  isolate,
  type Location,
  type Shoot,
  type Shot,
  type WorkspaceSettings,
  weatherCredit,
  weatherText,
} from '@shootday/core';
import { paperClock } from '../layout';

/** All that one person's mail, page and calendar file are made from. */
export interface PersonalCall {
  /** Their page takes receipts. A client's does not. */
  sendsReceipts?: boolean;
  settings: WorkspaceSettings;
  /** As their revision had it, and never a draft. */
  day: Day;
  /** As they had it before this revision. */
  previousDay?: Day;
  booking: Booking;
  send: Pick<CallsheetSend, 'call' | 'sequence'> & Partial<CallsheetSend>;
  revision: Pick<CallsheetRevision, 'number' | 'issuedAt' | 'weather'>;
  copy: CallsheetCopy;
  attachments: Attachment[];
  /** Those sent to them, the latest first. */
  messages: Pick<CallsheetMessage, 'id' | 'text'>[];
  /** Those of them that they have yet to acknowledge. */
  announcements?: Pick<CallsheetMessage, 'id' | 'text'>[];
  /** The shots that they have now. Like the running times, these follow the day without a send. */
  shots?: Shot[];
  /** They have been taken off the day, and have no page any more. */
  removed?: boolean;
  /** The address of their page. */
  url: string;
}

/** A minor's call is read by their guardian. */
export function whoseCall(booking: Booking): string {
  return isMinor(booking) ? `${isolate(booking.personName)}’s call` : 'Your call';
}

export const DO_NOT_COME = 'Please do not come for this call. A booking on any other day stands.';

export function whyOff({ calledOff }: Shoot): string {
  return `The day is called off. ${calledOff?.reason ?? ''}`.trim();
}

export function placeLine({ place, address }: Call): string {
  return [place, address].filter(Boolean).join(', ');
}

/** Where they report, with its parking, contact and hospital. */
export function reportingPlace({ day, send: { call } }: PersonalCall): Location | undefined {
  const { locationId: id, place: name = '', address } = call;
  return id === undefined ? undefined : { ...day.locations.get(id), id, name, address };
}

/** A call after midnight is on its own date, not the shoot's. */
export function callDate({ day }: PersonalCall, { callTime }: Call): string {
  return dateIn(callTime, day.shoot.timeZone);
}

/** Old and new, until they have answered the new. */
export function callChanges(personal: PersonalCall): string[] {
  const { call, previousCall: was, confirmedAt } = personal.send;
  if (!was || confirmedAt) return [];
  const clock = paperClock(personal.settings, personal.day.shoot);
  const dated = callDate(personal, was) !== callDate(personal, call);
  const when = (of: Call): string =>
    `${dated ? `${formatDate(callDate(personal, of), 'short')}, ` : ''}${clock(of.callTime)}`;
  return [
    !!was.off && 'This call was cancelled, and is back on.',
    was.callTime !== call.callTime && `The time was ${when(was)}, and is now ${when(call)}.`,
    placeLine(was) !== placeLine(call) &&
      `The place was ${placeLine(was) || 'not set'}, and is now ${placeLine(call) || 'not set'}.`,
  ].filter((change) => change !== false);
}

export function forecastLines({ settings, day }: PersonalCall, weather: DayWeather | undefined): string[] {
  const clock = paperClock(settings, day.shoot);
  return weather ? [weatherText(settings, weather, clock), weatherCredit(day.shoot, weather, clock)] : [];
}
