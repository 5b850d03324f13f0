import type { MouseEvent, ReactNode } from 'react';
import { BY_TOUCH } from '../kit/touch';
import { attempt } from '../sync/use-act';
import type { Cursor } from './cursor';
import type { Editing } from './editing';
import styles from './grid.module.css';
import type { GridColumn, GridProps } from './grid-props';
import { RowCells } from './row-cells';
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
function isDragSelecting({ buttons, ctrlKey, metaKey, currentTarget }: MouseEvent): boolean {
  return buttons === 1 && !ctrlKey && !metaKey && Boolean(currentTarget.closest('tbody')?.querySelector('td:active'));
}

/** Until the grid has the focus, its cursor is only on the first row by default, which nobody chose. */
function addsToSelection({ ctrlKey, metaKey, currentTarget }: MouseEvent): boolean {
  return (ctrlKey || metaKey) && Boolean(currentTarget.closest('table:focus-within'));
}

export function GridRow({ grid, row, top, cursor, editing, drag, cellId, editor }: GridRowProps): ReactNode {
  const { range } = cursor;
  const id = cursor.rows[row] ?? '';
  const inRange = range.rowIds.has(id);
  const current = id === cursor.rowId;
  const saved = cursor.saved.has(id);
  const colour = grid.rowColour?.(id);
  const prompt = id === cursor.blankId ? grid.adding?.prompt : undefined;

  function selectRow(event: MouseEvent): void {
    const { shiftKey } = event;
    if (!editing.commit()) return;
    if (addsToSelection(event)) cursor.toggle(row);
    else if (shiftKey || !inRange || range.rowIds.size === 1)
      cursor.extend(row, 0, { row: shiftKey ? undefined : row, column: grid.columns.length - 1 });
  }
  function press(event: MouseEvent, index: number, column: GridColumn): void {
    const { target, currentTarget, shiftKey, detail: clicks } = event;
    const again = current && index === cursor.column;
    const ticksTwice = column.look === 'flag' && clicks > 1;
    if (ticksTwice || (editor && again) || !editing.commit()) return;
    if (BY_TOUCH && again && currentTarget.closest('table:focus')) {
      // Otherwise the same tap would take the focus from the field that it opens.
      event.preventDefault();
      editing.open();
      return;
    }
    if (addsToSelection(event)) cursor.toggle(row);
    else if (shiftKey) cursor.extend(row, index);
    else {
      cursor.go(row, index);
      if ((target as Element).closest(`.${styles.box}`)) void attempt(() => editing.toggle([id], column));
    }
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
      onMouseOver={inCell((event, index) => isDragSelecting(event) && !editor && cursor.extend(row, index))}
      onDoubleClick={inCell((_event, _index, { look }) => !editor && look !== 'flag' && editing.open())}
      {...drag.target(row)}
    >
      <th
        scope="row"
        style={colour ? { background: colour, color: 'var(--on-strip)' } : undefined}
        data-current={inRange || undefined}
        onMouseDown={selectRow}
        {...drag.handle(row)}
      >
        {prompt ? '+' : (grid.rowNumber?.(id) ?? row + 1)}
      </th>
      <RowCells
        {...{ grid, id, row, saved, prompt, cellId }}
        left={inRange ? range.left : NONE}
        right={inRange ? range.right : NONE}
        current={current ? cursor.column : NONE}
        editor={current && editor}
      />
    </tr>
  );
}
