import { expect, test } from 'vitest';
import { read } from './reading';

test.each(['Suburb', 'Barrio'])('%s is part of an address', (heading) => {
  const file = `Location,Street address,${heading},State,Postcode\nMill,17 Weir Rd,Glen Ash,VIC,3150`;
  expect(read('locations', file).column('address')).toEqual(['17 Weir Rd, Glen Ash, VIC 3150']);
});

test('the nearest hospital among the locations is theirs, and not one of them', () => {
  const { rows } = read('locations', 'Location,Address\nMill,17 Weir Rd\nNearest hospital,"General, 9 Elm St"');
  expect(rows).toEqual([{ name: 'Mill', address: '17 Weir Rd', hospital: 'General, 9 Elm St' }]);
});

test.each([
  ['Prep @ The Inn\n1:00pm Dress\n2:00pm Hair\n\nVows @ The Mill\n4:00pm Ceremony', ['The Inn', 'The Inn', 'The Mill']],
  [
    '1:00pm Dress\nLocation: The Inn\n2:00pm Hair\n4:00pm Ceremony\nLocation: The Mill',
    ['The Inn', undefined, 'The Mill'],
  ],
  ['Time,Description,Set\n13:00,Dance,Roof\n14:00,Rain,Roof\n15:00,Stills,Stairs', ['Roof', 'Roof', 'Stairs']],
])('a schedule with no Location column has its places in %j', (file, places) => {
  expect(read('schedule', file).column('location')).toEqual(places);
});

test.each(['2', 'Loc 2', 'East Branch'])('a call sheet’s schedule may call its second location %s', (name) => {
  const file = `Location 1,"Bakery, 2 Mill St"\nLocation 2,"Lake East Branch, 4 Elm Rd"\n\nTime,Activity,Where\n09:00,Loans,${name}\n10:00,Ovens,Bakery`;
  expect(read('schedule', file).column('location')).toEqual(['Lake East Branch', 'Bakery']);
});

test('each numbered paragraph is a place', () => {
  const file =
    '1. Village Hall\n2 Church Street, Thornby\nKey in the box, by the door.\n2. Stan’s kitchen\nRose Cottage, 7 Back Lane\nContact: Mo Fry 01632 960377\n3. Footbridge\nBrook Close, Thornby';
  expect(read('locations', file).column('name')).toEqual(['Village Hall', 'Stan’s kitchen', 'Footbridge']);
});
