import { Group, Text } from '@mantine/core';
import { bottomLines, orBlank, Percent, TypedNumber, validate } from '@shootday/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { useMoney, useOpenProject, useSaveDetails } from '../projects/project-context';

const LABELS = { contingencyPercent: 'Contingency, %', feePercent: 'Production fee, %' };

export function Percentages(): ReactNode {
  const project = useOpenProject();
  const save = useSaveDetails();
  const money = useMoney();
  const { details } = project;
  const [, ...withExtras] = bottomLines(project);
  const total = withExtras.at(-1);
  return (
    <Group align="start">
      {(Object.keys(LABELS) as (keyof typeof LABELS)[]).map((field) => (
        <SavedInput
          key={field}
          size="xs"
          w={140}
          label={LABELS[field]}
          recordId={details.id}
          value={details[field]?.toString()}
          onSave={(text) => save({ [field]: validate(orBlank(TypedNumber.pipe(Percent)), text, 'It') ?? null })}
        />
      ))}
      {total && (
        <Text size="sm" c="dimmed" mt={28}>
          With these, {money(total.planned)} is planned in all.
        </Text>
      )}
    </Group>
  );
}
