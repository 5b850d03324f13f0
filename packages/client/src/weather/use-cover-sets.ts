import { type CoverSet, coverSets, type Day, type WetScene } from '@shootday/core';
import { useMemo } from 'react';
import { useClient, useNow, useProject } from '../react/hooks';

export function useCoverSets(day: Day, { block }: WetScene): CoverSet[] {
  const client = useClient();
  const project = useProject(day.shoot.projectId);
  const now = useNow();
  return useMemo(
    () => (project ? coverSets({ day, project, now, dayOf: (id) => client.day(id) }, block) : []),
    [client, day, project, now, block],
  );
}
