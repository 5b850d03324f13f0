import { groupBy } from '@shootday/core';
import type { Column } from '../sheets/column';
import { describeDoubt } from '../sheets/column';
import { SHEETS } from '../sheets/sheets';
import { phone } from '../sheets/text-cells';
import { splitDate } from '../sheets/time-cells';
import { hasDigit, hasLetter, isPlaceholder, oneOf, wordsOf } from '../sheets/words';
import { clocksIn, contactsIn, hasStreet } from './facts';
import type { Line } from './line';
import { numbersIn } from './misfits';
import { isPrivate } from './private-details';
import { quoteFields, titleOf } from './quoting';
import { cellKey, questionsIn } from './reading';
import { addRemark } from './remarks';
import { labelFor, takesRemarks } from './spare-notes';
import type { Worksheet } from './worksheet';

/** They are part of a value's form, or say that there is none. */
const isFiller = oneOf(
  'am, pm, a, p, m, h, k, n, i, e, na, nan, uhr, noon, midnight, midday, at, and, from, to, until, till, ab, von, bis, de, none, null, usd, us, eur, gbp, aud, cad, chf, nzd, zar, r, inr, rs, kr, tel, mailto, scene, sc, page, of, continued, 0',
);
/** These sort the rows or give an age, and no record keeps them. */
const NOT_KEPT = ['birthDate', 'workDate', 'date'];
/** A heading's own words say which these are. */
const SELF_EVIDENT = ['setting', 'timeOfDay', 'type', 'set'];

export const wordsIn = ({ values }: Line): string[] => wordsOf(Object.values({ ...values, otherPhone: '' }).join(' '));

export const lostWords = (text: string, kept: ReadonlySet<string>): string[] =>
  wordsOf(text).filter((word) => !kept.has(word) && !isFiller(word));

/** A time or an amount is all figures, so any word beside it says more: "TBC", "gift", "or earlier". */
function saysMore(cell: string): boolean {
  return hasLetter(cell) && lostWords(splitDate(cell).time, new Set()).some((word) => !hasDigit(word));
}

function accountForText(sheet: Worksheet, line: Line, index: number, { field, type, rule }: Column): boolean {
  const {
    values,
    cells: { [index]: cell = '' },
  } = line;
  const isCut = !isPlaceholder(cell) && lostWords(cell, new Set(wordsIn(line))).length > 0;
  const pieces = Object.entries(values).filter(
    ([other, value]) =>
      typeof value === 'string' &&
      value !== cell &&
      cell.includes(value) &&
      !SELF_EVIDENT.includes(other) &&
      (other === field || !sheet.text(line, other)),
  );
  const moved = pieces.filter(([other]) => !['department', 'sceneLabel', 'label', field].includes(other));
  const areContacts = pieces.every(([, value]) => contactsIn(String(value))[0] === value);
  // A synopsis under a scene's heading, a street under a name, and a phone after one.
  const isEvident = ([other, value]: [string, unknown]): boolean =>
    other === 'onSiteContactPhone' ||
    (cell.endsWith(`\n${value}`) &&
      (other === 'address' ? hasStreet(String(value)) : other === 'notes' && Boolean(values.setting)));
  if (sheet.kind === 'budget' || (!isCut && (areContacts || moved.every(isEvident)))) return isCut;
  const reading = pieces[0] ? `is read as ${quoteFields(sheet, pieces)}` : `gives no ${titleOf(sheet, field)}`;
  const last = type === phone ? numbersIn(cell).slice(1).at(-1) : undefined;
  const others = last
    ? [sheet.retyping(line, field, `${last} / ${cell.replace(last, '').trim()}`, 'Use the last number')]
    : [];
  const cause = describeDoubt(
    cell.replaceAll('\n', ' / '),
    reading + (isCut && !isPrivate(cell, sheet.kind) ? '. Notes keep the whole cell' : ''),
  );
  if (
    sheet.assumeAt(line, index, isCut ? 'cut' : 'split', cause, 'Keep it whole', others) ||
    rule?.safeParse(cell).error
  )
    return isCut;
  for (const [other] of moved) values[other] = undefined;
  values[field] = cell;
  return false;
}

/** Each cell of an imported row is used whole. One that was split or cut is listed, and what no field took is kept. */
export function accountForCells(sheet: Worksheet): void {
  const { kind, mapping, headings, lines } = sheet;
  const asked = new Set(questionsIn(sheet).map(({ row = -1, column = -1 }) => cellKey(row, column)));
  const columns = mapping.map((field = '') =>
    NOT_KEPT.includes(field) || takesRemarks(field) ? undefined : SHEETS[kind].find((column) => column.field === field),
  );
  function losesWords(line: Line, index: number, column: Column, siblings: Line[]): boolean {
    const [{ field, type }, cell = ''] = [column, line.cells[index]];
    if (type.look === 'clock' && kind !== 'schedule' && cell.length > 8 && clocksIn(cell)[1]) return true;
    if (type.look === 'clock' || type.look === 'money') return saysMore(cell);
    if (field === 'otherPhone') return hasDigit(cell) && !cell.includes(String(line.values.phone));
    if (siblings.length > 1)
      return (
        type.look === 'text' && !type.takesAnyText && lostWords(cell, new Set(siblings.flatMap(wordsIn))).length > 0
      );
    const isSettled = cell === line.values[field] || (field === 'personName' && line.values.isMinor);
    return (
      type.look === 'text' && !SELF_EVIDENT.includes(field) && !isSettled && accountForText(sheet, line, index, column)
    );
  }
  const byRow = groupBy(lines, ({ row }) => row);
  for (const line of lines) {
    const remarks = columns.flatMap((column, index) => {
      const cell = line.written?.[index] ?? line.cells[index];
      if (!cell || !column || asked.has(cellKey(line.row, index))) return [];
      const isKept = line.written?.[index]
        ? hasLetter(cell)
        : losesWords(line, index, column, byRow.get(line.row) ?? []);
      return isKept ? labelFor(headings[index] || column.title) + cell : [];
    });
    for (const remark of remarks) addRemark(sheet, line, remark);
  }
}
