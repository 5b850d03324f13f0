import type { CollectionName } from '@shootday/core';
import { DAY } from '@shootday/core';
import { NOT_REMOVED } from '../database/database';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { hashOfUpload, uploadsFolder } from './uploads';

/** Each field that can name an upload. */
export const FILE_FIELDS: readonly [collection: CollectionName, path: string][] = [
  ['workspaces', 'logo.sha256'],
  ['shots', 'image.sha256'],
  ['sceneShots', 'image.sha256'],
  ['attachments', 'file.sha256'],
  ['budgetChanges', 'receipt.sha256'],
  ['expenses', 'receipt.sha256'],
  ['releases', 'signature.sha256'],
  ['releases', 'guardianSignature.sha256'],
  ['releases', 'photo.sha256'],
];

/** Whether a record names the file now, in one of these projects or else in any. */
export async function isInUse(workspaceLog: WorkspaceLog, sha256: string, projectIds?: string[]): Promise<boolean> {
  const { workspaceId } = workspaceLog;
  for (const [name, path] of FILE_FIELDS) {
    const holders = (await workspaceLog.records(name)).find({ workspaceId, [path]: sha256, ...NOT_REMOVED });
    for await (const { shootId, projectId } of holders) {
      if (name === 'workspaces') return true;
      const home = shootId
        ? await (await workspaceLog.records('shoots')).findOne({ workspaceId, shootId })
        : { projectId, removed: !(await workspaceLog.workspace()).projects.get(projectId) };
      // A release outlives its shoot.
      if (home?.removed && name !== 'releases') continue;
      if (projectIds?.includes(home?.projectId ?? '') ?? true) return true;
    }
  }
  return false;
}

const hashesIn = (json: unknown): string[] => String(json).match(/[0-9a-f]{64}/g) ?? [];

/** The hashes of the files that are in use, or that an undo or a held change could bring into use. `only` narrows the search. */
export async function hashesToKeep(workspaceLog: WorkspaceLog, only?: string): Promise<Set<unknown>> {
  const { workspaceId } = workspaceLog;
  const { records, log, counters } = await workspaceLog.database();
  const { trimmedTo = 0 } = (await counters.findOne({ _id: workspaceId, workspaceId })) ?? {};
  const longGone = { workspaceId, removed: true, version: { $lte: trimmedTo } } as const;
  const homeStands = {
    shootId: { $nin: await records('shoots').distinct('id', longGone) },
    projectId: { $nin: await records('projects').distinct('id', longGone) },
  };
  const lists = await Promise.all([
    ...FILE_FIELDS.map(([name, path]) =>
      records(name).distinct(path, {
        workspaceId,
        [path]: only ?? { $exists: true },
        $nor: [longGone],
        ...(name !== 'releases' && homeStands),
      }),
    ),
    records('heldActions')
      .find({ workspaceId, status: 'held' })
      .map(({ actionJson }) => hashesIn(actionJson))
      .toArray(),
    log
      .find({ workspaceId, version: { $gt: trimmedTo }, trace: { $regex: only ?? 'sha256' } })
      .map(({ trace }) => hashesIn(trace))
      .toArray(),
  ]);
  return new Set(lists.flat(2));
}

/** A phone may send a file long before it has the signal to send the action that names it. */
const AWAITS_ITS_ACTION_MS = 30 * DAY;

/** Deletes the uploads that nothing names or can name again. `now` is by the disk's clock. */
export async function sweepUploads({ database, workspaceLogs, storage }: Services, now = Date.now()): Promise<void> {
  for (const workspaceId of await database.counters.distinct('workspaceId')) {
    const kept = await hashesToKeep(await workspaceLogs.current(workspaceId));
    for await (const { key, storedAt } of storage.list(uploadsFolder(workspaceId))) {
      const sha256 = hashOfUpload(key);
      if (sha256 && !kept.has(sha256) && storedAt < now - AWAITS_ITS_ACTION_MS) await storage.remove(key);
    }
  }
}
