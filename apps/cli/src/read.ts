import { readFile, stat } from 'node:fs/promises';
import { CalendarDate, Currency, fold, groupBy, messageOf, Refusal, sum } from '@shootday/core';
import {
  checkFileSize,
  columnLetters,
  openFile,
  type Problem,
  readTables,
  type SheetKind,
  type SheetRow,
} from '@shootday/formats';

interface ReadOptions {
  as: SheetKind;
  sheet?: string;
  currency: string;
  date?: string;
  charset?: string;
}

interface Category {
  name: SheetRow[string];
  planned?: number;
  lines: SheetRow[];
}

interface Report {
  rows: (SheetRow | Category)[];
  problems: (Pick<Problem, 'severity' | 'message' | 'row'> & { column?: string; options?: string[] })[];
}

function categoriesOf(lines: SheetRow[]): Category[] {
  return [...groupBy(lines, (line) => (line.name ? fold(String(line.name)) : line)).values()].map((own) => ({
    name: own[0]?.name,
    planned: own.some(({ planned }) => planned !== undefined)
      ? sum(own, ({ planned = 0 }) => Number(planned))
      : undefined,
    lines: own.map(({ name: _, ...line }) => line),
  }));
}

async function report(file: string, { as: kind, sheet, currency, date, charset }: ReadOptions): Promise<Report> {
  if (!Currency.safeParse(currency).success) throw new Refusal('invalid', '--currency must be a code, such as USD.');
  if (!CalendarDate.optional().safeParse(date).success)
    throw new Refusal('invalid', '--date must be a date, such as 2026-10-14.');
  const found = await stat(file).catch(() => undefined);
  if (!found || found.isDirectory()) throw new Refusal('not_found', `There is no file called ${file}.`);
  checkFileSize(found.size);

  const tables = await openFile(await readFile(file), kind, { charset });
  const names = tables.map(({ name }) => name).join(', ');
  const named = sheet ? tables.findIndex(({ name }) => name === sheet) : undefined;
  if (named === -1)
    throw new Refusal('not_found', `The file has no sheet called “${sheet}”. ${names && `It has: ${names}.`}`);

  // With nobody to confirm it, a guess at the character set stands where its look-alikes agree with it.
  const { isSlight, choices = [] } = tables[0]?.charsetDoubt ?? {};
  const options = {
    sheet: named,
    currency: currency.toUpperCase(),
    date,
    charset: isSlight ? choices[0]?.charset : charset,
  };
  const { rows, problems, sheet: chosen } = readTables(tables, kind, options);
  const table = tables[chosen];
  if (choices[0]) {
    const message = `It was read as ${choices[0].charset}. Name the character set with --charset: ${choices.map((each) => each.charset).join(', ')}.`;
    problems.push({ severity: 'note', message, answers: [] });
  }
  if (tables.length > 1) {
    const message = `The sheet “${table?.name}” was read, of: ${names}. Choose another with --sheet.`;
    problems.unshift({ severity: 'note', message, answers: [] });
  }
  return {
    rows: kind === 'budget' ? categoriesOf(rows) : rows,
    problems: problems.map(({ severity, row, column, heading, message, answers }) => ({
      severity,
      row: row === undefined || table?.holds ? row : row + 1,
      column: column === undefined ? undefined : heading || columnLetters(column),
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
