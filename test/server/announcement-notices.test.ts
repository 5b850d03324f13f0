import { MEMBERS, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

test('“Got it” holds on all of a member’s devices, and a withdrawn message leaves everyone’s', async ({
  site,
  device,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [['Bo', '07:00', { email: MEMBERS.secondAd.email }]] });
  const tablets = await Promise.all(['producer', 'secondAd', 'owner'].map((who) => device(who)));
  async function showing() {
    await Promise.all(tablets.map((tablet) => tablet.refresh()));
    return tablets.map((tablet) => tablet.notices().some(({ kind }) => kind === 'announcement'));
  }
  await shoot.act('announcement.send', { text: 'Moved indoors' });
  const [{ id }] = (await shoot.day()).callsheetMessages.all();
  expect(await showing()).toEqual([true, true, true]);
  await shoot.act('announcement.acknowledge', { id }, { by: 'producer' });
  expect(await showing()).toEqual([false, true, true]);
  expect((await device('producer')).notices()).toEqual([]);

  const withdrawal = await shoot.act('callsheet.withdrawMessage', { id });
  expect(await showing()).toEqual([false, false, false]);
  await site.act('undo', { actionId: withdrawal.id }, { by: 'ad' });
  expect(await showing()).toEqual([false, true, false]);
  await shoot.act('announcement.acknowledge', { id }, { by: 'secondAd' });
  expect(await showing()).toEqual([false, false, false]);
});
