import { button, choose, expect, openTab, tap, test, text } from '../../support/browser-test';
import { attachmentOf } from '../../support/callsheets';
import { docx } from '../../support/documents';
import { pdfText } from '../../support/pdf';
import { lockTheDay } from '../../support/phone-steps';
import { acceptImport, createShoot, previewFile } from '../../support/planner-steps';
import { MEMBERS } from '../../support/plans';
import { startPushServices } from '../../support/push-services';
import { startSmsProvider } from '../../support/sms-providers';

const [INES, TOM, WREN, STRANGER] = ['+12135550101', '+12135550102', '+12135550103', '+12135550130'];

// Two digits of Wren's number are swapped.
const TIMELINE = docx(
  'Noor and Kit’s wedding',
  'Venue: Alder Barn, 12 Orchard Lane',
  'Timeline',
  '1:00 PM – Getting ready',
  '2:00 PM – First look',
  '3:00 PM – Ceremony',
  '3:45 PM – Family photos',
  '5:00 PM – Speeches',
  '6:00 – 7:00 PM – First dance',
  'Photo team',
  [
    ['Name', 'Role', 'Cell', 'Arrives'],
    ['Ines Park', 'Lead photographer', '(213) 555-0101', '12:30 PM'],
    ['Tom Reed', 'Second shooter', '213.555.0102', '12:30 PM'],
    ['Wren Daley', 'Videographer', '213 555 0130', '1:30 PM'],
  ],
  'Shot list',
  [
    ['Moment', 'Shot', 'Shooter', 'Must have'],
    ['Getting ready', 'The dress', 'Ines', ''],
    ['Getting ready', 'Rings', 'Ines', 'yes'],
    ['Getting ready', 'Buttonholes', 'Tom', ''],
    ['First look', 'Kit turns round', 'Wren', 'yes'],
    ['Ceremony', 'The kiss', 'Ines', 'yes'],
    ['Ceremony', 'Vows', 'Wren', 'yes'],
    ['Ceremony', 'Parents’ faces', 'Tom', ''],
    ['Family photos', 'Both families', 'Ines', ''],
    ['Family photos', 'Grandmother', 'Tom', 'yes'],
    ['Speeches', 'The toast', 'Wren', ''],
  ],
);

test('a wedding from a Word timeline, with three shooters who have only phone numbers', async ({
  site,
  planner,
  phone,
  guest,
  waitUntil,
}) => {
  test.slow();
  const at = (clock) => waitUntil(`2026-10-14T${clock}:05-07:00`);
  const [sms, push] = [await startSmsProvider(site), await startPushServices()];
  site.server.services.push = push.services;
  const [desk, lead] = [await planner('owner', 'settings'), await phone('owner')];
  const sheet = lead.getByRole('dialog');
  async function textTo(number, words) {
    await expect
      .poll(sms.sent)
      .toContainEqual(expect.objectContaining({ to: number, body: expect.stringMatching(words) }));
    return sms.texts.findLast(({ to, body }) => to === number && words.test(body)).body;
  }
  const follow = async (number, words) => guest(/http\S+/.exec(await textTo(number, words))[0]);
  async function allowPush(name, device) {
    const { members } = (await site.call('owner', 'GET', '/workspace')).body.records;
    await push.register(site, members.find((member) => member.name === name).email, device);
  }
  async function invite(name, number) {
    for (const label of [name, 'Invite to shoot, by text']) await tap(lead, label);
    await expect(sheet).toContainText('Their invitation is on its way.');
    const page = await follow(number, /#link=/);
    await tap(lead, 'Close');
    await tap(page, 'Sign in');
    // If the clock jumped now, the request would time out with its link spent.
    await expect(text(page, /0 of \d done/)).toBeVisible();
    return page;
  }

  await test.step('the Word file gives the team, the day and each one’s shots', async () => {
    await desk.getByRole('combobox', { name: 'Country' }).fill('United States');
    await desk.getByRole('option', { name: 'United States', exact: true }).click();
    await desk.getByRole('link', { name: 'Shoots' }).click();
    await createShoot(desk, { title: 'Noor and Kit', date: '2026-10-14', call: '12:30', wrap: '19:00', type: 'Event' });
    const file = { name: 'Timeline.docx', mimeType: 'application/octet-stream', buffer: TIMELINE };
    await previewFile(desk, file);
    await tap(desk, 'Take all');
    await acceptImport(desk);
    await openTab(desk, 'Coverage');
    for (const [name, shots] of Object.entries({ 'Ines Park': 4, 'Tom Reed': 3, 'Wren Daley': 3 }))
      await expect(desk.getByRole('region', { name })).toContainText(`0 of ${shots}`);
  });

  await test.step('the calls are texted: one says yes, one says stop, and one is a stranger', async () => {
    await tap(lead, 'Noor and Kit');
    await openTab(lead, 'Callsheet');
    await tap(lead, /^Send$/);
    await expect(sheet).toContainText(/Texting 3 people costs \d texts/);
    await tap(lead, 'Send to 3 people');
    await textTo(STRANGER, /your call is 13:30, Wed 14 Oct, at Alder Barn/);
    await sms.sent();
    for (const [from, words] of Object.entries({ [INES]: 'Yes!', [TOM]: 'STOP', [STRANGER]: 'Who is this?' }))
      await sms.reply(from, words);
    await expect(button(lead, 'Ines Park')).toContainText('Confirmed');
    await expect(button(lead, 'Tom Reed')).toContainText('STOP');
    await expect(button(lead, 'Wren Daley')).toContainText('Who is this?');
    await expect(text(lead, 'Needs you 2')).toBeVisible();
  });

  await test.step('correcting the number shuts the stranger out', async () => {
    const stranger = await invite('Wren Daley', STRANGER);
    await expect(text(stranger, '0 of 3 done')).toBeVisible();
    await allowPush('Wren Daley', 'the stranger’s phone');
    await tap(lead, 'Wren Daley');
    await tap(sheet, 'Send to them, or fix the address');
    await sheet.getByRole('textbox').fill('213 555 0103');
    await tap(sheet, 'Send to this address');
    await expect(text(stranger, '0 of 3 done')).toBeHidden();
    await stranger.close();
    await textTo(WREN, /your call is 13:30/);
    await sms.sent();
    await sms.reply(WREN, 'ok');
    await expect(button(lead, 'Wren Daley')).toContainText('Confirmed');
    await expect(button(lead, 'Wren Daley')).not.toContainText('Who is this?');
  });

  const [ines, wren] = [await invite('Ines Park', INES), await invite('Wren Daley', WREN)];
  await allowPush('Ines Park', 'Ines’s phone');
  // Tom never takes the app.
  const tom = await follow(TOM, /your call is 12:30/);
  await expect(tom.getByText('Buttonholes')).toBeVisible();

  await test.step('Ines taps the wrong shot, and nobody starts a block', async () => {
    await at('13:10');
    await tap(ines, 'Done: Rings');
    await tap(ines, 'Undo');
    await tap(ines, 'Done: The dress');
    await at('14:20');
    await openTab(lead, 'Shots');
    await expect(text(lead, '1 of 10')).toBeVisible();
    await tap(ines, 'Done: Rings');
    await tap(wren, 'Done: Kit turns round');
  });

  await test.step('the ceremony moves indoors, by push, by text, and on Tom’s page', async () => {
    await openTab(lead, 'Callsheet');
    await tap(lead, 'Tell everyone');
    await lead.getByLabel('Message', { exact: true }).fill('Ceremony moved indoors');
    await tap(lead, 'Tell everyone now');
    await tap(ines, 'Got it');
    await textTo(WREN, /Ceremony moved indoors/);
    await expect(button(wren, 'Got it')).toBeVisible();
    expect((await sms.sent()).filter(({ to }) => to === TOM)).toHaveLength(1);
    expect(new Set(push.pushes.map(({ to }) => to))).toEqual(new Set(['Ines’s phone']));
    await sms.reply(WREN, 'yes');
    await tap(lead, /2 of 3 got it/);
    await tap(sheet, 'To Ines Park');
    await expect(sheet).toContainText(/Tom Reed.*STOP/);
    await expect(button(wren, 'Got it')).toHaveCount(0);
    await tom.reload();
    await expect(tom.getByText('Ceremony moved indoors')).toBeInViewport();
    await tap(tom, 'Got it');
    await expect(sheet).toContainText('3 of 3 got it');
    await tap(sheet, 'Close');
  });

  await test.step('with no signal in the barn, two of them get the kiss', async () => {
    await at('15:40');
    for (const page of [ines, wren]) await page.context().setOffline(true);
    await tap(ines, 'Done: The kiss');
    await tap(wren, 'Done: Vows');
    await choose(wren, 'All shots');
    await tap(wren, 'I got it: The kiss');
    await expect(text(wren, 'Offline — 2 changes waiting.')).toBeVisible();
    for (const page of [ines, wren]) {
      await page.context().setOffline(false);
      await expect(text(page, /Offline|not applied/)).toBeHidden();
    }
    await openTab(lead, 'Shots');
    await expect(text(lead, '5 of 10')).toBeVisible();
  });

  await at('19:00');
  await lockTheDay(lead);
  const report = pdfText(attachmentOf(await site.mailTo(MEMBERS.owner.email, /Wrap report/), '.pdf'));
  expect(report).toMatch(/Got 5 of 10.*Ines Park +3 of 4.*Tom Reed +0 of 3.*Wren Daley +3 of 4.*MISSED.*Grandmother/s);
  expect(report).toContain('0 OF 3 CHECKED IN');
  sms.close();
  push.close();
});
