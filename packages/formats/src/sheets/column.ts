import { type CellType, type ColumnContext, Doubt, type Value } from './cell-type';
import { once } from './once';

/** One row of a sheet, by field. A time of day is "HH:MM", and a scene or a place goes by its name. */
export type SheetRow = Record<string, Value | undefined>;

interface Rule {
  safeParse(value: unknown): { error?: { issues: { message: string }[] } };
}

export interface Column {
  field: string;
  title: string;
  type: CellType;
  /** Its other names in the trade, the surest first, parted by commas. */
  aliases: string;
  /** A last resort, for a heading that is none of those. */
  like?: RegExp;
  /** The same, where any one of these words is enough. */
  keywords?: string[];
  /** The record's own rule for the value. */
  rule?: Rule;
  /** Files have it, but it is folded into another field, so no grid shows it. */
  importOnly?: boolean;
  /** Several of a file's columns may hold it. Each row gives the first that it fills. */
  repeats?: boolean;
}

/** It also bounds the time that the patterns for times and amounts can take. */
const MAX_FIGURE_LENGTH = 200;

/** Full-width digits and "4.5E+01" as ordinary figures. */
function plainFigures(text: string): string {
  const narrow = text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  return /^-?\d([.,]\d+)?e[+-]\d\d?$/i.test(narrow) ? String(Number(narrow.replace(',', '.'))) : narrow;
}

/** Reads one column's cells, and holds each to the rule of the record that it is for. */
export function cellReader({ type, rule }: Column, surroundings: ColumnContext): (text: string) => Value | Doubt {
  const read = type.reader(surroundings);
  return once((text: string) => {
    const isWords = type.look === 'text' || type.look === 'list';
    if (!isWords && text.length > MAX_FIGURE_LENGTH) return new Doubt('is too long to be one value');
    const value = read(isWords ? text : plainFigures(text));
    const broken = value instanceof Doubt ? undefined : rule?.safeParse(value).error?.issues[0]?.message;
    return broken ? new Doubt(broken) : value;
  });
}

export function cellText({ type }: Column, value: Value | null | undefined, currency: string): string {
  if (type.look === 'flag') return type.write(value ?? false, currency);
  return value === undefined || value === null ? '' : type.write(value, currency);
}

/** "“7ish” is not a time, such as 07:30." */
export function describeDoubt(text: string, cause: string): string {
  return `“${text.length > 60 ? `${text.slice(0, 57)}…` : text}” ${cause}.`;
}
