import { sum } from '@shootday/core';
import type { Table } from '../../files/table';
import { money } from '../../sheets/number-cells';
import { isFigure } from '../../sheets/text-cells';
import { wordsOf } from '../../sheets/words';
import type { Mapping } from '../reading';
import { saysSomething } from '../samples';
import { BARE_TOTAL } from '../sift-rows';
import { BALANCE } from './budget-totals';

/** A labelled amount of a sheet. */
export interface Figure {
  row: number;
  label: string;
  amount: number;
}

export interface StatedTotal extends Figure {
  /** Outside the column of amounts, it may count days or people. */
  isAmongAmounts: boolean;
}

export const isWordForTotal = (word: string): boolean => BARE_TOTAL.test(word);

/** "Fee (10% of total)" names none. */
const namesATotal = (text: string): boolean =>
  wordsOf(text.split('(')[0] ?? '').some(isWordForTotal) && !BALANCE.test(text);

/** Each amount that a sheet calls a total. They are taken from its cells, whatever its tables made of those rows. */
export function statedTotals({ rows, numbers }: Table, mappings: Mapping[], currency: string): StatedTotal[] {
  const holds = (field: string, column: number): boolean => mappings.some((mapping) => mapping[column] === field);
  const texts = rows.flatMap((cells) => cells.filter((cell, column) => cell && holds('planned', column)));
  const read = money.reader({ heading: '', currency, texts, numbers });
  const amountsIn = (text = ''): number[] =>
    [isFigure(text) && read(text)].filter((value) => typeof value === 'number');

  function totalAt(cells: string[], at: number, row: number): StatedTotal | [] {
    const [label = '', own] = (cells[at] ?? '').split(': ');
    if (!namesATotal(label)) return [];
    const after = cells.flatMap((cell, column) =>
      column > at ? amountsIn(cell).map((amount) => ({ amount, column })) : [],
    );
    // Words after its figures open a table beside this one.
    const end = cells.findIndex(
      (cell, column) => column > (after[0]?.column ?? at) && saysSomething(cell) && !isFigure(cell),
    );
    const figures = after.filter(({ column }) => end < 0 || column < end);
    const planned = figures.filter(({ column }) => holds('planned', column) || holds('share', column));
    const amount = planned[0] ? sum(planned, (each) => each.amount) : (amountsIn(own)[0] ?? figures.at(-1)?.amount);
    return amount ? { row, label, amount, isAmongAmounts: planned.length > 0 } : [];
  }
  return rows.flatMap((cells, row) => cells.flatMap((_, at) => totalAt(cells, at, row)));
}
