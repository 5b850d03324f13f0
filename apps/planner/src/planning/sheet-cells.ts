import { TWELVE_HOUR } from '@shootday/client/browser';
import { clockIn, formatMoney, groupBy, Refusal } from '@shootday/core';
import {
  type Column,
  cellReader,
  cellText,
  cleanCell,
  Doubt,
  describeDoubt,
  type PlanSheet,
  type RowEdit,
  type Value,
} from '@shootday/formats';
import type { CellEdit, GridColumn } from '../grid/grid-props';

const USUAL_WIDTHS: Record<Column['type']['look'], number> = {
  text: 140,
  figure: 76,
  clock: 92,
  money: 140,
  flag: 84,
  list: 190,
};
const WIDTHS: Record<string, number> = {
  address: 270,
  age: 52,
  description: 260,
  email: 190,
  guardianEmail: 190,
  hospital: 220,
  label: 110,
  lat: 84,
  lens: 70,
  lng: 88,
  movement: 96,
  name: 170,
  notes: 220,
  parking: 190,
  personName: 180,
  plannedStart: TWELVE_HOUR ? 160 : 120,
  role: 170,
  sceneLabel: 180,
  sceneNumber: 84,
  setting: 72,
  shooter: 120,
  size: 64,
  timeOfDay: 72,
  type: 96,
};

/** The fields that name a row, and so cannot be blank. */
export const NAME_FIELDS = ['personName', 'label', 'name'];

export function columnWidth({ field, type }: Column): number {
  return WIDTHS[field] ?? USUAL_WIDTHS[type.look];
}

export function gridColumn(sheet: PlanSheet, column: Column): GridColumn {
  const { field, title, type } = column;
  return {
    key: field,
    title,
    width: columnWidth(column),
    look: type.look === 'flag' ? 'flag' : type.look === 'figure' || type.look === 'money' ? 'figure' : undefined,
    suggestions: type.choices?.filter((choice) => choice !== 'Wrap') ?? sheet.names?.[field],
    closed: type.choices !== undefined || field === 'shooter' || field === 'scenes',
    list: type.look === 'list',
  };
}

/** A value as this device shows it: money with its symbol, and times in its 12- or 24-hour habit. */
export function shownText(column: Column, value: Value | undefined, currency: string): string {
  if (value !== undefined && column.type.look === 'money') return formatMoney(Number(value), currency);
  if (value && TWELVE_HOUR && column.type.look === 'clock') return clockIn(`2000-01-01T${value}Z`, 'UTC', true);
  return cellText(column, value, currency);
}

/** Typed or pasted text as values, read as an import reads them. It throws a `Refusal` that names each bad cell. */
export function readEdits(sheet: PlanSheet, edits: readonly CellEdit[]): RowEdit[] {
  const rows = new Map(edits.map(({ rowId }): [string, RowEdit] => [rowId, { id: rowId, values: {} }]));
  const byField = groupBy(edits, ({ column }) => column.key);
  const problems: string[] = [];
  for (const column of sheet.columns) {
    const { field, title, type } = column;
    const cells = byField.get(field) ?? [];
    const texts = cells.map(({ text }) => cleanCell(text));
    const read = cellReader(column, { heading: '', currency: sheet.currency, texts });
    for (const [index, { rowId }] of cells.entries()) {
      const text = texts[index] ?? '';
      const value = text ? read(text) : type.look === 'flag' ? false : null;
      const doubt = value instanceof Doubt ? value : value !== null && sheet.check?.(field, value);
      const place = texts.some((other) => other !== text) ? `Pasted row ${index + 1}, ${title}` : title;
      if (doubt) problems.push(`${place}: ${describeDoubt(text, doubt.cause)}`);
      else Object.assign(rows.get(rowId)?.values ?? {}, { [field]: value });
    }
  }
  if (problems.length > 0) throw new Refusal('invalid', [...new Set(problems)].slice(0, 3).join(' '));
  return [...rows.values()];
}
