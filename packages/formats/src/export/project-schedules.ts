import { type BoardStrip, castNumbersOf, charactersIn, ELEMENT_LABELS, type Project, stripboard } from '@shootday/core';
import { type CsvCell, writeCsv } from './write-csv';

function scheduleCsv(project: Project, now: number, more: Record<string, (strip: BoardStrip) => CsvCell>): string {
  const { days, owed, unscheduled } = stripboard(project, now);
  const columns: typeof more = {
    'Scene no.': ({ scene }) => scene.number,
    'I/E': ({ scene }) => scene.setting,
    Set: ({ scene }) => scene.title,
    'D/N': ({ scene }) => scene.timeOfDay,
    // A spreadsheet would take 3/8 for a date.
    Eighths: ({ pageEighths }) => pageEighths,
    Minutes: ({ minutes }) => minutes,
    Location: ({ scene }) => project.projectLocations.get(scene.locationId)?.name,
    Synopsis: ({ scene }) => scene.synopsis,
    ...more,
  };
  const rows = (strips: BoardStrip[], day: CsvCell, date = ''): CsvCell[][] =>
    strips.map((strip) => [day, date, ...Object.values(columns).map((cell) => cell(strip))]);
  return writeCsv([
    ['Day', 'Date', ...Object.keys(columns)],
    ...days.flatMap(({ day, strips }) => rows(strips, day.dayNumber ?? 1, day.date)),
    ...rows(owed, 'Owed'),
    ...rows(unscheduled, 'Unscheduled'),
  ]);
}

export function oneLinerCsv(_: unknown, project: Project, now: number): string {
  return scheduleCsv(project, now, { Cast: (strip) => castNumbersOf(project, [strip]).join('; ') });
}

export function shootingScheduleCsv(_: unknown, project: Project, now: number): string {
  const names = (records: readonly { name: string }[] = []): string => records.map(({ name }) => name).join('; ');
  const elements = Object.entries(ELEMENT_LABELS).map(([wanted, label]) => [
    label,
    ({ scene }: BoardStrip) => names(scene.elements?.filter(({ kind }) => kind === wanted)),
  ]);
  return scheduleCsv(project, now, {
    Cast: ({ scene }) => names(charactersIn(project, scene)),
    ...Object.fromEntries(elements),
  });
}
