import { useNow } from '@shootday/client/react';
import { formatStopwatch, lateAt, SECOND, type Shot, sortBy, timeLeft } from '@shootday/core';
import type { ReactNode } from 'react';
import { Text } from '../kit';
import { useFromDay } from '../shoots/shoot-context';

function Overrun({ shot }: { shot: Shot }): ReactNode {
  const over = -timeLeft(shot, useNow(SECOND));
  return (
    over > 0 && (
      <Text kind="smallStrong" colour="red" maxFontSizeMultiplier={1.1} numberOfLines={1}>
        {formatStopwatch(over)} over on {shot.label}
      </Text>
    )
  );
}

/** The late alert within the app, which needs no permission and no delivery. */
export function LateWarning(): ReactNode {
  const shot = useFromDay(({ shoot, shots }) =>
    shoot.status === 'live'
      ? sortBy(shots.where('status', 'rolling'), (rolling) => lateAt(rolling) ?? 0)[0]
      : undefined,
  );
  return shot && <Overrun shot={shot} />;
}
