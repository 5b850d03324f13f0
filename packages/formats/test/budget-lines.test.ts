import { randomUUID } from 'node:crypto';
import { budgetOf } from '@shootday/core';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';
import { daySheet, exportSheet, importSteps, readFile } from '../src';

const ESTIMATE = `Category,Item,Qty,Unit,Days,Rate,Total
Crew,Gaffer,1,person,2,600,1200
Crew,Grips,2,people,2,450,1800
Catering,Lunch,20,heads,,25,480
Total,,,,,,3480`;

test('a budget keeps its lines as imported, and neither the file again nor its export changes them', () => {
  const shoot = rehearse().plan();
  const stepsFor = (text) =>
    importSteps(shoot.day, readFile(new TextEncoder().encode(text), 'budget'), {
      newId: randomUUID,
    });
  shoot.act('batch', { actions: stepsFor(ESTIMATE) }, { by: 'producer' });
  expect(daySheet('budget', shoot.day).rows).toMatchObject([
    { name: 'Crew', description: 'Gaffer', quantity: 1, unit: 'person', periods: 2, rate: 60_000, planned: 120_000 },
    { name: 'Crew', description: 'Grips', planned: 180_000 },
    { name: 'Catering', quantity: 20, rate: 2500, planned: 48_000 },
  ]);
  expect(budgetOf(shoot.day).categories.map(({ planned }) => planned)).toEqual([300_000, 48_000]);
  expect([stepsFor(ESTIMATE), stepsFor(exportSheet(daySheet('budget', shoot.day)))]).toEqual([[], []]);

  shoot.act('batch', { actions: stepsFor(ESTIMATE.replace('20,heads', '21,heads')) }, { by: 'producer' });
  expect(daySheet('budget', shoot.day).rows[2]).toMatchObject({ quantity: 21, planned: 48_000 });
});
