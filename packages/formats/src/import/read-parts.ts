import { fold, groupBy } from '@shootday/core';
import type { Table } from '../files/table';
import type { SheetRow } from '../sheets/column';
import { KIND_TITLES } from '../sheets/sheets';
import type { Part } from './find-parts';
import { marksADay } from './kinds/schedule-days';
import { summaryRows } from './kinds/top-sheet';
import { readTable } from './read-table';
import { type Corrections, corrected, type Problem, type Reading } from './reading';
import { columnLetters, type ReadOptions } from './worksheet';

/** What a person has decided about a file as a whole. */
export interface FileChoices {
  /** The file must be opened again with it. */
  charset?: string;
  /** Whether each part is imported, by its place. */
  taken?: Record<number, boolean>;
  doubtsSeen?: boolean;
  /** Each day of a schedule goes to its own day of the project. */
  allDays?: boolean;
  /** By the part's place. */
  corrections?: Record<number, Corrections>;
}

export interface FileQuestion extends Problem {
  answers: (FileChoices & { label: string })[];
}

const MAX_NAMED = 4;
const PLURALS: Partial<Record<string, string>> = { 'Import it': 'Import them', 'Leave it out': 'Leave them out' };
const inPlural = (label: string): string => PLURALS[label] ?? label;

/** "Cast, rows 4–12". Its columns are named only where it does not start at the first. */
export function placeOfPart({ region: { top, bottom, left, right }, sheet }: Part, tables: readonly Table[]): string {
  const rows = top === bottom ? `row ${top + 1}` : `rows ${top + 1}–${bottom + 1}`;
  const columns = left > 0 && `columns ${columnLetters(left)}–${columnLetters(right)}`;
  return [tables.length > 1 && `“${tables[sheet]?.name}”`, rows, columns].filter(Boolean).join(', ');
}

/** What must be settled before a file's parts are worth reading closely. */
export function fileQuestions(
  tables: readonly Table[],
  parts: readonly Part[],
  choices: FileChoices = {},
): FileQuestion[] {
  const { charsetDoubt, doubts = [] } = tables[parts[0]?.sheet ?? 0] ?? {};
  const questions: FileQuestion[] = [];
  const ask = (message: string, answers: FileQuestion['answers']): number =>
    questions.push({ severity: 'question', message, answers });
  if (charsetDoubt && !choices.charset)
    ask('The file does not say which character set it uses. Which spelling is right?', charsetDoubt.choices);
  if (doubts.length > 0 && !choices.doubtsSeen) ask(doubts.join(' '), [{ label: 'Go on', doubtsSeen: true }]);

  const open = [...parts.entries()].filter(([index, { taken }]) => (choices.taken?.[index] ?? taken) === undefined);
  const places = open.slice(0, MAX_NAMED).map(([, part]) => placeOfPart(part, tables));
  const deciding = (taken: boolean): FileChoices['taken'] => ({
    ...choices.taken,
    ...Object.fromEntries(open.map(([index]) => [index, taken])),
  });
  const isOtherDay = ({ kind, sheet }: Part): boolean =>
    kind === 'schedule' &&
    marksADay(tables[sheet]?.name ?? '') &&
    parts.some((part) => part.taken && part.sheet !== sheet);
  const joinsDays = !choices.allDays && open.some(([, part]) => isOtherDay(part));
  if (open[0])
    ask(
      `There may be more for ${KIND_TITLES[open[0][1].kind]} in ${places.join('; ')}${open.length > MAX_NAMED ? ' and elsewhere' : ''}.${joinsDays ? ' Importing that too puts another day’s rows into this one.' : ''}`,
      [
        { label: 'Import that too', taken: deciding(true) },
        ...(open[1] ? open.slice(0, MAX_NAMED) : []).map(([index], at) => ({
          label: `Add only ${places[at]}`,
          taken: { ...deciding(false), [index]: true },
        })),
        { label: 'Leave that out', taken: deciding(false) },
      ],
    );
  return questions;
}

/** Takes out of several tables' readings the questions that only ask for a look, and makes them one. */
export function sharedQuestion(readings: Map<number, Reading>, { corrections }: FileChoices): FileQuestion[] {
  const asked = [...readings].flatMap(([part, reading]) => {
    const question = reading.problems.find(({ asItStands }) => asItStands);
    return question?.asItStands ? { part, reading, question, usual: question.asItStands } : [];
  });
  if (asked.length < 2) return [];
  for (const { reading, question } of asked) reading.problems = reading.problems.filter((each) => each !== question);
  const choosing = (label: string): FileQuestion['answers'][number] => {
    const chosen = asked.map(({ part, question, usual }) => {
      const { label: _, ...answer } = question.answers.find((each) => inPlural(each.label) === label) ?? usual;
      return [part, corrected(corrections?.[part] ?? {}, answer)];
    });
    return { label, corrections: { ...corrections, ...Object.fromEntries(chosen) } };
  };
  const [usual = '', differs] = new Set(asked.map((each) => inPlural(each.usual.label)));
  const changes = asked.flatMap((each) => each.question.answers.filter((answer) => answer !== each.usual));
  const labels = new Set([...changes.map(({ label }) => inPlural(label)), differs ? 'Go on' : usual]);
  const message = [...new Set(asked.map(({ question }) => question.message))].join(' ');
  return [{ severity: 'question', message, answers: [...labels].map(choosing) }];
}

/** A call sheet numbers its characters and its locations, and its scenes give only the numbers. */
export function numberedIn(parts: readonly Part[]): Pick<ReadOptions, 'characters' | 'places'> {
  if (!parts.some(({ kind }) => kind === 'schedule' || kind === 'script')) return {};
  const characters = new Map<string, string>();
  for (const { table } of parts.filter(({ kind }) => kind === 'crew')) {
    const { rows, sources } = readTable(table, 'crew');
    for (const [index, { role, isTalent }] of rows.entries()) {
      const number = Number.parseInt(table.rows[sources[index] ?? -1]?.find(Boolean) ?? '', 10);
      if (isTalent && role && number) characters.set(String(number), String(role));
    }
  }
  const listed = parts.find(({ kind }) => kind === 'locations');
  return {
    characters,
    places: listed && readTable(listed.table, 'locations').rows.map(({ name }) => String(name ?? '')),
  };
}

/** A call sheet may name its director at the top, and again in the crew's table. */
function isListed(row: SheetRow, listed: SheetRow): boolean {
  return ['role', 'email'].every(
    (field) => !row[field] || !listed[field] || fold(`${row[field]}`) === fold(`${listed[field]}`),
  );
}

/** The readings of several tables of one kind, as one. Its headings and sources are those of the first. */
export function joinReadings([first, ...others]: [Reading, ...Reading[]]): Reading {
  const rows = [...first.rows];
  for (const other of others) {
    const people = groupBy(rows, ({ personName }) => personName);
    for (const row of other.rows) {
      const same = row.personName && people.get(row.personName)?.find((listed) => isListed(row, listed));
      if (same) Object.assign(same, { ...row, ...same });
      else rows.push(row);
    }
  }
  const all = [first, ...others];
  const problems = all.flatMap((each) => each.problems);
  const sums = summaryRows(first.kind === 'budget' ? all.map((each) => each.rows) : []);
  for (const { name } of sums)
    problems.push({
      severity: 'note',
      message: `Left out: “${name}” is the total of another table’s lines.`,
      answers: [],
    });
  return { ...first, rows: rows.filter((row) => !sums.has(row)), problems };
}
