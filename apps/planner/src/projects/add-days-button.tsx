import { Button, Chip, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useClient, useTask } from '@shootday/client/react';
import {
  CalendarDate,
  count,
  dateIn,
  daysBetween,
  daysLater,
  daysNeeded,
  formatDate,
  problemOf,
  stripboard,
} from '@shootday/core';
import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Problem } from '../kit/problem';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDays } from '../planning/use-days';
import { useDispatch } from '../sync/use-act';
import { useOpenProject, useProjectShoots } from './project-context';

const MAX_DATES = 200;

function datesFrom(first: string, last: string): string[] {
  if (![first, last].every((date) => CalendarDate.safeParse(date).success)) return [];
  return Array.from({ length: Math.min(MAX_DATES, daysBetween(first, last) + 1) }, (_, index) =>
    daysLater(first, index),
  );
}

function AddDaysForm({ onDone }: { onDone(): void }): ReactNode {
  const client = useClient();
  const dispatch = useDispatch();
  const { settings } = useLoadedWorkspace();
  const project = useOpenProject();
  const shoots = useProjectShoots();
  const [lacking] = useState(() => {
    const problem = problemOf(project, stripboard(project, client.now()), client.now());
    return Math.max(1, daysNeeded(problem) - problem.days.filter(({ open }) => open).length);
  });
  useDays(shoots.slice(-1));
  const { busy, error, run } = useTask();
  const latest = shoots.at(-1);
  const [first, setFirst] = useState(latest ? daysLater(latest.date, 1) : dateIn(client.now(), settings.timeZone));
  const [typedLast, setLast] = useState<string>();
  const [leftOut, setLeftOut] = useState(shoots.map(({ date }) => date));
  const last = typedLast ?? (first && daysLater(first, lacking - 1));
  const offered = datesFrom(first, last);
  const dates = offered.filter((date) => !leftOut.includes(date));
  const add = (): Promise<void> =>
    dispatch('project.addDays', {
      days: dates.map((date) => ({ id: client.newId(), date })),
      lunch: shoots.length === 0,
    }).then(onDone);
  return (
    <Stack>
      <Group grow>
        <TextInput
          label="First date"
          type="date"
          data-autofocus
          value={first}
          onChange={({ target }) => setFirst(target.value)}
        />
        <TextInput
          label="Last date"
          type="date"
          value={last}
          error={last < first && 'It is before the first.'}
          onChange={({ target }) => setLast(target.value)}
        />
      </Group>
      <Chip.Group
        multiple
        value={dates}
        onChange={(ticked) => setLeftOut(offered.filter((date) => !ticked.includes(date)))}
      >
        <Group gap={6} role="group" aria-label="Dates">
          {offered.map((date) => (
            <Chip key={date} value={date} radius="sm">
              {formatDate(date, 'short')}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
      <Text size="sm" c="dimmed">
        {lacking > 1 && `The scenes need about ${lacking} more days. `}Untick the days off. Each day starts with the
        project’s crew, key contacts and notes, and its usual call, lunch and wrap.
      </Text>
      <Problem>{error}</Problem>
      <Button disabled={dates.length === 0} loading={busy} onClick={() => run(add)}>
        Add {count(dates.length, 'day')}
      </Button>
    </Stack>
  );
}

export function AddDaysButton({ isNextStep }: { isNextStep: boolean }): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant={isNextStep ? 'filled' : 'default'} leftSection={<Plus size={16} />} flex="none" onClick={open}>
        Add days
      </Button>
      <Modal title="Add days" opened={opened} onClose={close}>
        <AddDaysForm onDone={close} />
      </Modal>
    </>
  );
}
