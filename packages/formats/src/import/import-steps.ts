import { type Day, type Matcher, nameKey, pairUp, plainLine, Refusal, type Step } from '@shootday/core';
import { daySheet } from '../planning/day-sheet';
import type { PlanRow, PlanSheet, RowEdit, WriteOptions } from '../planning/plan-sheet';
import { cellText, type SheetRow } from '../sheets/column';
import { likelyPairs } from './likely-pairs';
import { questionsIn, type Reading } from './reading';

export interface RowImport extends RowEdit {
  outcome: 'new' | 'update' | 'same';
  /** The row that it updates, as that stands. */
  known?: PlanRow;
  /** A row that the file lacks, and that this one may be. `pair` names the two in `Decisions`. */
  likely?: { known: PlanRow; pair: string };
}

/** What a person has decided about the rows that are already there. */
export interface Decisions {
  /** Whether each likely pair is one row. */
  pairs?: Record<string, boolean>;
  /** By id, the rows that the file lacks and that are to go. */
  removed?: readonly string[];
}

export function rowName({ personName, name, sceneNumber, sceneLabel, label }: RowEdit['values']): string {
  return plainLine(...[personName, name, sceneNumber, sceneLabel, label].map((part) => part?.toString()));
}

/** When a scene is put into a script, the later ones keep their headings and give their numbers to others. */
function renumbered(rows: readonly SheetRow[], known: readonly SheetRow[]): Matcher<SheetRow> {
  const key = (row: SheetRow): string | false =>
    Boolean(row.sceneNumber) && nameKey([row.sceneLabel, row.setting, row.timeOfDay].join());
  const [now, before] = [rows, known].map((list) => new Map(list.map((row) => [row.sceneNumber, key(row)])));
  return {
    key,
    provided: (row, old) =>
      before?.get(row.sceneNumber) !== key(row) && (now?.get(old.sceneNumber) ?? key(old)) !== key(old),
  };
}

/** The sheet's rows that a file lacks. */
export function missingRows(sheet: PlanSheet, found: Iterable<{ id: string }>): PlanRow[] {
  const ids = new Set(Array.from(found, ({ id }) => id));
  return sheet.rows.filter(({ id, type }) => !ids.has(id) && type !== 'wrap');
}

/** What each row of a file would do to a sheet. A blank cell leaves what is there. */
export function planImport(
  sheet: PlanSheet,
  reading: Reading,
  newId: () => string,
  { pairs = {} }: Decisions = {},
): RowImport[] {
  // A block is called by its set, and shows the rest of a heading in fields of its own.
  const rows = reading.rows.map(
    ({ set, day: _, ...row }): SheetRow => (set ? { ...row, sceneLabel: set } : (sheet.respell?.(row) ?? row)),
  );
  const all = sheet.rows.concat(sheet.unlistedRows ?? []);
  const sure = pairUp(rows, all, [renumbered(rows, all), ...sheet.matchers]);
  const unsure = likelyPairs(
    sheet.kind,
    rows.filter((row) => !sure.has(row)),
    missingRows(sheet, sure.values()),
  );
  return rows.map((row) => {
    const other = unsure.get(row);
    const pair = other ? `${other.id} ${rowName(row)}` : '';
    const known = pairs[pair] ? other : sure.get(row);
    if (!known)
      return {
        id: newId(),
        values: row,
        outcome: 'new',
        likely: other && !(pair in pairs) ? { known: other, pair } : undefined,
      };
    // "Scene" is only what a block is taken for when the file does not say.
    const assumed = row.type === 'scene' && !reading.mapping.includes('type') ? 'type' : undefined;
    const changed = sheet.columns.filter((column) => {
      const { field } = column;
      if (row[field] === undefined || field === assumed || (!other && sheet.identity?.includes(field))) return false;
      const [now, before] = [row[field], known[field]].map((value) =>
        cellText(column, Array.isArray(value) ? value.toSorted() : value, sheet.currency),
      );
      return now !== before;
    });
    const values = Object.fromEntries(changed.map(({ field }) => [field, row[field]]));
    return { id: known.id, values, known, corrects: pairs[pair], outcome: changed.length > 0 ? 'update' : 'same' };
  });
}

/** The actions that carry a plan out. */
export function stepsOfPlan(
  sheet: PlanSheet,
  plan: RowImport[],
  options: WriteOptions,
  { removed = [] }: Decisions = {},
): Step[] {
  const going = new Set(removed);
  const ids = missingRows(sheet, plan).flatMap(({ id }) => (going.has(id) ? id : []));
  // Removing a block moves those after it, so each start is then written again.
  const edits = plan.flatMap(({ id, values, known, corrects, outcome }) => {
    if (ids.length > 0 && known?.plannedStart) return { id, values: { plannedStart: known.plannedStart, ...values } };
    return outcome === 'same' ? [] : { id, values, corrects };
  });
  return [...(ids.length > 0 ? sheet.remove(ids) : []), ...sheet.write(edits, { ...options, fromFile: true })];
}

/** The actions that import a reading. It throws a `Refusal` while a question is open. */
export function stepsToImport(
  sheet: PlanSheet,
  reading: Reading,
  options: WriteOptions,
  decisions?: Decisions,
): Step[] {
  const [question] = questionsIn(reading);
  if (question) throw new Refusal('invalid', question.message);
  return stepsOfPlan(sheet, planImport(sheet, reading, options.newId, decisions), options, decisions);
}

/** The actions that put a file's rows on a shoot. */
export function importSteps(day: Day, reading: Reading, options: WriteOptions): Step[] {
  return stepsToImport(daySheet(reading.kind, day), reading, options);
}
