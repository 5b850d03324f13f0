import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 16_000;
/** Below this, chardet is guessing from one or two accents, and Excel's usual code page is the better bet. */
const SURE = 50;

/** Excel for Mac keeps its accents where Windows has signs that never follow a letter. chardet does not know it. */
const MAC_ACCENT = /[A-Za-z][\x87-\x91\x9f]/;

function likelyEncoding(bytes: Uint8Array): string {
  if (bytes.subarray(0, 100).filter((byte) => byte === 0).length > 3) return 'utf-16';
  if (!new TextDecoder().decode(bytes).includes('\ufffd')) return 'utf-8';
  const from = Math.max(0, bytes.findIndex((byte) => byte > 127) - 100);
  const sample = Buffer.from(bytes.subarray(from, from + SAMPLE_BYTES));
  const raw = sample.toString('latin1');
  if (MAC_ACCENT.test(raw) && !/[\xe0-\xff]|[\x80-\xff]{3}/.test(raw)) return 'macintosh';
  const [best] = analyse(sample);
  // Whole words of high bytes are another alphabet, whatever the confidence.
  const otherAlphabet = /[\xc0-\xff]{4}/.test(raw);
  return best && (best.confidence >= SURE || otherAlphabet) ? best.name : 'windows-1252';
}

/** Bytes as text, with every line ending in a bare line feed. */
export function decode(bytes: Uint8Array, encoding = likelyEncoding(bytes)): string {
  // As on the web, Latin-1 means its Windows superset, which has € and ’.
  const known = iconv.encodingExists(encoding) && !/^iso-8859-1$/i.test(encoding) ? encoding : 'windows-1252';
  return iconv.decode(Buffer.from(bytes), known).replace(/\r{1,2}\n|\r/g, '\n');
}
