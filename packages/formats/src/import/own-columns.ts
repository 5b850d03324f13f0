import { cleanCell, type Table } from '../files/table';
import type { PlanSheet } from '../planning/plan-sheet';
import { BLANK, Doubt } from '../sheets/cell-type';
import { cellReader, describeDoubt } from '../sheets/column';
import { spelling, spellingsOf } from '../sheets/headings';
import { SHEETS } from '../sheets/sheets';
import { type Corrections, cellKey, type Problem, type Reading } from './reading';

/** Adds the columns that a project's sheet has and a day's lacks, such as a rate. */
export function withOwnColumns(sheet: PlanSheet, table: Table, reading: Reading, { cells }: Corrections = {}): Reading {
  const rows = reading.rows.map((row) => ({ ...row }));
  let { problems } = reading;
  for (const own of sheet.columns.filter(({ field }) => !SHEETS[sheet.kind].some((usual) => usual.field === field))) {
    const column = reading.headings.findIndex(
      (heading, index) => heading && !reading.mapping[index] && spellingsOf(own).includes(spelling(heading)),
    );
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
