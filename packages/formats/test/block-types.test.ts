import { daySheet, openText, readInto } from '@shootday/formats';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';
import { bytesOf, read } from './reading';

const fileOf = (...titles) => `Start,Title\n${titles.map((title, at) => `${10 + at}:00,"${title}"`).join('\n')}`;
const day = (...titles) => read('schedule', fileOf(...titles));

test.each([
  'Breakfast',
  'Breakfast at base',
  'Hair and make-up',
  'Hair & Makeup - Ida',
  'Talent in HMU',
  'Wardrobe',
  'Costume fitting (Jo)',
  'Safety meeting',
  'Load-in',
  'Pre-light',
])('“%s” prepares a crew’s day', (title) => {
  const reading = day('Crew call', title, 'Barn');
  expect([reading.column('type'), reading.asked]).toEqual([['crew_call', 'setup', 'scene'], []]);
});

test.each([
  'INT. KITCHEN - Breakfast',
  'Kitchen - Breakfast',
  'Sc 4 Breakfast',
  'Breakfast in bed',
  'Wedding breakfast',
  'Hair salon',
  'Make-up tutorial',
])('“%s” is filmed', (title) => {
  expect(day('Crew call', title).column('type')).toEqual(['crew_call', 'scene']);
});

test.each([
  'Start,Scene,Title\n07:00,,Breakfast\n08:00,4,Breakfast',
  'Start,Type,Title\n07:00,Meal,Breakfast\n08:00,Scene,Breakfast',
  'Start,Type,Title\n07:00,HMU,Ida\n08:00,Shoot,Wardrobe',
])('a scene’s number or its type outranks its title: %j', (file) => {
  expect(read('schedule', file).column('type')).toEqual(['setup', 'scene']);
});

test.each([
  ['Barn', 'Yard', 'Wardrobe'],
  ['Crew call', 'Barn', 'Breakfast'],
  ['Crew call', 'Guest interview', 'Make-up'],
  ['Crew call', 'Barn', 'Ida in HMU'],
])('after %s and %s, “%s” is reviewed', (...titles) => {
  const reading = day(...titles);
  expect([reading, reading.answer('It is filmed')].map(({ rows }) => rows[2].type)).toEqual(['setup', 'scene']);
});

test('an event films them, whether the file or the shoot says that it is one', () => {
  const sheet = daySheet('schedule', rehearse().plan({ type: 'event' }).day);
  for (const { rows, guesses } of [
    day('Hair and make-up', 'Breakfast', 'Wedding breakfast'),
    readInto(sheet, openText(bytesOf(fileOf('Hair and make-up', 'Breakfast', 'Church')), 'schedule')),
  ])
    expect([rows.map(({ type }) => type), guesses]).toEqual([['scene', 'scene', 'scene'], []]);
});
