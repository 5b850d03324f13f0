import { memoize } from '@shootday/core';
import type { GridProps } from './grid-props';
import type { GridState, Update } from './state';

export interface Cursor {
  /** The saved rows, those still being saved, and the blank one. A row that has gone stays while its cell is open. */
  rows: readonly string[];
  saved: ReadonlySet<string>;
  blankId: string | undefined;
  rowId: string | undefined;
  /** The cursor's row has gone. The cursor is then on no record until it is moved. */
  lost: boolean;
  row: number;
  column: number;
  range: { rowIds: ReadonlySet<string>; left: number; right: number };
  /** The selected rows that are saved. */
  selected: string[];
  go(row: number, column: number): void;
  /** Moves within the row. */
  goAcross(column: number): void;
  /** Moves on to the next row to fill. */
  goOn(column: number): void;
  /** Selects up to this cell, from the selection's corner or else from the given one. */
  extend(row: number, column: number, corner?: { row?: number; column: number }): void;
  /** Adds a row to the selection, or takes it out. The selected columns stay as they are. */
  toggle(row: number): void;
}

const clamp = (value: number, length: number): number => Math.max(0, Math.min(value, length - 1));
const setOf = memoize((ids: readonly string[]) => new Set(ids));

export function cursorOf({ rowIds, columns, adding }: GridProps, state: GridState, update: Update): Cursor {
  const { rowId, selection } = state;
  const saved = setOf(rowIds);
  const blankId = adding && state.blankId;
  const rows = [...rowIds];
  for (const { id, beforeId = '' } of state.added)
    if (!saved.has(id)) rows.splice(saved.has(beforeId) ? rows.indexOf(beforeId) : rows.length, 0, id);
  const lost = !rowId || (rowId !== blankId && !rows.includes(rowId));
  if (lost && rowId && state.draft) rows.splice(state.lastIndex, 0, rowId);
  if (blankId) rows.push(blankId);

  const index = rows.indexOf(rowId ?? '');
  const row = index < 0 ? clamp(state.lastIndex, rows.length) : index;
  const keys = columns.map(({ key }) => key);
  const column = Math.max(0, keys.indexOf(state.columnKey ?? ''));
  const cornerColumn = selection && keys.includes(selection.columnKey) ? keys.indexOf(selection.columnKey) : column;
  const chosen = new Set(selection?.rowIds ?? [rowId]);
  const inRange = rows.filter((id) => chosen.has(id));
  const keyAt = (at: number): string => keys[clamp(at, keys.length)] ?? '';

  function placed(from: GridState, id: string | undefined, toColumn: number): Partial<GridState> {
    return {
      rowId: id,
      columnKey: keyAt(toColumn),
      lastIndex: id && rows.includes(id) ? rows.indexOf(id) : row + 1,
      selection: undefined,
      nextRowId: id === from.rowId ? from.nextRowId : undefined,
    };
  }

  return {
    ...{ rows, saved, blankId, rowId, lost, row, column },
    range: { rowIds: new Set(inRange), left: Math.min(column, cornerColumn), right: Math.max(column, cornerColumn) },
    selected: inRange.filter((id) => saved.has(id)),
    go: (toRow, toColumn) => update((from) => placed(from, rows[clamp(toRow, rows.length)], toColumn)),
    goAcross: (toColumn) => update({ columnKey: keyAt(toColumn), selection: undefined }),
    goOn: (toColumn) =>
      update((from) => placed(from, from.nextRowId ?? rows[clamp(index < 0 ? row : row + 1, rows.length)], toColumn)),
    toggle(toRow) {
      const id = rows[toRow] ?? '';
      const ids = rows.filter((each) => saved.has(each) && chosen.has(each) !== (each === id));
      const last = ids.includes(id) ? id : ids.at(-1);
      if (last)
        update((from) => ({
          ...placed(from, last, column),
          selection: { rowIds: ids, rowId: last, columnKey: keyAt(cornerColumn) },
        }));
    },
    extend(toRow, toColumn, corner) {
      const anchor = rows.indexOf(selection?.rowId ?? '');
      const start = clamp(corner?.row ?? (anchor < 0 ? row : anchor), rows.length);
      const end = clamp(toRow, rows.length);
      update((from) => ({
        ...placed(from, rows[end], toColumn),
        selection: {
          rowIds: rows.slice(Math.min(start, end), Math.max(start, end) + 1),
          rowId: rows[start] ?? '',
          columnKey: keyAt(corner?.column ?? cornerColumn),
        },
      }));
    },
  };
}
