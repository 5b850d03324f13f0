import { NativeSelect, Stack, Text } from '@mantine/core';
import {
  type Corrections,
  cellKey,
  choosingField,
  cleanCell,
  columnLetters,
  questionsIn,
  type Reading,
  type RowImport,
  SHEETS,
  type Table,
} from '@shootday/formats';
import { type ReactNode, useMemo } from 'react';
import { Grid } from '../grid/grid';
import type { CellEdit, CellNote, GridColumn } from '../grid/grid-props';
import { columnWidth, shownText } from '../planning/sheet-cells';

interface PreviewGridProps {
  table: Table;
  reading: Reading;
  /** What becomes of each of the reading's rows. */
  outcomeOf(place: number): RowImport['outcome'];
  currency: string;
  corrections: Corrections;
  /** The cell to bring into view. */
  shown?: { row: number; column?: number };
  onCorrect(corrections: Corrections): void;
}

const TAKE: GridColumn = { key: 'take', title: 'Import', width: 64, look: 'flag' };
const RESULT: GridColumn = { key: 'result', title: 'Result', width: 84, readOnly: true };
const RESULTS: Record<RowImport['outcome'], string> = { new: 'New', update: 'Update', same: 'No change' };

/** The file's own cells, under the field that each column fills. */
export function PreviewGrid({
  table,
  reading,
  outcomeOf,
  currency,
  corrections,
  shown,
  onCorrect,
}: PreviewGridProps): ReactNode {
  const { kind, headerRow, mapping } = reading;
  const rowIds = useMemo(
    () => table.rows.flatMap((cells, row) => (row > headerRow && cells.some(Boolean) ? String(row) : [])),
    [table, headerRow],
  );
  const places = useMemo(() => new Map(reading.sources.map((row, place) => [String(row), place])), [reading]);
  const questions = useMemo(
    () => new Map(questionsIn(reading).map(({ row = -1, column = 0, message }) => [cellKey(row, column), message])),
    [reading],
  );
  const guessed = useMemo(
    () => new Set(reading.guesses.flatMap((guess) => guess.places.map(({ row, column = -1 }) => cellKey(row, column)))),
    [reading],
  );
  const reveal = useMemo(() => shown && { rowId: String(shown.row), columnKey: String(shown.column) }, [shown]);
  const inUse = useMemo(
    () => mapping.map((field, index) => field || table.rows.some((cells) => cells[index])),
    [mapping, table],
  );
  const fields = mapping.map((field) => SHEETS[kind].find((column) => column.field === field));

  const columns = fields.map((column, index): GridColumn => {
    const title = reading.headings[index] || `Column ${columnLetters(index)}`;
    const choose = (field: string): void => onCorrect(choosingField(mapping, index, field || undefined));
    const header = (
      <Stack key={title} gap={2} py={4} w="100%">
        <Text inherit truncate>
          {title}
        </Text>
        <NativeSelect
          size="xs"
          fw={400}
          aria-label={`${title} is read as`}
          data={[
            { value: '', label: 'Not read' },
            ...SHEETS[kind].map(({ field, title: label }) => ({ value: field, label })),
          ]}
          value={column?.field ?? ''}
          onChange={({ target }) => choose(target.value)}
        />
      </Stack>
    );
    const longest = Math.max(0, ...reading.sources.slice(0, 50).map((row) => table.rows[row]?.[index]?.length ?? 0));
    const width = Math.max(124, Math.min(longest * 8, 300), column && longest > 0 ? columnWidth(column) : 0);
    return { key: String(index), title, header, width };
  });

  function text(id: string, column: GridColumn): string {
    const place = places.get(id);
    const outcome = place !== undefined && outcomeOf(place);
    if (column === TAKE) return outcome ? 'yes' : 'no';
    if (column === RESULT) return outcome ? RESULTS[outcome] : 'Left out';
    const [row, index] = [Number(id), Number(column.key)];
    return corrections.cells?.[cellKey(row, index)] ?? table.rows[row]?.[index] ?? '';
  }

  function note(id: string, column: GridColumn): CellNote | undefined {
    const key = cellKey(Number(id), Number(column.key));
    const message = questions.get(key);
    const field = fields[Number(column.key)];
    const row = reading.rows[places.get(id) ?? -1];
    if (message) return { tone: 'question', message };
    if (!row || (!field && columns.includes(column))) return { tone: 'faded' };
    if (!field || (['text', 'list'].includes(field.type.look) && !guessed.has(key))) return undefined;
    const understood = shownText(field, row[field.field], currency);
    return understood === text(id, column) ? undefined : { hint: understood };
  }

  function onEdit(edits: CellEdit[]): undefined {
    const ticks = edits.filter(({ column }) => column === TAKE);
    const typed = edits.filter(({ column }) => column !== TAKE);
    onCorrect({
      rows: Object.fromEntries(ticks.map((edit) => [edit.rowId, /^y/i.test(edit.text)])),
      cells: Object.fromEntries(
        typed.map((edit) => [cellKey(Number(edit.rowId), Number(edit.column.key)), cleanCell(edit.text)]),
      ),
      // A column that the reader added for a missing field stays once something is typed into it.
      ...(typed.some(({ column }) => Number(column.key) >= (table.rows[headerRow]?.length ?? Infinity)) && { mapping }),
    });
  }

  return (
    <Grid
      label="Preview"
      columns={[TAKE, RESULT, ...columns.filter((_, index) => inUse[index])]}
      rowNumber={(id) => Number(id) + (table.holds ? 0 : 1)}
      {...{ rowIds, text, note, onEdit, reveal }}
    />
  );
}
