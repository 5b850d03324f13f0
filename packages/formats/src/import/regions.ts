import { parseClock } from '@shootday/core';
import type { Region, Table } from '../files/table';
import { headingCount, headsField, holdsData, isHeaderOfAnyKind, isHeadingWord, KINDS } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { isParticular, namesAThirdParty } from '../sheets/trade-words';
import { hasDigit, mentions } from '../sheets/words';
import { clocksIn, contactsIn, hasStreet, isName } from './facts';
import { couldHold } from './guess-columns';
import { headsFigures, isLabelledRow, isTwoTier, opensWithHeadings, sectionsOfRepeat } from './header';
import { kindOfTitle } from './list-heads';
import { figureColumns, isTelling, most } from './samples';
import { NAMED_TOTAL } from './sift-rows';
import { isTimeline, kindOf, listsCrew, opensNextDay } from './table-kind';

/** How many rows are enough to tell a table's shape. */
const SAMPLE_ROWS = 20;

const textsOf = (cells: readonly string[] = []): string[] => [...new Set(cells)].filter(Boolean);
const keyOf = (cells: readonly string[] = []): string => cells.join('\t').trimEnd().toLowerCase();
const isTime = (cell = ''): boolean => clocksIn(cell).length > 0 || (cell.length > 3 && Boolean(parseClock(cell)));
const isWords = (cell = ''): boolean => isTelling(cell) && !isFigure(cell);

export function wholeOf({ rows }: Table): Region {
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.findLastIndex(Boolean) + 1), 1);
  return { top: 0, bottom: rows.length - 1, left: 0, right: width - 1 };
}

/** The table with all that is outside a region made blank, so that its rows and columns keep their numbers. */
export function cropped(table: Table, region: Region): Table {
  const { top, bottom, left, right } = region;
  const rows = table.rows.map((cells, row) =>
    row < top || row > bottom ? [] : cells.slice(0, right + 1).fill('', 0, left),
  );
  return { ...table, rows, region };
}

const rowsOf = ({ rows }: Table, { top, bottom, left, right }: Region, limit = Infinity): string[][] =>
  rows.slice(top, Math.min(bottom + 1, top + limit)).map((cells) => cells.slice(left, right + 1));

/** The rows of several cells from here to the next blank row. */
function blockAt(rows: string[][], at: number): string[][] {
  const next = [...rows.slice(at, at + SAMPLE_ROWS), []];
  return next
    .slice(
      0,
      next.findIndex((cells) => !cells.some(Boolean)),
    )
    .filter((cells) => textsOf(cells).length > 1);
}

/** Words over figures, in a column that held only words until here. */
function changesShape(rows: string[][], at: number): boolean {
  const below = blockAt(rows, at + 1).slice(0, 2);
  const above = rows
    .slice(Math.max(0, at - 4), at)
    .filter((cells) => textsOf(cells).length > 1)
    .slice(-2);
  const turnsToFigures = (cell: string, column: number): boolean =>
    Boolean(cell) &&
    below.every((cells) => isFigure(cells[column] ?? '')) &&
    above.every((cells) => isWords(cells[column]));
  return (
    below.length > 1 &&
    above.length > 1 &&
    above.every(holdsData) &&
    Boolean(rows[at]?.some(turnsToFigures)) &&
    headsFigures(rows[at] ?? [], below)
  );
}

/** Amid a table's rows it takes plain headings to start another. After a gap or a title, the layout may show it. */
function isHeaderAt(rows: string[][], at: number, isInTable: boolean): boolean {
  const cells = rows[at] ?? [];
  const texts = textsOf(cells);
  if (texts.length < 2 || holdsData(texts)) return false;
  if (changesShape(rows, at)) return true;
  if (!texts.some(isHeadingWord)) return false;
  const figures = isInTable
    ? figureColumns(blockAt(rows, at + 1).filter(([first = ''], place) => place === 0 || !NAMED_TOTAL.test(first)))
    : [];
  // "Location, Parking" is a cost with no amount yet, if the amounts below it would have no heading.
  if (figures.length > 0 && figures.every((column) => column > 0 && !cells[column])) return false;
  if (isInTable && textsOf(rows[at - 1]).length > 1) return texts.length > 2 && isHeaderOfAnyKind(cells, 0.7);
  if (!isInTable && opensWithHeadings(cells)) return true;
  const runs = cells.join('\t').split('\t\t');
  if (isHeaderOfAnyKind(cells) || runs.some((run) => isHeaderOfAnyKind(run.split('\t')))) return true;
  return (
    figures.length > 0 &&
    (!isParticular(texts[0] ?? '') || texts.filter(isHeadingWord).length > 1) &&
    figures.every((column) => isWords(cells[column]))
  );
}

/** Whether rows below a gap are no part of the table above: its words and figures change places, or the labels differ. */
function isForeign(block: string[][], above: string[][]): boolean {
  if (listsCrew(block) && !above.some((cells) => cells.some(isName))) return true;
  const figures = figureColumns(above);
  const labels = block.map((cells) => textsOf(cells)[0] ?? '');
  const isOfWords = (column: number): boolean =>
    !above.some((cells) => hasDigit(cells[column] ?? '')) && above.some((cells) => isWords(cells[column]));
  const isOfFigures = (column: number): boolean =>
    block.filter(({ [column]: cell = '' }) => isTime(cell) || contactsIn(cell)[0]).length > 1;
  if (figureColumns(block).some((column) => isOfWords(column) && isOfFigures(column))) return true;
  if (block.length < 2 || block.some((cells) => figures.some((column) => isFigure(cells[column] ?? '')))) return false;
  return (
    most(labels, (label) => isParticular(label)) || block.every((cells) => figures.some((at) => isWords(cells[at])))
  );
}

/** Tables with no headings are told apart by where their figures stand. */
function differInShape(block: string[][], above: string[][]): boolean {
  if (block.length < 2 || above.length < 2) return false;
  const [own, others] = [figureColumns(block), figureColumns(above)];
  return own.length > 0 && !own.some((column) => others.includes(column));
}

/** A table starts at the upper tier of its headings, or at the title over them. */
function startOf(rows: string[][], headerAt: number): number {
  if (KINDS.some((kind) => isTwoTier(rows[headerAt - 1] ?? [], rows[headerAt] ?? [], kind))) return headerAt - 1;
  const above = headerAt - (rows[headerAt - 1]?.some(Boolean) ? 1 : 2);
  const [title, more] = textsOf(rows[above]);
  return title && !more && !hasStreet(title) ? above : headerAt;
}

function halves(region: Region, column: number, bottom: number): [Region, Region] {
  return [
    { ...region, bottom, right: region.left + column - 1 },
    { ...region, bottom, left: region.left + column },
  ];
}

const namesClients = mentions('client');

/** The columns under "Agent" belong to the person beside them. Clients, or people with roles of their own, are another list. */
function hasThirdPartyColumns(rows: string[][], headerAt: number): boolean {
  const headsRoles = (heading: string, index: number): boolean =>
    rows[headerAt]?.indexOf(heading) !== index && headsField(heading, 'crew', 'role');
  const banners = rows[headerAt - 1]?.slice(1) ?? [];
  return banners.some((text) => namesAThirdParty(text) && !namesClients(text)) && !rows[headerAt]?.some(headsRoles);
}

/** "Role, Name, Role, Name" is one list in two columns. */
function asTwins(region: Region, rows: string[][], headerAt: number): [Region, Region] | undefined {
  const cells = rows[headerAt] ?? [];
  const columns = cells.flatMap((cell, column) => (cell ? column : []));
  const filled = cells.filter(Boolean);
  // Each list's first heading may be its own department.
  const period = filled.indexOf(filled[1] ?? '', 2) - 1;
  const differs = (text: string, at: number): boolean =>
    text !== filled[at % period] && (at % period > 0 || (isHeadingWord(text) && period < 3));
  if (period < 2 || filled.length % period > 0 || filled.some(differs) || namesAThirdParty(filled[period] ?? ''))
    return undefined;
  const end = rows.findIndex(
    (other, at) =>
      at > headerAt && (opensNextDay(other) || (keyOf(other) !== keyOf(cells) && isHeaderAt(rows, at, true))),
  );
  const height = end < 0 ? rows.length : Math.max(headerAt + 1, startOf(rows, end));
  return halves(region, columns[period] ?? 0, region.top + height - 1);
}

/** A blank column parts two tables, and not the columns of one, where each side has headings that stand alone. */
function atGutter(
  table: Table,
  region: Region,
  rows: string[][],
  headerAt: number,
  asked: SheetKind,
): [Region, Region] | undefined {
  const header = rows[headerAt] ?? [];
  for (let column = 2; column < region.right - region.left - 1; column++) {
    const crossed = rows.findIndex((cells, at) => at >= headerAt && cells[column]);
    if (crossed >= 0 && crossed <= headerAt + 1) continue;
    const height = crossed < 0 ? rows.length : Math.max(headerAt + 1, startOf(rows, crossed));
    const sides = halves(region, column + 1, region.top + height - 1);
    const samples = sides.map((side) => rowsOf(table, side, SAMPLE_ROWS));
    if (!samples[1]?.some(([cell]) => cell)) continue;
    const [left, right] = [textsOf(header.slice(0, column)), textsOf(header.slice(column))];
    if (right.length > 1 && namesAThirdParty(right[0] ?? '')) continue;
    if (left.some((text) => right.includes(text)) && isWords(rows[headerAt + 1]?.[column + 1])) return sides;

    const [leftAt = -1, rightAt = -1] = samples.map((sample) => sample.findIndex((cells) => isHeaderOfAnyKind(cells)));
    const kinds = leftAt < 0 || rightAt < 0 ? [] : sides.flatMap((side) => kindOf(table, side, asked) ?? []);
    const repeatsAField = (kind: SheetKind): boolean =>
      headingCount(header, kind) < headingCount(left, kind) + headingCount(right, kind);
    if (
      kinds.length === 2 &&
      (leftAt !== rightAt || (kinds[0] === 'crew' && kinds[1] === 'schedule') || kinds.some(repeatsAField))
    )
      return sides;
  }
  return undefined;
}

/** Lists with no headings stand side by side where two runs of columns have one shape. */
export function sideBySide(table: Table, region: Region): Region[] {
  const rows = rowsOf(table, region).filter((cells) => textsOf(cells).length > 1);
  const isFilled = (column: number): boolean => rows.some((cells) => cells[column]);
  const columns = [...Array(region.right - region.left + 1).keys()];
  const first = columns.findIndex(isFilled);
  const looks = columns.filter(isFilled).map((column) => couldHold({ rows }, -1, column).join());
  const half = looks.length / 2;
  const repeats = half > 1 && looks.every((look, at) => look === looks[at % half]);
  if (repeats && half > 2 && listsCrew(rows)) return halves(region, columns.filter(isFilled)[half] ?? 0, region.bottom);
  const second = columns.findIndex(
    (column) => column > first && isFilled(column) && (!isFilled(column - 1) || (repeats && column === first + half)),
  );
  const figures = figureColumns(rows);
  const shapeFrom = (start: number): string =>
    figures.flatMap((column) => (column >= start && column < start + second - first ? column - start : [])).join();
  const hasWords = rows.some((cells) => cells.slice(second).some(isWords));
  if (second < 0 || !hasWords || !shapeFrom(first) || shapeFrom(first) !== shapeFrom(second)) return [region];
  const [left, right] = halves(region, second, region.bottom);
  return [left, ...sideBySide(table, right)];
}

/** "Locations" is also a department of a crew, and "Crew" a section of a budget. */
function opensAnother(cells: string[] | undefined, asked: SheetKind, isInTable: boolean): boolean {
  if (asked !== 'schedule' && opensNextDay(cells)) return true;
  const kind = kindOfTitle(cells);
  return kind === 'schedule' || (Boolean(kind) && !isInTable && ['schedule', 'locations'].includes(asked));
}

/** Below people, any title opens a timeline, if times follow it and none came just before. */
function opensTimeline(rows: string[][], at: number, asked: SheetKind): boolean {
  if (textsOf(rows[at]).length !== 1) return false;
  const above = rows.slice(Math.max(0, at - SAMPLE_ROWS), at);
  if (above.slice(-4).some((cells) => isTime(textsOf(cells)[0])) || (asked !== 'crew' && !listsCrew(above)))
    return false;
  return isTimeline([rows[at] ?? [], ...blockAt(rows, rows[at + 1]?.some(Boolean) ? at + 1 : at + 2)]);
}

/** Splits a sheet into its tables and the text between them, by headings and by blank rows and columns. */
export function findRegions(table: Table, asked: SheetKind, region = wholeOf(table)): Region[] {
  const rows = rowsOf(table, region);
  const regions: Region[] = [];
  let start = 0;
  let headerAt: number | undefined;
  function closeBefore(end: number): void {
    const filled = rows.slice(start, end).flatMap((cells, at) => (cells.some(Boolean) ? region.top + start + at : []));
    const [top, bottom] = [filled[0], filled.at(-1)];
    if (top !== undefined && bottom !== undefined) regions.push({ ...region, top, bottom });
    [start, headerAt] = [Math.max(start, end), undefined];
  }

  for (let at = 0; at < rows.length; at++) {
    if (isHeaderAt(rows, at, headerAt !== undefined)) {
      if (headerAt !== undefined && keyOf(rows[at]) === keyOf(rows[headerAt])) continue;
      // A budget's last totals count all of its sections.
      if (asked === 'budget' && sectionsOfRepeat(rows[headerAt ?? -1], rows[at])) continue;
      // Under "Crew" and "Talent", only the lower tier of headings shows that there are two lists.
      if (headerAt !== at - 1) closeBefore(startOf(rows, at));
      const [rest, below] = [{ ...region, top: region.top + start }, rows.slice(start)];
      const sides = hasThirdPartyColumns(rows, at)
        ? undefined
        : (asTwins(rest, below, at - start) ?? atGutter(table, rest, below, at - start, asked));
      if (sides) {
        regions.push(...sides.flatMap((side) => findRegions(table, asked, side)));
        at = sides[0].bottom - region.top;
        [start, headerAt] = [at + 1, undefined];
      } else headerAt ??= at;
    } else if (opensAnother(rows[at], asked, headerAt !== undefined) || opensTimeline(rows, at, asked)) {
      closeBefore(at);
    } else if (headerAt !== undefined && !rows[at - 1]?.some(Boolean)) {
      const above = rows.slice(headerAt + 1, Math.min(at, headerAt + SAMPLE_ROWS));
      if (above.some((cells) => textsOf(cells).length > 1) && isForeign(blockAt(rows, at), above)) {
        const top = startOf(rows, at);
        closeBefore(rows[top - 1]?.some(Boolean) ? at : top);
      }
    } else if (headerAt === undefined && textsOf(rows[at]).length > 1 && textsOf(rows[at - 1]).length < 2) {
      const above = rows.slice(Math.max(start, at - SAMPLE_ROWS), at).filter((cells) => textsOf(cells).length > 1);
      const top = startOf(rows, at);
      const last = rows.lastIndexOf(above.at(-1) ?? [], above.length > 0 ? at : 0);
      // A row of words that stands alone may be this table's own headings.
      const isHeaded =
        textsOf(rows[last - 1]).length < 2 && ![holdsData, isLabelledRow].some((is) => is(rows[last] ?? []));
      const areLabelled = (block: string[][]): boolean => block.some((cells) => textsOf(cells)[0]?.endsWith(':'));
      const isAnother =
        above.some(isLabelledRow) ||
        (areLabelled(above) && !areLabelled(blockAt(rows, at))) ||
        differInShape(blockAt(rows, at), above);
      if (isAnother && !isHeaded && !rows[top - 1]?.some(Boolean)) closeBefore(top);
    }
  }
  closeBefore(rows.length);
  return regions;
}
