import { Refusal } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { type FileType, fileTypeOf } from './file-type';
import { checkFileSize } from './limits';
import type { OpenOptions, Table } from './table';
import { withAlternatives } from './table';
import { unreadable } from './unreadable';

type Reader = (bytes: Uint8Array, kind: SheetKind, options: OpenOptions) => Promise<Table[]> | Table[];

/** Each library is fetched only when a file needs it. */
const READERS: Record<FileType, () => Promise<Reader>> = {
  text: () =>
    import('./open-text').then(({ openText }) => (bytes, kind, { charset }) => [openText(bytes, kind, charset)]),
  PDF: async () => (await import('./pdf')).readPdf,
  DOCX: async () => (await import('./word')).readWord,
  XLSX: async () => (await import('./xlsx')).readXlsx,
  ODS: async () => (await import('./ods-xls')).readOds,
  XLS: async () => (await import('./ods-xls')).readXls,
};

/** A file's sheets. It throws a `Refusal` for one that is too large, damaged or of another format. */
export async function openFile(bytes: Uint8Array, kind: SheetKind, options: OpenOptions = {}): Promise<Table[]> {
  checkFileSize(bytes.length);
  const type = fileTypeOf(bytes);
  const read = await READERS[type]();
  try {
    return (await read(bytes, kind, options)).flatMap(withAlternatives);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable(`damaged, or a kind of ${type} that is not read`);
  }
}
