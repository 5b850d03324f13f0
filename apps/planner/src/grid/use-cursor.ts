import { useMemo, useState } from 'react';
import type { GridProps } from './grid-props';

/** A place holds on to its row's id, so that it stays put when someone else adds or moves rows. */
interface Place {
  id?: string;
  row: number;
  column: number;
}

export interface Cursor {
  /** The grid's rows, then those still being saved, then the blank one. */
  rows: readonly string[];
  row: number;
  column: number;
  range: Record<'top' | 'bottom' | 'left' | 'right', number>;
  /** The selected rows that are saved. */
  selected: string[];
  go(row: number, column: number, extend?: boolean): void;
  /** Puts the cursor on a row that may not be there yet. */
  follow(id: string): void;
  /** Turns the blank row into a real one while `saving` runs, with a new blank one below it. */
  fillBlank(saving: Promise<unknown> | undefined): void;
}

const clamp = (value: number, length: number): number => Math.max(0, Math.min(value, length - 1));

export function useCursor({ rowIds, columns, adding, reveal }: GridProps): Cursor {
  const [blank, setBlank] = useState<string>();
  const [saving, setSaving] = useState<string[]>([]);
  const [[head, anchor], setPlaces] = useState<[Place, Place?]>([{ row: 0, column: 0 }]);
  const [revealed, setRevealed] = useState(reveal);
  if (adding && !blank) setBlank(adding.newId());
  if (reveal && reveal !== revealed) {
    setRevealed(reveal);
    setPlaces([{ id: reveal.rowId, row: 0, column: columns.findIndex(({ key }) => key === reveal.columnKey) }]);
  }

  const last = adding && blank;
  const rows = useMemo(() => [...new Set([...rowIds, ...saving, ...(last ? [last] : [])])], [rowIds, saving, last]);
  const rowOf = ({ id = '', row }: Place): number => (rows.includes(id) ? rows.indexOf(id) : clamp(row, rows.length));
  const [row, otherRow] = [rowOf(head), rowOf(anchor ?? head)];
  const [column, otherColumn] = [clamp(head.column, columns.length), clamp((anchor ?? head).column, columns.length)];
  const range = {
    top: Math.min(row, otherRow),
    bottom: Math.max(row, otherRow),
    left: Math.min(column, otherColumn),
    right: Math.max(column, otherColumn),
  };

  return {
    rows,
    row,
    column,
    range,
    selected: rowIds.slice(range.top, range.bottom + 1),
    go(toRow, toColumn, extend) {
      // One past the end is kept, for the blank row that is about to appear there.
      const place = { id: rows[toRow], row: clamp(toRow, rows.length + 1), column: clamp(toColumn, columns.length) };
      setPlaces(([from, start]) => (extend ? [place, start ?? from] : [place]));
    },
    follow: (id) => setPlaces(([from, start]) => [{ ...from, id }, id === rows[row] ? start : undefined]),
    fillBlank(work) {
      if (!last) return;
      setSaving((ids) => [...ids, last]);
      setBlank(adding.newId());
      void work?.finally(() => setSaving((ids) => ids.filter((id) => id !== last)));
    },
  };
}
