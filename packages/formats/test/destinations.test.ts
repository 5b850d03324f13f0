import { expect, test } from 'vitest';
import { isScreenplay } from '../src/files/screenplay';
import { read } from './reading';

test('a column of scene and shot puts each shot in its scene', () => {
  const shots = read('shots', 'Scene/Shot,Description\n2/1,Plating\n2A-2,Serving\n4B,The room');
  expect(shots.column('sceneLabel')).toEqual(['2', '2A', '4']);
  expect(shots.column('label')).toEqual(['2/1', '2A-2', '4B']);
});

test.each([
  'Bank film - Tuesday 9 March 2027\nStart,Minutes,Title\n08:00,30,Interview',
  'Date,Start,Minutes,Title\n2027-03-09,08:00,30,Interview',
])('a schedule that is dated for another day says so: %j', (file) => {
  expect(read('schedule', file, { date: '2027-03-09' }).asked).toEqual([]);
  const other = read('schedule', file, { date: '2027-03-10' });
  expect(other.guesses).toEqual([expect.stringContaining('The file is dated')]);
  expect(other.answer('That is right').asked).toEqual([]);
});

test('guests name the slots of a day of interviews', () => {
  const slots = read('schedule', 'Slot,Guest,Company,Mins\n9.00am,Una Bell,Corvid,20\n9.30am,Wes Dahl,Pinta,20');
  expect([slots.column('sceneLabel'), slots.questions]).toEqual([['Una Bell', 'Wes Dahl'], []]);
});

test('speech tells a screenplay with headings in lower case from a schedule', () => {
  const rows = (...lines) => ['Int. Kitchen - morning', ...lines].map((line) => [line]);
  expect(isScreenplay(rows('PIA: Who ate it?', 'DEV: Define ate.'), 'schedule')).toBe(true);
  expect(isScreenplay(rows('9:00 Rehearse', 'LUNCH', '14:00 Shoot'), 'schedule')).toBe(false);
});
