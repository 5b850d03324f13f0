import { groupBy, parseClock } from '@shootday/core';
import { BLANK } from '../sheets/cell-type';
import type { SheetRow } from '../sheets/column';
import { describeDoubt } from '../sheets/column';
import { headingCount, holdsData, isHeadingWord } from '../sheets/headings';
import { once } from '../sheets/once';
import { SHEETS } from '../sheets/sheets';
import { phone } from '../sheets/text-cells';
import { CREW_ROLE, isNoSceneNumber } from '../sheets/trade-words';
import { digitsOf, hasDigit, hasLetter } from '../sheets/words';
import { clocksIn, contactsIn, hasAmount, hasName, isName, phonesIn } from './facts';
import type { Line } from './line';
import { quoteCells, titleOf } from './quoting';
import type { Mapping } from './reading';
import { cellKey, questionsIn } from './reading';
import { HEADED, takingAsHeads } from './review-heads';
import { loneText } from './sift-rows';
import { takesRemarks } from './spare-notes';
import type { KindRules, Worksheet } from './worksheet';

const MAX_PHONE_DIGITS = 15;
const MIN_SIBLINGS = 3;
/** These hold a few words, and never a time or a contact. */
const LABELS = ['role', 'department', 'location', 'sceneLabel', 'sceneNumber', 'name', 'size', 'timeOfDay'];
/** A time that opens another entry: "Vows 4:25 Recessional", and not "Doors at 7pm Sharp". */
const NEXT_ENTRY =
  /^[^(]*\p{L}(?<!\b(?:at|by|from|until|till|to|before|after))[.,;]?\s+(?:[-–—] )?\d\d?(?::\d\d(?: ?[ap]m)?| ?[ap]m)[\s:–—-]+(?![ap]m\b)\p{L}{3}/iu;

export function numbersIn(cell: string): string[] {
  return (digitsOf(cell).length > MAX_PHONE_DIGITS ? cell.split('/') : [cell]).flatMap(phonesIn);
}

/** A phone is one number. Whatever else its cell says is then accounted for as any cut cell is. */
export function tidyPhones({ kind, lines }: Worksheet): void {
  for (const { field } of SHEETS[kind].filter(({ type, importOnly }) => type === phone && !importOnly))
    for (const { values } of lines) {
      const cell = String(values[field] ?? '');
      if (!hasLetter(cell) && !cell.includes(':') && cell.length <= MAX_PHONE_DIGITS) continue;
      const [first, second] = numbersIn(cell);
      // A short number, such as "ext. 204", is still one.
      if (!first) values[field] = hasDigit(cell) && !clocksIn(cell)[0] && !cell.includes('@') ? cell : undefined;
      else if (second || hasLetter(cell)) values[field] = first;
    }
}

function misfitOf(sheet: Worksheet, field: string, text: string): string | false {
  const isClock = text.length < 20 && clocksIn(text).length > 0 && Boolean(parseClock(text));
  if (field === 'notes' && sheet.kind === 'crew' && sheet.table.typed) {
    const [first = '', second = ''] = text.split(' - ');
    return (
      ((hasName(text) && contactsIn(text).length > 0) || (CREW_ROLE.test(first) && isName(second))) &&
      'may be another person'
    );
  }
  // An American postcode has nine figures.
  if (field === 'address')
    return (
      contactsIn(text).some((contact) => contact.includes('@') || digitsOf(contact).length > 9) &&
      'has a phone number or an email in it'
    );
  if (field === 'sceneNumber' && isNoSceneNumber(text)) return 'has words in it';
  if (!LABELS.includes(field) || !(hasDigit(text) || text.includes('@'))) return false;
  if (isClock) return 'is a time, and may belong in another column';
  if (field !== 'sceneNumber' && field !== 'sceneLabel' && contactsIn(text).length > 0)
    return 'has a phone number or an email in it';
  if (sheet.kind === 'budget') return hasAmount(text) && 'has an amount in it, and the row has none';
  return (
    sheet.kind === 'schedule' &&
    field === 'sceneLabel' &&
    (NEXT_ENTRY.test(text) || (text.startsWith(`${clocksIn(text)[0]} `) && !text.startsWith('9:16'))) &&
    'has another time in it, and may be two rows'
  );
}

/** Cells that were joined or shifted on the way leave a value with the look of another field. */
export function reviewMisfits(sheet: Worksheet): void {
  const asked = new Set(questionsIn(sheet).map(({ row = -1, column = -1 }) => cellKey(row, column)));
  for (const { field, importOnly } of SHEETS[sheet.kind]) {
    if (!sheet.has(field) || importOnly) continue;
    const causeOf = once((text: string) => misfitOf(sheet, field, text));
    for (const line of sheet.lines) {
      const { [field]: text, planned } = line.values;
      const cause = typeof text === 'string' && planned === undefined && causeOf(text);
      if (!cause || asked.has(cellKey(line.row, sheet.mapping.indexOf(field)))) continue;
      const message = `Row ${line.row + 1}: ${titleOf(sheet, field)} is read as written, though ${describeDoubt(text, cause)}`;
      const answers = [
        sheet.retyping(line, field, BLANK.text, BLANK.label),
        sheet.omitting([line], 'Leave the row out'),
      ];
      sheet.guess(`${field} ${cause}`, message, answers, [{ row: line.row, column: sheet.mapping.indexOf(field) }]);
    }
  }
}

const mayBeHeadings = ({ kind, lines }: Worksheet, { cells }: Line): boolean =>
  !holdsData(cells) &&
  holdsData(lines.at(-1)?.cells ?? []) &&
  cells.filter(isHeadingWord).length > 1 &&
  headingCount(cells, kind) > 1;

const isVouchedFor = ({ personName = '', address, description }: SheetRow): unknown =>
  address || description || isName(String(personName));

/** The rows that lack most of what all the others have. */
function sparseAmong(lines: readonly Line[], mapping: Mapping): Set<Line> {
  const blanks = mapping.flatMap((field, index) =>
    field && !takesRemarks(field) ? [lines.filter(({ cells }) => !cells[index])] : [],
  );
  const usual = blanks.filter(({ length }) => length * MIN_SIBLINGS <= lines.length - length);
  const lacking = [...groupBy(usual.flat(), (line) => line)];
  return new Set(
    lacking.flatMap(([line, { length }]) =>
      length > 1 && length * 2 > usual.length && (length + 1 === usual.length || !isVouchedFor(line.values))
        ? line
        : [],
    ),
  );
}

/** A title, a remark or a row of headings can pass for a record, but it is unlike the others. */
export function reviewOddRows(sheet: Worksheet, { looksRight }: KindRules): void {
  const asked = new Set([...questionsIn(sheet).map(({ row }) => row), ...sheet.retypedRows()]);
  // A meal has no pages, and a flat fee no rate.
  const sparse = sparseAmong(['budget', 'schedule'].includes(sheet.kind) ? [] : sheet.lines, sheet.mapping);
  const isUnheaded = sheet.lines.length > 1 && (sheet.kind === 'budget' ? Boolean(sheet.table.typed) : sheet.isGuessed);
  for (const line of sheet.lines) {
    const isOdd = sparse.has(line) || (isUnheaded && looksRight?.(line.values) === false) || mayBeHeadings(sheet, line);
    if (!isOdd || asked.has(line.row) || sheet.isWanted(line)) continue;
    const message = `Row ${line.row + 1} is unlike the others, and is read as ${quoteCells(sheet, line)}.`;
    const heading = sheet.kind in HEADED && loneText(line) ? [takingAsHeads([line], 'It heads the rows below')] : [];
    sheet.guess('odd rows', message, [...heading, sheet.omitting([line], 'Leave the row out')], [{ row: line.row }]);
  }
}
