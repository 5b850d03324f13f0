import { XMLParser } from 'fast-xml-parser';

/** What a mixer typed on the recorder, and the rate of its timecode. */
export interface RecorderNotes {
  scene?: string;
  take?: string;
  tape?: string;
  circled?: boolean;
  frameRate?: number;
  dropFrame?: boolean;
}

const MAX_CHUNKS = 100;
const MAX_XML_BYTES = 1_000_000;

/** Steps from one chunk's head to the next, so the sound itself is never read. */
async function findChunk(file: Blob, wanted: string): Promise<string | undefined> {
  let dataSize: number | undefined;
  for (let at = 12, chunks = 0; at + 24 <= file.size && chunks < MAX_CHUNKS; chunks++) {
    const head = new DataView(await file.slice(at, at + 24).arrayBuffer());
    const name = new TextDecoder().decode(head.buffer.slice(0, 4));
    // A file over 4 GB is RF64, and gives the length of its sound here.
    if (name === 'ds64') dataSize = Number(head.getBigUint64(16, true));
    const size = (name === 'data' && dataSize) || head.getUint32(4, true);
    if (name === wanted) return file.slice(at + 8, at + 8 + Math.min(size, MAX_XML_BYTES)).text();
    at += 8 + size + (size % 2);
  }
  return undefined;
}

const textOf = (value: unknown): string | undefined => (typeof value === 'string' && value) || undefined;

function parseIxml(xml: string): RecorderNotes {
  try {
    const { BWFXML } = new XMLParser({ parseTagValue: false }).parse(xml.replaceAll('\0', ''));
    const [frames, seconds = 1] = String(BWFXML.SPEED?.TIMECODE_RATE).split('/');
    return {
      scene: textOf(BWFXML.SCENE),
      take: textOf(BWFXML.TAKE),
      tape: textOf(BWFXML.TAPE),
      circled: /true/i.test(BWFXML.CIRCLED),
      frameRate: Number(frames) / Number(seconds) || undefined,
      dropFrame: BWFXML.SPEED?.TIMECODE_FLAG === 'DF',
    };
  } catch {
    // The file's time and length still match it.
    return {};
  }
}

/** Older recorders write the same into the file's description, as in "sSCENE=4A / sSPEED=023.976-ND". */
function parseDescription(description: string): RecorderNotes {
  const field = (name: string): string | undefined =>
    new RegExp(`\\b[a-z]${name}=(.*?)(?: / |$)`).exec(description)?.[1];
  const speed = field('SPEED') ?? '';
  return {
    scene: field('SCENE'),
    take: field('TAKE'),
    tape: field('TAPE'),
    circled: field('CIRCLED') === 'TRUE',
    frameRate: Number.parseFloat(speed) || undefined,
    dropFrame: /\d-?DF?$/.test(speed),
  };
}

export async function readRecorderNotes(wav: Blob, description = ''): Promise<RecorderNotes> {
  const xml = await findChunk(wav, 'iXML');
  return xml ? parseIxml(xml) : parseDescription(description);
}
