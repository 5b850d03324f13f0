import { Button, Group, NativeSelect, Stack, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useClient, useProject, useTask } from '@shootday/client/react';
import { count, groupBy, line, messageOf } from '@shootday/core';
import {
  type Corrections,
  corrected,
  HEADER_DEPTH,
  likeliestSheet,
  type PlanSheet,
  planImport,
  questionsIn,
  type Reading,
  readTable,
  stepsToImport,
  type Table,
  withOwnColumns,
} from '@shootday/formats';
import { type ReactNode, useMemo, useState } from 'react';
import { Problem } from '../kit/problem';
import type { LiveSheet } from '../planning/use-sheet';
import { RevisionPreview } from '../scenes/revision-preview';
import { PreviewGrid } from './preview-grid';
import { ProblemList } from './problem-list';

interface ImportPreviewProps {
  name: string;
  tables: Table[];
  live: LiveSheet;
  onBack(): void;
  onDone(): void;
}

const NO_CELLS: Table = { rows: [] };

function tryReading(table: Table, sheet: PlanSheet, corrections: Corrections): { reading?: Reading; refusal?: string } {
  const { kind, currency, date, check } = sheet;
  try {
    const reading = readTable(table, kind, { ...corrections, currency, date, check });
    return { reading: withOwnColumns(sheet, table, reading, corrections) };
  } catch (error) {
    return { refusal: messageOf(error) };
  }
}

export function ImportPreview({ name, tables, live, onBack, onDone }: ImportPreviewProps): ReactNode {
  const { sheet } = live;
  const client = useClient();
  const project = useProject(live.projectId);
  const { busy, error, run } = useTask();
  const [chosen, setChosen] = useState(() => likeliestSheet(tables, sheet.kind));
  const [corrections, setCorrections] = useState<Corrections>({});
  const [shown, setShown] = useState<{ row: number; column?: number }>();
  const table = tables[chosen] ?? NO_CELLS;
  const { reading, refusal } = useMemo(() => tryReading(table, sheet, corrections), [table, sheet, corrections]);
  const plan = useMemo(() => (reading ? planImport(sheet, reading, () => '') : []), [sheet, reading]);
  const correct = (more: Corrections): void => setCorrections((earlier) => corrected(earlier, more));

  const outcomes = groupBy(plan, ({ outcome }) => outcome);
  const [added = 0, updated = 0, same = 0] = (['new', 'update', 'same'] as const).map(
    (outcome) => outcomes.get(outcome)?.length,
  );
  const questions = reading ? questionsIn(reading).length : 0;

  async function accept(): Promise<void> {
    if (!reading) return;
    await live.change(`Import ${name}`, (now) => stepsToImport(now, reading, { newId: () => client.newId() }));
    notifications.clean();
    notifications.show({ message: `Imported ${name}: ${added} added, ${updated} updated. Undo takes it all back.` });
    onDone();
  }

  if (table.scripts && reading && project && questions === 0)
    return <RevisionPreview {...{ name, table, reading, project, onBack, onDone }} shootId={sheet.day?.shoot.id} />;
  return (
    <Stack gap="sm" mah="calc(92dvh - 80px)">
      <Group gap="sm" display={table.holds ? 'none' : undefined}>
        {tables.length > 1 && (
          <NativeSelect
            label="Sheet"
            size="xs"
            data={tables.map((each, index) => ({ value: String(index), label: each.name ?? '' }))}
            value={chosen}
            onChange={({ target }) => {
              setChosen(Number(target.value));
              setCorrections({});
            }}
          />
        )}
        <NativeSelect
          label="Headings"
          size="xs"
          w={360}
          data={[
            { value: '-1', label: 'None' },
            ...table.rows.slice(0, Math.max(HEADER_DEPTH, (reading?.headerRow ?? 0) + 1)).flatMap((cells, row) => {
              const words = cells.filter(Boolean).join(', ').slice(0, 60);
              return words ? { value: String(row), label: `Row ${row + 1}: ${words}` } : [];
            }),
          ]}
          value={reading?.headerRow ?? -1}
          onChange={({ target }) => correct({ headerRow: Number(target.value), mapping: undefined })}
        />
      </Group>
      {reading && (
        <>
          <ProblemList reading={reading} onCorrect={correct} onShow={setShown} />
          <PreviewGrid
            key={chosen}
            currency={sheet.currency}
            onCorrect={correct}
            {...{ table, reading, plan, corrections, shown }}
          />
        </>
      )}
      <Problem>{refusal ?? error}</Problem>
      <Group gap="sm">
        <Text role="status" size="sm" mr="auto">
          {line(
            `${added} new`,
            `${updated} to update`,
            same > 0 && `${same} already here`,
            questions > 0 && `${count(questions, 'question')} to answer first`,
          )}
        </Text>
        <Button variant="default" autoFocus={questions > 0 || added + updated === 0} onClick={onBack}>
          Another file
        </Button>
        <Button autoFocus loading={busy} disabled={questions > 0 || added + updated === 0} onClick={() => run(accept)}>
          Import {count(added + updated, 'row')}
        </Button>
      </Group>
    </Stack>
  );
}
