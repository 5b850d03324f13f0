import { useNow } from '@shootday/client/react';
import { type Cause, formatMinutes, lateAt, MINUTE, SECOND, sortBy, timeLeft } from '@shootday/core';
import { useFromDay } from '../shoots/shoot-context';

/** The late alert within the app, which needs no permission and no delivery. */
export function useLateWarning(): Cause | undefined {
  const shot = useFromDay(({ shoot, shots }) =>
    shoot.status === 'live'
      ? sortBy(shots.where('status', 'rolling'), (rolling) => lateAt(rolling) ?? 0)[0]
      : undefined,
  );
  const now = useNow(shot && SECOND);
  const over = shot ? -timeLeft(shot, now) : 0;
  if (!shot || over <= 0) return undefined;
  const minutes = Math.floor(over / MINUTE);
  return { name: shot.label, fact: minutes > 0 ? `is ${formatMinutes(minutes)} over` : 'is out of time' };
}
