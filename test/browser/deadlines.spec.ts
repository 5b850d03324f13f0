import { button, expect, notificationsOf, tap, test, text } from '../support/browser-test';
import { REFERENCE_DAY, referenceDeadlines, SECOND_DAY } from '../support/plans';

test('save the day', async ({ site, phone }) => {
  const [shoot, next] = [await site.plan(REFERENCE_DAY), await site.plan(SECOND_DAY)];
  const day = await shoot.day();
  await shoot.act('batch', { actions: referenceDeadlines(day) });
  for (const [label, from, to] of [
    ['2A', '09:25', '10:15'],
    ['2B', '10:15', '10:55'],
    ['2C', '10:55'],
  ]) {
    await shoot.act('shot.start', { id: day.shot(label).id }, { at: from });
    if (to) await shoot.act('shot.finish', { id: day.shot(label).id }, { at: to });
  }
  site.setTime(shoot.time('11:40'));
  // The plans would change when tomorrow's shoot arrived, so the phone gets that first.
  const page = await phone('ad', `shoots/${next.id}/schedule`);
  await expect(button(page, 'Check-in')).toBeVisible();
  await page.goto(`/app/shoots/${shoot.id}/on-set`);
  await tap(page, 'Save the day');
  await expect(text(page, 'Carry 4C to Thu 15 Oct')).toBeVisible();
  await tap(page, 'Close');
  await page.context().setOffline(true);

  await tap(page, 'End scene');
  await tap(page, 'Greta leaves 25 min late, +3 risks');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(
    /About \$2,800 extra.*Greta Ashgrove’s limit as a minorDue 16:30, heading for 16:5525 min over/s,
  );
  await tap(sheet, 'Save the day');
  await expect(sheet).toContainText(/Best planMeets every deadline.*Today ends 18:20\. Thu 15 Oct then ends/);
  await tap(sheet, 'Apply: Carry 4C to Thu 15 Oct, Trim 7B by 5 min, to 30 min');
  await expect(page.getByRole('banner')).toContainText(/On time.*Wrap 18:20/);

  await tap(page, 'Undo');
  await expect(page.getByRole('banner')).toContainText('25 min behind');
  await tap(page, 'Save the day');
  await tap(sheet, 'Apply: Carry 4C');
  await expect(button(page, 'End Basement by 12:55 for the light')).toBeVisible();
  await expect(button(page, '+5 min on 4A. 5 min of light lost')).toBeVisible();
  await expect(
    button(
      page,
      '+10 min on 4A. Greta leaves 5 min late · 10 min of light lost · Lunch 5 min late · About $1,000 extra',
    ),
  ).toContainText('$1,000');

  await page.context().setOffline(false);
  await expect.poll(async () => (await next.day()).shots.where('label', '4C')).toMatchObject([{ status: 'todo' }]);
  expect((await shoot.day()).shot('7B').extraMinutes).toBe(-5);
});

test('a deadline that comes to be at risk raises one silent alert', { tag: '@notifications' }, async ({
  site,
  phone,
  waitUntil,
}) => {
  const shoot = await site.plan(REFERENCE_DAY);
  await shoot.act('batch', { actions: referenceDeadlines(await shoot.day()) });
  site.setTime(shoot.time('09:00'));
  const page = await phone('ad', `shoots/${shoot.id}/on-set`, { permissions: ['notifications'] });
  await tap(page, 'Skip ahead to 2A');
  await tap(page, '+10 min on 2A. 5 min of light lost');
  const alerts = [
    { title: 'At risk: Light for Golden hour', body: 'Daylight ends 18:20, heading for 18:25.', silent: true },
  ];
  await expect.poll(() => notificationsOf(page)).toMatchObject(alerts);

  await tap(page, '+5');
  await expect(button(page, 'Daylight ends 18:20, heading for 18:30')).toBeVisible();
  await page.reload();
  await waitUntil(shoot.time('09:02'));
  await expect(page.getByRole('timer')).toContainText('1:02');
  expect(await notificationsOf(page)).toMatchObject(alerts);
});

test('the planner sets limits and rates, and shows what the plan breaks', async ({ site, planner }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  const page = await planner('producer', `shoots/${shoot.id}/deadlines`);
  const lunch = page.getByRole('row', { name: /^Lunch/ });
  await expect(lunch).toContainText('15 min to spare');
  await page.getByLabel('Preset').selectOption('UK commercials');
  await expect(text(page, 'Lunch is due 12:30, heading for 12:45.')).toBeVisible();

  async function type(label, value) {
    await page.getByLabel(label).fill(value);
    await page.keyboard.press('Enter');
  }
  await type('Late meal, a head', '25');
  await expect(lunch).toContainText('About $1,500 extra');
  await type('Grace', 'a bit');
  await expect(text(page, 'Grace must be a length, such as 15 or 1h30.')).toBeVisible();
  await type('Grace', '15');
  await expect(lunch).toContainText('None to spare');
  await tap(page, 'Save as a preset');
  await type('Preset’s name', 'Ours');
  await expect(page.getByRole('option', { name: 'Ours', selected: true })).toBeAttached();
});

test('a setup ends on time, a scene breaks for lunch and goes on, and a minor’s leaving is recorded', async ({
  site,
  phone,
  waitUntil,
}) => {
  const shoot = await site.plan({
    blocks: [
      ['10:30', 30, 'Rigging', { type: 'setup' }],
      ['11:00', 60, 'Kitchen', { shots: [['1A', 60]] }],
      ['12:00', 60, 'Lunch', { type: 'lunch' }],
    ],
    people: [['Mia Okoro', '10:30', { age: 1 }]],
  });
  const day = await shoot.day();
  await shoot.act('booking.checkIn', { id: day.person('Mia Okoro').id }, { at: '10:30' });
  await shoot.act('block.start', { id: day.block('Rigging').id }, { at: '10:30' });
  site.setTime(shoot.time('11:20'));
  const page = await phone('ad', `shoots/${shoot.id}/on-set`);
  const header = page.getByRole('banner');
  await expect(header).toContainText('Rigging is 20 min over, so wrap 13:20');
  await tap(page, 'It ended on time, at 11:00');
  await tap(page, 'Start shot');
  await tap(page, 'Break for Lunch');
  await waitUntil(shoot.time('12:20'));
  await tap(page, 'Back to Kitchen');
  await tap(page, 'End scene');

  await waitUntil(shoot.time('15:10'));
  await expect(header).toContainText('1 deadline at risk');
  await tap(page, 'Record it');
  await tap(page, 'Earlier');
  await tap(page, '60 min earlier');
  await tap(page, 'Save the time');
  await expect(header).toContainText('On time');
});

test('on a narrow phone, +5 and +10 show all of what they would break and cost', async ({ site, phone }) => {
  const shoot = await site.plan({ wrap: '10:00', blocks: [['09:00', 60, 'Golden hour', { shots: [['9A', 60]] }]] });
  const { block, shot } = await shoot.day();
  await shoot.act('block.edit', { id: block('Golden hour').id, set: { mustEndBy: shoot.time('10:00') } });
  await shoot.act('deadlines.edit', { id: shoot.id, set: { overtimeRate: 125_000 } });
  site.setTime(shoot.time('09:00'));
  await shoot.act('shot.start', { id: shot('9A').id });
  const page = await phone('ad', `shoots/${shoot.id}/on-set`, { viewport: { width: 320, height: 568 } });
  for (const minutes of [5, 10]) {
    const control = button(page, `+${minutes}`);
    await expect(control).toContainText(new RegExp(`Golden hour ends ${minutes}\\smin late\\s?est. \\+\\$1,250`));
    const cutOff = await control.evaluate((element) =>
      [...element.querySelectorAll('*')]
        .filter((each) => each.scrollHeight > each.clientHeight + 4 || each.scrollWidth > each.clientWidth)
        .map((each) => each.textContent),
    );
    expect(cutOff).toEqual([]);
  }
});
