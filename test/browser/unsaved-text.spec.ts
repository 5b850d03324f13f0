import { button, expect, openTab, tap, test, text } from '../support/browser-test';
import { gridLines, paste } from '../support/planner-steps';
import { THREE_BLOCKS } from '../support/plans';

test('typed text outlives a reload, a colleague’s change and the lock', async ({ site, planner }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const byProducer = (type, args) => shoot.act(type, args, { by: 'producer' });
  const desk = await planner('ad', `shoots/${shoot.id}/locations`);
  await desk.getByRole('grid').focus();
  await desk.keyboard.type('Old ba');
  await desk.reload();
  await expect(desk.getByRole('alert')).toContainText('not saved yet');
  await expect(desk.getByRole('banner').getByRole('status')).toHaveText('Not saved yet');
  await desk.keyboard.type('rn\n\n');
  await paste(desk, 'Mill\nYard');
  await expect.poll(() => gridLines(desk, 'Locations', 'Name')).toEqual(['Mill', 'Old barn', 'Yard']);

  await openTab(desk, 'Details');
  const wrap = desk.getByRole('textbox', { name: 'Wrap' });
  await wrap.fill('2:00');
  await byProducer('shoot.edit', { id: shoot.id, set: { wrapTime: shoot.time('13:00') } });
  await expect(text(desk, /13:00/).first()).toBeVisible();
  await wrap.press('Enter');
  await expect(text(desk, 'Someone changed this to “13:00”')).toBeVisible();
  await wrap.press('Enter');
  await expect.poll(async () => (await shoot.day()).shoot.wrapTime).toBe(shoot.time('14:00'));

  await desk.getByLabel('Title').fill('A better title');
  const other = await planner('secondAd', `shoots/${shoot.id}/wrap`);
  await tap(other, 'Note an incident');
  await other.getByLabel('What happened').fill('A lamp fell');
  await byProducer('shoot.lock', { overrideWarnings: true });
  await expect(desk.getByRole('alert', { name: /Title is not saved/ })).toContainText('A better title');
  await expect(desk.getByRole('textbox', { name: 'Title' })).toHaveValue('Test shoot');
  await expect(other.getByRole('alert', { name: /What happened is not saved/ })).toContainText('A lamp fell');
});

test('a new currency and a removal ask first, the crew are told, and Archive brings the shoot back', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [['Ida Moss', '09:00', { email: 'ida@example.test' }]] });
  await shoot.act('callsheet.send', {});
  await site.mails();
  const desk = await planner('producer', `shoots/${shoot.id}/details`);
  await desk.getByRole('combobox', { name: 'Currency' }).fill('JPY');
  await desk.getByRole('option', { name: 'JPY' }).click();
  await expect(desk.getByRole('dialog')).toContainText('$500 becomes ¥500');
  await tap(desk, 'Cancel');
  await expect(desk.getByRole('combobox', { name: 'Currency' })).toHaveValue(/^USD/);

  await tap(desk, 'Remove this shoot');
  await tap(desk, 'Call off and remove');
  await site.mailTo('ida@example.test', /called off|cancelled/i);
  await desk.reload();
  await expect(button(desk, 'New shoot')).toBeVisible();
  await openTab(desk, 'Archive');
  await tap(desk, 'Restore');
  await openTab(desk, 'List');
  await expect(desk.getByRole('row', { name: 'Test shoot' })).toContainText('Called off');
});

test('an AD has no Settings, a bare curfew is in the evening, and a removed shoot can be deleted', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const pull = () => site.call('producer', 'GET', `/shoots/${shoot.id}`);
  await expect(await planner('ad', 'settings')).toHaveURL(/home$/);

  const desk = await planner('producer', `shoots/${shoot.id}/deadlines`);
  await desk.getByRole('textbox', { name: 'Not after' }).first().fill('7');
  await desk.keyboard.press('Enter');
  await expect.poll(async () => (await pull()).body.records.deadlineRules[0]?.ageBands?.[0].latest).toBe('19:00');

  await shoot.act('shoot.discard', {}, { by: 'producer' });
  await openTab(desk, 'Details');
  await tap(desk, 'Delete for good');
  await tap(desk.getByRole('dialog'), 'Delete');
  await expect.poll(async () => (await pull()).status).toBe(404);
});
