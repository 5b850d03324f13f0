import { Button, Group, NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import {
  blockTitle,
  COMMON_TEXT,
  count,
  likelyTargets,
  NEW_BLOCK,
  NO_BLOCK,
  type SceneTarget,
  type ShotListFields,
  workBlocks,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { useClock, useDay } from '../shoots/day-context';

interface ListTargetsProps {
  list: ShotListFields;
  onAdd(targets: SceneTarget[]): void;
  onBack(): void;
}

/** Asks which of the day's blocks each part of a shot list belongs to. */
export function ListTargets({ list, onAdd, onBack }: ListTargetsProps): ReactNode {
  const day = useDay();
  const clock = useClock();
  const [targets, setTargets] = useState(() => likelyTargets(day, list));
  const choices = [
    { value: '', label: 'Choose a block', disabled: true },
    ...workBlocks(day).map((block) => ({
      value: block.id,
      label: `${clock(block.plannedStart)} ${blockTitle(block)}`,
    })),
    { value: NEW_BLOCK, label: 'A new block, at the end' },
    { value: NO_BLOCK, label: 'Leave these out' },
  ];
  return (
    <Stack>
      <Text size="sm">Say where each part of {list.name} belongs in this day.</Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {list.scenes.map(({ title, shots }, index) => (
          <NativeSelect
            // biome-ignore lint/suspicious/noArrayIndexKey: two of a list's scenes may share a title
            key={index}
            autoFocus={index === 0}
            label={`${title} (${count(shots.length, 'shot')})`}
            data={choices}
            value={targets[index] ?? ''}
            onChange={({ target }) => setTargets(targets.with(index, target.value))}
          />
        ))}
      </SimpleGrid>
      <Group justify="end" gap="sm">
        <Button variant="default" onClick={onBack}>
          Back
        </Button>
        <Button
          disabled={!targets.every(Boolean) || targets.every((target) => target === NO_BLOCK)}
          onClick={() => onAdd(targets)}
        >
          {COMMON_TEXT.addToDay}
        </Button>
      </Group>
    </Stack>
  );
}
