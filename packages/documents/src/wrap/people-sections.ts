import {
  decimalHours,
  disputedBooking,
  formatMinutes,
  GAP_LABELS,
  type Hours,
  isMinor,
  isolate,
  line,
  listedReleases,
  METHOD_LABELS,
  type Release,
  releaseName,
  seenIn,
  sum,
  timesheet,
} from '@shootday/core';
import { type Column, type Content, html, tableSection } from '../layout';
import type { ReportContext } from './report-context';

export function peopleSections({ day, clock }: ReportContext): Content {
  const cards = timesheet(day);
  const present = cards.filter(({ booking }) => booking.checkedInAt).length;
  const worked = sum(cards, ({ minutesWorked = 0 }) => minutesWorked);
  const hours = worked > 0 ? `, ${decimalHours(worked)} hours recorded` : '';
  const name: Column<Hours> = { head: 'Name', width: 3, cell: ({ booking }) => isolate(booking.personName) };
  const times: Column<Hours>[] = [
    { head: 'Call', width: 1.3, cell: ({ booking }) => clock(booking.callTime) },
    { head: 'In', width: 1.3, cell: ({ booking }) => clock(booking.checkedInAt) },
    { head: 'Out', width: 1.3, cell: ({ booking }) => clock(booking.checkedOutAt) },
    {
      head: 'Meal',
      width: 1.1,
      right: true,
      optional: true,
      cell: ({ mealMinutes }) => !!mealMinutes && formatMinutes(mealMinutes),
    },
  ];
  const gap: Column<Hours> = {
    head: 'Note',
    width: 2.1,
    optional: true,
    cell: (hours) => hours.gap && GAP_LABELS[hours.gap],
  };
  return [
    tableSection(
      'Minors',
      cards.filter(({ booking }) => isMinor(booking)),
      [
        name,
        { head: 'Age', width: 0.8, cell: ({ booking }) => booking.age },
        { head: 'Guardian', width: 3, cell: ({ booking }) => isolate(booking.guardianName ?? '') },
        ...times,
        {
          head: 'On site',
          width: 1.3,
          right: true,
          cell: ({ minutesOnSite }) => minutesOnSite !== undefined && formatMinutes(minutesOnSite),
        },
        gap,
      ],
    ),
    tableSection(`People: ${present} of ${cards.length} checked in${hours}`, cards, [
      name,
      { head: 'Role', width: 3.2, cell: ({ booking }) => booking.role ?? booking.department },
      ...times,
      { head: 'Hours', width: 1.1, right: true, cell: ({ minutesWorked }) => decimalHours(minutesWorked) },
      gap,
    ]),
    cards.length > 0 &&
      html`<p class="aside">Hours run from in to out, less meals: 10.75 is 10 h 45. Clients are left out.</p>`,
  ];
}

/** A signature or a voiding may pass the lock before the report is printed, and must not alter it. */
function statusAt({ receivedAt, voidedAt }: Release, lockedAt: string | undefined): 'Signed' | 'Void' | 'Not signed' {
  const counts = (moment: string | undefined): boolean => moment !== undefined && (!lockedAt || moment <= lockedAt);
  return counts(voidedAt) ? 'Void' : counts(receivedAt) ? 'Signed' : 'Not signed';
}

interface ReleaseRow {
  status: string;
  name: string;
  about: string;
  signed: string | false;
}

/** Each release as it stood at the lock, and the talent who had none. */
export function releaseRows({ day, clock }: ReportContext, lockedAt: string | undefined): ReleaseRow[] {
  const releases = listedReleases(day)
    .filter(({ createdAt }) => !lockedAt || createdAt <= lockedAt)
    .map((release) => {
      const status = statusAt(release, lockedAt);
      const bookingId = disputedBooking(day, release) ? undefined : release.bookingId;
      return {
        status,
        bookingId,
        name: releaseName(release),
        about: line(
          release.kind === 'location' && 'Location',
          day.bookings.get(bookingId)?.role,
          release.isMinor && 'Minor',
          seenIn(day, release),
        ),
        signed:
          status !== 'Not signed' &&
          line(
            clock(release.signedAt),
            METHOD_LABELS[release.method],
            release.guardianName && `guardian ${isolate(release.guardianName)}`,
          ),
      };
    });
  const asked = new Set(releases.map(({ bookingId }) => bookingId));
  const unasked = timesheet(day).flatMap(({ booking: { id, isTalent, absent, erasedAt, personName, role = '' } }) =>
    isTalent && !absent && !erasedAt && !asked.has(id)
      ? { status: 'Not signed', name: personName, about: role, signed: '' }
      : [],
  );
  return [...releases, ...unasked];
}

export function releasesSection(context: ReportContext, lockedAt: string | undefined): Content {
  const rows = releaseRows(context, lockedAt);
  return tableSection(`Releases: ${rows.filter(({ status }) => status === 'Signed').length} signed`, rows, [
    { head: 'Name', width: 3, cell: ({ name }) => isolate(name) },
    { head: 'For', width: 2.5, optional: true, cell: ({ about }) => about },
    { head: 'Status', width: 1.4, cell: ({ status }) => (status === 'Signed' ? status : html`<b>${status}</b>`) },
    { head: 'Signed', width: 4.5, cell: ({ signed }) => signed },
  ]);
}
