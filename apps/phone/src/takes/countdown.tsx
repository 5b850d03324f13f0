import { useNow } from '@shootday/client/react';
import { formatStopwatch, MINUTE, SECOND } from '@shootday/core';
import type { ReactNode } from 'react';
import { Text } from '../kit';

const NEARLY_OUT_MS = 5 * MINUTE;

/** The one part of On Set that draws each second. */
export function Countdown({ leftAt, small }: { leftAt(now: number): number; small: boolean }): ReactNode {
  'use memo';
  const left = leftAt(useNow(SECOND));
  const colour = left < 0 ? 'red' : left < NEARLY_OUT_MS ? 'amber' : 'ink';
  return (
    <Text role="timer" kind={small ? 'figure' : 'clock'} colour={colour} align="center" numberOfLines={1}>
      {formatStopwatch(Math.abs(left))}
      <Text kind="title" colour={colour}>
        {' '}
        {left < 0 ? 'over' : 'left'}
      </Text>
    </Text>
  );
}
