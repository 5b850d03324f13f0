import { useAfterPaint, useNow } from '@shootday/client/react';
import { type Day, mustGetsInDanger, openShots } from '@shootday/core';
import { useMemo } from 'react';
import { useUnread } from '../outbox/use-unread';
import { useFromDay, useMayChange } from '../shoots/shoot-context';

const isLiveEvent = ({ shoot }: Day): boolean => shoot.type === 'event' && shoot.status === 'live';

function stillToSave(day: Day, now: number): number {
  return [...mustGetsInDanger(openShots(day, now), now).keys()].filter(({ lastChance }) => lastChance >= now).length;
}

/** Unread reassignments, and for staff, the must-gets about to be missed. */
export function useShotsBadge(): number {
  const now = useNow();
  const staff = useMayChange();
  const watched = useAfterPaint(useFromDay((day) => (staff && isLiveEvent(day) ? day : undefined)));
  const inDanger = useMemo(() => (watched ? stillToSave(watched, now) : 0), [watched, now]);
  return useUnread('shots').length + inDanger;
}
