import { laterOf, line, minutesLater } from '@shootday/core';
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { paperClock } from '../layout';
import { type PersonalCall, placeLine, reportingPlace, whoseCall } from './personal-call';

const methodOf = ({ send }: PersonalCall): ICalCalendarMethod =>
  send.call.off ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.PUBLISH;

export function calendarType(personal: PersonalCall): string {
  return `text/calendar; charset=utf-8; method=${methodOf(personal)}`;
}

/**
 * One entry for each person and day, whose UID stays and whose SEQUENCE rises, so that a revision replaces it.
 * It is published, not an invitation: a calendar's Accept button would look like a confirmation and be none.
 */
export function calendarFile(personal: PersonalCall, organizer?: { name: string; email: string }): string {
  const { settings, day, booking, send, revision, url } = personal;
  const { callTime, pickUpTime, wrapTime } = send.call;
  const clock = paperClock(settings, day.shoot);
  const parking = reportingPlace(personal)?.parking;
  const calendar = new ICalCalendar({ prodId: '//Shootday//Callsheet//EN', method: methodOf(personal) });
  calendar.createEvent({
    id: `${booking.id}@${day.shoot.id.slice(0, 8)}.shootday`,
    sequence: send.sequence,
    stamp: new Date(revision.issuedAt),
    start: new Date(callTime),
    end: new Date(laterOf(wrapTime, minutesLater(callTime, 30))),
    status: send.call.off ? ICalEventStatus.CANCELLED : null,
    summary: line(send.call.off && 'Cancelled', day.shoot.title, whoseCall(booking)),
    location: placeLine(send.call) || null,
    description: [
      `Call ${clock(callTime)}, local time on set`,
      pickUpTime && `Pick-up ${clock(pickUpTime)}`,
      parking && `Parking: ${parking}`,
      url,
    ]
      .filter(Boolean)
      .join('\n'),
    organizer: organizer && { name: organizer.name, email: organizer.email },
    url,
  });
  // RFC 5545 ends every line with CRLF, and the library leaves it off the last.
  return `${calendar.toString()}\r\n`;
}
