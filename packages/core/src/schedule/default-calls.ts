import { defineTrigger } from '../actions/define-trigger';
import { generalCall } from './day-time';
import { workBlocks } from './running-order';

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
    const callTime = moved.length > 0 && !movesCalls && generalCall(day);
    if (!callTime) return;
    const blocks = workBlocks(day);
    const opening = blocks.find(({ type }) => type === 'crew_call') ?? blocks[0];
    const was = moved.find(
      ({ id, order }) => id === opening?.id && (opening.type === 'crew_call' || order === opening.order),
    );
    for (const { id, checkedInAt, followsSchedule, onSetTime } of was
      ? day.bookings.where('callTime', was.plannedStart)
      : [])
      if (!checkedInAt && !(followsSchedule && onSetTime)) day.bookings.update(id, { callTime });
  },
});
