import type { MouseEvent, ReactNode } from 'react';
import { BY_TOUCH } from '../kit/touch';
import styles from './grid.module.css';
import type { GridColumn, GridProps } from './grid-props';
import { RowCells } from './row-cells';
import type { Cursor } from './use-cursor';
import type { Editing } from './use-editing';
import type { RowDrag } from './use-row-drag';

const NONE = -1;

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
  function press(event: MouseEvent, index: number, column: GridColumn): void {
    const { target, currentTarget, shiftKey } = event;
    const again = row === cursor.row && index === cursor.column;
    if ((editor && again) || !editing.commit()) return;
    if (BY_TOUCH && again && currentTarget.closest('table:focus')) {
      // The tap would go on to take the focus from the field that it opens.
      event.preventDefault();
      editing.open();
      return;
    }
    cursor.go(row, index, shiftKey);
    if (!shiftKey && (target as Element).closest(`.${styles.box}`)) editing.toggle([id], column);
  }

  // The row listens for its cells, so that a cell is drawn again only when it looks different.
  const inCell =
    (handle: typeof press) =>
    (event: MouseEvent): void => {
      const cell = (event.target as Element).closest('td');
      const index = cell?.parentElement === event.currentTarget ? cell.cellIndex - 1 : -1;
      const column = grid.columns[index];
      if (column) handle(event, index, column);
    };

  return (
    <tr
      aria-rowindex={row + 2}
      style={{ top }}
      data-landing={drag.landing === row || undefined}
      onMouseDown={inCell(press)}
      onMouseOver={inCell((event, index) => isSweeping(event) && !editor && cursor.go(row, index, true))}
      onDoubleClick={inCell((_event, _index, { look }) => !editor && look !== 'flag' && editing.open())}
      {...drag.target(row)}
    >
      <th scope="row" data-current={inRange || undefined} onMouseDown={selectRow} {...drag.handle(row)}>
        {prompt ? '+' : (grid.rowNumber?.(id) ?? row + 1)}
      </th>
      <RowCells
        {...{ grid, id, row, saved, prompt, cellId }}
        left={inRange ? range.left : NONE}
        right={inRange ? range.right : NONE}
        current={row === cursor.row ? cursor.column : NONE}
        editor={row === cursor.row && editor}
      />
    </tr>
  );
}
