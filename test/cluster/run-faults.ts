import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Client, createWorkspace } from '@shootday/client';
import { costsOf, dateIn, step, sum } from '@shootday/core';
import { connectDatabase } from '@shootday/server';
import fc from 'fast-check';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { busyDay, MOVES, makeMove, recordsOf, tallyOf } from '../support/crew';
import { memoryStore } from '../support/memory-store';
import { COMPANY, describeShoot } from '../support/plans';
import { until } from '../support/until';
import { startFragileSite } from './fragile-site';

const DEVICES = 6;
const SHOOTS = 8;
const PROJECT_ID = randomUUID();
const MAX_WAITING = 100;
// At least this many for each round of faults, or a slow machine would never get through them.
const ACTIONS_A_ROUND = 1500;
const TURNS = [...Object.keys(MOVES), ...Array(8).fill('tally')];
const picture = (number) =>
  sharp({ create: { width: 8 + (number % 97), height: 8 + (number % 89), channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

async function plan(client, description) {
  const { id, typed } = describeShoot(description);
  await client.dispatch(step('batch', { actions: typed }, id));
  return id;
}

/** One device's share of the work. Now and then it also uploads a picture, and sends a small shoot's callsheet. */
async function work(client, device, shootIds, choices, pause, done) {
  for (const [turn, number] of choices.entries()) {
    await until('the queue to drain', () => client.waiting.length < MAX_WAITING);
    if (turn % 5 === 0) await sleep(5 * pause);
    const shootId = shootIds[number % SHOOTS];
    const choice = { number, device, tomorrow: shootIds[(number + 1) % SHOOTS] };
    const receipt =
      (await makeMove(client, shootId, TURNS[number % TURNS.length], choice)) ??
      (await makeMove(client, shootId, 'tally', choice));
    done.actions.push(receipt.action.id);
    if (receipt.action.type === 'block.extend') done.tallies[device] += 1;
    if (receipt.action.type === 'expense.add') done.expenses.push(receipt.action.id);
    if (turn % Math.ceil(choices.length / 8) !== 0) continue;

    const image = await client.files.add(await picture(number), 'image/png');
    const people = ['kept', 'refused'].map((name) => [
      name,
      '09:00',
      { email: `${name}-${randomUUID()}@example.test` },
    ]);
    const id = await plan(client, {
      date: '2190-01-01',
      people: [
        ...people,
        ['texted', '09:00', { phone: `+121355501${device}${Math.floor((8 * turn) / choices.length)}` }],
      ],
      blocks: [['09:00', 60, 'Scene', { shots: [['1A', 10, { image }]] }]],
    });
    await client.dispatch(step('callsheet.send', {}, id));
    done.mailings.push(id);
  }
}

async function audit(site, clients, witness, shootIds, { actions, tallies, mailings, expenses }) {
  const problems = [];
  const database = await connectDatabase(site.databaseUrl);
  await until(
    'every queue, upload and job',
    async () => {
      await Promise.all(clients.map((client) => client.flush().then(() => client.files.send())));
      return (
        clients.every(({ waiting, files }) => waiting.length + files.waiting.size === 0) &&
        !(await database.jobs.findOne())
      );
    },
    300_000,
  );
  const logged = new Map(
    await database.log
      .find({}, { projection: { result: 1 } })
      .map(({ result }) => [result.id, result.status])
      .toArray(),
  );
  await database.client.close();
  for (const client of [...clients, witness]) await client.flush();

  const shown = new Set(clients.flatMap(({ notApplied }) => notApplied.map(({ action }) => action.id)));
  const lost = actions.filter((id) => logged.get(id) !== 'applied' && !shown.has(id));
  if (lost.length > 0) problems.push(`${lost.length} actions were neither applied nor visibly refused.`);
  for (const [device, client] of clients.entries()) {
    const counted = sum(shootIds, (id) => tallyOf(witness.day(id), device).extraMinutes);
    if (counted !== tallies[device])
      problems.push(`Device ${device} made ${tallies[device]} extensions, and ${counted} were applied.`);
    if (!shootIds.every((id) => isDeepStrictEqual(recordsOf(client.day(id)), recordsOf(witness.day(id)))))
      problems.push(`Device ${device} differs from the server.`);
    if (costsOf(client.project(PROJECT_ID)).total.spent !== 100 * expenses.length)
      problems.push(`Device ${device} does not have each expense once.`);
  }
  for (const id of mailings) {
    const { bookings, callsheetSends, shots } = (await witness.api.get(`shoots/${id}`)).records;
    await witness.files.uri(shots[0].image, id).catch(() => problems.push('A file is missing.'));
    if (!site.push.pushes.some(({ path }) => path.includes(id)))
      problems.push('A refused mail’s notice was not pushed.');
    for (const booking of bookings) {
      const arrived =
        site.post.mails.some(({ to }) => to.value[0].address === booking.email) ||
        site.sms.texts.some(({ to }) => to === booking.phone);
      const failed = callsheetSends.some(({ bookingId, failure }) => bookingId === booking.id && failure);
      if (booking.personName === 'refused' ? !failed : !arrived)
        problems.push(`The call to “${booking.personName}” was neither sent nor shown as failed.`);
    }
  }
  return {
    problems,
    refused: shown.size,
    files: mailings.length,
    mails: 2 * mailings.length,
    texts: site.sms.texts.length,
    pushes: site.push.pushes.length,
    expenses: expenses.length,
  };
}

/** Drives real clients while each part of the site is broken in turn. `problems` lists every promise that was not kept. */
export async function runFaults({ folder, actions, seed, replacements }) {
  const site = await startFragileSite(folder, replacements);
  site.post.answer = (address) => (address.startsWith('refused') ? 550 : undefined);
  const clients = [];
  try {
    const session = await createWorkspace(site.url, {
      ...COMPANY,
      ownerName: 'Odile Marsh',
      email: 'owner@example.test',
      link: site.setUpLink,
    });
    const open = () => Client.open({ session, store: memoryStore(), randomBytes });
    const planner = await open();
    await planner.flush();
    const { publicKey } = await planner.api.get('push/key');
    await planner.api.post('push/device', { subscription: site.push.subscription(publicKey, 'owner') });
    await planner.dispatch(step('project.add', { id: PROJECT_ID, name: 'Eight days' }));
    const shootIds = [];
    while (shootIds.length < SHOOTS)
      shootIds.push(
        await plan(planner, busyDay(DEVICES, { projectId: PROJECT_ID, date: dateIn(Date.now(), COMPANY.timeZone) })),
      );
    await planner.flush();
    while (clients.length < DEVICES) clients.push(await open());
    for (const client of clients) await client.flush().then(() => client.connect((url) => new WebSocket(url)));

    const done = { actions: [], tallies: clients.map(() => 0), mailings: [], expenses: [] };
    const share = Math.ceil(actions / DEVICES);
    // A short run is paced, so that it lasts through every kind of fault.
    const pause = Math.floor(15_000 / share);
    let finished = false;
    const working = Promise.all(
      clients.map((client, device) =>
        work(
          client,
          device,
          shootIds,
          fc.sample(fc.noBias(fc.nat()), { seed: seed + device, numRuns: share }),
          pause,
          done,
        ),
      ),
    ).finally(() => {
      finished = true;
    });
    const faults = Object.fromEntries(Object.keys(site.faults).map((name) => [name, 0]));
    for (let round = 0; !finished && round * ACTIONS_A_ROUND < actions; round++) {
      for (const name of fc.sample(fc.shuffledSubarray(Object.keys(faults), { minLength: 6 }), {
        seed: seed + round,
        numRuns: 1,
      })[0]) {
        await sleep(1500);
        await site.faults[name]();
        faults[name] += 1;
      }
    }
    await working;
    return { actions: done.actions.length, faults, ...(await audit(site, clients, await open(), shootIds, done)) };
  } finally {
    await Promise.all(clients.map((client) => client.close()));
    await site.stop();
  }
}
