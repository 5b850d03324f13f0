import { currencyOf, dayOutOfDays, type Project, plainAmount, type Workspace } from '@shootday/core';
import { type CsvCell, writeCsv } from './write-csv';

export function dayOutOfDaysCsv(workspace: Workspace, project: Project): string {
  const { days, cast } = dayOutOfDays(project);
  const currency = currencyOf(workspace, project);
  const ifPriced = (...cells: CsvCell[]): CsvCell[] => (cast.some(({ cost }) => cost !== undefined) ? cells : []);
  const amount = (value: number | undefined): CsvCell => (value === undefined ? '' : plainAmount(value, currency));
  return writeCsv([
    [
      'Number',
      'Character',
      'Actor',
      ...days.map(({ date }) => date),
      'Work',
      'Hold',
      ...ifPriced(`Day rate (${currency})`, `Cost (${currency})`),
    ],
    ...cast.map(({ character, person, codes, workDays, holdDays, cost }) => [
      character.number,
      character.name,
      person?.name,
      ...codes,
      workDays,
      holdDays,
      ...ifPriced(amount(person?.dayRate), amount(cost)),
    ]),
  ]);
}
