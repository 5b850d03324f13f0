import { Check, TriangleAlert } from 'lucide-react';
import type { MouseEvent, ReactNode } from 'react';
import styles from './grid.module.css';
import type { CellNote, GridColumn, GridProps } from './grid-props';
import type { Cursor } from './use-cursor';
import type { Editing } from './use-editing';
import type { RowDrag } from './use-row-drag';

export interface GridRowProps {
  grid: GridProps;
  row: number;
  top: number;
  cursor: Cursor;
  editing: Editing;
  drag: RowDrag;
  cellId(row: number, column: number): string;
  /** The field of the open cell. */
  editor: ReactNode;
}

function Content({ column, text, note }: { column: GridColumn; text: string; note?: CellNote }): ReactNode {
  if (column.look === 'flag' && text)
    return (
      <span role="img" aria-label={text} className={styles.box} data-ticked={text === 'yes' || undefined}>
        {text === 'yes' && <Check size={12} strokeWidth={3} />}
      </span>
    );
  return (
    <>
      {note?.message && <TriangleAlert size={14} role="img" aria-label={note.message} aria-hidden={false} />}
      <bdi>{text}</bdi>
      {note?.hint && <small>{note.hint}</small>}
    </>
  );
}

/** The button is held, and went down on a cell rather than on a row's number. */
function isSweeping({ buttons, currentTarget }: MouseEvent): boolean {
  return buttons === 1 && Boolean(currentTarget.closest('tbody')?.querySelector('td:active'));
}

export function GridRow({ grid, row, top, cursor, editing, drag, cellId, editor }: GridRowProps): ReactNode {
  const { range } = cursor;
  const id = cursor.rows[row] ?? '';
  const inRange = row >= range.top && row <= range.bottom;
  const saved = cursor.saved.has(id);
  const prompt = row === cursor.rows.length - 1 ? grid.adding?.prompt : undefined;

  function selectRow({ shiftKey }: MouseEvent): void {
    if (!editing.commit() || (inRange && range.top < range.bottom && !shiftKey)) return;
    cursor.go(shiftKey ? (cursor.row === range.top ? range.bottom : range.top) : row, grid.columns.length - 1);
    cursor.go(row, 0, true);
  }
  function press({ target, shiftKey }: MouseEvent, index: number, column: GridColumn): void {
    if ((editor && row === cursor.row && index === cursor.column) || !editing.commit()) return;
    cursor.go(row, index, shiftKey);
    if (!shiftKey && (target as Element).closest(`.${styles.box}`)) editing.toggle([id], column);
  }

  return (
    <tr aria-rowindex={row + 2} style={{ top }} data-landing={drag.landing === row || undefined} {...drag.target(row)}>
      <th scope="row" data-current={inRange || undefined} onMouseDown={selectRow} {...drag.handle(row)}>
        {prompt ? '+' : (grid.rowNumber?.(id) ?? row + 1)}
      </th>
      {grid.columns.map((column, index) => {
        const current = row === cursor.row && index === cursor.column;
        const note = saved ? grid.note?.(id, column) : { hint: index === 0 ? prompt : undefined };
        return (
          // biome-ignore lint/a11y/useAriaPropsSupportedByRole: in a grid, a td is a gridcell
          <td
            key={column.key}
            id={cellId(row, index)}
            title={note?.message}
            aria-selected={inRange && index >= range.left && index <= range.right}
            data-current={current || undefined}
            data-look={saved ? column.look : 'blank'}
            data-tone={note?.tone}
            onMouseDown={(event) => press(event, index, column)}
            onMouseEnter={(event) => isSweeping(event) && !editor && cursor.go(row, index, true)}
            onDoubleClick={() => !editor && column.look !== 'flag' && editing.open()}
          >
            {column.picture ? (
              saved && column.picture.render(id)
            ) : (
              <Content column={column} text={saved ? grid.text(id, column) : ''} note={note} />
            )}
            {current && editor}
          </td>
        );
      })}
    </tr>
  );
}
