import { randomUUID } from 'node:crypto';
import {
  carryTargets,
  dayLabel,
  daysOfProject,
  joinProjectSteps,
  latestDaysOfProjects,
  nextShootDay,
} from '@shootday/core';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';

test('the next day is an open one of the same job, never another job’s', () => {
  const today = { id: 'today', title: 'Kite, day 1', date: '2026-10-14', dayNumber: 1 };
  const otherProject = { title: 'Soap', date: '2026-10-15', dayNumber: 2 };
  const second = { title: 'Kite (Day 2)', date: '2026-10-16', dayNumber: 2 };
  const pickups = { title: 'Pickups', date: '2026-10-20', projectId: 'kite' };
  const calledOff = { ...pickups, date: '2026-10-19', archived: true };
  expect(nextShootDay([otherProject, second, pickups], today)).toBe(second);
  expect(nextShootDay([otherProject, pickups], today)).toBeUndefined();
  expect(nextShootDay([otherProject, calledOff, pickups], { ...today, projectId: 'kite' })).toBe(pickups);
  expect(carryTargets([otherProject, pickups], { ...today, projectId: 'kite' })).toEqual([pickups, otherProject]);
});

test('each day that joins a job renumbers the others by date, except a locked one', () => {
  const world = rehearse();
  const days = [world.plan({ date: '2026-10-14' })];
  const shoots = () => days.map(({ day }) => day.shoot);
  function addDay(date) {
    const [latest] = latestDaysOfProjects(shoots(), { date, type: 'production' });
    const job = daysOfProject(world.workspace, shoots(), latest);
    const added = world.plan({ title: `Unit of ${date}`, date });
    added.act('batch', { actions: joinProjectSteps(world.workspace, job, added.day.shoot, randomUUID()) });
    days.push(added);
    return shoots().map(dayLabel);
  }

  expect(addDay('2026-10-20')).toEqual(['Day 1 of 2', 'Day 2 of 2']);
  expect(addDay('2026-10-16')).toEqual(['Day 1 of 3', 'Day 3 of 3', 'Day 2 of 3']);
  expect(nextShootDay(shoots(), shoots()[0]).date).toBe('2026-10-16');
  days[0].act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  expect(addDay('2026-10-21')).toEqual(['Day 1 of 3', 'Day 3 of 4', 'Day 2 of 4', 'Day 4 of 4']);
});
