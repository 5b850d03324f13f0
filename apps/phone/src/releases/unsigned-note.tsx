import { unsignedInApprovedTake } from '@shootday/core';
import type { ReactNode } from 'react';
import { Text } from '../kit';
import { useFromDay } from '../shoots/shoot-context';

/** For On Set: says so when the shot's approved take shows someone who has not signed. */
export function UnsignedNote({ shotId }: { shotId: string }): ReactNode {
  const names = useFromDay((day) => unsignedInApprovedTake(day, shotId).join(', '));
  return (
    !!names && (
      <Text kind="smallStrong" colour="amber" align="center" numberOfLines={2} role="status">
        Unsigned in the approved take: {names}
      </Text>
    )
  );
}
