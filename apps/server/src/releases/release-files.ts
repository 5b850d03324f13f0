import { randomUUID } from 'node:crypto';
import { type FileRef, PICTURE_FIELDS, type PictureField, type Release, SYSTEM, step, toIso } from '@shootday/core';
import { uploadKey } from '../files/uploads';
import type { Services } from '../services';

type Holder = Pick<Release, 'id' | 'pdfKey' | PictureField> & { shootId: string };

export function releasePdfKey(workspaceId: string, shootId: string, releaseId: string): string {
  return `${workspaceId}/${shootId}/release-${releaseId}.pdf`;
}

/** The releases that name any of these files. */
export async function releasesHolding(
  { workspaceLogs }: Services,
  workspaceId: string,
  ...files: Pick<FileRef, 'sha256'>[]
): Promise<Holder[]> {
  const $in = files.map(({ sha256 }) => sha256);
  const $or = PICTURE_FIELDS.map((field) => ({ [`${field}.sha256`]: { $in } }));
  const workspaceLog = await workspaceLogs.current(workspaceId);
  return (await workspaceLog.records('releases'))
    .find({ workspaceId, $or })
    .project<Holder>(['id', 'shootId', 'pdfKey', ...PICTURE_FIELDS])
    .toArray();
}

/** A signing checks for its files after it commits, and an upload for its signing after it is stored, so either may come first. */
export async function resumeReleasesAwaiting(
  services: Services,
  workspaceId: string,
  file: Pick<FileRef, 'sha256'>,
): Promise<void> {
  const waiting = (await releasesHolding(services, workspaceId, file)).filter(({ pdfKey }) => !pdfKey);
  const at = toIso(services.clock());
  const actions = waiting.map(({ id, shootId }) => ({
    ...step('release.resume', { id }, shootId),
    id: randomUUID(),
    at,
  }));
  if (actions.length > 0) await services.workspaceLogs.of(workspaceId).submit(SYSTEM, actions);
}

/** For a signing that came to nothing: no record would lead to its files, so nobody could erase them later. */
export async function discardUnusedUploads(services: Services, workspaceId: string, files: FileRef[]): Promise<void> {
  for (const file of files)
    if ((await releasesHolding(services, workspaceId, file)).length === 0)
      await services.storage.remove(uploadKey(workspaceId, file));
}
