import { fold, type Matcher, pairUp, personKey } from '@shootday/core';
import { distance } from 'fastest-levenshtein';
import type { PlanRow } from '../planning/plan-sheet';
import type { SheetRow } from '../sheets/column';
import type { SheetKind } from '../sheets/sheets';
import { digitsOf } from '../sheets/words';

/** Comparing every spelling with every other is too slow beyond this many pairs. */
const MAX_COMPARISONS = 100_000;
/** A slip of the keys changes no more than this share of a name's letters. */
const MAX_SLIP = 0.2;

const textOf = (value: SheetRow[string]): string => fold(String(value ?? ''));
const nameOf = (row: SheetRow): string => textOf(row.personName ?? row.name ?? row.label ?? row.sceneLabel);
const same = (field: string): Matcher<SheetRow> => ({ key: (row) => Boolean(row[field]) && textOf(row[field]) });

/** "Room 1" is no misspelling of "Room 2". */
function isMisspelling(a: string, b: string): boolean {
  return distance(a, b) <= Math.max(a.length, b.length) * MAX_SLIP && digitsOf(a) === digitsOf(b);
}

const extendsName = (a: string, b: string): boolean => ` ${a} `.includes(` ${b} `) || ` ${b} `.includes(` ${a} `);
const sharesAWord = (a: SheetRow, b: SheetRow): boolean =>
  nameOf(a)
    .split(' ')
    .some((word) => word.length > 3 && nameOf(b).includes(word));

/** What a row keeps when its name is rewritten, or when it moves. */
const LIKENESSES: Record<SheetKind, Matcher<SheetRow>[]> = {
  crew: [{ key: personKey }, same('email'), { key: ({ phone }) => digitsOf(textOf(phone)).slice(-7) }],
  shots: [
    same('description'),
    { ...same('label'), provided: (a, b) => (!a.description || !b.description) && nameOf(a).length > 1 },
  ],
  schedule: [{ ...same('plannedStart'), provided: sharesAWord }],
  script: [],
  budget: [],
  locations: [same('address')],
};
const LAST_RESORTS: Partial<Record<SheetKind, Matcher<SheetRow>>> = {
  schedule: same('plannedStart'),
  budget: same('planned'),
};

/** For each new row of a file, the row that the file lacks and that it may be. */
export function likelyPairs(kind: SheetKind, added: SheetRow[], missing: PlanRow[]): Map<SheetRow, PlanRow> {
  const names = new Map([...added, ...missing].map((row) => [row, nameOf(row)]));
  const spelt = (areAlike: (a: string, b: string) => boolean): Matcher<SheetRow> => ({
    // Numbered scenes often share a set, and their numbers tell them apart.
    key: (row) => added.length * missing.length <= MAX_COMPARISONS && `${row.sceneNumber}`,
    provided: (a, b) =>
      areAlike(names.get(a) ?? '', names.get(b) ?? '') && (kind !== 'shots' || names.get(a) !== names.get(b)),
  });
  const matchers = [...LIKENESSES[kind], spelt(isMisspelling), spelt(extendsName), LAST_RESORTS[kind] ?? []];
  // Every new day has a crew call, and a file's first block often starts at it.
  return pairUp(
    added,
    missing.filter(({ type }) => type !== 'crew_call'),
    matchers.flat(),
  );
}
