import { z } from 'zod';
import type { WorkspaceSettings } from '../members/workspace';
import { ShortText } from '../records/fields';
import type { Day } from '../records/scopes';
import { orBlank } from '../records/typed';
import { hasBegun } from '../schedule/going-live';
import { count } from '../text';
import { formatDate } from '../time';
import { needsCancelling, strandedCalls } from './cancellations';
import { recipients } from './recipients';
import { naming } from './warnings';

export const TypedCallOff = z.object({ reason: orBlank(ShortText) });

/** What a step would do, as the phone and the planner both say it. */
interface Outlook {
  detail: string;
  warnings: string[];
  label: string;
}

const people = (number: number): string => count(number, 'person', 'people');

export function callOffOutlook(day: Day, settings?: WorkspaceSettings): Outlook {
  const off = { ...day, shoot: { ...day.shoot, calledOff: {} } };
  const untold = [
    ...recipients(off)
      .filter(({ affected }) => affected)
      .map(({ booking: { personName }, email, textTo }) => ({ personName, to: email, textTo })),
    ...strandedCalls(off).filter(needsCancelling),
  ];
  const toRing = untold.flatMap(({ personName = 'someone', to, textTo }) =>
    to || (textTo && settings?.textProvider) ? [] : personName,
  );
  const told = untold.length - toRing.length;
  const verb = settings?.textProvider && untold.some(({ textTo }) => textTo) ? 'tell' : 'mail';
  const onSet = day.bookings.all().filter(({ checkedInAt }) => checkedInAt).length;
  return {
    detail: 'Each person is told that their call is cancelled, and you see who knows. The plan is kept.',
    warnings: [
      onSet > 0 && `${people(onSet)} already checked in. Tell them on set as well.`,
      naming('No email, so ring or text', [...new Set(toRing)]),
    ].filter((warning) => warning !== false),
    label: told > 0 ? `Call off and ${verb} ${people(told)}` : 'Call off',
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
