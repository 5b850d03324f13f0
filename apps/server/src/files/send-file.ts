import { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { ZipFile } from 'yazl';
import type { Storage } from './storage';

export interface NamedFile {
  filename: string;
  contentType: string;
  content: Buffer;
}

export function sendFile(
  reply: FastifyReply,
  { filename, contentType, content }: Omit<NamedFile, 'content'> & { content: Buffer | Readable },
): FastifyReply {
  return reply.type(contentType).header('content-disposition', contentDisposition(filename)).send(content);
}

/** A file in an archive: some text, or what is stored under a key. */
export type ZipEntry = { path: string } & ({ text: string } | { key: string });

/** Stored files are read one at a time as the download goes, so an archive of any size takes little memory. */
export function sendZip(
  reply: FastifyReply,
  storage: Storage,
  filename: string,
  entries: readonly ZipEntry[],
): FastifyReply {
  const zip = new ZipFile();
  const content = zip.outputStream as Readable;
  zip.on('error', (error) => content.destroy(error));
  for (const entry of entries) {
    if ('text' in entry) zip.addBuffer(Buffer.from(entry.text), entry.path);
    else
      zip.addReadStreamLazy(entry.path, { compress: false }, (done) =>
        storage
          .read(entry.key)
          .then((bytes) => bytes ?? Promise.reject(new Error('A file is missing from storage.')))
          .then(
            (bytes) => done(null, Readable.from(bytes)),
            (error) => content.destroy(error),
          ),
      );
  }
  zip.end();
  return sendFile(reply, { filename, contentType: 'application/zip', content });
}
