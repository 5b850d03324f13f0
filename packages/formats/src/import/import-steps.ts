import { type Day, pairUp, Refusal, type Step } from '@shootday/core';
import { daySheet } from '../planning/day-sheet';
import type { PlanSheet, RowEdit, WriteOptions } from '../planning/plan-sheet';
import { cellText, type SheetRow } from '../sheets/column';
import { questionsIn, type Reading } from './reading';

export interface RowImport extends RowEdit {
  outcome: 'new' | 'update' | 'same';
}

/** What each row of a file would do to a sheet. A blank cell leaves what is there. */
export function planImport(sheet: PlanSheet, reading: Reading, newId: () => string): RowImport[] {
  // A block is called by its set, and shows the rest of a heading in fields of its own.
  const rows = reading.rows.map(({ set, ...row }): SheetRow => (set ? { ...row, sceneLabel: set } : row));
  const known = pairUp(rows, sheet.rows.concat(sheet.unlistedRows ?? []), sheet.matchers);
  return rows.map((row) => {
    const match = known.get(row);
    if (!match) return { id: newId(), values: row, outcome: 'new' };
    // "Scene" is only what a block is taken for when the file does not say.
    const assumed = row.type === 'scene' && !reading.mapping.includes('type') ? 'type' : undefined;
    const changed = sheet.columns.filter((column) => {
      const { field } = column;
      if (row[field] === undefined || field === assumed || sheet.identity?.includes(field)) return false;
      return cellText(column, row[field], sheet.currency) !== cellText(column, match[field], sheet.currency);
    });
    const values = Object.fromEntries(changed.map(({ field }) => [field, row[field]]));
    return { id: match.id, values, outcome: changed.length > 0 ? 'update' : 'same' };
  });
}

/** The actions that import a reading. It throws a `Refusal` while a question is open. */
export function stepsToImport(sheet: PlanSheet, reading: Reading, options: WriteOptions): Step[] {
  const [question] = questionsIn(reading);
  if (question) throw new Refusal('invalid', question.message);
  const edits = planImport(sheet, reading, options.newId).filter(({ outcome }) => outcome !== 'same');
  return sheet.write(edits, { ...options, fromFile: true });
}

/** The actions that put a file's rows on a shoot. */
export function importSteps(day: Day, reading: Reading, options: WriteOptions): Step[] {
  return stepsToImport(daySheet(reading.kind, day), reading, options);
}
