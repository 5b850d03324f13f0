import { groupBy } from '@shootday/core';
import type { Line } from '../line';
import type { Worksheet } from '../worksheet';

/** Someone who answers a form twice has corrected their first answer. */
function keepLatest(sheet: Worksheet): void {
  const replaced = new Set<Line>();
  const reachable = sheet.lines.filter(({ values }) => values.personName && values.email && !sheet.isExport);
  const keyOf = ({ values }: Line): string => [values.personName, values.email, values.role, values.callTime].join();
  for (const lines of groupBy(reachable, keyOf).values()) {
    const last = lines.pop();
    if (!last || !lines[0]) continue;
    const cause = `${last.values.personName} is also in row ${lines[0].row + 1}. The later details are used.`;
    if (!sheet.assumeAt(last, undefined, 'twice', cause, 'Keep both')) continue;
    for (const line of lines.reverse()) {
      for (const [field, value] of Object.entries(line.values)) last.values[field] ??= value;
      replaced.add(line);
    }
  }
  sheet.setAside((line) => replaced.has(line) && 'a later row has the same person');
}

export function leaveOutRepeats(sheet: Worksheet): void {
  const seen = new Set<string>();
  sheet.lines = sheet.lines.filter((line) => {
    const { workDate, ...values } = line.values;
    const key = JSON.stringify(values);
    if (!seen.has(key) || !(values.email || values.phone || workDate)) return seen.add(key);
    sheet.note(line, undefined, `Left out: it repeats ${values.personName ?? 'an earlier one'}.`);
    return false;
  });
  keepLatest(sheet);
}
