import { randomUUID } from 'node:crypto';
import { findPlanProblems, orderedShots, outlook, planTotals } from '@shootday/core';
import { DAY_TEMPLATES, placeFrames, templateSteps } from '@shootday/formats';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse, situationOf } from '../../../test/support/rehearsal';

test.for(Object.entries(DAY_TEMPLATES))('the %s template has shots, and breaks nothing', ([, template]) => {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan({ type: template.type, wrap: '19:00' });
  shoot.act('batch', { actions: templateSteps(template, shoot.time(template.call), randomUUID) });
  expect(planTotals([shoot.day]).shots).toBeGreaterThan(8);
  expect([...findPlanProblems(shoot.day), ...outlook(situationOf(rehearsal, shoot, '05:00')).atRisk]).toEqual([]);
});

function dropOn(shoot, names, target = {}) {
  const hashOf = (name) => Buffer.from(name).toString('hex').padEnd(64, '20');
  const frames = names.map((fileName) => ({
    fileName,
    image: { sha256: hashOf(fileName), contentType: 'image/png', size: 9 },
  }));
  const { steps } = placeFrames(shoot.day, frames, target, randomUUID);
  if (steps.length > 0) shoot.act('batch', { actions: steps });
  return orderedShots(shoot.day).flatMap(({ label, image }) =>
    image ? `${label} ${Buffer.from(image.sha256, 'hex')}`.trim() : [],
  );
}

test('frames go to the shots that they name, then to empty cards in name order, and twice is once', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const names = ['f10.png', 'Shot-01b final.png', 'f9.png', 'f11.png'];
  const inKitchen = { blockId: shoot.block('Kitchen').id };
  const placed = ['1A f9.png', '1B Shot-01b final.png', '1C f10.png', 'f11 f11.png'];
  expect([dropOn(shoot, names, inKitchen), dropOn(shoot, names, inKitchen)]).toEqual([placed, placed]);
  expect(dropOn(shoot, ['1A.png'], { shotId: shoot.shot('1C').id })).toEqual(placed.with(2, '1C 1A.png'));
});

test('a camera’s number names no shot, and an empty day gets a scene for its frames', () => {
  const shots = ['1', '2', '3'].map((label) => [label, 10]);
  const numbered = rehearse().plan({ blocks: [['09:00', 60, 'Hall', { shots }]] });
  expect(dropOn(numbered, ['IMG_0003.png', '02.png'])).toEqual(['1 IMG_0003.png', '2 02.png']);
  expect(dropOn(rehearse().plan(), ['b.png', 'a.png'])).toEqual(['a a.png', 'b b.png']);
});
