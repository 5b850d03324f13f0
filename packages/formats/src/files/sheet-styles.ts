/// <reference path="./saxen.d.ts" />

import CFB from 'cfb';
import { Parser } from 'saxen';
import { MAX_COLUMNS } from './limits';
import type { CellPlace } from './table';
import type { SheetParts } from './xlsx-parts';
import { sumsColumn } from './xlsx-parts';

/** What each sheet of an ODS or XLS workbook hides, sets off or adds up, which their reader does not pass on. */
export type SheetStyles = Pick<SheetParts, 'hidden' | 'hiddenRows' | 'emphasised' | 'fills' | 'sumRows'>;

export function stylesInOds(content: string): SheetStyles[] {
  const sheets: SheetStyles[] = [];
  const [hidingStyles, boldStyles] = [new Set<string | undefined>(), new Set<string | undefined>()];
  const fills = new Map<string | undefined, string | undefined>();
  let style: string | undefined;
  let [row, column] = [0, 0];
  let columnStyles: (string | undefined)[] = [];
  new Parser()
    .on('openTag', (name, attributes) => {
      if (name === 'style:style') style = attributes()['style:name'];
      else if (name === 'style:table-properties' && attributes()['table:display'] === 'false') hidingStyles.add(style);
      else if (name === 'style:text-properties' && attributes()['fo:font-weight'] === 'bold') boldStyles.add(style);
      else if (name === 'style:table-cell-properties') fills.set(style, attributes()['fo:background-color']);
      else if (name === 'table:table') {
        const hidden = hidingStyles.has(attributes()['table:style-name']);
        sheets.push({ hidden, hiddenRows: new Set(), emphasised: [], fills: [], sumRows: new Set() });
        [row, columnStyles] = [0, []];
      } else if (name === 'table:table-column') {
        const { 'table:default-cell-style-name': usual, 'table:number-columns-repeated': repeats = 1 } = attributes();
        for (let left = Number(repeats); left > 0 && columnStyles.length < MAX_COLUMNS; left--)
          columnStyles.push(usual);
      } else if (name === 'table:table-row') {
        const { 'table:visibility': visibility = 'visible', 'table:number-rows-repeated': repeats = 1 } = attributes();
        for (const end = row + Number(repeats); row < end; row++)
          if (visibility !== 'visible') sheets.at(-1)?.hiddenRows.add(row);
        column = 0;
      } else if (name === 'table:table-cell' || name === 'table:covered-table-cell') {
        const { 'table:style-name': own, 'table:number-columns-repeated': repeats = 1 } = attributes();
        if (boldStyles.has(own ?? columnStyles[column])) sheets.at(-1)?.emphasised.push({ row: row - 1, column });
        const fill = fills.get(own ?? columnStyles[column]);
        if (fill?.startsWith('#')) sheets.at(-1)?.fills.push({ row: row - 1, column, fill });
        if (sumsColumn(attributes()['table:formula'] ?? '', column)) sheets.at(-1)?.sumRows.add(row - 1);
        column += Number(repeats);
      }
    })
    .parse(content);
  return sheets;
}

// Records of an XLS workbook's stream. Each starts with its type and the length of the rest.
const SHEET = 0x85;
const ROW = 0x208;
const FONT = 0x31;
const CELL_STYLE = 0xe0;
const TEXT_CELL = 0xfd;
const FORMULA = 0x06;
const END = 0x0a;
/** The tokens that may follow a range to add it up: the short form of SUM, and SUM with one argument. */
const SUMS = [0x1019, 0x040122, 0x040142];
const RANGE = 0x25;
const RANGE_AND_SUM_BYTES = 13;
const ZERO_HEIGHT = 0x20;
const BOLD_WEIGHT = 700;
/** No font has this number. */
const SKIPPED_FONT = 4;

export function stylesInXls(bytes: Uint8Array): SheetStyles[] {
  const stream = new DataView(Uint8Array.from(CFB.find(CFB.parse(bytes), 'Workbook')?.content ?? []).buffer);
  function recordsFrom(start: number, type: number): number[] {
    const found: number[] = [];
    for (let at = start; stream.getUint16(at, true) !== END; at += 4 + stream.getUint16(at + 2, true))
      if (stream.getUint16(at, true) === type) found.push(at + 4);
    return found;
  }
  const areBold = recordsFrom(0, FONT)
    .map((font) => stream.getUint16(font + 6, true) >= BOLD_WEIGHT)
    .toSpliced(SKIPPED_FONT, 0, false);
  const styles = recordsFrom(0, CELL_STYLE).map((style) => areBold[stream.getUint16(style, true)]);
  // A style has a pattern, which is 0 for none, and then that pattern's colour.
  const fills = recordsFrom(0, CELL_STYLE).map((style) =>
    stream.getUint8(style + 17) >> 2 ? String(stream.getUint8(style + 18) & 0x7f) : '',
  );
  const placeOf = (cell: number): CellPlace => ({
    row: stream.getUint16(cell, true),
    column: stream.getUint16(cell + 2, true),
  });
  const isSum = (cell: number): boolean =>
    stream.getUint16(cell + 20, true) === RANGE_AND_SUM_BYTES &&
    stream.getUint8(cell + 22) === RANGE &&
    [27, 29].every((at) => stream.getUint8(cell + at) === placeOf(cell).column) &&
    [stream.getUint16(cell + 31, true), stream.getUint32(cell + 31, true)].some((token) => SUMS.includes(token));
  return recordsFrom(0, SHEET).map((sheet) => ({
    hidden: (stream.getUint8(sheet + 4) & 3) > 0,
    hiddenRows: new Set(
      recordsFrom(stream.getUint32(sheet, true), ROW)
        .filter((row) => stream.getUint8(row + 12) & ZERO_HEIGHT)
        .map((row) => stream.getUint16(row, true)),
    ),
    emphasised: recordsFrom(stream.getUint32(sheet, true), TEXT_CELL)
      .filter((cell) => styles[stream.getUint16(cell + 4, true)])
      .map(placeOf),
    fills: recordsFrom(stream.getUint32(sheet, true), TEXT_CELL)
      .map((cell) => ({ ...placeOf(cell), fill: fills[stream.getUint16(cell + 4, true)] ?? '' }))
      .filter(({ fill }) => fill),
    sumRows: new Set(
      recordsFrom(stream.getUint32(sheet, true), FORMULA)
        .filter(isSum)
        .map((cell) => placeOf(cell).row),
    ),
  }));
}
