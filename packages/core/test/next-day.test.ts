import { carryTargets, dayLabel, latestDaysOfProjects, nextShootDay } from '@shootday/core';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';

test('the next day is an open one of the same project, never another’s', () => {
  const today = { id: 'today', title: 'Kite', date: '2026-10-14', projectId: 'kite' };
  const otherProject = { title: 'Kite', date: '2026-10-15', projectId: 'soap' };
  const pickups = { title: 'Pickups', date: '2026-10-20', projectId: 'kite' };
  const calledOff = { ...pickups, date: '2026-10-19', archived: true };
  expect(nextShootDay([otherProject], today)).toBeUndefined();
  expect(nextShootDay([otherProject, calledOff, pickups], today)).toBe(pickups);
  expect(carryTargets([otherProject, pickups], today)).toEqual([pickups, otherProject]);
});

test('days are numbered by date as they join, move and leave, except a locked one', () => {
  const world = rehearse();
  const days = [world.plan({ date: '2026-10-14' })];
  const shoots = () => days.map(({ day }) => day.shoot);
  function addDay(date) {
    const [{ projectId }] = latestDaysOfProjects(shoots(), { date, type: 'production' });
    days.push(world.plan({ title: `Unit of ${date}`, date }));
    days.at(-1).act('shoot.setProject', { projectId });
    return shoots().map(dayLabel);
  }

  expect(addDay('2026-10-20')).toEqual(['Day 1 of 2', 'Day 2 of 2']);
  expect(addDay('2026-10-16')).toEqual(['Day 1 of 3', 'Day 3 of 3', 'Day 2 of 3']);
  expect(nextShootDay(shoots(), shoots()[0]).date).toBe('2026-10-16');
  days[0].act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  expect(addDay('2026-10-21')).toEqual(['Day 1 of 3', 'Day 3 of 4', 'Day 2 of 4', 'Day 4 of 4']);
  days[2].act('shoot.edit', { id: days[2].id, set: { date: '2026-10-25' } });
  expect(shoots().map(dayLabel)).toEqual(['Day 1 of 3', 'Day 2 of 4', 'Day 4 of 4', 'Day 3 of 4']);
  days.splice(1, 1)[0].act('shoot.setProject');
  expect(shoots().map(dayLabel)).toEqual(['Day 1 of 3', 'Day 3 of 3', 'Day 2 of 3']);
});
