import {
  type Day,
  type Member,
  membersWith,
  offeredReaders,
  PRODUCERS,
  type Workspace,
  type WrapWarning,
  wrapWarnings,
} from '@shootday/core';
import { useState } from 'react';
import { usePresence } from '../members/use-presence';
import { useClient, useNow, useWorkspace } from '../react/hooks';

/** The lock's checklist, with the phones that have gone quiet. */
export function useWrapWarnings(day: Day): WrapWarning[] {
  const actorId = useClient().actor.id;
  const workspace = useWorkspace();
  const lastHeard = usePresence();
  const now = useNow();
  return wrapWarnings(day, workspace && { workspace, actorId, now, lastHeard });
}

interface ReportReaders extends Omit<ReturnType<typeof offeredReaders>, 'leftOutIds'> {
  producers: Member[];
  tickedIds: string[];
  tick(memberId: string, ticked: boolean): void;
}

/** Only the ticks that were changed are held, so the list always follows the members as they are now. */
export function useReportReaders(workspace: Workspace, day: Day): ReportReaders {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const { leftOutIds, ...offered } = offeredReaders(workspace, day);
  const producers = membersWith(workspace, PRODUCERS, day.shoot);
  return {
    ...offered,
    producers,
    tickedIds: producers.flatMap(({ id }) => ((choices[id] ?? !leftOutIds.includes(id)) ? id : [])),
    tick: (memberId, ticked) => setChoices((before) => ({ ...before, [memberId]: ticked })),
  };
}
