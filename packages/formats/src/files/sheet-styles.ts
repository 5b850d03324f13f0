/// <reference path="./saxen.d.ts" />
import CFB from 'cfb';
import { Parser } from 'saxen';
import { MAX_COLUMNS } from './limits';
import type { SheetParts } from './xlsx-parts';

/** What each sheet of an ODS or XLS workbook hides or sets in bold, which their reader does not pass on. */
export type SheetStyles = Pick<SheetParts, 'hidden' | 'hiddenRows' | 'emphasised'>;

export function stylesInOds(content: string): SheetStyles[] {
  const sheets: SheetStyles[] = [];
  const [hidingStyles, boldStyles] = [new Set<string | undefined>(), new Set<string | undefined>()];
  let style: string | undefined;
  let [row, column] = [0, 0];
  let columnStyles: (string | undefined)[] = [];
  new Parser()
    .on('openTag', (name, attributes) => {
      if (name === 'style:style') style = attributes()['style:name'];
      else if (name === 'style:table-properties' && attributes()['table:display'] === 'false') hidingStyles.add(style);
      else if (name === 'style:text-properties' && attributes()['fo:font-weight'] === 'bold') boldStyles.add(style);
      else if (name === 'table:table') {
        const hidden = hidingStyles.has(attributes()['table:style-name']);
        sheets.push({ hidden, hiddenRows: new Set(), emphasised: [] });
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
const END = 0x0a;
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
  return recordsFrom(0, SHEET).map((sheet) => ({
    hidden: (stream.getUint8(sheet + 4) & 3) > 0,
    hiddenRows: new Set(
      recordsFrom(stream.getUint32(sheet, true), ROW)
        .filter((row) => stream.getUint8(row + 12) & ZERO_HEIGHT)
        .map((row) => stream.getUint16(row, true)),
    ),
    emphasised: recordsFrom(stream.getUint32(sheet, true), TEXT_CELL)
      .filter((cell) => styles[stream.getUint16(cell + 4, true)])
      .map((cell) => ({ row: stream.getUint16(cell, true), column: stream.getUint16(cell + 2, true) })),
  }));
}
