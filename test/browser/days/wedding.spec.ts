import { button, choose, expect, openTab, tap, test, text } from '../../support/browser-test';
import { attachmentOf } from '../../support/callsheets';
import { pdfText } from '../../support/pdf';
import { lockTheDay } from '../../support/phone-steps';
import { createShoot, csvFile, importFile } from '../../support/planner-steps';
import { MEMBERS } from '../../support/plans';

const NEWCOMER = { name: 'Nguyễn Thị Ánh Dương-Featherstonehaugh', email: 'anh@example.test' };
const SHOOTERS = [MEMBERS.shooterA, MEMBERS.shooterB, MEMBERS.shooterC, NEWCOMER];
const SCENES = ['Getting ready', 'Ceremony', 'Groups', 'Speeches', 'Dancing'];
const SHOTS_A_SCENE = 24;

const SCHEDULE = csvFile(
  'Start,Minutes,Title,Fixed',
  ...SCENES.map((title, index) => `${14 + index}:00,60,${title},${title === 'Ceremony' ? 'yes' : 'no'}`),
);
// Each shooter has every fourth shot, and the last of each scene is a must-get.
const SHOTS = csvFile(
  'Scene,Shot,Minutes,Must get,Shooter',
  ...SCENES.flatMap((scene) =>
    Array.from({ length: SHOTS_A_SCENE }, (_, index) =>
      [scene, `${scene} ${index + 1}`, 8, index + 1 === SHOTS_A_SCENE, SHOOTERS[index % 4].name].join(),
    ),
  ),
);

test('four shooters cover a wedding’s 120 shots around a fixed ceremony, with poor signal', async ({
  site,
  planner,
  phone,
  waitUntil,
}) => {
  test.slow();
  const at = (clock) => waitUntil(`2026-10-14T${clock}:00-07:00`);
  const desk = await planner('owner', 'members');
  await desk.getByLabel('Email').fill(NEWCOMER.email);
  await desk.getByLabel('Name').fill(NEWCOMER.name);
  await desk.getByLabel('Role', { exact: true }).selectOption('Shooter');
  await tap(desk, 'Invite');
  await desk.getByRole('link', { name: 'Shoots' }).click();
  await createShoot(desk, { title: 'Noor and Kit', date: '2026-10-14', call: '13:30', wrap: '19:00', type: 'Event' });
  await importFile(desk, 'Schedule', SCHEDULE);
  await importFile(desk, 'Shots', SHOTS);
  await openTab(desk, 'Live board');

  const lead = await phone('producer');
  await tap(lead, 'Noor and Kit');
  await openTab(lead, 'Shots');
  await expect(text(lead, '0 of 120')).toBeVisible();
  const shooters = [];
  for (const { email } of SHOOTERS) {
    shooters.push(await phone(email));
    await tap(shooters.at(-1), 'Noor and Kit');
    await expect(text(shooters.at(-1), '0 of 30 done')).toBeVisible();
  }
  const [ada, ben, cleo, anh] = shooters;
  await expect(ada.getByRole('tab')).toHaveText(['Schedule', 'Shots']);

  await test.step('two shooters lose signal, and both get the same shot', async () => {
    await at('14:00');
    await tap(lead, 'Start Getting ready');
    for (const page of [ben, cleo]) await page.context().setOffline(true);
    for (const number of [1, 5, 9, 13, 17, 21]) await tap(ada, `Done: Getting ready ${number}`);
    for (const number of [2, 6]) await tap(ben, `Done: Getting ready ${number}`);
    await tap(cleo, 'Done: Getting ready 3');
    await choose(cleo, 'All shots');
    await tap(cleo, 'I got it: Getting ready 2');
    await expect(text(ben, 'Offline — 2 changes waiting.')).toBeVisible();
    await expect(text(lead, '6 of 120')).toBeVisible();
    await ben.context().setOffline(false);
    await expect(text(lead, '8 of 120')).toBeVisible();
    await cleo.context().setOffline(false);
    await expect(text(lead, '9 of 120')).toBeVisible();
    await expect(text(cleo, /Offline|not applied/)).toBeHidden();
  });

  await test.step('a must-get that its shooter cannot reach goes to one who is free', async () => {
    await at('14:30');
    await button(lead, 'Give to Ada Quill').first().click();
    await tap(anh, 'Notices, 1 new');
    await tap(anh, /Moved to Ada Quill: Getting ready 24/);
    await tap(ada, 'Done: Getting ready 24');
    await expect(button(lead, 'Ada Quill')).toContainText('7 of 31');
    await expect(button(lead, /^Nguyễn/)).toContainText('0 of 29');
  });

  await test.step('getting ready overruns, and the ceremony keeps its time', async () => {
    await at('15:10');
    await openTab(lead, 'Schedule');
    await expect(button(lead, /^15:00.*Ceremony/)).toContainText(/clash/i);
    await openTab(lead, 'Shots');
    await tap(lead, 'Start Ceremony');
    await tap(anh, 'Close');
    await expect(ben.getByRole('button', { name: /^More for Ceremony/ })).toHaveCount(3);
    for (const [index, page] of [ada, ben].entries()) await tap(page, `Done: Ceremony ${index + 1}`);
    await tap(anh, 'Done: Ceremony 4');
    await expect(text(desk, '13 of 120 shots')).toBeVisible();
  });

  await at('19:00');
  await lockTheDay(lead);
  await expect(button(ada, 'Done').first()).toBeDisabled();
  const report = pdfText(attachmentOf(await site.mailTo(MEMBERS.owner.email, /Wrap report/), '.pdf'));
  expect(report).toMatch(/13 of 120.*Nguyễn Thị Ánh/s);
});
