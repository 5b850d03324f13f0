import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { unreadable } from './unreadable';

const UNICODE = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];
// What Excel saves a plain CSV in. Its other Latin code pages are left out: a few names cannot tell them from Western.
const EXCEL = ['cp1252', 'mac-roman', 'cp1251', 'cp1253', 'cp1255', 'cp1256', 'cp932', 'gb18030', 'big5', 'cp949'];

/** Nothing, for bytes that are not text. */
function encodingOf(bytes: Uint8Array): string | undefined {
  const options = { includeEncodings: [...UNICODE, ...EXCEL], maxBytes: bytes.length + 1 };
  return chardet.detect(bytes, options).encoding?.replace('-SIG', '');
}

/** Bytes as text, with every line ending in a bare line feed. */
export function decode(bytes: Uint8Array, encoding = encodingOf(bytes)): string {
  if (!encoding || !iconv.encodingExists(encoding))
    throw unreadable(encoding && `in an unknown character set, ${encoding}`);
  return iconv.decode(Buffer.from(bytes), encoding).replace(/\r{1,2}\n|\r/g, '\n');
}
