export interface CellPlace {
  row: number;
  column: number;
}

/** A cell that is merged down over the rows below it. */
export interface Merge extends CellPlace {
  lastRow: number;
}

/** A rectangle of cells, with its edges. Rows and columns count from 0. */
export interface Region {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export interface CharsetDoubt {
  /** Each is labelled with some of the file's words, as it spells them. */
  choices: { charset: string; label: string }[];
  /** The character sets that are easily mistaken for each other agree on this file. */
  isSlight: boolean;
}

/** Why a cell's text may not be what was written, and what else it could be. */
export interface CellDoubt {
  cause: string;
  alternative?: string;
}

/** Cells as text. Every kind of file is read into these, so one preview can show and fix them all. */
export interface Table {
  /** A workbook's name for the sheet. */
  name?: string;
  rows: string[][];
  /** What its rows stand under, in a workbook with a sheet for each scene or category. */
  section?: string;
  /** For a screenplay, each row's scene as Fountain text, without its heading. */
  scripts?: string[];
  /** Its speakers who are known only by the look of a line, those who say least first. */
  guessedCast?: string[];
  /** What the format can only be. */
  holds?: 'crew' | 'script';
  /** Typed lines have no headings, but their shape says which field each column is, unless there is a doubt. */
  typed?: { fields: readonly (string | undefined)[]; doubt?: string; lines?: readonly string[]; isNumbered?: boolean };
  /** The rows that have a typed list's shape, but may belong to the text around it. */
  strays?: readonly number[];
  /** The rows that a table of another kind reads whole. */
  readElsewhere?: readonly number[];
  /** The texts that a workbook held as numbers. */
  numbers?: ReadonlySet<string>;
  /** The texts that the file sets off: by bold or larger type, a colour, a heading's style, or a merge across columns. */
  emphasised?: ReadonlySet<string>;
  merges?: readonly Merge[];
  /** The rows in which a formula adds up its own column. */
  sumRows?: ReadonlySet<number>;
  /** It was read from a printed page, which does not show all its merges. */
  isPrinted?: boolean;
  /** The workbook does not show this sheet. */
  hidden?: boolean;
  hiddenRows?: ReadonlySet<number>;
  /** The part of its sheet that it was cut from. The cells outside are blank. */
  region?: Region;
  /** How far each row of a document is set in. */
  indents?: number[];
  /** What a person must confirm about the way that it was read, with the named table that the other way gives. */
  doubts?: { message: string; alternative?: Table }[];
  /** By the cell's text. */
  cellDoubts?: ReadonlyMap<string, CellDoubt>;
  charsetDoubt?: CharsetDoubt;
}

/** "A", "B", "AA", as a spreadsheet letters its columns. */
export function columnLetters(index: number): string {
  return (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

export function withDoubt(table: Table, message: string, alternative?: Table): Table {
  return { ...table, doubts: [...(table.doubts ?? []), { message, alternative }] };
}

/** A table, and each other way to read it as a hidden sheet. */
export function withAlternatives(table: Table): Table[] {
  return [
    table,
    ...(table.doubts ?? []).flatMap(({ alternative }) => (alternative ? { ...alternative, hidden: true } : [])),
  ];
}

export const withLineFeeds = (text: string): string => text.replace(/\r{1,2}\n|\r/g, '\n');

/** Without the outer spaces and invisible marks that come along when text is copied. */
export function cleanCell(cell: string): string {
  if (!/[^ -~]/.test(cell)) return cell.trim();
  return cell
    .replace(/[\0\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

export interface OpenOptions {
  /** That of a text file that is not Unicode. */
  charset?: string;
  /** Called with the share of a PDF's pages that have been read. */
  onProgress?(share: number): void;
}
