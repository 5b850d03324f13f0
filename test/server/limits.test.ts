import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_BYTES_PER_REQUEST, MAX_UPLOAD_BYTES, step, toIso } from '@shootday/core';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../support/own-process';
import { fileRef } from '../support/signing';

const listOf = (length, item) => `[${Array(length).fill(item)}]`;
const actionOf = (type, args) => `{"id":"${randomUUID()}","at":"${toIso(Date.now())}","type":"${type}","args":${args}}`;
const sending = (type, args) => `{"actions":[${actionOf(type, args)}]}`;

test('past each limit the refusal says which, and a 512 MB heap outlasts the worst that is within them', async ({
  site,
}) => {
  async function open(who, path, size, { method = 'POST', type = 'application/json' } = {}) {
    const authorization = `Bearer ${(await site.session(who)).token}`;
    const call = request(site.url + path, {
      method,
      agent: false,
      headers: { authorization, 'content-type': type, 'content-length': size },
    });
    call.flushHeaders();
    const reply = once(call, 'response').then(async ([body]) => ({ status: body.statusCode, ...(await json(body)) }));
    return { call, reply };
  }
  async function post(body, who = 'ad') {
    const { call, reply } = await open(who, '/actions', Buffer.byteLength(body));
    call.end(body);
    return reply;
  }
  const tooLarge = (words) => ({ status: 413, code: 'too_large', message: expect.stringContaining(words) });

  // These are refused by their length, before a byte of them is sent.
  const huge = await sharp({ create: { width: 11_000, height: 11_000, channels: 3, background: '#000' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const { url } = (await site.call('ad', 'POST', '/uploads', fileRef(huge, 'image/jpeg'))).body;
  const image = { method: 'PUT', type: 'image/jpeg' };
  expect(await (await open('ad', '/auth/code', 64 * 1024 + 1)).reply).toEqual(tooLarge('64 kB'));
  expect(await (await open('ad', '/actions', MAX_BYTES_PER_REQUEST + 1)).reply).toEqual(tooLarge('12 MB'));
  expect(await (await open('ad', url, MAX_UPLOAD_BYTES + 1, image)).reply).toEqual(tooLarge('15 MB'));

  const pixels = await open('ad', url, huge.length, image);
  pixels.call.end(huge);
  expect((await pixels.reply).message).toContain('120 megapixels');

  for (const [args, words] of [
    ['['.repeat(1e6) + ']'.repeat(1e6), '32 levels'],
    [listOf(4e6, '{}'), '25,000 entries'],
    [listOf(200, listOf(20_000, '{}')), '120,000 lists and objects'],
    [listOf(200, listOf(20_000, 0)), '500,000 values'],
    [`{"${'K'.repeat(9e6)}":0}`, 'a field’s name'],
  ])
    expect(await post(sending('batch', args))).toEqual(tooLarge(words));
  expect((await post(`{"actions":${listOf(2001, actionOf('undo', '{}'))}}`)).message).toContain('at most 2000');
  expect((await post(Buffer.from([0x22, 0xff, 0x22]))).message).toContain('UTF-8');

  // Each is as large as may be, and wrong in every one of its values. The first makes the server find every fault.
  const scenes = [...Array(55).fill('{}'), ...Array(190).fill(0)].map((shot) => `{"shots":${listOf(2000, shot)}}`);
  const worst = `{"name":"€${'x'.repeat(11e6)}","scenes":[${scenes}]}`;
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, turn) =>
      post(sending(turn ? 'undo' : 'shotList.add', worst), turn % 2 ? 'ad' : 'owner'),
    ),
  );
  expect(replies.map(({ results }) => results[0].code)).toEqual(Array(12).fill('invalid'));

  const stalled = await Promise.all(Array.from({ length: 9 }, () => open('ad', '/actions', MAX_BYTES_PER_REQUEST)));
  expect(await Promise.any(stalled.map(({ reply }) => reply))).toMatchObject({ status: 429, code: 'too_many' });
  const actions = Array.from({ length: 25_000 }, () =>
    step('project.edit', { id: site.workspaceId, set: { name: '[{"\\' } }),
  );
  actions[0] = step('project.add', { id: site.workspaceId, name: 'Kite' });
  expect((await post(sending('batch', JSON.stringify({ actions })), 'producer')).results[0].status).toBe('applied');
  await site.act('project.remove', { id: site.workspaceId }, { by: 'ad' });
  for (const { call } of stalled) call.destroy();
  await expect.poll(async () => (await post(`{"actions":[]}${' '.repeat(1e5)}`)).status).toBe(200);
});
