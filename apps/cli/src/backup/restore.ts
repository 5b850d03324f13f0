import { readdir, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { messageOf } from '@shootday/core';
import { DATABASE_FORMAT, isStorageKey, migrate, pauseMail, queueErasuresSince } from '@shootday/server';
import type { Installation } from '../installation';
import { BACKUP_FORMAT, MANIFEST, type Manifest, readArchive, SERVER_KEY, STORED_FILE } from './archive';
import { DATABASE_PART, documentsIn } from './database-parts';
import { allMembers, keepLostAccess } from './restored-members';
import { type Ask, reviewMembers } from './review-members';

/** While this file is in the data folder, the database is incomplete. */
export const RESTORE_UNDER_WAY = 'restoring';

/** Reads a backup to its end, so that a damaged one is found before anything is touched. */
export async function checkBackup(path: string): Promise<Manifest> {
  let manifest: Manifest | undefined;
  try {
    for await (const { name, bytes } of readArchive(path)) {
      if (name === MANIFEST) manifest = JSON.parse(bytes.toString());
      const key = STORED_FILE.exec(name)?.[1];
      if (key && !isStorageKey(key)) throw new Error(`it holds a file called ${name}`);
    }
  } catch (error) {
    throw new Error(`${path} cannot be read as a backup (${messageOf(error)}). Nothing was changed.`);
  }
  if (!manifest) throw new Error(`${path} is not a Shootday backup. Nothing was changed.`);
  if (manifest.format > BACKUP_FORMAT || manifest.databaseFormat > DATABASE_FORMAT) {
    throw new Error('That backup was made by a newer Shootday. Upgrade Shootday to restore it. Nothing was changed.');
  }
  return manifest;
}

/** Replaces all that an installation holds. With someone to `ask`, it is unfinished until they have checked the members. */
export async function restore({ database, folder, storage }: Installation, path: string, ask?: Ask): Promise<void> {
  const { db, erasures } = database;
  const members = await allMembers(database);
  folder.write(RESTORE_UNDER_WAY, resolve(path));
  // Emptied, not dropped, so that a cluster keeps its sharding. The files folder may be a mount.
  for (const collection of await db.collections())
    if (collection.collectionName !== erasures.collectionName) await collection.deleteMany({});
  for (const name of await readdir(folder.path('files')).catch(() => []))
    await rm(folder.path('files', name), { recursive: true });

  let madeAt = new Date();
  for await (const { name, bytes } of readArchive(path)) {
    const collection = DATABASE_PART.exec(name)?.[1];
    const key = STORED_FILE.exec(name)?.[1];
    if (name === MANIFEST) madeAt = new Date(JSON.parse(bytes.toString()).madeAt);
    if (name === SERVER_KEY) folder.write(SERVER_KEY, bytes.toString());
    if (key) await storage.create(key, bytes);
    if (collection) await db.collection(collection).insertMany(documentsIn(bytes));
  }

  await migrate(database);
  await database.counters.updateMany({}, [{ $set: { epoch: String(Date.now()), restoredAt: '$version' } }]);
  await keepLostAccess(database, members);
  await pauseMail(database);
  await queueErasuresSince(database, madeAt);
  if (ask) await reviewMembers(database, ask);
  await rm(folder.path(RESTORE_UNDER_WAY));
}
