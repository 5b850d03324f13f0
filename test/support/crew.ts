import {
  expenseCategories,
  onSet,
  openTake,
  orderedBookings,
  orderedShots,
  Refusal,
  sortBy,
  step,
  workBlocks,
} from '@shootday/core';
import { upTo } from './up-to';

/** A day for simulated crews. Each device alone extends its own tally block, so a lost or doubled action shows there. */
export function busyDay(devices, heading = {}) {
  const scene = (number) => [
    `${10 + number}:00`,
    60,
    `Scene ${number}`,
    { shots: [...'ABC'].map((letter) => [number + letter, 20]) },
  ];
  const tally = (device) => ['16:00', 0, `Tally ${device}`, { type: 'setup' }];
  return {
    ...heading,
    blocks: [...upTo(3).map(scene), ...upTo(devices).map(tally)],
    people: upTo(5).map((number) => [`Person ${number}`]),
  };
}

export const tallyOf = (day, device) => day.blocks.where('sceneLabel', `Tally ${device}`)[0];

const nth = (list, number) => list[number % list.length]?.id;
const shot = (day, number) => nth(orderedShots(day), number);
const take = (day, number) =>
  nth(
    sortBy(day.takes.all(), ({ rolledAt }) => rolledAt),
    number,
  );

/** What a person might tap, given the day that they see and a number to choose by. */
export const MOVES = {
  tally: ({ day, device }) => ['block.extend', { id: tallyOf(day, device).id, minutes: 1 }],
  start: ({ day, number }) => ['block.start', { id: nth(workBlocks(day), number) }],
  end: ({ day, number }) => ['block.end', { id: onSet(day).block?.id ?? nth(workBlocks(day), number) }],
  roll: ({ day, number, id }) => ['take.roll', { id, shotId: shot(day, number) }],
  cut: ({ day, number }) => ['take.cut', { id: openTake(day)?.id ?? take(day, number) }],
  approve: ({ day, number }) => ['take.approve', { id: take(day, number) }],
  finish: ({ day, number }) => ['shot.finish', { id: shot(day, number) }],
  reopen: ({ day, number }) => ['shot.reopen', { id: shot(day, number) }],
  extend: ({ day, number }) => ['shot.extend', { id: shot(day, number), minutes: 5 }],
  describe: ({ day, number }) => ['shot.edit', { id: shot(day, number % 2), set: { description: `Idea ${number}` } }],
  add: ({ day, number, id }) => [
    'shot.add',
    { id, label: `X${number}`, blockId: day.blocks.where('sceneLabel', `Scene ${number % 3}`)[0]?.id },
  ],
  drop: ({ day, number }) => ['shot.drop', { id: shot(day, number) }],
  remove: ({ day, number }) => ['shot.remove', { id: shot(day, number) }],
  carry: ({ day, number, tomorrow }) => ['shot.carryOver', { id: shot(day, number), toShootId: tomorrow }],
  moveScene: ({ day, number, tomorrow }) => [
    'plan.moveScenes',
    { ids: [nth(day.blocks.where('type', 'scene'), number)], toShootId: tomorrow },
  ],
  flag: ({ day, number }) => ['take.flag', { id: take(day, number), flag: 'pickup', on: number % 3 > 0 }],
  clip({ day, number, id }) {
    // Real clips come by the card. Added singly, each has the whole day matched again, so a long run keeps few.
    if (day.clips.size >= 20) return ['clip.removeMany', { ids: day.clips.all().map((clip) => clip.id) }];
    const startedAt = day.takes.get(take(day, number))?.rolledAt;
    return ['clip.addMany', { clips: [{ id, name: `A001C${number % 50}`, camera: 'A', startedAt, seconds: 5 }] }];
  },
  spend: ({ project, id }) => [
    'expense.add',
    { id, categoryId: Object.keys(expenseCategories(project))[0], amount: 100 },
  ],
  checkIn: ({ day, number }) => ['booking.checkIn', { id: nth(orderedBookings(day), number) }],
  cancelCheckIn: ({ day, number }) => ['booking.cancelCheckIn', { id: nth(orderedBookings(day), number) }],
  unbook: ({ day, number }) => ['booking.remove', { id: nth(orderedBookings(day), number) }],
};

/** A refusal on the device itself is shown at once, and queues nothing. */
export function unlessRefused(error) {
  if (!(error instanceof Refusal)) throw error;
}

export function makeMove(client, shootId, move, choice) {
  const day = client.day(shootId);
  const [type, args] = MOVES[move]({
    ...choice,
    day,
    project: client.project(day.shoot.projectId),
    id: client.newId(),
  });
  return client.dispatch(step(type, args, shootId)).catch(unlessRefused);
}

/** A day's records in a form that can be compared. */
export function recordsOf(day) {
  return Object.fromEntries(
    ['shoots', 'blocks', 'shots', 'takes', 'bookings', 'clips'].map((name) => [
      name,
      sortBy(day[name].all(), ({ id }) => id),
    ]),
  );
}
