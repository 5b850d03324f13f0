import type { MediaInfo, Track } from 'mediainfo.js';

const HEADER_BYTES = 1024 * 1024;

export async function readBytes(file: Blob, offset: number, size: number): Promise<Uint8Array> {
  return new Uint8Array(await file.slice(offset, offset + size).arrayBuffer());
}

async function analyse(mediaInfo: MediaInfo, file: Blob, limit: number): Promise<readonly Track[]> {
  const start = file.slice(0, limit);
  const { media } = await mediaInfo.analyzeData(file.size, (size, offset) => readBytes(start, offset, size));
  return media?.track ?? [];
}

/** An MXF's header says whether it is final. A WAV's time may come before its sound or after. */
function isWholeHeader([general]: readonly Track[]): boolean {
  if (general?.['@type'] !== 'General' || !general.Duration) return false;
  return general.Format === 'MXF' ? general.Format_Settings === 'Closed / Complete' : !!general.Encoded_Date;
}

/** Left to itself, MediaInfo reads on through hundreds of megabytes of an MXF or a WAV. */
export async function readTracks(mediaInfo: MediaInfo, file: File): Promise<readonly Track[]> {
  const header = /\.(mxf|wav|bwf)$/i.test(file.name) ? await analyse(mediaInfo, file, HEADER_BYTES) : [];
  return isWholeHeader(header) ? header : analyse(mediaInfo, file, file.size);
}
