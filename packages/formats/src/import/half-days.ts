import { SHEETS } from '../sheets/sheets';
import { squash } from '../sheets/text-cells';
import { isBareTime } from '../sheets/time-cells';
import { oneOf } from '../sheets/words';
import type { Line } from './line';
import type { Worksheet } from './worksheet';

const isHalf = oneOf('am, pm, a.m., p.m., a.m, p.m');

/** Joins a column that holds only AM and PM to the times that it stands beside. */
export function joinHalfDays(sheet: Worksheet): void {
  const { kind, lines, mapping } = sheet;
  const isClock = (field?: string): boolean =>
    SHEETS[kind].some((column) => column.field === field && column.type.look === 'clock');
  const clocks = [...mapping.keys()].filter((index) => isClock(mapping[index]));
  const halves = [...mapping.keys()].filter(
    (index) =>
      lines.every(({ cells }) => isHalf(cells[index] ?? '') || !squash(cells[index] ?? '')) &&
      lines.some(({ cells }) => isHalf(cells[index] ?? '')),
  );
  const hour = (line: Line, field: string): number => Number.parseInt(sheet.text(line, field), 10) % 12;

  for (const half of halves) {
    const beside = clocks.findLast((index) => index < half) ?? clocks[0];
    if (beside === undefined) return;
    const isShared = halves.length === 1 && mapping[beside] === 'end' && sheet.has('plannedStart');
    const clock = isShared ? mapping.indexOf('plannedStart') : beside;
    for (const line of lines) {
      const [time = '', said = ''] = [line.cells[clock]?.replace(/^0/, ''), line.cells[half]];
      // One AM or PM cannot hold for both ends of a row that passes noon, so the rows around it decide.
      const passesNoon = isShared && hour(line, 'end') < hour(line, 'plannedStart');
      line.cells = [...line.cells];
      if (isBareTime(time.replace(/(?<=:\d\d):00$/, '')) && isHalf(said) && !passesNoon)
        line.cells[clock] = `${time} ${said}`;
      if (said && !mapping[half]) line.cells[half] = '';
    }
  }
}
