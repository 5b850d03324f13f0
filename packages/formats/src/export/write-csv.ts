import Papa from 'papaparse';

export type CsvCell = string | number | undefined;

/** What a spreadsheet would run as a formula. Leading apostrophes count, so that the guard can be taken off again. */
const FORMULA = /^(?!-\d+(?:\.\d+)?$)'*[=+\-@\t\r]/;

/** A CSV file that Excel opens as UTF-8, in which text stays text. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `\ufeff${Papa.unparse(rows as CsvCell[][], { escapeFormulae: FORMULA })}\r\n`;
}

/** A cell without the guard that `writeCsv`, or another program's `="007"`, put on it. */
export function unguard(cell: string): string {
  if (cell.startsWith("'") && FORMULA.test(cell.slice(1))) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}
