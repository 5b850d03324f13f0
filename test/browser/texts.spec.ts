import { acknowledgements, recipients } from '@shootday/core';
import { button, expect, tap, test, text } from '../support/browser-test';
import { FIVE_CALLS } from '../support/callsheets';
import { startSmsProvider } from '../support/sms-providers';

const WEDDING = {
  ...FIVE_CALLS,
  type: 'event',
  people: [
    ['Ines', '07:00', { phone: '+1 213 555 0101' }],
    ['Tom', '07:00', { phone: '+1 213 555 0102' }],
  ],
};

test('with no provider, the phone texts each person in turn, and a message queued offline tops a colleague’s screen', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan(WEDDING);
  const ad = await phone('ad', `shoots/${shoot.id}/callsheet`);
  await ad.evaluate('window.opened = []; window.open = (url) => opened.push(decodeURIComponent(url)); undefined');
  await tap(ad, /^Send$/);
  await expect(text(ad, 'After sending, text 2 people')).toBeVisible();
  await tap(ad, 'Send to 2 people');
  await tap(ad, 'Text next person');
  await tap(ad, 'SMS');
  await tap(ad, 'Not sent');
  await expect(text(ad, '2 people left')).toBeVisible();
  await ad.evaluate('opened.length = 0');
  await tap(ad, 'SMS');
  await tap(ad, 'I sent it');
  await expect(ad.getByRole('heading', { name: 'Text Tom' })).toBeVisible();
  await tap(ad, 'WhatsApp');
  await tap(ad, 'I sent it');
  await expect(text(ad, 'Nobody is left to text.')).toBeVisible();
  expect(await ad.evaluate('opened')).toEqual([
    expect.stringMatching(/^sms:\+12135550101\?body=Test shoot: your call is 07:00.*\/t\/\w+$/),
    expect.stringMatching(/^https:\/\/wa.me\/12135550102\?text=Test shoot: .*\/t\/\w+$/),
  ]);
  await expect.poll(async () => recipients(await shoot.day()).map(({ status }) => status)).toEqual(['sent', 'sent']);
  await tap(ad, 'Close');

  const producer = await phone('producer', `shoots/${shoot.id}/shots`);
  await ad.context().setOffline(true);
  await tap(ad, 'Tell everyone');
  await ad.getByLabel('Message', { exact: true }).fill('Ceremony moved indoors');
  await tap(ad, 'Tell everyone now');
  await expect(button(ad, 'Text next person')).toContainText('2 left');
  await ad.context().setOffline(false);
  await expect(producer.getByRole('alert')).toContainText('Ceremony moved indoors');
});

test('a booked person is given shots, gets in by one text, ticks off a block, and acknowledges a message', async ({
  site,
  planner,
  guest,
}) => {
  const sms = await startSmsProvider(site);
  const shoot = await site.plan(WEDDING);
  const owner = await planner('owner', `shoots/${shoot.id}/coverage`);
  await tap(owner, 'Add a shooter');
  await owner.getByRole('menuitem', { name: 'Ines' }).click();
  await tap(owner, 'Spread evenly');
  await owner.getByRole('menuitem', { name: 'The unassigned shots' }).click();
  await tap(owner, 'Invite to shoot, by text');
  await expect.poll(() => sms.texts).toHaveLength(1);

  const ines = await guest(/http\S+/.exec(sms.texts[0].body)[0]);
  await tap(ines, 'Sign in');
  await tap(ines, 'Got all 3 in Kitchen');
  await expect(owner.getByRole('region', { name: 'Ines' })).toContainText('3 of 5');
  await shoot.act('announcement.send', { text: 'Ceremony moved indoors' });
  await tap(ines, 'Got it');
  const day = await shoot.day();
  await expect
    .poll(async () => acknowledgements(await shoot.day(), day.callsheetMessages.all()[0].id).headline)
    .toBe('1 of 2 got it');
  sms.close();
});
