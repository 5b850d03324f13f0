import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { blockTitle, clockIn, deriveId, instantAt, nextInstantAt, step } from '@shootday/core';
import { importSteps, readFile } from '@shootday/formats';

export const LOS_ANGELES = 'America/Los_Angeles';
export const COMPANY = { name: 'Kite String Pictures', timeZone: LOS_ANGELES, currency: 'USD', paper: 'letter' };

const member = (key, name, role = key) => [
  key,
  { id: deriveId('member', key), name, role, email: `${key.toLowerCase()}@example.test` },
];
export const MEMBERS = Object.fromEntries([
  member('owner', 'Odile Marsh'),
  member('producer', 'Priya Raman'),
  member('ad', 'Zoë Müller'),
  member('secondAd', 'Sam Okafor', 'ad'),
  member('shooterA', 'Ada Quill', 'shooter'),
  member('shooterB', 'Ben Tarrow', 'shooter'),
  member('shooterC', 'Cleo Vance', 'shooter'),
]);

export function workspaceSteps(id) {
  return [
    step('workspace.create', { ...COMPANY, id }),
    ...Object.values(MEMBERS).map((fields) => step('member.add', fields)),
  ];
}

export const referenceFile = (name) => `apps/cli/dev/samples/commercial/${name}.csv`;

/** The sample commercial as planned: 60 people, call 07:00, wrap 18:30. */
export const REFERENCE_DAY = {
  title: 'Morning Kite',
  wrap: '18:30',
  dayNumber: 1,
  dayCount: 2,
  files: { locations: 'locations', schedule: 'schedule', shots: 'shots', crew: 'crew' },
};
export const SECOND_DAY = {
  title: 'Morning Kite, day 2',
  date: '2026-10-15',
  wrap: '17:30',
  dayNumber: 2,
  dayCount: 2,
  files: { locations: 'locations', schedule: 'day-2-schedule', shots: 'day-2-shots' },
};

/** The reference day's rates, and its last scene's need of the light. */
export function referenceDeadlines(day) {
  return [
    step('deadlines.edit', { id: day.shoot.id, set: { mealRate: 2500, mealHeads: 40, overtimeRate: 90_000 } }),
    step('block.edit', { id: named(day).block('Golden hour').id, set: { endsBySunset: true } }),
  ];
}

/** Three hour-long blocks that end at wrap. */
export const THREE_BLOCKS = {
  wrap: '12:00',
  blocks: [
    [
      '09:00',
      60,
      'Kitchen',
      {
        shots: [
          ['1A', 10],
          ['1B', 20],
          ['1C', 30],
        ],
      },
    ],
    ['10:00', 60, 'Garden', { shots: [['2A', 60]] }],
    ['11:00', 60, 'Street', { shots: [['3A', 60]] }],
  ],
};

/**
 * A shoot from a short description. Blocks are `[start, minutes, title, fields]`, with shots as
 * `[label, minutes, fields]`, and people are `[name, call, fields]`. `steps` takes a way to read the day so far.
 */
export function describeShoot({
  blocks = [],
  people = [],
  locations = [],
  files = {},
  wrap = '18:00',
  id = randomUUID(),
  ...heading
}) {
  const { date = '2026-10-14', timeZone = LOS_ANGELES } = heading;
  const call = blocks[0]?.[0] ?? '07:00';
  // On a night shoot, the small hours belong to the next date.
  const opens = instantAt(date, wrap < call ? '12:00' : '00:00', timeZone);
  const time = (clock) => nextInstantAt(opens, clock, timeZone);

  const typed = [
    step('shoot.create', { title: 'Test shoot', ...heading, date, timeZone, wrapTime: time(wrap) }),
    ...locations.map((location) => step('location.add', { id: deriveId(id, location.name), ...location })),
    ...blocks.flatMap(([start, plannedMinutes, sceneLabel, { shots = [], location, ...fields } = {}], order) => {
      const blockId = deriveId(id, order);
      return [
        step('block.add', {
          id: blockId,
          order,
          plannedStart: time(start),
          plannedMinutes,
          sceneLabel,
          locationId: location && deriveId(id, location),
          ...fields,
        }),
        ...shots.map(([label, minutes, more], index) =>
          step('shot.add', { id: deriveId(blockId, index), blockId, label, plannedMinutes: minutes, ...more }),
        ),
      ];
    }),
    ...people.map(([personName, at = call, fields], index) =>
      step('booking.add', { id: deriveId(id, 'booking', index), personName, callTime: time(at), ...fields }),
    ),
  ];
  const imports = Object.entries(files).map(
    ([kind, name]) =>
      async (day) =>
        importSteps(day, await readFile(readFileSync(referenceFile(name)), kind), { newId: randomUUID }),
  );
  return { id, time, clock: (moment) => clockIn(moment, timeZone), typed, imports };
}

/** Finds a day's records by the names that people call them. */
export function named(day) {
  const find = (rows, nameOf) => (name) => {
    const record = rows.all().find((row) => nameOf(row) === name);
    if (!record) throw new Error(`The day has nothing called ${name}.`);
    return record;
  };
  return {
    block: find(day.blocks, blockTitle),
    shot: find(day.shots, (shot) => shot.label),
    person: find(day.bookings, (booking) => booking.personName),
  };
}
