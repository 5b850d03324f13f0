import { randomUUID } from 'node:crypto';
import {
  CallsheetCopy,
  filesOf,
  groupBy,
  isOnSiteContact,
  type PersonalRecord,
  Refusal,
  SYSTEM,
  step,
  toIso,
  wrapMailJob,
} from '@shootday/core';
import pLimit from 'p-limit';
import { revisionPdfKey } from '../callsheet/callsheet-pdf';
import type { Database } from '../database/database';
import { barUpload } from '../files/uploads';
import { releasePdfKey, releasesHolding } from '../releases/release-files';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { deliveriesTo } from './deliveries';
import { withDependents } from './dependents';
import { redactLog, redactNotices } from './redact';
import { type Redactions, redactionsFor } from './redactions';
import { readParts, type StoredPart, wholeReleases } from './stored-parts';

const MAX_FILES_AT_ONCE = 16;

async function eachFile<Item>(items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
  const limit = pLimit(MAX_FILES_AT_ONCE);
  await Promise.all(items.map((item) => limit(work, item)));
}

/** A file that someone else's release also names stays. */
async function eraseUploads(services: Services, workspaceId: string, parts: StoredPart[]): Promise<void> {
  const releases = wholeReleases(parts);
  const ids = new Set(releases.map(({ id }) => id));
  const files = releases.flatMap(filesOf);
  const others = (await releasesHolding(services, workspaceId, ...files)).filter(({ id }) => !ids.has(id));
  const shared = new Set(others.flatMap(filesOf).map(({ sha256 }) => sha256));
  const own = files.filter(({ sha256 }) => !shared.has(sha256));
  await eachFile(own, (file) => barUpload(services, workspaceId, file));
}

/** A callsheet is printed again, without them, when it is next asked for. */
function pdfsHolding(workspaceId: string, redactions: Redactions): string[] {
  const keys: string[] = [];
  for (const [id, { collection, shootId, whole }] of redactions) {
    if (!shootId || !whole) continue;
    if (collection === 'releases') keys.push(releasePdfKey(workspaceId, shootId, id));
    if (collection === 'callsheetRevisions')
      keys.push(...CallsheetCopy.options.map((copy) => revisionPdfKey(workspaceId, shootId, id, copy)));
  }
  return keys;
}

async function eraseRecords({ clock }: Services, workspaceLog: WorkspaceLog, parts: StoredPart[]): Promise<void> {
  const byShoot = groupBy(parts, (part) => (isOnSiteContact(part) ? undefined : part.shootId));
  const actions = [...byShoot].map(([shootId, ofOneScope]) => {
    const records = ofOneScope.map(({ document: _, ...record }) => record);
    const erasure = step(shootId ? 'person.eraseFromDay' : 'person.eraseFromWorkspace', { records }, shootId);
    return { ...erasure, id: randomUUID(), at: toIso(clock()) };
  });
  const refused = (await workspaceLog.submit(SYSTEM, actions)).find(({ status }) => status !== 'applied');
  if (refused) throw new Refusal(refused.code ?? 'unavailable', refused.message ?? '');
}

/** Other jobs hold only ids, and find nobody to write to once the record is erased. */
async function eraseOutsideRecords(
  { jobs, presence, pushDevices, signIns }: Database,
  workspaceId: string,
  parts: StoredPart[],
): Promise<void> {
  const $or = parts.flatMap(({ id, email }) => (email ? { 'payload.reportId': id, 'payload.to': email } : []));
  if ($or.length > 0) await jobs.deleteMany({ workspaceId, kind: wrapMailJob.name, $or });
  const memberIds = parts.flatMap(({ collection, id, part }) => (collection === 'members' && !part ? id : []));
  const theirs = { workspaceId, memberId: { $in: memberIds } };
  const emails = parts.flatMap(({ id, document }) => (memberIds.includes(id) ? String(document.email) : []));
  const invitations = { email: { $in: emails }, [`grants.${workspaceId}`]: { $exists: true } };
  await Promise.all([presence.deleteMany(theirs), pushDevices.deleteMany(theirs), signIns.deleteMany(invitations)]);
}

/** The records go last: if this fails halfway, they still lead to what is left, and it can be run again. */
export async function erasePersonalData(
  services: Services,
  workspaceLog: WorkspaceLog,
  records: PersonalRecord[],
): Promise<void> {
  const database = await workspaceLog.database();
  const { workspaceId } = workspaceLog;
  const parts = await withDependents(database, workspaceId, await readParts(database, workspaceId, records));
  const member = parts.find(({ collection, part, document }) => collection === 'members' && !part && !document.removed);
  if (member)
    throw new Refusal('blocked', `${member.document.name} is still a member. Remove them under Members first.`);

  const redactions = await redactionsFor(database, workspaceId, parts);
  const delivered = await deliveriesTo(database, workspaceId, [...redactions.values()]);
  async function eraseTraces(after?: number): Promise<number> {
    const [reached] = await Promise.all([
      redactLog(database, workspaceLog, redactions, after),
      redactNotices(database, workspaceLog, redactions),
      eachFile(pdfsHolding(workspaceId, redactions), services.storage.remove),
      database.deliveries.deleteMany(delivered),
      eraseOutsideRecords(database, workspaceId, parts),
    ]);
    return reached;
  }
  const [reached] = await Promise.all([eraseTraces(), eraseUploads(services, workspaceId, parts)]);
  await eraseRecords(services, workspaceLog, parts);
  // Once more, for whatever was written or printed meanwhile.
  await eraseTraces(reached);
}
