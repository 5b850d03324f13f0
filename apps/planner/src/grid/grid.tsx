import { useWindowEvent } from '@mantine/hooks';
import {
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useRef,
} from 'react';
import { attempt } from '../sync/use-act';
import { CellEditor } from './cell-editor';
import { cursorOf } from './cursor';
import { editingOf } from './editing';
import styles from './grid.module.css';
import { GridBody, ROW_HEIGHT } from './grid-body';
import { GridHead } from './grid-head';
import type { GridColumn, GridProps } from './grid-props';
import { keyHandler } from './keys';
import { useGridState } from './use-grid-state';
import { useRowDrag } from './use-row-drag';

/** Capped so that, on a phone, any column fits beside the pinned name column. */
const minWidthOf = ({ width, naming }: GridColumn): string => `min(${width}px, ${naming ? 38 : 52}vw)`;

/** A spreadsheet's way of working on cells of text. */
export function Grid(props: GridProps): ReactNode {
  const { label, columns, readOnly, reveal, toolbar, sort, onSort } = props;
  const id = useId();
  const table = useRef<HTMLTableElement>(null);
  const [state, update] = useGridState(props);
  const { draft, rowId, columnKey, selection, added, blankId } = state;
  // biome-ignore lint/correctness/useExhaustiveDependencies: typing changes only the draft, and must not go through every row
  const cursor = useMemo(
    () => cursorOf(props, state, update),
    [props, rowId, columnKey, selection, added, blankId, !draft],
  );
  const editing = editingOf(props, cursor, state, update);
  const drag = useRowDrag(props, cursor);

  function onKey(event: KeyboardEvent, chosen?: string): void {
    void attempt(() => {
      if (event.nativeEvent.isComposing || !keyHandler(props, cursor, editing, state, update)(event, chosen)) return;
      event.preventDefault();
      event.stopPropagation();
    });
  }

  const cellId = useCallback((row: number, column: number): string => `${id}-${row}-${column}`, [id]);
  const currentId = rowId && cursor.rows[cursor.row] === rowId ? cellId(cursor.row, cursor.column) : undefined;
  useEffect(() => {
    if (reveal) table.current?.focus();
  }, [reveal]);
  useEffect(() => {
    if (currentId && table.current?.contains(document.activeElement))
      document.getElementById(currentId)?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [currentId]);

  // Outside a text field, browsers send these to the page and not to what has the focus.
  function onClipboard(event: ClipboardEvent): void {
    const { type, clipboardData } = event;
    if (!table.current?.contains(document.activeElement) || (draft && type !== 'paste')) return;
    void attempt(() => {
      let taken = true;
      try {
        if (type === 'paste') taken = editing.paste(clipboardData?.getData('text/plain') ?? '');
        else clipboardData?.setData('text/plain', editing.copy());
        if (type === 'cut') editing.clear();
      } finally {
        if (taken) event.preventDefault();
      }
    });
  }
  useWindowEvent('copy', onClipboard);
  useWindowEvent('cut', onClipboard);
  useWindowEvent('paste', onClipboard);

  // biome-ignore lint/correctness/useExhaustiveDependencies: the tools depend only on the cursor, and typing must not redraw them
  const tools = useMemo(
    () =>
      toolbar?.(
        cursor.selected,
        {
          remove: editing.remove,
          insert() {
            editing.insert();
            table.current?.focus();
          },
        },
        cursor.range,
      ),
    [cursor],
  );
  const column = columns[cursor.column];
  const editor = editing.draft && column && (
    <CellEditor column={column} draft={editing.draft} editing={editing} onKey={onKey} />
  );
  const sizes = {
    '--row': `${ROW_HEIGHT}px`,
    '--pinned': `calc(var(--number) + ${columns[0]?.width ?? 0}px)`,
    '--width': `calc(var(--number) + ${columns.map(minWidthOf).join(' + ')})`,
    '--columns': columns
      .map((each) => (each.look ? minWidthOf(each) : `minmax(${minWidthOf(each)}, ${each.width}fr)`))
      .join(' '),
  };
  return (
    <>
      {tools}
      <table
        ref={table}
        // biome-ignore lint/a11y/noNoninteractiveElementToInteractiveRole: ARIA's grid pattern is a table with this role
        role="grid"
        tabIndex={0}
        className={styles.grid}
        style={sizes as CSSProperties}
        aria-label={label}
        aria-rowcount={cursor.rows.length + 1}
        aria-multiselectable
        aria-readonly={readOnly}
        aria-activedescendant={currentId}
        data-mantine-stop-propagation
        onScroll={({ currentTarget: grid }) => grid.toggleAttribute('data-sideways', grid.scrollLeft > 0)}
        onKeyDown={(event) => event.target === table.current && onKey(event)}
        onFocus={({ target, relatedTarget }) => {
          if (target !== table.current) return;
          // A cell whose text was refused keeps the focus until it is put right or given up.
          if (draft) target.querySelector('textarea')?.focus();
          // Someone who tabs in, as from a search that hid the cursor's row, needs a cursor to start from.
          else if (cursor.lost && relatedTarget && !target.contains(relatedTarget)) cursor.go(0, cursor.column);
        }}
      >
        <GridHead columns={columns} sort={sort} onSort={onSort && ((key) => editing.commit() && onSort(key))} />
        <GridBody grid={props} {...{ cursor, editing, drag, cellId, editor }} />
      </table>
    </>
  );
}
