import { zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { unpack } from './file-type';
import { sheetTable } from './sheet-table';
import type { Table } from './table';
import { readSheetParts } from './xlsx-parts';

export async function readXlsx(bytes: Uint8Array): Promise<Table[]> {
  const files = unpack(bytes);
  const parts = readSheetParts(files);
  // To inflate a large part, the reader would start a `blob:` worker, which the content policy forbids.
  const sheets = await readSheets(new Blob([zipSync(files, { level: 0 })]));
  return sheets.map(({ sheet, data }, index) => sheetTable(sheet, data, parts[index] ?? {}));
}
