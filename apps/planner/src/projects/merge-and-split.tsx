import { Checkbox, Group, Select, Stack, Text } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import { line, orderedDays, type Person, projectDayName } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { useDispatch, useMay } from '../sync/use-act';
import { useOpenProject } from './project-context';

function MergeButton({ people: [person, other] }: { people: Person[] }): ReactNode {
  const dispatch = useDispatch();
  const [intoId, keep] = useState(other?.id ?? null);
  const others = useOpenProject()
    .people.all()
    .filter(({ id }) => id !== person?.id);
  return (
    <DialogButton
      label="Merge"
      title={`Merge ${person?.name}`}
      confirm="Merge them"
      disabled={!person}
      onConfirm={() => dispatch('person.merge', { id: person?.id ?? '', intoId: intoId ?? '' })}
    >
      <Select
        label="They are the same person as"
        description="That one’s details stay, and its blanks are filled. They keep the days of both."
        searchable
        limit={50}
        data={others.map(({ id, name, role, email }) => ({ value: id, label: line(name, role, email) }))}
        value={intoId}
        onChange={keep}
      />
    </DialogButton>
  );
}

function SplitButton({ people: [person, other] }: { people: Person[] }): ReactNode {
  const client = useClient();
  const dispatch = useDispatch();
  const [shootIds, choose] = useState<string[]>([]);
  const days = orderedDays(useOpenProject()).filter(({ id }) => person?.shootIds?.includes(id));
  return (
    <DialogButton
      label="Split"
      title={`${person?.name} is two people`}
      confirm="Split them"
      disabled={!!other || days.length < 2}
      onConfirm={() => dispatch('person.split', { id: person?.id ?? '', newId: client.newId(), shootIds })}
    >
      <Checkbox.Group label="The other person works" value={shootIds} onChange={choose}>
        <Stack gap="xs" mt="xs">
          {days.map((day) => (
            <Checkbox key={day.id} value={day.id} label={projectDayName(day)} />
          ))}
        </Stack>
      </Checkbox.Group>
    </DialogButton>
  );
}

export function MergeAndSplit({ ids }: { ids: string[] }): ReactNode {
  const project = useOpenProject();
  const people = ids.flatMap((id) => project.people.get(id) ?? []);
  if (!useMay('person.merge')) return null;
  return (
    <Group key={ids.join()} gap={6}>
      <MergeButton people={people} />
      <SplitButton people={people} />
      <Text size="sm" c="dimmed">
        For one person who is listed twice, or two who are listed as one.
      </Text>
    </Group>
  );
}
