import { rm } from 'node:fs/promises';
import { spaceOutClicks } from '../../scripts/space-out-clicks';
import { button, DESK, expect, openTab, PHONE, tap, test, text } from '../support/browser-test';
import { startCommand, temporaryFolder } from '../support/command';
import { pdfText } from '../support/pdf';
import { createShoot, importFile } from '../support/planner-steps';
import { MEMBERS, referenceFile, SECOND_DAY } from '../support/plans';

test('a newcomer starts Shootday, runs the sample, locks it, and opens the report from the inbox', async ({
  browser,
}) => {
  const data = await temporaryFolder();
  const started = await startCommand(data);
  const context = await browser.newContext(DESK);
  try {
    await context.addInitScript(spaceOutClicks);
    const page = await context.newPage();
    await page.goto(started.setUpLink);
    await page.getByLabel('Company').fill('Harbour Films');
    await page.getByLabel('Your name').fill('Ira Bell');
    await page.getByLabel('Your email').fill('ira@example.test');
    await tap(page, 'Create workspace');
    await expect(page.getByRole('link', { name: 'Morning Kite commercial' }).first()).toBeVisible();

    await page.setViewportSize(PHONE.viewport);
    await page.goto(`${started.url}/app/`);
    await tap(page, /Morning Kite commercial.*Day 1/);
    await expect(page.getByRole('banner')).toContainText('10 min behind');
    await openTab(page, 'Budget');
    await tap(page, 'Approve: Twelve more lunches');
    await tap(page, 'Approve +$500');
    await openTab(page, 'Schedule');
    await lockTheDay(page);

    await expect(async () => {
      await page.goto(started.inbox);
      await page
        .getByRole('link', { name: /Wrap report/i })
        .first()
        .click({ timeout: 1000 });
    }).toPass();
    const attachment = await page
      .getByRole('link', { name: /\.pdf/ })
      .first()
      .evaluate((link) => link.href);
    expect(pdfText(await (await page.request.get(attachment)).body())).toContain('Morning Kite commercial');
  } finally {
    await context.close();
    await started.stop();
    await rm(data, { recursive: true });
  }
});

async function lockTheDay(page) {
  await tap(page, 'Wrap the day');
  await tap(page, 'Lock day');
  await tap(page, 'Lock anyway and send');
  await expect(text(page, 'This day is locked.')).toBeVisible();
}

test('the reference day goes from its files to a locked report, partly offline, with a second screen following', async ({
  site,
  planner,
  phone,
  waitUntil,
}) => {
  const desk = await planner('producer');
  await createShoot(desk, { title: 'Morning Kite', date: '2026-10-14' });
  for (const [view, name] of [
    ['Locations', 'locations'],
    ['Schedule', 'schedule'],
    ['Shots', 'shots'],
    ['People', 'crew'],
  ])
    await importFile(desk, view, referenceFile(name));
  await site.plan({ ...SECOND_DAY, title: 'Second day' });
  const at = (clock) => waitUntil(`2026-10-14T${clock}:00-07:00`);

  const ad = await phone('ad');
  const producer = await phone('producer');
  for (const page of [ad, producer]) await tap(page, 'Morning Kite');
  const header = ad.getByRole('banner');
  await expect(button(ad, 'Check-in')).toContainText('0 of 60 in');
  await expect(button(ad, '07:00 Crew call')).toBeVisible();
  await expect(header).toContainText(/Not started.*Wrap 18:15.*planned 18:30/);

  await at('09:25');
  await openTab(ad, 'On Set');
  await tap(ad, 'Skip ahead to 2A');
  await expect(header).toContainText(/10 min behind.*Wrap 18:40/);
  await expect(producer.getByRole('banner')).toContainText('10 min behind');

  await ad.context().setOffline(true);
  for (const clock of ['10:15', '10:55']) {
    await at(clock);
    await tap(ad, 'Roll take 1');
    await tap(ad, 'Cut');
    await ad.getByRole('checkbox', { name: 'Approve' }).click();
    await tap(ad, 'Next shot');
  }
  await at('11:40');
  await expect(header).toContainText(/10 min behind.*Wrap 18:40.*over.*, so wrap 18:55/);
  await tap(ad, 'End scene');
  await expect(header).toContainText(/25 min behind.*Wrap 18:55/);
  await tap(ad, 'Shot list');
  await tap(ad, '4C');
  await tap(ad, 'Carry over');
  await tap(ad, 'Thu 15 Oct');
  await tap(ad, 'Back');
  await expect(header).toContainText(/On time.*Wrap 18:25/);
  await expect(text(ad, 'Offline — 10 changes waiting.')).toBeVisible();

  await ad.context().setOffline(false);
  await expect(producer.getByRole('banner')).toContainText(/On time.*Wrap 18:25/);
  await expect(text(desk, 'Wrap 18:25')).toBeVisible();
  await lockTheDay(producer);
  await expect(button(ad, 'Roll')).toBeHidden();
  const { attachments } = await site.mailTo(MEMBERS.producer.email, /Wrap report/i);
  expect(pdfText(attachments[0].content)).toMatch(/Morning Kite[\s\S]*07:00[\s\S]*4C/);
});
