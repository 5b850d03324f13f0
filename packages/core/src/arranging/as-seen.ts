import { z } from 'zod';
import type { ProjectDay } from '../projects/project';
import { Id } from '../records/fields';
import { deriveId } from '../records/ids';
import type { Scene } from '../scenes/scene';

/** A record, with a hash of what a plan would overwrite or go against if it had changed since. */
export const AsSeen = z.object({ id: Id, hash: Id });
export type AsSeen = z.infer<typeof AsSeen>;

const asSeen = (id: string, ...values: unknown[]): AsSeen => ({ id, hash: deriveId(JSON.stringify(values)) });

export function dayAsSeen({ id, date, status, off, wrapTime, outline }: ProjectDay): AsSeen {
  const blocks = status === 'planned' ? outline?.blocks : undefined;
  const times = blocks?.map(({ type, sceneId, plannedStart, plannedMinutes }) => [
    sceneId ?? type,
    plannedStart,
    plannedMinutes,
  ]);
  return asSeen(id, date, off, wrapTime, times);
}

export function sceneAsSeen({ id, pinned, omitted }: Scene): AsSeen {
  return asSeen(id, !!pinned, !!omitted);
}
