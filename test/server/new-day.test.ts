import { randomUUID } from 'node:crypto';
import { step, WORKSPACE } from '@shootday/core';
import { describeShoot } from '../support/plans';
import { expect, test } from '../support/server-test';

test('a project’s new day stays on screen when the socket brings its project before the day is pulled', async ({
  site,
  device,
}) => {
  await site.plan();
  const desk = await device('producer', { live: true });
  const patiently = (read) => expect.poll(read, { timeout: 20_000 });
  await site.act('workspace.edit', { id: site.workspaceId, set: { name: 'Heard live' } });
  await patiently(() => desk.workspace().settings.name).toBe('Heard live');

  const date = '2026-10-15';
  const { id, typed } = describeShoot({ date });
  const actions = [...typed, step('shoot.setProject', { projectId: desk.shoots()[0].projectId })];
  await desk.dispatch(step('batch', { actions }, id));
  const shown = new Set();
  desk.subscribe(() => shown.add(desk.day(id)?.shoot.dayNumber));
  await patiently(() => desk.waiting).toEqual([]);
  await desk.flush();
  expect([...shown]).toEqual([2]);
});

test('a new project stays on screen when the workspace lists it before it is pulled', async ({ site, device }) => {
  const desk = await device('producer');
  const id = randomUUID();
  await desk.dispatch(step('project.add', { id, name: 'The Last Ferry' }));
  await site.send('producer', desk.waiting[0].action);
  await desk.device.receive({ [WORKSPACE]: await desk.api.get(WORKSPACE) });
  expect(desk.project(id)?.details.id).toBe(id);
  await site.act('project.remove', { id });
  await desk.flush();
  expect(desk.project(id)).toBeUndefined();
});
