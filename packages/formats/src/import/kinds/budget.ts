import { fold } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { NAMED_TOTAL, standsOut } from '../sift-rows';
import type { Habits, Line, Worksheet } from '../worksheet';

/** "Crew total", or an amount alone, is a total if the rows just above add up to it. "Total station hire" is not. */
function leaveOutTotals(sheet: Worksheet): void {
  let running = 0;
  const passed = new Set([running]);
  sheet.leaveOut((line) => {
    const { name, planned = 0 } = line.values;
    if (!name && !sheet.text(line, 'planned')) return 'it has no category and no amount';
    const total = line.cells.find((cell) => NAMED_TOTAL.test(cell));
    const alone = !name && line.cells.filter(Boolean).length === 1;
    if ((total || alone) && passed.has(running - Number(planned))) return 'it is a total';
    if (total) {
      const cause = 'looks like a total, but the rows above do not add up to it';
      sheet.ask(line, undefined, describeDoubt(total, cause), [{ label: 'It is a cost', rows: { [line.row]: true } }]);
    } else running += Number(planned);
    passed.add(running);
    return undefined;
  });
}

export const budget: Habits = {
  names: ['name'],
  isSection: (text, field, sheet) =>
    field !== 'planned' && sheet.has('planned') && (field !== 'name' || standsOut(text, field, sheet)),
  finish(sheet) {
    if (sheet.has('name') && !sheet.has('planned') && sheet.mapping.length > 1 && !sheet.options.mapping) {
      const answer = { label: 'Import the names alone', mapping: sheet.mapping };
      sheet.aboutFile('question', 'No column was found for “Planned”. Choose one.', [answer]);
    }

    if (sheet.has('quantity') && /^(?!.*total).*(price|rate|unit|each)/i.test(sheet.heading('planned'))) {
      sheet.aboutFile('note', `Each amount is ${sheet.heading('quantity')} times ${sheet.heading('planned')}.`);
      for (const { values } of sheet.lines)
        values.planned &&= Math.round(Number(values.planned) * Number(values.quantity ?? 1));
    }
    leaveOutTotals(sheet);

    const categories = new Map<string, Line>();
    let above = 'Other';
    sheet.lines = sheet.lines.filter((line) => {
      const { name, planned = 0 } = line.values;
      if (!name) {
        sheet.ask(line, 'name', 'The amount has no category.', [sheet.retyping(line, 'name', above, 'The one above')]);
        return true;
      }
      above = String(name);
      const first = categories.get(fold(above));
      if (!first) return categories.set(fold(above), line);
      first.values.planned = Number(first.values.planned ?? 0) + Number(planned);
      sheet.note(line, 'name', `Added to “${first.values.name}” in row ${first.row + 1}.`);
      return false;
    });
  },
};
