import { readFile } from 'node:fs/promises';
import { button, expect, tap, test, text } from '../support/browser-test';
import { emailOf, FIVE_CALLS, pageOf } from '../support/callsheets';
import { expectAccessible } from '../support/planner-steps';

const SHOWERY = {
  ...FIVE_CALLS,
  locations: [],
  blocks: [
    ['09:00', 60, 'Garden', { setting: 'EXT' }],
    ['10:00', 60, 'Kitchen', { setting: 'INT' }],
  ],
};

test('an address fills in the sun, forecast and hospital, and the AD dodges the rain on set', async ({
  site,
  planner,
  phone,
}) => {
  const shoot = await site.plan(SHOWERY);
  site.lookUps.rainsAt = (time) => time === Date.parse(shoot.time('09:00'));
  const desk = await planner('owner', `shoots/${shoot.id}/callsheet`);
  await desk.getByLabel('Address or map link').fill('14 Example Terrace');
  await desk.keyboard.press('Enter');
  await expect(desk.getByText('addresses and pins are sent to 127.0.0.1')).toBeVisible();
  expect(site.lookUps.requests).toEqual([]);
  await tap(desk, 'Turn on look-ups');
  const confirm = 'It takes emergencies: Example General Hospital, 200 Sample Avenue, Sampleton';
  await expect(button(desk, confirm)).toBeVisible();
  await expectAccessible(desk);
  await tap(desk, confirm);
  await expect(desk.frameLocator('iframe').locator('body')).toContainText(
    /Sunrise.*Rain 09:00 to 10:00.*Example General Hospital/s,
  );

  const ad = await phone('ad', `shoots/${shoot.id}/on-set`);
  await tap(ad, 'Rain from 09:00 on Garden');
  await tap(ad, 'Swap in Kitchen');
  await expect(text(ad, /Rain from/)).toBeHidden();
  await expect.poll(async () => (await shoot.day()).block('Garden').plannedStart).toBe(shoot.time('10:00'));
});

test('a file that is attached for one person is on their page, and opens on the phone with no signal', async ({
  site,
  planner,
  phone,
  guest,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  const desk = await planner('producer', `shoots/${shoot.id}/callsheet`);
  const ad = await phone('ad', `shoots/${shoot.id}/callsheet`);
  const buffer = Buffer.from('%PDF-1.7 the risks');
  await desk.locator('input[type=file]').setInputFiles({ name: 'Risks.pdf', mimeType: 'application/pdf', buffer });
  await desk.getByRole('combobox', { name: 'Who gets Risks' }).click();
  await desk.getByRole('option', { name: 'Tom' }).click();
  await tap(desk, 'Send');
  await tap(desk, 'Send to 5 people');
  const tom = await guest(pageOf(await site.mailTo(emailOf('Tom'))));
  await expect(tom.getByRole('link', { name: /Risks/ })).toBeVisible();

  await tap(ad, '1 file');
  await expect(text(ad, 'Opens with no signal')).toBeVisible();
  await ad.context().setOffline(true);
  await tap(ad, /Risks/);
  const [download] = await Promise.all([ad.waitForEvent('download'), tap(ad, 'View')]);
  expect(await readFile(await download.path())).toEqual(buffer);

  await tap(ad, 'Close');
  await tap(ad, '1 file');
  const [chooser] = await Promise.all([ad.waitForEvent('filechooser'), tap(ad, 'Attach a file')]);
  await chooser.setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7 permit') });
  await tap(ad, 'scan');
  await tap(ad, 'Rename');
  await ad.getByLabel('Name', { exact: true }).fill('Permit');
  await ad.getByRole('checkbox', { name: 'Crew' }).click();
  await tap(ad, 'Save the attachment');
  await ad.context().setOffline(false);
  await text(desk, 'On the sheet').click();
  await expect(desk.getByRole('region', { name: 'Attachments' })).toContainText(
    /Tom.*For 1 person.*Crew.*For 5 people/,
  );
});
