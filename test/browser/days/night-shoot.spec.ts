import { button, expect, openSynced, openTab, tap, test, text } from '../../support/browser-test';
import { attachmentOf } from '../../support/callsheets';
import { pdfText } from '../../support/pdf';
import { checkInEveryone, lockTheDay, shootOneTake } from '../../support/phone-steps';
import { createShoot, csvFile, gridLines, importFile } from '../../support/planner-steps';
import { MEMBERS } from '../../support/plans';

// The clocks go back at 02:00, during the rooftop scene: its 180 minutes run from 00:30 to 02:30.
const SCHEDULE = csvFile(
  'Start,Minutes,Type,Title',
  '18:00,60,Crew call,Crew call',
  '19:00,270,Scene,Diner',
  '23:30,60,Lunch,Lunch',
  '00:30,180,Scene,Rooftop',
  '02:30,90,Scene,Subway',
  '04:00,,Wrap,Wrap',
);
const SHOTS = csvFile(
  'Scene,Shot,Description,Minutes',
  'Diner,1A,Through the window,270',
  'Rooftop,2A,The skyline,180',
  'Subway,3A,The last train,90',
);
const PEOPLE = csvFile(
  'Name,Role,Department,Email,Call',
  'Ines Park,Gaffer,Electric,ines@example.test,18:00',
  'محمد عبد الرحمن الهاشمي,Steadicam operator,Camera,mohammed@example.test,00:15',
);

test('a New York night crosses midnight and the clock change, and a phone comes back after the lock', async ({
  site,
  planner,
  phone,
  waitUntil,
}) => {
  test.slow();
  site.setTime('2026-10-31T12:00:00-04:00');
  const desk = await planner('producer');
  await createShoot(desk, { title: 'Last Train', date: '2026-10-31', call: '18:00', wrap: '04:00', zone: 'New York' });
  for (const [view, file] of Object.entries({ Schedule: SCHEDULE, Shots: SHOTS, People: PEOPLE }))
    await importFile(desk, view, file);
  await expect.poll(() => gridLines(desk, 'People', 'Call')).toEqual(['18:00', '00:15']);
  await openTab(desk, 'Callsheet');
  await tap(desk, 'Send');
  await tap(desk, 'Send to 2 people');
  const lateCall = await site.mailTo('mohammed@example.test');
  expect(lateCall.subject).toMatch(/00:15.*Sun 1 Nov|Sun 1 Nov.*00:15/);
  expect(String(attachmentOf(lateCall, '.ics'))).toContain('DTSTART:20261101T041500Z');
  expect(pdfText(attachmentOf(lateCall, '.pdf'))).toMatch(/18:00.*clocks go back 1\sh.*00:30.*Rooftop.*02:30.*Subway/s);

  const ad = await phone('ad', '', { colorScheme: 'dark', viewport: { width: 320, height: 568 } });
  const producer = await phone('producer', '', { timezoneId: 'Europe/London' });
  await tap(ad, 'Last Train');
  await waitUntil('2026-10-31T18:00:00-04:00');
  await checkInEveryone(ad, 2);
  await openTab(ad, 'On Set');
  await waitUntil('2026-10-31T19:00:00-04:00');
  await tap(ad, 'Skip ahead to 1A');
  await shootOneTake(ad);
  await waitUntil('2026-10-31T23:30:00-04:00');
  await tap(ad, 'End scene');
  await tap(ad, /^Start Lunch$/);

  await waitUntil('2026-11-01T00:30:00-04:00');
  await tap(ad, 'Skip ahead to 2A');
  await expect(producer.getByRole('heading', { name: 'Today' })).toBeVisible();
  await tap(producer, /Last Train.*Live/);
  // The second 01:30 of the night, two hours into the scene.
  await waitUntil('2026-11-01T01:30:00-05:00');
  await expect(ad.getByRole('timer')).toContainText('59:');
  await tap(ad, '+10');
  await expect(producer.getByRole('banner')).toContainText(/10\smin\sbehind.*Wrap 04:10.*04:00/);
  await expect(button(producer, /^02:40.*Subway/)).toBeVisible();

  await waitUntil('2026-11-01T02:40:00-05:00');
  await shootOneTake(ad);
  await tap(ad, 'End scene');
  await expect(button(producer, /Rooftop/)).toContainText('Done');
  await ad.context().setOffline(true);
  await shootOneTake(ad);
  await waitUntil('2026-11-01T04:00:00-05:00');
  await tap(ad, 'End scene');
  await lockTheDay(producer);
  const first = pdfText(attachmentOf(await site.mailTo(MEMBERS.owner.email, /Wrap report/), '.pdf'));
  expect(first).toMatch(/clocks go back.*Rooftop +Plan +00:30–02:30\s+Actual +00:30–02:40.*The last train +Not shot/s);

  await waitUntil('2026-11-01T04:30:00-05:00');
  await ad.context().setOffline(false);
  await tap(ad, /^4 changes/);
  await expect(text(ad, 'held for the producer').first()).toBeVisible();
  await tap(ad, 'Back');
  await expect(text(producer, '4 changes arrived after the lock.')).toBeVisible();
  await openTab(desk, 'Wrap');
  await expect(text(desk, 'Cut 3A take 1')).toBeVisible();
  await tap(desk, 'Reopen the day');
  await tap(desk.getByRole('dialog'), 'Reopen');
  await tap(desk, 'Apply all');
  await expect(text(ad, 'not applied')).toBeHidden();
  await desk.getByLabel('Ines Park: out').fill('4a');
  await desk.keyboard.press('Enter');
  await tap(desk, 'Lock day');
  await tap(desk, 'Lock and send');
  const second = pdfText(attachmentOf(await site.mailTo(MEMBERS.owner.email, /Wrap report 2/), '.pdf'));
  expect(second).toMatch(/02:40–04:00.*The last train +Done +02:40/s);
  // Eleven hours passed, and one was lunch.
  expect(second).toMatch(/Ines Park .*18:00 +04:00 +1\s?h +10\.00/);

  // The next day of a job abroad takes its zone, currency and rates.
  const pickups = await site.plan({
    title: 'Pickups',
    date: '2026-11-03',
    timeZone: 'America/Toronto',
    currency: 'CAD',
  });
  await pickups.act('deadlines.edit', { id: pickups.id, set: { overtimeRate: 90_000 } });
  await openSynced(desk, '/plan/');
  await expect(desk.getByRole('link', { name: 'Pickups' })).toBeVisible();
  await createShoot(desk, { title: 'Pickups', date: '2026-11-04', call: '19:00', wrap: '03:00' });
  await expect(text(desk, 'Day 2 of 2 · America/Toronto time')).toBeVisible();
  await expect(text(desk, /planned (for )?03:00|03:00, as planned/)).toBeVisible();
  await openTab(desk, 'Deadlines');
  await expect(desk.getByLabel('Overtime, whole crew')).toHaveValue('CA$900');
});
