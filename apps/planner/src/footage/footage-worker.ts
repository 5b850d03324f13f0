import { type ClipFields, messageOf, Refusal, type Shoot } from '@shootday/core';
import { type CardFile, readClip } from '@shootday/formats';
import mediaInfoFactory, { type MediaInfo } from 'mediainfo.js';
import wasmUrl from 'mediainfo.js/MediaInfoModule.wasm?url';

export interface FootageRequest {
  files: CardFile[];
  shoot: Shoot;
}

/** One for each file, in order. `failed` says that the reader could not be fetched. */
export type FootageReply = { clip: ClipFields } | { path: string; reason: string } | { failed: true };

const reply = (message: FootageReply): void => postMessage(message);
const openReader = (): Promise<MediaInfo> => mediaInfoFactory({ locateFile: () => wasmUrl });

async function readAll({ files, shoot }: FootageRequest): Promise<void> {
  let reader = await openReader();
  for (const file of files) {
    try {
      reply({ clip: await readClip(reader, file, shoot) });
    } catch (error) {
      // A file may have broken the reader.
      if (!(error instanceof Refusal)) reader = await openReader();
      reply({ path: file.path, reason: messageOf(error) });
    }
  }
}

addEventListener('message', ({ data }: MessageEvent<FootageRequest>) =>
  readAll(data).catch(() => reply({ failed: true })),
);
