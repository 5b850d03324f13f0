import { count } from '@shootday/core';
import type { Table } from '../files/table';
import { columnLetters } from '../files/table';
import { KIND_TITLES } from '../sheets/sheets';
import type { Part } from './find-parts';
import { reconcileTotals } from './kinds/reconcile-totals';
import { marksADay } from './kinds/schedule-days';
import { mayHold } from './likeliest-sheet';
import { listed, quoted, textOfRow } from './quoting';
import {
  type Answer,
  type Corrections,
  corrected,
  type Guess,
  headingsKey,
  type Problem,
  questionsIn,
  type Reading,
} from './reading';
import { NAMED_TOTAL } from './sift-rows';

/** What a person has decided about a file as a whole. */
export interface FileChoices {
  /** The file must be opened again with it. */
  charset?: string;
  /** The parts must be found again on it. */
  sheet?: number;
  /** Whether each part is imported, by its place. */
  taken?: Record<number, boolean>;
  /** The names of the guesses in each review that was answered. */
  reviewed?: string[];
  /** Each day of a schedule goes to its own day of the project. */
  allDays?: boolean;
  /** By the part's place. */
  corrections?: Record<number, Corrections>;
}

export type FileAnswer = FileChoices & { label: string };

/** All of a file's guesses. Any answer to it accepts those that it does not correct. */
export interface Review {
  guesses: (Guess<FileAnswer> & { part?: number })[];
  /** A question about a whole table, which is decided along with them. */
  question?: string;
  answers: FileAnswer[];
}

export interface FileQuestion extends Problem {
  answers: FileAnswer[];
  review?: Review;
}

const MAX_SHEETS_OFFERED = 4;

interface OpenedFile {
  tables: readonly Table[];
  parts: readonly Part[];
  /** Of each part that is imported, by its place. */
  readings: ReadonlyMap<number, Reading>;
  /** Of each part that may yet be imported. Their guesses are reviewed along with that question. */
  undecided?: ReadonlyMap<number, Reading>;
  /** It is imported into a day of a project, whose other days it could fill. */
  mayFillDays?: boolean;
  currency?: string;
  /** What each part was read with, where that is more than the choices say. */
  corrections?: FileChoices['corrections'];
}

/** "Cast, rows 4–12". Its columns are named only where it does not start at the first. */
export function placeOfPart({ region: { top, bottom, left, right }, sheet }: Part, tables: readonly Table[]): string {
  const rows = top === bottom ? `row ${top + 1}` : `rows ${top + 1}–${bottom + 1}`;
  const columns = left > 0 && `columns ${columnLetters(left)}–${columnLetters(right)}`;
  return [tables.length > 1 && `“${tables[sheet]?.name}”`, rows, columns].filter(Boolean).join(', ');
}

/** As an answer, it also accepts the review. */
const fillingDays = ({ mayFillDays }: OpenedFile, { allDays }: FileChoices): FileAnswer[] =>
  mayFillDays && !allDays ? [{ label: 'Fill the project’s days', allDays: true }] : [];

/** A workbook may have a sheet for each day. */
function askWhichSheet(file: OpenedFile, choices: FileChoices): FileQuestion | undefined {
  const { tables, parts } = file;
  const { taken, allDays } = choices;
  const open = [...parts.entries()].filter(([index, part]) => isPartTaken(part, index, choices) === undefined);
  if (open.length === 0) return undefined;
  const deciding = (isTaken: boolean): FileChoices => ({
    taken: { ...taken, ...Object.fromEntries(open.map(([index]) => [index, isTaken])) },
  });
  const only = (sheet = 0): string => `Only ${tables[sheet]?.name}`;
  return {
    severity: 'question',
    message: `There may be another day in ${listed(open, ([, part]) => placeOfPart(part, tables))}.`,
    answers: [
      { label: only(parts[0]?.sheet), ...deciding(false) },
      ...Array.from(new Set(open.map(([, { sheet }]) => sheet)), (sheet) => ({ label: only(sheet), sheet })),
      { label: allDays ? 'Import them all' : 'It is all one day', ...deciding(true) },
      ...fillingDays(file, choices).map((answer) => ({ ...answer, ...deciding(true) })),
    ],
  };
}

/** Whether a part is imported, or nothing while that is open. Filling a project's days takes each sheet that is named for one. */
export const isPartTaken = ({ taken, table }: Part, index: number, choices: FileChoices): boolean | undefined =>
  choices.taken?.[index] ?? taken ?? ((choices.allDays && marksADay(table.name ?? '')) || undefined);

/** How the file was opened, and which of its tables belong to the list. */
function guessesAboutFile({ tables, parts }: OpenedFile, { taken, sheet: chosen }: FileChoices): Review['guesses'] {
  const opening = (tables[parts[0]?.sheet ?? 0]?.doubts ?? []).map(({ message, alternative }) => {
    const sheet = tables.findIndex(({ name }) => name === alternative?.name);
    return { name: message, message, answers: alternative?.name ? [{ label: alternative.name, sheet }] : [] };
  });
  const belonging = [...parts.entries()].flatMap(([index, part]) => {
    if (!part.isGuessed || taken?.[index] !== undefined) return [];
    const cells = part.table.rows.findLast(
      (each) => each.filter(Boolean).length > 1 && !each.some((cell) => NAMED_TOTAL.test(cell)),
    );
    const place = placeOfPart(part, tables) + (cells ? `, with ${quoted(textOfRow({ cells }))}` : '');
    return {
      name: `part ${index}`,
      message: `Another table for ${KIND_TITLES[part.kind]} is ${part.taken ? 'imported' : 'left out'}: ${place}.`,
      answers: [
        { label: part.taken ? 'Leave that out' : 'Import that too', taken: { ...taken, [index]: !part.taken } },
      ],
    };
  });
  const unread = tables.flatMap((table, sheet) =>
    parts[0] && !parts.some((part) => part.sheet === sheet) && mayHold(table, parts[0].kind)
      ? { name: table.name ?? '', sheet }
      : [],
  );
  const sheets = {
    name: 'sheets',
    message: `${count(unread.length, 'sheet')} ${unread[1] ? 'are' : 'is'} left out: ${listed(unread, ({ name }) => quoted(name))}.`,
    answers: unread.slice(0, MAX_SHEETS_OFFERED).map(({ name, sheet }) => ({ label: `Read ${name} instead`, sheet })),
  };
  return [...opening, ...belonging, ...(unread[0] && chosen === undefined ? [sheets] : [])].map((guess) => ({
    ...guess,
    places: [],
  }));
}

const allReadings = ({ readings, undecided = new Map() }: OpenedFile): [number, Reading][] => [
  ...readings,
  ...undecided,
];

/** A part and those with the same headings. What is decided about the columns of one holds for them all. */
function partsLike(part: number, file: OpenedFile): number[] {
  const keys = new Map(
    allReadings(file).map(([index, { kind, headings }]) => [
      index,
      headings.some(Boolean) ? headingsKey(kind, headings) : index,
    ]),
  );
  return [...keys.keys()].filter((index) => keys.get(index) === keys.get(part));
}

function inPart(part: number, answers: Answer[], file: OpenedFile, { corrections }: FileChoices): FileAnswer[] {
  return answers.map(({ label, ...answer }) => {
    const parts = answer.mapping && !Object.keys(answer.cells ?? {})[0] ? partsLike(part, file) : [part];
    const changed = parts.map((each) => [each, corrected(corrections?.[each] ?? {}, answer)]);
    return { label, corrections: { ...corrections, ...Object.fromEntries(changed) } };
  });
}

const asksWhichDay = ({ answers }: Problem): boolean => answers.some(({ day }) => day);

/** Takes the first question about a whole table out of its reading, or a lone one such as whether someone is a minor. */
function takeTableQuestion(file: OpenedFile, choices: FileChoices): FileQuestion | undefined {
  const { readings } = file;
  const isLone = [...readings.values()].flatMap(questionsIn).length === 1;
  const isEitherOr = (answers: Answer[]): boolean =>
    isLone && answers.length === 2 && answers.every(({ confirmed }) => confirmed);
  for (const [part, reading] of readings) {
    const question = questionsIn(reading).find(
      ({ answers, row }) =>
        answers[0] &&
        (row === undefined ||
          isEitherOr(answers) ||
          answers[0].rows ||
          answers.some(({ mapping, day }) => mapping ?? day)),
    );
    if (!question) continue;
    reading.problems = reading.problems.filter((each) => each !== question);
    const filling = asksWhichDay(question) ? fillingDays(file, choices) : [];
    return { ...question, answers: [...inPart(part, question.answers, file, choices), ...filling] };
  }
  return undefined;
}

function reviewOf(
  all: Review['guesses'],
  question: FileQuestion | undefined,
  { reviewed = [] }: FileChoices,
): FileQuestion {
  const fresh = all.flatMap(({ name, isAccepted }) => (isAccepted || reviewed.includes(name) ? [] : name));
  const accepting = (answer: FileAnswer): FileAnswer => ({ ...answer, reviewed: [...reviewed, ...fresh] });
  const guesses = all.map((guess) => ({ ...guess, answers: guess.answers.map(accepting) }));
  const answers = (question?.answers ?? (fresh[0] ? [{ label: 'That is right' }] : [])).map(accepting);
  const numbered = (text: string, at: number): string => (all[1] ? `(${at + 1}) ${text}` : text);
  const items = guesses.map(({ message }, at) => numbered(message, at));
  return {
    severity: answers[0] ? 'question' : 'note',
    message: [question?.message ?? [], all[1] ? 'Check these:' : 'Check this:', items].flat().join(' '),
    answers: answers.concat(
      guesses.flatMap((guess, at) => guess.answers.map((answer) => ({ ...answer, label: numbered(answer.label, at) }))),
    ),
    review: { guesses, question: question?.message, answers },
  };
}

function guessesAboutParts(file: OpenedFile, choices: FileChoices): Review['guesses'] {
  const all = allReadings(file);
  const sheetOf = (part: number): string | undefined => file.tables[file.parts[part]?.sheet ?? 0]?.name;
  const [kinds, sheets] = [new Set(all.map(([, { kind }]) => kind)), new Set(all.map(([part]) => sheetOf(part)))];
  return all.flatMap(([part, { kind, guesses }]) => {
    const [first] = partsLike(part, file);
    const listed = all.flatMap(([index, other]) => (index === first && index !== part ? other.guesses : []));
    const isRepeat = ({ name, answers }: Guess): boolean =>
      answers.some(({ mapping }) => mapping) && listed.some((other) => other.name === name);
    const place = [sheets.size > 1 && sheetOf(part), kinds.size > 1 && KIND_TITLES[kind]].filter(Boolean).join(', ');
    return guesses
      .filter((guess) => !isRepeat(guess))
      .map((guess) => ({
        ...guess,
        part,
        name: `${part} ${guess.name}`,
        message: place ? `${place}: ${guess.message}` : guess.message,
        answers: inPart(part, guess.answers, file, choices),
      }));
  });
}

/** What is asked about a file as a whole. Once its review is answered, that stays as a note. */
export function fileQuestions(file: OpenedFile, choices: FileChoices): FileQuestion[] {
  reconcileTotals(file, file.corrections ?? choices.corrections);
  const { charsetDoubt } = file.tables[file.parts[0]?.sheet ?? 0] ?? {};
  const message = 'The file does not say which character set it uses. Which spelling is right?';
  const charset: FileQuestion[] =
    charsetDoubt && !choices.charset ? [{ severity: 'question', message, answers: charsetDoubt.choices }] : [];
  const guesses = [...guessesAboutFile(file, choices), ...guessesAboutParts(file, choices)];
  const mayFill = file.mayFillDays && [...file.readings.values()].some((each) => questionsIn(each).some(asksWhichDay));
  const question =
    askWhichSheet(file, choices) ?? (guesses[0] || mayFill ? takeTableQuestion(file, choices) : undefined);
  return charset.concat(guesses[0] ? reviewOf(guesses, question, choices) : (question ?? []));
}
