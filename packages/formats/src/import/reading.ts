import { groupBy } from '@shootday/core';
import type { Doubt, Value } from '../sheets/cell-type';
import type { SheetRow } from '../sheets/column';
import type { SheetKind } from '../sheets/sheets';
import type { LooseRow } from './line';

/** The field that each column of a table fills. */
export type Mapping = (string | undefined)[];

/** Mappings that a person corrected in earlier files, by `headingsKey`. Once stored, a column that is not read is null. */
export type KnownMappings = Record<string, (string | null | undefined)[]>;

export const headingsKey = (kind: SheetKind, headings: readonly string[]): string =>
  [kind, ...headings].join('\t').trimEnd().toLowerCase();

/** What a person has decided about a table. Rows and columns count from 0. */
export interface Corrections {
  /** −1 where the table has none. */
  headerRow?: number;
  mapping?: Mapping;
  /** Fields that were asked for, and that the file does not have. */
  without?: string[];
  /** New text, by `cellKey`. */
  cells?: Record<string, string>;
  /** What was questioned and is right as it stands: cells by `cellKey`, and other doubts by their names. */
  confirmed?: Record<string, true>;
  /** The only one of a schedule's days that is imported. */
  day?: string;
  /** The guesses that were taken back, by their names. */
  undone?: Record<string, true>;
  /** Whether a row is imported, whatever it looks like. */
  rows?: Record<number, boolean>;
}

export interface ReadOptions extends Corrections {
  knownMappings?: KnownMappings;
  loose?: readonly LooseRow[];
  /** The character that each cast number stands for. */
  characters?: ReadonlyMap<string, string>;
  /** The same, in the project that the file goes into. */
  projectCast?: ReadonlyMap<number, string>;
  /** The rows of the file's earlier tables of this kind, which a budget's last total counts too. */
  earlier?: readonly SheetRow[];
  /** Reads every day of a schedule, and does not ask which. */
  allDays?: boolean;
  /** The file's locations, for a schedule that gives only their numbers. */
  places?: readonly { name: string; number?: number }[];
  /** Whether the caller reads the column with this heading itself. */
  isReadLater?(heading: string): boolean;
  /** The default is US dollars. */
  currency?: string;
  /** The day of the shoot. Without it, ages are counted today and a schedule's date is not checked. */
  date?: string;
  /** The shoot covers an event, at which breakfast and getting ready are filmed. */
  isEvent?: boolean;
  /** Why the shoot cannot take a value that reads well: a shooter who is no member, say. */
  check?(field: string, value: Value): Doubt | undefined;
}

export const cellKey = (row: number, column: number): string => `${row}/${column}`;

export function corrected(earlier: Corrections, later: Corrections): Corrections {
  return {
    ...earlier,
    ...later,
    cells: { ...earlier.cells, ...later.cells },
    confirmed: { ...earlier.confirmed, ...later.confirmed },
    undone: { ...earlier.undone, ...later.undone },
    rows: { ...earlier.rows, ...later.rows },
  };
}

export interface Answer extends Corrections {
  label: string;
}

export interface Problem {
  /** A question must be answered before anything is imported. A note says what was left out or assumed. */
  severity: 'question' | 'note';
  /** It names the row, the column and the cause. */
  message: string;
  row?: number;
  column?: number;
  /** That of its column. */
  heading?: string;
  answers: Answer[];
}

/** What was inferred, and not read. It holds in the reading, and each of its answers takes it back. */
export interface Guess<Alternative = Answer> {
  name: string;
  /** It quotes the file. */
  message: string;
  /** The cells or rows that it is about. */
  places: { row: number; column?: number }[];
  answers: Alternative[];
  /** It is listed but needs no answer, as where it follows from a row that a person chose to import. */
  isAccepted?: boolean;
}

const MAX_ROWS_NAMED = 4;

export interface Reading {
  kind: SheetKind;
  headerRow: number;
  headings: string[];
  mapping: Mapping;
  /** A scene's also has its `set`, and a schedule's its `day` where all days are read. */
  rows: SheetRow[];
  /** For each of `rows`, the table's row that it came from. */
  sources: number[];
  problems: Problem[];
  guesses: Guess[];
  /** It is a schedule of more than one day. */
  hasDays?: boolean;
  /** How far a person's answers knowingly take a budget from its own total, as by leaving its tax out. */
  offTotal?: number;
}

export function questionsIn({ problems }: Pick<Reading, 'problems'>): Problem[] {
  return problems.filter(({ severity }) => severity === 'question');
}

/** The guesses of one name as one, which quotes the first. It has the answers that they all have. */
export function foldGuesses(guesses: readonly Guess[]): Guess[] {
  return [...groupBy(guesses, ({ name }) => name).values()].flatMap((alike) => {
    const [first] = alike;
    if (!first) return [];
    const places = alike.flatMap((each) => each.places);
    const [, ...rows] = new Set(places.map(({ row }) => row + 1));
    const others =
      rows.length > MAX_ROWS_NAMED ? `${rows.length} more rows` : `row${rows[1] ? 's' : ''} ${rows.join(', ')}`;
    const answers = first.answers.flatMap((answer): Answer[] => {
      const same = alike.flatMap((each) => each.answers.find(({ label }) => label === answer.label) ?? []);
      const all = <T>(part: (each: Answer) => Record<string, T> | undefined): Record<string, T> =>
        Object.fromEntries(same.flatMap((each) => Object.entries(part(each) ?? {})));
      return same.length < alike.length
        ? []
        : [
            {
              ...answer,
              cells: all((each) => each.cells),
              rows: all((each) => each.rows),
              confirmed: all((each) => each.confirmed),
            },
          ];
    });
    return { ...first, places, answers, message: first.message + (rows[0] ? ` Likewise ${others}.` : '') };
  });
}
