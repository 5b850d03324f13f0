import { count } from '@shootday/core';
import { BLANK } from '../sheets/cell-type';
import { describeDoubt } from '../sheets/column';
import { wordsOf } from '../sheets/words';
import { hasName, isName } from './facts';
import type { Line } from './line';
import { quoteColumn, quoteRows } from './quoting';
import { cellKey } from './reading';
import { loneText } from './sift-rows';
import type { Worksheet } from './worksheet';

const MAX_NAME_WORDS = 4;
/** With how many blanks it takes to suggest that. */
const OFTEN_MERGED = { callTime: 1, location: 2 };

/** Lists the cells that the file's reader was unsure of, in the columns that are imported. */
export function reviewCells(sheet: Worksheet): void {
  const { cellDoubts } = sheet.table;
  for (const { row, cells } of cellDoubts?.size ? sheet.lines : [])
    for (const [column, text] of cells.entries()) {
      const { cause, alternative } = cellDoubts?.get(text) ?? {};
      if (!sheet.mapping[column] || !cause) continue;
      const answer = { label: alternative ?? BLANK.label, cells: { [cellKey(row, column)]: alternative ?? '' } };
      sheet.guess(
        `${cause} ${alternative}`,
        `Row ${row + 1}: ${describeDoubt(text, cause)}`,
        [answer],
        [{ row, column }],
      );
    }
}

/** Leaves out the lone texts among a table's full rows, unless they have the look of a row that is yet to be filled in. */
export function leaveOutStrays(sheet: Worksheet): void {
  const { kind, lines, table } = sheet;
  const full = lines.filter(
    ({ cells }) => cells.filter(Boolean).length > (kind === 'budget' || sheet.mapping.length < 3 ? 1 : 2),
  );
  if (table.typed || table.holds || kind === 'schedule' || full.length * (kind === 'budget' ? 4 : 2) < lines.length)
    return;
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

/** A budget's hidden rows still count in its totals. */
export function leaveOutHiddenRows(sheet: Worksheet): void {
  const isHidden = (line: Line): boolean => Boolean(sheet.table.hiddenRows?.has(line.row)) && !sheet.isWanted(line);
  const lines = sheet.lines.filter(isHidden);
  if (lines.length === 0) return;
  const [are, them] = lines[1] ? ['are', 'them'] : ['is', 'it'];
  const message = (outcome: string): string =>
    `The workbook hides ${count(lines.length, 'row')}, which ${are} ${outcome}: ${quoteRows(lines)}.`;
  if (sheet.kind === 'budget') sheet.guess('hidden', message('imported'), [sheet.omitting(lines, `Leave ${them} out`)]);
  else if (sheet.assume('hidden', message('left out'), `Import ${them}`))
    sheet.setAside((line) => isHidden(line) && 'it is hidden');
}

/** In print, a cell that is merged down leaves blanks under its text. Nobody who merges cells also repeats a value. */
export function reviewMerges(sheet: Worksheet): void {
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
    sheet.guess(
      `merged ${field}`,
      `The blanks under ${quoteColumn(sheet, sheet.mapping.indexOf(field))} stay blank, though they may be merged with the cells above.`,
      [{ label: 'Fill them from above', cells: Object.assign({}, ...fills) }],
    );
  }
}
