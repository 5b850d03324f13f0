import { type PersonalRecord, PICTURE_FIELDS, recordInView } from '@shootday/core';
import type { ZipEntry } from '../files/send-file';
import { uploadKey } from '../files/uploads';
import { shootHeadings } from '../releases/search';
import type { Services } from '../services';
import { toRecord } from '../sync/stored-records';
import type { WorkspaceLog } from '../sync/workspace-log';
import { deliveriesTo } from './deliveries';
import { withDependents } from './dependents';
import { readParts, wholeReleases } from './stored-parts';

/** The records as JSON, with every file that their releases hold. A part of a record gives away nothing else in it. */
export async function exportPersonalData(
  { storage }: Services,
  workspaceLog: WorkspaceLog,
  records: PersonalRecord[],
): Promise<ZipEntry[]> {
  const { workspaceId } = workspaceLog;
  const database = await workspaceLog.database();
  const shoots = await shootHeadings(database, workspaceId);
  const parts = await withDependents(database, workspaceId, await readParts(database, workspaceId, records));
  const theirs = { workspaceId, bookingId: { $in: records.map(({ id }) => id) } };
  const sends = await database.records('callsheetSends').find(theirs).toArray();
  const receipts = await database.records('announcementReceipts').find(theirs).toArray();
  const held = parts.map(({ collection: kind, id, shootId, part, email, identifiers, document }) => {
    const shoot = shoots.get(shootId ?? '');
    if (part || email) return { kind, shoot, part, details: identifiers };
    const send = sends.find((each) => each.bookingId === id && each.shootId === shootId);
    const fields = { shootId, ...recordInView('producer', kind, toRecord(kind, document)) };
    const announcements = receipts.flatMap((each) =>
      each.bookingId === id && each.shootId === shootId ? toRecord('announcementReceipts', each) : [],
    );
    return {
      kind,
      shoot,
      fields,
      callsheet: send && toRecord('callsheetSends', send),
      ...(announcements.length > 0 && { announcements }),
    };
  });

  const entries: ZipEntry[] = [{ path: 'Records.json', text: JSON.stringify(held, null, 2) }];
  const deliveries = await database.deliveries
    .find(await deliveriesTo(database, workspaceId, parts))
    .map(({ channel, to, kind, status, createdAt }) => ({ channel, to, kind, status, createdAt }))
    .toArray();
  if (deliveries.length > 0) entries.push({ path: 'Deliveries.json', text: JSON.stringify(deliveries, null, 2) });
  for (const release of wholeReleases(parts)) {
    if (release.pdfKey) entries.push({ path: `${release.id}/Release.pdf`, key: release.pdfKey });
    for (const name of PICTURE_FIELDS) {
      const file = release[name];
      if (file && (await storage.read(uploadKey(workspaceId, file))))
        entries.push({
          path: `${release.id}/${file.contentType.replace('image/', `${name}.`)}`,
          key: uploadKey(workspaceId, file),
        });
    }
  }
  return entries;
}
