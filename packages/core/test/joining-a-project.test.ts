import { randomUUID } from 'node:crypto';
import { sidesOf } from '@shootday/core';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

test('scenes keep their text as their day joins and leaves a project, scheduled or not', () => {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(THREE_BLOCKS);
  const sides = () => sidesOf(shoot.day, shoot.project).map(({ text }) => text);
  const write = (title, text) => shoot.act('scene.setScript', { id: shoot.block(title).sceneId, text });
  const [projectId, gardenId] = [randomUUID(), shoot.block('Garden').sceneId];
  write('Kitchen', 'Tea.');
  write('Garden', 'Rain.');
  shoot.act('scene.move', { id: gardenId, toShootId: null });
  rehearsal.act('project.add', { id: projectId, name: 'Feature' });

  shoot.act('shoot.setProject', { projectId });
  expect([sides(), shoot.project.sceneScripts.get(gardenId)?.text]).toEqual([['Tea.'], 'Rain.']);
  shoot.act('shoot.setProject');
  expect(sides()).toEqual(['Tea.']);
  write('Kitchen', 'Coffee.');
  shoot.act('shoot.setProject', { projectId });
  expect(sides()).toEqual(['Coffee.']);
});
