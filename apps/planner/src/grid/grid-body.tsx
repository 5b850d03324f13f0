import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { memo, type ReactNode, useRef } from 'react';
import { BY_TOUCH } from '../kit/touch';
import { GridRow, type GridRowProps } from './grid-row';

export const ROW_HEIGHT = BY_TOUCH ? 44 : 30;

const KeptRow = memo(GridRow);

/** The rows in view, and the cursor's. Scrolling renders only this, and of its rows only those that come into view. */
export function GridBody(props: Omit<GridRowProps, 'row' | 'top'>): ReactNode {
  const { cursor } = props;
  const body = useRef<HTMLTableSectionElement>(null);
  const rows = useVirtualizer({
    count: cursor.rows.length,
    getScrollElement: () => body.current?.parentElement ?? null,
    estimateSize: () => ROW_HEIGHT,
    overscan: 6,
    rangeExtractor: (range) => [...new Set([...defaultRangeExtractor(range), cursor.row])].sort((a, b) => a - b),
  });
  return (
    <tbody ref={body} style={{ height: rows.getTotalSize() }}>
      {rows.getVirtualItems().map(({ index, start }) => (
        <KeptRow key={cursor.rows[index]} row={index} top={start} {...props} />
      ))}
    </tbody>
  );
}
