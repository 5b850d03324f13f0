import { defineProjectTrigger } from '../actions/define-trigger';
import { callFollows, firstSceneOf, timesMovedBy, USUAL_MAKE_UP_MINUTES } from '../callsheet/cast-call';
import type { Booking } from '../check-in/booking';
import { idsOf } from '../records/lists';
import type { Project } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { generalCall } from '../schedule/day-time';
import { minutesBetween, minutesLater } from '../time';
import { defineDayInProjectTrigger } from './in-project';

/** Calls them in time for their first scene, or with none, with the crew. */
export function countBack(day: MutableDay, project: Project | undefined, booking: Booking): void {
  const onSetTime = firstSceneOf(day, booking)?.plannedStart;
  const minutes = booking.makeUpMinutes ?? project?.details.makeUpMinutes ?? USUAL_MAKE_UP_MINUTES;
  const callTime = onSetTime ? minutesLater(onSetTime, -minutes) : (generalCall(day) ?? booking.callTime);
  // A pick-up that was typed before they had a scene was not meant for the crew's call.
  const moved = booking.onSetTime ? timesMovedBy(booking, minutesBetween(booking.callTime, callTime)) : {};
  day.bookings.update(booking.id, { ...(onSetTime && moved), callTime, onSetTime });
}

function follow(day: MutableDay, project: Project, bookings: readonly Booking[]): void {
  for (const booking of bookings)
    if (callFollows(day, booking) && (booking.onSetTime || firstSceneOf(day, booking)))
      countBack(day, project, booking);
}

export const followFirstScenes = defineDayInProjectTrigger(
  ['shoots', 'blocks', 'bookings'],
  ({ day, project }, changes) => {
    const touchesAll = changes.some(({ collection, before, after }) =>
      collection === 'shoots'
        ? before?.projectId !== after.projectId
        : collection === 'blocks' &&
          (before?.plannedStart !== after.plannedStart ||
            before.removed !== after.removed ||
            before.movedTo !== after.movedTo),
    );
    const changed = changes.flatMap(({ collection, after }) =>
      collection === 'bookings' && !after.removed ? after : [],
    );
    follow(day, project, touchesAll ? day.bookings.where('followsSchedule', true) : changed);
  },
);

export const followMakeUpMinutes = defineProjectTrigger({
  on: ['projectDetails'],
  run(project, [change], { openDays }) {
    if (change?.before?.makeUpMinutes === project.details.makeUpMinutes) return;
    for (const day of openDays(idsOf(project.projectDays.all()))) follow(day, project, day.bookings.all());
  },
});
