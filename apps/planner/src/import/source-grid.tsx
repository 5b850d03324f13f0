import { Button, Group, Text } from '@mantine/core';
import { columnLetters, type Region, type Table, wholeOf } from '@shootday/formats';
import { type ReactNode, useMemo } from 'react';
import { Grid } from '../grid/grid';
import type { CellNote, GridColumn } from '../grid/grid-props';

interface SourceGridProps {
  table: Table;
  /** The table in view, and then the others that are imported. */
  regions: Region[];
  onMark(region: Region): void;
}

const holds = ({ top, bottom, left, right }: Region, row: number, column: number): boolean =>
  row >= top && row <= bottom && column >= left && column <= right;

/** The whole sheet, with the table that is read marked. Selecting other cells marks those instead. */
export function SourceGrid({ table, regions, onMark }: SourceGridProps): ReactNode {
  const rowIds = useMemo(() => table.rows.flatMap((cells, row) => (cells.some(Boolean) ? String(row) : [])), [table]);
  const columns = useMemo(
    () =>
      Array.from({ length: wholeOf(table).right + 1 }, (_, at) => ({
        key: String(at),
        title: columnLetters(at),
        width: 170,
      })),
    [table],
  );
  const { top, left } = regions[0] ?? {};
  const reveal = useMemo(() => ({ rowId: String(top), columnKey: String(left) }), [top, left]);

  function note(id: string, { key }: GridColumn): CellNote | undefined {
    const place = regions.findIndex((region) => holds(region, Number(id), Number(key)));
    return place > 0 ? undefined : { tone: place === 0 ? 'marked' : 'faded' };
  }

  return (
    <Grid
      label="The whole file"
      readOnly
      onEdit={() => undefined}
      text={(id, { key }) => table.rows[Number(id)]?.[Number(key)] ?? ''}
      rowNumber={(id) => Number(id) + 1}
      toolbar={(selected, _, across) => (
        <Group gap="sm" mb="xs">
          <Text size="sm" c="dimmed" mr="auto">
            The green cells are read as this table, and the grey ones are not imported. To read others, select them with
            their headings.
          </Text>
          <Button
            variant="default"
            size="compact-sm"
            disabled={selected.length < 2}
            onClick={() =>
              onMark({
                top: Number(selected[0]),
                bottom: Number(selected.at(-1)),
                left: across.left,
                right: across.right,
              })
            }
          >
            Read the selected cells
          </Button>
        </Group>
      )}
      {...{ columns, rowIds, note, reveal }}
    />
  );
}
