import { type DragEvent, type HTMLAttributes, useState } from 'react';
import type { Cursor } from './cursor';
import type { GridProps } from './grid-props';

export interface RowDrag {
  /** The row that the dragged ones would land above. */
  landing: number | undefined;
  handle(row: number): HTMLAttributes<HTMLElement>;
  target(row: number): HTMLAttributes<HTMLElement>;
}

/** Dragging the selected rows by a row's number. */
export function useRowDrag({ rowIds, onMove }: GridProps, { rows, saved, selected }: Cursor): RowDrag {
  const [landing, setLanding] = useState<number>();
  function edgeAt({ clientY, currentTarget }: DragEvent, row: number): number {
    const { top, height } = currentTarget.getBoundingClientRect();
    return Math.min(row + (clientY > top + height / 2 ? 1 : 0), rowIds.length);
  }
  return {
    landing,
    handle: (row) => ({
      draggable: onMove && saved.has(rows[row] ?? ''),
      onDragStart({ dataTransfer }) {
        dataTransfer.effectAllowed = 'move';
        // Safari starts no drag that carries nothing.
        dataTransfer.setData('application/x-shootday-rows', String(row));
        setLanding(row);
      },
      onDragEnd: () => setLanding(undefined),
    }),
    target: (row) => ({
      onDragOver(event) {
        if (landing === undefined) return;
        event.preventDefault();
        setLanding(edgeAt(event, row));
      },
      onDrop(event) {
        if (landing !== undefined)
          onMove?.(
            selected,
            rows.slice(edgeAt(event, row)).find((id) => saved.has(id)),
          );
        setLanding(undefined);
      },
    }),
  };
}
