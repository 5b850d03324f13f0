import type { SheetRow } from '../sheets/column';
import type { SheetKind } from '../sheets/sheets';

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
  /** Whether a row is imported, whatever it looks like. */
  rows?: Record<number, boolean>;
}

export const cellKey = (row: number, column: number): string => `${row}/${column}`;

export function corrected(earlier: Corrections, later: Corrections): Corrections {
  return {
    ...earlier,
    ...later,
    cells: { ...earlier.cells, ...later.cells },
    confirmed: { ...earlier.confirmed, ...later.confirmed },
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
  /** The answer that leaves the reading as it is, where the question asks for no more than a look. */
  asItStands?: Answer;
}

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
  /** It is a schedule of more than one day. */
  hasDays?: boolean;
}

export function questionsIn({ problems }: Pick<Reading, 'problems'>): Problem[] {
  return problems.filter(({ severity }) => severity === 'question');
}

/**
 * A question that only asks for a look joins another about the same table, whose answers then settle both. Its other
 * answers stay on offer.
 */
export function withQuestionsJoined(problems: Problem[]): Problem[] {
  const general = questionsIn({ problems }).filter(
    ({ answers, column }) => answers[0] && (column === undefined || answers[0].rows),
  );
  const main = general.find(({ asItStands }) => !asItStands) ?? general.find(({ answers }) => answers[1]) ?? general[0];
  const changesOf = ({ answers, asItStands }: Problem): Answer[] => answers.filter((answer) => answer !== asItStands);
  const isTaken = ({ label }: Answer): unknown => main?.answers.some((answer) => answer.label === label);
  const others = general.filter((each) => each !== main && each.asItStands && !changesOf(each).some(isTaken));
  if (!main || others.length === 0) return problems;
  const answers = [main, ...others].flatMap((own, _, all) => {
    const rest = all.flatMap((each): Corrections[] => (each !== own && each.asItStands ? [each.asItStands] : []));
    const settled = rest.reduce(corrected, {});
    return (own === main ? own.answers : changesOf(own)).map((answer) => ({
      ...corrected(settled, answer),
      label: answer.label,
    }));
  });
  const asItStands = answers.find(({ label }) => label === main.asItStands?.label);
  const message = general.flatMap((each) => (each === main || others.includes(each) ? each.message : [])).join(' ');
  return problems.flatMap((each) =>
    each === main ? { ...main, message, answers, asItStands } : others.includes(each) ? [] : each,
  );
}
