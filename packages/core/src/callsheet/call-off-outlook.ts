import { z } from 'zod';
import { orderedBookings } from '../check-in/arrivals';
import { ShortText } from '../records/fields';
import type { Day } from '../records/scopes';
import { orBlank } from '../records/typed';
import { hasBegun } from '../shoots/going-live';
import { count } from '../text';
import { formatDate } from '../time';
import { callsToCancel } from './cancellations';
import { reachOf, sendOf } from './personal-call';
import { naming } from './warnings';

export const TypedCallOff = z.object({ reason: orBlank(ShortText) });

/** What a step would do, as the phone and the planner both say it. */
interface Outlook {
  detail: string;
  warnings: string[];
  label: string;
}

const people = (number: number): string => count(number, 'person', 'people');

export function callOffOutlook(day: Day): Outlook & { whyNot?: string } {
  const expected = orderedBookings(day).filter(({ checkedInAt }) => !checkedInAt);
  const onSet = day.bookings.size - expected.length;
  const untold = expected.filter(({ id }) => !sendOf(day, id)?.call.off);
  const toRing = untold.filter((booking) => !reachOf(day, booking).email).map(({ personName }) => personName);
  const mails = untold.length - toRing.length + callsToCancel(day).length;
  return {
    detail: `Each person is told not to come on ${formatDate(day.shoot.date, 'short')}, and you see who knows. The plan is kept.`,
    warnings: [
      onSet > 0 && `${people(onSet)} checked in, and will get no mail. Tell them on set.`,
      naming('No email, so ring or text', toRing),
    ].filter((warning) => warning !== false),
    label: mails > 0 ? `Call off and mail ${people(mails)}` : 'Call off',
    whyNot: onSet > 0 && expected.length === 0 ? 'Everyone has checked in, so wrap the day instead.' : undefined,
  };
}

export function backOnOutlook(day: Day): Outlook {
  return {
    detail: 'For another date, change it under Details in the planner first. Nobody is told until you send.',
    warnings: hasBegun(day)
      ? ['This day had begun, and keeps its check-ins and takes. For another date, duplicate it in the planner.']
      : [],
    label: `Put back on for ${formatDate(day.shoot.date, 'short')}`,
  };
}
