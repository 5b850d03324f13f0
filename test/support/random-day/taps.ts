import { orderedBookings, orderedShots, sortBy, toIso, workBlocks } from '@shootday/core';
import { MEMBERS } from '../plans';

const nth = (list, number) => list[number % list.length];
const isOpen = ({ status }) => status === 'todo' || status === 'rolling';
// Mostly what comes next, so that days get somewhere, and now and then anything at all.
const likely = (list, isNext, number) =>
  (number % 3 && nth(list.filter(isNext).slice(0, 2), number)) || nth(list, number);

const block = ({ day, number }) => ({ id: likely(workBlocks(day), ({ actualEnd }) => !actualEnd, number)?.id });
const shot = ({ day, number }) => ({ id: likely(orderedShots(day), isOpen, number)?.id });
const anyShot = ({ day, number }) => ({ id: likely(orderedShots(day), (other) => !isOpen(other), number)?.id });
const person = ({ day, number }) => ({ id: nth(orderedBookings(day).slice(0, 2), number)?.id });
const take = ({ day, number }) => ({
  id: nth(
    sortBy(
      day.takes.all(),
      ({ rolledAt }) => rolledAt,
      ({ id }) => id,
    ).slice(-2),
    number,
  )?.id,
});
const gone = (facts, ids) => ids.every((id) => facts.all().some(({ cancels }) => cancels?.includes(id)));
const grew =
  (rows) =>
  (day, { id, minutes }, _, before) =>
    day[rows].get(id).extraMinutes === before[rows].get(id).extraMinutes + minutes;

/** Each action, as `[how often, its arguments, what must be true once it is applied]`. */
export const TAPS = {
  'block.start': [
    5,
    block,
    (day, { id }, at) => day.blocks.get(id).actualStart && !(day.blocks.get(id).actualEnd < at),
  ],
  'block.end': [3, block, (day, { id }) => day.blocks.get(id).actualEnd && !day.blocks.get(id).endInferred],
  'block.extend': [1, (seen) => ({ ...block(seen), minutes: 10 }), grew('blocks')],
  'block.moveUp': [
    1,
    ({ day, number }) => ({ id: nth(workBlocks(day).slice(-2), number).id }),
    (day, { id }, _, before) => day.blocks.get(id).order < before.blocks.get(id).order,
  ],
  'shot.start': [4, shot, (day, { id }) => day.shots.get(id).firstStartedAt],
  'shot.finish': [3, shot, (day, { id }, at) => day.shots.get(id).status === 'done' && day.shots.get(id).doneAt <= at],
  'shot.moveOn': [
    3,
    (seen) => ({ ...shot(seen), nextId: shot({ ...seen, number: seen.number + 1 }).id }),
    (day, { id }) => day.shots.get(id).status === 'done',
  ],
  'shot.reopen': [
    2,
    anyShot,
    (day, { id, tickIds }) => gone(day.ticks, tickIds) && ['todo', 'done'].includes(day.shots.get(id).status),
  ],
  'shot.drop': [1, shot, (day, { id }) => day.shots.get(id).status === 'dropped'],
  'shot.extend': [3, (seen) => ({ ...shot(seen), minutes: seen.number % 4 ? 5 : -2 }), grew('shots')],
  'shot.carryOver': [
    3,
    (seen) => ({ ...shot(seen), toShootId: nth(seen.later, seen.number).id }),
    (day, { id, toShootId }) => day.shots.get(id).carriedToShootId === toShootId,
  ],
  'shot.bringBack': [1, anyShot, (day, { id }) => day.shots.get(id).status === 'todo'],
  'shot.assign': [
    1,
    (seen) => ({ ...shot(seen), shooterId: MEMBERS.shooterB.id }),
    (day, { id, shooterId }) => day.shots.get(id).shooterId === shooterId,
  ],
  'take.roll': [
    6,
    (seen) => ({ id: seen.newId(), shotId: shot(seen).id }),
    (day, { id }, at) => day.takes.get(id).rolledAt === at,
  ],
  'take.cut': [5, take, (day, { id }) => day.takes.get(id).cutAt && !day.takes.get(id).cutEstimated],
  'take.approve': [4, take, (day, { id }) => day.takes.get(id).approved],
  'take.mark': [
    3,
    (seen) => ({ ...take(seen), mark: 'no_good' }),
    (day, { id }) => day.takes.get(id).mark && !day.takes.get(id).approved,
  ],
  'booking.checkIn': [
    3,
    person,
    (day, { id }, at) => day.bookings.get(id).checkedInAt <= at && !day.bookings.get(id).absent,
  ],
  'booking.cancelCheckIn': [1, person, (day, { checkInIds }) => gone(day.checkIns, checkInIds)],
  'booking.checkOut': [
    1,
    (seen) => ({ ids: [person(seen).id] }),
    (day, { ids }) => day.bookings.get(ids[0]).checkedOutAt,
  ],
  // What these two do depends on the action that they name, so `hadEffect` checks them.
  undo: [10, ({ done, number }) => ({ actionId: nth(done.slice(-4), number) })],
  retime: [
    2,
    ({ done, number, now }) => ({
      actionId: nth(done.slice(-2), number),
      to: toIso(now - 60_000 * (1 + (number % 9))),
    }),
  ],
};

export const WEIGHTED_TAPS = Object.entries(TAPS).flatMap(([type, [weight]]) => Array(weight).fill(type));

/** `earlier` is the server's trace of the action that an undo or a corrected time names. */
export function hadEffect({ type, args, at }, before, day, earlier) {
  if (!earlier) return Boolean(TAPS[type][2](day, args, at, before));
  const own = earlier.changes.filter(({ scope, derived }) => scope === day.shoot.id && !derived?.includes('id'));
  if (type === 'retime')
    return own.some(({ collection, id }) => Object.values(day[collection].get(id)).includes(args.to));
  return own.every(({ collection, id, before: was, derived = [] }) => {
    const record = day[collection].get(id);
    if (!was || was.removed) return !record;
    // A shot or take whose block has ended since comes back stopped at that end.
    const end = day.blocks.get((day.shots.get(record.shotId) ?? record).blockId)?.actualEnd;
    if (end && ((was.status === 'rolling' && record.status === 'todo') || record.cutAt === end)) return true;
    // Minutes add up, and another person's tick keeps a shot done.
    const merges = (field) =>
      /^(extraMinutes|breakMinutes|lateExtensions)$/.test(field) || derived.includes(field) || record.status === 'done';
    return Object.entries(was).every(
      ([field, value]) => merges(field) || JSON.stringify(record[field] ?? null) === JSON.stringify(value),
    );
  });
}
