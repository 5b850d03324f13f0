import { sum, Tally } from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { upTo } from '../../../test/support/up-to';

const DAYS = upTo(6);
const anyDay = fc.integer({ min: -1, max: 5 });
const schedules = fc.record({
  before: fc.tuple(anyDay, anyDay, anyDay),
  moves: fc.array(fc.tuple(fc.nat(2), anyDay)),
  begun: fc.subarray([0, 1]),
  dropDays: fc.constantFrom(2, 3, Number.POSITIVE_INFINITY),
});

test('after any moves, an actor’s pay and whether their call has changed are as if counted afresh', () => {
  const property = fc.property(schedules, ({ before, moves, begun, dropDays }) => {
    const tally = new Tally({
      days: DAYS.map((n) => ({ day: { sent: n < 3, moves: 0 }, room: 600, daylight: 0, darkness: 0, calendarDay: n })),
      cast: [{ isCharacter: true, rate: 100, worked: begun }],
      work: before.map((day) => ({ day, minutes: 60, cast: [0], location: -1 })),
      fees: [],
      dropDays,
    });
    for (const move of moves) tally.put(...move);

    const works = DAYS.filter((day) => begun.includes(day) || tally.dayOf.includes(day));
    const gaps = works.slice(1).map((day, n) => day - works[n]);
    const held = sum(gaps, (gap) => (gap > dropDays ? 0 : gap - 1));
    const changed = upTo(3).some((day) =>
      before.includes(day) ? !tally.dayOf.includes(day) : tally.dayOf.includes(day) && !begun.includes(day),
    );
    expect([tally.holdDays(), tally.cost, tally.callsChanged]).toEqual([
      held,
      100 * (works.length + held),
      Number(changed),
    ]);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
