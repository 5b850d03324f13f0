import type { Shot } from '@shootday/core';
import type { ReactNode } from 'react';
import { Text } from '../kit';

/** What the picture is of, who is in it, and what to watch for. */
export function ShotBrief({ shot: { description, people, notes }, lines }: { shot: Shot; lines?: number }): ReactNode {
  return (
    <>
      {!!description && <Text numberOfLines={lines}>{description}</Text>}
      {!!people && (
        <Text numberOfLines={lines}>
          <Text kind="strong">Who: </Text>
          {people}
        </Text>
      )}
      {!!notes && (
        <Text colour="soft" numberOfLines={lines}>
          {notes}
        </Text>
      )}
    </>
  );
}
