import { Table, Text } from '@mantine/core';
import { currencyOf, dayOutOfDays, dayOutOfDaysKey, formatDate, formatMoney, sum } from '@shootday/core';
import { type ReactNode, useMemo } from 'react';
import { Section } from '../kit/section';
import { useLoadedWorkspace } from '../members/workspace-context';
import { PaperButtons } from './papers-menu';
import { useOpenProject } from './project-context';

const PINNED = { position: 'sticky', left: 0, background: 'var(--mantine-color-body)', whiteSpace: 'nowrap' } as const;
const WORKS = { fontWeight: 700, background: 'var(--mantine-primary-color-light)' };

export function DayOutOfDays(): ReactNode {
  const workspace = useLoadedWorkspace();
  const project = useOpenProject();
  const { days, cast } = useMemo(() => dayOutOfDays(project), [project]);
  const total = sum(cast, ({ cost = 0 }) => cost);
  const money = (amount: number): string => formatMoney(amount, currencyOf(workspace, project), { short: true });
  if (cast.length === 0)
    return <Section title="Day out of days" about="Give your scenes a cast, and each actor’s days show here." />;
  return (
    <Section title="Day out of days" about={dayOutOfDaysKey(cast)} actions={<PaperButtons paper="day-out-of-days" />}>
      <Table.ScrollContainer minWidth={0}>
        <Table tabularNums withColumnBorders withTableBorder verticalSpacing={4} w="auto">
          <Table.Thead>
            <Table.Tr>
              <Table.Th style={PINNED}>Character</Table.Th>
              {days.map(({ id: shootId, date, dayNumber = 1 }) => (
                <Table.Th key={shootId} ta="center" style={{ whiteSpace: 'nowrap' }}>
                  Day {dayNumber}
                  <Text size="xs" c="dimmed">
                    {formatDate(date, 'short')}
                  </Text>
                </Table.Th>
              ))}
              <Table.Th>Work</Table.Th>
              <Table.Th>Hold</Table.Th>
              {total > 0 && (
                <Table.Th ta="right">
                  Cost
                  <Text size="xs" c="dimmed">
                    {money(total)}
                  </Text>
                </Table.Th>
              )}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody ta="center">
            {cast.map(({ character, person, codes, workDays, holdDays, cost }) => (
              <Table.Tr key={character.id}>
                <Table.Th
                  scope="row"
                  maw="min(280px, 40vw)"
                  style={{ ...PINNED, overflow: 'hidden', textOverflow: 'ellipsis' }}
                >
                  {character.number} {character.name}{' '}
                  <Text span size="sm" c="dimmed">
                    {person?.name ?? 'Not cast'}
                  </Text>
                </Table.Th>
                {days.map((day, index) => (
                  // Plain cells, since a feature has thousands.
                  <td key={day.id} style={codes[index]?.includes('W') ? WORKS : undefined}>
                    {codes[index]}
                  </td>
                ))}
                <Table.Td>{workDays}</Table.Td>
                <Table.Td>{holdDays}</Table.Td>
                {total > 0 && <Table.Td ta="right">{cost ? money(cost) : ''}</Table.Td>}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Section>
  );
}
