import { fold, sortBy } from '@shootday/core';
import { MAX_COLUMNS } from '../files/limits';
import type { Column } from './column';
import { SHEETS, type SheetKind } from './sheets';
import { squash } from './text-cells';
import { THIRD_PARTY } from './trade-words';
import { opensWith, wordsOf } from './words';

const FILLER =
  /\(.*?\)|\[.*?]|#|\bn°|\b(of (the )?(shot|scene|event|activity|work|item)$|no|nr|num|number|est|estimated|planned|scheduled|timer|primary|value|1|in (?=min|hour)|mins?|minutes|hours|usd|eur|gbp|netto|ht)\b/g;
/** Matches a bracket that says whose detail a column holds, as in "Phone (agent)". */
const WHOSE = new RegExp(String.raw`\(((?:${THIRD_PARTY})[\w/]*)(?: contact)?\)`);
/** What a row is, which exports put before each heading: "Venue city", "Session start". */
const SUBJECTS: Partial<Record<SheetKind, string[]>> = {
  crew: 'crew member, crew, talent, actor, staff, employee, vendor, volunteer, speaker, student, students, child, childs, kid, kids, minor, minors'.split(
    ', ',
  ),
  schedule: ['event', 'session', 'talk', 'activity', 'segment'],
  locations: ['venue', 'location', 'site', 'place'],
};
/** "Est. time (h:m)" is a length, though "time" is all that is left without its filler. */
const opensWithEstimate = opensWith('est time, estimated time');

export const spelling = (heading: string): string => squash(heading.replace(/#|№|\bn°|\b(no|nr|num)\b/gi, 'number'));

const spellings = new WeakMap<Column, string[]>();

export function spellingsOf(column: Column): string[] {
  const known = spellings.get(column) ?? [column.title, column.field, ...column.aliases.split(', ')].map(spelling);
  spellings.set(column, known);
  return known;
}

/** The distance of a heading that is known only by a word in it. */
export const BY_A_WORD = 100;
/** And of one that is known by one of its halves. */
export const BY_A_HALF = 50;

export interface Candidate {
  column: Column;
  index: number;
  /** 0 for the column's own title. */
  distance: number;
}

type Match = Omit<Candidate, 'index'>;

const MAX_REMEMBERED = 5000;
const remembered = new Map<string, Match[]>();

/** Each heading is asked about many times, and again on each sheet of a workbook. */
export function candidatesFor(heading: string, index: number, kind: SheetKind): Candidate[] {
  if (!heading || heading.length > 60) return [];
  const key = `${kind} ${heading}`;
  const matches = remembered.get(key) ?? matchesOf(heading, kind);
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  remembered.set(key, matches);
  return matches.map(({ column, distance }) => ({ column, index, distance }));
}

/** Whether a heading could name one of these fields. */
export function headsField(heading: string | undefined, kind: SheetKind, ...fields: (string | undefined)[]): boolean {
  return candidatesFor(heading ?? '', 0, kind).some(({ column }) => fields.includes(column.field));
}

function matchesOf(heading: string, kind: SheetKind): Match[] {
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replaceAll('_', ' ')
    .replace(WHOSE, ' $1');
  const lean = words.replace(FILLER, ' ');
  const subject = SUBJECTS[kind]?.find((each) => lean.startsWith(`${each} `));
  const cores = [lean.slice(subject?.length), lean.replace(/ names?$/, '')];
  // As written, then without filler, then each half of "Role / Position" and the core of "Speaker name".
  const forms = [
    opensWithEstimate(words) ? (words.split('(')[0] ?? '') : words,
    lean,
    ...lean.split(/[/&]| or | and /),
    ...cores,
  ].map(spelling);
  const parts = wordsOf(words);
  const exact = SHEETS[kind].filter((column) => spellingsOf(column).includes(forms[0] ?? ''));
  return (exact.length > 0 ? exact : SHEETS[kind]).flatMap((column) => {
    const places = forms.map((form) => spellingsOf(column).indexOf(form));
    const form = places.findIndex((place) => place >= 0);
    if (form >= 0) return [{ column, distance: (places[form] ?? 0) + ([0, 0.5][form] ?? BY_A_HALF) }];
    const isLike = column.like?.test(words) || column.keywords?.some((word) => parts.includes(word));
    return isLike && words.split(' ').length < 8 ? [{ column, distance: BY_A_WORD }] : [];
  });
}

/** How many of a sheet's fields these cells name. */
export function headingCount(cells: readonly string[], kind: SheetKind): number {
  const named = cells.slice(0, MAX_COLUMNS).flatMap((cell, index) => {
    const [nearest] = sortBy(candidatesFor(cell, index, kind), ({ distance }) => distance);
    return nearest ?? [];
  });
  const fields = new Set(named.map(({ column }) => column.field)).size;
  // A row of data may well hold one heading's word.
  return fields > 1 || named.some(({ distance }) => distance < BY_A_WORD) ? fields : 0;
}

export const KINDS = Object.keys(SHEETS) as SheetKind[];
let vocabulary: Set<string> | undefined;

/** Whether a text is a heading in any kind of sheet, just as it stands. */
export function isHeadingWord(cell: string): boolean {
  vocabulary ??= new Set(Object.values(SHEETS).flat().flatMap(spellingsOf));
  return cell.length <= 40 && vocabulary.has(spelling(cell));
}

export const holdsData = (cells: readonly string[]): boolean =>
  cells.some((cell) => /^(?:\p{Sc} |\W)?\d|@/u.test(cell));

/** Whether at least this share of a row's texts are the headings of one kind of sheet. */
export function isHeaderOfAnyKind(cells: readonly string[], share = 0.5): boolean {
  const texts = [...new Set(cells)].filter(Boolean);
  if (texts.length < 2 || holdsData(texts) || !texts.some(isHeadingWord)) return false;
  if (texts.filter(isHeadingWord).length >= Math.max(3, texts.length * 0.7)) return true;
  return KINDS.some((kind) => headingCount(texts, kind) >= Math.max(Math.min(3, texts.length), texts.length * share));
}
