import { sortBy } from '@shootday/core';
import { typeFromTitle } from '../sheets/choice-cells';
import { describeDoubt } from '../sheets/column';
import { SHEETS } from '../sheets/sheets';
import { splitDate } from '../sheets/time-cells';
import { hasDigit, hasLetter, oneOf, wordsOf } from '../sheets/words';
import { marksADay } from './kinds/schedule-days';
import { lineAbove } from './left-out';
import { isPrivate } from './private-details';
import { cellKey, questionsIn } from './reading';
import { isSentence, loneText, REMARK } from './sift-rows';
import { labelFor } from './spare-notes';
import type { KindRules, Line, Worksheet } from './worksheet';

const FIELDS: Partial<Record<Worksheet['kind'], [field: string, limit: number]>> = {
  crew: ['notes', 5000],
  schedule: ['notes', 5000],
  shots: ['notes', 5000],
  budget: ['description', 500],
};
/** A list with more is not read right, and is asked about. */
const MAX_LONE_TEXTS = 500;
/** They are part of a time or an amount, or say that there is none. */
const isUnit = oneOf(
  'am, pm, a, p, m, h, k, n, na, nan, uhr, noon, midnight, midday, at, from, to, until, till, ab, von, bis, de, none, null, usd, us, eur, gbp, aud, cad, chf',
);

/** It says whether the row can hold the remark. A wrap has no notes. */
function addRemark({ kind }: Worksheet, { values }: Line, remark: string): boolean {
  const [field, limit = 0] = FIELDS[kind] ?? [];
  if (!field || values.type === 'wrap' || isPrivate(remark, kind)) return false;
  const text = [values[field], remark].filter(Boolean).join(kind === 'budget' ? ' - ' : '\n');
  if (text.length <= limit) values[field] = text;
  return text.length <= limit;
}

/** "8ish" is read as "8" would be. */
export function readRoughTimes({ kind, mapping, lines }: Worksheet): void {
  const clocks = SHEETS[kind].flatMap(({ field, type }) => (type.look === 'clock' ? mapping.indexOf(field) : []));
  for (const line of lines)
    for (const index of clocks) {
      const cell = line.cells[index] ?? '';
      if (!cell.includes('ish') || !hasDigit(cell) || cell.includes('nish')) continue;
      line.written = { ...line.written, [index]: cell };
      line.cells = line.cells.with(index, cell.replaceAll('-ish', '').replaceAll('ish', '').trim());
    }
}

/** Keeps each cell that says more than its value does: "TBC" for a call, "gift" for an amount, a second phone. */
export function keepCells(sheet: Worksheet): void {
  const { kind, mapping, headings } = sheet;
  const asked = new Set(questionsIn(sheet).map(({ row = -1, column = -1 }) => cellKey(row, column)));
  const columns = mapping.map((field) => SHEETS[kind].find((column) => column.field === field));
  for (const line of sheet.lines)
    for (const [index, column] of columns.entries()) {
      const cell = line.written?.[index] ?? line.cells[index];
      if (!cell || !column || asked.has(cellKey(line.row, index))) continue;
      const saysMore =
        column.field === 'otherPhone'
          ? hasDigit(cell) && !cell.includes(String(line.values.phone))
          : ['clock', 'money'].includes(column.type.look) &&
            hasLetter(cell) &&
            wordsOf(splitDate(cell).time).some((word) => !hasDigit(word) && !isUnit(word));
      if (saysMore || line.written?.[index]) addRemark(sheet, line, labelFor(headings[index] || column.title) + cell);
    }
}

/** Keeps the lone texts among the rows: a remark with the row above it, and a schedule's head with the row below. */
export function keepLoneTexts(sheet: Worksheet, { worthOf }: KindRules): void {
  const { kind, lines, table } = sheet;
  const [first, last] = [lines[0]?.row ?? Infinity, lines.at(-1)?.row ?? 0];
  const lone = sortBy(sheet.dropped, ({ row }) => row).filter((line) => {
    const text = loneText(line) ?? '';
    const isUsed = (line.section && text.includes(line.section)) || marksADay(text) || wordsOf(text)[0] === 'page';
    return FIELDS[kind] && hasLetter(text) && !isUsed && line.row <= last + 1;
  });
  const isRemark = (text = ''): boolean => REMARK.test(text) || isSentence(text);
  const isHead = (line: Line): boolean =>
    kind === 'schedule' && line.row < last && !isRemark(loneText(line)) && !worthOf?.(line, 'within', sheet);
  const hasHeads = lone.some((line) => line.row > first && isHead(line));

  const kept = new Map<number, string>();
  for (const line of lone.slice(0, MAX_LONE_TEXTS)) {
    const [text = '', worth] = [loneText(line), worthOf?.(line, 'within', sheet)];
    const heads = hasHeads && isHead(line);
    // A greeting opens or closes a list, and a time or a name may be a row of its own.
    const isAmid = line.row > first && (line.row < last || REMARK.test(text) || worth);
    if (!heads && !(isAmid && isRemark(text) && (!worth || worth === 'a title'))) continue;
    const [above, below] = [lineAbove(sheet, line), lines.find(({ row }) => row > line.row)];
    const isParted = (from = 0, to = 0): boolean =>
      table.rows.slice(from + 1, to).some((cells, at) => cells.some(Boolean) && !kept.has(from + 1 + at));
    if (heads && line.row < first && isParted(line.row, first)) continue;
    const home = heads || isParted(above?.row, line.row) ? below : above;
    if (!home) continue;
    if (addRemark(sheet, home, text)) kept.set(line.row, describeDoubt(text, `is kept with row ${home.row + 1}`));
    else line.isStray ||= line.row < last && !heads;
  }
  sheet.dropped = sheet.dropped.filter(({ row }) => !kept.has(row));
  sheet.problems = sheet.problems.filter(({ row = -1 }) => !kept.has(row));
  for (const line of lone) if (kept.has(line.row)) sheet.note(line, undefined, kept.get(line.row) ?? '');
}

/** Keeps a section's head with its first row, where no field took it: a scene's heading beside a column of its numbers. */
export function keepSections(sheet: Worksheet): void {
  for (const [at, line] of sheet.kind === 'budget' ? [] : sheet.lines.entries()) {
    const { section, values } = line;
    if (
      !section ||
      section === sheet.lines[at - 1]?.section ||
      marksADay(section) ||
      typeFromTitle(section, true) !== 'scene'
    )
      continue;
    const kept = new Set([...wordsOf(Object.values(values).join(' ')), 'scene', 'sc', 'continued']);
    if (wordsOf(section).some((word) => !kept.has(word) && !hasDigit(word))) addRemark(sheet, line, section);
  }
}
