import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import styles from './figures.module.css';

/** A row of large figures, each under its label. */
export function Figures({
  of,
}: {
  of: readonly (readonly [label: string, figure: string | number, colour?: string])[];
}): ReactNode {
  return (
    <Box
      component="dl"
      className={styles.figures}
      style={{ '--columns': Math.min(6, of.length), '--tablet-columns': of.length % 3 === 0 ? 3 : 4 }}
    >
      {of.map(([label, figure, colour]) => (
        <div key={label}>
          <Text component="dt" size="sm" c="dimmed">
            {label}
          </Text>
          <Text component="dd" fz={22} fw={700} c={colour}>
            {figure === '' ? '–' : figure}
          </Text>
        </div>
      ))}
    </Box>
  );
}
