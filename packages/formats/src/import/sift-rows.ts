import { describeDoubt } from '../sheets/column';
import { isShouted } from '../sheets/text-cells';
import { isHeader } from './header';
import type { KindRules, Line, Worksheet } from './worksheet';

const TOTAL = '(?:(?:grand|sub|sous)[ -]?)?(?:totals?|sum|summe|zwischensumme|gesamt(?:summe|betrag|kosten)?)';
const BARE_TOTAL = new RegExp(
  String.raw`^${TOTAL}(?: (?:crew|cast|people|shots|time|minutes|pages|rows|budget|costs?|netto|brutto|ht|ttc|general))?\s*(?::.*|[\d\s()]*)$`,
  'i',
);
export const NAMED_TOTAL = new RegExp(String.raw`^${TOTAL}\b|\b${TOTAL}:?$`, 'i');
const REMARK =
  /^(#\s|\/\/|\*|(notes?|source)\b(?! \w)|(exported|generated|printed|updated|last updated|page \d+|end of (report|list|file))\b|\(?\d+ rows)/i;

const STRUCK = /^(omit(ted)?|cancell?ed|released|declined|dropped|(not |un)available)$/i;

/** The only text in a row. A merged cell may repeat it across the columns. */
export function loneText({ cells }: Line): string | undefined {
  const first = cells.find(Boolean);
  return cells.every((cell) => !cell || cell === first) ? first : undefined;
}

/** "Total", or "Camera, Subtotal". Someone called Wai Sum has more to their row. */
export function isBareTotal({ cells }: Line): boolean {
  if (!cells.some((cell) => BARE_TOTAL.test(cell)) || cells.some((cell) => cell?.includes('@'))) return false;
  const [first = '', second = '', ...rest] = cells.filter((cell) => /\p{L}/u.test(cell));
  return BARE_TOTAL.test(first) || (BARE_TOTAL.test(second) && rest.every((cell) => /\d/.test(cell)));
}

/** In capitals or ending in a colon, where the column's other cells are not. */
export function standsOut(text: string, field: string, sheet: Worksheet): boolean {
  const quiet = (line: Line): boolean => /\p{Ll}/u.test(sheet.text(line, field));
  return text.endsWith(':') || (isShouted(text) && sheet.lines.slice(0, 50).some(quiet));
}

/** Sets aside what is not a row of data: repeated headers, rules, totals, remarks and the heads of sections. */
export function siftRows(sheet: Worksheet, { isSection, checksTotals, otherRow }: KindRules): void {
  const { kind, headings, options, table } = sheet;
  const header = headings.filter(Boolean).join().toLowerCase();
  const isFurniture = ({ cells }: Line): boolean =>
    cells.every((cell) => /^([-=_*:\s]*|```\w*)$/.test(cell ?? '')) ||
    cells.filter(Boolean).join().toLowerCase() === header;
  sheet.lines = sheet.lines.filter((line) => options.rows?.[line.row] ?? !isFurniture(line));
  if (table.holds) return;

  let section: string | undefined;
  sheet.leaveOut((line) => {
    if (!checksTotals && isBareTotal(line)) return 'it is a total';
    const text = loneText(line);
    if (text && REMARK.test(text)) return 'it is a remark';
    return otherRow?.(line, sheet);
  });
  const heads = new Map<Line, string>();
  for (const line of sheet.lines) {
    const text = loneText(line);
    if (text && !sheet.isWanted(line) && isSection?.(text, sheet.mapping[line.cells.indexOf(text)], sheet)) {
      section = text.slice(0, 200).replace(/^[-=*—\s]+|[-=*—:\s]+$/g, '');
      heads.set(line, `“${section}” heads the rows below it`);
    }
    line.section = section;
  }
  sheet.leaveOut((line) => heads.get(line));

  const second = sheet.lines.findIndex((line) => !sheet.isWanted(line) && isHeader(line.cells, kind));
  const rest = second < 0 ? [] : sheet.lines.splice(second);
  if (rest[0]) {
    sheet.ask(rest[0], undefined, 'Another table starts here, with other columns. Import one at a time.', [
      sheet.omitting(rest, 'Read the table above'),
      { label: 'Read this one', headerRow: rest[0].row, mapping: undefined },
    ]);
  }

  for (const line of headings.length > 0 ? sheet.lines : []) {
    const extra = line.cells.findIndex((cell, index) => cell && index >= headings.length && !sheet.mapping[index]);
    if (extra < 0) continue;
    const cause = 'lies beyond the last heading. A separator inside a cell may have pushed the others along';
    sheet.ask(line, extra, describeDoubt(line.cells[extra] ?? '', cause), [
      sheet.confirming(line, extra, 'The row is right'),
    ]);
  }
}

/** A working list keeps the shots that were omitted, and the people who were let go. */
export function askAboutStruckRows(sheet: Worksheet): void {
  for (const line of sheet.lines.filter((each) => !sheet.isWanted(each))) {
    const at = line.cells.findIndex(
      (cell, index) => STRUCK.test(cell) && [undefined, 'description', 'sceneLabel'].includes(sheet.mapping[index]),
    );
    if (at < 0) continue;
    sheet.ask(line, at, describeDoubt(line.cells[at] ?? '', 'may mean that the row no longer counts'), [
      sheet.confirming(line, at, 'Import it'),
    ]);
  }
}
