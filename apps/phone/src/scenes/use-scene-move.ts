import { useLive, useProject } from '@shootday/client/react';
import { type ArgsOf, previewSceneMove } from '@shootday/core';
import { useMemo } from 'react';
import { useDaySituation } from '../deadlines/situation';
import { useDay } from '../shoots/shoot-context';

/** What a move between the open day and another would do to both. */
export function useSceneMove(
  { id, toShootId, fromShootId, pullUp }: ArgsOf<'scene.move'>,
  otherId: string | null | undefined,
): ReturnType<typeof previewSceneMove> {
  const day = useDay();
  const project = useProject(day.shoot.projectId);
  const situation = useDaySituation()?.situation;
  const other = useLive((client) => (otherId ? client.day(otherId) : undefined));
  return useMemo(
    () => situation && previewSceneMove({ ...situation, project }, other, { id, toShootId, fromShootId, pullUp }),
    [situation, project, other, id, toShootId, fromShootId, pullUp],
  );
}
