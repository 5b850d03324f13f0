import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A row of large figures, each under its label. */
export function Figures({
  of,
}: {
  of: readonly (readonly [label: string, figure: string | number, colour?: string])[];
}): ReactNode {
  return (
    <SimpleGrid component="dl" m={0} cols={{ base: 2, sm: of.length % 3 === 0 ? 3 : 4, md: Math.min(6, of.length) }}>
      {of.map(([label, figure, colour]) => (
        <div key={label}>
          <Text component="dt" size="sm" c="dimmed">
            {label}
          </Text>
          <Text component="dd" fz={22} fw={700} c={colour} style={{ fontVariantNumeric: 'tabular-nums' }}>
            {figure === '' ? '–' : figure}
          </Text>
        </div>
      ))}
    </SimpleGrid>
  );
}
