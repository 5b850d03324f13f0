import { useMemo, useState } from 'react';
import type { GridProps } from './grid-props';

/** A place holds on to its row's id, so that it stays put when someone else adds or moves rows. */
interface Place {
  id?: string;
  row: number;
  column: number;
}

export interface Cursor {
  /** The saved rows, those still being saved, and the blank one. */
  rows: readonly string[];
  saved: ReadonlySet<string>;
  row: number;
  column: number;
  range: Record<'top' | 'bottom' | 'left' | 'right', number>;
  /** The selected rows that are saved. */
  selected: string[];
  go(row: number, column: number, extend?: boolean): void;
  /** Puts the cursor on a row that may not be there yet. */
  follow(id: string): void;
  /** Gives a new row its place while it is being saved, so that typing can go straight on. */
  showEarly(id: string, saving: Promise<unknown> | undefined, beforeId?: string): void;
}

const clamp = (value: number, length: number): number => Math.max(0, Math.min(value, length - 1));

export function useCursor({ rowIds, columns, adding, reveal }: GridProps): Cursor {
  const [blank, setBlank] = useState<string>();
  const [saving, setSaving] = useState<{ id: string; beforeId?: string }[]>([]);
  const [[head, anchor], setPlaces] = useState<[Place, Place?]>([{ row: 0, column: 0 }]);
  const [revealed, setRevealed] = useState(reveal);
  if (adding && !blank) setBlank(adding.newId());
  if (reveal && reveal !== revealed) {
    setRevealed(reveal);
    setPlaces([{ id: reveal.rowId, row: 0, column: columns.findIndex(({ key }) => key === reveal.columnKey) }]);
  }

  const last = adding && blank;
  const saved = useMemo(() => new Set(rowIds), [rowIds]);
  const rows = useMemo(() => {
    const all = [...rowIds];
    for (const { id, beforeId = '' } of saving)
      if (!saved.has(id)) all.splice(saved.has(beforeId) ? all.indexOf(beforeId) : all.length, 0, id);
    return last ? [...all, last] : all;
  }, [rowIds, saved, saving, last]);
  const rowOf = ({ id = '', row }: Place): number => (rows.includes(id) ? rows.indexOf(id) : clamp(row, rows.length));
  const [row, otherRow] = [rowOf(head), rowOf(anchor ?? head)];
  const [column, otherColumn] = [clamp(head.column, columns.length), clamp((anchor ?? head).column, columns.length)];
  const range = {
    top: Math.min(row, otherRow),
    bottom: Math.max(row, otherRow),
    left: Math.min(column, otherColumn),
    right: Math.max(column, otherColumn),
  };

  const selected = useMemo(
    () => rows.slice(range.top, range.bottom + 1).filter((id) => saved.has(id)),
    [rows, saved, range.top, range.bottom],
  );

  return {
    rows,
    row,
    column,
    range,
    saved,
    selected,
    go(toRow, toColumn, extend) {
      // One past the end is kept, for the blank row that is about to appear there.
      const place = { id: rows[toRow], row: clamp(toRow, rows.length + 1), column: clamp(toColumn, columns.length) };
      setPlaces(([from, start]) => (extend ? [place, start ?? from] : [place]));
    },
    follow: (id) => setPlaces(([from, start]) => [{ ...from, id }, id === rows[row] ? start : undefined]),
    showEarly(id, work, beforeId) {
      setSaving((others) => [...others, { id, beforeId }]);
      if (id === blank) setBlank(adding?.newId());
      void work?.finally(() => setSaving((others) => others.filter((other) => other.id !== id)));
    },
  };
}
