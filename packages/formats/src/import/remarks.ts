import { sortBy } from '@shootday/core';
import { typeFromTitle } from '../sheets/choice-cells';
import { SHEETS } from '../sheets/sheets';
import { hasDigit, hasLetter, wordsOf } from '../sheets/words';
import { marksADay } from './kinds/schedule-days';
import type { Line, LooseRow } from './line';
import { rewrite } from './line';
import { kindOfTitle } from './list-heads';
import { isPrivate } from './private-details';
import { listed, quoted } from './quoting';
import { isSentence, loneText, REMARK } from './sift-rows';
import type { KindRules, Worksheet } from './worksheet';

const FIELDS: Partial<Record<Worksheet['kind'], [field: string, limit: number]>> = {
  crew: ['notes', 5000],
  schedule: ['notes', 5000],
  shots: ['notes', 5000],
  locations: ['notes', 5000],
  budget: ['description', 500],
};
/** A list with more is not read right, and is asked about. */
const MAX_LONE_TEXTS = 500;
const MAX_BRIEF_WORDS = 2;

export const lineAbove = ({ lines }: Worksheet, { row }: LooseRow): Line | undefined =>
  lines.findLast((line) => line.row < row);

/** It says whether the row can hold the remark. A wrap has no notes. */
export function addRemark({ kind }: Worksheet, { values }: Line, remark: string): boolean {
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
      rewrite(line, index, cell.replaceAll('-ish', '').replaceAll('ish', '').trim());
    }
}

/** Keeps the lone texts among the rows: a remark with the row above it, and a schedule's head with the row below. */
export function keepLoneTexts(sheet: Worksheet, { worthOf }: KindRules): void {
  const { kind, lines, table } = sheet;
  const [first, last] = [lines[0]?.row ?? Infinity, lines.at(-1)?.row ?? 0];
  // The last row's details are set in under it.
  let end = last;
  while ((table.rows[end + 1] ?? []).findIndex(Boolean) > Math.max(0, sheet.mapping.findIndex(Boolean)) && !table.typed)
    end++;
  const lone = sortBy(sheet.dropped, ({ row }) => row).filter((line) => {
    const text = loneText(line) ?? '';
    const isUsed = (line.section && text.includes(line.section)) || marksADay(text) || wordsOf(text)[0] === 'page';
    return FIELDS[kind] && hasLetter(text) && !isUsed && line.row <= Math.max(end, last + 1);
  });
  const isRemark = (text = ''): boolean => REMARK.test(text) || isSentence(text);
  const isBrief = (text = ''): boolean => wordsOf(text).length <= MAX_BRIEF_WORDS && !hasDigit(text);
  // Between a timeline's date and its first row, a few words are a head, and so are those like them.
  const opensWithHead =
    marksADay(
      table.rows
        .slice(0, first - 1)
        .flat()
        .findLast(Boolean) ?? '',
    ) && lone.some((line) => line.row === first - 1 && isBrief(loneText(line)) && !kindOfTitle(line.cells));
  const isHead = (line: Line): boolean =>
    kind === 'schedule' &&
    line.row < last &&
    !isRemark(loneText(line)) &&
    (!worthOf?.(line, 'within', sheet) || (opensWithHead && isBrief(loneText(line))));
  const hasHeads = lone.some((line) => line.row > first && isHead(line));

  const kept = new Map<number, string>();
  for (const line of lone.slice(0, MAX_LONE_TEXTS)) {
    const [text = '', worth] = [loneText(line), worthOf?.(line, 'within', sheet)];
    const heads = hasHeads && isHead(line);
    // A greeting opens or closes a list, and a time or a name may be a row of its own.
    const isAmid = line.row > first && (line.row <= end || REMARK.test(text) || worth);
    const isDetail = kind === 'schedule' && line.row <= end;
    if (!heads && !(isAmid && (isDetail || (isRemark(text) && (!worth || worth === 'a title'))))) continue;
    const [above, below] = [lineAbove(sheet, line), lines.find(({ row }) => row > line.row)];
    const isParted = (from = 0, to = 0): boolean =>
      table.rows.slice(from + 1, to).some((cells, at) => cells.some(Boolean) && !kept.has(from + 1 + at));
    if (heads && line.row < first && isParted(line.row, first)) continue;
    const home = heads || isParted(above?.row, line.row) ? below : above;
    if (!home) continue;
    if (sheet.isUndone('remarks') || addRemark(sheet, home, text))
      kept.set(line.row, `${quoted(text)} with row ${home.row + 1}`);
    else line.isStray ||= line.row < last && !heads;
  }
  sheet.dropped = sheet.dropped.filter(({ row }) => !kept.has(row));
  sheet.problems = sheet.problems.filter(({ row = -1 }) => !kept.has(row));
  const rows = Object.fromEntries([...kept.keys()].map((row) => [row, true]));
  const [these, them] = kept.size > 1 ? ['These lines are kept as notes', 'them'] : ['A line is kept as a note', 'it'];
  if (kept.size > 0)
    sheet.assume('remarks', `${these}: ${listed([...kept.values()], String)}.`, `Leave ${them} out`, [
      { label: `Import ${them} as ${kept.size > 1 ? 'rows' : 'a row'}`, rows },
    ]);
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
    const kept = new Set([...wordsOf(Object.values(values).join(' ')), 'scene', 'sc', 'continued', 'call']);
    if (wordsOf(section).some((word) => !kept.has(word) && !hasDigit(word))) addRemark(sheet, line, section);
  }
}
