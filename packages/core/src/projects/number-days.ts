import { defineProjectTrigger } from '../actions/define-trigger';
import { idsOf } from '../records/lists';
import { orderedDays } from './project';

/** Days are numbered by date, from the lowest number that one has. A locked day is a record, and keeps its number. */
export const numberDays = defineProjectTrigger({
  on: ['projectDays'],
  perAction: true,
  run(project, changes, { openDays, actor }) {
    const reordered = changes.some(
      ({ before, after }) =>
        before?.date !== after.date || before?.removed !== after.removed || (before.dayNumber && !after.dayNumber),
    );
    const gone = changes.flatMap(({ before, after }) => (before && !before.removed && after.removed ? [before] : []));
    const days = orderedDays(project);
    if (!reordered || days.length + gone.length < 2 || actor.role === 'system') return;

    const added = changes.filter(({ before, after }) => (!before || before.removed) && !after.removed).length;
    const numbers = [...days, ...gone].flatMap(({ dayNumber }) => dayNumber ?? []);
    const first = days[0]?.dayNumber === undefined ? 1 : Math.min(...numbers);
    const last = first + days.length - 1;
    const lastBefore = last - added + gone.length;
    const open = openDays(idsOf(days));
    // A count beyond the days that were there was typed: "Day 2 of 30".
    const dayCount = Math.max(
      last,
      ...open.map(({ shoot }) => ((shoot.dayCount ?? 0) > lastBefore ? (shoot.dayCount ?? 0) : 0)),
    );
    for (const { shoot, shoots } of open) {
      const dayNumber = dayCount > 1 ? first + days.findIndex(({ id }) => id === shoot.id) : undefined;
      shoots.update(shoot.id, { dayNumber, dayCount: dayNumber && dayCount });
      project.projectDays.update(shoot.id, { dayNumber });
    }
  },
});
