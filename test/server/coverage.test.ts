import { randomUUID } from 'node:crypto';
import { coverage, step } from '@shootday/core';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { attachmentOf } from '../support/callsheets';
import { B, SMALL_WEDDING } from '../support/events';
import { pdfText } from '../support/pdf';
import { MEMBERS } from '../support/plans';
import { expect, test } from '../support/server-test';

test('a done mark made offline survives a reassignment made meanwhile, and keeps its credit', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(SMALL_WEDDING);
  const { id } = (await shoot.day()).shot('Vows');
  const ada = await device('shooterA');
  await ada.dispatch(step('shot.finish', { id }, shoot.id));
  await shoot.act('shot.assign', { id, shooterId: B });
  await ada.refresh();
  expect(ada.notApplied).toEqual([]);
  for (const client of [ada, await device('shooterB'), await device('ad')]) {
    const { lanes } = coverage(client.workspace(), client.day(shoot.id));
    expect(lanes.map(({ done, shots }) => `${done}/${shots.length}`)).toEqual(['1/4', '0/1']);
  }
});

test('no reply, live update or file sent to a shooter holds money, releases, contact details, the callsheet or another shoot', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(SMALL_WEDDING);
  const other = await site.plan({
    title: 'SECRET job',
    blocks: [['09:00', 60, 'SECRET scene', { shots: [['X', 5]] }]],
  });
  const received = [];
  async function listeningShooter() {
    const client = await device('shooterA', {
      async fetch(request) {
        const reply = await fetch(request);
        received.push(await reply.clone().text());
        return reply;
      },
    });
    client.connect((url) => new WebSocket(url).on('message', (message) => received.push(`live ${message}`)));
    return client;
  }
  const liveDelta = (text) => received.some((message) => /^live .*"deltas"/.test(message) && message.includes(text));
  await listeningShooter();
  const { id: shotId } = (await shoot.day()).shot('Vows');
  await expect
    .poll(() => shoot.act('shot.note', { id: shotId, notes: randomUUID() }).then(() => liveDelta('Vows')))
    .toBe(true);

  const producer = await device('producer');
  const picture = async (background) =>
    producer.files.add(
      await sharp({ create: { width: 8, height: 8, channels: 3, background } })
        .png()
        .toBuffer(),
      'image/png',
    );
  const [reference, receipt, othersFrame] = await Promise.all(['red', 'green', 'blue'].map(picture));
  await producer.files.send();
  await other.act('shot.edit', { id: (await other.day()).shot('X').id, set: { image: othersFrame } });
  const [categoryId, bookingId] = [randomUUID(), randomUUID()];
  const actions = [
    step('booking.add', { id: bookingId, personName: 'SECRET guest', email: 'guest@example.test', phone: '555 0199' }),
    step('budgetCategory.add', { id: categoryId, name: 'SECRET catering', planned: 7654321 }),
    step('budgetChange.request', { id: randomUUID(), categoryId, amount: 7654321, reason: 'SECRET cake', receipt }),
    step('release.add', { id: randomUUID(), signerName: 'SECRET signer' }),
    step('callsheet.note', { kind: 'general', text: 'SECRET gate code' }),
    step('callsheet.send', { message: 'SECRET message' }),
    step('shot.edit', { id: shotId, set: { image: reference, description: 'From the gallery' } }),
  ];
  await shoot.act('batch', { actions }, { by: 'producer' });
  await expect.poll(() => liveDelta('From the gallery')).toBe(true);

  const fresh = await listeningShooter();
  expect(await fresh.files.uri(reference, shoot.id)).toMatch(/^data:image\/png/);
  for (const [file, shootId] of [
    [receipt, shoot.id],
    [othersFrame, shoot.id],
    [othersFrame, other.id],
  ])
    await expect(fresh.files.uri(file, shootId)).rejects.toThrow();

  // Every route that can be read, so that one added later is covered too.
  const { paths } = (await site.call(undefined, 'GET', '/openapi.json')).body;
  for (const path of Object.keys(paths).filter((name) => paths[name].get?.security)) {
    for (const id of [shoot.id, other.id]) {
      const { status, body } = await site.call(
        'shooterA',
        'GET',
        path.replace('{id}', id).replace(/{\w+}/g, bookingId),
      );
      if (status === 200) expect(body.url ?? typeof body, path).toBe('object');
      received.push(JSON.stringify(body));
    }
  }
  expect(received.join('\n')).not.toMatch(
    new RegExp(`SECRET|\\b7654321\\b|555 0199|@example\\.test|callsheet|${other.id}`),
  );
});

test('an event’s wrap report shows coverage by shooter and the must-gets missed', async ({ site }) => {
  const shoot = await site.plan(SMALL_WEDDING);
  await shoot.act('shot.finish', { id: (await shoot.day()).shot('Vows').id }, { by: 'shooterB' });
  await shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  const text = pdfText(attachmentOf(await site.mailTo(MEMBERS.producer.email), '.pdf'));
  for (const row of [/Ada Quill\s+0 of 3\s+0 of 1/, /Ben Tarrow\s+1 of 2/, /Toast\s+Drinks\s+Ada Quill\s+Not done/])
    expect(text).toMatch(row);
});
