import { randomUUID } from 'node:crypto';
import { MINUTE, offeredReaders } from '@shootday/core';
import Papa from 'papaparse';
import { addressOf } from '../support/callsheets';
import { pdfPages, pdfText } from '../support/pdf';
import { MEMBERS, REFERENCE_DAY, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { download, sha256 } from '../support/signing';
import { playWholeDay } from '../support/whole-day';

const lock = (site, shoot, request = {}, who = 'producer') =>
  site.call(who, 'POST', `/shoots/${shoot.id}/lock`, request);
const flat = (pdf) => pdfText(pdf).replace(/\s+/g, ' ');

test('the report of the whole reference day has every figure, and the copies only their share', async ({ site }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  await playWholeDay(site, shoot);
  const copies = { clientCopyTo: ['client@example.test'], editorCopyTo: ['editor@example.test'] };
  expect((await lock(site, shoot, { overrideWarnings: true, ...copies })).status).toBe(200);
  const filesFor = async (to) => (await site.mailTo(to, /Wrap report/)).attachments;

  const [{ content }] = await filesFor(MEMBERS.owner.email);
  for (const figures of [
    '07:00 09:41 12:55–13:55 15:58 18:18 19:15',
    '9 0 0 1 0 16',
    'Kitchen Plan 09:00–11:00 Started 25 min late',
    'Actual 09:25–11:40',
    '2A Wide, family at breakfast Done 10:16 3 3',
    '25 min Lighting Kitchen The generator tripped',
    'A stand scuffed the hall door.',
    'On camera without a signed release: ',
    'Catering $2,000.00 $2,500.00 +$500.00',
    'Total $13,600.00 $13,750.00 +$150.00',
    'Twelve more lunches +$500.00 Client',
    'Production $0.00 · Client +$500.00 · Vendor −$350.00',
    'Greta Ashgrove 7 Lev Oakhurst 08:00 08:00 16:28 1 h 8 h 28',
    'Director of photography 07:00 07:00 18:45 1 h 10.75',
    'Rosa Ivesley Park extra 15:00 15:00 19:15 4.25',
  ])
    expect(flat(content).replaceAll(' ', '')).toContain(figures.replaceAll(' ', ''));
  expect(flat(content)).toMatch(/NOT IN THE TOTALS.*A crane for the kite.*Umar Corrow \D+[\d:]+ Absent/);
  expect(pdfPages(content).filter((page) => page.trim().split('\n').length < 3)).toEqual([]);

  const HEADLINE = 'Got 9 of 10 shots. The last shot ended at 18:18, 12 min before the planned wrap of 18:30.';
  const firstPage = pdfPages(content)[0].replace(/\s+/g, ' ');
  expect(firstPage).toContain(HEADLINE);
  expect(firstPage).toMatch(/\$13,600.00 \+\$150.00 \$13,750.00 \+\$500.00.*not signed.*Golden hour Plan/);
  const mailFor = async (to) => (await site.mailTo(to, /Wrap report/)).text;
  expect(await mailFor(MEMBERS.owner.email)).toMatch(/Delays cost 25 min.*Camera wrap: 18:18.*Planned: \$13,600.00/s);
  expect(await mailFor('client@example.test')).toContain(HEADLINE);
  expect((await mailFor('client@example.test')).match(/\$\S+|Delays|signed/g)).toEqual(['$500.00']);
  expect(await mailFor('editor@example.test')).not.toMatch(/\$|Delays|signed/);

  const [clients] = await filesFor('client@example.test');
  const [editors, ...logs] = await filesFor('editor@example.test');
  const PRIVATE = /Greta|generator|scuffed|monitor|crane|Catering|Per Femi|release/;
  expect(flat(clients.content)).toMatch(/09:41.*2A.*Twelve more lunches \+\$500\.00/);
  expect(flat(clients.content)).not.toMatch(PRIVATE);
  expect(flat(editors.content)).not.toMatch(new RegExp(`${PRIVATE.source}|\\$`));
  expect(logs.map(({ filename }) => filename.slice(-3))).toEqual(['pdf', 'csv', 'ale']);
  expect(flat(logs[0].content)).toContain('3 Approved A001C1015 10:15 1:00');

  const csv = async (name) => String(await download(site, 'ad', `/shoots/${shoot.id}/exports/${name}.csv`));
  expect(await csv('timesheet')).toContain('Child,Yes,2026-10-14 08:00,2026-10-14 08:00,2026-10-14 16:28,8.47,60,7.47');
  expect(await csv('budget')).toContain('Camera,6200.00,5850.00,-350.00,0.00,USD');
  expect(await csv('budget-changes')).toContain('Catering,500.00,USD,Twelve more lunches,client,Per Femi,approved');
});

test('a day with no shot list reports its scenes’ times, and the scene that it still owes', async ({ site }) => {
  const shoot = await site.plan({
    blocks: [
      ['09:00', 60, 'Kitchen'],
      ['10:00', 60, 'Garden'],
    ],
  });
  const { id } = (await shoot.day()).block('Kitchen');
  for (const [time, type] of [
    ['09:10', 'block.start'],
    ['10:40', 'block.end'],
  ]) {
    site.setTime(shoot.time(time));
    await shoot.act(type, { id });
  }
  await lock(site, shoot, { overrideWarnings: true });
  const { text, attachments } = await site.mailTo(MEMBERS.owner.email, /Wrap report/);
  expect(text).toMatch(/First shot: 09:10\nCamera wrap: 10:40.*Scenes not finished: Garden\n/s);
  expect(flat(attachments[0].content)).toContain('SCENES NOT FINISHED Garden');
});

test('warnings stop a lock until they are overridden, which is recorded, and locking twice gives one report', async ({
  site,
}) => {
  const shoot = await site.plan({ blocks: [['09:00', 60, 'Kitchen', { shots: [['1A', 10, { mustGet: true }]] }]] });
  await shoot.act('take.roll', { id: randomUUID(), shotId: (await shoot.day()).shot('1A').id });
  await shoot.act('release.add', { id: randomUUID(), description: 'Man with a dog' });
  expect((await lock(site, shoot, { overrideWarnings: true }, 'ad')).status).toBe(403);

  site.setTime(site.now() + 40 * MINUTE);
  const refused = await lock(site, shoot, { overrideWarnings: ['open_take', 'unsigned', 'must_get_left'] });
  expect([refused.status, ...refused.body.reasons]).toEqual([
    409,
    'Take 1 of 1A is still rolling.',
    'On camera without a signed release: Man with a dog.',
    '1 must-get shot left: 1A.',
    'Not heard from lately, and may hold changes: Zoë Müller (40 min).',
  ]);
  const both = await Promise.all(
    ['owner', 'producer'].map((who) => lock(site, shoot, { overrideWarnings: true }, who)),
  );
  expect(both.map(({ status }) => status)).toEqual([200, 200]);
  expect((await shoot.day()).wrapReports.all()).toMatchObject([{ number: 1, overrides: refused.body.reasons }]);
  expect(await site.mails()).toHaveLength(2);
});

test('a change requested at the instant of the lock either blocks it or is held', async ({ site }) => {
  const outcomes = new Set();
  for (let round = 0; round < 8; round++) {
    const shoot = await site.plan(THREE_BLOCKS);
    const categoryId = randomUUID();
    await shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering' }, { by: 'producer' });
    const racers = [
      () =>
        site.send('ad', {
          type: 'budgetChange.request',
          shootId: shoot.id,
          args: { id: randomUUID(), categoryId, amount: 1, reason: 'Ice' },
        }),
      () =>
        site.send('producer', { type: 'shoot.lock', shootId: shoot.id, args: { overrideWarnings: true, sendTo: [] } }),
    ];
    await Promise.all((round % 2 ? racers : racers.reverse()).map((race) => race()));
    const day = await shoot.day();
    outcomes.add(`${day.shoot.status}, ${day.budgetChanges.size} pending, ${day.heldActions.size} held`);
  }
  expect([...outcomes].sort()).toEqual(['locked, 0 pending, 1 held', 'planned, 1 pending, 0 held']);
});

test('locking succeeds while mail is down, the mail follows, and a refused address is shown', async ({ site }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const deliveries = async () =>
    (await site.mails().then(shoot.day)).wrapReports.all()[0].deliveries.map(({ status }) => status);
  site.post.answer = () => 421;
  expect((await lock(site, shoot, { sendTo: ['ira@example.test', 'nobody@example.test'] })).status).toBe(200);
  expect(await deliveries()).toEqual(['waiting', 'waiting']);

  site.post.answer = (address) => (address.startsWith('nobody') ? 550 : undefined);
  site.setTime(site.now() + 10 * MINUTE);
  expect(await deliveries()).toEqual(['sent', 'failed']);
  expect((await shoot.day()).wrapReports.all()[0].sentTo).toEqual(['ira@example.test']);
});

test('held changes keep their author and time through a reopening, which makes report 2 and leaves report 1 alone', async ({
  site,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [['Ines'], ['Tomas']] });
  const { person } = await shoot.day();
  const asProducer = (type, args) => shoot.act(type, args, { by: 'producer' });
  const reportPdf = async (number) =>
    download(
      site,
      'ad',
      `/shoots/${shoot.id}/wrap-reports/${(await site.mails().then(shoot.day)).wrapReports.where('number', number)[0].id}/pdf`,
    );
  await expect(asProducer('batch', { actions: [{ type: 'shoot.lock' }, { type: 'shoot.reopen' }] })).rejects.toThrow(
    'still being written',
  );
  await lock(site, shoot);
  const first = await reportPdf(1);

  const late = (name) =>
    site.send('ad', {
      type: 'booking.checkIn',
      shootId: shoot.id,
      at: shoot.time('08:52'),
      args: { id: person(name).id },
    });
  const [ines, tomas] = [await late('Ines'), await late('Tomas')];
  await expect(asProducer('heldAction.apply', { id: ines.id })).rejects.toThrow('Reopen the day first.');
  await expect(shoot.act('shoot.reopen')).rejects.toThrow('Not allowed.');
  await asProducer('shoot.reopen');
  await asProducer('heldAction.apply', { id: ines.id });
  await expect(asProducer('heldAction.apply', { id: ines.id })).rejects.toThrow('already been applied');
  expect((await lock(site, shoot)).body.message).toContain('1 held change');
  await asProducer('heldAction.dismiss', { id: tomas.id });
  await lock(site, shoot);

  expect(flat(await reportPdf(2))).toMatch(
    /Wrap report 2.*Ines 09:00 08:52 Not checked out Tomas 09:00 Not checked in/,
  );
  expect(sha256(await reportPdf(1))).toBe(sha256(first));
});

test('a label with a tab, a line break or a leading = is one ALE line and a CSV cell that stays text', async ({
  site,
}) => {
  const labels = ['1\tA', '1\r\nB', '=1+1'];
  const shoot = await site.plan({
    blocks: [['09:00', 60, 'Kitchen', { shots: [...labels, 'Owed'].map((label) => [label, 10]) }]],
  });
  for (const label of labels) {
    const id = randomUUID();
    await shoot.act('take.roll', { id, shotId: (await shoot.day()).shot(label).id });
    for (const type of ['take.cut', 'take.approve']) await shoot.act(type, { id });
    if (label === '=1+1')
      await shoot.act('take.edit', { id, set: { clips: ['A001C003', 'B001C001'], note: 'Two\u2028lines' } });
  }
  const exported = async (name) => String(await download(site, 'ad', `/shoots/${shoot.id}/exports/editor-log.${name}`));

  const [heading, column, data] = (await exported('ale?fps=25'))
    .split('\r\n\r\n')
    .map((part) => part.split('\r\n').filter(Boolean));
  expect(heading).toEqual(['Heading', 'FIELD_DELIM\tTABS', 'VIDEO_FORMAT\t1080', 'AUDIO_FORMAT\t48khz', 'FPS\t25']);
  expect([column[0], data[0]]).toEqual(['Column', 'Data']);
  const clips = Papa.parse([column[1], ...data.slice(1)].join('\n'), { delimiter: '\t', header: true });
  expect(clips.errors).toEqual([]);
  expect(clips.data.map(({ Name }) => Name)).toEqual(['1 A-1', '1 B-1', 'A001C003', 'B001C001']);
  expect(clips.data[3]).toMatchObject({ Shot: '=1+1', Circled: 'Y', Start: '00:00:00:00', COMMENTS: 'Two lines' });

  const rows = Papa.parse(await exported('csv'), { header: true, skipEmptyLines: true }).data;
  expect(rows.map(({ Shot, Approved, Owed }) => [Shot, Approved, Owed])).toEqual([
    ['1\tA', 'Yes', ''],
    ['1\r\nB', 'Yes', ''],
    ["'=1+1", 'Yes', ''],
    ['Owed', '', 'Yes'],
  ]);
});

test('a producer who is removed before the lock, or while its mail waits, gets no report and is not offered the next', async ({
  site,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { owner, producer, secondAd } = MEMBERS;
  await site.act('member.edit', { id: secondAd.id, set: { role: 'producer' } });
  const shown = { sendToMembers: [owner.id, producer.id, secondAd.id], sendTo: ['ira@example.test'] };
  await site.act('member.remove', { id: producer.id });
  site.post.answer = () => 421;
  await lock(site, shoot, { ...shown, clientCopyTo: ['client@example.test'] }, 'owner');
  await site.mails();
  await site.act('member.remove', { id: secondAd.id });
  site.post.answer = () => undefined;
  site.setTime(site.now() + 30 * MINUTE);
  expect((await site.mails()).map(addressOf).sort()).toEqual(['client@example.test', 'ira@example.test', owner.email]);

  await shoot.act('shoot.reopen', {}, { by: 'owner' });
  const workspace = await site.server.services.workspaceLogs.of(site.workspaceId).workspace();
  expect(offeredReaders(workspace, await shoot.day())).toMatchObject({
    leftOutIds: [],
    typed: { alsoTo: 'ira@example.test', clientCopyTo: 'client@example.test', editorCopyTo: '' },
  });
});
