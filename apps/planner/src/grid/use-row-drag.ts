import { type DragEvent, type HTMLAttributes, useState } from 'react';
import type { GridProps } from './grid-props';
import type { Cursor } from './use-cursor';

export interface RowDrag {
  /** The row that the dragged ones would land above. */
  landing: number | undefined;
  handle(row: number): HTMLAttributes<HTMLElement>;
  target(row: number): HTMLAttributes<HTMLElement>;
}

/** Dragging the selected rows by a row's number. */
export function useRowDrag({ rowIds, onMove }: GridProps, { selected }: Cursor): RowDrag {
  const [landing, setLanding] = useState<number>();
  function edgeAt({ clientY, currentTarget }: DragEvent, row: number): number {
    const { top, height } = currentTarget.getBoundingClientRect();
    return Math.min(row + (clientY > top + height / 2 ? 1 : 0), rowIds.length);
  }
  return {
    landing,
    handle: (row) => ({
      draggable: onMove && row < rowIds.length,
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
        if (landing !== undefined) onMove?.(selected, rowIds[edgeAt(event, row)]);
        setLanding(undefined);
      },
    }),
  };
}
