import { count, groupBy, sortBy } from '@shootday/core';
import { SHEETS } from '../sheets/sheets';
import { isShouted, squash } from '../sheets/text-cells';
import { hasLetter, wordsOf } from '../sheets/words';
import { DASH } from '../typed/lines';
import { clocksIn, contactsIn } from './facts';
import { type Answer, questionsIn } from './reading';
import { nameOf, titleOf } from './review-columns';
import { loneText, REMARK } from './sift-rows';
import { passingOver, type UnreadColumn, unreadColumns } from './unread-columns';
import type { KindRules, Line, LooseRow, Worksheet } from './worksheet';

const AS_NOTES = 'as notes';
const MAX_QUOTED = 3;
const MAX_NAMED = 8;
const MAX_HEAD_WORDS = 5;
const MAX_QUOTE_LENGTH = 50;

export const textOfRow = ({ cells }: LooseRow): string =>
  [...new Set(cells)].filter(Boolean).join(' - ').replaceAll('\n', ' ');

function quote(line: LooseRow): string {
  const text = textOfRow(line);
  return `row ${line.row + 1}, “${text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text}”`;
}

const listed = <T>(all: readonly T[], describe: (each: T) => string, limit: number): string =>
  all.slice(0, limit).map(describe).join('; ') + (all.length > limit ? '; and more' : '');

export const quoteRows = (lines: readonly LooseRow[]): string => listed(lines, quote, MAX_QUOTED);

/** Whether a dropped row stands among the imported ones, and has words that do not look like a heading. */
export function interrupts({ row, cells }: LooseRow, { lines, table, mapping, heads }: Worksheet): boolean {
  const [text = '', ...more] = new Set(cells.filter(Boolean));
  if (row < (lines[0]?.row ?? Infinity) || row > (lines.at(-1)?.row ?? 0) + 1 || REMARK.test(text)) return false;
  if (more.length > 0) return [text, ...more].some((cell) => hasLetter(cell) && cell.length > 5);
  const isSetIn = (table.indents?.[row] ?? 0) > (table.indents?.[row - 1] ?? 0);
  const isSetOff =
    !table.rows[row - 1]?.some(Boolean) || (cells.indexOf(text) <= mapping.findIndex(Boolean) && !isSetIn);
  const isShort = wordsOf(text).length <= MAX_HEAD_WORDS && !DASH.test(text);
  return hasLetter(text) && !(heads.has(text) || isShouted(text) || text.endsWith(':') || (isSetOff && isShort));
}

function doubtfulRows(sheet: Worksheet, { worthOf }: KindRules): (LooseRow & { worth: string; isInside: boolean })[] {
  const { headerRow, dropped } = sheet;
  const inside = new Set<LooseRow>(dropped);
  return sortBy([...sheet.rowsOutside(), ...dropped], ({ row }) => row).flatMap((line) => {
    const isInside = inside.has(line);
    const worth =
      worthOf?.(line, isInside ? 'within' : line.row < headerRow ? 'above' : 'below', sheet) ||
      (line.isStray && 'other text');
    return worth ? { ...line, worth, isInside } : [];
  });
}

/** The contacts and times that an imported row's cells hold, and its values do not. */
function cutFromCells(sheet: Worksheet): LooseRow[] {
  const { kind, mapping, lines, table } = sheet;
  if (table.holds || sheet.isConfirmed('cut')) return [];
  const asked = new Set(questionsIn(sheet).map(({ row }) => row));
  // A schedule's second time is its end.
  const clocks = SHEETS[kind].flatMap(({ field, type }) => (type.look === 'clock' && kind !== 'schedule' ? field : []));
  return [...groupBy(lines, ({ row }) => row)].flatMap(([row, made]) => {
    const kept = made.flatMap(({ values: { otherPhone: _, ...values } }) => Object.values(values));
    const isKept = (contact: string): boolean => squash(kept.join()).includes(squash(contact));
    const cells = (made[0]?.cells ?? []).flatMap((cell, index) => {
      const field = mapping[index];
      if (!field || cell.length < 7 || kept.includes(cell)) return [];
      if (clocks.includes(field)) return clocksIn(cell).slice(1);
      return kind === 'crew' && field !== 'birthDate' ? contactsIn(cell).filter((contact) => !isKept(contact)) : [];
    });
    return cells.length > 0 && !asked.has(row) ? { row, cells } : [];
  });
}

export const lineAbove = ({ lines }: Worksheet, { row }: LooseRow): Line | undefined =>
  lines.findLast((line) => line.row < row);

function describeColumn(sheet: Worksheet, { index, worth, field }: UnreadColumn): string {
  return `${nameOf(sheet, index)}, which has ${worth}${field ? ` and can go into ${titleOf(sheet, field)}` : ''}`;
}

/**
 * Accounts for the source. Each time, name, contact or amount in it is imported, or else it is named in one question,
 * whether its row, its column or only its part of a cell was left out.
 */
export function askAboutLeftOut(sheet: Worksheet, rules: KindRules): void {
  const below = sheet.options.loose?.filter(({ row }) => row >= sheet.headerRow) ?? [];
  if (below[0])
    sheet.aboutFile('note', `Left out: ${count(below.length, 'row')} outside the table, from ${quote(below[0])}.`);

  for (const remark of sheet.isConfirmed(AS_NOTES) ? doubtfulRows(sheet, rules) : []) {
    const { values } = (remark.isInside && lineAbove(sheet, remark)) || {};
    if (values) values.notes = [values.notes, textOfRow(remark)].filter(Boolean).join('\n');
  }

  const rows = sheet.isConfirmed('left out') ? [] : doubtfulRows(sheet, rules);
  const columns = unreadColumns(sheet);
  const cut = cutFromCells(sheet);
  const total = rows.length + columns.length + cut.length;
  if (total === 0) return;

  const are = ({ length }: unknown[]): string => (length > 1 ? 'are' : 'is');
  const message = [
    rows[0] &&
      `${count(rows.length, 'row')} that ${rows[1] ? 'have' : 'has'} ${[...new Set(rows.map(({ worth }) => worth))].join(' or ')} ${are(rows)} left out: ${quoteRows(rows)}.`,
    columns[0] &&
      `${count(columns.length, 'column')} ${are(columns)} left out: ${listed(columns, (column) => describeColumn(sheet, column), MAX_NAMED)}.`,
    cut[0] && `No field is free for ${quoteRows(cut)}.`,
  ];
  const them = total > 1 ? 'them' : 'it';
  const confirmed = passingOver(columns.map(({ index }) => index));
  if (rows[0]) confirmed['left out'] = true;
  if (cut[0]) confirmed.cut = true;
  const [inside, placed] = [rows.filter(({ isInside }) => isInside), columns.filter(({ field }) => field)];
  const importingColumns: Answer = {
    label: `Import ${placed
      .map(({ index }) => nameOf(sheet, index))
      .join(', ')
      .slice(0, MAX_QUOTE_LENGTH)}`,
    mapping: sheet.mapping.map((field, at) => field ?? placed.find(({ index }) => index === at)?.field),
    confirmed,
  };
  const importingRows: Answer = {
    label: `Import ${inside.length < rows.length ? 'those in the table' : inside[1] ? 'the rows' : 'the row'}`,
    rows: Object.fromEntries(inside.map(({ row }) => [row, true])),
    confirmed,
  };
  const some = [...(inside[0] ? [importingRows] : []), ...(placed[0] ? [importingColumns] : [])];
  const all = {
    ...some[0],
    ...some[1],
    label: inside.length + placed.length === total ? `Import ${them}` : some[1] ? 'Import both' : '',
  };
  const answers = all.label ? [all, ...(some[1] ? some : [])] : some;
  const hasNotes = SHEETS[sheet.kind].some(({ field }) => field === 'notes');
  if (hasNotes && inside.some((line) => loneText(line) && lineAbove(sheet, line)))
    answers.push({ label: 'Add to the notes above', confirmed: { ...confirmed, [AS_NOTES]: true } });
  sheet.askToCheck(message.filter(Boolean).join(' '), [...answers, { label: `Leave ${them} out`, confirmed }]);
}
