/** A cell that is merged down over the rows below it. */
export interface Merge {
  row: number;
  column: number;
  lastRow: number;
}

/** Cells as text. Every kind of file is read into these, so one preview can show and fix them all. */
export interface Table {
  /** A workbook's name for the sheet. */
  name?: string;
  rows: string[][];
  /** For a screenplay, each row's scene as Fountain text, without its heading. */
  scripts?: string[];
  /** What the format can only be. */
  holds?: 'crew' | 'script';
  /** Typed lines have no headings, but their shape says which field each column is, unless there is a doubt. */
  typed?: { fields: readonly (string | undefined)[]; doubt?: string };
  /** The texts that a workbook held as numbers. */
  numbers?: ReadonlySet<string>;
  merges?: readonly Merge[];
  /** The workbook does not show this sheet. */
  hidden?: boolean;
  hiddenRows?: ReadonlySet<number>;
}

/** Without the outer spaces and invisible marks that come along when text is copied. */
export function cleanCell(cell: string): string {
  if (!/[^ -~]/.test(cell)) return cell.trim();
  return cell
    .replace(/[\0\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}
