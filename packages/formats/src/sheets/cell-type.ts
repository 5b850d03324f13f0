export type Value = string | number | boolean | string[];

/** Another way to write a cell, which settles what it means. */
export interface Offer {
  label: string;
  text: string;
}

export const offerOf = (text: string): Offer => ({ label: text, text });
export const BLANK: Offer = { label: 'Leave it blank', text: '' };

/** Why a cell cannot be read as it stands. The cause continues the cell's text: "is not a time". */
export class Doubt {
  constructor(
    readonly cause: string,
    readonly offers: Offer[] = [],
    /** The best guess, where one is safe. */
    readonly likely?: Offer,
  ) {}
}

/** A cell is read with its column in view: the neighbours show what "1.000" or "30:00" means. */
export interface ColumnContext {
  heading: string;
  currency: string;
  texts: readonly string[];
  /** The texts that a workbook held as numbers. */
  numbers?: ReadonlySet<string>;
}

export interface CellType {
  look: 'text' | 'figure' | 'clock' | 'money' | 'flag' | 'list';
  /** "TBC" and "n/a" are text like any other here. Elsewhere they mean a blank. */
  takesAnyText?: boolean;
  /** Words that give this column no value, as "adult" gives no age. */
  blanks?: RegExp;
  choices?: readonly string[];
  /** The reader is never given a blank. */
  reader(surroundings: ColumnContext): (text: string) => Value | Doubt;
  write(value: Value, currency: string): string;
}
