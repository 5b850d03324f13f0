import { useAfterPaint, useNow, useWorkspace } from '@shootday/client/react';
import { type Day, floorToMinute, isUnderWay, mustGetsInDanger, openShots, type Workspace } from '@shootday/core';
import { useMemo } from 'react';
import { useUnread } from '../outbox/use-unread';
import { useFromDay, useMay } from '../shoots/shoot-context';

function stillToSave(workspace: Workspace, day: Day, now: number): number {
  const inDanger = mustGetsInDanger(workspace, day, openShots(day, now), now);
  return [...inDanger.keys()].filter(({ lastChance }) => lastChance >= now).length;
}

/** Unread reassignments, and for staff, the must-gets about to be missed. */
export function useShotsBadge(): number {
  const now = floorToMinute(useNow());
  const workspace = useWorkspace();
  const staff = useMay('shot.assign');
  const watched = useAfterPaint(
    useFromDay((day) => (staff && day.shoot.type === 'event' && isUnderWay(day, now) ? day : undefined)),
  );
  const inDanger = useMemo(
    () => (workspace && watched ? stillToSave(workspace, watched, now) : 0),
    [workspace, watched, now],
  );
  return useUnread('shots').length + inDanger;
}
