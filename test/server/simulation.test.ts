import { randomUUID } from 'node:crypto';
import { HOUR } from '@shootday/core';
import fc from 'fast-check';
import { busyDay, MOVES, makeMove, recordsOf, tallyOf, unlessRefused } from '../support/crew';
import { expect, test } from '../support/server-test';

const PEOPLE = ['ad', 'secondAd', 'owner', 'producer'];
const PLANNER = 3;
const lost = () => Promise.reject(new TypeError('No signal'));

const NETWORKS = {
  good: (request) => fetch(request),
  losesRequests: lost,
  losesReplies: (request) => fetch(request).then(lost),
  losesPulls: (request) => (request.method === 'GET' ? lost() : fetch(request)),
  repeats: async (request) => (await Promise.all([fetch(request.clone()), fetch(request)]))[1],
};

const events = fc.array(
  fc.record({
    device: fc.nat(PEOPLE.length - 1),
    number: fc.nat(50),
    what: fc.oneof(
      { weight: 10, arbitrary: fc.constantFrom(...Object.keys(MOVES)) },
      { weight: 4, arbitrary: fc.constant('tally') },
      { weight: 5, arbitrary: fc.constantFrom(...Object.keys(NETWORKS)) },
      { weight: 3, arbitrary: fc.constantFrom('restart', 'wrongClock', 'undo') },
    ),
  }),
  { minLength: 60, maxLength: 90 },
);

test('three phones and the planner end with the same day, and each action is applied once or visibly refused', {
  timeout: 300_000,
}, async ({ site, device }) => {
  const outcomes = new Set();

  async function openDevice(
    shootId,
    index,
    before = { disk: randomUUID(), network: 'good', skew: 0, tallied: 0, sent: [], shown: [] },
  ) {
    const state = before;
    state.client = await device(PEOPLE[index], {
      disk: state.disk,
      live: index === PLANNER,
      fetch: (request) => NETWORKS[state.network](request),
      deviceNow: () => site.now() + state.skew,
    });
    const look = () => state.shown.push(tallyOf(state.client.day(shootId), index).extraMinutes);
    look();
    state.stopLooking = state.client.subscribe(look);
    return state;
  }

  async function simulate(script) {
    const today = await site.plan(busyDay(PEOPLE.length));
    const tomorrow = await site.plan({ date: '2026-10-15' });
    const devices = await Promise.all(PEOPLE.map((_, index) => openDevice(today.id, index)));

    for (const { device: index, what, number } of script) {
      const state = devices[index];
      const { client } = state;
      if (what in NETWORKS) {
        state.network = what;
        await client.refresh();
      } else if (what === 'restart') {
        await client.close();
        await openDevice(today.id, index, state);
      } else if (what === 'wrongClock') {
        state.skew = (number - 25) * HOUR * 0.2;
      } else if (what === 'undo') {
        const receipt = client.history.receipts.find(({ action }) => action.type !== 'block.extend');
        if (receipt) await client.history.undo(receipt).catch(unlessRefused);
      } else {
        const receipt = await makeMove(client, today.id, what, { number, device: index, tomorrow: tomorrow.id });
        if (receipt) state.sent.push(receipt.action.id);
        if (what === 'tally') state.tallied += 1;
      }
    }

    for (const state of devices) state.network = 'good';
    for (const { client } of [...devices, ...devices]) await client.refresh();

    for (const { client, sent, tallied, shown, stopLooking } of devices) {
      for (const shoot of [today, tomorrow])
        expect(recordsOf(client.day(shoot.id))).toEqual(recordsOf(await shoot.day()));
      expect(client.waiting).toEqual([]);
      // On screen, a device's own taps only ever count up, one by one, to the number that it made.
      expect(shown.filter((count, at) => count !== shown[at - 1])).toEqual(
        Array.from({ length: tallied + 1 }, (_, count) => count),
      );

      const logged = await site.database.log.find({ 'result.id': { $in: sent } }).toArray();
      expect(logged).toHaveLength(sent.length);
      for (const { result } of logged) {
        expect(client.notApplied.some(({ action }) => action.id === result.id)).toBe(result.status !== 'applied');
        outcomes.add(result.code ?? result.status);
      }
      stopLooking();
      await client.close();
    }
    for (const shoot of [today, tomorrow]) await shoot.act('shoot.archive', {}, { by: 'owner' });
  }

  await fc.assert(fc.asyncProperty(events, simulate), {
    seed: 1014,
    numRuns: Number(process.env.SIMULATIONS ?? 10),
    endOnFailure: true,
  });
  expect([...outcomes]).toEqual(expect.arrayContaining(['applied', 'conflict', 'not_found']));
});
