import { defineTrigger } from '../actions/define-trigger';
import { openingBlock } from './day-time';

/** Those who are called with the crew, and are not yet in, follow the crew call. */
export const followCrewCall = defineTrigger({
  on: ['blocks', 'bookings'],
  run(day, changes) {
    const moved = changes.flatMap(({ collection, before, after }) =>
      collection === 'blocks' && before && before.plannedStart !== after.plannedStart ? [before] : [],
    );
    // An action that moves calls itself has chosen whose.
    const movesCalls = changes.some(
      ({ collection, before, after }) => collection === 'bookings' && before && before.callTime !== after.callTime,
    );
    const opening = moved.length > 0 && !movesCalls && openingBlock(day);
    if (!opening) return;
    const was = moved.find(({ id }) => id === opening.id);
    if (!was || (opening.type !== 'crew_call' && was.order !== opening.order)) return;
    for (const { id, checkedInAt, followsSchedule, onSetTime } of day.bookings.where('callTime', was.plannedStart))
      if (!checkedInAt && !(followsSchedule && onSetTime)) day.bookings.update(id, { callTime: opening.plannedStart });
  },
});
