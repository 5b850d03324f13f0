import { TWELVE_HOUR } from '@shootday/client/browser';
import { formatMoney } from '@shootday/core';
import { type Column, cellText, type PlanSheet, type Value } from '@shootday/formats';
import type { GridColumn } from '../grid/grid-props';
import { shownClock } from '../shoots/day-context';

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
  callTime: TWELVE_HOUR ? 124 : 100,
  description: 260,
  email: 190,
  guardianEmail: 190,
  hospital: 220,
  label: 110,
  lat: 84,
  lens: 70,
  lng: 88,
  makeUpMinutes: 120,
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
  unavailable: 220,
  kind: 104,
  mustEndBy: 100,
  dayRate: 104,
  dayFee: 104,
};

/** An event's shots go by names, and a film's by numbers. */
const EVENT_WIDTHS: Record<string, number> = { label: 230, description: 190 };

/** A pin comes from the address or a map link, so no grid asks for one. Files still carry it. */
const isTyped = ({ field }: Column): boolean => field !== 'lat' && field !== 'lng';

const FILM_FIELDS = [
  'sceneNumber',
  'setting',
  'timeOfDay',
  'pageEighths',
  'cast',
  'size',
  'movement',
  'makeUpTime',
  'makeUpMinutes',
  'pickUpTime',
  'onSetTime',
];
const MULTILINE_FIELDS = ['address', 'hospital', 'notes', 'parking'];

/** The fields that name a row, and so cannot be blank. */
export const NAME_FIELDS = ['personName', 'label', 'name'];

/** A block may go without a title. */
export const NAMING_FIELDS = [...NAME_FIELDS, 'sceneLabel'];

/** A cast list begins with the character, who may have no actor yet. */
function namingField(fields: readonly string[]): string | undefined {
  return fields[0] === 'role' ? 'role' : NAMING_FIELDS.find((name) => fields.includes(name));
}

export function columnWidth({ field, type }: Column): number {
  return WIDTHS[field] ?? USUAL_WIDTHS[type.look];
}

function gridColumn(sheet: PlanSheet, column: Column): GridColumn {
  const { field, title, type } = column;
  return {
    key: field,
    title,
    width: (sheet.day?.shoot.type === 'event' && EVENT_WIDTHS[field]) || columnWidth(column),
    naming: field === namingField(sheet.columns.map((other) => other.field)),
    look: type.look === 'flag' ? 'flag' : type.look === 'figure' || type.look === 'money' ? 'figure' : undefined,
    suggestions: type.choices?.filter((choice) => choice !== 'Wrap') ?? sheet.names?.[field],
    closed: type.choices !== undefined || field === 'shooter' || field === 'scenes',
    list: type.look === 'list',
    multiline: MULTILINE_FIELDS.includes(field),
  };
}

/** An event has none of a film's columns, unless a file has put something in one. */
export function gridColumns(sheet: PlanSheet): GridColumn[] {
  const isShown = ({ field }: Column): boolean =>
    sheet.day?.shoot.type !== 'event' ||
    !FILM_FIELDS.includes(field) ||
    sheet.rows.some((row) => String(row[field] || ''));
  return sheet.columns
    .filter(isTyped)
    .filter(isShown)
    .map((column) => gridColumn(sheet, column));
}

/** A value as this device shows it: money with its symbol, and times in its 12- or 24-hour format. */
export function shownText(column: Column, value: Value | undefined, currency: string): string {
  if (value !== undefined && column.type.look === 'money') return formatMoney(Number(value), currency);
  if (value && TWELVE_HOUR && column.type.look === 'clock') return shownClock(String(value));
  return cellText(column, value, currency);
}
