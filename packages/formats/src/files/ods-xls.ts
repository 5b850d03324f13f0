import { twoDigits } from '@shootday/core';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { readOds as readOdsBook, type Workbook } from 'hucre/ods';
import { readXls as readXlsBook } from 'hucre/xlsx';
import { unpack } from './file-type';
import { checkExtent, HEADER_DEPTH } from './limits';
import { type SheetStyles, stylesInOds, stylesInXls } from './sheet-styles';
import { sheetTable } from './sheet-table';
import type { Table } from './table';

const ODS_TIME = /^PT(\d+)H(\d+)M(\d*).*/;
/** The library passes over rows that are grouped, or that repeat on each printed page. */
const ROW_WRAPPER = /<\/?table:table-(?:header-rows|row-group|rows)\b[^>]*>/g;
/** A column or row that is formatted to the sheet's edge would be laid out as millions of empty cells. */
const TO_THE_EDGE = / table:number-(?:rows|columns)-repeated="(?:[5-9]\d\d|\d{4,})"/g;

function tablesOf({ sheets }: Workbook, styles: SheetStyles[]): Table[] {
  return sheets.map(({ name, rows: sparse, merges = [] }, index) => {
    const rows = Array.from(sparse, (cells = []) => Array.from(cells, (cell = null) => cell));
    const widths = rows.map((cells) => cells.findLastIndex((cell) => cell !== null) + 1);
    const [height, width] = [widths.findLastIndex(Boolean) + 1, widths.reduce((a, b) => Math.max(a, b), 0)];
    checkExtent(height - HEADER_DEPTH, width);
    const data = rows.slice(0, height).map((cells) =>
      Array.from({ length: width }, (_, column) => {
        const cell = cells[column];
        const time = typeof cell === 'string' && ODS_TIME.exec(cell);
        return time ? time.slice(1).map(Number).map(twoDigits).join(':') : cell;
      }),
    );
    const across = merges.flatMap(({ startRow: row, startCol: column, endCol }) =>
      endCol > column ? { row, column } : [],
    );
    return sheetTable(name, data, {
      ...styles[index],
      emphasised: across.concat(styles[index]?.emphasised ?? []),
      merges: merges.flatMap(({ startRow: row, startCol: column, endRow: lastRow }) =>
        lastRow > row ? { row, column, lastRow } : [],
      ),
    });
  });
}

export async function readOds(bytes: Uint8Array): Promise<Table[]> {
  const { 'content.xml': content = new Uint8Array(), ...files } = unpack(bytes);
  const plain = strFromU8(content).replace(ROW_WRAPPER, '').replace(TO_THE_EDGE, '');
  return tablesOf(
    await readOdsBook(zipSync({ ...files, 'content.xml': strToU8(plain) }, { level: 0 })),
    stylesInOds(plain),
  );
}

export async function readXls(bytes: Uint8Array): Promise<Table[]> {
  return tablesOf(await readXlsBook(bytes), stylesInXls(bytes));
}
