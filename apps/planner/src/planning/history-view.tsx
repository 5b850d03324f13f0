import { Button, Stack, Table, Text } from '@mantine/core';
import { useClient, useLive, useTask } from '@shootday/client/react';
import { dateIn, describeChange, formatDate, type HistoryEntry, type HistoryPage, sortBy } from '@shootday/core';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Problem } from '../kit/problem';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';

function merged(known: HistoryPage | undefined, page: HistoryPage): HistoryPage {
  const byVersion = new Map([...(known?.entries ?? []), ...page.entries].map((entry) => [entry.version, entry]));
  const reached = Math.min(page.earlier ?? 0, known ? (known.earlier ?? 0) : Infinity);
  return { entries: sortBy([...byVersion.values()], ({ version }) => -version), earlier: reached || undefined };
}

function Entry({ entry: { at, actorName, summary, changes, moreChanges } }: { entry: HistoryEntry }): ReactNode {
  const day = useDay();
  const workspace = useLoadedWorkspace();
  const clock = useClock();
  return (
    <Table.Tr style={{ verticalAlign: 'top' }}>
      <Table.Td w={{ sm: 180 }}>
        {formatDate(dateIn(at, day.shoot.timeZone), 'short')}, {clock(at)}
      </Table.Td>
      <Table.Td w={{ sm: 180 }}>{actorName}</Table.Td>
      <Table.Td data-line="first">
        {summary}
        {changes.map((change) => (
          <Text key={change.id} size="xs" fw={400} c="dimmed" lineClamp={2}>
            {describeChange(change, day, workspace, clock)}
          </Text>
        ))}
        {moreChanges > 0 && (
          <Text size="xs" fw={400} c="dimmed">
            And {moreChanges} more.
          </Text>
        )}
      </Table.Td>
    </Table.Tr>
  );
}

export function HistoryView(): ReactNode {
  const { api } = useClient();
  const day = useDay();
  const saved = useLive(({ waiting }) => waiting.length === 0);
  const [history, setHistory] = useState<HistoryPage>();
  const { busy, error, run } = useTask();
  const load = useCallback(
    (before?: number) =>
      run(async () => {
        const page = await api.get<HistoryPage>(`shoots/${day.shoot.id}/history`, { before: before?.toString() });
        setHistory((known) => merged(known, page));
      }),
    [api, day, run],
  );
  useEffect(() => {
    if (saved) void load();
  }, [load, saved]);

  return (
    <Stack maw={1000}>
      <Problem>{error}</Problem>
      <Table className="stacked" tabularNums>
        <Table.Thead bg="var(--panel)">
          <Table.Tr>
            <Table.Th>When, in set time</Table.Th>
            <Table.Th>Who</Table.Th>
            <Table.Th>What</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {history?.entries.map((entry) => (
            <Entry key={entry.version} entry={entry} />
          ))}
        </Table.Tbody>
      </Table>
      {history?.earlier && (
        <Button variant="default" mr="auto" loading={busy} onClick={() => load(history.earlier)}>
          Show earlier changes
        </Button>
      )}
    </Stack>
  );
}
