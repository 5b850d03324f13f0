import { readFile, stat } from 'node:fs/promises';
import { CalendarDate, Currency, messageOf, Refusal } from '@shootday/core';
import {
  checkFileSize,
  columnLetters,
  likeliestSheet,
  openFile,
  type Problem,
  readTable,
  type SheetKind,
  type SheetRow,
} from '@shootday/formats';

interface ReadOptions {
  as: SheetKind;
  sheet?: string;
  currency: string;
  date?: string;
}

interface Report {
  rows: SheetRow[];
  problems: (Pick<Problem, 'severity' | 'message' | 'row'> & { column?: string; options?: string[] })[];
}

async function report(file: string, { as: kind, sheet, currency, date }: ReadOptions): Promise<Report> {
  if (!Currency.safeParse(currency).success) throw new Refusal('invalid', '--currency must be a code, such as USD.');
  if (!CalendarDate.optional().safeParse(date).success)
    throw new Refusal('invalid', '--date must be a date, such as 2026-10-14.');
  const found = await stat(file).catch(() => undefined);
  if (!found || found.isDirectory()) throw new Refusal('not_found', `There is no file called ${file}.`);
  checkFileSize(found.size);

  const tables = await openFile(await readFile(file), kind);
  const names = tables.map(({ name }) => name).join(', ');
  const table = sheet ? tables.find(({ name }) => name === sheet) : tables[likeliestSheet(tables, kind)];
  if (!table)
    throw new Refusal('not_found', `The file has no sheet called “${sheet}”. ${names && `It has: ${names}.`}`);

  const { rows, problems, headings } = readTable(table, kind, { currency: currency.toUpperCase(), date });
  if (tables.length > 1) {
    const message = `The sheet “${table.name}” was read, of: ${names}. Choose another with --sheet.`;
    problems.unshift({ severity: 'note', message, answers: [] });
  }
  return {
    rows,
    problems: problems.map(({ severity, row, column, message, answers }) => ({
      severity,
      row: row === undefined || table.holds ? row : row + 1,
      column: column === undefined ? undefined : headings[column] || columnLetters(column),
      message,
      options: answers.length > 0 ? answers.map(({ label }) => label) : undefined,
    })),
  };
}

/** Prints what the planner's import would make of a file. The exit code is 1 where a person must decide something. */
export async function read(file: string, options: ReadOptions): Promise<void> {
  const result = await report(file, options).catch((error): Report => {
    console.error(messageOf(error));
    return { rows: [], problems: [{ severity: 'question', message: messageOf(error) }] };
  });
  console.log(JSON.stringify(result, null, 2));
  if (result.problems.some(({ severity }) => severity === 'question')) process.exitCode = 1;
}
