import { count } from '@shootday/core';
import { describeDoubt } from '../sheets/column';
import { wordsOf } from '../sheets/words';
import { hasName, isName } from './facts';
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

/** Leaves out the lone texts among a table's full rows, unless they have the look of a row that is yet to be filled in. */
export function leaveOutStrays(sheet: Worksheet): void {
  const { kind, lines, table } = sheet;
  const full = lines.filter(
    ({ cells }) => cells.filter(Boolean).length > (kind === 'budget' || sheet.mapping.length < 3 ? 1 : 2),
  );
  if (table.typed || table.holds || kind === 'schedule' || full.length * 2 < lines.length) return;
  const isBelow = ({ row }: Line): boolean =>
    table.rows.slice(full.at(-1)?.row, row).some((cells) => !cells.some(Boolean));
  const isSentence = (line: Line): boolean => wordsOf(loneText(line) ?? '').length > MAX_NAME_WORDS;
  // A quote ends with its terms.
  sheet.leaveOut(
    (line) =>
      kind === 'budget' && isSentence(line) && (isBelow(line) || loneText(line)?.endsWith('.')) && 'it is a remark',
  );
  // In a list that opens with one, the names with nothing beside them may head groups.
  const heads = new Set(
    lines.filter((line, at) => loneText(line) && lines[at + 1] && !loneText(lines[at + 1] ?? line)),
  );
  const mayBeGrouped = heads.size > 1 && [...heads][0] === lines[0];
  sheet.doubt((line) => {
    const text = loneText(line);
    if (!text) return false;
    const isOdd =
      kind === 'crew' &&
      ((mayBeGrouped && heads.has(line)) ||
        (!hasName(text.replace('\n', ' ')) && full.some(({ values }) => isName(String(values.personName)))));
    return isOdd || isBelow(line) || text.includes(': ') || isSentence(line);
  });
}

export function askAboutHiddenRows(sheet: Worksheet): void {
  const lines = sheet.lines.filter((line) => sheet.table.hiddenRows?.has(line.row) && !sheet.isWanted(line));
  const them = lines.length > 1 ? 'them' : 'it';
  if (lines.length > 0)
    sheet.askOnce(
      'hidden',
      `The workbook hides ${count(lines.length, 'row')}: ${quoteRows(lines)}.`,
      `Import ${them}`,
      [sheet.omitting(lines, `Leave ${them} out`)],
    );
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
