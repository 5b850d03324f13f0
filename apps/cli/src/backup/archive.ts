import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';

// A backup is a .tar.gz of a manifest, the server's key, the database in parts, and the files.
export const MANIFEST = 'shootday-backup.json';
export const SERVER_KEY = 'keys/server';
export const STORED_FILE = /^files\/(.+)$/;
export const BACKUP_FORMAT = 2;

export interface Manifest {
  format: number;
  databaseFormat: number;
  madeAt: string;
}

export interface Entry {
  name: string;
  bytes: Buffer;
}

/** The archive appears under its name only once it is whole and on disk. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  const partial = `${path}.partial`;
  const tar = pack();
  async function fill(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise((done) => tar.entry({ name, mode: 0o600 }, bytes, done).on('error', done));
    }
    tar.finalize();
  }
  try {
    const written = pipeline(tar, createGzip({ level: 1 }), createWriteStream(partial, { mode: 0o600, flush: true }));
    fill().catch((error) => tar.destroy(error));
    await written;
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const tar = extract();
  // A failure anywhere in the pipeline comes out of the loop below.
  pipeline(createReadStream(path), createGunzip(), tar).catch(() => undefined);
  for await (const entry of tar) yield { name: entry.header.name, bytes: await buffer(entry) };
}
