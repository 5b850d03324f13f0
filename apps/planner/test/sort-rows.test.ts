import { expect, test } from 'vitest';
import { sortRows } from '../src/planning/sort-rows';

const sorted = (values, direction) =>
  sortRows(Object.keys(values), { direction }, (id) => values[id]).map((id) => values[id]);

test('rows sort as people count and spell, with blanks last either way', () => {
  expect(sorted(['10', '', '2A', 'Zed', 'Émile', '2'], 'ascending')).toEqual(['2', '2A', '10', 'Émile', 'Zed', '']);
  expect(sorted([-5, undefined, 0, 1.5, 1.25], 'descending')).toEqual([1.5, 1.25, 0, -5, undefined]);
  expect(sorted([false, true, false], 'ascending')).toEqual([true, false, false]);
});
