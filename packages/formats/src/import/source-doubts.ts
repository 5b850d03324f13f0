import { count } from '@shootday/core';
import { describeDoubt } from '../sheets/column';
import { quoteRows } from './left-out';
import type { Worksheet } from './worksheet';

/** Asks about the cells that the file's reader was unsure of, in the columns that are imported. */
export function askAboutCells(sheet: Worksheet): void {
  const { cellDoubts } = sheet.table;
  for (const line of cellDoubts?.size ? sheet.lines : [])
    for (const [column, text] of line.cells.entries()) {
      const [field, doubt] = [sheet.mapping[column], cellDoubts?.get(text)];
      if (!field || !doubt) continue;
      sheet.ask(line, column, describeDoubt(text, doubt.cause), [
        ...(doubt.alternative ? [sheet.retyping(line, field, doubt.alternative)] : []),
        sheet.confirming(line, column, 'It is right'),
      ]);
    }
}

/** Asks once about the typed lines that may be no part of the list. */
export function askAboutStrays(sheet: Worksheet): void {
  const rows = new Set(sheet.table.strays);
  const strays = sheet.lines.filter((line) => rows.has(line.row) && !sheet.isWanted(line));
  const them = strays.length > 1 ? 'them' : 'it';
  if (strays.length > 0)
    sheet.askOnce(
      'strays',
      `${count(strays.length, 'row')} may be no part of the list: ${quoteRows(strays)}.`,
      `Import ${them}`,
      [sheet.omitting(strays, `Leave ${them} out`)],
    );
}
