import { groupBy, Refusal } from '@shootday/core';
import { cleanCell } from '../files/table';
import { Doubt } from '../sheets/cell-type';
import { cellReader, describeDoubt } from '../sheets/column';
import { markMinors } from '../sheets/minors';
import type { PlanSheet, RowEdit } from './plan-sheet';
import { placeBareClocks } from './typed-clocks';

interface TypedCell {
  rowId: string;
  field: string;
  text: string;
}

/** Typed or pasted text as values, read as an import reads them. It throws a `Refusal` that names each bad cell. */
export function readEdits(sheet: PlanSheet, cells: readonly TypedCell[]): RowEdit[] {
  const rows = [...groupBy(cells, ({ rowId }) => rowId)].map(([id, own]) => {
    const texts = new Map(own.map(({ field, text }) => [field, cleanCell(text)]));
    const values: RowEdit['values'] = {};
    return { id, values, texts, text: (field: string): string => texts.get(field) ?? '' };
  });
  const problems = new Set<string>();
  for (const column of sheet.columns) {
    const { field, title, type } = column;
    const edited = rows.filter((row) => row.texts.has(field));
    const texts = edited.map((row) => row.text(field));
    const read = cellReader(column, { heading: '', currency: sheet.currency, texts });
    const varies = new Set(texts).size > 1;
    for (const [index, row] of edited.entries()) {
      const text = row.text(field);
      const value = text ? read(text) : type.look === 'flag' ? false : null;
      const doubt = value instanceof Doubt ? value : value !== null && sheet.check?.(field, value);
      if (doubt)
        problems.add(`${varies ? `Pasted row ${index + 1}, ` : ''}${title}: ${describeDoubt(text, doubt.cause)}`);
      else Object.assign(row.values, { [field]: value });
    }
  }
  if (problems.size > 0) throw new Refusal('invalid', [...problems].slice(0, 3).join(' '));
  if (sheet.kind === 'crew') markMinors(rows);
  if (sheet.day) placeBareClocks(sheet.day, sheet, rows);
  return rows.map(({ id, values }) => ({ id, values }));
}
