import { randomUUID } from 'node:crypto';
import { loadPage, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { MEMBERS } from '../support/plans';
import { expect, test } from '../support/server-test';

// What an outside script relies on: the documented names over HTTP, with the least arguments and none of our packages.

const at = (clock, day = 14) => `2026-10-${day}T${clock}:00-07:00`;
const utc = (clock) => new Date(at(clock)).toISOString();

async function createShoot(site, { day = 14, type = 'production', newId = randomUUID } = {}) {
  const id = newId();
  const send = (action, args, by = 'producer') => site.send(by, { type: action, shootId: id, args });
  const act = (action, args, by = 'producer') => site.act(action, args, { by, shootId: id });
  const add = async (action, fields, recordId = newId()) =>
    (await act(action, { id: recordId, ...fields })) && recordId;
  const get = async (path, who = 'ad') => (await site.call(who, 'GET', `/shoots/${id}${path}`)).body;
  const heading = { title: 'Kite', date: `2026-10-${day}`, type, timeZone: 'America/Los_Angeles' };
  await act('shoot.create', { ...heading, wrapTime: at('12:00', day) });
  const blocks = [];
  for (const clock of ['09:00', '10:00', '11:00'])
    blocks.push(await add('block.add', { plannedStart: at(clock, day), plannedMinutes: 60 }));
  const shot = await add('shot.add', { blockId: blocks[0], label: '1A', plannedMinutes: 30 });
  const starts = async () => (await get('/schedule')).blocks.map(({ projectedStart }) => projectedStart);
  return { id, blocks, shot, send, act, add, get, starts, records: async (who) => (await get('', who)).records };
}

test('check 01 by API: a member signs in with a mailed code, and a stranger is told to get an invitation', async ({
  site,
}) => {
  const post = (path, body) => site.call(undefined, 'POST', path, body);
  expect((await site.call(undefined, 'GET', '/health')).status).toBe(200);
  expect(await post('/auth/code', { email: 'who@example.test' })).toEqual({
    status: 403,
    body: { code: 'not_invited', message: 'You need an invitation from your workspace owner.' },
  });
  const { id, email } = MEMBERS.ad;
  expect((await post('/auth/code', { email })).status).toBe(204);
  const [code] = /\d{8}/.exec((await site.mailTo(email)).subject);
  const { token, members } = (await post('/auth/token', { email, code })).body;
  expect(members).toMatchObject([{ id, workspaceId: site.workspaceId, role: 'ad' }]);
  const reply = await fetch(`${site.url}/shoots?since=`, { headers: { authorization: `Bearer ${token}` } });
  expect(await reply.json()).toMatchObject({ cursor: expect.any(String), shoots: [], removed: [] });
  const asForm = await fetch(`${site.url}/auth/code`, { method: 'POST', body: new URLSearchParams({ email }) });
  expect((await asForm.json()).message).toContain('content-type: application/json');
});

test('checks 02, 03, 05 and 08 by API: the schedule follows extensions, carries and the clock', async ({ site }) => {
  const [shoot, tomorrow] = [await createShoot(site), await createShoot(site, { day: 15 })];
  await shoot.add('location.add', { name: 'House', onSiteContactName: 'Hattie' });
  await shoot.act('block.edit', { id: shoot.blocks[1], set: { type: 'travel' }, was: { type: 'scene' } });
  await site.act('shot.start', { id: shoot.shot }, { shootId: shoot.id, at: at('09:00') });
  await shoot.act('shot.extend', { id: shoot.shot, minutes: 15 });
  expect(await shoot.starts()).toEqual(['09:00', '10:15', '11:15', '12:00'].map(utc));
  expect(await shoot.get('/schedule?at=2026-10-14T19:30:00+02:00')).toMatchObject({
    blocks: [{ contact: { name: 'Hattie' } }, { contact: null }, {}, {}],
    projectedWrap: utc('12:15'),
    minutesBehind: 15,
    forecastWrap: utc('12:30'),
  });

  site.setTime(at('09:10'));
  await shoot.act('block.extend', { id: shoot.blocks[0], minutes: 40 });
  await shoot.act('shot.carryOver', { id: shoot.shot, toShootId: tomorrow.id });
  expect(await shoot.starts()).toEqual(['09:00', '10:10', '11:10', '12:00'].map(utc));
  expect((await shoot.records()).shots).toMatchObject([{ status: 'carried_over', carriedToShootId: tomorrow.id }]);
  expect((await tomorrow.records()).shots).toMatchObject([{ status: 'todo' }, { status: 'todo', extraMinutes: 0 }]);
});

test('checks 04 and 10 by API: one take is approved, and a queue that is sent twice applies once', async ({ site }) => {
  const shoot = await createShoot(site);
  await shoot.act('block.start', { id: shoot.blocks[0] });
  for (const number of [1, 2, 3]) {
    const id = await shoot.add('take.roll', { shotId: shoot.shot, number });
    await shoot.act('take.cut', { id });
    if (number > 1) await shoot.act('take.approve', { id });
  }
  await shoot.act('block.end', { id: shoot.blocks[0] });
  const { takes, shots, shoots } = await shoot.records();
  expect([takes.filter(({ approved }) => approved), shots, shoots]).toMatchObject([
    [{ number: 3 }],
    [{ status: 'done' }],
    [{ status: 'live' }],
  ]);

  const people = await Promise.all(
    ['Ines', 'Tom', 'Kit'].map((personName) => shoot.add('booking.add', { personName })),
  );
  const { cursor } = await shoot.get('');
  const actions = people.map((id, index) => ({
    id: randomUUID(),
    type: index < 2 ? 'booking.checkIn' : 'booking.remove',
    at: at('08:00'),
    shootId: shoot.id,
    args: { id },
  }));
  const first = await site.call('ad', 'POST', '/actions', { actions });
  expect(await site.call('ad', 'POST', '/actions', { actions })).toEqual(first);
  expect(first.body.results).toEqual(actions.map(({ id }) => ({ id, status: 'applied', version: expect.any(Number) })));
  expect(await shoot.get(`?since=${cursor}`)).toMatchObject({
    records: { bookings: [{ checkedInAt: utc('08:00') }, { checkedInAt: utc('08:00') }] },
    removed: { bookings: [people[2]] },
  });
});

test('check 06 by API, with ids in capitals: only the unopened are reminded, once', async ({ site }) => {
  const shoot = await createShoot(site, { newId: () => randomUUID().toUpperCase() });
  for (const personName of 'abcde') await shoot.add('booking.add', { personName, email: `${personName}@example.test` });
  await shoot.act('callsheet.send', {});
  for (const mail of (await site.mails()).slice(0, 2))
    await (await loadPage(pageOf(mail))).answer({ answer: 'confirm' });
  await shoot.act('callsheet.remind', {});
  expect(await site.mails()).toHaveLength(8);
  expect(await shoot.send('callsheet.remind', {})).toMatchObject({ status: 'applied' });
  expect(await site.mails()).toHaveLength(8);
});

test('checks 09 and 11 by API: a pending change blocks the lock, and once approved is in the report', async ({
  site,
}) => {
  const shoot = await createShoot(site);
  const categoryId = await shoot.add('budgetCategory.add', { name: 'Catering', planned: 200_000 });
  const id = await shoot.add('budgetChange.request', {
    categoryId,
    amount: 50_000,
    reason: 'Lunches',
    payer: 'client',
  });
  const decide = async (who) =>
    (await site.call(who, 'POST', `/budget-changes/${id}/decision`, { decision: 'approved' })).status;
  const lock = async (who) =>
    fetch(`${site.url}/shoots/${shoot.id}/lock`, {
      method: 'POST',
      headers: { authorization: `Bearer ${(await site.session(who)).token}`, 'content-type': 'application/json' },
    });

  const blocked = await lock('producer');
  expect([blocked.status, (await blocked.json()).reasons]).toEqual([409, [expect.stringContaining('pending budget')]]);
  expect([await decide('ad'), await decide('producer'), await decide('owner')]).toEqual([403, 200, 409]);
  expect([(await lock('ad')).status, (await lock('producer')).status]).toEqual([403, 200]);
  expect(await shoot.send('shot.finish', { id: shoot.shot })).toMatchObject({ status: 'held', code: 'locked' });
  const report = pdfText((await site.mailTo(MEMBERS.producer.email, /wrap report/i)).attachments[0].content);
  expect(report).toMatch(/Catering.*2,000.*2,500/);
  expect(report).toMatch(/Lunches.*client/i);
});

test('check 12 by API: a reassigned shot moves for every viewer, and a stale reassignment is a conflict', async ({
  site,
}) => {
  const shoot = await createShoot(site, { type: 'event' });
  const [a, b, c] = [MEMBERS.shooterA.id, MEMBERS.shooterB.id, MEMBERS.shooterC.id];
  await shoot.act('shot.assign', { id: shoot.shot, shooterId: a });
  await shoot.act('shot.assign', { id: shoot.shot, shooterId: b, was: { shooterId: a } });
  expect((await shoot.send('shot.assign', { id: shoot.shot, shooterId: c, was: { shooterId: a } })).code).toBe(
    'conflict',
  );
  expect((await shoot.send('shot.assign', { id: shoot.shot, shooterId: a }, 'shooterA')).code).toBe('forbidden');
  for (const who of ['ad', 'shooterA', 'shooterB'])
    expect((await shoot.records(who)).shots).toMatchObject([{ shooterId: b }]);
});
