import { HEADER_DEPTH, MAX_COLUMNS } from '../files/limits';
import type { Region, Table } from '../files/table';
import { headingCount, isHeadingWord } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { hasDigit, wordsOf } from '../sheets/words';
import { readTyped } from '../typed/read-typed';
import { clocksIn, contactsIn, hasName } from './facts';
import type { LooseRow } from './line';
import { wholeOf } from './regions';
import { loneText } from './sift-rows';
import { fitOf } from './table-kind';

const MAX_LABEL_WORDS = 4;

/** A table's rows, and the source's rows that they were made of. */
type Turned = [rows: string[][], used: LooseRow[]];

/** Only the first row has times, one over each column. */
function hasTimesAcross(lines: LooseRow[]): boolean {
  const [first = 0, ...others] = lines
    .slice(0, HEADER_DEPTH)
    .map(({ cells }) => cells.filter((cell) => isFigure(cell) && clocksIn(cell)[0]).length);
  return first > 2 && others.length > 0 && others.every((times) => times === 0);
}

/** Headings down the first column, and a record in each of the others. */
function fromColumns(lines: LooseRow[], kind: SheetKind): Turned | undefined {
  const used = lines.filter(({ cells }) => cells.filter(Boolean).length > 1);
  if (used.length > MAX_COLUMNS) return undefined;
  const { right } = wholeOf({ rows: used.map(({ cells }) => cells) });
  const rows = Array.from({ length: right + 1 }, (_, at) => used.map(({ cells }) => cells[at] ?? '')).filter((cells) =>
    cells.some(Boolean),
  );
  const [headings = [], ...records] = rows;
  if (kind === 'schedule' && hasTimesAcross(used)) return [rows.with(0, headings.with(0, 'Start')), used];
  const named = headingCount(headings, kind);
  const hasOtherHeadings = [...records, ...used.map(({ cells }) => cells)].some(
    (cells) => headingCount(cells, kind) >= named,
  );
  // A call sheet's particulars are no record, unless they are nearly all about one thing.
  if (named * (records[1] ? 2 : 1.3) < headings.filter(Boolean).length || hasOtherHeadings) return undefined;
  // The names often head the columns, beside an empty corner.
  if (!fits(rows, kind)) headings[0] ||= 'Name';
  return [rows, used];
}

/** A form that is filled in once for each record: "Name: Ida Moss", "Phone: 555 0101". */
function fromForms(lines: LooseRow[]): Turned | undefined {
  const fields = lines.flatMap((line) => {
    const [first = '', ...beside] = line.cells.filter(Boolean);
    const [label = '', ...rest] = first.split(':');
    const isField = beside.length < 2 && rest.length + beside.length > 0 && wordsOf(label).length <= MAX_LABEL_WORDS;
    return isField ? { line, label, value: [rest.join(':'), ...beside].join(' ').trim() } : [];
  });
  const labels = fields.map(({ label }) => label);
  const start = labels
    .slice(0, MAX_COLUMNS)
    .findIndex((label, at) => isHeadingWord(label) && labels.includes(label, at + 1));
  const [own, headings] = [fields.slice(start), [...new Set(labels.slice(start))]];
  const between = lines.filter(({ row }) => row >= (own[0]?.line.row ?? 0) && row <= (own.at(-1)?.line.row ?? 0));
  if (start < 0 || between.length > own.length || headings.length * 1.5 > own.length || headings.length > MAX_COLUMNS)
    return undefined;
  const rows = [headings];
  for (const { label, value } of own) {
    if (label === headings[0]) rows.push(headings.map(() => ''));
    const [cells = [], at] = [rows.at(-1), headings.indexOf(label)];
    cells[at] = [cells[at], value].filter(Boolean).join('\n');
  }
  return [rows, between];
}

const fits = (rows: string[][], kind: SheetKind): boolean => fitOf({ rows }, wholeOf({ rows }), kind) > 1;

/** A sheet whose records do not run across its rows, as a table in which they do. */
export function readTurned(
  source: Table,
  kind: SheetKind,
): { table: Table; region: Region; loose: LooseRow[] } | undefined {
  const lines = source.rows.flatMap((cells, row) => (cells.some(Boolean) ? { row, cells } : []));
  const [rows, used] =
    [fromColumns(lines, kind), fromForms(lines)].find(
      (found) => found && (fits(found[0], kind) || (kind === 'schedule' && hasTimesAcross(found[1]))),
    ) ?? [];
  if (!rows || !used) return undefined;
  const region = { ...wholeOf(source), top: used[0]?.row ?? 0, bottom: used.at(-1)?.row ?? 0 };
  const taken = new Set(used);
  return {
    table: { name: source.name, numbers: source.numbers, rows },
    region,
    loose: lines.filter((line) => !taken.has(line)),
  };
}

/** People's cards may stand side by side, each down its own column. This gives their lines one card after another. */
export function readCardGrid(source: Table): { table: Table; region: Region; loose: LooseRow[] } | undefined {
  const lines = source.rows.flatMap((cells, row) => (cells.some(Boolean) ? { row, cells } : []));
  const isContacts = ({ cells }: LooseRow): boolean => cells.every((cell) => !cell || contactsIn(cell)[0]);
  const grid = lines.filter((line) => !loneText(line));
  const isStacked = (cell: string): boolean => !cell || cell.includes('\n') || !hasName(cell);
  if (grid.length > HEADER_DEPTH || !grid.some((line) => isContacts(line) && line.cells.every(isStacked)))
    return undefined;

  if (grid.filter(isContacts).length * 6 < grid.length) return undefined;
  const top = grid[0]?.row ?? 0;
  const used = lines.filter(
    ({ row }) => row >= top && row <= Math.max(grid.at(-1)?.row ?? 0, lines.findLast(isContacts)?.row ?? 0),
  );
  const bands: LooseRow[][] = [[]];
  for (const line of used) {
    const opensCard = !line.cells.some(hasDigit) || line.cells.some((cell) => cell.includes('\n'));
    if (opensCard && (!isContacts(line) || line.cells.some(hasName)) && bands.at(-1)?.some(isContacts)) bands.push([]);
    bands.at(-1)?.push(line);
  }
  const columns = [...Array(wholeOf(source).right + 1).keys()];
  const cards = bands.flatMap((band) => columns.map((at) => band.flatMap(({ cells }) => cells[at] || []).join('\n')));
  const table = readTyped(cards.filter(Boolean).join('\n\n'), 'crew');
  const region = { ...wholeOf(source), top, bottom: used.at(-1)?.row ?? 0 };
  return (
    table?.typed && {
      table: { ...table, name: source.name, typed: { ...table.typed, lines: undefined } },
      region,
      loose: lines.filter((line) => !used.includes(line)),
    }
  );
}
