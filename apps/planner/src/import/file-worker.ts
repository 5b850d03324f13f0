import { messageOf, Refusal } from '@shootday/core';
import { openFile, type SheetKind, type Table } from '@shootday/formats';

export interface FileRequest {
  file: Blob;
  kind: SheetKind;
  charset?: string;
}

export interface FileReply {
  progress?: number;
  tables?: Table[];
  refusal?: string;
  /** A reader could not be fetched. */
  failed?: boolean;
}

const reply = (message: FileReply): void => postMessage(message);

addEventListener('message', async ({ data: { file, kind, charset } }: MessageEvent<FileRequest>) => {
  try {
    const bytes = new Uint8Array(await file.arrayBuffer());
    reply({ tables: await openFile(bytes, kind, { charset, onProgress: (progress) => reply({ progress }) }) });
  } catch (error) {
    reply(error instanceof Refusal || error instanceof DOMException ? { refusal: messageOf(error) } : { failed: true });
  }
});
