import { randomUUID } from 'node:crypto';
import { toIso, toMs } from '@shootday/core';
import Papa from 'papaparse';
import { expect, test } from '../support/server-test';
import { download } from '../support/signing';

test('a script’s clips come back with their takes, and one export covers the project in script order', async ({
  site,
}) => {
  let projectId;
  for (const [date, sceneNumber] of [
    ['2026-10-14', '12'],
    ['2026-10-15', 'A12'],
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
    site.setTime(shoot.time('09:01'));
    await shoot.act('take.cut', { id });
    const startedAt = toIso(toMs(shoot.time('09:00')) - 3000);
    await shoot.act('clip.addMany', {
      clips: [{ id: randomUUID(), name: `${date}.mov`, camera: 'A', startedAt, seconds: 65 }],
    });
    expect((await site.call('ad', 'GET', `/shoots/${shoot.id}`)).body.records.clips).toMatchObject([{ takeId: id }]);
  }
  const csv = String(await download(site, 'ad', `/projects/${projectId}/exports/resolve.csv?fps=25`));
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { 'File Name': '2026-10-15.mov', Scene: 'A12', 'End TC': '00:01:05:00' },
    { 'File Name': '2026-10-14.mov', Scene: '12' },
  ]);
});
