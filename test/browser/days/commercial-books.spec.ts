import { timeOfDayIn, toIso } from '@shootday/core';
import { strFromU8, unzipSync } from 'fflate';
import { button, choose, downloaded, expect, openTab, tap, test, text } from '../../support/browser-test';
import { pageOf } from '../../support/callsheets';
import { makeClip } from '../../support/footage-files';
import { pdfText } from '../../support/pdf';
import { checkInEveryone, lockTheDay } from '../../support/phone-steps';
import { createShoot, csvFile, importFile } from '../../support/planner-steps';
import { LOS_ANGELES } from '../../support/plans';
import { signature } from '../../support/signing';

const [DAY_1, DAY_2] = ['2026-10-14', '2026-10-15'];
const PEOPLE = csvFile(
  'Name,Department,Role,Email,Call,Talent,Age,Guardian,Guardian email',
  'Gus Marlow,Electric,Gaffer,gus@example.test,07:00,no,,,',
  'Rue Okoye,Production,Runner,rue@example.test,07:00,no,,,',
  'Greta Ashgrove,Cast,Child,,07:00,yes,9,Lev Ashgrove,lev@example.test',
  'Vera Northway,Agency,Agency producer,vera@example.test,07:00,no,,,',
);
const FILES = {
  [DAY_1]: {
    Schedule: csvFile('Start,Minutes,Scene,Title', '07:30,270,1,Kitchen', '12:00,60,,Lunch', '13:00,300,2,Garden'),
    Shots: csvFile('Scene,Shot,Description,Minutes', '1,1A,Breakfast,120', '1,1B,The pour,150', '2,2A,The kite,300'),
    People: PEOPLE,
    Budget: csvFile('Category,Planned', 'Crew,2000', 'Talent,900', 'Catering,300'),
  },
  [DAY_2]: {
    Schedule: csvFile('Start,Minutes,Scene,Title', '07:30,210,3,Tabletop'),
    Shots: csvFile('Scene,Shot,Description,Minutes', '3,3A,The pack,210'),
    People: PEOPLE,
  },
};
/** Camera A is on another zone's time, and B is four minutes fast. */
const CLOCK_ERRORS = { A: -7 * 3_600_000, B: 240_000 };

/** The values in these columns of a CSV, a line for each row. None of them may follow a quoted comma. */
function columns(bytes, ...titles) {
  const [heads, ...rows] = strFromU8(bytes)
    .trim()
    .split(/\r?\n/)
    .map((row) => row.split(','));
  return rows.map((row) =>
    titles
      .map((title) => row[heads.indexOf(title)])
      .join(' ')
      .trim(),
  );
}

test('a two-day commercial with two cameras, petty cash and payroll, to the editor’s and accountant’s files', async ({
  site,
  planner,
  phone,
  guest,
  waitUntil,
}, info) => {
  test.slow();
  // Well into the minute, since a phone with no signal falls a little behind at each move of the clock.
  const at = (clock, date = DAY_1) => waitUntil(`${date}T${clock}:12-07:00`);
  const desk = await planner('producer');
  const dayUrls = {};

  await test.step('both days are planned, with rates, cameras and a float', async () => {
    for (const [date, files] of Object.entries(FILES)) {
      await desk.getByRole('link', { name: 'Shoots' }).first().click();
      await createShoot(desk, { title: 'Oat Crunch', date, call: '07:00', wrap: date === DAY_1 ? '18:00' : '11:00' });
      dayUrls[date] = desk.url().replace(/[^/]+$/, '');
      for (const [view, file] of Object.entries(files)) await importFile(desk, view, file);
    }
    await openTab(desk, 'Details');
    for (const [label, value] of Object.entries({ Agency: 'Northway and Fell', 'Purchase order': '7731' })) {
      await desk.getByLabel(label).fill(value);
      await desk.keyboard.press('Enter');
    }
    await tap(desk, 'Previous day');
    await openTab(desk, 'Wrap');
    await tap(desk, 'Rates');
    for (const [name, rate] of Object.entries({ 'Gus Marlow': '617', 'Rue Okoye': '253', 'Greta Ashgrove': '411' })) {
      await desk.getByLabel(`${name}: day rate`).fill(rate);
      await desk.keyboard.press('Enter');
    }
    await expect(desk.getByLabel('Vera Northway: day rate')).toBeHidden();
    await button(desk.getByRole('dialog'), 'Close').last().click();
    await openTab(desk, 'Deadlines');
    await tap(desk, 'Fill overtime');
    await openTab(desk, 'Footage');
    for (const name of ['Add a camera', /^Add$/, 'Add a camera', /^Add$/]) await tap(desk, name);
    await expect(text(desk, 'Card B001 · next B001C001')).toBeVisible();
    await openTab(desk, 'Budget');
    await tap(desk, 'Hand out a float');
    await desk.getByLabel('Holder').selectOption('Rue Okoye, Runner');
    await desk.getByLabel('Amount in USD').fill('200');
    await tap(desk, 'Hand it out');
  });

  const [ad, producer] = [await phone('ad'), await phone('producer')];
  for (const page of [ad, producer]) await tap(page, /Oat Crunch.*Day 1 of 2/);
  const sheet = ad.getByRole('dialog');
  const approve = () => ad.getByRole('checkbox', { name: 'Approve' }).click();

  function record(name, from, seconds) {
    return makeClip(info.outputPath('cards', name.slice(0, 4), `${name}.mov`), {
      seconds,
      stamp: toIso(from + CLOCK_ERRORS[name[0]]),
      timecode: `${timeOfDayIn(from, LOS_ANGELES)}:00`,
    });
  }
  async function timeOfTap(name) {
    await ad.evaluate(() =>
      addEventListener('click', () => Object.assign(window, { tapped: Date.now() }), { capture: true, once: true }),
    );
    await tap(ad, name);
    return ad.evaluate('tapped');
  }
  async function shoot(seconds, ...clips) {
    const rolled = await timeOfTap('Roll take');
    await waitUntil(rolled + seconds * 1000);
    const length = Math.round(((await timeOfTap('Cut')) - rolled) / 1000);
    await Promise.all(clips.map((name) => record(name, rolled - 2000, length + 4)));
    return rolled;
  }
  async function checkOut(who) {
    await openTab(ad, 'Schedule');
    for (const name of ['Check-in', 'Check people out', who, 'Back']) await tap(ad, name);
  }
  async function addExpense(page, amount) {
    await openTab(page, 'Budget');
    await tap(page, 'Add an expense');
    await page.getByLabel('Amount in USD').fill(amount);
    await choose(page, 'Catering');
    await choose(page, 'Rue Okoye’s float');
    await tap(page, 'Save the expense');
  }

  await test.step('the kitchen is shot with no signal, and the wrong camera’s card is changed and taken back', async () => {
    await openTab(ad, 'Callsheet');
    await tap(ad, /^Send$/);
    await tap(sheet, 'Send to');
    await at('07:00');
    await openTab(ad, 'Schedule');
    await checkInEveryone(ad, 4);
    await openTab(ad, 'On Set');
    await ad.context().setOffline(true);
    await tap(ad, 'Skip ahead to 1A');
    await at('08:10');
    await shoot(24, 'A001C001', 'B001C001');
    await approve();
    await at('08:14');
    await shoot(41, 'A001C002', 'B001C002');
    await approve();
    await tap(ad, 'Next shot');
    await tap(ad, 'Cameras and sound');
    await tap(sheet, 'New card in Camera B');
    await tap(ad, 'Undo');
    await tap(ad, 'Cameras and sound');
    await tap(sheet, 'New card in Camera A');
    await expect(text(ad, 'A002C001 · B001C003')).toBeVisible();
    await at('10:37');
    await shoot(17, 'A002C001', 'B001C003');
    await approve();
    await at('12:00');
    await tap(ad, 'End scene');
    await tap(ad, 'Start Lunch');
  });

  await test.step('two people enter one receipt, and the runner sends another from her page', async () => {
    for (const page of [ad, producer]) await addExpense(page, '42');
    await ad.context().setOffline(false);
    await expect(text(producer, '$3,116 left')).toBeVisible();
    await tap(producer, /duplicate/i);
    await tap(producer, 'Remove the expense');
    const runner = await guest(pageOf(await site.mailTo('rue@example.test')));
    await runner.getByRole('link', { name: 'Send a receipt' }).click();
    await runner
      .getByLabel('Photo of the receipt')
      .setInputFiles({ name: 'till.png', mimeType: 'image/png', buffer: await signature() });
    await runner.getByLabel('Amount in USD').fill('118.50');
    await tap(runner, 'Send it');
    await tap(producer, /\$118\.50/);
    await runner.close();
    await choose(producer, 'Catering');
    await tap(producer, 'Accept');
    await expect(text(ad, '$3,039.50 left')).toBeVisible();
  });

  await test.step('camera B leaves the garden to shoot cutaways, and the day runs into overtime', async () => {
    await at('13:00');
    await openTab(ad, 'On Set');
    await tap(ad, /^Start .*Garden/);
    await at('15:21');
    await shoot(33, 'A002C002', 'B001C004');
    await tap(ad, 'Cameras and sound');
    await tap(sheet, 'Sit out: Camera B');
    await at('16:00');
    await checkOut('Cast');
    await openTab(ad, 'On Set');
    await at('18:52');
    await record('B001C005', (await shoot(52, 'A002C003')) - 20_000, 95);
    await approve();
    await tap(ad, 'End scene');
    await at('19:00');
    await checkOut('Check out everyone');
    await tap(ad, 'Wrap the day');
    await tap(ad, 'Time cards');
    await expect(sheet).not.toContainText('$');
    await tap(sheet, 'Greta Ashgrove');
    await tap(sheet, 'Meals, school and rest');
    await sheet.getByLabel('School').fill('3h');
    await sheet.getByLabel('Rest').fill('1h');
    await tap(sheet, 'Save');
    await lockTheDay(producer);
  });

  await test.step('day 2 carries the cameras on', async () => {
    await at('07:00', DAY_2);
    await ad.goto('/app/shoots');
    await tap(ad, /Oat Crunch.*Day 2 of 2/);
    await checkInEveryone(ad, 4);
    await openTab(ad, 'On Set');
    await tap(ad, 'Skip ahead to 3A');
    for (const name of ['More', 'Cameras and slate', 'Carry on', 'Close']) await tap(ad, name);
    await expect(text(ad, 'A003C001 · B002C001')).toBeVisible();
    for (const [index, clock] of ['08:03', '08:09', '09:40'].entries()) {
      await at(clock, DAY_2);
      await shoot(20 + 15 * index, `A003C00${index + 1}`, `B002C00${index + 1}`);
    }
    await approve();
    await at('11:00', DAY_2);
    await desk.goto(`${dayUrls[DAY_2]}wrap`);
    await tap(desk, 'Check out everyone left');
    await tap(desk, /^Greta Ashgrove: meals/);
    await desk.getByRole('dialog').getByLabel('School').fill('0');
    await desk.getByRole('dialog').getByLabel('Rest').fill('1h');
    await tap(desk, 'Save');
    await tap(desk, 'Approve 3 cards');
    await tap(desk, 'Approve $1,281.00');
  });

  await test.step('the cards are read, and one is missed at first', async () => {
    async function read(card, files) {
      await desk.getByLabel('Folder of cards').setInputFiles(info.outputPath('cards', card));
      await expect(button(desk, new RegExp(`^${card}C`))).toHaveCount(files);
    }
    await openTab(desk, 'Footage');
    await read('A003', 3);
    await read('B002', 3);
    await expect(text(desk, 'Every approved take has a clip.')).toBeVisible();
    await desk.goto(`${dayUrls[DAY_1]}footage`);
    await read('A001', 2);
    await read('B001', 5);
    await expect(text(desk, /2A take 2 at 18:52 lacks Camera A \(A002C003\)\.$/)).toBeVisible();
    await read('A002', 3);
    await expect(text(desk, 'Every approved take has a clip.')).toBeVisible();
    await tap(desk, 'Not a take: B001C005');
    await expect(text(desk, 'doubtful match')).toBeHidden();
    await desk.getByLabel('Covers').selectOption('The whole project');
    expect(columns(await downloaded(desk, /Resolve/), 'File Name', 'Shot', 'Take', 'Keywords')).toEqual([
      ...['A001C001.mov 1A 1 Hold', 'B001C001.mov 1A 1 Hold'],
      ...['A001C002.mov 1A 2 Approved', 'B001C002.mov 1A 2 Approved'],
      ...['A002C001.mov 1B 1 Approved', 'B001C003.mov 1B 1 Approved'],
      ...['A002C002.mov 2A 1', 'B001C004.mov 2A 1'],
      'A002C003.mov 2A 2 Approved',
      ...['A003C001.mov 3A 1', 'B002C001.mov 3A 1'],
      ...['A003C002.mov 3A 2', 'B002C002.mov 3A 2'],
      ...['A003C003.mov 3A 3 Approved', 'B002C003.mov 3A 3 Approved'],
      'B001C005.mov',
    ]);
    expect(String(await downloaded(desk, 'Avid'))).toMatch(/A002C001\tVA1\t10:37:.*\tA002C001.mov\t25\tA\tA002\t/);
  });

  await test.step('a time card is disputed, all are approved, and the books go to the accountant', async () => {
    await openTab(desk, 'Wrap');
    await tap(desk, 'Send 3');
    await tap(desk, /^Send$/);
    const mail = await site.mailTo('gus@example.test', /time card/i);
    const gaffer = await guest(/http\S+/.exec(mail.text)[0]);
    await gaffer.getByLabel('If something is wrong').fill('Is the overtime in this?');
    await tap(gaffer, 'Dispute this card');
    await expect(text(desk, 'Disputed · Is the overtime in this?')).toBeVisible();
    await tap(desk, 'Approve 2 cards');
    await tap(desk, /^Approve \$/);
    await tap(desk, 'Card of Gus Marlow');
    await tap(desk, /^Approve \$/);
    await openTab(desk, 'Budget');
    const books = unzipSync(await downloaded(desk, 'For the accountant'));
    expect(Object.keys(books)).toEqual([
      'Cost report.pdf',
      'Cost report.xlsx',
      'Float statements.pdf',
      'Receipts/0002 2026-10-14.png',
      'Expenses.csv',
      'Time cards/1 2026-10-14.pdf',
      'Time cards/2 2026-10-15.pdf',
      'Payroll.csv',
    ]);
    // The eleventh hour is paid at one and a half times a tenth of the day's rate.
    expect(columns(books['Payroll.csv'], 'Name', 'Hours worked', 'Approved')).toEqual([
      ...['Gus Marlow 11.00 709.55', 'Rue Okoye 11.00 290.95', 'Greta Ashgrove 8.00 411.00'],
      ...['Gus Marlow 4.00 617.00', 'Rue Okoye 4.00 253.00', 'Greta Ashgrove 4.00 411.00'],
    ]);
    expect(columns(books['Expenses.csv'], 'Amount')).toEqual(['42.00', '118.50']);
    expect(pdfText(books['Cost report.pdf'])).toMatch(
      /Northway and Fell.*7731.*Total +\$3,200.00 +\$3,200.00 +\$2,853.00/s,
    );
    expect(pdfText(books['Float statements.pdf'])).toContain('RUE OKOYE HOLDS $39.50');
  });

  await test.step('the AD’s phone holds the receipts, and no rate or pay', async () => {
    await openTab(ad, 'Budget');
    await choose(ad, 'The project');
    await expect(text(ad, '$3,039.50 left')).toBeVisible();
    const stored = JSON.stringify(await ad.context().storageState({ indexedDB: true }));
    expect(stored).toMatch(/\b11850\b/);
    expect(stored).not.toMatch(/dayRate|\b(61700|25300|41100|70955)\b/);
  });
});
