import { ArrowDown, ArrowUp } from 'lucide-react';
import type { ReactNode } from 'react';
import type { GridProps } from './grid-props';

export function GridHead({ columns, sort, onSort }: Pick<GridProps, 'columns' | 'sort' | 'onSort'>): ReactNode {
  const Arrow = sort?.direction === 'descending' ? ArrowDown : ArrowUp;
  return (
    <thead>
      <tr aria-rowindex={1}>
        <th scope="col">#</th>
        {columns.map(({ key, title, header, look, naming, picture }) => (
          <th
            key={key}
            scope="col"
            aria-sort={sort?.key === key ? sort.direction : undefined}
            data-look={look}
            data-naming={naming || undefined}
            data-sorts={(onSort && !picture) || undefined}
            // With a click handler, a phone would give the heading taps that are meant for the row below.
            onMouseDown={({ button }) => button === 0 && !picture && onSort?.(key)}
          >
            {header ?? title}
            {sort?.key === key && <Arrow size={13} />}
          </th>
        ))}
      </tr>
    </thead>
  );
}
