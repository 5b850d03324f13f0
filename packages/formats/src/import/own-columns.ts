import { fold } from '@shootday/core';
import { cleanCell, type Table } from '../files/table';
import type { PlanSheet } from '../planning/plan-sheet';
import { BLANK, Doubt } from '../sheets/cell-type';
import { type Column, cellReader, describeDoubt } from '../sheets/column';
import { spelling, spellingsOf } from '../sheets/headings';
import { SHEETS } from '../sheets/sheets';
import { oneOf } from '../sheets/words';
import { numberOfRow } from './facts';
import { readTable } from './read-table';
import type { Guess, ReadOptions } from './reading';
import { type Corrections, cellKey, foldGuesses, type Problem, type Reading } from './reading';

/** The columns that a project's sheet has and a day's lacks, such as a rate. */
const ownColumns = ({ columns, kind }: PlanSheet): Column[] =>
  columns.filter(({ field }) => !SHEETS[kind].some((usual) => usual.field === field));

const isHeadedAs = (column: Column, heading: string): boolean =>
  heading !== '' && spellingsOf(column).includes(spelling(heading));

const headsCastNumbers = oneOf('number, id, castnumber, castid');

function withOwnColumns(sheet: PlanSheet, table: Table, reading: Reading, { cells }: Corrections): Reading {
  const rows = reading.rows.map((row) => ({ ...row }));
  let { problems } = reading;
  for (const own of ownColumns(sheet)) {
    const column = reading.headings.findIndex((heading, index) => !reading.mapping[index] && isHeadedAs(own, heading));
    const heading = reading.headings[column];
    if (!heading) continue;
    const texts = reading.sources.map(
      (row) => cells?.[cellKey(row, column)] ?? cleanCell(table.rows[row]?.[column] ?? ''),
    );
    const read = cellReader(own, { heading, currency: sheet.currency, texts });
    const doubts = reading.sources.flatMap((row, index): Problem[] => {
      const text = texts[index];
      const value = text ? read(text) : undefined;
      if (!(value instanceof Doubt)) {
        Object.assign(rows[index] ?? {}, { [own.field]: value });
        return [];
      }
      const answers = [...value.offers, BLANK].map((offer) => ({
        label: offer.label,
        cells: { [cellKey(row, column)]: offer.text },
      }));
      return [
        {
          severity: 'question',
          message: `Row ${row + 1}, ${heading}: ${describeDoubt(text ?? '', value.cause)}`,
          row,
          column,
          answers,
        },
      ];
    });
    const note: Problem = {
      severity: 'note',
      message: `“${heading}” is imported as ${own.title}.`,
      column,
      answers: [],
    };
    problems = [...problems.filter((problem) => problem.column !== column), ...doubts, note];
  }
  return { ...reading, rows, problems };
}

function withCastNumbers(taken: ReadonlyMap<number, string>, table: Table, reading: Reading): Reading {
  const guesses: Guess[] = [];
  const holders = new Map(taken);
  const rows = reading.rows.map((row, index) => {
    const source = reading.sources[index] ?? -1;
    const [castNumber, name] = [numberOfRow(table.rows[source]), String(row.role ?? row.personName)];
    if (!castNumber) return row;
    const holder = holders.get(castNumber) ?? name;
    holders.set(castNumber, holder);
    if (fold(holder) !== fold(name))
      guesses.push({
        name: 'cast numbers',
        message: `Row ${source + 1}: ${holder} has cast number ${castNumber}, so ${name} has another.`,
        places: [{ row: source }],
        answers: [{ label: 'Leave the row out', rows: { [source]: false } }],
      });
    return { ...row, castNumber };
  });
  return { ...reading, rows, guesses: [...reading.guesses, ...foldGuesses(guesses)] };
}

/** As `readTable`, with the columns that only this sheet has. */
export function readInto(sheet: PlanSheet, table: Table, options: ReadOptions = {}): Reading {
  const readsCastNumbers =
    sheet.kind === 'crew' && Boolean(sheet.castNumbers ?? (options.projectCast && options.characters?.size));
  const isReadLater = (heading: string): boolean =>
    ownColumns(sheet).some((column) => isHeadedAs(column, heading)) ||
    (readsCastNumbers && headsCastNumbers(spelling(heading)));
  const { kind, currency, date, check } = sheet;
  const isEvent = sheet.day?.shoot.type === 'event';
  const reading = readTable(table, kind, { ...options, currency, date, isEvent, check, isReadLater });
  return withOwnColumns(
    sheet,
    table,
    sheet.castNumbers ? withCastNumbers(sheet.castNumbers, table, reading) : reading,
    options,
  );
}
