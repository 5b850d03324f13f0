import { type Day, previousShootId, type TimeCard, timeCardsOf } from '@shootday/core';
import { useEffect, useMemo } from 'react';
import { useClient, useLive, useProject } from '../react/hooks';

/** It opens the day before too, from which rest is counted. */
export function useTimeCards(day: Day): TimeCard[] {
  const client = useClient();
  const project = useProject(day.shoot.projectId);
  const previousId = previousShootId(project, day.shoot.id);
  useEffect(() => (previousId ? client.watch(previousId) : undefined), [client, previousId]);
  const previous = useLive(() => (previousId ? client.day(previousId) : undefined));
  return useMemo(() => timeCardsOf(day, project, previous), [day, project, previous]);
}
