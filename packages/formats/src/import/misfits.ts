import { parseClock } from '@shootday/core';
import { BLANK } from '../sheets/cell-type';
import { describeDoubt } from '../sheets/column';
import { once } from '../sheets/once';
import { SHEETS } from '../sheets/sheets';
import { phone } from '../sheets/text-cells';
import { CREW_ROLE } from '../sheets/trade-words';
import { digitsOf, hasDigit } from '../sheets/words';
import { clocksIn, contactsIn, hasAmount, hasName, isName, phonesIn } from './facts';
import { rowName } from './import-steps';
import { quoteRows } from './left-out';
import { cellKey, questionsIn } from './reading';
import type { KindRules, Worksheet } from './worksheet';

const MAX_PHONE_DIGITS = 15;
/** These hold a few words, and never a time or a contact. */
const LABELS = ['role', 'department', 'location', 'sceneLabel', 'sceneNumber', 'name', 'size', 'timeOfDay'];
/** A time that opens another entry: "Vows 4:25 Recessional", and not "Doors at 7pm Sharp". */
const NEXT_ENTRY =
  /^[^(]*\p{L}(?<!\b(?:at|by|from|until|till|to|before|after))[.,;]?\s+(?:[-–—] )?\d\d?(?::\d\d(?: ?[ap]m)?| ?[ap]m)[\s:–—-]+(?![ap]m\b)\p{L}{3}/iu;

function misfitOf(sheet: Worksheet, field: string, isPhone: boolean, text: string): string | false {
  const isClock = text.length < 20 && clocksIn(text).length > 0 && Boolean(parseClock(text));
  if (isPhone) {
    // An extension follows an x.
    const [number = ''] = text.split('x');
    if (isClock || (isName(text) && !hasDigit(text))) return 'is not a phone number';
    return digitsOf(number).length > MAX_PHONE_DIGITS && 'may be more than one number';
  }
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
  if (!LABELS.includes(field) || !(hasDigit(text) || text.includes('@'))) return false;
  if (isClock) return 'is a time, and may belong in another column';
  if (field !== 'sceneNumber' && field !== 'sceneLabel' && contactsIn(text).length > 0)
    return 'has a phone number or an email in it';
  if (sheet.kind === 'budget') return hasAmount(text) && 'has an amount in it, and the row has none';
  return (
    sheet.kind === 'schedule' &&
    field === 'sceneLabel' &&
    (NEXT_ENTRY.test(text) || text.startsWith(`${clocksIn(text)[0]} `)) &&
    'has another time in it, and may be two rows'
  );
}

/** Cells that were joined or shifted on the way leave a value with the look of another field. */
export function askAboutMisfits(sheet: Worksheet): void {
  const asked = new Set(questionsIn(sheet).map(({ row = -1, column = -1 }) => cellKey(row, column)));
  for (const { field, type, importOnly } of SHEETS[sheet.kind]) {
    if (!sheet.has(field) || importOnly) continue;
    const causeOf = once((text: string) => misfitOf(sheet, field, type === phone, text));
    for (const line of sheet.lines) {
      const { [field]: text, planned } = line.values;
      const cause = typeof text === 'string' && planned === undefined && causeOf(text);
      if (!cause || asked.has(cellKey(line.row, sheet.mapping.indexOf(field)))) continue;
      const numbers = type === phone ? phonesIn(text).filter((number) => number !== text) : [];
      sheet.ask(line, field, describeDoubt(text, cause), [
        ...numbers.map((number) => sheet.retyping(line, field, number)),
        ...(type === phone ? [sheet.retyping(line, field, BLANK.text, BLANK.label)] : []),
        sheet.confirming(line, field, 'It is right'),
      ]);
    }
  }
}

/** Any text can be cut into rows, so what is read from lines and labels must show that it is right. */
export function askAboutOddRows(sheet: Worksheet, { looksRight }: KindRules): void {
  if (!sheet.table.typed || !looksRight || sheet.isConfirmed('odd rows')) return;
  const asked = new Set(questionsIn(sheet).map(({ row }) => row));
  const odd = sheet.lines.filter((line) => !asked.has(line.row) && !sheet.isWanted(line) && !looksRight(line.values));
  if (odd[0])
    sheet.askToCheck(
      `The text has no headings, so check ${quoteRows(odd.map(({ row, values }) => ({ row, cells: [rowName(values)] })))}.`,
      [{ label: 'It is read right', confirmed: { 'odd rows': true } }],
    );
}
