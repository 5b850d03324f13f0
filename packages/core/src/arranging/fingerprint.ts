import { z } from 'zod';
import type { ProjectDay } from '../projects/project';
import { Id } from '../records/fields';
import { deriveId } from '../records/ids';
import type { Scene } from '../scenes/scene';

/** A record's id, and a hash of the fields that a plan relies on. */
export const Fingerprint = z.object({ id: Id, hash: Id });
export type Fingerprint = z.infer<typeof Fingerprint>;

const fingerprint = (id: string, ...values: unknown[]): Fingerprint => ({ id, hash: deriveId(JSON.stringify(values)) });

export function dayFingerprint({ id, date, status, off, wrapTime, outline }: ProjectDay): Fingerprint {
  const blocks = status === 'planned' ? outline?.blocks : undefined;
  const times = blocks?.map(({ type, sceneId, plannedStart, plannedMinutes }) => [
    sceneId ?? type,
    plannedStart,
    plannedMinutes,
  ]);
  return fingerprint(id, date, off, wrapTime, times);
}

export function sceneFingerprint({ id, pinned, omitted }: Scene): Fingerprint {
  return fingerprint(id, !!pinned, !!omitted);
}
