import {
  castByNumber,
  clockIn,
  type Day,
  formatDate,
  groupBy,
  minutesLater,
  type Project,
  Refusal,
  type Step,
  sortBy,
  step,
  USUAL_BLOCK_MINUTES,
  type Workspace,
} from '@shootday/core';
import type { Region, Table } from '../files/table';
import { daySheet } from '../planning/day-sheet';
import type { PlanRow, PlanSheet } from '../planning/plan-sheet';
import { startReader } from '../planning/schedule-sheet';
import { KIND_TITLES, type SheetKind } from '../sheets/sheets';
import { numberingSteps } from './cast-numbers';
import { arrangeDays, datesOfDays } from './file-days';
import type { FileChoices, FileQuestion } from './file-questions';
import { fileQuestions, isPartTaken } from './file-questions';
import type { Part } from './find-parts';
import { type Decisions, missingRows, planImport, type RowImport, stepsOfPlan } from './import-steps';
import { readInto } from './own-columns';
import { joinReadings, numberedIn, rowsOfKind } from './read-parts';
import type { KnownMappings, Reading } from './reading';

/** All that a person has decided about an import. */
export interface ImportChoices extends FileChoices, Decisions {
  knownMappings?: KnownMappings;
  /** The date of each of the file's days, where a person has given it. */
  dates?: Record<string, string>;
  /** The cells that a person selected in place of a part, by its place. */
  regions?: Record<number, Region>;
}

/** Where a file is imported. */
export interface Destination {
  sheet: PlanSheet;
  workspace?: Workspace;
  project?: Project;
  newId(): string;
  /** The days as they would stand after these steps. It throws a `Refusal` if they would be refused. */
  daysAfter(steps: Step[]): (shootId: string) => Day | undefined;
}

/** What a file does to one sheet. */
export interface SheetImport {
  title: string;
  sheet: PlanSheet;
  plan: RowImport[];
  missing: PlanRow[];
}

export interface FilePlan {
  /** Of each part that is imported, by its place. */
  readings: Map<number, Reading>;
  /** Those about the file as a whole, which are in none of their readings. */
  questions: FileQuestion[];
  outcomeOf(part: number, row: number): RowImport['outcome'];
  imports: SheetImport[];
  /** The file's days, where all are imported. One with no date waits for a person to give it. */
  days: { name: string; date?: string }[];
  steps(): Step[];
}

/** Each may name what those before it add. */
const ORDER: SheetKind[] = ['locations', 'script', 'schedule', 'crew', 'shots', 'budget'];
const CAST_KINDS: SheetKind[] = ['script', 'schedule', 'crew'];

/** A file that gives no wrap, and has a block that starts after the day's, moves the wrap to where its blocks end. */
function laterWrap({ day, rows }: PlanSheet, plan: RowImport[]): RowImport | undefined {
  const blocks = plan.map(({ known, values }) => ({ ...known, ...values }));
  const known = rows.find(({ type }) => type === 'wrap');
  if (!day || !known || blocks.some(({ type }) => type === 'wrap')) return undefined;
  const startOf = startReader(day);
  const times = blocks.flatMap(({ plannedStart, plannedMinutes = USUAL_BLOCK_MINUTES }) => {
    const start = plannedStart && startOf(String(plannedStart), false);
    return start ? { start, end: minutesLater(start, Number(plannedMinutes)) } : [];
  });
  const last = times.some(({ start }) => start >= day.shoot.wrapTime) && sortBy(times, 'end').at(-1);
  if (!last) return undefined;
  return { id: known.id, known, values: { plannedStart: clockIn(last.end, day.shoot.timeZone) }, outcome: 'update' };
}

/** What importing a file's parts would do, all as one action. */
export function planFile(
  tables: readonly Table[],
  parts: readonly Part[],
  choices: ImportChoices,
  destination: Destination,
): FilePlan {
  const { sheet: opened, workspace, project, newId, daysAfter } = destination;
  const { allDays, knownMappings } = choices;
  const [readings, undecided] = [new Map<number, Reading>(), new Map<number, Reading>()];
  const outcomes = new Map<unknown, RowImport['outcome']>();
  const [imports, days]: [SheetImport[], FilePlan['days']] = [[], []];
  const [written, unwritten]: [Step[], (SheetImport & Decisions)[]] = [[], []];
  const numbered = { ...numberedIn(parts, tables), projectCast: project && castByNumber(project) };
  const notes: FileQuestion[] = [];
  const takesCast = parts.some((part, index) => CAST_KINDS.includes(part.kind) && isPartTaken(part, index, choices));
  if (project && numbered.characters && takesCast) written.push(...numberingSteps(project, numbered.characters, newId));

  // A preview of one sheet needs no steps, and they are slow to make for a long list.
  function steps(): Step[] {
    for (const { sheet, plan, removed } of unwritten.splice(0))
      for (const each of stepsOfPlan(sheet, plan, { newId }, { removed }))
        written.push(sheet.day && days.length > 0 ? { shootId: sheet.day.shoot.id, ...each } : each);
    return written;
  }
  function sheetOf(kind: SheetKind): PlanSheet {
    if (!opened.day || (imports.length === 0 && kind === opened.kind)) return opened;
    return daySheet(kind, daysAfter(steps())(opened.day.shoot.id) ?? opened.day, workspace);
  }
  function add(title: string, sheet: PlanSheet, reading: Reading, isNewDay = false): void {
    const plan = planImport(sheet, reading, newId, choices);
    for (const [index, { outcome }] of plan.entries()) outcomes.set(reading.rows[index], outcome);
    const wrap = laterWrap(sheet, plan);
    if (wrap) {
      plan.push(wrap);
      const message = `${title}: Wrap moves to ${wrap.values.plannedStart}, where the file’s blocks end.`;
      notes.push({ severity: 'note', message, answers: [] });
    }
    const planned = { title, sheet, plan, missing: missingRows(sheet, plan) };
    // A new day opens with the project's usual blocks, which give way to the file's own times.
    const replacesAll = isNewDay && reading.rows[0]?.plannedStart;
    imports.push(isNewDay ? { ...planned, missing: [] } : planned);
    unwritten.push({ ...planned, removed: replacesAll ? planned.missing.map(({ id }) => id) : choices.removed });
  }
  function addDays(reading: Reading, into: Project, { date: near, timeZone }: Day['shoot']): void {
    const names = [...new Set(reading.rows.map(({ day }) => String(day)))];
    for (const [name, date] of datesOfDays(names, into, near)) days.push({ name, date: choices.dates?.[name] ?? date });
    const byDate = groupBy(reading.rows, (row) => days.find(({ name }) => name === row.day)?.date ?? '');
    byDate.delete('');
    const { shootIds, steps: arranging } = arrangeDays(into, byDate, into.details.timeZone ?? timeZone, newId);
    steps().push(...arranging);
    const dayAfter = daysAfter(written);
    for (const [date, rows] of byDate) {
      const day = dayAfter(shootIds.get(date) ?? '');
      if (!day) throw new Refusal('blocked', 'The project’s days are still being fetched. That needs a connection.');
      add(
        formatDate(date, 'short'),
        daySheet('schedule', day, workspace),
        { ...reading, rows },
        !into.projectDays.get(day.shoot.id),
      );
    }
  }

  for (const kind of ORDER) {
    const own = [...parts.entries()].filter(
      ([index, part]) => part.kind === kind && isPartTaken(part, index, choices) !== false,
    );
    if (own.length === 0) continue;
    const sheet = sheetOf(kind);
    const [first, ...others] = own.flatMap(([index, part]) => {
      const reading = readInto(sheet, part.table, {
        ...choices.corrections?.[index],
        ...numbered,
        loose: part.loose,
        earlier: rowsOfKind(readings, kind),
        allDays: allDays || (Boolean(project) && !isPartTaken(part, index, choices)),
        knownMappings,
      });
      (isPartTaken(part, index, choices) ? readings : undecided).set(index, reading);
      return readings.get(index) ?? [];
    });
    if (!first) continue;
    const reading = joinReadings([first, ...others]);
    if (allDays && kind === 'schedule' && project && opened.day) addDays(reading, project, opened.day.shoot);
    else add(KIND_TITLES[kind], sheet, reading);
  }
  function outcomeOf(part: number, place: number): RowImport['outcome'] {
    const row = readings.get(part)?.rows[place];
    // It is in no plan while its day has no date, or where an earlier table has the same person.
    return outcomes.get(row) ?? (row?.day ? 'new' : 'same');
  }
  const questions = fileQuestions(
    { tables, parts, readings, undecided, currency: opened.currency, mayFillDays: Boolean(project && opened.day) },
    choices,
  );
  const checkedSteps = (): Step[] => (steps().length > 0 ? [...written, step('import.check', {})] : []);
  return { readings, questions: [...questions, ...notes], outcomeOf, imports, days, steps: checkedSteps };
}
