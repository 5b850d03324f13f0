import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { timeOfDayIn, toIso, toMs } from '@shootday/core';
import { button, downloaded, expect, openTab, tap, test, text } from '../support/browser-test';
import { dropFolders, makeClip, makeWav } from '../support/footage-files';
import { expectAccessible } from '../support/planner-steps';
import { LOS_ANGELES, THREE_BLOCKS } from '../support/plans';

/** Shot, take, seconds after 09:00, and length. */
const TAKES = [
  ['1A', 1, 50, 12],
  ['1A', 2, 190, 25],
  ['1B', 1, 520, 8],
  ['1B', 2, 610, 31],
  ['1B', 3, 845, 17],
];

test('cards dropped on a locked day are read in the browser, matched, corrected and exported', async ({
  site,
  planner,
}, info) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const time = (seconds) => toMs(shoot.time('09:00')) + seconds * 1000;
  const card = (path) => info.outputPath('cards', path);
  for (const [index, [label, number, at, length]] of TAKES.entries()) {
    const id = randomUUID();
    site.setTime(time(at));
    await shoot.act('take.roll', { id, shotId: (await shoot.day()).shot(label).id });
    site.setTime(time(at + length));
    await shoot.act('take.cut', { id });
    if (number > 1) await shoot.act('take.approve', { id });

    const [seconds, clock] = [length + 3, timeOfDayIn(time(at - 2), LOS_ANGELES)];
    const speed = '<SPEED><TIMECODE_RATE>30000/1001</TIMECODE_RATE><TIMECODE_FLAG>DF</TIMECODE_FLAG></SPEED>';
    await Promise.all([
      makeClip(card(`A001/A001C00${index + 1}_261014_R1AB.mov`), {
        seconds,
        stamp: toIso(time(at - 7 * 3600)),
        rate: '30000/1001',
        timecode: `${clock};00`,
        reel: 'A001R1AB',
      }),
      makeClip(card(`B cam/PRIVATE/M4ROOT/CLIP/C000${index + 1}.MP4`), {
        seconds,
        stamp: toIso(time(at + seconds + 260)),
        timecode: `${clock}:00`,
      }),
      makeClip(card(index < 4 ? `C001/C001C00${index + 1}.mxf` : 'C002/C002C001.mxf'), {
        seconds,
        stamp: `2026-10-14T${clock}Z`,
        timecode: `${clock}:10`,
      }),
      makeWav(card(`Sound/${label}T0${number}.WAV`), {
        seconds,
        date: '2026-10-14',
        time: clock,
        ixml: `<SCENE>${label}</SCENE><TAKE>${number}</TAKE><TAPE>S01</TAPE>${speed}`,
      }),
    ]);
    if (index === 4) await shoot.act('take.edit', { id, set: { clips: ['C002C001'] } });
  }
  await makeClip(card('A001/A001C006_261014_R1AB.mov'), {
    seconds: 2,
    stamp: toIso(time(1000 - 7 * 3600)),
    timecode: '09:16:40:00',
  });
  await writeFile(card('A001/A001C007_261014_R1AB.mov'), 'The battery ran out.');
  await shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });

  const page = await planner('ad', `shoots/${shoot.id}/wrap`);
  const sent = [];
  page.on('request', (request) => sent.push(request.postDataBuffer()?.length ?? 0));
  await openTab(page, 'Footage');
  await dropFolders(text(page, 'Drop the cards’ folders here.'), ['A001', 'B cam', 'C001', 'Sound'].map(card));
  await expect(text(page, 'Read 20 of 21 files.')).toBeVisible();
  await expect(text(page, /A001C007.*may be damaged/)).toBeVisible();
  await expect(text(page, /1B take 3 at 09:14 lacks C002C001/)).toBeVisible();
  await expect(text(page, /^Clock /)).toHaveText([
    'Clock 7 h behind',
    'Clock 4 min ahead · stamps a file’s end',
    'Clock is right',
    'Clock is right',
  ]);
  const column = (name) => page.getByRole('group', { name });
  await expect(column('1A take 2').getByRole('button')).toHaveText([/^A001C002/, /^C0002/, /^C001C002/, /^1AT02/]);
  await expectAccessible(page);

  await page.getByLabel('Folder of cards').setInputFiles(card(''));
  await expect(text(page, 'Every approved take has a clip.')).toBeVisible();
  await expect.poll(async () => (await shoot.day()).clips.size).toBe(21);

  await button(column('No take'), /^A001C006/).dragTo(text(page, '1B take 1'));
  await expect(button(column('1B take 1'), /^A001C006/)).toContainText('By hand');
  await expect(text(page, '1 doubtful match')).toBeVisible();
  await tap(column('1B take 1'), /^A001C006/);
  await page.getByRole('dialog').getByLabel('Take').selectOption('Not a take');
  await tap(page, 'Save');
  await expect(column('No take')).toContainText('Not a take');
  await expect(text(page, '1 doubtful match')).toBeHidden();

  const ale = String(await downloaded(page, 'Avid ALE'));
  expect(ale).toContain(
    'A001C001_261014_R1AB\tVA1\t09:00:48;00\t09:01:03;02\tA001C001_261014_R1AB.mov\t29.97\tA\tA001R1AB\t',
  );
  expect(ale).toContain('C001C001\tVA1\t09:00:48:10\t09:01:03:10\tC001C001.mxf\t25\tC\tC001\t');
  expect(ale).toContain('1AT01\tA1\t09:00:48;00\t09:01:03;02\t1AT01.WAV\t29.97\t\t\tS01\tKitchen\t1A\t1\tN');
  expect(Math.max(...sent)).toBeLessThan(20_000);
  expect((await shoot.day()).heldActions.size).toBe(0);
});
