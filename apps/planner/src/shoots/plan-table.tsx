import { Button, CloseButton, Fieldset, FileButton, Group, Stack, Table, TextInput } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import { importSteps, readFile, type SheetKind } from '@shootday/formats';
import type { ReactNode } from 'react';
import { attempt, useDispatch } from '../sync/use-act';
import { useDay } from './day-context';

export interface Column<Row> {
  title: string;
  field: keyof Row & string;
  show?(row: Row): string | undefined;
  read?(text: string): unknown;
}

interface PlanTableProps<Row> {
  kind: SheetKind;
  noun: 'block' | 'shot' | 'booking' | 'location';
  rows: readonly Row[];
  columns: Column<Row>[];
  blank: object;
}

export function PlanTable<Row extends { id: string }>({
  kind,
  noun,
  rows,
  columns,
  blank,
}: PlanTableProps<Row>): ReactNode {
  const client = useClient();
  const day = useDay();
  const dispatch = useDispatch();
  const act = (verb: string, args: () => Record<string, unknown>): Promise<boolean> =>
    attempt(() => client.dispatch({ type: `${noun}.${verb}`, args: args(), shootId: day.shoot.id }));
  async function load(file: File): Promise<void> {
    const reading = readFile(new Uint8Array(await file.arrayBuffer()), kind);
    if (reading.problems[0]) throw new Error(reading.problems[0].message);
    await dispatch('batch', {
      summary: `Import ${file.name}`,
      actions: importSteps(day, reading, { newId: () => client.newId() }),
    });
  }
  function cell(row: Row, { title, field, show, read = String }: Column<Row>): ReactNode {
    const text = String((show ? show(row) : row[field]) ?? '');
    const save = (typed: string): unknown =>
      typed !== text && act('edit', () => ({ id: row.id, set: { [field]: typed ? (read(typed) ?? typed) : null } }));
    return (
      <TextInput
        key={text}
        aria-label={title}
        variant="unstyled"
        size="xs"
        defaultValue={text}
        onBlur={({ target }) => save(target.value)}
      />
    );
  }
  return (
    <Fieldset variant="unstyled" disabled={day.shoot.status === 'locked'}>
      <Stack>
        <Group>
          <Button onClick={() => act('add', () => ({ ...blank, id: client.newId() }))}>Add a row</Button>
          <FileButton accept=".csv" onChange={(file) => file && attempt(() => load(file))}>
            {(props) => (
              <Button variant="default" {...props}>
                Import
              </Button>
            )}
          </FileButton>
        </Group>
        <Table
          withTableBorder
          withColumnBorders
          verticalSpacing={0}
          data={{
            head: [...columns.map(({ title }) => title), 'Remove'],
            body: rows.map((row) => [
              ...columns.map((column) => cell(row, column)),
              <CloseButton
                key="remove"
                aria-label="Remove the row"
                onClick={() => act('remove', () => ({ id: row.id }))}
              />,
            ]),
          }}
        />
      </Stack>
    </Fieldset>
  );
}
