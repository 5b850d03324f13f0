import { button, choose, downloaded, expect, openTab, tap, test, text } from '../../support/browser-test';
import { addressOf, attachmentOf, pageOf } from '../../support/callsheets';
import { pdfText } from '../../support/pdf';
import { checkInEveryone, lockTheDay, shootOneTake } from '../../support/phone-steps';
import { acceptImport, createShoot, csvFile, importFile, previewFile } from '../../support/planner-steps';
import { MEMBERS, referenceFile } from '../../support/plans';
import { drawOn, shownLink } from '../../support/signing';

const sign = (page, name) => drawOn(page.getByRole('img', { name, exact: true }));

async function planBothDays(desk) {
  await createShoot(desk, { title: 'Morning Kite', date: '2026-10-14' });
  const files = { Locations: 'locations', Schedule: 'schedule', Shots: 'shots', People: 'crew', Budget: 'budget' };
  for (const [view, name] of Object.entries(files)) await importFile(desk, view, referenceFile(name));
  await importFile(desk, 'Schedule', csvFile('Title,By sunset', 'Golden hour,yes'));
  await openTab(desk, 'Deadlines');
  for (const [label, value] of [
    ['Late meal, a head', '25'],
    ['Heads', '40'],
    ['Overtime, whole crew', '900'],
  ]) {
    await desk.getByLabel(label).fill(value);
    await desk.keyboard.press('Enter');
  }

  await desk.getByRole('link', { name: 'Shoots' }).first().click();
  await createShoot(desk, { title: 'Morning Kite', date: '2026-10-15', wrap: '17:30' });
  await expect(text(desk, 'Day 2 of 2')).toBeVisible();
  await previewFile(desk, referenceFile('day-2-schedule'));
  await tap(desk, 'The same');
  await acceptImport(desk);
  await importFile(desk, 'Shots', referenceFile('day-2-shots'));
}

test('the commercial’s two days, from its files to the editor’s log', async ({
  site,
  planner,
  phone,
  guest,
  waitUntil,
}) => {
  test.slow();
  const at = (clock, date = '2026-10-14') => waitUntil(`${date}T${clock}:05-07:00`);
  const desk = await planner('producer');
  await planBothDays(desk);
  const [ad, producer] = [await phone('ad'), await phone('producer', '', { colorScheme: 'dark' })];
  for (const page of [ad, producer]) await tap(page, /Morning Kite.*Day 1 of 2/);
  const [header, sheet] = [ad.getByRole('banner'), ad.getByRole('dialog')];

  await test.step('the callsheet goes out, and a revision asks one person again', async () => {
    await openTab(ad, 'Callsheet');
    await tap(ad, 'Zoë Müller');
    await tap(ad, 'Make a key contact');
    await tap(ad, 'Send');
    await tap(sheet, 'Send to');
    const mail = await site.mailTo('person2@example.test');
    expect(pdfText(attachmentOf(mail, '.pdf'))).toMatch(/Day 1 of 2.*555 0103.*张伟.*Bedroom/s);
    const director = await guest(pageOf(mail));
    await tap(director, 'Confirm');
    await expect(text(ad, '1 of 60 confirmed')).toBeVisible();
    await director.close();

    await tap(ad, 'Mara Kestrel');
    await tap(ad, 'Move their call');
    await tap(ad, 'Move and tell 1 person');
    await site.mailTo('person3@example.test', /^Call changed/);
    const changed = (await site.mails()).filter(({ subject }) => subject.startsWith('Call changed'));
    expect(changed.map(addressOf)).toEqual(['person3@example.test']);
    await expect(button(ad, 'Edda Northway')).toContainText('Confirmed');
  });

  await test.step('sixty people check in, and the child’s guardian signs', async () => {
    await at('08:00');
    await openTab(ad, 'Schedule');
    await checkInEveryone(ad, 60);
    await expect(button(producer, 'Check-in')).toContainText('60 of 60 in');

    await openTab(ad, 'Releases');
    await tap(ad, 'New release');
    await tap(sheet, 'Greta Ashgrove');
    await tap(ad, 'Read the terms');
    await ad.getByRole('checkbox', { name: /I agree/ }).click();
    await tap(ad, 'Go on to sign');
    for (const name of ['Signature', 'Guardian’s signature']) await sign(ad, name);
    await tap(ad, 'Finish');
    await tap(ad, 'Crew: back to Releases');
    await tap(ad, 'Close');
  });

  await test.step('the kitchen runs late with no signal, and the rescue saves the day', async () => {
    await at('09:25');
    await openTab(ad, 'On Set');
    await tap(ad, 'Skip ahead to 2A');
    await expect(producer.getByRole('banner')).toContainText(/10\smin\sbehind/);
    await ad.context().setOffline(true);
    for (const clock of ['10:15', '10:55']) {
      await at(clock);
      await shootOneTake(ad);
      await tap(ad, 'Next shot');
    }
    await at('11:40');
    await expect(header).toContainText(/Wrap 18:40.*over.*, so wrap 18:55/);
    await tap(ad, 'End scene');
    await expect(header).toContainText(/25\smin\sbehind.*Wrap 18:55/);
    await tap(ad, 'Save the day');
    await tap(sheet, 'Apply: Carry 4C to Thu 15 Oct, Trim 7B by 5 min');
    await expect(text(ad, 'Offline — 10 changes waiting.')).toBeVisible();
    await ad.context().setOffline(false);
    await expect(producer.getByRole('banner')).toContainText(/On time.*Wrap 18:20/);
  });

  await test.step('a walk-on signs on their own phone', async () => {
    await openTab(ad, 'Releases');
    await tap(ad, 'Show QR');
    const walkOn = await guest(await shownLink(ad));
    await walkOn.getByLabel('Full name').fill('Ольга Константинопольская-Рождественская');
    await sign(walkOn, 'Signature');
    await walkOn.getByLabel('I agree').check();
    await tap(walkOn, 'Sign the release');
    await expect(text(ad, 'Signed ✓')).toBeVisible();
    await walkOn.close();
    await tap(ad, 'Close');
  });

  await test.step('the client asks for ten minutes more, and agrees to pay for them', async () => {
    await openTab(ad, 'On Set');
    await shootOneTake(ad);
    await tap(ad, 'Next shot');
    await tap(ad, '+10');
    await tap(ad, /^Why/);
    await choose(sheet, 'Client');
    await tap(ad, 'See draft');
    await tap(ad, 'Submit');
    await ad.getByLabel('Amount in USD').fill('1000');
    await choose(sheet, 'Crew');
    await tap(ad, 'Send the request');

    await openTab(producer, 'Budget');
    await tap(producer, '+$1,000 to Crew');
    await tap(producer, 'Ask the client');
    const client = await guest(await shownLink(producer));
    await client.getByLabel('Your full name').fill('Vera Northway');
    await tap(client, 'I agree');
    await expect(text(producer.getByRole('dialog'), 'Agreed by Vera Northway')).toBeVisible();
    await client.close();
    await tap(producer, 'Close');
    await tap(producer, 'Approve');
    await tap(producer, 'Approve +$1,000');
    await expect(text(ad, '$67,100')).toBeVisible();
  });

  await test.step('day 1 is locked', async () => {
    await at('18:30');
    await lockTheDay(producer);
    const report = pdfText(attachmentOf(await site.mailTo(MEMBERS.producer.email, /Wrap report.*14 Oct/), '.pdf'));
    for (const fact of [/4C.*Carried over/, /\+\$1,000\.00 +Client/, /Agreed by Vera/, /Greta Ashgrove/, /Ольга Конст/])
      expect(report).toMatch(fact);
    await tap(producer, 'Export');
    expect(pdfText(await downloaded(producer, /Editor’s log pdf/i))).toMatch(/2A.*2B.*4A/s);
  });

  await test.step('day 2 shoots what was carried, and is locked too', async () => {
    await at('16:45', '2026-10-15');
    await producer.goto('/app/shoots');
    await tap(producer, /Morning Kite.*Day 2 of 2/);
    await openTab(producer, 'On Set');
    await tap(producer, 'Shot list');
    await tap(producer, 'Roll take 1 of 4C');
    await tap(producer, 'Back');
    await tap(producer, 'Cut');
    await lockTheDay(producer);
    await tap(producer, 'Export');
    expect(String(await downloaded(producer, /Editor’s log csv/i))).toContain('4C');
  });
});
