import { moveCallsAndSend, recipients, sentMessages, step } from '@shootday/core';
import { addressOf, attachmentOf, emailOf, FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { expect, test } from '../support/server-test';

const lastMailTo = async (site, name) => (await site.mails()).findLast((mail) => addressOf(mail) === emailOf(name));
const pageFor = async (site, name) => loadPage(pageOf(await lastMailTo(site, name)));
const pdfFor = async (site, name) =>
  pdfText(await (await fetch(`${pageOf(await lastMailTo(site, name))}/pdf`)).arrayBuffer());

async function sent(site, plan = FIVE_CALLS, args = {}) {
  const shoot = await site.plan(plan);
  await shoot.act('callsheet.send', args);
  await site.mails();
  return shoot;
}

const move = async (shoot, name, minutes) =>
  shoot.act('callsheet.moveCalls', { minutes, bookingIds: [(await shoot.day()).person(name).id] });

test('a message to one person is on no other page, and in nobody else’s mail', async ({ site }) => {
  const shoot = await sent(site);
  await move(shoot, 'Ines', 120);
  await shoot.act('callsheet.send', { message: 'Moved for your clinic visit' });
  await site.mails();
  await shoot.act('callsheet.remind', {});
  await site.mails();
  await shoot.act('callsheet.send', { to: 'everyone' });

  const readers = (await site.mails()).filter(({ text }) => text.includes('clinic')).map(addressOf);
  expect(readers).toEqual([emailOf('Ines'), emailOf('Ines')]);
  expect((await pageFor(site, 'Ines')).html).toContain('clinic');
  expect((await pageFor(site, 'Tom')).html + (await pdfFor(site, 'Tom'))).not.toContain('clinic');
});

test('a message stays for all through later revisions, needs none of its own, and can be withdrawn', async ({
  site,
}) => {
  const shoot = await sent(site, FIVE_CALLS, { message: 'Gate code 4471' });
  await move(shoot, 'Ines', 30);
  await shoot.act('callsheet.send', {});
  for (const name of ['Ines', 'Tom']) expect((await pageFor(site, name)).html).toContain('Gate code 4471');

  await shoot.act('callsheet.withdrawMessage', { id: sentMessages(await shoot.day())[0].id });
  await shoot.act('callsheet.send', { to: [(await shoot.day()).person('Ines').id], message: 'Bring boots' });
  const mail = await lastMailTo(site, 'Ines');
  expect([mail.subject.split(':')[0], mail.text.includes('Bring boots')]).toEqual(['Message', true]);
  expect(mail.text + (await pageFor(site, 'Ines')).html + (await pageFor(site, 'Tom')).html).not.toContain('4471');
});

test('pages, PDFs, calendar entries and reminders show what was sent, and never a draft', async ({ site }) => {
  const shoot = await sent(site);
  const { block, person, shoot: record } = await shoot.day();
  const actions = [
    step('callsheet.note', { kind: 'general', text: 'DRAFT note' }),
    step('block.edit', { id: block('Garden').id, set: { sceneLabel: 'DRAFT scene' } }),
    step('block.add', { id: crypto.randomUUID(), sceneLabel: 'DRAFT extra scene' }),
    step('booking.edit', { id: person('Lou').id, set: { keyContact: true, phone: 'DRAFT 555' } }),
    step('booking.edit', { id: person('Tom').id, set: { role: 'DRAFT role' } }),
    step('location.edit', { id: record.mainLocationId, set: { parking: 'DRAFT parking' } }),
    step('shoot.edit', { id: shoot.id, set: { title: 'DRAFT title' } }),
  ];
  await shoot.act('batch', { actions });
  await move(shoot, 'Ines', 135);
  await shoot.act('callsheet.send', { to: [person('Kit').id] });
  await shoot.act('callsheet.remind', {});

  for (const name of ['Ines', 'Tom']) {
    const mail = await lastMailTo(site, name);
    const calendar = await (await fetch(`${pageOf(mail)}/calendar`)).text();
    const seen = [mail.text, pdfText(attachmentOf(mail, '.pdf')), (await pageFor(site, name)).html, calendar];
    expect([...seen, await pdfFor(site, name)].join()).not.toMatch(/DRAFT|09:15|Revision 2/);
  }
  expect((await pageFor(site, 'Kit')).html).toContain('DRAFT scene');

  await shoot.act('block.start', { id: block('Kitchen').id }, { at: '09:20' });
  const { html } = await pageFor(site, 'Tom');
  expect(html).toMatch(/10:20<\/time><span>Garden.*Planned 10:00/);
  expect(html).not.toContain('DRAFT');
});

test('a renamed place with no address is confirmed again, and a revision’s mail says what changed', async ({
  site,
}) => {
  const shoot = await sent(site, { ...FIVE_CALLS, locations: [{ name: 'North gate' }] });
  await (await pageFor(site, 'Ines')).answer({ answer: 'confirm' });
  await shoot.act('location.edit', { id: (await shoot.day()).shoot.mainLocationId, set: { name: 'Boathouse' } });
  await shoot.act('callsheet.send', {});
  expect((await lastMailTo(site, 'Ines')).text).toContain(
    'The place was North gate, and is now Boathouse. Please confirm again.',
  );

  await (await pageFor(site, 'Ines')).answer({ answer: 'confirm' });
  await shoot.act('callsheet.note', { kind: 'safety', text: 'Life jackets' });
  await shoot.act('shoot.edit', { id: shoot.id, set: { wrapTime: shoot.time('13:00') } });
  await shoot.act('callsheet.send', {});
  const { text } = await lastMailTo(site, 'Ines');
  expect(text).toContain('New in revision 3: Wrap: 13:00 (was 12:00)\nSafety: Life jackets\n\n');
  expect(text).toContain('you need not confirm again');
});

test('an offline “Move and send” that meets an edited note still moves the calls, and sends nothing unseen', async ({
  site,
  device,
}) => {
  const shoot = await sent(site);
  const phone = await device('secondAd');
  const bookingIds = [(await shoot.day()).person('Ines').id];
  await moveCallsAndSend((type, args) => phone.dispatch(step(type, args, shoot.id)), { minutes: 30, bookingIds });
  await shoot.act('callsheet.note', { kind: 'weather', text: 'Rain' });
  await phone.refresh();

  const [ines] = recipients(await shoot.day());
  expect([shoot.clock(ines.booking.callTime), ines.status]).toEqual(['07:30', 'changed']);
  expect(phone.notApplied.map(({ summary }) => summary)).toEqual(['Send the callsheet to Ines']);
  expect(await site.mails()).toHaveLength(5);
});

test('the page of someone who is removed says cancelled, and takes no answer', async ({ site }) => {
  const shoot = await sent(site, FIVE_CALLS, { message: 'Gate code 4471' });
  const open = await pageFor(site, 'Tom');
  await open.answer({ answer: 'confirm' });
  await shoot.act('booking.remove', { id: (await shoot.day()).person('Tom').id });
  const answered = await open.answer({ answer: 'confirm' });
  for (const html of [(await pageFor(site, 'Tom')).html, await answered.text()]) {
    expect(html).toContain('>Cancelled<');
    expect(html).not.toMatch(/Confirmed|4471|Example Terrace/);
  }
  expect(answered.status).toBe(410);
});

test('someone who is typed over is cancelled, and their link neither shows nor answers for the newcomer', async ({
  site,
}) => {
  const shoot = await sent(site);
  const open = await pageFor(site, 'Tom');
  const set = { personName: 'Zoe', email: emailOf('Zoe') };
  await shoot.act('booking.edit', { id: (await shoot.day()).person('Tom').id, set });
  const reply = await open.answer({ answer: 'decline' });
  expect([reply.status, await reply.text()]).toEqual([410, expect.not.stringContaining('Zoe')]);

  await shoot.act('callsheet.send', {});
  const [cancellation, call] = [await lastMailTo(site, 'Tom'), await lastMailTo(site, 'Zoe')];
  expect([cancellation.subject, call.subject].map((subject) => subject.split(':')[0])).toEqual([
    'Cancelled',
    'Callsheet',
  ]);
  expect(cancellation.text).not.toContain('Zoe');
  expect(recipients(await shoot.day())[1]).toMatchObject({ booking: set, status: 'sent' });
});
