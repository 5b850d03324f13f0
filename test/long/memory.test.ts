import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { step } from '@shootday/core';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../support/own-process';
import { fileRef } from '../support/signing';
import { upTo } from '../support/up-to';

const onLinux = test.runIf(process.platform === 'linux');

/** Of the API and the processes that it has running, the largest. */
async function peakMegabytes({ command: { pid } }) {
  const ids = (await readdir('/proc')).filter(Number);
  const statuses = await Promise.all(ids.map((id) => readFile(`/proc/${id}/status`, 'utf8').catch(() => '')));
  const peaks = statuses.flatMap((status) => status.match(`\\nP?Pid:\\s${pid}\\n[^]*VmHWM:\\s+(\\d+)`)?.[1] ?? []);
  expect(peaks).not.toEqual([]);
  return Math.max(...peaks) / 1024;
}

async function upload(site, bytes) {
  const file = fileRef(bytes, 'image/jpeg');
  const { url } = (await site.call('ad', 'POST', '/uploads', file)).body;
  const reply = await fetch(site.url + url, { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, body: bytes });
  expect(reply.status).toBe(204);
  return file;
}

onLinux('a shot list with 300 frames is under 15 MB, and each process under 600 MB', async ({ site }) => {
  const shoot = await site.plan({
    blocks: [['09:00', 300, 'Kitchen', { shots: upTo(300).map((at) => [`${at}A`, 1]) }]],
  });
  const actions = [];
  for (const { id } of (await shoot.day()).shots.all()) {
    const grain = sharp(randomBytes(320 * 180 * 3), { raw: { width: 320, height: 180, channels: 3 } });
    const image = await upload(site, await grain.resize(1600).jpeg().toBuffer());
    actions.push(step('shot.edit', { id, set: { image } }));
  }
  await shoot.act('batch', { actions });

  const headers = { authorization: `Bearer ${(await site.session('ad')).token}` };
  const pdf = Buffer.from(
    await (await fetch(`${site.url}/shoots/${shoot.id}/shot-list/pdf`, { headers })).arrayBuffer(),
  );
  expect(pdf.toString('latin1').match(/\/Subtype ?\/Image/g)).toHaveLength(300);
  expect(pdf.length).toBeLessThan(15e6);
  expect(await peakMegabytes(site)).toBeLessThan(600);
});

onLinux('two progressive JPEGs of 119 megapixels leave the API under 600 MB', async ({ site }) => {
  const photos = [];
  for (const background of ['teal', 'plum']) {
    const blank = sharp({ create: { width: 12_600, height: 9450, channels: 3, background } });
    photos.push(await blank.jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer());
  }
  await Promise.all(photos.map((photo) => upload(site, photo)));
  expect(await peakMegabytes(site)).toBeLessThan(600);
});
