import { existsSync } from 'node:fs';
import { readdir, stat, statfs } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { formatOf, type Storage, type WholeDatabase } from '@shootday/server';
import type { DataFolder } from '../data-folder';
import { BACKUP_FORMAT, type Entry, MANIFEST, type Manifest, SERVER_KEY, writeArchive } from './archive';
import { databaseParts } from './database-parts';

export interface Source {
  database: WholeDatabase;
  folder: DataFolder;
  storage: Storage;
}

const MEGABYTE = 1e6;
// The database stops when its disk is full.
const ROOM_TO_LEAVE = 300 * MEGABYTE;

async function storedFiles(folder: DataFolder): Promise<string[]> {
  const files = folder.path('files');
  return (existsSync(files) ? await readdir(files, { recursive: true, withFileTypes: true }) : [])
    .filter((found) => found.isFile() && !found.name.endsWith('.partial') && !found.name.startsWith('.'))
    .map(({ parentPath, name }) => join(parentPath, name));
}

/** Throws unless a backup would fit in `directory`. */
export async function requireRoom({ database, folder }: Source, directory: string): Promise<void> {
  // Records pack to well under half. Pictures and PDFs do not pack.
  let needed = ROOM_TO_LEAVE + (await database.db.stats()).dataSize / 2;
  for (const path of await storedFiles(folder)) needed += (await stat(path).catch(() => undefined))?.size ?? 0;
  const { bavail, bsize } = await statfs(directory);
  if (bavail * bsize < needed)
    throw new Error(
      `There is no room for a backup in ${directory}: it needs ${Math.ceil(needed / MEGABYTE)} MB free, and has ${Math.floor((bavail * bsize) / MEGABYTE)}.`,
    );
}

async function* entriesOf({ database, folder, storage }: Source): AsyncGenerator<Entry> {
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    databaseFormat: await formatOf(database.db),
    madeAt: new Date().toISOString(),
  };
  yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) };
  yield { name: SERVER_KEY, bytes: Buffer.from(folder.secret('server')) };
  yield* databaseParts(database);

  // A file is stored before any record names it, so listing them last finds all that the database needs.
  for (const path of await storedFiles(folder)) {
    const key = relative(folder.path('files'), path).replaceAll(sep, '/');
    const bytes = await storage.read(key);
    if (bytes) yield { name: `files/${key}`, bytes };
  }
}

export async function backUp(source: Source, path: string): Promise<void> {
  await requireRoom(source, dirname(path));
  await writeArchive(path, entriesOf(source));
}
