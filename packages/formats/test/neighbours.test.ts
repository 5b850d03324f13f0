import { readTables } from '@shootday/formats';
import { expect, test } from 'vitest';
import { read } from './reading';

test('contacts that start again after an agent or a parent are theirs', () => {
  const listWith = (party) =>
    read('crew', `Name,Cell,${party},Phone\nIda Moss,555 010 0101,Bo Tran,555 010 0199`).rows[0];
  expect(listWith('Agent')).toMatchObject({ phone: '555 010 0101', notes: 'Agent: Bo Tran\nPhone: 555 010 0199' });
  expect(listWith('Parent name')).toMatchObject({ phone: '555 010 0101', guardianPhone: '555 010 0199' });
});

test('a table under a letterhead with a phone keeps its columns', () => {
  const rows = [
    ['9 Mill Close, Ikeja. Tel: 0803 555 0100'],
    [],
    ['S/N', 'PERSONNEL', 'DUTY', 'GSM'],
    ['1.', 'Ida Moss', 'Director', '0803 555 0101'],
    ['2.', 'Bo Tran', 'Gaffer', '0803 555 0102'],
    ['3.', 'Cy Obi', 'Editor', '0803 555 0103'],
  ];
  const people = readTables([{ rows, indents: [] }], 'crew').rows;
  expect(people.map(({ personName }) => personName)).toEqual(['Ida Moss', 'Bo Tran', 'Cy Obi']);
});

test('a second phone is no call', () => {
  const text = 'Gaffer: Ida Moss - 0805 555 0102, 0701 555 0103\nGrip: Bo Tran - 0805 555 0104, call 0730';
  expect(read('crew', text).column('callTime')).toEqual([undefined, '07:30']);
});

test('a column of particles is part of the names, and a column of states is not', () => {
  const namesWith = (cell) => read('crew', `First name,Tv,Surname,Role\nIda,${cell},Berg,DP`).column('personName');
  expect(namesWith('van den')).toEqual(['Ida van den Berg']);
  expect(namesWith('LA')).toEqual(['Ida Berg']);
});

test('the title of a file is no department', () => {
  const text =
    'Spring bicycle commercial\n\nName,Role,Phone\nIda Moss,DP,555 0101\n\nAgency\nName,Role,Phone\nBo Tran,Creative,555 0102';
  expect(read('crew', text).column('department')).toEqual([undefined, 'Agency']);
});

test('a budget with unknown headings takes its largest amounts, and finds its total', () => {
  const text =
    'Our limit,9000\n\nThing,Hunch,Gone,To go\nHall,500,100,400\nBand,300,50,250\nCake,90,20,70\nThe lot,890,170,720';
  const reading = read('budget', text).answer('That is right');
  expect(reading.questions).toEqual([]);
  expect(reading.column('planned')).toEqual([50000, 30000, 9000]);
});

test('the real name of a set can open its address', () => {
  const reading = read('locations', 'Set,Really,Address\nCottage,Marsh Farm,1 Creek Lane\nPub,Blue Anchor,2 Quay St');
  expect(reading.column('address')).toEqual(['Marsh Farm, 1 Creek Lane', 'Blue Anchor, 2 Quay St']);
});

test.each(['SCENE 4: EXT. MILL - DAY', 'Scene 4 – Ext. Mill - day', 'SC. 4 EXT. MILL - DAY'])(
  '%s heads a scene',
  (heading) => {
    expect(read('script', `${heading}\n\nIDA: Who is there?\n`).rows).toMatchObject([
      { sceneNumber: '4', setting: 'EXT', cast: ['IDA'] },
    ]);
  },
);

test('to shoot a set-up is a scene', () => {
  const text = 'Start,Title\n08:00,Shoot set-up\n09:00,Shoot garden set-up';
  expect(read('schedule', text).column('type')).toEqual(['setup', 'scene']);
});

test('each room of a programme can have its own blocks', () => {
  const text = 'Time,Hall A,Hall B\n09:00-09:45,Welcome,\n10:00-10:45,Lenses,Drones\n11:00-11:30,,Colour';
  const reading = read('schedule', text).answer('Each column has its own blocks');
  expect(reading.questions).toEqual([]);
  expect(reading.column('sceneLabel')).toEqual(['Welcome', 'Lenses', 'Drones', 'Colour']);
  expect(reading.column('location')).toEqual([undefined, 'Hall A', 'Hall B', 'Hall B']);
  expect(reading.times).toEqual(['09:00/45', '10:00/45', '10:00/45', '11:00/30']);
});

test('a number before a price is a quantity', () => {
  expect(read('budget', 'Item,Number,Price,Total\nLamps,3,20,60').column('quantity')).toEqual([3]);
});
