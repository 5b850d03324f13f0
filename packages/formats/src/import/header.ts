import { fold, sortBy } from '@shootday/core';
import { HEADER_DEPTH, MOST_COLUMNS } from '../files/limits';
import type { Table } from '../files/table';
import { Doubt } from '../sheets/cell-type';
import type { Column } from '../sheets/column';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { squash } from '../sheets/text-cells';
import { IN_SECONDS } from '../sheets/time-cells';
import type { Mapping } from './reading';

const FILLER =
  /\(.*?\)|\[.*?]|#|\b(no|nr|num|number|est|estimated|planned|scheduled|timer|primary|value|1|in (?=min|hour)|mins?|minutes|hours|usd|eur|gbp)\b/g;
const spelling = (heading: string): string => squash(heading.replace(/#|№|\b(no|nr|num)\b/gi, 'number'));

const spellings = new WeakMap<Column, string[]>();

function spellingsOf(column: Column): string[] {
  const known = spellings.get(column) ?? [column.title, column.field, ...column.aliases.split(', ')].map(spelling);
  spellings.set(column, known);
  return known;
}

interface Candidate {
  column: Column;
  index: number;
  /** 0 for the column's own title. */
  distance: number;
}

function candidatesFor(heading: string, index: number, kind: SheetKind): Candidate[] {
  if (!heading || heading.length > 60) return [];
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).replaceAll('_', ' ');
  // As written, then without filler, then each half of "Role / Position".
  const forms = [words, words.replace(FILLER, ' '), ...words.replace(FILLER, ' ').split(/[/&]| or /)].map(spelling);
  const exact = SHEETS[kind].filter((column) => spellingsOf(column).includes(forms[0] ?? ''));
  return (exact.length > 0 ? exact : SHEETS[kind]).flatMap((column) => {
    const places = forms.map((form) => spellingsOf(column).indexOf(form));
    const form = places.findIndex((place) => place >= 0);
    if (form >= 0) return [{ column, index, distance: (places[form] ?? 0) + ([0, 0.5][form] ?? 50) }];
    return column.like?.test(words) && words.split(' ').length < 5 ? [{ column, index, distance: 100 }] : [];
  });
}

/** How many of a sheet's fields these cells name. */
export function headingCount(cells: readonly string[], kind: SheetKind): number {
  const named = cells.slice(0, MOST_COLUMNS).flatMap((cell, index) => {
    const [nearest] = sortBy(candidatesFor(cell, index, kind), ({ distance }) => distance);
    return nearest?.column.field ?? [];
  });
  return new Set(named).size;
}

/** The first row that names the most fields, or −1. */
export function findHeaderRow({ rows }: Table, kind: SheetKind): number {
  const top = rows.slice(0, HEADER_DEPTH);
  const widest = Math.max(0, ...top.map((cells) => cells.filter(Boolean).length));
  const counts = top.map((cells) => {
    const named = headingCount(cells, kind);
    // One match may be a title such as "Budget", or a value that happens to be a heading's word.
    const alone = cells.filter(Boolean).length < Math.min(2, widest) || cells.some((cell) => /^\W?\d|@/.test(cell));
    return named === 1 && alone ? 0 : named;
  });
  const most = Math.max(0, ...counts);
  // A callsheet may hold several tables. The first that comes near the best is read, and the rest are asked about.
  return most === 0
    ? -1
    : counts.findIndex((named, row) => named === most || (named > 2 && isHeader(top[row] ?? [], kind)));
}

export function isHeader(cells: readonly string[], kind: SheetKind): boolean {
  const filled = cells.filter(Boolean);
  if (filled.length < 2 || filled.some((cell) => /^\W?\d|@/.test(cell))) return false;
  return headingCount(filled, kind) >= Math.max(3, filled.length * 0.7);
}

const most = (texts: string[], test: (text: string) => boolean): boolean =>
  texts.filter(test).length * 2 >= texts.length;
const isCode = (text: string): boolean => /^\S{0,3}\d\S{0,4}$/.test(text);

/** Whether a column's cells bear its heading out: "Time" may hold lengths, and "Scene" numbers or titles. */
function bearsOut({ column, distance }: Candidate, heading: string, texts: string[], kind: SheetKind): boolean {
  if (texts.length === 0) return true;
  // A shot's seconds are its time on screen, not the time that it takes to shoot.
  if (kind === 'shots' && column.field === 'plannedMinutes' && distance > 0)
    if (
      IN_SECONDS.test(heading) ||
      most(texts, (text) => /\d\s*(s|secs?|seconds?|[ap]m)$|^(0?[6-9]|1\d):\d\d(:00)?$/i.test(text))
    )
      return false;
  if (column.field === 'sceneNumber' && distance > 2)
    return most(texts, isCode) || (spelling(heading) !== 'scene' && texts.every(({ length }) => length <= 20));
  if (column.field === 'sceneLabel' && kind !== 'shots' && distance > 1) return !most(texts, isCode);
  if (column.field === 'role' && most(texts, (text) => /^(mr|mrs|ms|miss|mx|dr|prof)\.?$/i.test(text))) return false;
  if (distance === 0 && column.field !== 'isTalent') return true;
  const read = column.type.reader({ heading, texts, currency: 'USD' });
  return most(texts, (text) => {
    const value = read(text);
    return (
      !(value instanceof Doubt) || (value.offers.length > 0 && column.type.look !== 'flag' && !column.type.choices)
    );
  });
}

function samplesBelow({ rows }: Table, headerRow: number, index: number): string[] {
  return rows
    .slice(headerRow + 1, headerRow + 60)
    .map((cells) => cells[index] ?? '')
    .filter((text) => /[\p{L}\p{N}\p{S}]/u.test(text) && !/^(tb[acd]|n\/?a)$/i.test(text));
}

/** Matches headings to fields, the surest first. */
export function mapColumns(table: Table, kind: SheetKind, headerRow: number): Mapping {
  const headings = table.rows[headerRow] ?? [];
  const mapping: Mapping = headings.map(() => undefined);
  const samples = headings.map((_, index) => samplesBelow(table, headerRow, index));
  const candidates = sortBy(
    headings.flatMap((heading, index) => candidatesFor(heading, index, kind)),
    ({ index, distance }) => (samples[index]?.length === 0 && distance > 0 ? 1 : 0),
    ({ distance }) => distance,
  );
  for (const candidate of candidates) {
    const { column, index } = candidate;
    if (mapping[index] || mapping.includes(column.field)) continue;
    if (bearsOut(candidate, headings[index] ?? '', samples[index] ?? [], kind)) mapping[index] = column.field;
  }
  // On a cast list, "Talent" heads the names.
  const talent = headings.findIndex((heading, index) => squash(heading) === 'talent' && !mapping[index]);
  if (kind === 'crew' && talent >= 0 && !mapping.includes('personName')) mapping[talent] = 'personName';
  return mapping;
}

const GIVEAWAYS: [RegExp, string[]][] = [
  [/@/, ['email']],
  [/^\d{1,2}(:\d\d|\s*[ap]m?$)/i, ['callTime', 'plannedStart', 'end']],
  [/^[\d\s()+.-]{9,}$/, ['phone', 'onSiteContactPhone', 'planned']],
  [/^\W{0,2}[\d.,\s]+(\W|min|h)?$/, ['planned', 'label', 'plannedMinutes']],
  [/\p{L}/u, ['personName', 'role', 'name', 'address', 'label', 'description', 'sceneLabel']],
];

/** For cells with no header: a first guess from what they hold, for a person to confirm. */
export function guessColumns(table: Table, kind: SheetKind, width: number): Mapping {
  const mapping: Mapping = [];
  const free = (field: string): boolean =>
    !mapping.includes(field) && SHEETS[kind].some((column) => column.field === field);
  for (let index = 0; index < width; index++) {
    const texts = samplesBelow(table, -1, index);
    const fields = GIVEAWAYS.find(([pattern]) => texts.length > 0 && most(texts, (text) => pattern.test(text)))?.[1];
    mapping.push(fields?.find(free));
  }
  return mapping;
}

const SHEET_NAMES: Record<SheetKind, RegExp> = {
  crew: /crew|cast|people|contact/i,
  shots: /shot/i,
  schedule: /schedule|rundown|timeline/i,
  budget: /budget|top ?sheet/i,
  locations: /location/i,
  script: /scene|script|breakdown/i,
};

/** The sheet of a workbook that looks most like this kind. */
export function likeliestSheet(tables: readonly Table[], kind: SheetKind): number {
  const merits = tables.map((table) => {
    const headerRow = findHeaderRow(table, kind);
    const named = mapColumns(table, kind, headerRow).filter(Boolean).length;
    if (table.rows.length <= headerRow + 1) return -1;
    return named + (named > 0 && SHEET_NAMES[kind].test(table.name ?? '') ? 3 : 0);
  });
  return Math.max(0, merits.indexOf(Math.max(...merits)));
}
