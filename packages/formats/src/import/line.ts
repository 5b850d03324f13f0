import type { SheetRow } from '../sheets/column';

/** A row of a sheet that is in none of its tables. */
export interface LooseRow {
  row: number;
  cells: string[];
  /** How far a document sets it in. */
  indent?: number;
  /** It stands with the list, and is asked about whatever it holds. */
  isStray?: boolean;
}

/** A row of the table on its way to becoming a row of the sheet. */
export interface Line extends LooseRow {
  values: SheetRow;
  /** The section row that it stands under. */
  section?: string;
  /** What the star after its name refers to. */
  footnote?: string;
  /** By their columns, the cells as they were written, where some words were taken off. */
  written?: Record<number, string>;
}

/** Has a cell read as another text, and remembers what was written. */
export function rewrite(line: Line, index: number, text: string): void {
  line.written = { [index]: line.cells[index] ?? '', ...line.written };
  line.cells = line.cells.with(index, text);
}
