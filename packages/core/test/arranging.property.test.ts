import {
  arrange,
  arrangementStep,
  callFollows,
  dayOutOfDays,
  deriveId,
  problemOf,
  projectScope,
  step,
  stripboard,
  sum,
} from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ordersOf } from '../../../test/support/orders-of';
import { rehearse } from '../../../test/support/rehearsal';
import { upTo } from '../../../test/support/up-to';

const DATES = ['2026-10-12', '2026-10-13', '2026-10-16'];
const MINORS_MINUTES = 150;
const MAKE_UP_MINUTES = 60;
const id = (...parts) => deriveId('arranging', ...parts);
const any = (...values) => fc.noBias(fc.constantFrom(...values));
const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });
const resource = fc.record({ rate: any(100, 300, 700), away: any(-1, -1, -1, 0, 1, 2) });

const films = fc.record({
  priced: any(true, true, false),
  dropDays: any(undefined, 2),
  days: exactly(3, fc.record({ call: any(7, 7, 15, 17), hours: any(3, 4, 6), sent: fc.boolean() })),
  cast: exactly(3, resource),
  places: exactly(2, resource),
  scenes: exactly(
    6,
    fc.record({
      minutes: any(30, 60, 90, 120),
      cast: fc.subarray([0, 1, 2]),
      place: any(0, 0, 1),
      light: any('INT', 'INT', 'DAY', 'NIGHT'),
      day: any(-1, 0, 1, 2),
      pinned: any(false, false, false, true),
    }),
  ),
});

/** The first actor is a minor. */
function build({ priced, dropDays, days, cast, places, scenes }) {
  const rehearsal = rehearse();
  const own = (field, { rate, away }) => ({
    [field]: priced ? rate : undefined,
    unavailable: DATES.slice(away, away + 1),
  });
  const at = (day, hour) => `${DATES[day]}T${String(hour).padStart(2, '0')}:00:00Z`;
  const ageBands = [{ fromAge: 0, onSiteMinutes: MINORS_MINUTES, earliest: '05:00', latest: '23:30' }];
  const actions = [
    step('project.add', { id: id(), name: 'Film' }),
    step('project.editDetails', { id: id(), set: { dropDays, timeZone: 'UTC' } }),
    ...places.map((place, n) =>
      step('projectLocation.add', { id: id('place', n), name: `Place ${n}`, ...own('dayFee', place) }),
    ),
    ...cast.flatMap((actor, n) => [
      step('person.add', {
        id: id('actor', n),
        name: `Actor ${n}`,
        age: n === 0 ? 9 : undefined,
        ...own('dayRate', actor),
      }),
      step('character.add', { id: id('part', n), name: `Part ${n}`, personId: id('actor', n) }),
    ]),
    step('person.add', { id: id('crew'), name: 'Gus', email: 'gus@example.test', everyDay: true }),
    step('project.addDays', {
      days: days.map(({ call, hours }, n) => ({
        id: id('day', n),
        date: DATES[n],
        callTime: at(n, call),
        wrapTime: at(n, call + hours),
      })),
    }),
    ...scenes.flatMap(({ minutes, cast: parts, place, light, day, pinned }, n) => [
      step('scene.add', {
        id: id('scene', n),
        number: `${n}`,
        minutes,
        pinned,
        characterIds: parts.map((part) => id('part', part)),
        locationId: id('place', place),
        setting: light === 'INT' ? 'INT' : 'EXT',
        timeOfDay: light,
      }),
      ...(day < 0 ? [] : [step('scene.move', { id: id('scene', n), toShootId: id('day', day) })]),
    ]),
    ...days.flatMap(({ sent }, n) => [
      step('deadlines.edit', { id: id('day', n), set: { ageBands, minorMealMinutes: MAKE_UP_MINUTES } }, id('day', n)),
      ...(sent ? [step('callsheet.send', {}, id('day', n))] : []),
    ]),
  ];
  rehearsal.act('batch', { actions }, { scope: projectScope(id()) });
  return rehearsal;
}

// A second, naive reading of the rules. The sun is up from 06:00 to 19:00, and the crew call takes half an hour.

const SUNSET = 19 * 60;

/** `onSet` is when the minor is due there, if their call has gone out. Scenes that were only moved to a day run end to end. */
function overrunIn(order, { call, hours }, onSet, isLaidOut) {
  let [free, overrun] = [60 * call + 30, 0];
  const withMinor = [];
  for (const [n, { minutes, place, light, cast }] of order.entries()) {
    if (isLaidOut && n > 0 && order[n - 1].place !== place) free += 60;
    if (isLaidOut)
      free = Math.max(free, light === 'NIGHT' && call + hours > 19 ? SUNSET : 0, cast.includes(0) ? (onSet ?? 0) : 0);
    const lit = Math.max(0, Math.min(minutes, SUNSET - free));
    overrun += { INT: 0, DAY: minutes - lit, NIGHT: lit }[light];
    if (cast.includes(0)) withMinor.push(free, free + minutes);
    free += minutes;
  }
  const due = onSet ?? withMinor[0];
  const minors = [due - withMinor[0], withMinor.at(-1) - Math.min(23.5 * 60, due + MINORS_MINUTES)];
  return (
    overrun + sum([...minors.map((over) => 1000 * over), free - 60 * (call + hours)], (over) => Math.max(0, over || 0))
  );
}

/** For a day and some scenes, the least overrun of all their orders. */
function leastOverruns({ days, scenes }, rehearsal) {
  const known = new Map();
  const onSet = days.map((_, n) => {
    const { day } = rehearsal.open(id('day', n));
    const [booking] = day.bookings.where('personId', id('actor', 0));
    return booking && !callFollows(day, booking)
      ? (Date.parse(booking.onSetTime) - Date.parse(DATES[n])) / 60_000
      : undefined;
  });
  function least(some, n) {
    const stands = scenes.every((scene) => some.includes(scene) === (scene.day === n));
    const laidOut = ordersOf(some).map((order) => overrunIn(order, days[n], onSet[n], true));
    return Math.min(...laidOut, ...(stands ? [overrunIn(some, days[n], onSet[n], false)] : []));
  }
  return (some, n) => {
    const key = [n, ...some.map((scene) => scenes.indexOf(scene))].join();
    return known.get(key) ?? known.set(key, least(some, n)).get(key);
  };
}

function judge({ priced, dropDays = 99, days, cast, places, scenes, leastOverrun }, dayOf) {
  const isFixed = ({ pinned, day }) => pinned && day >= 0;
  const onDay = days.map((_, day) => scenes.filter((_, n) => dayOf[n] === day));
  const minutesOf = (some) => sum(some, ({ minutes }) => minutes);
  const placesOf = (some) => [...new Set(some.map(({ place }) => place))];
  const movesOf = (some) => Math.max(0, placesOf(some).length - 1);
  function excess(some, { call, hours }) {
    const daylight = 60 * (Math.min(19, call + hours) - call);
    return [
      minutesOf(some) + 60 * movesOf(some) - (60 * hours - 30),
      minutesOf(some.filter(({ light }) => light === 'DAY')) - daylight,
      minutesOf(some.filter(({ light }) => light === 'NIGHT')) - (60 * hours - daylight),
      minutesOf(some.filter((scene) => scene.cast.includes(0))) - MINORS_MINUTES,
    ]
      .map((over) => Math.max(0, over))
      .join();
  }
  const allowed =
    days.every((day, n) => excess(onDay[n], day) === excess(onDay[n].filter(isFixed), day)) &&
    days.every((_, n) => leastOverrun(onDay[n], n) <= leastOverrun(onDay[n].filter(isFixed), n)) &&
    scenes.every((scene, n) =>
      isFixed(scene)
        ? dayOf[n] === scene.day
        : dayOf[n] < 0 ||
          [places[scene.place], ...scene.cast.map((who) => cast[who])].every(({ away }) => away !== dayOf[n]),
    );
  if (!allowed) return undefined;

  const works = (who, day, where = dayOf) => scenes.some((scene, n) => where[n] === day && scene.cast.includes(who));
  const paid = (who) =>
    upTo(3).filter((day) => works(who, day) || (works(who, 0) && works(who, 2) && dropDays > 3)).length;
  const rateOf = ({ rate }) => (priced ? rate : 1);
  const cost =
    sum(upTo(3), (who) => paid(who) * rateOf(cast[who])) +
    sum(onDay.flatMap(placesOf), (place) => rateOf(places[place]));
  const unplaced = minutesOf(scenes.filter((_, n) => dayOf[n] < 0));
  const before = scenes.map(({ day }) => day);
  const told = upTo(3).filter((who) =>
    days.some(({ sent }, day) => sent && works(who, day) !== works(who, day, before)),
  );
  return {
    cost: [unplaced, cost, sum(onDay, movesOf), sum(onDay, (some) => minutesOf(some) ** 2)],
    change: [unplaced, told.length, before.filter((day, n) => day >= 0 && day !== dayOf[n]).length, cost],
  };
}

const byRank = (a, b) => a.map((figure, n) => figure - b[n]).find(Boolean) ?? 0;

test('each plan is the best of every arrangement there is, and applying it gives what it said', async () => {
  const property = fc.asyncProperty(films, any('cost', 'change'), async (given, aim) => {
    const rehearsal = build(given);
    const film = { ...given, leastOverrun: leastOverruns(given, rehearsal) };
    const first = rehearsal.open(id('day', 0));
    const plan = await arrange(problemOf(first.project, stripboard(first.project, 0), 0), aim);
    const dayOf = ({ days }) =>
      upTo(6).map((n) => days.findIndex(({ strips }) => strips.some(({ scene }) => scene.number === `${n}`)));
    const every = upTo(4 ** 6).map(
      (code) =>
        judge(
          film,
          upTo(6).map((n) => ((code >> (2 * n)) & 3) - 1),
        )?.[aim],
    );
    expect(judge(film, dayOf(plan))?.[aim]).toEqual(every.filter(Boolean).sort(byRank)[0]);

    rehearsal.act('batch', arrangementStep(id(), plan).args);
    const board = stripboard(first.project, 0);
    expect(dayOf(board)).toEqual(dayOf(plan));
    const fees = board.days.flatMap(({ strips }) => [
      ...new Set(strips.map(({ scene }) => first.project.projectLocations.get(scene.locationId))),
    ]);
    if (film.priced)
      expect(sum(dayOutOfDays(first.project).cast, ({ cost }) => cost) + sum(fees, ({ dayFee }) => dayFee)).toBe(
        plan.figures.cost,
      );
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 21),
    numRuns: Number(process.env.SIMULATIONS ?? 40),
    endOnFailure: true,
  });
});
