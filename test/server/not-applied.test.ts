import { mayApplyAgain, syncBanner } from '@shootday/client';
import { step } from '@shootday/core';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

test('“Apply mine again” puts my time on a block’s start and on its end', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).block('Kitchen');
  const phone = await device('ad');
  const endScene = step('batch', { summary: 'End Kitchen', actions: [step('block.end', { id })] }, shoot.id);
  for (const [mine, type, field, myTime, theirTime] of [
    [step('block.start', { id }, shoot.id), 'block.start', 'actualStart', '09:05', '09:02'],
    [endScene, 'block.end', 'actualEnd', '10:10', '10:04'],
  ]) {
    site.setTime(shoot.time(myTime));
    await phone.dispatch(mine);
    await shoot.act(type, { id }, { by: 'secondAd', at: theirTime });
    await phone.refresh();
    expect(phone.notApplied).toMatchObject([{ code: 'conflict' }]);

    const { at } = phone.notApplied[0].action;
    await phone.applyAgain(phone.notApplied[0]);
    await phone.refresh();
    expect((await shoot.day()).block('Kitchen')[field]).toBe(at);
    expect(phone.notApplied).toEqual([]);
  }
});

test('a clash of notes shows both texts, counts offline, and stays listed while applying it would do nothing', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).shot('1A');
  let signal = true;
  const phone = await device('ad', { fetch: (request) => (signal ? fetch(request) : Promise.reject(new TypeError())) });
  await phone.dispatch(step('shot.note', { id, notes: 'Use the 50' }, shoot.id));
  await shoot.act('shot.note', { id, notes: 'Mind the glare' }, { by: 'producer' });
  await phone.refresh();
  const [refused] = phone.notApplied;
  expect(phone.clashes(refused)).toEqual([{ field: 'Notes', mine: 'Use the 50', theirs: 'Mind the glare' }]);

  await shoot.act('shot.note', { id, notes: 'Use the 50' }, { by: 'producer' });
  await phone.refresh();
  await expect(phone.applyAgain(refused)).rejects.toThrow('would change nothing');
  signal = false;
  await phone.refresh();
  expect(syncBanner(phone)).toBe('Offline — 0 changes waiting. 1 not applied.');
});

test('a refused undo is not offered again', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).shot('1A');
  const phone = await device('ad');
  const receipt = await phone.dispatch(step('shot.note', { id, notes: 'Mine' }, shoot.id));
  await phone.refresh();
  await shoot.act('shot.note', { id, notes: 'Theirs' }, { by: 'producer' });
  await phone.history.undo(receipt);
  await phone.refresh();
  expect(phone.notApplied.map(mayApplyAgain)).toEqual([false]);
});

test('an undo that is refused blocks no earlier one', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { shot } = await shoot.day();
  const desk = await device('ad');
  for (const { id } of [shot('1A'), shot('1B')])
    await desk.dispatch(step('shot.edit', { id, set: { description: 'Mine' } }, shoot.id));
  await desk.refresh();
  await shoot.act('shot.edit', { id: shot('1B').id, set: { description: 'Theirs' } }, { by: 'producer' });
  await desk.refresh();
  await expect(desk.history.undoLatest()).rejects.toThrow('“Edit 1B: description” cannot be undone.');
  expect(await desk.history.undoLatest()).toBe('Edit 1A: description');
  expect(desk.day(shoot.id).shots.get(shot('1A').id).description).toBeUndefined();
});
