import { type Day, type Matcher, reordered, type Step } from '@shootday/core';
import { writeCsv } from '../export/write-csv';
import type { Doubt, Value } from '../sheets/cell-type';
import { type Column, cellText, type SheetRow } from '../sheets/column';
import { SHEETS, type SheetKind } from '../sheets/sheets';

export type PlanRow = SheetRow & { id: string };

/** New values for a row, where `null` clears one. An id that the sheet does not have adds a row. */
export interface RowEdit {
  id: string;
  values: Record<string, Value | null | undefined>;
  /** A person has said that it is the same row, however much changes. */
  corrects?: boolean;
}

export interface WriteOptions {
  newId(): string;
  /** The instant of a clock time. The default reads it as set time on the shoot's day. */
  time?(clock: string): string;
  /** A file states all its times. When someone types one, the later ones follow. */
  fromFile?: boolean;
  /** Says what became of a typed row that will not show as one. */
  tell?(message: string): void;
}

/** Records seen as a sheet. A grid, an import and an export all read and write through it. */
export interface PlanSheet {
  kind: SheetKind;
  currency: string;
  /** The day that it is part of. An address book has none. */
  day?: Day;
  /** The day of the shoot, for its people's ages and to check a file's own date. */
  date?: string;
  columns: readonly Column[];
  rows: readonly PlanRow[];
  /** Rows that a file may update, though another grid lists them. */
  unlistedRows?: readonly PlanRow[];
  /** Who has each cast number. With this, a file's rows bring the numbers that they open with. */
  castNumbers?: ReadonlyMap<number, string>;
  /** How a file's row is known to be one of these. */
  matchers: readonly Matcher<SheetRow>[];
  /** Fields that only identify a row, so a file's other spelling of them is no change. */
  identity?: readonly string[];
  /** What a field may name: scenes, locations, shooters. */
  names?: Record<string, readonly string[]>;
  /** A file's row, with what it names spelt as this sheet shows it. */
  respell?(row: SheetRow): SheetRow;
  check?(field: string, value: Value): Doubt | undefined;
  write(edits: readonly RowEdit[], options: WriteOptions): Step[];
  remove(ids: readonly string[]): Step[];
  /** Puts rows before another, or else last. */
  move?(ids: readonly string[], beforeId: string | undefined): Step[];
  /** Adds a blank row before another. */
  insert?(id: string, beforeId: string): Step[];
}

export function gridColumns(kind: SheetKind): Column[] {
  return SHEETS[kind].filter(({ importOnly }) => !importOnly);
}

/** A record's own values for the columns, with those that a sheet shows another way. */
export function rowOf(record: { id: string }, columns: readonly Column[], shown: SheetRow = {}): PlanRow {
  const row: PlanRow = { id: record.id };
  for (const { field } of columns) {
    const value = shown[field] ?? (record as PlanRow)[field];
    if (value !== undefined) row[field] = value;
  }
  return row;
}

/** Converts a value that was given, and passes on one that was cleared or left alone. */
export function given<T>(value: Value | null | undefined, convert: (text: string) => T): T | null | undefined {
  return value === null || value === undefined ? value : convert(String(value));
}

/** `noun.edit`, or with the values that a new record starts from, `noun.add`. */
export function saveSteps(noun: string, id: string, fields: Record<string, unknown>, fresh?: object | false): Step[] {
  const kept = Object.entries(fields).filter(([, value]) => value !== undefined && (value !== null || !fresh));
  if (fresh) return [{ type: `${noun}.add`, args: { ...fresh, ...Object.fromEntries(kept), id } }];
  return kept.length > 0 ? [{ type: `${noun}.edit`, args: { id, set: Object.fromEntries(kept) } }] : [];
}

export function removeSteps(noun: string): PlanSheet['remove'] {
  return (ids) => ids.map((id) => ({ type: `${noun}.remove`, args: { id } }));
}

/** Moving and inserting, for records that are simply numbered in order. */
export function byOrder(
  noun: string,
  records: readonly { id: string; order: number }[],
  blank: object,
): Pick<PlanSheet, 'move' | 'insert'> {
  const renumber = (placed: typeof records): Step[] =>
    placed.flatMap((record, order) =>
      record.order === order ? [] : saveSteps(noun, record.id, { order }, record.order < 0 && blank),
    );
  return {
    move: (ids, beforeId) => renumber(reordered(records, ids, beforeId)),
    insert: (id, beforeId) => renumber(reordered([...records, { id, order: -1 }], [id], beforeId)),
  };
}

/** The sheet as a CSV file that imports back unchanged. */
export function exportSheet({ columns, rows, currency }: PlanSheet): string {
  return writeCsv([
    columns.map(({ title }) => title),
    ...rows.map((row) => columns.map((column) => cellText(column, row[column.field], currency))),
  ]);
}
