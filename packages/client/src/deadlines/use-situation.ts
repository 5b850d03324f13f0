import { type Day, nextShootDay, type Outlook, outlook, type Situation } from '@shootday/core';
import { useMemo } from 'react';
import { useAfterPaint, useClient, useLive, useNow, useShoots, useWorkspace } from '../react/hooks';

export interface SituationView {
  situation: Situation;
  outlook: Outlook;
}

// Memoized, since every button with a preview needs the same result.
let latest: SituationView | undefined;

function situationViewOf(situation: Situation): SituationView {
  const known = latest?.situation;
  const same = (['day', 'nextDay', 'workspace', 'now'] as const).every((part) => known?.[part] === situation[part]);
  if (!latest || !same) latest = { situation, outlook: outlook(situation) };
  return latest;
}

/** The day with its deadlines. It follows a tap by a frame, so that working them out never delays the tap's own answer. */
export function useSituation(shownDay: Day): SituationView | undefined {
  const client = useClient();
  const day = useAfterPaint(shownDay);
  const workspace = useWorkspace();
  const now = useNow();
  const shoots = useShoots();
  const nextId = useMemo(() => nextShootDay(shoots, day.shoot)?.id, [shoots, day.shoot]);
  const nextDay = useAfterPaint(useLive(() => (nextId ? client.day(nextId) : undefined)));
  return workspace && situationViewOf({ day, nextDay, workspace, now, actor: client.actor });
}
