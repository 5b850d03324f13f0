import { parseMoney, sum } from '@shootday/core';
import { Doubt } from '../../sheets/cell-type';
import { type Column, cellReader } from '../../sheets/column';
import { LINE_COLUMNS } from '../../sheets/columns/budget';
import { candidatesFor, headsField, spelling } from '../../sheets/headings';
import { mentions, opensWith } from '../../sheets/words';
import type { Line } from '../line';
import { quoteRows } from '../quoting';
import { takingAsHeads } from '../review-heads';
import { most } from '../samples';
import type { Worksheet } from '../worksheet';
import { isAmount } from './budget-rates';
import { amountOf } from './budget-totals';

const MAX_DESCRIPTION_LENGTH = 500;
const mayBeNoCost = opensWith(
  'vat, tax, sales tax, gst, hst, mwst, ust, zzgl, tva, iva, btw, deposit, paid, less, budget, max, grant, net',
);
const headsDescription = mentions('detail, includ, scope');
const UNITS = ['unit', 'units', 'per', 'uom', 'einheit', 'unite', 'unidad'];

function fieldOf(headings: string[], index: number, texts: string[]): string | undefined {
  const [heading = '', next = ''] = headings.slice(index);
  // Film budgets count days under "Amount", and then give the unit.
  if (isAmount(heading) && UNITS.includes(spelling(next))) return 'periods';
  const holdsWords = most(texts, (text) => /^\p{L}/u.test(text) && parseMoney(text.slice(0, 40), 'USD') === undefined);
  if (holdsWords && UNITS.includes(spelling(heading))) return 'unit';
  const fields = candidatesFor(heading, index, 'budget').map(({ column }) => column.field);
  if (holdsWords) return fields.includes('name') || headsDescription(heading) ? 'description' : undefined;
  // Before a price or days, "Number" counts things. Elsewhere it numbers accounts.
  const isBeforeRate = headsField(next, 'budget', 'rate', 'periods');
  if (['number', 'no'].includes(spelling(heading)) && isBeforeRate) return 'quantity';
  // "Units" counts the days, unless another column does.
  const countsDays = (other: string): boolean => other !== heading && headsField(other, 'budget', 'periods');
  if (spelling(heading) === 'units' && headings.some(countsDays)) return 'quantity';
  return fields.find((field) => LINE_COLUMNS.some((column) => column.field === field));
}

/** By their places, the columns that describe a line, and that its amount did not need. */
export function lineColumnsOf({ headings, mapping, lines }: Worksheet): Map<number, Column> {
  const columns = new Map<number, Column>();
  const filled = new Set(mapping);
  for (const index of headings.keys()) {
    const texts = mapping[index] ? [] : lines.flatMap(({ cells }) => cells[index] || []);
    const field = texts.length > 0 && fieldOf(headings, index, texts);
    const column = LINE_COLUMNS.find((each) => each.field === field && !filled.has(field));
    if (!column) continue;
    filled.add(column.field);
    columns.set(index, column);
  }
  return columns;
}

export const descriptionOf = (...parts: unknown[]): string =>
  parts.filter(Boolean).join(' - ').slice(0, MAX_DESCRIPTION_LENGTH);

/** Adds what each line is and what its amount is made of. */
export function describeLines(sheet: Worksheet): void {
  const { headings, lines, currency } = sheet;
  for (const [index, column] of lineColumnsOf(sheet)) {
    const [heading = '', texts] = [headings[index], lines.flatMap(({ cells }) => cells[index] || [])];
    sheet.unmatched.delete(index);
    const read = cellReader(column, { heading, currency, texts });
    sheet.problems = sheet.problems.filter((problem) => problem.column !== index || problem.severity !== 'note');
    for (const line of lines) {
      const value = line.cells[index] ? read(line.cells[index]) : undefined;
      if (value instanceof Doubt) sheet.note(line, undefined, `Its ${heading} ${value.cause}, and is left blank.`);
      else line.values[column.field] = value;
    }
  }
  for (const { values } of lines) {
    if (!sheet.isExport && values.description === values.name) values.description = undefined;
    const [name, ...below] = String(values.name).split('\n');
    if (below[0]) Object.assign(values, { name, description: descriptionOf(...below, values.description) });
    if (values.detail) values.description = descriptionOf(values.description, ...String(values.detail).split('\n'));
    if (values.prepDays || values.wrapDays)
      values.periods = Number(values.prepDays ?? 0) + Number(values.periods ?? 0) + Number(values.wrapDays ?? 0);
  }
}

/** No total can show whether a line with no amount is a cost, or whether tax or a deposit belongs in the plan. */
export function reviewLines(sheet: Worksheet): void {
  const lines = sheet.lines.filter((line) => !sheet.isWanted(line));
  const isBlank = (line: Line): boolean =>
    line.values.planned === undefined && !line.written && !sheet.text(line, 'planned');
  const [blank, odd] = [lines.filter(isBlank), lines.filter((line) => mayBeNoCost(sheet.text(line, 'name')))];
  if (blank[0] && blank.length < lines.length)
    sheet.guess('no amounts', `Read as ${blank[1] ? 'costs' : 'a cost'} with no amount yet: ${quoteRows(blank)}.`, [
      takingAsHeads(blank, blank[1] ? 'They are headings' : 'It is a heading'),
      sheet.omitting(blank, blank[1] ? 'Leave them out' : 'Leave it out'),
    ]);
  const message = `Counted as ${odd[1] ? 'costs' : 'a cost'}: ${quoteRows(odd)}.`;
  // The file's total has been checked with them in it.
  if (!odd[0] || sheet.assume('no costs', message, odd[1] ? 'Leave them out' : 'Leave it out')) return;
  sheet.setAside((line) => odd.includes(line) && 'it is no cost');
  sheet.offTotal -= sum(odd, amountOf);
}
