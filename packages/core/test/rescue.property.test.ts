import {
  blockLeeway,
  consequenceOf,
  forecastMinute,
  MINUTE,
  mayLose,
  minutesLater,
  orderedShots,
  outlook,
  RANK_OF,
  remainingWork,
  rescue,
  shotLeeway,
  step,
  sum,
  toIso,
  unfinishedShotsOf,
  unspentMinutes,
  whatIf,
  workBlocks,
} from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unlessRefused } from '../../../test/support/crew';
import { rehearse, situationOf } from '../../../test/support/rehearsal';

const sometimes = (arbitrary) => fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const shots = fc.array(
  fc.record({
    minutes: between(2, 12),
    mustGet: fc.boolean(),
    leeway: sometimes(between(1, 2)),
    extra: sometimes(between(-1, 6)),
  }),
  { maxLength: 2 },
);
const blocks = fc.array(
  fc.record({
    shots,
    lunch: fc.boolean(),
    spare: between(-3, 10),
    gap: sometimes(between(1, 8)),
    fixed: sometimes(fc.boolean()),
    endWithin: sometimes(between(0, 10)),
    leeway: sometimes(between(1, 2)),
    child: fc.boolean(),
    star: fc.boolean(),
  }),
  { minLength: 2, maxLength: 5 },
);
const days = fc.record({
  blocks,
  late: between(0, 25),
  since: between(0, 12),
  begun: fc.constantFrom('planned', 'live', 'block', 'shot', 'break'),
  childMinutes: between(10, 60),
  hardOut: between(10, 70),
  meal: between(5, 40),
  nextMeal: between(5, 30),
  rate: sometimes(between(1, 9)),
  tomorrow: fc.boolean(),
});

/** A small day whose deadlines are all within minutes of breaking. */
function arrange(given) {
  const rehearsal = rehearse();
  const clock = (minutes) => toIso(8 * 60 * MINUTE + minutes * MINUTE).slice(11, 16);
  const instant = (minutes) => minutesLater('2026-10-14T15:00:00Z', minutes);
  let elapsed = 0;
  const planned = given.blocks.map((block, place) => {
    const length = Math.max(3, sum(block.shots, ({ minutes }) => minutes) + block.spare);
    const start = elapsed + (place > 0 ? (block.gap ?? 0) : 0);
    elapsed = start + length;
    const typed = block.shots.map(({ minutes, mustGet, leeway }, index) => [
      `${place}-${index}`,
      minutes,
      { mustGet, shortestMinutes: leeway && minutes - leeway },
    ]);
    const type = block.lunch && typed.length === 0 ? 'lunch' : 'scene';
    return [
      clock(start),
      length,
      `Block ${place}`,
      {
        type,
        shots: typed,
        fixed: block.fixed,
        shortestMinutes: block.leeway && length - block.leeway,
        mustEndBy: block.endWithin === undefined ? undefined : instant(elapsed + block.endWithin),
      },
    ];
  });
  const shoot = rehearsal.plan({
    wrap: clock(elapsed + 3),
    blocks: planned,
    people: [
      ['child', '08:00', { age: 7 }],
      ['star', '08:00', { hardOut: instant(given.hardOut) }],
    ],
  });
  for (const name of ['child', 'star']) {
    shoot.act('booking.edit', {
      id: shoot.person(name).id,
      set: {
        blockIds: workBlocks(shoot.day)
          .filter((_, place) => given.blocks[place][name])
          .map(({ id }) => id),
      },
    });
  }
  const ageBands = [{ fromAge: 0, onSiteMinutes: given.childMinutes, earliest: '05:00', latest: '22:00' }];
  shoot.act('deadlines.edit', {
    id: shoot.id,
    set: {
      ageBands,
      minorMealMinutes: 0,
      firstMealMinutes: given.meal,
      nextMealMinutes: given.nextMeal,
      mealRate: given.rate,
      mealPeriodMinutes: 7,
      overtimeRate: given.rate && 10,
      overtimePeriodMinutes: 4,
    },
  });
  for (const [place, block] of given.blocks.entries()) {
    for (const [index, { extra }] of block.shots.entries())
      if (extra) shoot.act('shot.extend', { id: shoot.shot(`${place}-${index}`).id, minutes: extra });
  }

  const at = clock(given.late);
  const [firstShot] = orderedShots(shoot.day);
  if (given.begun === 'live') shoot.act('booking.checkIn', shoot.person('star'), { at });
  if (given.begun === 'block') shoot.act('block.start', shoot.block('Block 0'), { at });
  if (given.begun === 'shot' && firstShot) shoot.act('shot.start', firstShot, { at });
  if (given.begun === 'break') {
    shoot.act('booking.checkIn', shoot.person('child'), { at: '08:00' });
    shoot.act('block.start', shoot.block('Block 0'), { at: '08:00' });
    shoot.act('block.start', shoot.block('Block 1'), { at });
  }
  const next = given.tomorrow ? rehearsal.plan({ date: '2026-10-15', blocks: [['08:00', 60, 'Tomorrow']] }) : undefined;
  return { shoot, look: () => situationOf(rehearsal, shoot, clock(given.late + given.since), next) };
}

/** A plan's place in the ranking, from the day that really follows it. */
function rankOf(situation, args) {
  const { prospects, cost } = outlook(whatIf(situation, step('shoot.rescue', args)));
  const over = (rank) =>
    sum(
      prospects.filter(({ deadline }) => RANK_OF[deadline.kind] === rank),
      ({ minutesOver }) => minutesOver,
    );
  const order = remainingWork(situation.day)
    .blocks.flatMap(({ id }) => unfinishedShotsOf(situation.day, id))
    .map(({ id }) => id);
  return [
    over('minor'),
    over('hard'),
    cost,
    over('soft'),
    args.loseShotIds.length,
    sum([...args.shotTrims, ...args.blockTrims], ({ minutes }) => minutes),
    sum(args.loseShotIds, (id) => order.length - order.indexOf(id)),
  ];
}

function everyPlan({ day, nextDay, now }) {
  const minute = forecastMinute(day, now);
  const trims = (list, id, most) =>
    Array.from({ length: Math.max(0, most) }, (_, index) => [list, { id, minutes: index + 1 }]);
  const choices = [
    ...orderedShots(day).map((shot) => [
      ...(mayLose(day, shot) ? [['loseShotIds', shot.id]] : []),
      ...trims('shotTrims', shot.id, Math.min(shotLeeway(day, shot), unspentMinutes(shot, minute))),
    ]),
    ...outlook({ day, now }).timing.slots.map(({ block, end }) =>
      trims(
        'blockTrims',
        block.id,
        Math.min(blockLeeway(day, block), block.actualStart ? (end - minute) / MINUTE : 99),
      ),
    ),
  ];
  const nothing = { loseShotIds: [], shotTrims: [], blockTrims: [], toShootId: nextDay?.shoot.id };
  return choices.reduce(
    (plans, options) =>
      plans.flatMap((plan) => [plan, ...options.map(([list, cut]) => ({ ...plan, [list]: [...plan[list], cut] }))]),
    [nothing],
  );
}

const byRank = (a, b) => a.map((value, index) => value - b[index]).find(Boolean) ?? 0;
const numRuns = Number(process.env.SIMULATIONS ?? 250);

test('the first plan is the best of every plan there is', () => {
  let rescued = 0;
  fc.assert(
    fc.property(days, (given) => {
      const situation = arrange(given).look();
      const all = everyPlan(situation);
      fc.pre(all.length <= 300 && outlook(situation).atRisk.length > 0);
      const { plans } = rescue(situation);
      const ranks = plans.map((plan) => rankOf(situation, plan.step.args));
      expect(ranks[0] ?? rankOf(situation, all[0])).toEqual(all.map((args) => rankOf(situation, args)).sort(byRank)[0]);
      expect(ranks).toEqual([...ranks].sort(byRank));
      expect(new Set(plans.map((plan) => String(plan.step.args.loseShotIds))).size).toBe(plans.length);
      if (plans.length > 1) rescued += 1;
    }),
    { seed: 1140, numRuns },
  );
  expect(rescued).toBeGreaterThan(numRuns / 5);
});

test('a preview is the day after the tap', () => {
  fc.assert(
    fc.property(days, fc.nat(), fc.nat(), (given, which, what) => {
      const { shoot, look } = arrange(given);
      const situation = look();
      const [shot, block] = [orderedShots(shoot.day), workBlocks(shoot.day)].map(
        (list) => list[which % list.length]?.id,
      );
      const taps = [
        step('shot.extend', { id: shot, minutes: 5 }),
        step('block.extend', { id: block, minutes: 10 }),
        step('shot.carryOver', { id: shot, toShootId: situation.nextDay?.shoot.id }),
        step('block.moveUp', { id: block }),
        ...rescue(situation).plans.map((plan) => plan.step),
      ];
      const tap = taps[what % taps.length];
      const before = outlook(situation);
      const preview = consequenceOf(situation, tap);
      expect(outlook(look())).toEqual(before);
      try {
        shoot.act(tap.type, tap.args, { at: toIso(situation.now) });
      } catch (error) {
        unlessRefused(error);
        return preview === undefined;
      }
      expect(preview.outlook).toEqual(outlook(look()));
    }),
    { seed: 1140, numRuns },
  );
});
