import { count } from '@shootday/core';
import { describeDoubt } from '../sheets/column';
import { wordsOf } from '../sheets/words';
import { quoteRows } from './left-out';
import { titleOf } from './review-columns';
import { loneText } from './sift-rows';
import type { Line, Worksheet } from './worksheet';

const MAX_NAME_WORDS = 4;
/** With how many blanks it takes to suggest that. */
const OFTEN_MERGED = { callTime: 1, location: 2 };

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

function askWhetherToImport(
  sheet: Worksheet,
  doubt: string,
  isInDoubt: (line: Line) => boolean,
  describe: (rows: string) => string,
): void {
  const lines = sheet.lines.filter((line) => isInDoubt(line) && !sheet.isWanted(line));
  const them = lines.length > 1 ? 'them' : 'it';
  if (lines.length > 0)
    sheet.askOnce(doubt, `${describe(count(lines.length, 'row'))}: ${quoteRows(lines)}.`, `Import ${them}`, [
      sheet.omitting(lines, `Leave ${them} out`),
    ]);
}

/** Asks once about the typed lines that may be no part of the list, and the lone texts among a table's full rows. */
export function askAboutStrays(sheet: Worksheet): void {
  const { kind, lines, table } = sheet;
  const rows = new Set(table.strays);
  const full = lines.filter(({ cells }) => cells.filter(Boolean).length > 2);
  const isFilledIn = !table.typed && !table.holds && kind !== 'schedule' && full.length * 2 >= lines.length;
  function isStray(line: Line): boolean {
    const text = isFilledIn && loneText(line);
    if (rows.has(line.row)) return true;
    if (!text) return false;
    const isBelow = table.rows.slice(full.at(-1)?.row, line.row).some((cells) => !cells.some(Boolean));
    return isBelow || text.includes(': ') || wordsOf(text).length > MAX_NAME_WORDS;
  }
  askWhetherToImport(sheet, 'strays', isStray, (some) => `${some} may be no part of the list`);
}

export function askAboutHiddenRows(sheet: Worksheet): void {
  const isHidden = ({ row }: Line): boolean => Boolean(sheet.table.hiddenRows?.has(row));
  askWhetherToImport(sheet, 'hidden', isHidden, (some) => `The workbook hides ${some}`);
}

/** In print, a cell that is merged down leaves blanks under its text. Nobody who merges cells also repeats a value. */
export function askAboutMerges(sheet: Worksheet): void {
  const lines = sheet.table.isPrinted ? sheet.lines.filter(({ values }) => (values.type ?? 'scene') === 'scene') : [];
  for (const [field, least] of Object.entries(OFTEN_MERGED)) {
    const texts = lines.map((line) => sheet.text(line, field));
    const written = texts.filter(Boolean);
    if (!texts[0] || texts.length - written.length < least || written.some((text, at) => text === written[at - 1]))
      continue;
    let above = '';
    const fills = lines.map((line, at) => {
      above = texts[at] || above;
      return sheet.retyping(line, field, above).cells;
    });
    sheet.askOnce(
      `merged ${field}`,
      `The blanks under ${titleOf(sheet, field)} may be merged with the cells above.`,
      'They are blank',
      [{ label: 'Fill them from above', cells: Object.assign({}, ...fills) }],
    );
  }
}
