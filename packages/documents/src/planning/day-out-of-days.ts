import {
  asBooked,
  type CastDays,
  currencyOf,
  dayOutOfDays,
  dayOutOfDaysKey,
  formatDate,
  formatMoney,
  groupBy,
  isolate,
  line,
  type Project,
  sum,
  type Workspace,
} from '@shootday/core';
import { printedName } from '../callsheet/cast';
import { type Column, html, type Paperwork, tableSection } from '../layout';
import { projectPaper } from './schedule-papers';

const DAYS_ACROSS = 10;

export function dayOutOfDaysPaperwork(workspace: Workspace, project: Project): Paperwork {
  const { days, cast } = dayOutOfDays(project);
  const money = (amount: number | undefined): string | undefined =>
    amount ? formatMoney(amount, currencyOf(workspace, project)) : undefined;
  const who: Column<CastDays>[] = [
    { head: '#', width: 1, cell: ({ character }) => character.number },
    { head: 'Character', width: 5, cell: ({ character }) => html`<b>${isolate(character.name)}</b>` },
  ];
  const dayColumns = days.map(
    ({ date, dayNumber }, index): Column<CastDays> => ({
      head: html`Day ${dayNumber ?? index + 1}<br>${formatDate(date, 'short')}`,
      width: 2,
      cell: ({ codes }) => codes[index],
    }),
  );
  const parts = [...groupBy(dayColumns, (column) => Math.floor(dayColumns.indexOf(column) / DAYS_ACROSS)).values()];
  const total = money(sum(cast, ({ cost = 0 }) => cost));

  return projectPaper(workspace, project, 'Day out of days', [
    cast.length === 0 && html`<p>The project has no characters yet.</p>`,
    parts.map((columns, index) => tableSection(index === 0 ? 'Days' : 'Days, continued', cast, [...who, ...columns])),
    html`<p style="margin-top:3px">${dayOutOfDaysKey(cast)}</p>`,
    tableSection(line('Totals', total), cast, [
      ...who,
      {
        head: 'Actor',
        width: 6,
        cell: ({ person }) => person && printedName(asBooked(person, days[0] ?? { date: person.birthDate ?? '' })),
      },
      { head: 'Work', width: 2, right: true, cell: ({ workDays }) => workDays },
      { head: 'Hold', width: 2, right: true, cell: ({ holdDays }) => holdDays },
      { head: 'Day rate', width: 3, right: true, optional: true, cell: ({ person }) => money(person?.dayRate) },
      { head: 'Cost', width: 3, right: true, optional: true, cell: ({ cost }) => money(cost) },
    ]),
  ]);
}
