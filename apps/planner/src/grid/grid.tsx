import { useWindowEvent } from '@mantine/hooks';
import { type CSSProperties, type ReactNode, useCallback, useEffect, useId, useMemo, useRef } from 'react';
import { CellEditor } from './cell-editor';
import styles from './grid.module.css';
import { GridBody, ROW_HEIGHT } from './grid-body';
import type { GridColumn, GridProps } from './grid-props';
import { useCursor } from './use-cursor';
import { useEditing } from './use-editing';
import { useKeys } from './use-keys';
import { useRowDrag } from './use-row-drag';

/** On a phone, any column fits beside the naming one. */
const leastWidth = ({ width, naming }: GridColumn): string => `min(${width}px, ${naming ? 38 : 52}vw)`;

/** A spreadsheet's way of working on cells of text. */
export function Grid(props: GridProps): ReactNode {
  const { label, columns, readOnly, reveal, toolbar } = props;
  const id = useId();
  const table = useRef<HTMLTableElement>(null);
  const cursor = useCursor(props);
  const editing = useEditing(props, cursor);
  const onKey = useKeys(props, cursor, editing);
  const drag = useRowDrag(props, cursor);

  const cellId = useCallback((row: number, column: number): string => `${id}-${row}-${column}`, [id]);
  const currentId = cursor.rows.length > 0 ? cellId(cursor.row, cursor.column) : undefined;
  useEffect(() => {
    if (reveal) table.current?.focus();
  }, [reveal]);
  useEffect(() => {
    if (currentId && table.current?.contains(document.activeElement))
      document.getElementById(currentId)?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [currentId]);

  // Outside a text field, browsers send these to the page and not to what has the focus.
  function onClipboard(event: ClipboardEvent): void {
    if (document.activeElement !== table.current) return;
    event.preventDefault();
    if (event.type === 'paste') editing.paste(event.clipboardData?.getData('text/plain') ?? '');
    else event.clipboardData?.setData('text/plain', editing.copy());
    if (event.type === 'cut') editing.clear();
  }
  useWindowEvent('copy', onClipboard);
  useWindowEvent('cut', onClipboard);
  useWindowEvent('paste', onClipboard);

  // biome-ignore lint/correctness/useExhaustiveDependencies: inserting depends only on these, and typing must not redraw the tools
  const tools = useMemo(
    () =>
      toolbar?.(cursor.selected, () => {
        editing.insert();
        table.current?.focus();
      }),
    [props, cursor.selected],
  );
  const column = columns[cursor.column];
  const editor = editing.draft && column && (
    <CellEditor column={column} draft={editing.draft} editing={editing} onKey={onKey} />
  );
  const sizes = {
    '--row': `${ROW_HEIGHT}px`,
    '--pinned': `calc(var(--number) + ${columns[0]?.width ?? 0}px)`,
    '--width': `calc(var(--number) + ${columns.map(leastWidth).join(' + ')})`,
    '--columns': columns
      .map((each) => (each.look ? leastWidth(each) : `minmax(${leastWidth(each)}, ${each.width}fr)`))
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
        // A cell whose text was refused keeps the focus until it is put right or given up.
        onFocus={({ target }) => target === table.current && target.querySelector('textarea')?.focus()}
      >
        <thead>
          <tr aria-rowindex={1}>
            <th scope="col">#</th>
            {columns.map(({ key, title, header, look, naming }) => (
              <th key={key} scope="col" data-look={look} data-naming={naming || undefined}>
                {header ?? title}
              </th>
            ))}
          </tr>
        </thead>
        <GridBody grid={props} {...{ cursor, editing, drag, cellId, editor }} />
      </table>
    </>
  );
}
