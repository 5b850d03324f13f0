import { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Storage } from './storage';

export interface NamedFile {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface Download {
  filename?: string;
  contentType: string;
  content: Buffer | Readable | string;
  /** A browser shows it, and does not save it. */
  inline?: true;
}

export function sendFile(reply: FastifyReply, { filename, contentType, content, inline }: Download): FastifyReply {
  const disposition = contentDisposition(filename, { type: inline ? 'inline' : 'attachment' });
  return reply.type(contentType).header('content-disposition', disposition).send(content);
}

export function textFile(filename: string, mediaType: string, text: string): NamedFile {
  return { filename, contentType: `${mediaType}; charset=utf-8`, content: Buffer.from(text) };
}

/** A file in an archive: some text, some bytes, or what is stored under a key. */
export type ZipEntry = { path: string } & ({ text: string } | { bytes: Buffer } | { key: string });
type ZipEntries = Iterable<ZipEntry> | AsyncIterable<ZipEntry>;

/** Stored files are read one at a time as the download goes, so a large archive takes little memory. */
async function* zipChunks(storage: Storage, entries: ZipEntries): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const entry of entries) {
    const bytes =
      'text' in entry ? Buffer.from(entry.text) : 'bytes' in entry ? entry.bytes : await storage.read(entry.key);
    if (!bytes) throw new Error('A file is missing from storage.');
    const file = 'text' in entry ? new ZipDeflate(entry.path) : new ZipPassThrough(entry.path);
    zip.add(file);
    file.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

export function zipFile(storage: Storage, filename: string, entries: ZipEntries): Download {
  const content = Readable.from(zipChunks(storage, entries), { objectMode: false });
  return { filename, contentType: 'application/zip', content };
}
