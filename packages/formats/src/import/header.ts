import { fold, sortBy } from '@shootday/core';
import { HEADER_DEPTH, MOST_COLUMNS } from '../files/limits';
import type { Table } from '../files/table';
import type { Column } from '../sheets/column';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { squash } from '../sheets/text-cells';

const FILLER =
  /\(.*?\)|\[.*?]|#|\bn°|\b(no|nr|num|number|est|estimated|planned|scheduled|timer|primary|value|1|in (?=min|hour)|mins?|minutes|hours|usd|eur|gbp)\b/g;
/** What a row is, which exports put before each heading: "Venue city", "Session start". */
const SUBJECTS: Partial<Record<SheetKind, RegExp>> = {
  crew: /^(crew( member)?|talent|actor|staff|vendor|volunteer|speaker) /,
  schedule: /^(event|session|talk|activity|segment) /,
  locations: /^(venue|location|site|place) /,
};
export const spelling = (heading: string): string => squash(heading.replace(/#|№|\bn°|\b(no|nr|num)\b/gi, 'number'));

const spellings = new WeakMap<Column, string[]>();

function spellingsOf(column: Column): string[] {
  const known = spellings.get(column) ?? [column.title, column.field, ...column.aliases.split(', ')].map(spelling);
  spellings.set(column, known);
  return known;
}

export interface Candidate {
  column: Column;
  index: number;
  /** 0 for the column's own title. */
  distance: number;
}

export function candidatesFor(heading: string, index: number, kind: SheetKind): Candidate[] {
  if (!heading || heading.length > 60) return [];
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).replaceAll('_', ' ');
  const lean = words.replace(FILLER, ' ');
  const cores = [lean.replace(SUBJECTS[kind] ?? '', ''), lean.replace(/ names?$/, '')];
  // As written, then without filler, then each half of "Role / Position" and the core of "Speaker name".
  const forms = [words, lean, ...lean.split(/[/&]| or /), ...cores].map(spelling);
  const exact = SHEETS[kind].filter((column) => spellingsOf(column).includes(forms[0] ?? ''));
  return (exact.length > 0 ? exact : SHEETS[kind]).flatMap((column) => {
    const places = forms.map((form) => spellingsOf(column).indexOf(form));
    const form = places.findIndex((place) => place >= 0);
    if (form >= 0) return [{ column, index, distance: (places[form] ?? 0) + ([0, 0.5][form] ?? 50) }];
    return column.like?.test(words) && words.split(' ').length < 6 ? [{ column, index, distance: 100 }] : [];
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

const holdsData = (cells: readonly string[]): boolean => cells.some((cell) => /^\W?\d|@/.test(cell));

/** Whether two rows make one header: both hold headings, and the lower splits a heading of the upper. */
function isTwoTier(upper: readonly string[], lower: readonly string[], kind: SheetKind): boolean {
  const isHeadings = (cells: readonly string[], least: number): boolean =>
    !holdsData(cells) && cells.filter(Boolean).length > 1 && headingCount(cells, kind) >= least;
  const splits = lower.some((cell, index) => cell && !upper[index]);
  const isLabelled = upper.some((cell) => cell.endsWith(':'));
  return (
    splits && !isLabelled && isHeadings(upper, 1) && isHeadings(lower, Math.max(2, lower.filter(Boolean).length * 0.7))
  );
}

/** The first row that names the most fields, or −1. Of a header in two rows, it is the lower. */
export function findHeaderRow({ rows }: Table, kind: SheetKind): number {
  const top = rows.slice(0, HEADER_DEPTH);
  const widest = Math.max(0, ...top.map((cells) => cells.filter(Boolean).length));
  const counts = top.map((cells) => {
    const named = headingCount(cells, kind);
    // One match may be a title such as "Budget", or a value that happens to be a heading's word.
    const alone = cells.filter(Boolean).length < Math.min(2, widest) || holdsData(cells);
    return named === 1 && alone ? 0 : named;
  });
  const most = Math.max(0, ...counts);
  if (most === 0) return -1;
  // A callsheet may hold several tables. The first that comes near the best is read, and the rest are asked about.
  const best = counts.findIndex((named, row) => named === most || (named > 2 && isHeader(top[row] ?? [], kind)));
  return isTwoTier(rows[best] ?? [], rows[best + 1] ?? [], kind) ? best + 1 : best;
}

export function isHeader(cells: readonly string[], kind: SheetKind): boolean {
  const filled = cells.filter(Boolean);
  if (filled.length < 2 || holdsData(filled)) return false;
  return headingCount(filled, kind) >= Math.max(3, filled.length * 0.7);
}

/** The heading of each column. In a header of two rows, "Guardian" over "Name" and "Phone" heads them both. */
export function headingsAt({ rows }: Table, kind: SheetKind, headerRow: number): string[] {
  const [upper = [], lower = []] = [rows[headerRow - 1], rows[headerRow]];
  if (!isTwoTier(upper, lower, kind)) return lower;
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    group = upper[index] || group;
    if (!lower[index]) return upper[index] ?? '';
    const both = `${group} ${lower[index]}`.trim();
    return SHEETS[kind].some((column) => spellingsOf(column).includes(spelling(both))) ? both : lower[index];
  });
}
