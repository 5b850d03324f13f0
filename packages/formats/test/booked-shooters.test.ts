import { shooterIdOf } from '@shootday/core';
import { daySheet } from '@shootday/formats';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

test('the shot sheet gives a shot to anyone booked on an event by name, on their own day alone', () => {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan({ ...THREE_BLOCKS, type: 'event', people: [['Ines Park', '07:00']] });
  const booking = shoot.person('Ines Park');
  const shooterId = shooterIdOf(rehearsal.workspace, booking);
  const sheetOf = ({ day }) => daySheet('shots', day, rehearsal.workspace);
  const actions = sheetOf(shoot).write([{ id: shoot.shot('1A').id, values: { shooter: 'Ines' } }], {});
  shoot.act('batch', { actions });
  expect([shoot.shot('1A').shooterId, sheetOf(shoot).rows[0].shooter]).toEqual([shooterId, 'Ines Park']);
  expect(sheetOf(rehearsal.plan()).names.shooter.join()).not.toMatch(/Ines|crew/i);
});
