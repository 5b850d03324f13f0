import { useAfterPaint, useNow, useOffice } from '@shootday/client/react';
import { type Day, floorToMinute, isUnderWay, mustGetsInDanger, type Office, openShots } from '@shootday/core';
import { useMemo } from 'react';
import { useUnread } from '../outbox/use-unread';
import { useFromDay, useMayChange } from '../shoots/shoot-context';

function stillToSave(office: Office, day: Day, now: number): number {
  const inDanger = mustGetsInDanger(office, day, openShots(day, now), now);
  return [...inDanger.keys()].filter(({ lastChance }) => lastChance >= now).length;
}

/** Unread reassignments, and for staff, the must-gets about to be missed. */
export function useShotsBadge(): number {
  const now = floorToMinute(useNow());
  const office = useOffice();
  const staff = useMayChange();
  const watched = useAfterPaint(
    useFromDay((day) => (staff && day.shoot.type === 'event' && isUnderWay(day, now) ? day : undefined)),
  );
  const inDanger = useMemo(() => (office && watched ? stillToSave(office, watched, now) : 0), [office, watched, now]);
  return useUnread('shots').length + inDanger;
}
