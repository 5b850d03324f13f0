import { findParts, readTable } from '@shootday/formats';
import { describe, expect, test } from 'vitest';
import { read } from './reading';

describe('a timed list of strips', () => {
  const text = `Start,Scene,Set,I/E,Description
09:00,3,Shop,INT,Ida opens up
10:00,5,Shop,INT,A stranger calls
12:00,,Canteen,,Lunch
13:00,,Company move,,Two vans
14:00,6,Yard,EXT,The letter
15:00,8,Yard,EXT,A quarrel`;

  test('titles its other rows by their descriptions', () => {
    const { rows, column } = read('schedule', text);
    expect(column('sceneLabel')).toEqual(['Shop', 'Shop', 'Lunch', 'Company move', 'Yard', 'Yard']);
    expect(rows[2]).toEqual({
      plannedStart: '12:00',
      plannedMinutes: 60,
      sceneLabel: 'Lunch',
      type: 'lunch',
      location: 'Canteen',
    });
  });

  test('offers the descriptions as titles, and then keeps the sets as locations', () => {
    const scenes = read('schedule', text)
      .answer('Use Description')
      .rows.filter(({ sceneNumber }) => sceneNumber);
    expect(scenes.map(({ sceneLabel, location }) => `${sceneLabel} @ ${location}`)).toEqual([
      'Ida opens up @ Shop',
      'A stranger calls @ Shop',
      'The letter @ Yard',
      'A quarrel @ Yard',
    ]);
  });
});

test.each(['crew', 'schedule'])('people with calls are no blocks, in a document that is imported as %s', (kind) => {
  const rows = [
    ['Crew'],
    ['Director: Ida Moss, 555 010 0111 (call 08:00)'],
    ['Producer: Jo Penn, 555 010 0112 (call 07:30)'],
    ['Gaffer: Bo Tran, 555 010 0113 (call 07:45)'],
    ['Sound: Al Reed, 555 010 0114 (call 08:30)'],
    ['Cyclist: Mia Lund, 555 010 0116 (call 08:15)'],
    [],
    ['Planning'],
    ['09:00 - 10:30', 'Leaving the house'],
    ['10:30 - 12:00', 'Along the canal'],
    ['12:00 - 12:45', 'Lunch'],
  ];
  const { table } = findParts([{ rows, indents: rows.map(() => 0) }], kind).find((part) => part.kind === 'schedule');
  expect(readTable(table, 'schedule').rows.map(({ sceneLabel }) => sceneLabel)).toEqual([
    'Leaving the house',
    'Along the canal',
    'Lunch',
  ]);
});

test.each([
  ['Site contact', 'onSiteContactName'],
  ['Owner', 'onSiteContactName'],
  ['Hospital', 'hospital'],
])('a Name under %s is not the location’s', (group, field) => {
  const text = `Location,Address,,${group},\n,Street,City,Name,Phone\nThe Mill,1 Weir Rd,Leeds,Mary Moss,555 010 0111`;
  expect(read('locations', text).rows).toMatchObject([
    { name: 'The Mill', [field]: expect.stringContaining('Mary Moss') },
  ]);
});

test.each([
  ['"Early Bird" :30', []],
  ['The Mill, 1 Weir Rd', ['The Mill']],
])('a spot is a location only with a street: %s', (spot, names) => {
  const rows = [['Client:', 'Acme', 'Spot:', spot], [], ['Role', 'Name', 'Phone'], ['DP', 'Ida Moss', '555 010 0111']];
  const places = findParts([{ rows }], 'crew').filter(({ kind }) => kind === 'locations');
  expect(places.map(({ table }) => table.rows[0][0])).toEqual(names);
});
