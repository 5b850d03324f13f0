import { fold, linesOf, orderedCategories, type PlannedCategory, type Rows } from '@shootday/core';
import { LINE_COLUMNS } from '../sheets/columns/budget';
import { gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from './plan-sheet';

/** An import adds remarks such as "Paid: no" to a description, and they may differ in the next file. */
const withoutRemarks = (description: unknown = ''): string[] =>
  String(description)
    .split(' - ')
    .filter((part) => !part.includes(': ') && !part.includes('? '));

/** The budget lines of a day, or those for a whole project. */
export function budgetSheet(categories: Rows<PlannedCategory>, currency: string): PlanSheet {
  const columns = [...gridColumns('budget'), ...LINE_COLUMNS];
  const rows = orderedCategories(categories).flatMap((category) =>
    linesOf(category).map((line) => rowOf(line, columns, { name: category.name, planned: line.amount })),
  );
  const amounts = new Map(rows.map(({ id, planned }) => [id, planned]));
  const keyOf = (...parts: unknown[]): string => fold(parts.join('\t'));
  return {
    kind: 'budget',
    currency,
    columns,
    rows,
    matchers: [
      { key: ({ name, description, planned }) => keyOf(name, description, planned) },
      { key: ({ name, description }) => keyOf(name, description) },
      { key: ({ name, description, planned }) => keyOf(name, withoutRemarks(description), planned) },
    ],
    names: { name: orderedCategories(categories).map(({ name }) => name) },
    write: (edits, { fromFile }) =>
      edits.flatMap(({ id, values: { name, planned, ...values } }) => {
        // A file's amount stands, even where it is not the product of its factors.
        const amount = planned === null ? 0 : (planned ?? (fromFile ? amounts.get(id) : undefined));
        return saveSteps(
          'budgetLine',
          id,
          { ...values, category: name, amount },
          !amounts.has(id) && { category: rows.at(-1)?.name ?? 'Other' },
        );
      }),
    remove: removeSteps('budgetLine'),
  };
}
