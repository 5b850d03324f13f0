import { fold, sortBy, sum } from '@shootday/core';
import { HEADER_DEPTH } from '../files/limits';
import type { Region, Table } from '../files/table';
import { headingCount, headsField, holdsData, KINDS } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { hasDigit, mentions } from '../sheets/words';
import { asTypedLines } from './document-lines';
import { clocksIn, hasStreet, SIGNS } from './facts';
import { guessColumns } from './guess-columns';
import { findHeaderRow, isLabelledRow } from './header';
import { readKeyTimes } from './key-times';
import { isIncome } from './kinds/budget-sections';
import { readLabelled } from './labelled-lines';
import { labelOf } from './labels';
import { unreadLists } from './left-out';
import { likeliestSheets } from './likeliest-sheet';
import type { LooseRow } from './line';
import { headOver, kindOfTitle } from './list-heads';
import { areSectionsOfOne, belongsWith, mayBeAnotherDay } from './other-sheets';
import { cropped, findRegions, sideBySide, wholeOf } from './regions';
import { loneText } from './sift-rows';
import { readStrips } from './strips';
import { fitOf, kindOf, listsCrew, opensNextDay } from './table-kind';
import { timelineIn, withoutPeople } from './timeline';
import { readCardGrid, readTurned } from './turned';

/** One table of a file. */
export interface Part {
  kind: SheetKind;
  /** The sheet that it is on, by its place, and where on it. */
  sheet: number;
  region: Region;
  table: Table;
  /** Whether it is imported. Without this, a person must say. */
  taken?: boolean;
  /** That is only a guess. */
  isGuessed?: boolean;
  /** The sheet's rows that are in no part. Only the first part of each kind has them. */
  loose?: LooseRow[];
}

/** A sheet that falls into more is one table that was misjudged. */
const MAX_REGIONS = 200;
/** A second table of these may be tomorrow's, or the income, or the same costs in more detail. */
const ONE_AT_A_TIME: SheetKind[] = ['schedule', 'budget'];
const isKeyRole = mentions('director, producer, manager, coordinator, 1st ad, 2nd ad, dp, dop, photographer');

const listsIncome = ({ rows }: Table): boolean => rows.flat().filter(Boolean).slice(0, 2).some(isIncome);

function looseRows({ rows, indents }: Table, regions: Region[]): LooseRow[] {
  return regions.flatMap(({ top, bottom, left, right }) =>
    rows
      .slice(top, bottom + 1)
      .map((cells, at) => ({ row: top + at, cells: cells.slice(left, right + 1), indent: indents?.[top + at] }))
      .filter(({ cells }) => cells.some(Boolean)),
  );
}

/** The rows that are in no table, and the lone lines that stand over or under a table of another kind. */
function rowsAround(table: Table, unknown: Region[], parts: Part[], kind: SheetKind): LooseRow[] {
  const others = parts.flatMap((part) => (part.kind === kind ? [] : part.region));
  const lone = looseRows(table, others).filter((row) => loneText(row)?.includes(':') || hasStreet(loneText(row) ?? ''));
  return sortBy([...looseRows(table, unknown), ...lone], ({ row }) => row);
}

/** A label has one address under it or other labels, and a column's heading has several places. */
function listsAddresses(table: Table, region: Region): boolean {
  const rows = looseRows(table, [{ ...region, bottom: Math.min(region.bottom, region.top + HEADER_DEPTH) }]);
  const [headings = [], ...below] = rows.flatMap((row) => (loneText(row) ? [] : [row.cells]));
  const headsAddresses = (heading: string, index: number): boolean =>
    headsField(heading, 'locations', 'name', 'address') &&
    (below.filter((cells) => hasStreet(cells[index] ?? '')).length > 1 ||
      (below.length > 1 &&
        headings.filter(Boolean).length > 2 &&
        below.every(({ [index]: cell }) => cell && !labelOf(cell))));
  return !holdsData(headings) && !headings.some((heading) => clocksIn(heading)[0]) && headings.some(headsAddresses);
}

/** "Camera: Arri Alexa" is nobody, and a name that a table gives with another role may be one person or two. */
function areSurelyCrew({ rows }: Table, parts: Part[]): boolean {
  const listed = parts.flatMap(({ kind, table }) => (kind === 'crew' ? table.rows : []));
  return rows.every(
    ([name = '', role = '', ...details]) =>
      (isKeyRole(role) || details.slice(0, -1).some(Boolean)) &&
      listed.every((cells) => !cells.includes(name) || cells.map(fold).includes(fold(role))),
  );
}

/** How well a region's cells alone suit a kind: the columns that could be its fields, less twice those that could not. */
function fitOfCells(table: Table, { top, bottom, left, right }: Region, kind: SheetKind): number {
  const rows = table.rows.slice(top, bottom + 1).map((cells) => cells.slice(left, right + 1));
  const fields = guessColumns({ rows }, kind, -1, wholeOf({ rows }).right + 1);
  return sum(fields, (field) => (field ? 1 : -2));
}

/** "Client:, Acme, Job:, 2714" is labels with their values, and no list. */
function isLetterhead(table: Table, region: Region): boolean {
  const rows = looseRows(table, [region]).filter((row) => !loneText(row));
  return rows.length > 0 && rows.every(({ cells }) => cells.filter((cell) => cell.endsWith(':')).length > 1);
}

/** What is read where no table has this kind's headings: a typed list, key times, or the likeliest region. */
function lastResort(table: Table, regions: Region[], unknown: Region[], kind: SheetKind): [Table, used: Region[]] {
  const mayBeTable = (each: Region): boolean => unknown.includes(each) && each.bottom - each.top > 2;
  const hasUnheaded = unknown.some((each) => mayBeTable(each) && fitOfCells(table, each, kind) > 1);
  const signsIn = (each: Region): number =>
    looseRows(table, [each])
      .slice(0, HEADER_DEPTH)
      .filter(({ cells }) => SIGNS[kind]?.(cells.join('\t'))).length;
  // Vendors with their fees are people, and a budget too.
  const priced = kind === 'budget' && regions.find((each) => !unknown.includes(each) && fitOf(table, each, kind) > 1);
  if (priced) return [regions.length > 1 ? cropped(table, priced) : table, [priced]];
  const [region = wholeOf(table)] = sortBy(
    regions,
    (each) => Number(kindOfTitle(table.rows[each.top]) !== kind || !unknown.includes(each) || each.top === each.bottom),
    (each) => Number(signsIn(each) < 2 && isLetterhead(table, each)),
    // A quote's optional extras are fewer than its costs.
    (each) => (kind === 'budget' ? -signsIn(each) : 0),
    (each) => Number(signsIn(each) < 2 && fitOf(table, each, kind) <= 1 && fitOfCells(table, each, kind) <= 1),
    // A table of another kind is the last choice.
    (each) => Number(!unknown.includes(each) && hasUnheaded),
    (each) => (mayBeTable(each) ? 0 : 1) - Math.min(1.5, fitOf(table, each, kind)),
    (each) => (mayBeTable(each) ? -Math.max(0, fitOfCells(table, each, kind)) : 0),
    ({ top, bottom }) => top - bottom,
  );
  const likeliest = regions.length > 1 ? cropped(table, region) : table;
  const headings = likeliest.rows[findHeaderRow(likeliest, kind)] ?? [];
  const hasHeadings =
    unknown.includes(region) && headings.filter(Boolean).length > 1 && headingCount(headings, kind) > 0;
  const lines = looseRows(table, unknown);
  const typed = hasHeadings ? undefined : asTypedLines(table, kind === 'schedule' ? withoutPeople(lines) : lines, kind);
  const isOfAnotherKind =
    !unknown.includes(region) ||
    (!hasHeadings && fitOfCells(table, region, 'crew') > fitOfCells(table, region, kind) + 2);
  const keyTimes =
    kind === 'schedule' &&
    !typed &&
    isOfAnotherKind &&
    readKeyTimes(
      table,
      looseRows(
        table,
        unknown.filter((each) => each !== region),
      ),
    );
  if (keyTimes) return [keyTimes, []];
  return typed && (unknown.includes(region) || !typed.typed?.doubt) ? [typed, unknown] : [likeliest, [region]];
}

function partsOfSheet(table: Table, sheet: number, asked: SheetKind): Part[] {
  const whole = wholeOf(table);
  const turned =
    table.holds || table.typed
      ? undefined
      : (readTurned(table, asked) ?? (asked === 'crew' ? readCardGrid(table) : undefined));
  if (turned) return [{ kind: asked, sheet, taken: true, ...turned }];
  const strips = !table.holds && (asked === 'schedule' || asked === 'script') && readStrips(table);
  if (strips) return [{ kind: asked, sheet, region: whole, table: strips, taken: true }];
  const regions = table.holds || table.typed ? [] : findRegions(table, asked);
  if (regions.length === 0 || regions.length > MAX_REGIONS)
    return [{ kind: asked, sheet, region: whole, table, taken: true }];

  let parts = regions.flatMap((region): Part[] => {
    const kind = kindOf(table, region, asked, regions.length > 1);
    const sides =
      !kind && regions.length > 1 && listsCrew(table.rows.slice(region.top, region.bottom + 1))
        ? sideBySide(table, region)
        : [];
    if (sides[1])
      return sides.map((side) => ({
        kind: 'crew',
        sheet,
        region: side,
        table: cropped(table, side),
        taken: asked === 'crew',
      }));
    return kind
      ? [{ kind, sheet, region, table: regions.length > 1 ? cropped(table, region) : table, taken: kind === asked }]
      : [];
  });
  let unknown = regions.filter((region) => !parts.some((part) => part.region === region));
  const rests = new Map<SheetKind, (row: LooseRow) => LooseRow>();
  const prose = unknown.filter((region) => !listsAddresses(table, region));
  // "Place" among a table's headings labels no location.
  const mayLabel = ({ cells }: LooseRow): boolean =>
    asked === 'locations' || cells.some(hasDigit) || headingCount(cells, asked) < 3 || isLabelledRow(cells);
  const labelled = KINDS.flatMap((kind): Part[] => {
    const found = readLabelled(rowsAround(table, prose, parts, kind).slice(0, HEADER_DEPTH).filter(mayLabel), kind);
    const hasTable = parts.some((part) => part.kind === kind);
    // With one person to a row and no table, it is a typed list.
    if (!found || (kind === asked && kind === 'crew' && !hasTable && new Set(found.rows).size === found.rows.length))
      return [];
    rests.set(kind, found.restOf);
    const region = { ...whole, top: Math.min(...found.rows), bottom: Math.max(...found.rows) };
    const isSure = !hasTable || (kind === 'crew' && areSurelyCrew(found.table, parts));
    return [
      {
        kind,
        sheet,
        region,
        table: found.table,
        taken: kind === asked && isSure,
        // A name with no contact and no call may be only a credit in the title.
        isGuessed: kind === asked && (!isSure || (hasTable && !found.table.rows.flat().some(isFigure))),
      },
    ];
  });
  if (![...parts, ...labelled].some(({ kind }) => kind === asked)) {
    const [read, used] = lastResort(table, regions, unknown, asked);
    const place = used[0] ? used : unknown;
    const region = { ...whole, ...place[0], bottom: place.at(-1)?.bottom ?? 0 };
    const sides = read.typed ? [region] : sideBySide(table, region);
    parts = [
      ...sides.map((side) => ({
        kind: asked,
        sheet,
        region: side,
        table: sides[1] ? cropped(table, side) : read,
        taken: true,
      })),
      ...parts.filter((part) => !used.includes(part.region)),
    ];
    unknown = unknown.filter((each) => !used.includes(each));
  }

  const lacksSchedule = asked !== 'schedule' && !parts.some(({ kind }) => kind === 'schedule');
  const timeline = lacksSchedule && timelineIn(table, withoutPeople(looseRows(table, prose), parts));
  if (timeline) parts.push({ kind: 'schedule', sheet, ...timeline, taken: false });

  const lists = parts.filter((part) => part.kind === 'crew' && !part.table.typed);
  for (const list of lists[1] ? lists : []) list.table = { ...list.table, section: headOver(table, list.region) };
  const lacking = KINDS.filter((kind) => ![...parts, ...labelled].some((part) => part.kind === kind));

  function withSurroundings(part: Part): Part {
    const others = labelled.filter(({ kind }) => kind !== part.kind);
    const readElsewhere = others.flatMap(({ kind, region }) =>
      looseRows(table, [region]).flatMap((row) => (rests.get(kind)?.(row).cells.some(Boolean) ? [] : row.row)),
    );
    const loose = rowsAround(table, unknown, parts, part.kind)
      .map((row) => rests.get(part.kind)?.(row) ?? row)
      .filter(({ cells }) => cells.some(Boolean));
    if (part.kind === asked) for (const row of unreadLists(loose, lacking)) row.isStray = true;
    // A typed timeline was read from those very rows.
    const isTimeline = part.kind !== asked && part.kind === 'schedule' && part.table.typed;
    return { ...part, table: { ...part.table, readElsewhere }, loose: isTimeline ? [] : loose };
  }

  return sortBy([...parts, ...labelled], ({ kind }) => (kind === asked ? 0 : 1))
    .map((part, _, all) => (part === all.find(({ kind }) => kind === part.kind) ? withSurroundings(part) : part))
    .map((part, index) => {
      if (index === 0) return part;
      // A table beside a budget may be more costs that were misjudged.
      if (asked === 'budget' && part.kind !== asked && !part.table.typed) return { ...part, isGuessed: true };
      return part.taken && ONE_AT_A_TIME.includes(asked)
        ? { ...part, taken: asked === 'budget' && !listsIncome(part.table), isGuessed: true }
        : part;
    });
}

/** The tables of one sheet, with those of the asked kind first. With no sheet named, its close rivals' are added. */
export function findParts(tables: readonly Table[], asked: SheetKind, sheet?: number): Part[] {
  const sheets = sheet === undefined ? likeliestSheets(tables, asked) : [sheet];
  const [own = [], ...others] = sheets.map((index) => partsOfSheet(tables[index] ?? { rows: [] }, index, asked));
  const [first = { rows: [] }] = own.map(({ table }) => table);
  const rivals = others.flat().flatMap((part): Part[] => {
    if (!part.taken) return [];
    return [
      asked === 'schedule' && mayBeAnotherDay(first, part.table)
        ? { ...part, taken: undefined }
        : { ...part, taken: belongsWith(first, part.table, asked), isGuessed: true },
    ];
  });
  const areSections = rivals.some(({ taken, table }) => taken && areSectionsOfOne(first, table, asked));
  return [...own, ...rivals].map((part) =>
    areSections && part.kind === asked ? { ...part, table: { ...part.table, section: part.table.name } } : part,
  );
}

/** A call sheet's advance schedule is no part of its day. */
export const isNextDay = ({ table, region }: Part): boolean => opensNextDay(table.rows[region.top]);

/** The table that a person has marked on a sheet. */
export function markedPart(tables: readonly Table[], kind: SheetKind, sheet: number, region: Region): Part {
  return { kind, sheet, region, table: cropped(tables[sheet] ?? { rows: [] }, region), taken: true };
}
