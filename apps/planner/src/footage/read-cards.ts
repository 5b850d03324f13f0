import { type ClipFields, MAX_CLIPS, type Shoot, sortBy } from '@shootday/core';
import { footageKind } from '@shootday/formats';
import type { FileWithPath } from 'file-selector';
import type { FootageReply, FootageRequest } from './footage-worker';

export interface CardReading {
  /** How many files of footage there are. */
  total: number;
  clips: ClipFields[];
  unread: { path: string; reason: string }[];
}

const NOT_FETCHED = 'The reader for footage could not be fetched. Check the connection, then try again.';
const OTHER_FORMAT = 'Only MOV, MP4, MXF and WAV can be read.';

/** Reads the files in a worker. Once it is stopped, it resolves to what it has. */
export function readCards(
  dropped: readonly FileWithPath[],
  shoot: Shoot,
  signal: AbortSignal,
  onProgress: (done: number, total: number) => void,
): Promise<CardReading> {
  const all = sortBy(
    dropped.map((file) => ({ file, path: (file.relativePath ?? file.name).replace(/^\.?\//, '') })),
    ({ path }) => path,
  );
  const files = all.filter(({ path }) => footageKind(path) === 'readable');
  const unread = all.flatMap(({ path }) => (footageKind(path) === 'unreadable' ? { path, reason: OTHER_FORMAT } : []));
  if (files.length === 0) throw new Error('There is no MOV, MP4, MXF or WAV file in that.');
  if (files.length > MAX_CLIPS) throw new Error(`A day holds at most ${MAX_CLIPS} clips. Drop only this day’s cards.`);

  const reading: CardReading = { total: files.length + unread.length, clips: [], unread };
  const worker = new Worker(new URL('./footage-worker.ts', import.meta.url), { type: 'module' });
  let done = 0;
  onProgress(done, files.length);
  return new Promise<CardReading>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve(reading));
    worker.onerror = () => reject(new Error(NOT_FETCHED));
    worker.onmessage = ({ data }: MessageEvent<FootageReply>) => {
      if ('failed' in data) return reject(new Error(NOT_FETCHED));
      if ('clip' in data) reading.clips.push(data.clip);
      else unread.push(data);
      onProgress(++done, files.length);
      if (done === files.length) resolve(reading);
    };
    worker.postMessage({ files, shoot } satisfies FootageRequest);
  }).finally(() => worker.terminate());
}
