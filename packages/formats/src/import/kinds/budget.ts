import { fold } from '@shootday/core';
import { standsOut } from '../sift-rows';
import type { Habits, Line } from '../worksheet';

export const budget: Habits = {
  names: ['name'],
  isSection: (text, field, sheet) =>
    field !== 'planned' && sheet.has('planned') && (field !== 'name' || standsOut(text, field, sheet)),
  finish(sheet) {
    if (sheet.has('name') && !sheet.has('planned') && sheet.mapping.length > 1 && !sheet.options.mapping) {
      const answer = { label: 'Import the names alone', mapping: sheet.mapping };
      sheet.aboutFile('question', 'No column was found for “Planned”. Choose one.', [answer]);
    }

    let [whole, part] = [0, 0];
    sheet.leaveOut((line) => {
      const { name, planned = 0 } = line.values;
      const bare = line.cells.filter(Boolean).length === 1;
      if (!name && !sheet.text(line, 'planned')) return 'it has no category and no amount';
      if (!name && bare && (planned === whole || planned === part)) {
        part = 0;
        return 'it is the total of the rows above';
      }
      whole += Number(planned);
      part += Number(planned);
      return undefined;
    });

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
