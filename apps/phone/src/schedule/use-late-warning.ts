import { useNow } from '@shootday/client/react';
import { type Cause, type Day, formatMinutes, lateAt, MINUTE, memoize, SECOND, sortBy, timeLeft } from '@shootday/core';
import { useDayAfterPaint } from '../deadlines/situation';

const firstDue = memoize(({ shoot, shots }: Day) =>
  shoot.status === 'live' ? sortBy(shots.where('status', 'rolling'), (rolling) => lateAt(rolling) ?? 0)[0] : undefined,
);

/** The late alert within the app, which needs no permission and no delivery. */
export function useLateWarning(): Cause | undefined {
  const shot = firstDue(useDayAfterPaint());
  const now = useNow(shot && SECOND);
  const over = shot ? -timeLeft(shot, now) : 0;
  if (!shot || over <= 0) return undefined;
  const minutes = Math.floor(over / MINUTE);
  return { name: shot.label, fact: minutes > 0 ? `is ${formatMinutes(minutes)} over` : 'is out of time' };
}
