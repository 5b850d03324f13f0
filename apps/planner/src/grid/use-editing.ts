import { messageOf } from '@shootday/core';
import { readPasted, writePasted } from '@shootday/formats';
import { useState } from 'react';
import { attempt } from '../sync/use-act';
import type { CellEdit, GridColumn, GridProps } from './grid-props';
import type { Cursor } from './use-cursor';

export interface Draft {
  rowId: string;
  text: string;
  /** It was opened to be corrected, so the arrow keys move the caret and not the cursor. */
  correcting: boolean;
  touched: boolean;
  problem?: string;
}

export interface Editing {
  draft: Draft | undefined;
  /** Opens the cell: with its text, or afresh with `typed`. A flag is ticked instead. */
  open(typed?: string): void;
  type(text: string): void;
  cancel(): void;
  /** Saves the open cell, and the others selected in its column. False if it was refused and stays open. */
  commit(text?: string): boolean;
  toggle(rowIds: readonly string[], column: GridColumn): void;
  clear(): void;
  fillDown(): void;
  copy(): string;
  paste(clipboard: string): void;
  insert(): void;
  nudge(by: -1 | 1): void;
}

const takesText = ({ picture }: GridColumn): boolean => !picture;

export function useEditing(props: GridProps, cursor: Cursor): Editing {
  const { columns, rowIds, readOnly, adding, text } = props;
  const { rows, range, selected } = cursor;
  const [opened, setDraft] = useState<Draft>();
  const rowId = rows[cursor.row];
  const column = columns[cursor.column];
  const draft = opened?.rowId === rowId ? opened : undefined;
  const rangeRows = selected.length > 0 ? selected : rows.slice(range.top, range.bottom + 1);
  const rangeColumns = columns.slice(range.left, range.right + 1).filter(takesText);

  function save(all: CellEdit[]): void {
    const edits = all.filter((edit) => !edit.column.readOnly);
    const intoBlank = adding ? edits.filter((edit) => edit.rowId === rows.at(-1)) : [];
    if (readOnly || edits.every((edit) => intoBlank.includes(edit) && !edit.text.trim())) return;
    const saving = props.onEdit(edits);
    if (intoBlank[0]) cursor.showEarly(intoBlank[0].rowId, saving);
  }
  function fill(ids: readonly string[], within: GridColumn[], textFor: (column: GridColumn) => string): void {
    void attempt(() => save(ids.flatMap((id) => within.map((at) => ({ rowId: id, column: at, text: textFor(at) })))));
  }
  function toggle(ids: readonly string[], at: GridColumn): void {
    fill(ids, [at], () => (text(ids[0] ?? '', at) === 'yes' ? 'no' : 'yes'));
  }

  return {
    draft,
    toggle,
    open(typed) {
      if (!rowId || !column) return;
      const pressed = typed === undefined || typed === ' ';
      if (column.picture) return pressed && selected.length > 0 ? column.picture.open(rowId) : undefined;
      if (readOnly || column.readOnly) return;
      if (column.look === 'flag' && pressed) return toggle(rangeRows, column);
      cursor.follow(rowId);
      setDraft({ rowId, text: pressed ? text(rowId, column) : typed, correcting: pressed, touched: !pressed });
    },
    type: (typed) => setDraft(draft && { ...draft, text: typed, touched: true, problem: undefined }),
    cancel: () => setDraft(undefined),
    commit(chosen) {
      if (!draft || !column) return true;
      try {
        if (draft.touched || chosen) save(rangeRows.map((id) => ({ rowId: id, column, text: chosen ?? draft.text })));
        setDraft(undefined);
        return true;
      } catch (error) {
        setDraft({ ...draft, correcting: true, problem: messageOf(error) });
        return false;
      }
    },
    clear: () => fill(selected, rangeColumns, () => ''),
    fillDown() {
      const [source = '', ...below] = selected.length > 1 ? selected : [rows[range.top - 1], ...rangeRows];
      if (source) fill(below as string[], rangeColumns, (at) => text(source, at));
    },
    copy: () => writePasted(rangeRows.map((id) => rangeColumns.map((at) => text(id, at)))),
    paste(clipboard) {
      void attempt(() => {
        const cells = readPasted(clipboard);
        const [first = []] = cells;
        if (cells.length === 1 && first.length === 1) return fill(rangeRows, rangeColumns, () => first[0] ?? '');
        if (readOnly || props.onPaste?.(cells)) return;
        const across = columns.slice(range.left).filter(takesText);
        if (
          cells.some((line) => line.slice(across.length).some(Boolean)) ||
          (!adding && range.top + cells.length > rows.length)
        )
          throw new Error('Nothing was pasted, because the cells would run past the edge of the grid.');
        const edits = cells.flatMap((line, down) => {
          const id =
            rowIds[range.top + down] ?? (line.some(Boolean) ? (rows[range.top + down] ?? adding?.newId()) : undefined);
          return id
            ? across.slice(0, line.length).map((at, index) => ({ rowId: id, column: at, text: line[index] ?? '' }))
            : [];
        });
        save(edits);
      });
    },
    insert() {
      const [beforeId] = selected;
      if (!adding || !beforeId || !props.onInsert) return;
      const id = adding.newId();
      cursor.showEarly(id, props.onInsert(id, beforeId), beforeId);
      cursor.follow(id);
    },
    nudge(by) {
      const passed = rowIds[by < 0 ? range.top - 1 : range.bottom + 1];
      if (!passed || !rowId || selected.length === 0) return;
      cursor.follow(rowId);
      props.onMove?.(selected, by < 0 ? passed : rowIds[range.bottom + 2]);
    },
  };
}
