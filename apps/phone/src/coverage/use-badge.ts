import { useNow } from '@shootday/client/react';
import { type Day, mustGetsInDanger, openShots, remembered } from '@shootday/core';
import { useMemo } from 'react';
import { useUnread } from '../outbox/use-unread';
import { useFromDay, useMayChange } from '../shoots/shoot-context';

function stillToSave(day: Day, now: number): number {
  if (day.shoot.type !== 'event' || day.shoot.status !== 'live') return 0;
  return [...mustGetsInDanger(openShots(day, now), now).keys()].filter(({ lastChance }) => lastChance >= now).length;
}

/** Unread reassignments, and for staff, the must-gets about to be missed. */
export function useShotsBadge(): number {
  const now = useNow();
  const staff = useMayChange();
  // React reads it several times for each change.
  const inDanger = useMemo(() => remembered((day: Day) => (staff ? stillToSave(day, now) : 0)), [staff, now]);
  return useUnread('shots').length + useFromDay(inDanger);
}
