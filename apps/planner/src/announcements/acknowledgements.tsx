import { Text } from '@mantine/core';
import { acknowledgements, line } from '@shootday/core';
import type { ReactNode } from 'react';
import { TONE_COLOURS } from '../kit/theme';
import { useDay } from '../shoots/day-context';

export function AcknowledgementList({ messageId }: { messageId: string }): ReactNode {
  const standing = acknowledgements(useDay(), messageId);
  if (!standing) return null;
  return (
    <details>
      <Text component="summary" size="sm" fw={600} py={4} style={{ cursor: 'pointer' }}>
        {standing.headline}
      </Text>
      {standing.people.map(({ id, name, label, tone, detail }) => (
        <Text key={id} size="sm" c={TONE_COLOURS[tone]}>
          {line(name, label, detail)}
        </Text>
      ))}
    </details>
  );
}
