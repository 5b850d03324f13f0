import { cleanCell, type Table } from '../files/table';
import type { PlanSheet } from '../planning/plan-sheet';
import { BLANK, Doubt } from '../sheets/cell-type';
import { type Column, cellReader, describeDoubt } from '../sheets/column';
import { spelling, spellingsOf } from '../sheets/headings';
import { SHEETS } from '../sheets/sheets';
import { isWholeNumber, wordsOf } from '../sheets/words';
import { readTable } from './read-table';
import { type Corrections, cellKey, type Problem, type Reading } from './reading';
import type { ReadOptions } from './worksheet';

/** The columns that a project's sheet has and a day's lacks, such as a rate. */
const ownColumns = ({ columns, kind }: PlanSheet): Column[] =>
  columns.filter(({ field }) => !SHEETS[kind].some((usual) => usual.field === field));

const isHeadedAs = (column: Column, heading: string): boolean =>
  heading !== '' && spellingsOf(column).includes(spelling(heading));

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

/** "4", "4." or "#4", before the first column that is read. */
function withCastNumbers(table: Table, reading: Reading): Reading {
  const rows = reading.rows.map((row, index) => {
    const cells = table.rows[reading.sources[index] ?? -1]?.slice(0, reading.mapping.findIndex(Boolean)) ?? [];
    const [text = '', more] = wordsOf(cells.join(' '));
    return isWholeNumber(text) && text.length <= 3 && Number(text) > 0 && !more
      ? { ...row, castNumber: Number(text) }
      : row;
  });
  return { ...reading, rows };
}

/** As `readTable`, with the columns that only this sheet has. */
export function readInto(sheet: PlanSheet, table: Table, options: ReadOptions = {}): Reading {
  const isReadLater = (heading: string): boolean => ownColumns(sheet).some((column) => isHeadedAs(column, heading));
  const { kind, currency, date, check } = sheet;
  const reading = readTable(table, kind, { ...options, currency, date, check, isReadLater });
  return withOwnColumns(sheet, table, sheet.takesCastNumbers ? withCastNumbers(table, reading) : reading, options);
}
