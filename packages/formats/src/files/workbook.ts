import { MINUTE, Refusal } from '@shootday/core';
import { strFromU8, unzipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import { checkExtent, checkUnpackedSize, HEADER_DEPTH } from './limits';
import { cleanCell, type Table } from './table';

const FILLED_CELL = /<(?:\w+:)?c [^<>]*?r="([A-Z]+)(\d+)"[^<>]*(?<!\/)><(?!\/)/g;

/** Looks before the reader does, which would lay out every row and column up to the farthest cell. */
function checkSize(bytes: Uint8Array): void {
  let unpacked = 0;
  const sheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += /\.(xml|rels)$/.test(name) ? originalSize : 0;
      checkUnpackedSize(unpacked);
      return /worksheets\/[^/]+\.xml$/.test(name);
    },
  });
  for (const xml of Object.values(sheets)) {
    for (const [, letters = '', row] of strFromU8(xml).matchAll(FILLED_CELL)) {
      const column = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
      checkExtent(Number(row) - HEADER_DEPTH, column);
    }
  }
}

/** A workbook has no time zones: the reader gives its clock times as UTC, and a bare time on a date in 1899. */
function dateText(date: Date): string {
  if (Number.isNaN(date.getTime())) return '';
  const [day = '', time = ''] = new Date(Math.round(date.getTime() / MINUTE) * MINUTE).toISOString().split('T');
  const clock = time.slice(0, 5);
  return day < '1905' ? `${clock}:00` : clock === '00:00' ? day : `${day} ${clock}`;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    checkSize(bytes);
    const sheets = await readXlsx(new Blob([new Uint8Array(bytes)]));
    return sheets.map(({ sheet, data }) => {
      const numbers = new Set<string>();
      function textOf(cell: unknown): string {
        if (cell instanceof Date) return dateText(cell);
        if (typeof cell !== 'number') return cleanCell(String(cell ?? ''));
        // Excel shows 15 digits, and keeps binary dust beyond them.
        const text = String(Number(cell.toPrecision(15)));
        numbers.add(text);
        return text;
      }
      return { name: sheet, rows: data.map((cells) => cells.map(textOf)), numbers };
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('invalid', 'The file is not an XLSX workbook, or is damaged. Save it again as XLSX or CSV.');
  }
}
