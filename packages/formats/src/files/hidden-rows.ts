/// <reference path="./saxen.d.ts" />
import CFB from 'cfb';
import { Parser } from 'saxen';

/** What each sheet of an ODS or XLS workbook hides, which their reader does not pass on. */
export interface Hiding {
  hidden: boolean;
  hiddenRows: Set<number>;
}

export function hiddenInOds(content: string): Hiding[] {
  const sheets: Hiding[] = [];
  const hidingStyles = new Set<string | undefined>();
  let style: string | undefined;
  let row = 0;
  new Parser()
    .on('openTag', (name, attributes) => {
      if (name === 'style:style') style = attributes()['style:name'];
      else if (name === 'style:table-properties' && attributes()['table:display'] === 'false') hidingStyles.add(style);
      else if (name === 'table:table') {
        sheets.push({ hidden: hidingStyles.has(attributes()['table:style-name']), hiddenRows: new Set() });
        row = 0;
      } else if (name === 'table:table-row') {
        const { 'table:visibility': visibility = 'visible', 'table:number-rows-repeated': repeats = 1 } = attributes();
        for (const end = row + Number(repeats); row < end; row++)
          if (visibility !== 'visible') sheets.at(-1)?.hiddenRows.add(row);
      }
    })
    .parse(content);
  return sheets;
}

// Records of an XLS workbook's stream. Each starts with its type and the length of the rest.
const SHEET = 0x85;
const ROW = 0x208;
const END = 0x0a;
const ZERO_HEIGHT = 0x20;

export function hiddenInXls(bytes: Uint8Array): Hiding[] {
  const stream = new DataView(Uint8Array.from(CFB.find(CFB.parse(bytes), 'Workbook')?.content ?? []).buffer);
  function recordsFrom(start: number, type: number): number[] {
    const found: number[] = [];
    for (let at = start; stream.getUint16(at, true) !== END; at += 4 + stream.getUint16(at + 2, true))
      if (stream.getUint16(at, true) === type) found.push(at + 4);
    return found;
  }
  return recordsFrom(0, SHEET).map((sheet) => ({
    hidden: (stream.getUint8(sheet + 4) & 3) > 0,
    hiddenRows: new Set(
      recordsFrom(stream.getUint32(sheet, true), ROW)
        .filter((row) => stream.getUint8(row + 12) & ZERO_HEIGHT)
        .map((row) => stream.getUint16(row, true)),
    ),
  }));
}
