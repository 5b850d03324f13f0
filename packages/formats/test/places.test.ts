import { expect, test } from 'vitest';
import { bytesOf, read, readAny } from './reading';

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

test('a column that names lunch too has the titles, and Set the places', () => {
  const file = 'Slot,Look,Model,Set\n0930-1030,White dress,Ida,Cyc\n1030-1230,Knits,Bo,Window\n1230-1315,Lunch,,';
  const reading = read('schedule', file);
  expect(reading.column('sceneLabel')).toEqual(['White dress', 'Knits', 'Lunch']);
  expect(reading.column('location')).toEqual(['Cyc', 'Window', undefined]);
});

test('with no headings, names that repeat after the titles are places', () => {
  const rows = ['9:00,Meet,Scout hut', '10:00,Parade,High Street', '13:00,Sandwiches,Scout hut'];
  expect(read('schedule', rows.join('\n')).column('location')).toEqual(['Scout hut', 'High Street', 'Scout hut']);
  const unsure = read('schedule', rows.slice(0, 2).join('\n'));
  expect(unsure.answer('The notes are locations').column('location')).toEqual(['Scout hut', 'High Street']);
});

test('the sun’s times after an address are no part of it', () => {
  const file =
    'Location: The Mill, 1 Weir Rd · Sunrise 7:01a / Sunset 6:58p\n\nTime\tActivity\n9:00\tDance\n10:00\tStills';
  expect(read('locations', file).rows).toEqual([{ name: 'The Mill', address: '1 Weir Rd' }]);
});

test('locations go by the numbers in their table, and not by their order', async () => {
  const file =
    '#,Location,Address\n,Unit base,9 Park Rd\n1,Old Mill,1 Weir Rd\n\nTime,Title,Location\n08:00,Barn,1\n09:00,Pier,Loc 1';
  expect((await readAny('schedule', bytesOf(file))).column('location')).toEqual(['Old Mill', 'Old Mill']);
});

test('a schedule may stand beside the crew, below a location’s address', async () => {
  const file = bytesOf(`LOCATION,,PARKING\nRise Bakery,,Lot behind\n"410 Elm St, Decatur"\n
ROLE,NAME,CALL,,TIME,SCHEDULE\nDirector,Ida Moss,07:30,,07:30,Load in\nGaffer,Bo Tran,07:00,,09:00,Interview`);
  expect((await readAny('schedule', file)).column('sceneLabel')).toEqual(['Load in', 'Interview']);
  expect((await readAny('locations', file)).column('address')).toEqual(['410 Elm St, Decatur']);
});
