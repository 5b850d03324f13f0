import { ActionIcon, Group, Stack, Table, Text, Title } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import {
  dateIn,
  dayLabel,
  daysLater,
  formatDate,
  groupBy,
  line,
  type Shoot,
  shootStatusLabel,
  sortBy,
} from '@shootday/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'wouter';
import { useLoadedWorkspace } from '../members/workspace-context';
import styles from './calendar.module.css';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const monthName = new Intl.DateTimeFormat('en', { month: 'long', year: 'numeric', timeZone: 'UTC' });
const firstOfMonth = (date: string): string => `${date.slice(0, 8)}01`;

/** A month of shoots. It opens on the next one to come, or else on the last. */
export function Calendar({ shoots }: { shoots: readonly Shoot[] }): ReactNode {
  const today = dateIn(useNow(), useLoadedWorkspace().settings.timeZone);
  const byDate = groupBy(
    sortBy(shoots, ({ date }) => date),
    ({ date }) => date,
  );
  const dates = [...byDate.keys()];
  const [first, setFirst] = useState(firstOfMonth(dates.find((date) => date >= today) ?? dates.at(-1) ?? today));
  const next = firstOfMonth(daysLater(first, 31));
  const monday = daysLater(first, -((new Date(first).getUTCDay() + 6) % 7));
  const weeks = [0, 1, 2, 3, 4, 5].map((week) => daysLater(monday, week * 7)).filter((start) => start < next);

  function cell(date: string, weekday: string): ReactNode {
    return (
      <Table.Td
        key={date}
        h={{ sm: 76 }}
        p={4}
        valign="top"
        bg={firstOfMonth(date) === first ? undefined : 'var(--panel)'}
        aria-current={date === today && 'date'}
      >
        <Text size="xs" c={date === today ? undefined : 'dimmed'} fw={date === today ? 700 : 400}>
          <Text span inherit hiddenFrom="sm">{`${weekday} `}</Text>
          {line(formatDate(date, 'day'), date === today && 'Today')}
        </Text>
        {byDate.get(date)?.map((shoot) => (
          <Link
            key={shoot.id}
            href={`/shoots/${shoot.id}/schedule`}
            className={styles.shoot}
            data-status={shoot.calledOff ? 'off' : shoot.status}
          >
            <Text span inherit fw={600} lineClamp={2} title={shoot.title}>
              {shoot.title}
            </Text>
            {line(dayLabel(shoot), (shoot.calledOff || shoot.status !== 'planned') && shootStatusLabel(shoot))}
          </Link>
        ))}
      </Table.Td>
    );
  }
  return (
    <Stack gap="xs">
      <Group gap="xs">
        <Title order={2} mr="auto" aria-live="polite">
          {monthName.format(new Date(first))}
        </Title>
        <ActionIcon
          variant="default"
          aria-label="Previous month"
          data-repeats
          onClick={() => setFirst(firstOfMonth(daysLater(first, -1)))}
        >
          <ChevronLeft size={16} />
        </ActionIcon>
        <ActionIcon variant="default" aria-label="Next month" data-repeats onClick={() => setFirst(next)}>
          <ChevronRight size={16} />
        </ActionIcon>
      </Group>
      <Table className={styles.month} layout="fixed" withTableBorder withColumnBorders>
        <Table.Thead>
          <Table.Tr>
            {WEEKDAYS.map((name) => (
              <Table.Th key={name}>{name}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {weeks.map((start) => (
            <Table.Tr key={start}>{WEEKDAYS.map((name, offset) => cell(daysLater(start, offset), name))}</Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {!dates.some((date) => firstOfMonth(date) === first) && (
        <Text hiddenFrom="sm" c="dimmed">
          Nothing is planned this month.
        </Text>
      )}
    </Stack>
  );
}
