import { messageOf } from '@shootday/core';
import { readPasted, writePasted } from '@shootday/formats';
import { changedMeanwhile } from '../kit/typing-messages';
import type { Cursor } from './cursor';
import type { CellEdit, GridColumn, GridProps } from './grid-props';
import { type Draft, type GridState, selectedTexts, type Update } from './state';

/** Methods that change cells without opening one throw a refusal, for the caller to show. */
export interface Editing {
  draft: Draft | undefined;
  /** Opens the cell: with its text, or afresh with `typed`. A flag is ticked instead. */
  open(typed?: string): void;
  type(text: string): void;
  cancel(): void;
  /**
   * Saves the open cell, and the others selected in its column. False if it was refused and stays open.
   * `insist` replaces a colleague's change that has just been pointed out.
   */
  commit(options?: { text?: string; insist?: boolean }): boolean;
  toggle(rowIds: readonly string[], column: GridColumn): void;
  clear(): void;
  fillDown(): void;
  copy(): string;
  /** False if it is only text for the open cell. */
  paste(clipboard: string): boolean;
  insert(): void;
  remove(): void;
  nudge(by: -1 | 1): void;
}

const NOT_SAVED = 'so your text is not saved. Copy it, or press Esc to drop it.';

const takesText = ({ picture }: GridColumn): boolean => !picture;

export function editingOf(props: GridProps, cursor: Cursor, state: GridState, update: Update): Editing {
  const { columns, rowIds, readOnly, adding, text } = props;
  const { rows, rowId, blankId, range, selected } = cursor;
  const { draft } = state;
  const column = columns[cursor.column];
  const rangeRows = selected.length > 0 ? selected : [...range.rowIds];
  const rangeColumns = columns.slice(range.left, range.right + 1).filter(takesText);
  const obstacle = readOnly
    ? `This was locked while you typed, ${NOT_SAVED}`
    : cursor.lost && `This row has been removed, ${NOT_SAVED}`;

  function track(work: Promise<unknown> | undefined, added: GridState['added']): void {
    if (!work) return;
    update((now) => ({ saving: now.saving + 1, added: [...now.added, ...added] }));
    void work.finally(() =>
      update((now) => ({ saving: now.saving - 1, added: now.added.filter((row) => !added.includes(row)) })),
    );
  }
  function save(all: CellEdit[], typed?: string): void {
    const edits = all.filter((edit) => !edit.column.readOnly);
    if (readOnly || edits.every((edit) => edit.rowId === blankId && !edit.text.trim())) return;
    const usesBlank = blankId && edits.some((edit) => edit.rowId === blankId);
    track(props.onEdit(edits, typed), usesBlank ? [{ id: blankId }] : []);
    const newBlankId = usesBlank ? adding?.newId() : undefined;
    if (newBlankId) update({ blankId: newBlankId });
    if (newBlankId && rowId === blankId) update({ nextRowId: newBlankId });
    else if (edits.some((edit) => edit.rowId === rowId)) update({ nextRowId: state.nextRowId ?? rows[cursor.row + 1] });
  }
  function fill(ids: readonly string[], within: GridColumn[], textFor: (column: GridColumn) => string): void {
    save(ids.flatMap((id) => within.map((at) => ({ rowId: id, column: at, text: textFor(at) }))));
  }
  function toggle(ids: readonly string[], at: GridColumn): void {
    fill(ids, [at], () => (text(ids[0] ?? '', at) === 'yes' ? 'no' : 'yes'));
  }
  function refuse(problem: string, more?: Partial<Draft>): false {
    update({ draft: draft && { ...draft, ...more, correcting: true, problem } });
    return false;
  }
  function pasteRows(cells: string[][]): void {
    const [firstId] = range.rowIds;
    if (!firstId) throw new Error('Nothing was pasted, because the selected row has been removed.');
    // A new row may have been sorted in among the others, which must not be pasted over.
    const isNew = firstId === rowId && blankId && state.nextRowId === blankId;
    const targets = isNew ? [firstId, blankId] : rows.slice(rows.indexOf(firstId));
    const across = columns.slice(range.left).filter(takesText);
    if (cells.some((line) => line.slice(across.length).some(Boolean)) || (!adding && cells.length > targets.length))
      throw new Error('Nothing was pasted, because the cells would run past the edge of the grid.');
    save(
      cells.flatMap((line, down) => {
        const target = targets[down];
        const id = cursor.saved.has(target ?? '') || line.some(Boolean) ? (target ?? adding?.newId()) : undefined;
        return id
          ? across.slice(0, line.length).map((at, index) => ({ rowId: id, column: at, text: line[index] ?? '' }))
          : [];
      }),
    );
  }

  return {
    draft: draft && obstacle ? { ...draft, problem: obstacle } : draft,
    toggle,
    open(typed) {
      if (!rowId || !column) return;
      const pressed = typed === undefined || typed === ' ';
      if (column.picture) return pressed && cursor.saved.has(rowId) ? column.picture.open(rowId) : undefined;
      if (readOnly || column.readOnly || (pressed && cursor.lost)) return;
      if (column.look === 'flag' && pressed) return toggle(rangeRows, column);
      update({ draft: { text: pressed ? text(rowId, column) : typed, correcting: pressed, touched: !pressed } });
    },
    type: (typed) =>
      update({ draft: draft && { ...draft, text: typed, touched: true, problem: undefined, warnedOf: undefined } }),
    cancel: () => update({ draft: undefined }),
    commit({ text: chosen, insist } = {}) {
      if (draft && column && (draft.touched || chosen)) {
        if (obstacle) return false;
        const typed = chosen ?? draft.text;
        const seen = (insist && draft.warnedOf) || draft.was;
        const standing = selectedTexts(props, state);
        const clash = Object.entries(standing).find(([id, now]) => now !== (seen?.[id] ?? now) && now !== typed);
        if (clash) return refuse(changedMeanwhile(clash[1]), { text: typed, touched: true, warnedOf: standing });
        try {
          save(
            rangeRows.map((id) => ({ rowId: id, column, text: typed })),
            typed,
          );
        } catch (error) {
          return refuse(messageOf(error));
        }
      }
      if (draft) update({ draft: undefined });
      return true;
    },
    clear: () => fill(selected, rangeColumns, () => ''),
    fillDown() {
      const [source = '', ...below] = selected.length > 1 ? selected : [rows[cursor.row - 1], ...rangeRows];
      if (source) fill(below as string[], rangeColumns, (at) => text(source, at));
    },
    copy: () => writePasted(rangeRows.map((id) => rangeColumns.map((at) => text(id, at)))),
    paste(clipboard) {
      const cells = readPasted(clipboard);
      const oneColumn = cells.every((line) => line.length === 1);
      const oneCell = oneColumn && cells.length === 1;
      if (draft && (obstacle || oneCell || (oneColumn && column?.multiline))) return false;
      if (oneCell) fill(rangeRows, rangeColumns, () => cells[0]?.[0] ?? '');
      else if (!readOnly && !props.onPaste?.(cells)) pasteRows(cells);
      update({ draft: undefined });
      return true;
    },
    insert() {
      const [beforeId] = selected;
      if (draft || !adding || !beforeId || !props.onInsert) return;
      const id = adding.newId();
      track(props.onInsert(id, beforeId), [{ id, beforeId }]);
      update({ rowId: id, selection: undefined, nextRowId: undefined });
    },
    remove() {
      if (draft || selected.length === 0 || !props.onRemove) return;
      track(props.onRemove(selected), []);
      const stays = (id: string): boolean => !range.rowIds.has(id) || !cursor.saved.has(id);
      const next = rows.findIndex((id, index) => index >= cursor.row && stays(id));
      cursor.go(next < 0 ? rows.findLastIndex(stays) : next, cursor.column);
    },
    nudge(by) {
      const edge = rowIds.indexOf(selected.at(by < 0 ? 0 : -1) ?? '');
      if (edge < 0 || !rowIds[edge + by]) return;
      track(props.onMove?.(selected, rowIds[by < 0 ? edge - 1 : edge + 2]), []);
      update({ nextRowId: undefined });
    },
  };
}
