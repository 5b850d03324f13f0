import { sortBy, sum } from '@shootday/core';
import { HEADER_DEPTH } from '../files/limits';
import type { Region, Table } from '../files/table';
import { typeFromTitle } from '../sheets/choice-cells';
import { candidatesFor, headingCount, holdsData, isHeaderOfAnyKind, KINDS } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { CREW_ROLE } from '../sheets/trade-words';
import { mentions, oneOf, opensWith, wordsOf } from '../sheets/words';
import { DASH } from '../typed/lines';
import { clocksIn, contactsIn, hasAmount, isName } from './facts';
import { findHeaderRow, headingsAt, headsFigures, opensWithHeadings } from './header';
import { KIND_RULES } from './kind-rules';
import { kindOfTitle } from './list-heads';
import { mapColumns } from './map-columns';

/** A heading this far down a field's names counts for half. */
const FAR = 20;
const BENEFIT_OF_THE_DOUBT = 1.1;

/** About how many of a region's headings are this kind's. It is 0 where they lack what that kind needs. */
export function fitOf({ rows }: Table, { top, bottom, left, right }: Region, kind: SheetKind): number {
  const end = Math.min(bottom, top + HEADER_DEPTH + 20) + 1;
  const sample = { rows: rows.slice(top, end).map((cells) => cells.slice(left, right + 1)) };
  const headerRow = findHeaderRow(sample, kind);
  const headings = headingsAt(sample, kind, headerRow);
  const { names, telling = names, adjust } = KIND_RULES[kind];
  const matched = mapColumns(sample, kind, headerRow);
  const mapping = adjust?.(matched, headings, []) ?? matched;
  if (![names, telling].every((fields) => fields.some((field) => mapping.includes(field)))) return 0;
  return sum([...headings.entries()], ([index, heading]) => {
    const field = matched[index] ?? mapping[index];
    const { distance = FAR } = candidatesFor(heading, index, kind).find(({ column }) => column.field === field) ?? {};
    return field ? 1 - Math.min(distance, FAR) / (2 * FAR) : 0;
  });
}

const MAX_TITLE_WORDS = 9;
const looksAhead = mentions('advance, next, tomorrow');
const namesNextDay = opensWith('advance schedule, advanced schedule, advance shooting schedule');
const meansNextDay = oneOf('advance, next day, next shoot day, tomorrow, tomorrow s schedule, tomorrow s scenes');

/** A call sheet ends with the next day's scenes, often with no headings of their own. */
export function opensNextDay(cells: readonly string[] = []): boolean {
  const title = cells.find(Boolean) ?? '';
  if (!looksAhead(title)) return false;
  const isTitle = wordsOf(title).length <= MAX_TITLE_WORDS && !cells.some((cell) => isFigure(cell) || hasAmount(cell));
  const parts = isTitle ? title.replace(':', ' - ').split(DASH) : [];
  return namesNextDay(title) || parts.some((part) => meansNextDay(wordsOf(part).join(' ')));
}

/** Each row but a remark has a time and what happens then. With no title that says so, it takes several, and no names. */
export function isTimeline([first = [], ...rows]: string[][]): boolean {
  const below = rows.map((cells) => cells.filter(Boolean)).filter(([, title]) => title);
  if (kindOfTitle(first) === 'schedule') return below.length > 0 && below.every(([time = '']) => isFigure(time));
  const isEvent = ([time = '', ...rest]: string[]): boolean =>
    isFigure(time) && Boolean(clocksIn(time)[0]) && !contactsIn(rest.join())[0];
  return below.length > 2 && below.every(isEvent) && below.some(([, title]) => typeFromTitle(title, true) !== 'scene');
}

/** Its names may go by any heading, where its other columns show people or times. */
function kindWithoutNames({ rows }: Table, { top, bottom, left, right }: Region): SheetKind | undefined {
  const sample = {
    rows: rows.slice(top, Math.min(bottom, top + HEADER_DEPTH) + 1).map((cells) => cells.slice(left, right + 1)),
  };
  const headerRow = sample.rows.findIndex((cells) => cells.filter(Boolean).length > 1);
  if (!headsFigures(sample.rows[headerRow] ?? [], sample.rows.slice(headerRow + 1))) return undefined;
  const crew = mapColumns(sample, 'crew', headerRow);
  if (crew.includes('role') && crew.filter((field) => field && field !== 'notes').length > 1) return 'crew';
  return mapColumns(sample, 'schedule', headerRow)[0] === 'plannedStart' ? 'schedule' : undefined;
}

function headsOwnFigures(cells: string[], kind: SheetKind): boolean {
  const has = (as: SheetKind, ...fields: string[]): boolean =>
    mapColumns({ rows: [cells] }, as, 0).some((field = '') => fields.includes(field));
  return (
    !holdsData(cells) &&
    has(kind, 'plannedStart', 'planned') &&
    headingCount(cells, kind) > 1 &&
    !has('shots', 'size', 'lens', 'movement')
  );
}

/** What a region's headings say that it lists. Among others, it must open with them, or it is only text. */
export function kindOf(table: Table, region: Region, asked: SheetKind, isAmongOthers = false): SheetKind | undefined {
  const { top, bottom, left, right } = region;
  const opening = table.rows.slice(top, Math.min(bottom, top + 3)).map((cells) => cells.slice(left, right + 1));
  const mayBeHeadings = (cells: string[]): boolean =>
    !holdsData(cells) &&
    (isHeaderOfAnyKind(cells) ||
      opensWithHeadings(cells) ||
      (!cells.some((cell) => cell.endsWith(':')) &&
        headingCount(cells, asked) * 2 >= Math.max(4, cells.filter(Boolean).length)));
  // A bid heads each section's items with the section's own name.
  const headsCosts = (cells: string[]): boolean =>
    ['rate', 'planned'].every((field) => mapColumns({ rows: [cells] }, 'budget', 0).includes(field));
  if (asked === 'budget' && isAmongOthers && opening.some(headsCosts)) return asked;
  const isNextDay = bottom > top && opensNextDay(opening[0]);
  if (isAmongOthers && !opening.some(mayBeHeadings))
    return asked !== 'schedule' && (isNextDay || isTimeline(table.rows.slice(top, bottom + 1)))
      ? 'schedule'
      : kindWithoutNames(table, region);
  // A list of scenes is a script only where one is asked for.
  const fits = KINDS.filter((kind) => kind !== (asked === 'script' ? 'schedule' : 'script')).map((kind) => ({
    kind,
    fit: fitOf(table, region, kind),
  }));
  // Any numbered list with descriptions could be one of shots. Its starts or its amounts say more.
  const isTimedOrPriced = opening
    .concat(table.rows.slice(top + 3, Math.min(bottom, top + 10)))
    .some((cells) => headsOwnFigures(cells, asked));
  const [best] = sortBy(
    fits.filter(({ kind }) => kind !== 'shots' || !isTimedOrPriced),
    ({ kind, fit }) => -fit * (kind === asked ? BENEFIT_OF_THE_DOUBT : 1),
  );
  const { kind, fit = 0 } = best ?? {};
  return (
    (isAmongOthers && fit <= (kind === asked ? 1 : 1.5) && kindWithoutNames(table, region)) ||
    (fit > 1 ? kind : undefined)
  );
}

/** With no headings, most rows have a usual job, a name, and a call or a contact. */
export function listsCrew(rows: string[][]): boolean {
  const full = rows.slice(0, HEADER_DEPTH).filter((cells) => cells.filter(Boolean).length > 2);
  const people = full.filter(
    (cells) => cells.some((cell) => CREW_ROLE.test(cell)) && cells.some(isName) && cells.some(isFigure),
  );
  return people.length > 2 && people.length * 1.5 > full.length;
}
