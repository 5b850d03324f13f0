import { randomUUID } from 'node:crypto';
import { keepDraftsPruned, loadDrafts, saveDraft } from '@shootday/client';
import {
  callsheetSummary,
  callsheetWarnings,
  currentRevision,
  doubleBookings,
  duplicateOf,
  HOUR,
  step,
  talentWithoutRelease,
  wrapWarnings,
} from '@shootday/core';
import { strFromU8, unzipSync } from 'fflate';
import { openDB } from 'idb';
import { addressOf, emailOf, FIVE_CALLS, HOUSE, loadPage, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { MEMBERS, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { DAY_IDS, idOf, PROJECT_ID, shortFilmSteps } from '../support/short-film';
import { download, signature, upload } from '../support/signing';

const QUILLA = { personName: 'Quilla "Q" Brandt (Jr.)', email: 'quilla+set@example.test' };

const find = async (site, search) =>
  (await site.call('owner', 'GET', `/personal-data?${new URLSearchParams({ search })}`)).body;
const kindsOf = (records) => records.map(({ collection, part }) => [collection, part].join(' ').trim()).sort();
const history = async (site, shoot) => (await site.call('ad', 'GET', `/shoots/${shoot.id}/history`)).body.entries;

async function erase(site, records) {
  expect(await site.call('owner', 'POST', '/personal-data/erase', { records })).toEqual({ status: 204, body: '' });
}

/** The collections that still hold a match, and `files` if a stored callsheet does. */
async function holding(site, pattern) {
  await site.server.services.workspaceLogs.of(site.workspaceId).checkpointer.run();
  const names = [];
  for (const collection of await site.database.db.collections())
    if (pattern.test(JSON.stringify(await collection.find().toArray()))) names.push(collection.collectionName);
  const { storage } = site.options;
  for (const shootId of await site.database.records('shoots').distinct('id'))
    for await (const { key } of storage.list(`${site.workspaceId}/${shootId}`))
      if (/callsheet.*pdf$/.test(key) && pattern.test(pdfText(await storage.read(key)))) names.push('files');
  return [...new Set(names)].sort();
}

async function sign(site, shoot, fields) {
  const [id, file] = [randomUUID(), await upload(site, await signature())];
  await shoot.act('release.sign', {
    id,
    terms: 'Yes.',
    consent: true,
    signature: file,
    ...(fields.guardianName && { guardianSignature: file }),
    ...fields,
  });
  await site.mails();
  return id;
}

test('erasing a person clears them from the log, refusals, held actions, notices and waiting mail', async ({
  site,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [[QUILLA.personName, '09:00', QUILLA], ['Kit']] });
  const day = await shoot.day();
  const { id } = day.person(QUILLA.personName);
  const send = (type, args) => site.send('ad', step(type, args, shoot.id));

  expect((await send('callsheet.confirmByPhone', { id })).message).toContain('Quilla');
  await shoot.act('callsheet.send');
  const page = await loadPage(pageOf(await site.mailTo(QUILLA.email)));
  await page.answer({ answer: 'late', minutes: 10, message: 'At the dentist' });
  await page.answer({ answer: 'confirm' });
  await shoot.act('callsheet.confirmByPhone', { id });
  for (const _ of ['once', 'and again, which changes nothing']) await shoot.act('booking.checkIn', { id });
  const bystander = await shoot.act('block.extend', { id: day.block('Kitchen').id, minutes: 5 });

  site.post.answer = () => 451;
  await shoot.act('booking.edit', { id, set: { callTime: shoot.time('08:00') } });
  await shoot.act('callsheet.send');
  await shoot.act('shoot.lock', { sendTo: [QUILLA.email] }, { by: 'producer' });
  const held = await send('booking.markAbsent', { id });
  await shoot.act('heldAction.dismiss', { id: held.id }, { by: 'producer' });
  await send('release.add', { id: randomUUID(), signerName: QUILLA.personName });
  const mailed = (await site.mails()).length;
  const outbox = (await site.call('ad', 'GET', '/outbox')).body;
  expect(JSON.stringify(outbox).match(/Quilla/g)).toHaveLength(3);

  const { found } = await find(site, 'brandt');
  expect(kindsOf(found)).toEqual(['bookings', 'heldActions']);
  await erase(site, [...found, { collection: 'bookings', id: day.person('Kit').id, shootId: shoot.id }]);

  expect(await holding(site, /quilla|dentist/i)).toEqual([]);
  const { records, removed } = (await site.call('ad', 'GET', `/outbox?since=${outbox.cursor}`)).body;
  expect([records.notices, removed.notices.length]).toMatchObject([[{ title: 'Erased person', body: '' }], 2]);

  site.post.answer = () => undefined;
  site.setTime(site.now() + HOUR);
  expect((await site.mails()).slice(mailed).map(addressOf)).toEqual([]);
  expect(await site.database.jobs.countDocuments()).toBe(0);
  await shoot.act('shoot.reopen', {}, { by: 'producer' });
  await shoot.act('undo', { actionId: bystander.id });
});

test('erasing someone called Mark takes only what is his', async ({ site }) => {
  const shoot = await site.plan({ people: [['Mark', '07:00', { email: 'mk@example.test' }], ['Ines'], ['Tom']] });
  const namesake = await site.plan({ people: [['Mark', '07:00', { email: 'other@example.test' }]] });
  const { person } = await shoot.day();
  await sign(site, shoot, { signerName: 'Mark', bookingId: person('Mark').id });
  const absence = await shoot.act('booking.markAbsent', { id: person('Ines').id });
  await namesake.act('booking.checkIn', { id: (await namesake.day()).person('Mark').id });
  const [[marked, planned], theirs] = [await history(site, shoot), await history(site, namesake)];
  expect(marked.summary).toMatch(/^Mark /);

  await erase(site, (await find(site, 'mk@example.test')).found);
  const changesIn = ({ changes, moreChanges }) => changes.length + moreChanges;
  const [markedAfter, plannedAfter] = await history(site, shoot);
  expect([markedAfter, changesIn(plannedAfter)]).toEqual([marked, changesIn(planned) - 1]);
  expect([await history(site, namesake), await holding(site, /mk@/)]).toEqual([theirs, []]);
  await shoot.act('undo', { actionId: absence.id });
});

test('a search by email, or by a phone typed another way, finds the tied release and someone who was typed over', async ({
  site,
}) => {
  const shoot = await site.plan({
    people: [
      ['Ines Okoro', '07:00', { email: 'io@example.test', phone: '+44 (0)20 7946 0018' }],
      ['Wes Tolliver', '07:00', { email: 'wt@example.test' }],
    ],
  });
  const { person } = await shoot.day();
  await sign(site, shoot, {
    signerName: 'Ines Okoro',
    signerContact: 'home@example.test',
    bookingId: person('Ines Okoro').id,
  });
  for (const search of ['io@example.test', 'home@example', '020-7946-0018', '00442079460018'])
    expect(kindsOf((await find(site, search)).found), search).toEqual(['bookings', 'releases']);

  const zoe = { personName: 'Zoe', email: 'zoe@example.test' };
  await shoot.act('booking.edit', { id: person('Wes Tolliver').id, set: zoe });
  const { found } = await find(site, 'wt@example.test');
  expect(kindsOf(found)).toEqual(['bookings earlier']);
  await erase(site, found);
  expect(await holding(site, /Tolliver|wt@/)).toEqual([]);
  expect((await shoot.day()).person('Zoe')).toMatchObject(zoe);
});

test('a half-finished form leaves a phone when its person signs elsewhere or is erased', async ({ site, device }) => {
  const shoot = await site.plan(FIVE_CALLS);
  const { person } = await shoot.day();
  await shoot.act('booking.checkIn', { id: person('Noor').id });
  const disk = randomUUID();
  const phone = await device('secondAd', { disk });
  const form = { shootId: shoot.id, kind: 'person', step: 'details', birthDate: '1990-04-27' };
  for (const signerName of ['Noor', 'Tom', 'Kit'])
    await saveDraft(phone.store, { ...form, id: randomUUID(), signerName, bookingId: person(signerName).id });
  await saveDraft(phone.store, { ...form, id: randomUUID(), signerName: 'Walk On' });
  keepDraftsPruned(phone);

  await sign(site, shoot, { signerName: 'Tom', bookingId: person('Tom').id });
  await sign(site, shoot, { signerName: 'walk on' });
  await erase(site, (await find(site, 'noor')).found);
  await phone.refresh();
  await expect.poll(() => loadDrafts(phone.store)).toMatchObject([{ signerName: 'Kit' }]);
  expect(JSON.stringify(await (await openDB(disk)).getAll('shelves'))).not.toMatch(/noor/i);
});

test('a message to them alone goes with them, one that names them is offered, and no task is left', async ({
  site,
}) => {
  const talent = (name) => [name, '07:00', { isTalent: true, email: emailOf(name.replace(' ', '.')) }];
  const shoot = await site.plan({
    ...FIVE_CALLS,
    people: [FIVE_CALLS.people[1], talent('Anouk Ruiz'), talent('Beppe Ruiz')],
  });
  const { person } = await shoot.day();
  await shoot.act('callsheet.send', { message: 'Anouk’s car will be late' });
  await shoot.act('callsheet.send', { to: [person('Anouk Ruiz').id], message: 'After your clinic visit' });
  await shoot.act('booking.checkIn', { id: person('Beppe Ruiz').id });
  const tomsPage = pageOf((await site.mails()).find((mail) => addressOf(mail) === emailOf('Tom')));

  const { found, related } = await find(site, 'ruiz');
  expect(related).toMatchObject([{ collection: 'callsheetMessages', about: 'Anouk’s car will be late' }]);
  await erase(site, found);
  expect([await holding(site, /Ruiz|clinic/i), (await loadPage(tomsPage)).html]).toEqual([
    [],
    expect.stringContaining('car will be late'),
  ]);
  await erase(site, related);
  expect(await holding(site, /Anouk/)).toEqual([]);
  expect(pdfText(await (await fetch(`${tomsPage}/pdf`)).arrayBuffer())).not.toContain('Ruiz');

  const day = await shoot.day();
  expect(callsheetSummary(day)).toMatchObject({ headline: '0 of 1 confirmed', isDraft: false, reach: { everyone: 0 } });
  expect(JSON.stringify([talentWithoutRelease(day), callsheetWarnings(day), wrapWarnings(day)])).not.toContain(
    'Erased',
  );
});

test('erasing a guardian leaves the child’s booking and signed release, unless they are chosen', async ({ site }) => {
  const guardian = { guardianName: 'Lev Oakhurst', guardianEmail: 'lev@example.test' };
  const shoot = await site.plan({ people: [['Greta Oakhurst', '09:00', { age: 7, isTalent: true, ...guardian }]] });
  const { id: bookingId } = (await shoot.day()).person('Greta Oakhurst');
  await shoot.act('callsheet.send');
  const page = pageOf(await site.mailTo(guardian.guardianEmail));
  const id = await sign(site, shoot, { signerName: 'Greta Oakhurst', bookingId, guardianName: guardian.guardianName });

  for (const search of ['lev@example.test', 'oakhurst'])
    expect(kindsOf((await find(site, search)).found), search).toEqual(['bookings guardian']);
  await erase(site, (await find(site, 'lev')).found);
  const day = await shoot.day();
  expect([day.person('Greta Oakhurst').age, talentWithoutRelease(day), (await fetch(page)).status]).toEqual([
    7,
    [],
    410,
  ]);
  expect(pdfText(await download(site, 'ad', `/shoots/${shoot.id}/releases/${id}/pdf`))).toContain('Greta');
  expect(await holding(site, /lev@|Lev /)).toEqual(['actionLog', 'releases']);

  const { found, related } = await find(site, 'lev');
  expect([found, kindsOf(related)]).toEqual([[], ['releases']]);
  await erase(site, related);
  expect(await holding(site, /lev@|Lev /)).toEqual([]);
});

test('a member can be erased once they are removed', async ({ site }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const [categoryId, id, by] = [randomUUID(), randomUUID(), { by: 'producer' }];
  await shoot.act('budgetCategory.add', { id: categoryId, name: 'Food' }, by);
  await shoot.act('budgetChange.request', { id, categoryId, amount: 500, reason: 'Ice' });
  await shoot.act('budgetChange.decide', { id, decision: 'approved' }, by);
  await expect(shoot.act('budgetChange.decide', { id, decision: 'rejected' }, { by: 'owner' })).rejects.toThrow(
    'Priya',
  );
  await shoot.act('shoot.lock', {}, by);
  await site.mails();

  const records = (await find(site, 'priya')).related;
  expect((await site.call('owner', 'POST', '/personal-data/erase', { records })).body.message).toContain(
    'still a member',
  );
  await site.act('member.remove', { id: MEMBERS.producer.id });
  await erase(site, (await find(site, 'priya')).found);
  expect(await holding(site, /priya|producer@/i)).toEqual([]);
});

test('two erased people are not taken for one, and a late edit does not bring their details back', async ({ site }) => {
  const shoot = await site.plan({ people: [['Anouk Ruiz'], ['Beppe Ruiz']] });
  const ids = (await shoot.day()).bookings.all().map(({ id }) => id);
  for (const id of ids) await shoot.act('booking.checkIn', { id });
  await erase(site, (await find(site, 'ruiz')).found);
  const day = await shoot.day();
  expect([duplicateOf(day, day.bookings.get(ids[0])), doubleBookings(day, []).size]).toEqual([undefined, 0]);
  await expect(shoot.act('booking.edit', { id: ids[0], set: { phone: '555 0101' } })).rejects.toThrow('was erased');
});

test('erasing a project’s person or guardian reaches every day, and the records merged into them', async ({ site }) => {
  const act = (type, args) => site.act(type, args, { projectId: PROJECT_ID });
  const guardian = { guardianName: 'Lev Oak', guardianEmail: 'lev@example.test' };
  await site.act('batch', { actions: shortFilmSteps() });
  await act('person.add', { id: idOf('twin'), name: 'A. Smithers', birthDate: '2018-03-04', ...guardian });
  await act('person.merge', { id: idOf('twin'), intoId: idOf('Ava') });

  await erase(site, (await find(site, 'lev@example.test')).found);
  expect(await holding(site, /Lev Oak|lev@/)).toEqual([]);
  expect(await holding(site, /2018-03-04/)).toContain('people');
  await erase(site, (await find(site, 'ava@example.test')).found);
  expect(await holding(site, /\bAva\b|ava@|Smithers|2018-03-04/)).toEqual([]);
});

const HATTIE = { onSiteContactName: HOUSE.onSiteContactName, onSiteContactPhone: HOUSE.onSiteContactPhone };
const ROSA = { onSiteContactName: 'Rosa Vane', onSiteContactPhone: '+1 213 555 0199' };
const HATTIES = /Hattie|555 0180/;

/** The short film, with Hattie at the house on its first two days. Both callsheets are sent, and the first day is locked. */
async function filmWithContact(site) {
  const editHouse = (set) =>
    site.act('projectLocation.edit', { id: idOf('Miller House'), set }, { projectId: PROJECT_ID });
  const dayOf = async (n) => (await site.server.services.workspaceLogs.current(site.workspaceId)).day(DAY_IDS[n]);
  const houseOn = async (n) => (await dayOf(n)).locations.all()[0];
  const on = (n, type, args) => site.act(type, args, { shootId: DAY_IDS[n] });
  await site.act('batch', { actions: shortFilmSteps() });
  await editHouse({ address: HOUSE.address, ...HATTIE });
  for (const n of [0, 1]) await on(n, 'callsheet.send');
  await site.mails();
  await on(0, 'shoot.lock', { overrideWarnings: true });
  return { editHouse, dayOf, houseOn, on };
}

test('an on-site contact goes from every copy of the location, and no callsheet or report changes', async ({
  site,
}) => {
  const { editHouse, dayOf, houseOn, on } = await filmWithContact(site);
  const page = pageOf((await site.mails()).findLast((mail) => addressOf(mail) === emailOf('Ava')));
  const hold = (type, args) => site.send('ad', step(type, args, DAY_IDS[0]));
  await on(1, 'addressBook.remember', { ids: [(await houseOn(1)).id] });
  await hold('location.edit', { id: (await houseOn(0)).id, set: ROSA, was: HATTIE });
  const barn = await hold('location.add', { id: randomUUID(), name: 'Barn', ...HATTIE });
  const [reports, mailed] = [(await dayOf(0)).wrapReports.all(), (await site.mails()).length];
  expect((await loadPage(page)).html).toMatch(HATTIES);
  expect((await holding(site, HATTIES)).join(' ')).toBe(
    'actionLog callsheetRevisions files heldActions locations places projectLocations',
  );
  expect(await find(site, 'miller house')).toEqual({ total: 0, found: [], related: [] });

  const { found: records } = await find(site, '213-555-0180');
  const archive = unzipSync(await download(site, 'owner', '/personal-data/export', { records }));
  expect(JSON.parse(strFromU8(archive['Records.json'])).map(({ details }) => details)).toEqual(
    Array(5).fill(Object.values(HATTIE)),
  );
  const lockedDayAndBook = records.filter(
    ({ shootId, collection }) => shootId === DAY_IDS[0] || collection === 'places',
  );
  for (const _ of ['once', 'twice']) await erase(site, lockedDayAndBook);

  expect([(await dayOf(0)).wrapReports.all(), (await site.mails()).length]).toEqual([reports, mailed]);
  for (const n of [0, 1]) expect(currentRevision(await dayOf(n))).toMatchObject({ number: 1 });
  for (const shown of [(await loadPage(page)).html, pdfText(await (await fetch(`${page}/pdf`)).arrayBuffer())])
    expect([shown.includes('Miller House'), HATTIES.test(shown)]).toEqual([true, false]);
  await on(0, 'shoot.reopen');
  await on(0, 'heldAction.apply', { id: barn.id });
  await editHouse({ parking: 'In the lane' });
  expect(
    (await dayOf(0)).locations
      .all()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Barn', 'Miller House']);
  expect([await holding(site, HATTIES), await holding(site, /Rosa Vane/)]).toEqual([[], ['heldActions']]);
});

test('a contact who was typed over goes from a locked day and old revisions, and the new one stays', async ({
  site,
}) => {
  const { editHouse, dayOf, houseOn, on } = await filmWithContact(site);
  await editHouse(ROSA);
  await on(1, 'callsheet.send');
  await site.mails();
  const rosas = await find(site, 'rosa');
  expect(kindsOf(rosas.related)).toEqual(['locations earlier', 'projectLocations earlier']);

  const { found } = await find(site, 'hattie');
  expect(kindsOf(found)).toEqual(['locations earlier', 'locations onSiteContact', 'projectLocations earlier']);
  await erase(site, found);
  expect([await holding(site, HATTIES), await find(site, 'rosa')]).toEqual([[], { ...rosas, related: [] }]);
  expect([await houseOn(1), currentRevision(await dayOf(1))]).toMatchObject([ROSA, { number: 2 }]);
});

test('a contact who also signed for the location is erased with their release, and from a removed shoot', async ({
  site,
}) => {
  const { dayOf, houseOn, on } = await filmWithContact(site);
  const secondDay = { act: (type, args) => on(1, type, args) };
  await sign(site, secondDay, {
    kind: 'location',
    terms: 'Today, and on the production’s other shoot days.',
    signerName: 'Hattie Holt',
    address: HOUSE.address,
  });
  await (await site.plan(FIVE_CALLS)).act('shoot.remove', {}, { by: 'owner' });
  expect((await houseOn(1)).releasedInProject).toBe(true);

  await erase(site, (await find(site, 'hattie')).found);
  expect([await holding(site, HATTIES), (await houseOn(1)).releasedInProject]).toEqual([[], undefined]);
  expect(currentRevision(await dayOf(1))).toMatchObject({ number: 1 });
});
