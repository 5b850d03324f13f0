import {
  arrange,
  arrangementStep,
  arrangementText,
  daylight,
  daysLater,
  deriveId,
  isDueOnSetLate,
  lateCallWarning,
  outlook,
  placeOf,
  planWarnings,
  problemOf,
  projectDayName,
  projectScope,
  sceneIdsOf,
  step,
  stripboard,
} from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ordersOf } from '../../../test/support/orders-of';
import { rehearse } from '../../../test/support/rehearsal';

// London, Bristol and Edinburgh, whose sunsets are up to 40 minutes apart.
const PINS = [
  { lat: 51.5, lng: -0.1 },
  { lat: 51.5, lng: -2.6 },
  { lat: 55.9, lng: -3.2 },
];
const AGES = [1, 7, 15, undefined];
const EARLY_CALL = 'may not start before';
const BACKGROUND_CHILD = 4;
const id = (...parts) => deriveId('arranging times', ...parts);
const any = (...values) => fc.noBias(fc.constantFrom(...values));
const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });

const films = fc.record({
  firstDate: any('2026-12-14', '2027-06-14'),
  timeZone: any('Europe/London', 'UTC'),
  places: any(2, 3),
  lunch: any(true, true, false),
  days: exactly(
    3,
    fc.record({
      call: any(5, 7, 7, 11, 14),
      hours: any(8, 11, 13),
      block: any(undefined, undefined, 'fixed', 'travel', 'setup'),
      setTime: any(undefined, undefined, 'fixed scene', 'must end', 'hard out', 'visiting child'),
      sent: any(false, false, true),
    }),
  ),
  scenes: exactly(
    9,
    fc.record({
      minutes: any(30, 60, 120, 180),
      cast: any([], [3], [3], [0], [1, 3], [2], [1, 2]),
      background: any(false, false, false, false, true),
      place: any(0, 0, 1, 2),
      light: any('INT', 'INT', 'WINDOW', 'DAY', 'DAY', 'NIGHT', 'NIGHT', 'DAWN', 'DUSK'),
      day: any(-1, -1, 0, 1, 2),
      pinned: any(false, false, false, true),
    }),
  ),
});

function build({ firstDate, timeZone, places, lunch, days, scenes }) {
  const rehearsal = rehearse();
  const at = (day, hour) => new Date(Date.parse(daysLater(firstDate, day)) + hour * 3_600_000).toISOString();
  const blockOn = (n, kind, call) => ({
    id: id('block', n),
    plannedStart: at(n, call + 7),
    plannedMinutes: 40,
    ...(kind === 'fixed' ? { type: 'setup', fixed: true } : { type: kind }),
  });
  const actions = [
    step('project.add', { id: id(), name: 'Film' }),
    step('project.editDetails', { id: id(), set: { timeZone } }),
    ...PINS.map((pin, n) => step('projectLocation.add', { id: id('place', n), name: `Place ${n}`, ...pin })),
    ...AGES.flatMap((age, n) => [
      step('person.add', { id: id('actor', n), name: `Actor ${n}`, age, kind: 'cast', email: `a${n}@example.test` }),
      step('character.add', { id: id('part', n), name: `Part ${n}`, personId: id('actor', n) }),
    ]),
    step('person.add', { id: id('actor', BACKGROUND_CHILD), name: 'Pupil', age: 5, kind: 'background' }),
    step('person.add', { id: id('crew'), name: 'Gus', email: 'gus@example.test', everyDay: true }),
    step('project.addDays', {
      lunch,
      days: days.map(({ call, hours }, n) => ({
        id: id('day', n),
        date: daysLater(firstDate, n),
        callTime: at(n, call),
        wrapTime: at(n, call + hours),
      })),
    }),
    ...scenes.flatMap(({ minutes, cast, background, place, light, day, pinned }, n) => [
      step('scene.add', {
        id: id('scene', n),
        number: `${n}`,
        minutes,
        pinned,
        characterIds: cast.map((part) => id('part', part)),
        extraIds: background ? [id('actor', BACKGROUND_CHILD)] : undefined,
        locationId: id('place', place % places),
        setting: light === 'INT' || light === 'WINDOW' ? 'INT' : 'EXT',
        timeOfDay: light,
        endsBySunset: light === 'WINDOW',
      }),
      ...(day < 0 ? [] : [step('scene.move', { id: id('scene', n), toShootId: id('day', day) })]),
    ]),
    ...days.flatMap(({ block, call, sent }, n) => [
      ...(block ? [step('block.add', blockOn(n, block, call), id('day', n))] : []),
      ...(sent ? [step('callsheet.send', {}, id('day', n))] : []),
    ]),
  ];
  rehearsal.act('batch', { actions }, { scope: projectScope(id()) });
  const shoots = days.map((_, n) => rehearsal.open(id('day', n)));
  for (const [n, { setTime, call }] of days.entries()) addSetTime(shoots[n], setTime, (hours) => at(n, call + hours));
  return { rehearsal, shoots };
}

function addSetTime(shoot, kind, after) {
  const scene = shoot.day.blocks.all().find(({ sceneId }) => sceneId);
  const [adult] = shoot.day.bookings.where('personId', id('actor', 3));
  if (kind === 'fixed scene' && scene)
    shoot.act('block.edit', { id: scene.id, set: { fixed: true, plannedStart: after(3) } });
  if (kind === 'must end' && scene) shoot.act('block.edit', { id: scene.id, set: { mustEndBy: after(4) } });
  if (kind === 'hard out' && adult) shoot.act('booking.edit', { id: adult.id, set: { hardOut: after(5) } });
  if (kind === 'visiting child')
    shoot.act('booking.add', {
      id: id('visitor', shoot.id),
      personName: `Visitor ${after(0)}`,
      age: 8,
      callTime: after(2),
    });
}

/** What the day's own deadlines and warnings say, and any exterior that is out of its light. */
function faultsOf({ day }) {
  const ahead = outlook({ day, now: 0 });
  const unlit = ahead.timing.slots.filter(({ block, start, end }) => {
    if (block.setting !== 'EXT') return false;
    const { sunrise, sunset } = daylight(day, placeOf(day, block));
    const lit = [0, 86_400_000].map((shift) => Math.min(end, sunset + shift) - Math.max(start, sunrise + shift));
    return block.timeOfDay === 'NIGHT' ? Math.max(...lit) > 0 : Math.max(...lit) < end - start;
  });
  return [
    ...ahead.atRisk.flatMap(({ deadline: { kind, name } }) => (kind === 'meal' ? [] : `${kind}: ${name}`)),
    ...planWarnings(day, ahead, String).filter((warning) => warning.includes(EARLY_CALL)),
    ...day.bookings
      .all()
      .filter((booking) => booking.age && (lateCallWarning(day, booking) || isDueOnSetLate(day, booking)))
      .map(({ personName }) => `${personName} is called too late`),
    ...unlit.map(({ block }) => `Scene ${block.sceneNumber} is out of its light`),
  ];
}

/** How many meals, rests and adults' calls the day itself warns of. */
function softMissesOf({ day }, next) {
  const { atRisk } = outlook({ day, nextDay: next?.day, now: 0 });
  const isLate = (booking) => !booking.age && (lateCallWarning(day, booking) || isDueOnSetLate(day, booking));
  const deadlines = atRisk.filter(({ deadline: { kind, people } }) => kind === 'rest' || (kind === 'meal' && !people));
  return deadlines.length + day.bookings.all().filter(isLate).length;
}

/** Tries every order through the real action, and takes each back. */
function someOrderIsRight(shoot, sceneIds, first = []) {
  return ordersOf(sceneIds).some((order) => {
    const actions = [...first, step('schedule.orderScenes', { sceneIds: order })];
    const before = shoot.day.blocks.all();
    const { actionId } = shoot.act('batch', { actions });
    const isRight = faultsOf(shoot).length === 0;
    if (shoot.day.blocks.all().some((block) => !before.includes(block))) shoot.act('undo', { actionId });
    return isRight;
  });
}

test('an applied plan keeps to the light, minors’ hours, fixed blocks and wrap, or has said that it cannot', async () => {
  const seen = { named: 0, unplaced: 0, warned: 0 };
  const property = fc.asyncProperty(films, any('cost', 'change'), async (film, aim) => {
    const { rehearsal, shoots } = build(film);
    const plan = await arrange(problemOf(shoots[0].project, stripboard(shoots[0].project, 0), 0), aim);
    const named = arrangementText(plan, 'USD').sections.find(({ title }) => title === 'Cannot be met')?.lines ?? [];
    rehearsal.act('batch', arrangementStep(id(), plan).args);

    for (const [n, { day, strips, starts, warnings }] of plan.days.entries()) {
      if (starts) expect(warnings).toHaveLength(softMissesOf(shoots[n], shoots[n + 1]));
      seen.warned += warnings.length;
      const sceneIds = sceneIdsOf(strips);
      if (named.some((line) => line.startsWith(projectDayName(day)))) {
        seen.named++;
        expect(faultsOf(shoots[n])).not.toEqual([]);
        const isPinned =
          ['fixed scene', 'visiting child'].includes(film.days[n].setTime) ||
          strips.some(({ scene, shootId }) => scene.pinned && shootId);
        const isInSentCall = (fault) => day.sent && fault.includes(EARLY_CALL);
        expect(faultsOf(shoots[n]).filter((fault) => !isPinned && !isInSentCall(fault))).toEqual([]);
        if (sceneIds.length <= 4) expect(someOrderIsRight(shoots[n], sceneIds)).toBe(false);
        continue;
      }
      expect(faultsOf(shoots[n])).toEqual([]);
      for (const { strip } of sceneIds.length <= 2 ? plan.unplaced : []) {
        // A set time goes with the block or the booking, so a scene may fit once the plan has taken that off.
        if (film.days[n].setTime || day.sent) continue;
        seen.unplaced++;
        const move = step('scene.move', { id: strip.scene.id, toShootId: day.id });
        expect(someOrderIsRight(shoots[n], [...sceneIds, strip.scene.id], [move])).toBe(false);
      }
    }
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 21),
    numRuns: Number(process.env.SIMULATIONS ?? 30),
    endOnFailure: true,
  });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
});
