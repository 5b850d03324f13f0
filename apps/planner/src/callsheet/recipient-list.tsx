import { Anchor, Badge, Button, Group, Stack, Table, Text, TextInput } from '@mantine/core';
import {
  CALL_STATUSES,
  type CallRecipient,
  filterRecipients,
  line,
  PEOPLE_TEXT,
  type RecipientFilter,
  recipientCounts,
  searchable,
  statusDetail,
} from '@shootday/core';
import { type ReactNode, use, useState } from 'react';
import { TONE_COLOURS } from '../kit/theme';
import { useClock } from '../shoots/day-context';
import { DialogContext } from './dialog';
import { RecipientForm } from './recipient-form';

const SNUG = { base: 0, sm: 'xs' };

function RecipientRow({ person }: { person: CallRecipient }): ReactNode {
  const clock = useClock();
  const show = use(DialogContext);
  const { id, personName, role, callTime } = person.booking;
  const { label, tone } = CALL_STATUSES[person.status];
  return (
    <Table.Tr h="var(--target)">
      <Table.Td>
        <Anchor
          component="button"
          size="sm"
          fw={600}
          ta="left"
          onClick={() => show({ title: personName, content: <RecipientForm id={id} /> })}
        >
          {personName}
        </Anchor>{' '}
        <Text span size="xs" c="dimmed">
          {role}
        </Text>
        <Text size="xs" c={tone === 'late' ? 'red' : 'dimmed'}>
          {statusDetail(person, clock)}
        </Text>
      </Table.Td>
      <Table.Td px={SNUG} style={{ whiteSpace: 'nowrap' }}>
        {clock(callTime)}
      </Table.Td>
      <Table.Td px={SNUG}>
        <Badge
          variant="light"
          radius="sm"
          color={person.status === 'opened' ? 'accent' : (TONE_COLOURS[tone] ?? 'gray')}
        >
          {label}
        </Badge>
      </Table.Td>
    </Table.Tr>
  );
}

export function RecipientList({ people }: { people: readonly CallRecipient[] }): ReactNode {
  const [filter, setFilter] = useState<RecipientFilter>('all');
  const [query, setQuery] = useState('');
  const found = searchable(people, ({ booking }) => line(booking.personName, booking.role, booking.department))(query);
  const shown = filterRecipients(found, filter);
  return (
    <Stack gap="xs">
      <Group className="strip" gap={4}>
        {Object.entries(recipientCounts(people)).map(([name, label]) => (
          <Button
            key={name}
            size="compact-xs"
            h={28}
            flex="1 0 auto"
            variant={name === filter ? 'light' : 'default'}
            aria-pressed={name === filter}
            onClick={() => setFilter(name as RecipientFilter)}
          >
            {label}
          </Button>
        ))}
      </Group>
      <TextInput
        aria-label={PEOPLE_TEXT.search}
        placeholder={PEOPLE_TEXT.search}
        value={query}
        onChange={({ target }) => setQuery(target.value)}
      />
      <Table layout="fixed" verticalSpacing={5} style={{ overflowWrap: 'anywhere' }}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Person</Table.Th>
            <Table.Th px={SNUG} w={{ base: 70, sm: 84 }}>
              Call
            </Table.Th>
            <Table.Th px={SNUG} w={{ base: 100, sm: 120 }}>
              Status
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {shown.map((person) => (
            <RecipientRow key={person.booking.id} person={person} />
          ))}
        </Table.Tbody>
      </Table>
      {shown.length === 0 && (
        <Text size="sm" c="dimmed" ta="center">
          {people.length === 0 ? 'Nobody is booked yet. Add them under People.' : PEOPLE_TEXT.noMatch}
        </Text>
      )}
    </Stack>
  );
}
