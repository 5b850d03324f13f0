import { strFromU8, type Unzipped, unzipSync } from 'fflate';
import { checkUnpackedSize } from './limits';
import { lockedFile, pictureOnly, unreadable } from './unreadable';

export type FileType = 'text' | 'PDF' | 'DOCX' | 'XLSX' | 'ODS' | 'XLS';

const PICTURES = ['\x89PNG', '\xff\xd8\xff', 'GIF8', 'II*\0', 'MM\0*', 'ftypheic', 'WEBPVP8'];
/** Archives that are not read, by a name or a media type that each holds. */
const OTHER_ARCHIVES = {
  '.iwa': 'a Numbers or Pages document',
  'ppt/': 'a PowerPoint presentation',
  'workbook.bin': 'a binary Excel workbook (XLSB)',
  'opendocument.text': 'an OpenDocument text (ODT)',
  opendocument: 'an OpenDocument presentation or drawing',
};

/** An archive's XML parts. It refuses one that unpacks to too much, before unpacking it. */
export function unpack(bytes: Uint8Array): Unzipped {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isNeeded = name === 'mimetype' || name.endsWith('.xml') || name.endsWith('.rels');
      if (isNeeded) unpacked += originalSize;
      checkUnpackedSize(unpacked);
      return isNeeded;
    },
  });
}

function contentsOf(archive: Uint8Array): string {
  const names: string[] = [];
  try {
    const { mimetype } = unzipSync(archive, { filter: ({ name }) => names.push(name) === 1 && name === 'mimetype' });
    return [...names, mimetype ? strFromU8(mimetype) : ''].join('\n');
  } catch {
    throw unreadable('damaged', 'Download or save it again');
  }
}

function archiveType(bytes: Uint8Array): FileType {
  const contents = contentsOf(bytes);
  if (contents.includes('opendocument.spreadsheet')) return 'ODS';
  if (contents.includes('word/document')) return 'DOCX';
  const other = Object.entries(OTHER_ARCHIVES).find(([sign]) => contents.includes(sign))?.[1];
  if (!other && contents.includes('xl/')) return 'XLSX';
  throw other ? unreadable(other) : unreadable('a ZIP archive', 'Unpack it, and choose a file from inside');
}

/** Office's old container names its streams in UTF-16. */
function compoundType(bytes: Uint8Array): FileType {
  const streams = new TextDecoder('utf-16le').decode(bytes);
  if (streams.includes('EncryptedPackage')) throw lockedFile();
  if (streams.includes('WordDocument')) throw unreadable('an old Word document (DOC)');
  if (streams.includes('PowerPoint Document')) throw unreadable(OTHER_ARCHIVES['ppt/']);
  return 'XLS';
}

/** By content, since names and extensions often mislead. It throws a `Refusal` that names a type that is not read. */
export function fileTypeOf(bytes: Uint8Array): FileType {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  if (start.includes('%PDF')) return 'PDF';
  if (start.startsWith('PK\x03\x04')) return archiveType(bytes);
  if (start.startsWith('\xd0\xcf\x11\xe0')) return compoundType(bytes);
  if (start.startsWith('{\\rtf')) throw unreadable('in Rich Text Format (RTF)');
  if (PICTURES.some((sign) => start.includes(sign))) throw pictureOnly('a picture');
  return 'text';
}
