import { randomUUID } from 'node:crypto';
import { bytesOfDataUri } from '@shootday/core';
import { addressOf, attachmentOf, emailOf, FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { expect, test } from '../support/server-test';
import { DAY_IDS, idOf, PROJECT_ID, shortFilmSteps } from '../support/short-film';

const pdfAt = async (url) => pdfText(Buffer.from(await (await fetch(url)).arrayBuffer()));

test('a client’s mail, page and PDF leave out the crew, and the crew’s PDF lists the client', async ({ site }) => {
  const people = [...FIVE_CALLS.people, ['Vera', '08:30', { email: emailOf('Vera'), department: 'Agency' }]];
  const shoot = await site.plan({ ...FIVE_CALLS, people });
  await shoot.act('callsheet.send', {});
  await site.mails();
  await shoot.act('callsheet.note', { kind: 'departments', text: 'Hide the rival brand' });
  await shoot.act('callsheet.send', {});
  const [vera, tom] = await Promise.all(['Vera', 'Tom'].map((name) => site.mailTo(emailOf(name), /revision 2/)));
  expect(pdfText(attachmentOf(tom, '.pdf'))).toMatch(/CLIENT AND AGENCY.*Vera.*CREW.*Noor.*rival/s);
  for (const text of [
    vera.text,
    (await loadPage(pageOf(vera))).html,
    pdfText(attachmentOf(vera, '.pdf')),
    await pdfAt(`${pageOf(vera)}/pdf`),
  ]) {
    expect(text).toContain('14 Example Terrace');
    expect(text).not.toMatch(/Noor|rival|Lunch count/);
  }
});

test('the sheet has statuses, those on hold, pick-ups and the next day’s cast', async ({ site }) => {
  await site.act('batch', { actions: shortFilmSteps() });
  const shootId = DAY_IDS[2];
  const { bookings } = (await site.call('ad', 'GET', `/shoots/${shootId}`)).body.records;
  const { id } = bookings.find(({ personName }) => personName === 'Luis');
  await site.act('booking.edit', { id, set: { pickUpTime: '2026-10-14T06:05:00-07:00' } }, { shootId });
  await site.act('callsheet.send', {}, { shootId });
  const mail = await site.mailTo(emailOf('Luis'));
  expect(mail.text).toContain('Pick-up: 06:05');
  expect(pdfText(attachmentOf(mail, '.pdf')).replace(/\s+/g, ' ')).toMatch(
    /1 Not called today Nora H .*3 Luis Eli SWF 7 06:05 06:30 07:30 .*NEXT DAY.*Counter.*Diner 1, 2/,
  );
});

test('the time that is left between two locations is printed as a company move', async ({ site }) => {
  await site.act('batch', { actions: shortFilmSteps() });
  const shootId = DAY_IDS[2];
  await site.act('scene.move', { id: idOf('6'), toShootId: shootId }, { projectId: PROJECT_ID });
  await site.act('schedule.orderScenes', { sceneIds: ['7', '6'].map(idOf) }, { shootId });
  await site.act('callsheet.send', {}, { shootId });
  const sheet = pdfText(attachmentOf(await site.mailTo(emailOf('Luis')), '.pdf')).replace(/\s+/g, ' ');
  expect(sheet).toMatch(/Booth.* 08:30 1 ?h Company move To Miller House 09:30 .*Attic/);
});

test('an attachment reaches only those it is for, with a send, and leaves their page when it is removed', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.send', {});
  await site.mails();
  const [tom, noor] = await Promise.all(['Tom', 'Noor'].map(async (name) => pageOf(await site.mailTo(emailOf(name)))));
  const { files } = await device('producer');
  const bytes = new TextEncoder().encode('%PDF-1.7 the sides');
  const [id, file] = [randomUUID(), await files.addPdf(bytes)];
  await shoot.act('attachment.add', { id, file, name: '<b>Sides', bookingIds: [(await shoot.day()).person('Tom').id] });
  const open = (page) => fetch(`${page}/attachments/${id}`);
  expect(await (await open(tom)).text()).toContain('no longer attached');

  await shoot.act('callsheet.send', {});
  const resent = (await site.mails()).slice(5);
  expect(resent.map(addressOf)).toEqual([emailOf('Tom')]);
  expect(resent[0].text).toContain('New attachment: <b>Sides');
  expect(await (await open(tom)).text()).toContain('has not reached us');
  await files.send();
  expect(await (await open(tom)).text()).toBe('%PDF-1.7 the sides');
  expect((await loadPage(tom)).html).toContain('&lt;b&gt;Sides');
  await shoot.act('callsheet.send', { to: 'everyone' });
  expect([
    (await open(noor)).status,
    (await loadPage(noor)).html.includes('Sides'),
    (await pdfAt(`${noor}/pdf`)).includes('Sides'),
  ]).toEqual([404, false, false]);

  const phone = await device('ad');
  await phone.files.fetchAhead();
  await shoot.act('attachment.remove', { id });
  expect((await open(tom)).status).toBe(404);
  await site.stop();
  expect(bytesOfDataUri(await phone.files.uri(file))).toEqual(bytes);
  await site.startAgain();
});
