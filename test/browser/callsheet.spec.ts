import { readFile } from 'node:fs/promises';
import { button, expect, tap, test, text } from '../support/browser-test';
import { addressOf, emailOf, FIVE_CALLS, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';

test('check 06: Remind unopened mails the three who have not opened, once, though two ADs tap together', async ({
  site,
  phone,
  guest,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  const ads = await Promise.all(['ad', 'secondAd'].map((who) => phone(who, `shoots/${shoot.id}/callsheet`)));
  const [ad, secondAd] = ads;
  await expect(text(ad, 'Lunch for 5')).toBeVisible();
  await tap(ad, 'Send');
  await tap(ad, 'Send to 5 people');

  for (const name of ['Noor', 'Ines', 'Tom']) {
    const page = await guest('about:blank');
    await page.setContent((await site.mailTo(emailOf(name))).html);
    await page.getByRole('link', { name: 'View and confirm my call' }).click();
    await page.waitForURL(/\/call\//);
    // Noor's is only a mail scanner, which loads the page and runs scripts on it.
    if (name === 'Noor') await page.evaluate(() => dispatchEvent(new Event('pointerdown')) && scrollTo(0, 200));
    else await page.getByText('07:00').tap();
  }
  for (const page of ads) await expect(page.getByRole('radio', { name: 'Unopened 3' })).toBeVisible();

  // The second AD taps without having heard of the first's tap.
  await secondAd.context().setOffline(true);
  for (const page of [secondAd, ad]) {
    await tap(page, 'Remind unopened');
    await tap(page, 'Send 3 reminders');
  }
  await secondAd.context().setOffline(false);
  for (const page of ads) await expect(text(page, /Reminded 06:0/)).toHaveCount(3);
  await tap(ad, 'Remind unopened');
  await expect(button(ad, 'Nobody to remind')).toBeDisabled();
  await expect.poll(() => site.database.log.countDocuments({ type: 'callsheet.remind' })).toBe(2);
  const reminders = (await site.mails()).filter(({ subject }) => subject.startsWith('Reminder'));
  expect(reminders.map(addressOf).sort()).toEqual(['Kit', 'Lou', 'Noor'].map(emailOf));
});

test('an AD sees answers live, fixes a failed address, and has the PDF with or without signal', async ({
  site,
  phone,
  guest,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  site.post.answer = (address) => (address === emailOf('Tom') ? 550 : undefined);
  await shoot.act('callsheet.send', {});
  const ad = await phone('ad', `shoots/${shoot.id}/callsheet`);
  await expect(button(ad, 'Tom')).toContainText('No such user');
  await tap(ad, 'Tom');
  await tap(ad, 'Send to them');
  await ad.getByLabel('Email').fill('tom.reed@example.test');
  await tap(ad, 'Send to this address');

  const tom = await guest(pageOf(await site.mailTo('tom.reed@example.test')));
  await tom.getByText('Can’t make it').click();
  await tom.getByRole('textbox').fill('Flu');
  await tap(tom, /can’t come/);
  await expect(button(ad, 'Tom')).toContainText(/Flu.*Declined/);
  // The failed mail and the answer. Notifications were never allowed here.
  await expect(ad.getByRole('tab', { name: 'Callsheet, 2 waiting' })).toBeVisible();
  await tap(ad, 'Notices');
  await tap(ad, /Tom can’t make it/);
  await tap(ad, 'Move their call');
  await tap(ad, 'Move and tell 1 person');
  expect((await site.mailTo('tom.reed@example.test', /^Call changed/)).subject).toContain('07:30');
  await tap(ad, 'Ines');
  await tap(ad, 'Mark confirmed by phone');
  await expect(text(ad, '1 of 5 confirmed')).toBeVisible();

  await tap(ad, 'PDF');
  const [download] = await Promise.all([ad.waitForEvent('download'), tap(ad, 'View')]);
  expect(pdfText(await readFile(await download.path()))).toMatch(/Revision 2.*Tom\s+07:30/s);
  await ad.context().setOffline(true);
  await tap(ad, 'View');
  await expect(ad.frameLocator('#paperwork').locator('body')).toContainText(/Revision 2.*Tom07:30/s);
});

test('the planner previews what is typed, stops a send for an unseen change, and moves and cancels calls', async ({
  site,
  planner,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  const page = await planner('producer', `shoots/${shoot.id}/callsheet`);
  const preview = page.frameLocator('iframe').locator('body');
  await page.getByLabel('Weather note').fill('Fog until ten');
  await page.keyboard.press('Tab');
  await expect(preview).toContainText(/Draft.*Fog until ten/s);

  await tap(page, 'Send');
  await expect(page.getByRole('dialog')).toContainText('no phone number to ring');
  await shoot.act('callsheet.note', { kind: 'safety', text: 'Hard hats' });
  await tap(page, 'Use the new version');
  await tap(page, 'Send to 5 people');
  await expect(preview).toContainText(/Revision 1.*Hard hats/s);
  await page.getByText('Who has it').click();
  await expect(page.getByRole('cell', { name: 'Sent' })).toHaveCount(5);
  await tap(page, 'Ines');
  await expect(page.getByLabel('Their page')).toHaveValue(/\/call\//);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Ines')).toBeFocused();

  await tap(page, 'Move calls');
  await page.getByLabel('Minutes').fill('soon');
  await tap(page, 'Move and tell 5 people');
  await expect(page.getByLabel('Minutes')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Minutes').fill('45');
  await page.getByText('Earlier').click();
  await expect(page.getByRole('dialog')).toContainText('from 07:00 to 06:15');
  await tap(page, 'Move and tell 5 people');
  expect((await site.mailTo(emailOf('Lou'), /^Call changed/)).text).toContain('was 07:00, and is now 06:15');
  await expect(preview).toContainText(/Revision 2.*08:15.*Kitchen.*12:00Wrap/s);

  await shoot.act('booking.remove', { id: (await shoot.day()).person('Lou').id });
  await expect(text(page, '1 call to cancel')).toBeVisible();
  await tap(page, 'Send');
  await expect(page.getByRole('dialog')).toContainText('cancels the call of Lou');
  await tap(page, 'Send to 1 person');
  await site.mailTo(emailOf('Lou'), /^Cancelled/);
});

test('an AD calls the day off and sees who knows, and the producer puts it back on', async ({
  site,
  phone,
  planner,
  guest,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  const ad = await phone('ad', `shoots/${shoot.id}/callsheet`);
  await tap(ad, 'Call off the day');
  await ad.getByLabel('Reason').fill('Gales');
  await tap(ad, 'Call off and mail 5 people');

  const page = await guest(pageOf(await site.mailTo(emailOf('Lou'), /^Cancelled/)));
  await expect(text(page, 'The day is called off. Gales')).toBeVisible();
  await tap(page, 'I have seen this');
  await expect(text(ad, '1 of 5 know not to come')).toBeVisible();

  const producer = await planner('producer', `shoots/${shoot.id}/callsheet`);
  await tap(producer, 'Put back on');
  await tap(producer, 'Put back on for Wed 14 Oct');
  await tap(producer, 'Send to 5 people');
  await site.mailTo(emailOf('Lou'), /^Back on/);
  await expect(text(ad, '0 of 5 confirmed')).toBeVisible();
});
