import { columnLetters } from '../files/table';
import { SHEETS } from '../sheets/sheets';
import type { LooseRow } from './line';
import { samplesBelow } from './samples';
import type { Worksheet } from './worksheet';

const MAX_LISTED = 4;
const MAX_QUOTE_LENGTH = 50;
const MAX_FIELDS_SHOWN = 7;

export const textOfRow = ({ cells }: Pick<LooseRow, 'cells'>): string =>
  [...new Set(cells)].filter(Boolean).join(' - ').replaceAll('\n', ' ');

export const quoted = (text: string, limit = MAX_QUOTE_LENGTH): string =>
  `“${(text.length > limit ? `${text.slice(0, limit)}…` : text).replaceAll('\n', ' / ')}”`;

export const listed = <T>(all: readonly T[], describe: (each: T) => string, limit = MAX_LISTED): string =>
  all
    .slice(0, limit)
    .map((each) => describe(each))
    .join('; ') + (all.length > limit ? `; and ${all.length - limit} more` : '');

export const quoteRows = (lines: readonly LooseRow[]): string =>
  listed(lines, (line) => `row ${line.row + 1}, ${quoted(textOfRow(line))}`);

export const nameOf = ({ headings }: Worksheet, index: number): string =>
  headings[index]?.replaceAll('\n', ' ') || `column ${columnLetters(index)}`;

export const titleOf = ({ kind }: Worksheet, field = ''): string | undefined =>
  SHEETS[kind].find((column) => column.field === field)?.title;

/** A column's name, and one of its cells: if there is one, a cell that `shows` what is meant. */
export function quoteColumn(sheet: Worksheet, index: number, shows: (text: string) => unknown = Boolean): string {
  const texts = samplesBelow(sheet.table, sheet.headerRow, index);
  const example = texts.find(shows) ?? texts[0];
  return nameOf(sheet, index) + (example ? ` (${quoted(example)})` : '');
}

/** Name “Ida Moss”, Role “DP”. */
export function quoteFields(sheet: Worksheet, fields: [field: string | undefined, text: unknown][]): string {
  // A typed budget's lines are items, and its heads give their categories.
  const title = (field?: string): string | undefined =>
    sheet.kind === 'budget' && sheet.table.typed && field === 'name' ? 'Item' : titleOf(sheet, field);
  return fields
    .flatMap(([field, text]) => (text && title(field) ? `${title(field)} ${quoted(String(text))}` : []))
    .slice(0, MAX_FIELDS_SHOWN)
    .join(', ');
}

export const quoteCells = (sheet: Worksheet, { cells }: LooseRow): string =>
  quoteFields(
    sheet,
    sheet.mapping.map((field, index) => [field, cells[index]]),
  );
