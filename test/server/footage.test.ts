import { randomUUID } from 'node:crypto';
import { toIso, toMs } from '@shootday/core';
import Papa from 'papaparse';
import { footageDay, scoreMatches } from '../support/footage-days';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { download } from '../support/signing';

test('a script’s clips come back with their takes, and one export covers the project in script order', async ({
  site,
}) => {
  let projectId;
  // The card stays in the camera overnight.
  const clips = [];
  for (const [date, sceneNumber, minutes] of [
    ['2026-10-14', '12', 1],
    ['2026-10-15', 'A12', 3],
  ]) {
    const shoot = await site.plan({
      date,
      projectId,
      blocks: [['09:00', 60, 'Kitchen', { sceneNumber, shots: [['A', 10]] }]],
    });
    const day = await shoot.day();
    projectId = day.shoot.projectId;
    const id = randomUUID();
    site.setTime(shoot.time('09:00'));
    await shoot.act('take.roll', { id, shotId: day.shot('A').id });
    site.setTime(shoot.time(`09:0${minutes}`));
    await shoot.act('take.cut', { id });
    const startedAt = toIso(toMs(shoot.time('09:00')) - 3000);
    clips.push({ id: randomUUID(), name: `${date}.mov`, camera: 'A', startedAt, seconds: minutes * 60 + 5 });
    await shoot.act('clip.addMany', { clips });
    const { records } = (await site.call('ad', 'GET', `/shoots/${shoot.id}`)).body;
    expect(records.clips.filter(({ takeId }) => takeId)).toMatchObject([{ name: `${date}.mov`, takeId: id }]);
  }
  const csv = String(await download(site, 'ad', `/projects/${projectId}/exports/resolve.csv?fps=25`));
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { 'File Name': '2026-10-15.mov', Scene: 'A12', 'End TC': '00:03:05:00' },
    { 'File Name': '2026-10-14.mov', Scene: '12' },
  ]);
});

test('takes that sync after the cards were read are matched together, and not one by one', async ({ site }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { takes, clips, truth } = footageDay(1, shoot.time('07:00'), { length: 40 });
  site.setTime(shoot.time('19:00'));
  await shoot.act('clip.addMany', { clips });
  const shotId = (await shoot.day()).shot('1A').id;
  const tap = (type, id, at) => ({
    id: randomUUID(),
    type,
    shootId: shoot.id,
    args: { id, shotId },
    at: toIso(toMs(shoot.time('07:00')) + Math.round(at * 1000)),
  });
  const actions = takes.flatMap(({ id, at, seconds }) => [tap('take.roll', id, at), tap('take.cut', id, at + seconds)]);
  await site.call('ad', 'POST', '/actions', { actions });
  await site.mails();
  expect(scoreMatches((await shoot.day()).clips.all(), truth)).toEqual({ wrong: 0, share: 1 });
  const log = await site.server.services.database.log.find({ scopes: shoot.id }).toArray();
  expect(log.filter((row) => JSON.stringify(row).includes('Match the clips again'))).toHaveLength(1);
});
