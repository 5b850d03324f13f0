import { deriveId, hasWorkLeft, isUnfinished, MINUTE, progressOf, toIso, toMs, workBlocks } from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unlessRefused } from '../../../test/support/crew';
import { idOf, rehearseShortFilm } from '../../../test/support/short-film';

const numRuns = Number(process.env.SIMULATIONS ?? 80);
const seed = Number(process.env.SEED ?? 1109);
const SCENES = ['11', '11', '11', '6', '4', '1'];
const SHOTS = ['11A', '11B', '6A'];
const nth = (list, number) => list[number % list.length];

/** What an AD taps, given their phone, the days and a number to choose by. */
const TAPS = {
  'scene.move': ({ day }, days, number) => ({
    id: idOf(nth(SCENES, number)),
    toShootId: nth(days.slice(0, 4), number >> 3)?.id ?? null,
    ...(number % 5 === 0 && { fromShootId: day.shoot.id, pullUp: true }),
  }),
  'shot.carryOver': ({ day }, days, number) => ({
    id: nth(day.shots.all(), number)?.id,
    toShootId: days[2 + (number % 2)].id,
  }),
  'plan.moveShots': ({ day }, days, number) => ({
    ids: [nth(day.shots.all(), number)?.id],
    toShootId: nth(days.slice(0, 4), number >> 3)?.id,
  }),
  'shot.finish': ({ day }, _, number) => ({ id: nth(day.shots.all(), number)?.id }),
  'shot.start': ({ day }, _, number) => ({ id: nth(day.shots.all(), number)?.id }),
  'shot.edit': ({ day }, _, number) => ({ id: nth(day.shots.all(), number)?.id, set: { lens: `${number} mm` } }),
  'block.start': ({ day }, _, number) => ({ id: nth(workBlocks(day), number).id }),
  undo: ({ done }, _, number) => ({ actionId: done.at(-1 - (number % 3)) }),
};
const MIX = [...Object.keys(TAPS), 'scene.move', 'scene.move', 'scene.move', 'undo', 'signal', 'signal'];

function faultsIn({ days: [, ...days], project }) {
  const onDays = days.flatMap(({ day }) => day.shots.all());
  const faults = SHOTS.flatMap((label) => {
    const copies = onDays.filter((shot) => shot.label === label);
    const owed =
      copies.filter((shot) => isUnfinished(shot) && !shot.movedTo).length +
      project.sceneShots.where('label', label).length;
    return owed === (copies.some(({ status }) => status === 'done') ? 0 : 1) ? [] : `${label} is owed ${owed} times`;
  });
  for (const { day, id: shootId } of days) {
    const blocks = day.blocks.where('type', 'scene');
    const strips = project.strips.where('shootId', shootId);
    if (strips.length !== blocks.length) faults.push('a strip has no block');
    if (day.shots.all().some(({ blockId }) => !day.blocks.get(blockId))) faults.push('a shot has no block');
    for (const block of blocks) {
      const strip = strips.find(({ blockId }) => blockId === block.id);
      if (strip?.progress !== progressOf(day, block) || strip.sceneId !== block.sceneId)
        faults.push('a strip is stale');
      else if (hasWorkLeft(strip) && block.personIds.some((id) => day.bookings.where('personId', id).length !== 1))
        faults.push('its cast is not booked');
    }
  }
  return project.scenes.size === 8 ? faults : [...faults, 'a scene was lost or copied'];
}

test('as scenes move among days under phones with no signal, each shot is owed once until it is got', () => {
  const applied = new Set();
  const event = fc.noBias(fc.record({ who: fc.nat(2), type: fc.constantFrom(...MIX), number: fc.nat(999) }));
  const property = fc.property(fc.array(event, { maxLength: 40, size: 'max' }), (events) => {
    let ids = 0;
    const film = rehearseShortFilm(() => deriveId('random project', ids++));
    film.act('sceneShot.add', { id: idOf('6A'), sceneId: idOf('6'), label: '6A' });
    const { days } = film;
    const phones = [days[1].phone('ad'), days[1].phone('secondAd'), days[2].phone('producer')].map((phone) =>
      Object.assign(phone, { done: [] }),
    );
    function sync(phone) {
      for (const { type } of [...phone.queue]) {
        const { refusal } = phone.sendOne();
        if (!refusal) applied.add(type);
        if (type === 'shot.finish') expect(refusal?.code).not.toBe('not_found');
        expect(faultsIn(film)).toEqual([]);
      }
      phone.sync();
    }
    for (const [minutes, { who, type, number }] of events.entries()) {
      const phone = phones[who];
      if (type === 'signal') phone.offline = !phone.offline;
      if (!phone.offline) sync(phone);
      try {
        const at = toIso(toMs(days[1].time('08:00')) + minutes * MINUTE);
        if (type !== 'signal') phone.done.push(phone.act(type, TAPS[type](phone, days, number), at).actionId);
      } catch (error) {
        unlessRefused(error);
      }
      if (!phone.offline) sync(phone);
    }
    for (const phone of phones) sync(phone);
    days[1].act('shoot.lock', { overrideWarnings: true }, { by: 'producer', at: '19:00' });
    expect(faultsIn(film)).toEqual([]);
  });
  fc.assert(property, { seed, numRuns });
  expect([...applied].sort()).toEqual(Object.keys(TAPS).sort());
});
