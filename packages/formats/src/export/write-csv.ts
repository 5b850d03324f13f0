import Papa from 'papaparse';

export type CsvCell = string | number | undefined;

/** What a spreadsheet would run as a formula. Leading apostrophes count, so that the guard can be taken off again. */
const FORMULA = /^(?!-\d+(?:\.\d+)?$)'*[=+\-@\t\r]/;

/** A CSV file in which text stays text, for a program that would read a byte order mark as part of a heading. */
export function writeBareCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `${Papa.unparse(rows as CsvCell[][], { escapeFormulae: FORMULA })}\r\n`;
}

/** The same with the mark, so that Excel opens it as UTF-8. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `\ufeff${writeBareCsv(rows)}`;
}

/** A cell without the guard that `writeCsv`, or another program's `="007"`, put on it. */
export function unguard(cell: string): string {
  if (cell.startsWith("'") && FORMULA.test(cell.slice(1))) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}
