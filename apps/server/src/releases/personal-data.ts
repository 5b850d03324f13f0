import {
  ERASED_NAME,
  type FoundPersonalData,
  filesOf,
  line,
  MOST_PERSONAL_RECORDS,
  mentionsOf,
  type PersonalCollection,
  type PersonalRecord,
  PICTURE_FIELDS,
  type Release,
  SYSTEM,
  searchable,
  step,
} from '@shootday/core';
import type { Database, RecordDocument } from '../database/database';
import type { ZipEntry } from '../files/send-file';
import { barUpload, uploadKey } from '../files/uploads';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';
import { documentId } from '../sync/stored-records';
import { eraseMentions, eraseTraces } from './erase-mentions';
import { releasePdfKey, releasesHolding } from './release-files';
import { shootHeadings } from './search';

const OWN_FIELDS = { projection: { _id: 0, workspaceId: 0, version: 0 } };
const OF_A_PERSON = ['personName', 'role', 'email', 'phone', 'guardianName', 'guardianEmail', 'guardianPhone'];
const IDENTIFYING: Record<PersonalCollection, string[]> = {
  releases: ['signerName', 'description', 'signerContact', 'invitedEmail', 'guardianName', 'guardianContact'],
  bookings: OF_A_PERSON,
  contacts: OF_A_PERSON,
  clientAgreements: ['name'],
};

/** Removed records and removed shoots count too: they are still held. */
export async function findPersonalData(
  database: Database,
  workspaceId: string,
  query: string,
): Promise<FoundPersonalData> {
  const shoots = await shootHeadings(database, workspaceId);
  const lists = (Object.keys(IDENTIFYING) as PersonalCollection[]).map((collection) => {
    const fields = IDENTIFYING[collection];
    const projection = Object.fromEntries(['id', 'shootId', ...fields].map((field) => [field, 1]));
    return database
      .records(collection)
      .find({ workspaceId }, { projection })
      .map(({ id, shootId, ...record }) => ({
        collection,
        id,
        shootId,
        about: line(...fields.map((field) => record[field] as string)),
      }))
      .toArray();
  });
  const real = (await Promise.all(lists))
    .flat()
    .filter(({ shootId, about }) => about !== ERASED_NAME && (!shootId || shoots.has(shootId)));
  const matches = searchable(real, ({ about }) => about)(query);
  const found = matches.slice(0, MOST_PERSONAL_RECORDS).map((match) => {
    const shoot = shoots.get(match.shootId ?? '');
    return { ...match, shoot: shoot && line(shoot.title, shoot.date) };
  });
  return { total: matches.length, found };
}

async function read(
  database: Database,
  workspaceId: string,
  { collection, shootId, id }: PersonalRecord,
): Promise<RecordDocument[]> {
  const _id = shootId ? documentId(workspaceId, shootId, id) : documentId(workspaceId, id);
  return database.records(collection).find({ _id, workspaceId }, OWN_FIELDS).toArray();
}

async function readReleases(database: Database, workspaceId: string, records: PersonalRecord[]): Promise<Release[]> {
  const reads = records
    .filter(({ collection }) => collection === 'releases')
    .map((record) => read(database, workspaceId, record));
  return (await Promise.all(reads)).flat() as unknown as Release[];
}

/** The records as JSON, with every file that their releases hold. */
export async function exportPersonalData(
  { database, storage }: Services,
  workspaceId: string,
  records: PersonalRecord[],
): Promise<ZipEntry[]> {
  const shoots = await shootHeadings(database, workspaceId);
  const held = await Promise.all(
    records.map(async (record) => {
      const { collection: kind, shootId, id: bookingId } = record;
      const callsheet =
        (await database.records('callsheetSends').findOne({ workspaceId, shootId, bookingId }, OWN_FIELDS)) ??
        undefined;
      return (await read(database, workspaceId, record)).map((fields) => ({
        kind,
        shoot: shoots.get(shootId ?? ''),
        fields,
        callsheet,
      }));
    }),
  );
  const entries: ZipEntry[] = [{ path: 'Records.json', text: JSON.stringify(held.flat(), null, 2) }];
  for (const release of await readReleases(database, workspaceId, records)) {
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

/** The records go last: if this fails halfway, they still lead to what is left, and it can be run again. */
export async function erasePersonalData(services: Services, ledger: Ledger, records: PersonalRecord[]): Promise<void> {
  const { database, storage } = services;
  const { workspaceId } = ledger;
  const ids = records.map(({ id }) => id);
  for (const file of (await readReleases(database, workspaceId, records)).flatMap(filesOf))
    if ((await releasesHolding(services, workspaceId, file)).every(({ id }) => ids.includes(id)))
      await barUpload(services, workspaceId, file);

  const stored = (await Promise.all(records.map((record) => read(database, workspaceId, record)))).flat();
  await eraseMentions(database, ledger, ids, [...new Set(stored.flatMap(mentionsOf))]);

  const sendIds = await database.records('callsheetSends').distinct('id', { workspaceId, bookingId: { $in: ids } });
  const logged = [...ids, ...sendIds];
  const actions = records.map(({ collection, id, shootId }) =>
    collection === 'contacts'
      ? step('person.eraseContact', { id })
      : step('person.eraseFromDay', { collection, id }, shootId),
  );
  await ledger.perform(SYSTEM, step('batch', { actions: [...actions, step('person.eraseFromLog', { ids: logged })] }));
  // By its key and only now, so that a PDF which was being made meanwhile goes too.
  for (const { shootId, id } of records) if (shootId) await storage.remove(releasePdfKey(workspaceId, shootId, id));
  await eraseTraces(database, ledger, logged);
}
