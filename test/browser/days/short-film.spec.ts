import { button, expect, openTab, tap, test, text } from '../../support/browser-test';
import { addressOf, attachmentOf, emailOf, pageOf } from '../../support/callsheets';
import { pdfText } from '../../support/pdf';
import { lockTheDay } from '../../support/phone-steps';
import { cell, gridLines, paste } from '../../support/planner-steps';
import { MEMBERS } from '../../support/plans';
import { screenplayPdf } from '../../support/screenplay';

const DRAFT = [
  ['1', 'INT. MILLER HOUSE - KITCHEN - DAY', ['NORA', 'WALT'], 'Who sold the boat?'],
  ['2', 'INT. MILLER HOUSE - ATTIC - DAY', ['NORA'], 'Here is his logbook.'],
  ['3', 'EXT. DOCK - RAMP - DAY', ['NORA', 'ELI'], 'Mind that rope.'],
  ['4', 'EXT. DOCK - FAR END - DAY', ['ELI', 'WALT'], 'She sails at six.'],
  ['5', 'INT. DINER - BOOTH - DAY', ['NORA', 'ELI'], 'Two coffees, black.'],
  ['6', 'INT. DINER - COUNTER - NIGHT', ['ELI'], 'Keep your change.'],
  ['7', 'INT. BOAT SHED - BENCH - DAY', ['WALT', 'ELI'], 'Pass me a chisel.'],
  ['8', 'INT. BOAT SHED - LOFT - DAY', ['NORA', 'WALT'], 'Those sails are rotten.'],
  ['9', 'INT. FERRY - CABIN - DAY', ['NORA'], 'One way, please.'],
  ['10', 'INT. FERRY - BRIDGE - NIGHT', ['NORA', 'WALT'], 'Take us home.'],
];
const REVISION = [
  ...DRAFT.slice(0, 4),
  ['5', 'INT. DINER - BOOTH - DAY', ['NORA', 'ELI'], 'Two coffees, and pie.'],
  ['6', 'OMITTED', []],
  ...DRAFT.slice(6, 9),
  ['9A', 'INT. FERRY - HOLD - DAY', ['WALT'], 'Something is leaking.'],
  DRAFT[9],
];

const onDay = (number, clock) => `2026-10-${14 + number}T${clock}:00-07:00`;
const dayName = (number) => new RegExp(`^Day \\d · \\w+ ${14 + number} Oct`);
const sideBar = (desk, name) => desk.getByRole('navigation').getByRole('link', { name }).click();

async function openView(desk, place, view) {
  await sideBar(desk, place);
  await openTab(desk, view);
}

/** Pastes rows into a grid, from the first cell under a heading. */
async function fillColumn(desk, title, ...rows) {
  await expect(desk.getByRole('columnheader', { name: title, exact: true })).toBeAttached();
  const column = (await desk.getByRole('columnheader').allTextContents()).indexOf(title) - 1;
  await desk.getByRole('row').nth(1).getByRole('gridcell').nth(column).click();
  await paste(desk, rows.join('\n'));
  await expect(cell(desk, rows.at(-1).split('\t')[0])).toBeAttached();
}

async function send(desk, people) {
  await tap(desk, /^Send$/);
  await tap(desk, people ? `Send to ${people} people` : /^Send to \d/);
  await expect(desk.getByRole('dialog')).toBeHidden();
}

test('a five-day short goes from a PDF script to its last wrap, through rain, a recast and a revision', async ({
  site,
  planner,
  phone,
  guest,
  waitUntil,
}) => {
  test.setTimeout(300_000);
  site.lookUps.rainsAt = (time) => time >= Date.parse(onDay(2, '05:00')) && time < Date.parse(onDay(2, '20:00'));
  const desk = await planner('owner');
  const openProject = (view) => openView(desk, 'The Last Ferry', view);
  const sheet = desk.frameLocator('iframe').locator('body');
  const mailsTo = async (name) => (await site.mails()).filter((mail) => addressOf(mail) === emailOf(name));

  await test.step('the script gives scenes, cast and locations', async () => {
    await tap(desk, 'Start from a script');
    await desk.getByLabel('Name of a new project').fill('The Last Ferry');
    await tap(desk, 'Choose its script');
    await desk.getByLabel('File to import').setInputFiles(screenplayPdf(DRAFT));
    await tap(desk, 'Import 10 scenes');
    await openTab(desk, 'Cast');
    await fillColumn(desk, 'Actor', ...['Ava', 'Marcus', 'Luis'].map((name) => `${name}\t${emailOf(name)}`));
    await openTab(desk, 'Crew');
    await fillColumn(desk, 'Name', `Ravi\t1st AD\t\tCrew\tyes\tyes\t${emailOf('Ravi')}\t+1 213 555 0100`);
    await openTab(desk, 'Locations');
    await tap(desk, 'Give each set a location');
    await expect
      .poll(() => gridLines(desk, 'Locations', 'Name'))
      .toEqual(['MILLER HOUSE', 'DOCK', 'DINER', 'BOAT SHED', 'FERRY']);
    await fillColumn(desk, 'Address', '1 Mill Lane', '2 Quay Road', '3 High Street', '4 Yard Row', '5 Pier Head');
  });

  await test.step('five days get two scenes each', async () => {
    await tap(desk, 'Add days');
    await desk.getByLabel('First date').fill('2026-10-15');
    await desk.getByLabel('Last date').fill('2026-10-19');
    await tap(desk, 'Add 5 days');
    await openTab(desk, 'Stripboard');
    const unscheduled = desk.getByRole('listbox', { name: 'Unscheduled' }).getByRole('option');
    for (const number of [1, 2, 3, 4, 5]) {
      await unscheduled.first().click();
      await unscheduled.nth(1).click({ modifiers: ['ControlOrMeta'] });
      await tap(desk, 'Move to');
      await desk.getByRole('menuitem', { name: `Day ${number}` }).click();
      await expect(unscheduled).toHaveCount(10 - 2 * number);
    }
  });

  const [ad, producer] = [await phone('ad'), await phone('producer')];

  await test.step('two people send the first callsheet, and it goes once', async () => {
    await openView(desk, dayName(1), 'Callsheet');
    await tap(desk, 'Turn on look-ups');
    await tap(desk, 'It takes emergencies: Example General');
    await tap(desk, 'Attach this day’s sides');
    await expect(text(desk, /KB · For 3 people$/)).toBeVisible();
    await tap(ad, /15 Oct/);
    await openTab(ad, 'Callsheet');
    await expect(button(ad, '1 file')).toBeVisible();
    await ad.context().setOffline(true);
    await tap(ad, /^Send/);
    await tap(ad, 'Send to 3 people');
    await send(desk, 3);
    await ad.context().setOffline(false);
    const call = await site.mailTo(emailOf('Ava'));
    expect(pdfText(attachmentOf(call, 'pdf'))).toMatch(/Example General[\s\S]*Ava\s+NORA\s+SW[\s\S]*06:30/);
    await tap(await guest(pageOf(call)), 'Confirm');
    await expect(text(ad, '1 of 3 confirmed')).toBeVisible();
    await expect(text(ad, /waiting/)).toHaveCount(0);
    expect(await mailsTo('Ava')).toHaveLength(1);
  });

  await test.step('day 1 has a wrong tap, an hour with none, and an attic with no signal', async () => {
    await waitUntil(onDay(1, '07:00'));
    await openTab(ad, 'Schedule');
    await tap(ad, 'Check-in');
    await tap(ad, /^Marcus/);
    await tap(ad, 'Undo');
    await tap(ad, /^Ava/);
    await expect(button(ad, /^Ava/)).toContainText(/In\s07:00/);
    await expect(text(ad, /^1 of 3 in/)).toBeVisible();
    await tap(ad, 'Back');
    await openTab(ad, 'On Set');
    await tap(ad, 'Start Crew call');
    await waitUntil(onDay(1, '07:30'));
    await tap(ad, /^Start .*KITCHEN/);
    await waitUntil(onDay(1, '10:30'));
    await expect(ad.getByRole('banner')).toContainText('60 min over');
    await tap(ad, 'It ended on time, at 09:30');
    await ad.context().setOffline(true);
    await tap(ad, /^Start .*ATTIC/);
    await waitUntil(onDay(1, '12:00'));
    await tap(ad, 'End block');
    await expect(text(ad, /^Offline — \d changes waiting/)).toBeVisible();
    await ad.context().setOffline(false);
    await expect(text(ad, /waiting/)).toHaveCount(0);
    await ad.close();
    await tap(producer, /15 Oct/);
    await lockTheDay(producer);
    await expect(text(desk, 'Camera wrap 12:00')).toBeVisible();
  });

  await test.step('day 2 is rained off, and its scenes find other days', async () => {
    await openView(desk, dayName(2), 'Callsheet');
    await expect(sheet).toContainText('Rain');
    await send(desk, 4);
    await site.mailTo(emailOf('Luis'));
    await openProject('Stripboard');
    await expect(text(desk, /Rain from .* DOCK/)).toBeVisible();
    await expect(text(desk, 'Wrapped')).toBeVisible();
    await sideBar(desk, 'Home');
    await desk.getByRole('link', { name: /Rain from .* DOCK/ }).click();
    await tap(desk, 'More for this callsheet');
    await desk.getByRole('menuitem', { name: 'Call off the day' }).click();
    await desk.getByLabel('Reason').fill('Rain all day');
    await tap(desk.getByRole('dialog'), /^Call/);
    expect((await site.mailTo(emailOf('Luis'), /off|cancel/i)).text).toContain('Rain all day');
    await sideBar(desk, 'Home');
    await desk.getByRole('link', { name: '2 unshot scenes need a new day' }).click();
    await tap(desk, 'Arrange the days');
    await tap(desk, 'Apply this plan');
    await expect(desk.getByRole('listbox', { name: /^Day/ }).getByRole('option')).toHaveCount(10);
  });

  await test.step('Eli is recast after day 3’s callsheet has gone', async () => {
    await waitUntil(onDay(2, '10:00'));
    await openView(desk, dayName(3), 'Callsheet');
    await tap(desk.getByRole('region', { name: 'DINER' }), 'It takes emergencies: Example General');
    await tap(desk, 'Attach this day’s sides');
    await expect(text(desk, /KB · For \d people$/)).toBeVisible();
    await send(desk);
    await site.mailTo(emailOf('Luis'), /17 Oct/);
    await openProject('Cast');
    await cell(desk, /^Luis/).click();
    await paste(desk, `Zoe\t${emailOf('Zoe')}`);
    await tap(desk, 'Replace Luis');
    await expect
      .poll(() => gridLines(desk, 'Cast', 'No.', 'Character', 'Actor'))
      .toEqual(['1 NORA Ava', '2 WALT Marcus', '3 ELI Zoe']);
  });

  await test.step('a revision outdates the sides, and a new diner loses the old one’s hospital', async () => {
    await openTab(desk, 'Scenes');
    await tap(desk, 'Import');
    await desk.getByLabel('File to import').setInputFiles(screenplayPdf(REVISION));
    await tap(desk, 'Import 3 scenes');
    await openTab(desk, 'Locations');
    await tap(desk, 'Give each set a location');
    await cell(desk, '3 High Street').click();
    await paste(desk, '30 Other Road');
    await openTab(desk, 'Stripboard');
    await desk.getByRole('option', { name: 'HOLD' }).click();
    await tap(desk, 'Move to');
    await desk.getByRole('menuitem', { name: '19 Oct' }).click();
    await sideBar(desk, 'Home');
    await desk.getByRole('link', { name: 'The attached sides are out of date' }).click();
    await expect(desk.getByRole('note', { name: 'Check before sending' })).toContainText(/hospital for.*DINER/);
    await expect(sheet).not.toContainText('Example General');
    await tap(desk.getByRole('region', { name: 'DINER' }), 'It takes emergencies: St Example');
    await tap(desk, 'Update the sides');
    await expect(button(desk, 'Update the sides')).toBeHidden();
    await expect(text(desk, /KB · For \d people$/)).toBeVisible();
    await send(desk);

    const zoe = await guest(pageOf(await site.mailTo(emailOf('Zoe'))));
    const link = await zoe.getByRole('link', { name: 'Sides' }).getAttribute('href');
    const sides = pdfText(await (await zoe.request.get(link)).body());
    expect([sides.includes('and pie'), sides.includes('Keep your change')]).toEqual([true, false]);
    expect((await mailsTo('Luis')).at(-1).subject).toMatch(/cancel.*17 Oct/i);
    expect((await mailsTo('Ava')).at(-1).text).toMatch(/New attachment: Sides[\s\S]*hospital for DINER: St Example/);
  });

  await test.step('the last three days are shot, and nothing is owed', async () => {
    for (const number of [3, 4, 5]) {
      await openView(desk, dayName(number), 'Callsheet');
      if (number > 3) await send(desk);
      await openTab(desk, 'Plan');
      await expect(cell(desk, 'Crew call')).toBeVisible();
      const blocks = await gridLines(desk, 'Schedule', 'Start', 'Title');
      await producer.goto(desk.url().replace('/plan/', '/app/').replace('schedule', 'on-set'));
      for (const block of blocks) {
        await waitUntil(onDay(number, block.slice(0, 5)));
        await tap(producer, new RegExp(`^Start .*${block.slice(6)}`));
      }
      await waitUntil(onDay(number, '18:00'));
      await tap(producer, 'End block');
      await lockTheDay(producer);
    }
    await openProject('Overview');
    await expect(desk.getByRole('definition')).toHaveText([/^10\sscenes/, /^0\sscenes/, /^0\sscenes/, /^0\sscenes/]);
    await expect(desk.getByRole('row', { name: /ELI Zoe/ })).toContainText('SW');
    const reports = (await site.mails()).filter(
      (mail) => addressOf(mail) === MEMBERS.producer.email && /Wrap report/i.test(mail.subject),
    );
    expect(reports).toHaveLength(4);
    expect(pdfText(reports[3].attachments[0].content)).toContain('HOLD');
    await sideBar(desk, 'Home');
    await expect(text(desk, 'Wrapped')).toBeVisible();
    await expect(text(desk, 'Needs you')).toBeHidden();
  });
});
