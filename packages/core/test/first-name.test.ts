import { expect, test } from 'vitest';
import { firstName } from '../src/deadlines/wording';

test.each(['Ida', 'Ida Moss', 'Moss, Ida', 'van der Berg, Ida May', 'Ida Moss, Jr.'])('%s is called Ida', (name) => {
  expect(firstName(name)).toBe('Ida');
});
