import { randomUUID } from 'node:crypto';
import { clockIn, formatMoney, heldEnvelope, SHIPPED_ZONE_TABLE, setZoneTable, step, zoneRules } from '@shootday/core';
import { adoptOurDigits } from '../../apps/server/src/database/currency-digits';
import { attachmentOf, emailOf, FIVE_CALLS, HOUSE, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { named } from '../support/plans';
import { expect, test } from '../support/server-test';

const OLDER_TABLE = {
  version: '2025a',
  madeOn: '2025-01-20',
  zones: [{ names: 'America/Los_Angeles America/Vancouver', aliases: '', rules: zoneRules(SHIPPED_ZONE_TABLE, 'PST') }],
};

test('a phone with an older zone table takes the server’s, and keeps it for opening offline', async ({
  site,
  device,
  folder,
  onTestFinished,
}) => {
  onTestFinished(() => setZoneTable(SHIPPED_ZONE_TABLE));
  const shoot = await site.plan({ ...FIVE_CALLS, date: '2027-01-15', timeZone: 'America/Vancouver' });
  await site.plan({ date: '2027-01-16', timeZone: 'America/Coyhaique' });
  await shoot.act('callsheet.send');
  await site.mails();
  const mail = await site.mailTo(emailOf('Ines'));
  expect(mail.subject).toMatch(/\b0?7:00/);
  expect(attachmentOf(mail, '.ics').toString()).toMatch(/DTSTART:20270115T140000Z.*END:VCALENDAR\r\n$/s);

  for (const options of [{}, { fetch: () => Promise.reject(new TypeError('No signal')) }]) {
    setZoneTable(OLDER_TABLE);
    const phone = await device('ad', { disk: folder, ...options });
    expect(clockIn(named(phone.day(shoot.id)).person('Ines').callTime, 'America/Vancouver')).toBe('07:00');
    expect(phone.shoots()).toHaveLength(2);
  }
});

test('amounts that an older Node counted in other digits keep the value that it printed', async ({ site }) => {
  const id = randomUUID();
  const shoots = [await site.plan({ currency: 'HUF' }), await site.plan({ currency: 'RSD' }), await site.plan()];
  const request = (shoot) =>
    step('budgetChange.request', { id, categoryId: id, amount: 70_000, reason: 'Soup' }, shoot.id);
  for (const shoot of shoots) {
    await shoot.act('budgetCategory.add', { id, name: 'Catering', planned: 500_000 }, { by: 'producer' });
    await shoot.act('deadlines.edit', { id: shoot.id, set: { mealRate: 2500 } }, { by: 'producer' });
    await site.call('producer', 'POST', `/shoots/${shoot.id}/lock`, { overrideWarnings: true });
    await site.send('ad', request(shoot));
  }
  await site.stop();
  const digitsInCldr47 = (currency) => (currency === 'RSD' ? 0 : 2);
  for (const _ of ['cut short', 'again']) await adoptOurDigits(site.database, digitsInCldr47);
  await site.startAgain();

  const printed = async (shoot) => {
    const day = await shoot.day();
    const held = heldEnvelope(day.heldActions.all()[0]);
    return [day.budgetCategories.get(id).planned, day.deadlineRules.get(shoot.id).mealRate, held.args.amount]
      .map((amount) => formatMoney(amount, day.shoot.currency, { short: true }).replace(/\s/, ' '))
      .join('; ');
  };
  expect(await Promise.all(shoots.map(printed))).toEqual([
    'HUF 5,000; HUF 25; HUF 700',
    'RSD 500,000; RSD 2,500; RSD 70,000',
    '$5,000; $25; $700',
  ]);
});

test('half an emoji is dropped, and ids in mixed case still open their pages', async ({ site }) => {
  const [shootId, id] = ['aBcDeF01-2345-4678-9AbC-dEf012345678', 'Abcdef01-2345-4678-9abc-def01234567F'];
  const callTime = '2026-10-14T14:00:00Z';
  const actions = [
    step('shoot.create', { title: 'Kite \ud83e', date: '2026-10-14', wrapTime: '2026-10-15T01:00:00Z' }),
    step('location.add', { ...HOUSE, id, address: '14 Example Terrace 🏠\ud83c' }),
    step('block.add', { id, plannedStart: callTime }),
    step('booking.add', { id, personName: 'Ines', email: emailOf('Ines'), callTime }),
    step('callsheet.send', {}),
  ];
  await site.act('batch', { actions }, { shootId });
  const mail = await site.mailTo(emailOf('Ines'));
  expect(pdfText(attachmentOf(mail, '.pdf'))).toContain('14 Example Terrace');
  const page = await fetch(pageOf(mail));
  expect([page.status, await page.text()]).toEqual([200, expect.stringContaining('14 Example Terrace 🏠<')]);
});
