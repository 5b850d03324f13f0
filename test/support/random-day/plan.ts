import { deriveId, MINUTE, minutesLater, toIso } from '@shootday/core';
import fc from 'fast-check';
import { MEMBERS } from '../plans';
import { rehearse } from '../rehearsal';

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const SHOOTERS = [MEMBERS.shooterA, MEMBERS.shooterB];
export const CALL = '2026-10-14T15:00:00.000Z';

export const plans = fc.record({
  type: fc.constantFrom('production', 'production', 'event'),
  blocks: fc.array(
    fc.record({ shots: fc.array(between(5, 20), { maxLength: 3 }), spare: between(-5, 15), hasMinor: fc.boolean() }),
    { minLength: 3, maxLength: 5 },
  ),
  lunchAt: between(1, 3),
  mealSlack: between(0, 25),
  minorSlack: between(0, 40),
  wrapSlack: between(0, 30),
});

/** A short day whose meal, minor and wrap have little to spare, with two more days to carry shots to. */
export function planDay({ type, blocks, lunchAt, mealSlack, minorSlack, wrapSlack }) {
  let ids = 0;
  const newId = () => deriveId('random day', ids++);
  const rehearsal = rehearse(newId);
  const clock = (minutes) => toIso((8 * 60 + minutes) * MINUTE).slice(11, 16);
  const due = {};
  let elapsed = 0;
  const planned = blocks.toSpliced(lunchAt, 0, { lunch: true, shots: [], spare: 20 }).map((block, place) => {
    const start = elapsed;
    elapsed += Math.max(
      5,
      block.shots.reduce((total, minutes) => total + minutes, block.spare),
    );
    if (block.lunch) due.meal = start + mealSlack;
    if (block.hasMinor) due.minor = elapsed + minorSlack;
    const shots = block.shots.map((minutes, index) => [
      `${place}${'ABC'[index]}`,
      minutes,
      { shooterId: SHOOTERS[index % 2].id },
    ]);
    const blockType = block.lunch ? 'lunch' : shots.length > 0 || block.hasMinor ? 'scene' : 'setup';
    return [
      clock(start),
      elapsed - start,
      `Block ${place}`,
      { type: blockType, shots, notes: block.hasMinor ? 'Mia' : undefined },
    ];
  });
  const shoot = rehearsal.plan({
    type,
    wrap: clock(elapsed + wrapSlack),
    blocks: planned,
    people: [['Mia', '08:00', { age: 9 }], ['Bob'], ...SHOOTERS.map(({ name, email }) => [name, '08:00', { email }])],
  });
  const blockIds = shoot.day.blocks.where('notes', 'Mia').map(({ id }) => id);
  shoot.act('booking.edit', { id: shoot.person('Mia').id, set: { blockIds } });
  due.minor ??= elapsed + minorSlack;
  const ageBands = [{ fromAge: 0, onSiteMinutes: due.minor, earliest: '05:00', latest: '23:00' }];
  shoot.act('deadlines.edit', {
    id: shoot.id,
    set: { ageBands, minorMealMinutes: 0, firstMealMinutes: due.meal, nextMealMinutes: null },
  });
  return {
    shoot,
    newId,
    workspace: rehearsal.workspace,
    later: ['2026-10-15', '2026-10-16'].map((date) => rehearsal.plan({ type, date })),
    due: Object.fromEntries(
      Object.entries({ ...due, wrap: elapsed + wrapSlack }).map(([kind, minutes]) => [
        kind,
        Date.parse(minutesLater(CALL, minutes)),
      ]),
    ),
  };
}
