import type { Actor } from '../actions/context';
import { PRODUCERS } from '../members/roles';
import { currencyDigits, formatMoney, scaleLines } from '../money';
import type { CollectionIn } from '../records/model-types';
import { notAllowed, Refusal } from '../records/refusal';
import { editorOf, type MutableDay } from '../records/working-copy';

const AMOUNTS: [collection: CollectionIn<'shoot'>, field: string][] = [
  ['budgetCategories', 'planned'],
  ['deadlineRules', 'mealRate'],
  ['deadlineRules', 'overtimeRate'],
  ['delays', 'estimate'],
];

/** No currency has more decimals. */
const MAX_DIGITS = 4;
const scaleOf = (currency: string): number => 10 ** (MAX_DIGITS - currencyDigits(currency));

/** Nothing is converted: 500 stays 500. What was asked for or decided must keep its currency. */
export function keepFigures(day: MutableDay, from: string, actor: Actor): void {
  if (!PRODUCERS.some((role) => role === actor.role)) throw notAllowed();
  if (day.budgetChanges.size > 0)
    throw new Refusal('blocked', 'The currency cannot change once there are budget changes.');
  const [before, after] = [scaleOf(from), scaleOf(day.shoot.currency)];
  const unrounded: Record<string, number> = {};
  function scale(key: string, amount: number): number {
    const kept = day.shoot.unroundedAmounts?.[key];
    const exact = kept !== undefined && Math.round(kept / before) === amount ? kept : amount * before;
    if (exact % after !== 0) unrounded[key] = exact;
    return Math.round(exact / after);
  }
  for (const [collection, field] of AMOUNTS) {
    const editor = editorOf(day, collection);
    for (const { id, [field]: amount } of editor.all())
      if (typeof amount === 'number') editor.update(id, { [field]: scale(`${field} ${id}`, amount) });
  }
  for (const { id, lines } of day.budgetCategories.all())
    if (lines)
      day.budgetCategories.update(
        id,
        scaleLines(lines, (amount, key) => scale(key, amount)),
      );
  day.shoots.update(day.shoot.id, { unroundedAmounts: Object.keys(unrounded).length > 0 ? unrounded : undefined });
}

/** What a producer is told before the change. */
export function describeCurrencyChange(from: string, to: string): string {
  const example = (currency: string): string =>
    formatMoney(500 * 10 ** currencyDigits(currency), currency, { short: true });
  const rounding = ` Amounts are rounded for ${to}, and get their decimals back if you return to ${from}.`;
  return `Nothing is converted. The budget and the rates keep their figures, so ${example(from)} becomes ${example(to)}.${currencyDigits(to) < currencyDigits(from) ? rounding : ''}`;
}
