import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { type Database, formatOf, type Storage } from '@shootday/server';
import type { DataFolder } from '../data-folder';
import { BACKUP_FORMAT, type Entry, MANIFEST, type Manifest, SERVER_KEY, writeArchive } from './archive';
import { databaseParts } from './database-parts';

export interface Source {
  database: Database;
  folder: DataFolder;
  storage: Storage;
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
  const files = folder.path('files');
  for (const found of existsSync(files) ? await readdir(files, { recursive: true, withFileTypes: true }) : []) {
    if (!found.isFile() || found.name.endsWith('.partial') || found.name.startsWith('.')) continue;
    const key = relative(files, join(found.parentPath, found.name)).replaceAll(sep, '/');
    const bytes = await storage.read(key);
    if (bytes) yield { name: `files/${key}`, bytes };
  }
}

export function backUp(source: Source, path: string): Promise<void> {
  return writeArchive(path, entriesOf(source));
}
