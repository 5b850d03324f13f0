import type { ReactNode } from 'react';

export interface GridColumn {
  key: string;
  title: string;
  width: number;
  /** A flag's text is "yes" or "no", and it shows as a box to tick. */
  look?: 'flag' | 'figure';
  readOnly?: boolean;
  /** It tells the rows apart, so a narrow screen keeps it in view. */
  naming?: boolean;
  /** Offered while typing. */
  suggestions?: readonly string[];
  /** The cell holds several names, parted by semicolons. */
  list?: boolean;
  /** Lines that are pasted into its open cell are one text, and not rows. */
  multiline?: boolean;
  /** Only a suggestion will do, so the first that fits is taken. */
  closed?: boolean;
  header?: ReactNode;
  /** A cell that is not text. Copy and paste pass over it. */
  picture?: { render(rowId: string): ReactNode; open(rowId: string): void };
}

export interface CellEdit {
  rowId: string;
  column: GridColumn;
  text: string;
}

export interface CellNote {
  /** Quiet text beside the value. */
  hint?: string;
  tone?: 'question' | 'warning' | 'faded' | 'marked';
  message?: string;
}

export interface GridSort {
  key: string;
  direction: 'ascending' | 'descending';
}

export interface GridProps {
  label: string;
  columns: readonly GridColumn[];
  rowIds: readonly string[];
  readOnly?: boolean;
  /** An open cell's text outlives the grid and a reload. */
  keepsTyping?: boolean;
  text(rowId: string, column: GridColumn): string;
  note?(rowId: string, column: GridColumn): CellNote | undefined;
  /** The row that has taken the place of one that went, which the cursor then follows. */
  successorOf?(rowId: string): string | undefined;
  /** The colour behind a row's number. */
  rowColour?(rowId: string): string | undefined;
  sort?: GridSort;
  /** With it, a heading can be clicked. */
  onSort?(columnKey: string): void;
  rowNumber?(rowId: string): number;
  /** Throw at once to refuse what was typed, and the cell stays open. Otherwise resolve when it is saved. */
  onEdit(edits: CellEdit[], typed?: string): Promise<unknown> | undefined;
  /** With it, the last row is a blank one to type a new row into. */
  adding?: { prompt: string; newId(): string };
  onInsert?(rowId: string, beforeId: string): Promise<unknown>;
  onMove?(rowIds: string[], beforeId: string | undefined): Promise<unknown>;
  onRemove?(rowIds: string[]): Promise<unknown>;
  /** Return true to take a paste over. */
  onPaste?(cells: string[][]): boolean;
  /** A new object moves the cursor there. */
  reveal?: { rowId: string; columnKey: string };
  /** Shown above the grid, given the rows that are selected, and the first and last of the columns. */
  toolbar?(
    selected: string[],
    rows: Record<'insert' | 'remove', () => void>,
    columns: Record<'left' | 'right', number>,
  ): ReactNode;
}
