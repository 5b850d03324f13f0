import {
  COLLECTIONS,
  orderedBookings,
  orderedShots,
  outlook,
  SECOND,
  shootersOf,
  standing,
  toIso,
  toMs,
} from '@shootday/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { unlessRefused } from '../../../test/support/crew';
import { brokenRules, missedByOracle } from '../../../test/support/random-day/oracle';
import { CALL, planDay, plans } from '../../../test/support/random-day/plan';
import { hadEffect, TAPS, WEIGHTED_TAPS } from '../../../test/support/random-day/taps';

const PEOPLE = ['ad', 'secondAd', 'shooterA', 'shooterB'];
const SHOOTERS_TAPS = ['shot.finish', 'shot.reopen', 'undo'];
const numRuns = Number(process.env.SIMULATIONS ?? 80);
const seed = Number(process.env.SEED ?? 1109);

const eventsOf = (types, length) =>
  fc.array(
    fc.noBias(
      fc.record({
        who: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
        type: fc.constantFrom(...types),
        number: fc.nat(999),
        seconds: fc.oneof(fc.nat(60), fc.nat(600)),
      }),
    ),
    { minLength: length, maxLength: length },
  );

function attempt(act) {
  try {
    return act();
  } catch (error) {
    return unlessRefused(error);
  }
}

/** Four phones on one day. `tap` does an event on its phone, unless the phone itself refuses it. */
function crewOn({ shoot, later, newId }) {
  const phones = PEOPLE.map((by) => Object.assign(shoot.phone(by), { done: [] }));
  const crew = {
    phones,
    now: toMs(CALL),
    tap({ who, type: wanted, number }) {
      const phone = phones[who];
      const type = phone.actor.role === 'shooter' ? SHOOTERS_TAPS[number % SHOOTERS_TAPS.length] : wanted;
      const args = TAPS[type][1]({ day: phone.day, done: phone.done, now: crew.now, number, later, newId });
      const outcome = attempt(() => phone.act(type, args, toIso(crew.now)));
      if (outcome) phone.done.push(outcome.actionId);
    },
  };
  return crew;
}

function expectTruth(day, due, now, seen) {
  if (day.shoot.status !== 'live') return;
  const { wrap, missed, lunchRecorded } = missedByOracle(day, due, now);
  const { prospects, timing } = outlook({ day, now });
  const stateOf = (kind) => prospects.find(({ deadline }) => deadline.kind === kind)?.state;
  const { headline } = standing(day, now);
  const lies = [
    timing.wrap < wrap && 'the forecast leaves work out',
    !lunchRecorded && stateOf('meal') === 'met' && 'an unrecorded meal is met',
    ...missed.map(
      (kind) => !['at_risk', 'missed', 'unrecorded'].includes(stateOf(kind)) && `${kind} is ${stateOf(kind)}`,
    ),
    ...missed.map((kind) => headline === 'On time' && !isOver(day, kind) && `on time, though ${kind} is missed`),
  ];
  expect(lies.filter(Boolean)).toEqual([]);
  for (const kind of Object.keys(due)) seen.add(`${kind} ${stateOf(kind)}`);
  seen.add(headline);
}

/** A late meal that has been had, or a minor who has gone, leaves the rest of the day on time. */
const isOver = (day, kind) =>
  ({
    meal: day.blocks.where('type', 'lunch')[0].actualStart,
    minor: day.bookings.where('personName', 'Mia')[0].checkedOutAt,
  })[kind];

function runDay(plan, events, seen = new Set()) {
  const planned = planDay(plan);
  const { shoot, later, due } = planned;
  const crew = crewOn(planned);
  const traces = new Map();
  const removals = [];
  const expectRules = () => expect(brokenRules([shoot, ...later].map(({ day }) => day))).toEqual([]);

  function sync(phone) {
    for (const action of [...phone.queue]) {
      const before = shoot.day;
      const { status, trace, refusal } = phone.sendOne();
      traces.set(action.id, trace);
      seen.add(refusal?.code ?? action.type);
      if (status === 'applied' && !hadEffect(action, before, shoot.day, traces.get(action.args.actionId)))
        throw new Error(`${action.type} was applied without its effect.`);
      expectRules();
    }
    phone.sync();
  }

  /** Tomorrow's planner carries a copy on, removes one, or takes a removal back. */
  function replan(number) {
    const [tomorrow, dayAfter] = later;
    const id = orderedShots(tomorrow.day)[0]?.id;
    if (number % 4 === 0) attempt(() => tomorrow.act('shot.carryOver', { id, toShootId: dayAfter.id }));
    else if (id) removals.push(tomorrow.act('shot.remove', { id }).actionId);
    else attempt(() => tomorrow.act('undo', { actionId: removals.pop() }));
    expectRules();
  }

  for (const event of events) {
    const phone = crew.phones[event.who];
    crew.now += event.seconds * SECOND;
    if (event.type === 'signal') phone.offline = !phone.offline;
    else if (event.type === 'replan') replan(event.number);
    else {
      if (!phone.offline) sync(phone);
      crew.tap(event);
    }
    if (!phone.offline) sync(phone);
    expect(brokenRules([phone.day])).toEqual([]);
    expectTruth(phone.day, due, crew.now, seen);
  }
  for (const phone of crew.phones) sync(phone);
  expectTruth(shoot.day, due, crew.now, seen);
}

// Some days keep to a few kinds of tap, which brings out the rare orders of those.
const MIXES = {
  all: [...WEIGHTED_TAPS, ...Array(6).fill('signal'), ...Array(3).fill('replan')],
  fewUndos: [...WEIGHTED_TAPS.filter((type) => type !== 'undo'), 'undo', 'signal'],
  takes: 'take.roll take.cut take.approve take.approve take.approve take.mark take.mark take.mark undo undo undo'.split(
    ' ',
  ),
  shots: 'shot.start shot.start shot.finish shot.reopen shot.drop shot.extend undo undo undo signal'.split(' '),
  carries: 'shot.carryOver shot.carryOver shot.bringBack shot.finish replan replan undo undo signal'.split(' '),
  blocks: 'block.start block.end block.moveUp shot.moveOn shot.moveOn take.roll take.cut undo signal'.split(' '),
};
const wholeDays = (mixes, seen) =>
  fc.property(plans, fc.oneof(...mixes.map((mix) => eventsOf(mix, 70))), (plan, events) => runDay(plan, events, seen));

test('through whole random days the rules hold, each applied action has its effect, and nothing late reads as met', () => {
  const seen = new Set();
  fc.assert(wholeDays(Object.values(MIXES), seen), { seed, numRuns, endOnFailure: true });
  const states = ['meal', 'minor'].flatMap((kind) =>
    ['ahead', 'at_risk', 'met', 'missed', 'unrecorded'].map((state) => `${kind} ${state}`),
  );
  expect(
    [...Object.keys(TAPS), ...states, 'On time', 'conflict', 'blocked'].filter((wanted) => !seen.has(wanted)),
  ).toEqual([]);
});

test.each([
  ['takes', 'oneOpen', 'one open take'],
  ['takes', 'oneApproved', 'one approved take'],
  ['blocks', 'oneRunning', 'one running block'],
  ['shots', 'oneRunning', 'one running shot'],
  ['blocks', 'startedWhileShooting', 'block has begun', 'all'],
  ['shots', 'lostKeepsOnlyUsedTime', 'a lost shot keeps no unused time'],
  ['shots', 'owedOnce', /owed/, 'carries'],
])('those days go wrong without the rule %s.%s', (collection, name, rule, mix = collection) => {
  const { invariants } = COLLECTIONS[collection];
  const kept = { ...invariants };
  onTestFinished(() => Object.assign(invariants, kept));
  invariants[name] = () => undefined;
  const { errorInstance } = fc.check(wholeDays([MIXES[mix]]), { seed: 1109, numRuns: 100, endOnFailure: true });
  expect(String(errorInstance?.actual)).toMatch(rule);
});

const MERGING = [
  'booking.checkIn',
  'booking.checkIn',
  'booking.cancelCheckIn',
  'shot.finish',
  'shot.reopen',
  'block.extend',
  'undo',
  'undo',
  'retime',
  'sync',
];

test('check-ins, ticks and extensions merge alike in whatever order they arrive', () => {
  function merged(plan, shared, apart, arrivals) {
    const planned = planDay(plan);
    const { shoot } = planned;
    const crew = crewOn(planned);
    for (const event of [...shared, ...apart]) {
      crew.now += (1 + event.seconds) * SECOND;
      if (event.type !== 'sync') crew.tap(event);
      else if (shared.includes(event)) for (const phone of crew.phones.slice(event.who)) phone.sync();
    }
    for (const who of arrivals) if (crew.phones[who].queue.length > 0) crew.phones[who].sendOne();
    for (const phone of crew.phones) phone.sync();
    const { day } = shoot;
    return [
      day.shoot.status,
      orderedBookings(day).map(({ checkedInAt }) => checkedInAt),
      orderedShots(day).map((shot) => [shot.status, shot.doneAt, shootersOf(planned.workspace, day, shot)]),
      day.blocks.all().map(({ extraMinutes }) => extraMinutes),
    ];
  }
  const arrivals = fc.array(fc.noBias(fc.nat(3)), { minLength: 60, maxLength: 60 });
  fc.assert(
    fc.property(plans, eventsOf(MERGING, 15), eventsOf(MERGING, 25), arrivals, (plan, shared, apart, order) => {
      expect(merged(plan, shared, apart, order)).toEqual(merged(plan, shared, apart, []));
    }),
    { seed, numRuns, endOnFailure: true },
  );
});
