import { button, downloaded, expect, openTab, tap, test, text } from '../support/browser-test';
import { MEMBERS, THREE_BLOCKS } from '../support/plans';
import { pdfImages, sidewaysPhoto } from '../support/signing';

const INVITATION = 'You need an invitation from your workspace owner.';

test('check 01: an uninvited email is told to get an invitation, and sees no shoot', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const page = await phone(undefined, `shoots/${shoot.id}/schedule`);
  await page.getByLabel('Email').fill('stranger@example.test');
  await tap(page, 'Send me a code');
  await expect(page.getByRole('alert')).toHaveText(INVITATION);
  await expect(page.getByText(/Test shoot|Kitchen/)).toHaveCount(0);
  expect(await site.mails()).toEqual([]);
});

test('an invited AD signs in however they type their address, and is out the moment they are removed', async ({
  site,
  planner,
  guest,
}) => {
  const owner = await planner('owner', 'members');
  await owner.getByLabel('Email').fill('First.Last@Example.test');
  await tap(owner, 'Invite');

  const page = await guest(/\S+\/app\/sign-in\S+/.exec((await site.mailTo('first.last@example.test')).text)[0]);
  await page.getByLabel('Email').fill('first.last@example.test ');
  await tap(page, 'Send me a code');
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill((await site.mailTo('first.last@example.test', /code/)).subject.slice(0, 8));
  await tap(page, 'Sign in');
  await expect(text(page, 'No shoots yet — shoots are created on the web.')).toBeVisible();
  await site.plan(THREE_BLOCKS);
  await tap(page, 'Test shoot');
  await expect(page.getByRole('tab', { name: 'On Set' })).toBeVisible();

  await tap(owner, 'More for first.last');
  await owner.getByRole('menuitem', { name: 'Remove from the workspace' }).click();
  await expect(page.getByRole('alert')).toHaveText(INVITATION);
  await expect(page.getByText('Kitchen')).toHaveCount(0);
});

test('a mailed link survives a scanner, and signs in once, on a tap', async ({ site, guest }) => {
  await site.call(undefined, 'POST', '/auth/code', { email: MEMBERS.ad.email });
  const [link] = /\S+#link=\S+/.exec((await site.mailTo(MEMBERS.ad.email)).text);
  await Promise.all(['HEAD', 'GET'].map((method) => fetch(link, { method })));
  const scanner = await guest(link);
  await expect(button(scanner, 'Sign in')).toBeVisible();

  const page = await guest(link);
  await tap(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Shoots' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/shoots$/);
  await tap(scanner, 'Sign in');
  await expect(scanner.getByRole('alert')).toContainText('has been used');
});

test('with the server down, sign-in says to retry', async ({ site, phone }) => {
  const page = await phone();
  await page.getByLabel('Email').fill(MEMBERS.ad.email);
  await site.stop();
  await tap(page, 'Send me a code');
  await expect(page.getByRole('alert')).toHaveText("Can't sign in right now, retry");
});

test('the logo that an owner chooses in Settings is printed on the callsheet', async ({ site, planner }) => {
  await site.plan(THREE_BLOCKS);
  const page = await planner('owner', 'settings');
  const logo = { name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto(100, 300) };
  const uploaded = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await page.getByLabel('Logo for callsheets').setInputFiles(logo);
  await uploaded;
  await page.getByRole('link', { name: 'Shoots' }).click();
  await page.getByRole('link', { name: 'Test shoot' }).click();
  await openTab(page, 'Callsheet');
  expect(pdfImages(await downloaded(page, 'PDF')).sizes).toEqual([[300, 100]]);
});

test('signing out on a device ends its token', async ({ site, planner }) => {
  const desk = await planner('producer');
  await tap(desk, 'Priya Raman');
  await desk.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect.poll(async () => (await site.call('producer', 'GET', '/workspace')).status).toBe(401);
});
