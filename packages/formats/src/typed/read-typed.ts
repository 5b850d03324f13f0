import { checkExtent, HEADER_DEPTH, MAX_ROWS } from '../files/limits';
import type { Table } from '../files/table';
import { headingCount } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { readTypedBudget } from './budget';
import { onePersonALine, readTypedCrew } from './crew';
import { DASH, type TypedLine, typedLine } from './lines';
import { readTypedLocations } from './locations';
import { readOneLiner } from './one-liner';
import { readTypedSchedule } from './schedule';
import { readTypedShots } from './shots';

const READERS: Partial<Record<SheetKind, (lines: TypedLine[]) => Table | undefined>> = {
  budget: readTypedBudget,
  crew: readTypedCrew,
  locations: readTypedLocations,
  schedule: readTypedSchedule,
  shots: readTypedShots,
};

const MAX_LINE_LENGTH = 1000;
/** Blank ones included. */
const MAX_LINES = 3 * MAX_ROWS;
/** People put a space after a comma, and programs do not. A word processor puts a tab after each bullet. */
const SEPARATOR = /(?<!^\s*(?:[^\p{L}\d]|\d+[.)])?)\t|[;|]|,(?! |\d{3}\b|$)|\D,\d|",/u;

function namesColumns(line: string, separator: RegExp, kind: SheetKind): boolean {
  const cells = line.split(separator).map((cell) => cell.trim());
  return !/\d\d|@/.test(line) && headingCount(cells, kind) >= Math.max(2, cells.filter(Boolean).length / 2);
}

/** A list as it is typed in a mail or a note, as cells. Text that is a table gives nothing. */
export function readTyped(text: string, kind: SheetKind): Table | undefined {
  const prose = kind === 'crew' ? onePersonALine(text) : text;
  const top = prose.split('\n', HEADER_DEPTH).filter((line) => line.trim());
  if (top.some(({ length }) => length > MAX_LINE_LENGTH)) return undefined;
  if (top.filter((line) => SEPARATOR.test(line)).length * 2 > top.length) return undefined;
  if (top.some((line) => line.includes(',"') || namesColumns(line, /[\t,;|]/, kind))) return undefined;

  const written = prose.trimEnd().split('\n');
  checkExtent(written.filter(Boolean).length - HEADER_DEPTH);
  if (written.length > MAX_LINES || written.some(({ length }) => length > MAX_LINE_LENGTH)) return undefined;
  const oneLiner = (kind === 'schedule' || kind === 'script') && readOneLiner(written);
  if (oneLiner) return oneLiner;
  const lines = written.map(typedLine);
  const separator = [DASH, / {2,}/].find((each) => namesColumns(top[0] ?? '', each, kind));
  return separator ? { rows: lines.map((line) => line.text.split(separator)) } : READERS[kind]?.(lines);
}
