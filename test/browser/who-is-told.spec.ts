import { randomUUID } from 'node:crypto';
import { expect, tap, test, text } from '../support/browser-test';
import { addressOf, emailOf, FIVE_CALLS, pageOf } from '../support/callsheets';
import { gridLines } from '../support/planner-steps';
import { MEMBERS } from '../support/plans';
import { signature, upload } from '../support/signing';

/** As when its reader comes back to the tab. */
const lookAgain = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('an open page gains and loses a message, and says cancelled once its person is typed over', async ({
  site,
  phone,
  planner,
  guest,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.send', { message: 'Gate code 4471' });
  const tom = await guest(pageOf(await site.mailTo(emailOf('Tom'))));
  await tap(tom, 'Confirm my call');

  const ad = await phone('ad', `shoots/${shoot.id}/callsheet`);
  await tap(ad, 'Tom');
  await tap(ad, 'Write them a message');
  await ad.getByRole('textbox', { name: 'Message' }).fill('Bring boots');
  await tap(ad, 'Send the message');
  await site.mailTo(emailOf('Tom'), /^Message/);
  const desk = await planner('producer', `shoots/${shoot.id}/callsheet`);
  await tap(desk, 'Withdraw “Gate code');
  await expect.poll(async () => (await shoot.day()).callsheetMessages.size).toBe(1);
  await lookAgain(tom);
  await expect(text(tom, 'Bring boots')).toBeVisible();
  await expect(text(tom, '4471')).toHaveCount(0);

  await desk.goto(`/plan/shoots/${shoot.id}/people`);
  await desk.getByRole('gridcell', { name: 'Tom', exact: true }).click();
  await desk.keyboard.type('Zoe');
  await desk.keyboard.press('Tab');
  await tap(desk, 'Replace Tom');
  await expect(desk.getByRole('gridcell', { name: 'Zoe', exact: true })).toBeVisible();
  await desk.keyboard.type('Gaffer\n');
  await expect.poll(async () => (await gridLines(desk, 'People', 'Name', 'Role', 'Email'))[1]).toBe('Zoe Gaffer');
  await expect.poll(async () => (await fetch(tom.url())).status).toBe(410);
  await lookAgain(tom);
  await expect(text(tom, /^Cancelled$/)).toBeVisible();
});

test('a lock mails only the producers who are still shown, and the next offers the last report’s readers', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan();
  const desk = await planner('owner', `shoots/${shoot.id}/wrap`);
  await tap(desk, 'Lock day');
  await expect(desk.getByLabel(MEMBERS.producer.name)).toBeChecked();
  await site.act('member.remove', { id: MEMBERS.producer.id });
  await expect(desk.getByLabel(MEMBERS.producer.name)).toBeHidden();
  await desk.getByLabel('Client’s copy to').fill('client@example.test');
  await tap(desk, 'Lock and send');
  await expect(text(desk, 'Sent to 2 of 2')).toBeVisible();
  expect((await site.mails()).map(addressOf).sort()).toEqual(['client@example.test', MEMBERS.owner.email]);

  await tap(desk, 'Reopen the day');
  await tap(desk.getByRole('dialog'), 'Reopen');
  await tap(desk, 'Lock day');
  await expect(desk.getByLabel('Client’s copy to')).toHaveValue('client@example.test');
});

test('an AD settles another signer’s name and mails the copy, and the next code is of the same kind', async ({
  site,
  phone,
}) => {
  const shoot = await site.plan({ people: [['Tomas Lind', '09:00', { isTalent: true, email: emailOf('Tomas') }]] });
  const bookingId = (await shoot.day()).person('Tomas Lind').id;
  const signing = { terms: 'Yes.', consent: true, signature: await upload(site, await signature()) };
  await shoot.act('release.sign', { ...signing, id: randomUUID(), bookingId, signerName: 'Tom Lind' });
  const ad = await phone('ad', `shoots/${shoot.id}/releases`);
  await tap(ad, 'Tom Lind');
  await expect(text(ad, 'Is Tom Lind the same person as Tomas Lind?')).toBeVisible();
  await tap(ad, 'Same person');
  await tap(ad, 'Mail their copy');
  await tap(ad, 'Send the copy');
  await site.mailTo(emailOf('Tomas'), /Your signed release/);
  await expect(text(ad, 'Talent with no release')).toHaveCount(0);

  await tap(ad, 'New release');
  await tap(ad, 'QR code for Walk-on, a minor');
  await expect(ad.getByRole('img', { name: /^QR code for http/ })).toBeVisible();
  await tap(ad, 'Next person');
  await expect(text(ad, 'Appearance release for a minor')).toBeVisible();
  await expect
    .poll(async () => (await shoot.day()).releases.where('method', 'qr').map(({ isMinor }) => isMinor))
    .toEqual([true, true]);
});
