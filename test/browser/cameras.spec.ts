import { randomUUID } from 'node:crypto';
import { button, choose, expect, tap, test, text } from '../support/browser-test';
import { THREE_BLOCKS } from '../support/plans';

test('a camera and a recorder count with Roll, and the slate shows the take', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:00'));
  const page = await phone('ad', `shoots/${shoot.id}/on-set`);
  const sheet = page.getByRole('dialog');
  const noSound = page.getByRole('checkbox', { name: 'No sound' });
  await tap(page, 'More');
  await expect(noSound.or(button(page, 'Cameras and sound'))).toHaveCount(0);
  for (const name of ['Cameras and slate', 'Add a camera', /^Add$/, 'Cameras and sound', 'Add a camera'])
    await tap(page, name);
  await choose(sheet, 'Sound recorder');
  for (const name of [/^Add$/, 'Roll take 1', 'Cut']) await tap(page, name);
  await noSound.click();
  await expect(text(page, 'A001C002 · 1AT02')).toBeVisible();

  await tap(page, 'Take 1');
  await expect(button(sheet, 'Sound: did not roll')).toBeVisible();
  await tap(sheet, 'Camera A: A001C001');
  await sheet.getByLabel('Clip').fill('A003C007');
  await tap(sheet, 'Save');
  await expect(text(page, 'A003C008')).toBeVisible();
  await tap(page, 'Cameras and sound');
  await tap(sheet, 'New card in Camera A');

  for (const name of ['Cameras and sound', 'Show the slate']) await tap(page, name);
  await expect(text(page, /^09:0\d:\d\d$/)).toBeVisible();
  await expect(text(page, 'A004C001 · 1AT02')).toBeVisible();
  for (const name of ['Roll take 2', 'Cut', 'Close the slate']) await tap(page, name);
  await expect(text(page, 'A004C002 · 1AT03')).toBeVisible();
});

test('a camera that is renamed keeps its takes and matched clips, and Undo puts it back', async ({ site, phone }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  site.setTime(shoot.time('09:05'));
  const [cameraId, takeId, clipId] = [randomUUID(), randomUUID(), randomUUID()];
  await shoot.act('camera.add', { id: cameraId, name: 'A', firstClip: 'A001C001' }, { at: '08:50' });
  await shoot.act('take.roll', { id: takeId, shotId: (await shoot.day()).shot('1A').id }, { at: '09:00' });
  await shoot.act('take.cut', { id: takeId }, { at: '09:01' });
  const clip = { id: clipId, name: 'A001C002.mov', camera: 'A', startedAt: shoot.time('09:00'), seconds: 60 };
  await shoot.act('clip.addMany', { clips: [clip] });
  await shoot.act('clip.match', { id: clipId, takeId });
  async function saved() {
    const { cameras, clips } = await shoot.day();
    return [cameras.get(cameraId).name, clips.get(clipId).camera, clips.get(clipId).takeId];
  }

  const page = await phone('ad', `shoots/${shoot.id}/on-set`);
  const sheet = page.getByRole('dialog');
  for (const name of ['Cameras and sound', 'Correct Camera A', 'Rename Camera A']) await tap(page, name);
  await sheet.getByLabel('Name', { exact: true }).fill('Drone');
  for (const name of ['Save the name', 'Take 1']) await tap(page, name);
  await expect(button(sheet, 'Drone: A001C001')).toBeVisible();
  await expect.poll(saved).toEqual(['Drone', 'Drone', takeId]);

  for (const name of ['Close', 'More', 'Your recent changes', 'Undo Edit Camera A']) await tap(page, name);
  await expect.poll(saved).toEqual(['A', 'A', takeId]);
});
