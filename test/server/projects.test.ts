import { randomUUID } from 'node:crypto';
import { deriveId, projectScope, step } from '@shootday/core';
import { moveDaysIntoProjects } from '../../apps/server/src/database/days-into-projects';
import { pdfText } from '../support/pdf';
import { MEMBERS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { DAY_IDS, idOf, PROJECT_ID, shortFilmSteps } from '../support/short-film';

async function withFilm(site) {
  site.setTime('2026-10-12T16:00:00Z');
  await site.act('batch', { actions: shortFilmSteps() });
  return async (who, path = '') => (await site.call(who, 'GET', `/projects/${PROJECT_ID}${path}`)).body;
}

test('a project is pulled by cursor, survives a restart, and gives its stripboard', async ({ site }) => {
  const read = await withFilm(site);
  const { cursor, records } = await read('producer');
  await site.act('scene.move', { id: idOf('4'), toShootId: null }, { projectId: PROJECT_ID });
  await site.stop();
  await site.startAgain();
  expect([records.scenes.length, records.characters.length, records.people.length]).toEqual([8, 4, 5]);
  expect((await read('producer', `?since=${cursor}`)).removed.strips).toHaveLength(1);

  const { days, unscheduled, cast } = await read('producer', '/stripboard');
  expect([days[0], unscheduled]).toEqual([
    { shootId: DAY_IDS[0], sceneIds: ['1', '11'].map(idOf) },
    ['4', '9'].map(idOf),
  ]);
  expect(cast[1]).toEqual({ characterId: idOf('Walt'), number: 2, codes: ['SW', 'H', 'H', 'WF', ''], cost: 120_000 });
});

test('rates reach a producer, and never an AD', async ({ site, device }) => {
  const read = await withFilm(site);
  const [producer, ad] = [await device('producer'), await device('ad', { live: true })];
  await site.act(
    'person.edit',
    { id: idOf('Ava'), set: { dayRate: 77_700, phone: '555 0100' } },
    { projectId: PROJECT_ID },
  );
  await expect.poll(() => ad.project(PROJECT_ID).people.get(idOf('Ava')).phone).toBe('555 0100');
  const paper = async ({ api }) => pdfText(await api.getBytes(`projects/${PROJECT_ID}/day-out-of-days.pdf`));
  expect(await paper(producer)).toContain('$3,885.00');
  expect(await read('producer', '/day-out-of-days.csv')).toContain('1,Nora,Ava,SW,W,H,W,WF,4,1,777.00,3885.00');

  const told = [
    ad.project(PROJECT_ID).people.all(),
    await paper(ad),
    await Promise.all(['', '/stripboard', '/day-out-of-days.csv'].map((path) => read('ad', path))),
    await site.call('ad', 'GET', `/shoots/${DAY_IDS[0]}/history`),
  ];
  expect(JSON.stringify(told)).not.toMatch(/dayRate|cost|777\.00/i);
});

test('a day’s history shows nothing of another project’s day', async ({ site }) => {
  await withFilm(site);
  const other = await site.plan({ date: '2026-10-20' });
  await site.act('scene.move', { id: idOf('7'), toShootId: other.id }, { projectId: PROJECT_ID });
  const latest = async (id) => (await site.call('ad', 'GET', `/shoots/${id}/history`)).body.entries[0].changes;
  const blocksRemoved = async (id) =>
    (await latest(id)).filter(({ collection }) => collection === 'blocks').map(({ after }) => after.removed === true);
  expect([await blocksRemoved(DAY_IDS[2]), await blocksRemoved(other.id)]).toEqual([[true], [false]]);
});

test('a phone moves a scene with no signal, reopens, and agrees with the server once it is back', async ({
  site,
  device,
  folder,
}) => {
  await withFilm(site);
  const phone = await device('ad', { disk: folder });
  await phone.dispatch(step('scene.move', { id: idOf('11'), toShootId: DAY_IDS[2] }, DAY_IDS[0]));
  await phone.dispatch(step('scene.edit', { id: idOf('11'), set: { title: 'Loft' } }, projectScope(PROJECT_ID)));
  const seen = (client) =>
    ['blocks', 'shots', 'bookings', 'locations'].map((name) => new Set(client.day(DAY_IDS[2])[name].all()));
  const offline = seen(phone);
  await phone.close();

  const reopened = await device('ad', { disk: folder });
  expect([reopened.waiting, reopened.notApplied, seen(await device('producer'))]).toEqual([[], [], offline]);
  expect(reopened.day(DAY_IDS[2]).blocks.where('sceneLabel', 'Loft')).toHaveLength(1);
});

test('cast numbers are the same on every day’s callsheet, and an actor is told their scenes', async ({ site }) => {
  await withFilm(site);
  await site.act('callsheet.send', {}, { shootId: DAY_IDS[2] });
  const { text, attachments } = await site.mailTo('luis@example.test');
  expect(text).toContain('7 Booth · 4/8 page · Cast 3');
  expect(await pdfText(attachments.find(({ filename }) => filename.endsWith('.pdf')).content)).toMatch(
    /3\s+Luis\s+Eli/,
  );
});

test('an AD with chosen projects holds those alone, and loses one at once', async ({ site, device }) => {
  await withFilm(site);
  const other = await site.plan({ title: 'SECRET soap', date: '2026-10-13' });
  await site.act('contact.add', { id: randomUUID(), personName: 'SECRET client' });
  const phone = await device('ad', { live: true });
  const holds = () => [
    phone.shoots().length,
    phone.workspace().projects.size,
    phone.workspace().contacts.size,
    !!phone.day(other.id),
    !!phone.project(PROJECT_ID),
  ];
  const choose = (projectIds) => site.act('member.edit', { id: MEMBERS.ad.id, set: { projectIds } });
  expect(holds()).toEqual([6, 2, 1, true, true]);
  await choose([PROJECT_ID]);
  await expect.poll(holds).toEqual([5, 1, 0, false, true]);
  await choose([]);
  await expect.poll(holds).toEqual([0, 0, 0, false, false]);

  await phone.dispatch(
    step('shoot.create', { title: 'Mine', date: '2026-10-20', wrapTime: '2026-10-21T01:00:00Z' }, randomUUID()),
  );
  await phone.flush();
  expect([phone.notApplied, holds()]).toEqual([[], [1, 1, 0, false, false]]);
  await choose(null);
  await expect.poll(holds).toEqual([7, 3, 1, true, true]);
});

test('erasing someone takes them from the project too, booked or not', async ({ site }) => {
  await withFilm(site);
  for (const name of ['marcus', 'ines']) {
    const records = (await site.call('owner', 'GET', `/personal-data?search=${name}@`)).body.found;
    await site.call('owner', 'POST', '/personal-data/erase', { records });
  }
  for (const collection of await site.database.db.collections())
    expect(JSON.stringify(await collection.find().toArray()), collection.collectionName).not.toMatch(
      /marcus|\bines\b/i,
    );
});

test('days from before projects join them with nothing lost, and people merge only when that is sure', async ({
  site,
}) => {
  const { database, workspaceId } = site;
  const ida = (more) => ['Ida Moss', '08:00', { email: 'ida@example.test', isTalent: true, role: 'Mother', ...more }];
  const days = [
    await site.plan({
      date: '2026-10-14',
      people: [ida({ phone: '555 0100' }), ['Sam']],
      blocks: [['08:00', 60, 'Kitchen', { sceneNumber: '1', notes: 'Toast' }]],
    }),
    await site.plan({
      date: '2026-10-15',
      people: [ida(), ['Sam']],
      blocks: [['08:00', 60, 'Kitchen', { sceneNumber: '1', notes: 'Tea' }]],
    }),
    await site.plan({ date: '2026-10-16', people: [ida({ phone: '555 0199' })] }),
  ];
  const alone = await site.plan({ people: [ida()] });
  await site.stop();
  for (const name of ['projects', 'projectDetails', 'projectDays', 'people', 'characters', 'scenes', 'strips'])
    await database.records(name).deleteMany({});
  const $unset = { projectId: 1, personId: 1, sceneId: 1, castNumber: 1 };
  for (const name of ['shoots', 'bookings', 'blocks']) await database.records(name).updateMany({}, { $unset });
  await database.records('shoots').updateMany({ id: { $ne: alone.id } }, { $set: { projectId: PROJECT_ID } });
  const stored = (id, fields) => ({ _id: `${workspaceId}/${id}`, workspaceId, version: 1, id, ...fields });
  await database.records('projects').insertOne(stored(PROJECT_ID, { name: 'Kite' }));
  const piled = {
    type: 'scene',
    sceneLabel: 'Hall',
    plannedMinutes: 20,
    order: 0,
    cast: ['Mother'],
    location: { name: 'House' },
    shots: [{ label: '3A', plannedMinutes: 20, mustGet: true }],
  };
  await database.db
    .collection('unscheduledScenes')
    .insertMany([stored(deriveId(1), { ...piled, projectId: PROJECT_ID }), stored(deriveId(2), piled)]);

  for (const _ of ['first start', 'second start']) await moveDaysIntoProjects(database);
  await site.startAgain();
  const { records } = (await site.call('owner', 'GET', `/projects/${PROJECT_ID}`)).body;
  const listed = (name, ...fields) =>
    records[name]
      .map((record) =>
        fields
          .map((field) => record[field])
          .join(' ')
          .trim(),
      )
      .sort();
  expect(listed('people', 'name', 'phone')).toEqual(['Ida Moss 555 0100', 'Ida Moss 555 0199', 'Sam', 'Sam']);
  expect(listed('scenes', 'title', 'synopsis')).toEqual(['Hall', 'Kitchen Tea', 'Kitchen Toast']);
  expect([listed('sceneShots', 'label'), listed('projectLocations', 'name')]).toEqual([['3A'], ['House']]);
  expect((await days[1].day()).person('Ida Moss').personId).toBe((await days[0].day()).person('Ida Moss').personId);
  const { projects } = (await site.call('owner', 'GET', '/workspace')).body.records;
  expect(projects.map(({ name }) => name).sort()).toEqual(['Kite', 'Test shoot', 'Unscheduled scenes']);
});

test('an arrangement changes nothing until its action is sent', async ({ site }) => {
  const read = await withFilm(site);
  const before = await read('producer', '/stripboard');
  const [plan] = (await site.call('producer', 'POST', `/projects/${PROJECT_ID}/arrangements`, { aim: 'cost' })).body
    .plans;
  expect([plan.cost, plan.unplaced, await read('producer', '/stripboard')]).toEqual([100_000, [], before]);
  await site.send('producer', plan.action);
  expect((await read('producer', '/stripboard')).days).toEqual(plan.days);
});

test('a scene’s text is in the sides, and its elements on the callsheet and the shooting schedule', async ({
  site,
  device,
}) => {
  const read = await withFilm(site);
  const scene = {
    id: idOf('7'),
    text: 'Eli turns a <b>spoon</b>.\n\nELI\nCheque, please.',
    kind: 'prop',
    name: 'spoon',
  };
  for (const type of ['scene.setScript', 'scene.tag']) await site.act(type, scene, { projectId: PROJECT_ID });
  const { api } = await device('ad');
  expect(await pdfText(await api.getBytes(`shoots/${DAY_IDS[2]}/sides/pdf`))).toMatch(
    /7 BOOTH\s+Eli turns a <b>spoon<\/b>\.\s+ELI\s+Cheque/,
  );
  expect(await pdfText(await api.getSigned(`shoots/${DAY_IDS[2]}/callsheet/pdf`))).toMatch(/Props\s+spoon \(7\)/);
  expect(await pdfText(await api.getBytes(`projects/${PROJECT_ID}/one-liner.pdf`))).toMatch(
    /DAY 3.*7\s+Booth\s+Diner\s+3/s,
  );
  expect(await read('ad', '/shooting-schedule.csv')).toContain('3,2026-10-14,7,,Booth,,4,60,Diner,,Eli,spoon,,,');
});

test('a search finds scenes, cast, crew and places as they are now, with no rate', async ({ site }) => {
  await withFilm(site);
  const search = async (words) =>
    (await site.call('ad', 'GET', `/search?search=${encodeURIComponent(words)}`)).body.found;
  const names = async (words) => (await search(words)).map(({ kind, name }) => `${kind} ${name}`);
  expect(await search('NÖRA')).toEqual([
    { kind: 'cast', id: idOf('Nora'), projectId: PROJECT_ID, name: 'Ava', detail: 'Nora · ava@example.test' },
  ]);
  expect(await Promise.all(['11 bed', 'gaffer', 'diner', '.*', ' '].map(names))).toEqual([
    ['scene 11 Bedroom'],
    ['person Gus'],
    ['location Diner'],
    [],
    [],
  ]);
  await site.act('person.edit', { id: idOf('Gus'), set: { name: 'Gustaw Żółć' } }, { projectId: PROJECT_ID });
  await site.act('scene.remove', { id: idOf('9') }, { projectId: PROJECT_ID });
  expect([await names('zolc'), await names('back door')]).toEqual([['person Gustaw Żółć'], []]);
});
