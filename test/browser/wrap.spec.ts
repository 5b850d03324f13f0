import { randomUUID } from 'node:crypto';
import { button, expect, openTab, tap, test, text } from '../support/browser-test';
import { pdfText } from '../support/pdf';
import { MEMBERS, THREE_BLOCKS } from '../support/plans';
import { shownLink } from '../support/signing';

const PEOPLE = [['Ines', '09:00', { department: 'Camera' }], ['Tomas', '09:00', { department: 'Sound' }], ['Umar']];

async function liveShoot(site) {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: PEOPLE });
  const categoryId = randomUUID();
  await shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 200_000 }, { by: 'producer' });
  site.setTime(shoot.time('12:00'));
  await shoot.act('booking.checkIn', { id: (await shoot.day()).person('Ines').id }, { at: '09:00' });
  return { shoot, categoryId };
}

test('check 09 and check 11: a pending change blocks the lock, and once approved is in the actual and the report', async ({
  site,
  phone,
  guest,
}) => {
  const { shoot } = await liveShoot(site);
  const ad = await phone('ad', `shoots/${shoot.id}/budget`);
  const producer = await phone('producer', `shoots/${shoot.id}/wrap`);
  await tap(ad, 'Request a change');
  await ad.context().setOffline(true);
  await ad.getByLabel('Amount in USD').fill('500');
  await ad.getByLabel('Reason').fill('Twelve more lunches');
  await ad.getByRole('radio', { name: 'Client' }).click();
  await tap(ad, 'Send the request');
  await expect(button(ad, '+$500 to Catering')).toContainText('Waiting');
  await expect(button(ad, 'Approve')).toBeHidden();
  await ad.context().setOffline(false);

  await expect(button(producer, '1 pending budget change')).toBeVisible();
  await tap(producer, 'Lock day');
  await expect(text(producer, 'The day cannot be locked yet')).toBeVisible();
  await tap(producer.getByRole('dialog'), '1 pending budget change');
  await tap(producer, '+$500 to Catering');
  await tap(producer, 'Ask the client');
  const client = await guest(await shownLink(producer));
  await client.getByLabel('Your full name').fill('Vera Northway');
  await tap(client, 'I agree');
  await expect(text(producer.getByRole('dialog'), 'Agreed by Vera Northway')).toBeVisible();
  await tap(producer, 'Close');

  await tap(producer, 'Approve: Twelve');
  await tap(producer, 'Approve +$500');
  for (const page of [producer, ad])
    await expect(page.getByRole('group', { name: 'Catering' })).toContainText('$2,500Planned $2,000+$500');

  await openTab(producer, 'Schedule');
  await tap(producer, 'Wrap the day');
  await tap(producer, '1 person is not checked out');
  await tap(producer, 'Camera');
  await tap(producer, 'Note a delay');
  await producer.getByLabel('Minutes lost').fill('20');
  await producer.getByRole('radio', { name: 'Weather' }).click();
  await tap(producer, 'Save the delay');
  await tap(producer, 'Lock day');
  await producer.getByLabel('Client’s copy to').fill('vera@');
  await tap(producer, 'Lock and send');
  await expect(text(producer, '“vera@”, which is not an email address')).toBeVisible();
  await expect(producer.getByLabel('Client’s copy to')).toBeFocused();
  await producer.getByLabel('Client’s copy to').fill('vera@example.test');
  await tap(producer, 'Lock and send');
  await expect(text(producer, 'This day is locked.')).toBeVisible();
  await expect(button(producer, 'Note a delay')).toBeHidden();
  await expect(button(ad, 'Request a change')).toBeHidden();

  const { attachments } = await site.mailTo(MEMBERS.producer.email, /Wrap report/);
  expect(pdfText(attachments[0].content)).toMatch(
    /20 min +Weather[\s\S]*Catering +Twelve more lunches +\+\$500\.00 +Client[\s\S]*Ines .*12:00 +3\.00/,
  );
  await expect(button(producer, 'Wrap report 1')).toContainText('Sent to 3 of 3');
});

test('on the web a producer decides, locks, takes in what arrived late, and sends report 2', async ({
  site,
  phone,
  planner,
}) => {
  const { shoot, categoryId } = await liveShoot(site);
  await shoot.act('budgetChange.request', { id: randomUUID(), categoryId, amount: -12_000, reason: 'Fewer lunches' });
  for (const minutes of [20, 5]) await shoot.act('delay.add', { id: randomUUID(), minutes, reason: 'client' });
  const ad = await phone('ad', `shoots/${shoot.id}/check-in`);
  await expect(button(ad, 'Tomas')).toBeVisible();
  await ad.context().setOffline(true);
  await tap(ad, 'Tomas');
  await tap(ad, 'More for Umar');
  await tap(ad, 'Mark as absent');
  await tap(ad, 'Add a person');
  await ad.getByRole('dialog').getByLabel('Name').fill('Vik');
  await tap(ad.getByRole('dialog'), /^Add/);

  const desk = await planner('producer', `shoots/${shoot.id}/wrap`);
  await expect(button(desk, 'Lock day')).toBeDisabled();
  await desk.getByRole('link', { name: 'Open Budget' }).click();
  await tap(desk, 'Approve: Fewer');
  await tap(desk, 'Approve −$120.00');
  await expect(desk.getByRole('region', { name: 'By category' })).toContainText('$2,000.00$1,880.00−$120.00');
  await tap(desk, 'Discard: 5 extra minutes');
  await tap(desk, 'Submit: 20 extra minutes');
  await desk.getByLabel('Amount in USD').fill('300');
  await tap(desk, 'Send the request');
  await expect(desk.getByRole('region', { name: 'Drafts' })).toBeHidden();
  await tap(desk, 'Approve: 20 extra minutes');
  await tap(desk, 'Approve +$300.00');
  await expect(text(desk, 'Client +$300.00')).toBeVisible();
  await openTab(desk, 'Wrap');
  await tap(desk, 'Lock day');
  await tap(desk, 'Lock and send');
  await expect(desk.getByRole('region', { name: 'Wrap report 1' })).toContainText('Sent to 2 of 2');

  await ad.context().setOffline(false);
  await expect(desk.getByRole('row', { name: /Mark Umar as absent/ })).toContainText('Zoë Müller');
  await tap(desk, 'Reopen the day');
  await tap(desk.getByRole('dialog'), 'Reopen');
  await tap(desk, /^Dismiss: .*Vik/);
  await tap(desk, 'Apply all');
  await tap(ad, /^1 change/);
  await expect(text(ad, 'The producer dismissed your change')).toBeVisible();
  await expect(desk.getByLabel('Umar: absent')).toBeChecked();
  await desk.getByLabel('Tomas: out').fill('3p');
  await desk.keyboard.press('Enter');
  await tap(desk, 'Lock day');
  await tap(desk, 'Lock and send');
  const { attachments } = await site.mailTo(MEMBERS.owner.email, /Wrap report 2/);
  expect(pdfText(attachments[0].content)).toMatch(/Tomas .*12:00 +15:00 +3\.00\s+Umar .*Absent/);
});
