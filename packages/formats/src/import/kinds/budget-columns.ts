import { parseMoney, sortBy } from '@shootday/core';
import { candidatesFor, headingCount, headsField, spelling } from '../../sheets/headings';
import { isFigure } from '../../sheets/text-cells';
import { headsBalance, headsCategories, headsSpending } from '../../sheets/trade-words';
import { currencySignIn, hasDigit, hasLetter, oneOf } from '../../sheets/words';
import { isName } from '../facts';
import type { Line } from '../line';
import { listed, quoteColumn } from '../quoting';
import type { Mapping } from '../reading';
import { offersFor, readingFrom } from '../review-columns';
import { most } from '../samples';
import { NAMED_TOTAL } from '../sift-rows';
import { headsAnAside } from '../spare-notes';
import { isYesOrNo, passedOver, passingOver } from '../unread-columns';
import type { Worksheet } from '../worksheet';
import { lineColumnsOf } from './budget-lines';

const headsPhases = oneOf('phase');
const headsPlan = oneOf('budget, budgeted, estimate, estimated, plan, planned');

/** "Low estimate" has no better claim than "High estimate", and a row's figure may stand in a column of its own. */
export function askAboutRivals(sheet: Worksheet): void {
  const { mapping, headings, lines, options } = sheet;
  const chosen = mapping.indexOf('planned');
  if (options.mapping || sheet.isGuessed || chosen < 0) return;
  const hasFigure = ({ cells }: Line, index: number): boolean =>
    Boolean(parseMoney(cells[index] ?? '', sheet.currency));
  const blank = lines.filter(({ values }) => values.name && values.planned === undefined);
  const described = lineColumnsOf(sheet);
  // A bid has "Estimated" and "Actual" over two like sets of columns.
  const groupOver = (index: number): string =>
    sheet.table.rows[sheet.headerRow - 1]?.slice(chosen + 1, index + 1).findLast(Boolean) ?? '';
  const isSpent = (index: number): boolean =>
    headsSpending(headings[index] ?? '') && !headsBalance(headings[index] ?? '');
  const rivals = [...mapping.keys()].filter((index) => {
    if ((mapping[index] ?? 'detail') !== 'detail' || index < mapping.indexOf('name') || described.has(index))
      return false;
    const fields = candidatesFor(headings[index] ?? '', index, 'budget').map(({ column }) => column.field);
    const differs = lines.some((line) => hasFigure(line, index) && line.cells[index] !== line.cells[chosen]);
    const fillsGaps = blank.filter((line) => hasFigure(line, index)).length * 2 >= lines.length;
    const isAlike = !headingCount([sheet.heading('planned')], 'budget') && currencySignIn(headings[index] ?? '');
    const mayBePlan =
      (fields.includes('planned') || isAlike) && !isPlainlyTheAmount(sheet) && !headsSpending(groupOver(index));
    return differs && (fillsGaps || isSpent(index) || mayBePlan);
  });
  if (rivals.length === 0) {
    for (const line of blank.filter(
      ({ cells }) => !cells[chosen] && cells.some((cell, index) => !mapping[index] && isFigure(cell)),
    ))
      sheet.note(line, 'planned', 'It is blank, though the row has other figures.');
    return;
  }
  const answers = readingFrom(sheet, sortBy([chosen, ...rivals], Number), 'planned');
  const message = `Planned is read from ${quoteColumn(sheet, chosen)}. Each line’s description keeps ${listed(rivals, (index) => quoteColumn(sheet, index))}.`;
  const others = answers.filter((answer) => !answer.mapping?.[chosen]);
  // What was spent is seldom wanted as the plan.
  if (!rivals.every(isSpent) || blank.length * 2 >= lines.length)
    sheet.aboutFile('question', `${answers.length} columns could give “Planned”. Choose one.`, answers);
  else if (headsPlan(sheet.heading('planned')) && !blank.some((line) => rivals.some((index) => hasFigure(line, index))))
    sheet.aboutFile('note', message);
  else sheet.guess('column of planned', message, others);
}

/** It has the field's own title, or is a line's total beside a quantity. */
function isPlainlyTheAmount(sheet: Worksheet): boolean {
  const heading = spelling(sheet.heading('planned'));
  const counts = sheet.headings.some((each) =>
    candidatesFor(each, 0, 'budget').some(({ column }) => column.type.look === 'figure'),
  );
  return heading === 'planned' || (counts && ['total', 'linetotal'].includes(heading));
}

/** A template often leaves the corner over its categories blank. */
export function findNames(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const corner = headings.findIndex(Boolean) - 1;
  const texts = lines.map(({ cells }) => cells[corner] ?? '');
  const at = mapping.indexOf('name');
  const holdsWords = (index: number): boolean =>
    most(
      lines.map(({ cells }) => cells[index] ?? ''),
      hasLetter,
    );
  // One heading may stand over the lines' numbers and their names.
  const areNumbered =
    headings[at + 1] === '' && holdsWords(at + 1) && lines.every(({ cells }) => !hasLetter(cells[at] ?? ''));
  // Words before the items that hold for several of them are their categories.
  const groups = new Set(lines.flatMap(({ cells }) => (cells[at] && cells[at - 1]) || []));
  const areGroups =
    !mapping[at - 1] &&
    headings[at - 1] &&
    groups.size > 1 &&
    groups.size * 1.5 < lines.length &&
    [...groups].every((text) => !hasDigit(text) && text.length > 2 && !isName(text) && !isYesOrNo(text)) &&
    !headsAnAside(headings[at - 1] ?? '');
  const phase = areGroups ? at - 1 : headings.findIndex(headsPhases);
  if (
    phase >= 0 &&
    phase < at &&
    !headsCategories(headings[at] ?? '') &&
    lines.some(({ cells }) => hasLetter(cells[phase] ?? ''))
  )
    return mapping.with(at, undefined).with(phase, 'name');
  if (at >= 0) return areNumbered ? mapping.with(at, undefined).with(at + 1, 'name') : mapping;
  if (corner >= 0 && most(texts, hasLetter)) return mapping.with(corner, 'name');
  // The details may be the only names, so they are left free to be offered as those.
  return mapping.map((field) => (field === 'detail' ? undefined : field));
}

/** Under "Section" or "Account", letters or numbers only label the names beside them. */
export function skipCodes(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const at = mapping.indexOf('name');
  // A bid's summary says which page each amount is the total of.
  const totals = lines.filter(({ cells }) => NAMED_TOTAL.test(cells[at] ?? '') && hasLetter(cells[at - 1] ?? ''));
  if (totals.length * 2 > lines.length && !mapping[at - 1]) return mapping.with(at, 'detail').with(at - 1, 'name');
  const priced = lines.filter(({ cells }) => cells[at] && cells[at + 1] && cells.slice(at + 2).some(isFigure));
  const areCodes = priced[1] && priced.every(({ cells: { [at]: cell = '' } }) => cell.length < 2 || isFigure(cell));
  const isNamed = headsField(headings[at + 1], 'budget', 'name');
  return areCodes && isNamed ? mapping.with(at, undefined).with(at + 1, 'name') : mapping;
}

/** A column of subtotals is emptier than that of the amounts. With no usual heading for those, "Revised £" will do. */
export function findAmounts(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const chosen = mapping.indexOf('planned');
  const filled = (index: number): number => lines.filter(({ cells }) => hasDigit(cells[index] ?? '')).length;
  const isFuller =
    !mapping[chosen - 1] &&
    filled(chosen - 1) > filled(chosen) * 2 &&
    headsField(headings[chosen - 1], 'budget', 'planned');
  if (isFuller && spelling(headings[chosen] ?? '').includes('total'))
    return mapping.with(chosen, undefined).with(chosen - 1, 'planned');
  const at = headings.findLastIndex((heading, index) => !mapping[index] && currencySignIn(heading));
  return at < 0 || mapping.includes('planned') || mapping.includes('rate') ? mapping : mapping.with(at, 'planned');
}

export function askForAmounts(sheet: Worksheet): void {
  if (!sheet.has('name') || sheet.has('planned', 'rate', 'share') || sheet.mapping.length < 2) return;
  const offers = offersFor(sheet, 'planned');
  const columns = offers.map(({ mapping = [] }) => mapping.indexOf('planned'));
  // Choosing the categories says nothing of the amounts.
  if (sheet.options.mapping && columns.every((index) => sheet.isConfirmed(passedOver(index)))) return;
  sheet.aboutFile('question', 'No column was found for “Planned”. Choose one.', [
    ...offers,
    {
      label: 'Import the names alone',
      mapping: sheet.mapping,
      confirmed: passingOver([...sheet.unmatched, ...columns]),
    },
  ]);
}
