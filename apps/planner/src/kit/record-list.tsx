import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface ListColumn<Row> {
  head: string;
  cell(row: Row): ReactNode;
  width?: number | string;
  right?: boolean;
  /** On a phone it goes without its head: on the first line, to name the row, beside that, or on the last. */
  line?: 'first' | 'beside' | 'last';
}

interface RecordListProps<Row> {
  rows: readonly Row[];
  columns: readonly ListColumn<NoInfer<Row>>[];
  /** What stands in its place while there are no rows. */
  empty?: ReactNode;
}

// Text may break anywhere, so a column would otherwise shrink to a letter.
const NARROWEST = 110;

/** A table to read and act on, where the planning grids are to type in. */
export function RecordList<Row extends { id: string }>({ rows, columns, empty }: RecordListProps<Row>): ReactNode {
  if (rows.length === 0)
    return typeof empty === 'string' ? (
      <Text size="sm" c="dimmed" p="sm" bg="var(--panel)" bdrs="sm">
        {empty}
      </Text>
    ) : (
      empty
    );
  return (
    <Table.ScrollContainer minWidth={0}>
      <Table className="stacked" tabularNums style={{ overflowWrap: 'anywhere' }}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ head, width, right }) => (
              <Table.Th
                key={head}
                w={width}
                miw={right ? undefined : Math.min(typeof width === 'number' ? width : NARROWEST, NARROWEST)}
                ta={right ? 'right' : undefined}
                style={{ whiteSpace: 'nowrap' }}
              >
                {head}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id}>
              {columns.map(({ head, cell, right, line }) => (
                <Table.Td
                  key={head}
                  align={right ? 'right' : undefined}
                  data-head={line ? undefined : head}
                  data-line={line}
                >
                  {cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

/** A cell's main text, with a quieter line under it. */
export function TwoLines({ first, second }: { first: ReactNode; second?: ReactNode }): ReactNode {
  return (
    <>
      <Text size="sm" fw="var(--weight, 500)">
        {first}
      </Text>
      <Text size="xs" fw={400} c="dimmed">
        {second}
      </Text>
    </>
  );
}
