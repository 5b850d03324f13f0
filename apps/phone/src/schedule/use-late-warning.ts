import { useNow } from '@shootday/client/react';
import { formatStopwatch, lateAt, SECOND, sortBy, timeLeft } from '@shootday/core';
import { useFromDay } from '../shoots/shoot-context';

/** The late alert within the app, which needs no permission and no delivery. */
export function useLateWarning(): string | undefined {
  const shot = useFromDay(({ shoot, shots }) =>
    shoot.status === 'live'
      ? sortBy(shots.where('status', 'rolling'), (rolling) => lateAt(rolling) ?? 0)[0]
      : undefined,
  );
  const now = useNow(shot && SECOND);
  const over = shot ? -timeLeft(shot, now) : 0;
  return over > 0 ? `${formatStopwatch(over)} over on ${shot?.label}` : undefined;
}
