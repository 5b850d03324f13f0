import { describe, expect, test } from 'vitest';
import { pdf, printed } from '../../../test/support/documents';
import { read, readAny } from './reading';

describe('people with no call column', () => {
  test.each([
    ['Name,On set\nIda Moss,09:00\nJo Penn,10:30', 'On set'],
    ['Name,Pick-up\nIda Moss,09:00\nJo Penn,10:30', 'Pick-up'],
    ['Name,HMU,On set\nIda Moss,09:00,10:00\nJo Penn,,10:30', 'HMU or On set'],
  ])('are called at their own time, for review: %j', (text, heading) => {
    const reading = read('crew', text);
    expect(reading.column('callTime')).toEqual(['09:00', '10:30']);
    expect(reading.guesses).toContainEqual(expect.stringContaining(`at their ${heading} time`));
    expect(reading.answer('Leave the calls blank').column('callTime')).toEqual([undefined, undefined]);
  });
});

test('emergency numbers under the crew are nobody, and are listed', () => {
  const crew = ['Ida Moss', 'Jo Penn', 'Al Roy', 'Bo Tran'].map((name) => `Grip,${name},07:00`).join('\n');
  expect(read('crew', `Role,Name,Call\n${crew}\nEMERGENCY\nAmbulance / fire,112\nPolice,110`)).toMatchObject({
    rows: { length: 4 },
    questions: [],
    guesses: [expect.stringContaining('“Police - 110”')],
  });
});

describe('a crew call after the first block’s start', () => {
  const day = (table) => read('schedule', `Date,26.02.2027,,Crew call,08:30\n\n${table}`);

  test.each([
    ['Start,Title\n08:00,Pre-light\n09:00,Barn', ['08:00/30', '08:30/30', '09:00/undefined']],
    ['Start,End,Title\n08:00,08:30,Pre-light\n08:30,10:00,Barn', ['08:00/30', '08:30/0', '08:30/90']],
    ['Start,End,Title\n07:00,08:00,Pre-light\n09:00,10:00,Barn', ['07:00/60', '08:30/30', '09:00/60']],
  ])('takes its place in %j', (table, times) => {
    expect(day(table)).toMatchObject({ times, rows: [{}, { type: 'crew_call' }, {}] });
  });

  test.each([
    ['a scene starts before it', 'Start,Scene,Title\n08:00,4,Barn\n09:00,5,Yard'],
    ['a block runs through it', 'Start,End,Title\n08:00,11:00,Pre-light\n11:00,12:00,Barn'],
  ])('is only named if %s', (_, table) => {
    expect(day(table)).toMatchObject({
      rows: { length: 2 },
      guesses: [expect.stringContaining('Crew call - 08:30')],
    });
  });
});

test('each row under LOCATION gives a name and its address', () => {
  const places = 'Nordlicht,"Kaistraße 8, 20457 Hamburg"\nThe Mill,1 Weir Rd';
  expect(read('locations', `LOCATION,\n${places}\n\nStart,Title\n09:00,Barn\n10:00,Yard`).rows).toEqual([
    { name: 'Nordlicht', address: 'Kaistraße 8, 20457 Hamburg' },
    { name: 'The Mill', address: '1 Weir Rd' },
  ]);
});

describe('a line that is set in under a labelled value', () => {
  test.each([
    ['beside its label', (label, value) => [`${label}:`, value]],
    ['in its label’s cell', (label, value) => [`${label}: ${value}`]],
  ])('continues one that stands %s', async (_, labelled) => {
    const place = (name, street) => [
      [`Location: ${name}`],
      labelled('Address', street),
      ['', 'Leeds LS1 4AB'],
      labelled('Parking', 'In the yard,'),
      ['', 'three vans at most'],
    ];
    const file = pdf(printed(100, [40, 130], [...place('The Mill', '1 Weir Rd'), ...place('The Pier', 'Quay Lane')]));
    expect((await readAny('locations', file)).rows).toEqual([
      { name: 'The Mill', address: '1 Weir Rd, Leeds LS1 4AB', parking: 'In the yard, three vans at most' },
      { name: 'The Pier', address: 'Quay Lane, Leeds LS1 4AB', parking: 'In the yard, three vans at most' },
    ]);
  });

  test.each([',Crew call,08:00', ',Access: by the side gate'])('is no part of it in %j', (line) => {
    expect(
      read(
        'locations',
        `Location:,The Mill\nAddress:,1 Weir Rd\n${line}\n\nStart,Title\n09:00,Barn\n10:00,Yard`,
      ).column('address'),
    ).toEqual(['1 Weir Rd']);
  });

  test('gives a person their phone, and does not hide another person', () => {
    const box = 'Director:,Ida Moss\n,555 010 0101\nProducer:,Jo Penn\n,Al Roy';
    const reading = read('crew', `${box}\n\nName,Role,Call\nBo Tran,Grip,07:00\nCy Oh,Gaffer,07:00`);
    expect(reading.rows).toContainEqual({ personName: 'Ida Moss', role: 'Director', phone: '555 010 0101' });
    expect(reading.rows).toContainEqual({ personName: 'Jo Penn', role: 'Producer' });
  });
});
