import { step } from '@shootday/core';
import { REFERENCE_DAY, referenceDeadlines, SECOND_DAY } from '../support/plans';
import { expect, test } from '../support/server-test';

test('a shoot’s deadlines are read at any moment, the gravest first', async ({ site }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  await site.plan(SECOND_DAY);
  const day = await shoot.day();
  await shoot.act('batch', { actions: referenceDeadlines(day) });
  site.setTime(shoot.time('09:25'));
  await site.send('ad', step('block.start', { id: day.block('Kitchen').id }, shoot.id));

  const { body } = await site.call('ad', 'GET', `/shoots/${shoot.id}/deadlines?at=${shoot.time('09:25')}`);
  const rows = body.deadlines.map(({ kind, due, expected, state, cost }) => [
    kind,
    shoot.clock(due),
    shoot.clock(expected),
    state,
    cost,
  ]);
  expect(rows).toEqual([
    ['minor', '16:30', '16:40', 'at_risk', 0],
    ['light', '18:20', '18:40', 'at_risk', 0],
    ['meal', '13:00', '13:10', 'at_risk', 100_000],
    ['wrap', '18:30', '18:40', 'at_risk', 90_000],
    ['rest', '21:00', '18:40', 'ahead', 0],
    ['meal', '20:10', '18:40', 'ahead', 0],
  ]);
  expect(body.deadlines[0].bookingIds).toEqual([day.person('Greta Ashgrove').id]);
});
