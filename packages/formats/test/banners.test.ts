import { describe, expect, test } from 'vitest';
import { pdf, printed } from '../../../test/support/documents';
import { read, readAny } from './reading';

describe('words among the scenes’ numbers', () => {
  test.each(['Set up', 'Tea', 'Get in', 'Rig cam 2'])('“%s” alone in its row is the title', (text) => {
    const reading = read('schedule', `Time,Scene,Description\n9:00-9:45,${text},\n9:45-11:00,3,Kitchen`);
    expect(reading.column('sceneLabel')).toEqual([text, 'Kitchen']);
    expect(reading.column('sceneNumber')).toEqual([undefined, '3']);
  });

  test.each([
    ['schedule', 'Start,Scene no.,Title\n09:00,Set up,All hands\n10:00,3,Kitchen'],
    ['schedule', 'Start,Scene no.,Title\n09:00,Breakfast,At base\n10:00,3,Kitchen'],
    ['script', 'Scene no.,Heading\nMove,To the pier\n3,INT. KITCHEN - DAY'],
  ])('beside a title, they are named: %s %j', (kind, text) => {
    expect(read(kind, text).guesses.join()).toContain('has words in it');
  });

  test.each(['5 and 6', '12 pt', 'A4', 'VIII'])('“%s” is a number', (number) => {
    expect(read('schedule', `Start,Scene no.,Title\n09:00,${number},Yard\n10:00,3,Kitchen`)).toMatchObject({
      asked: [],
      rows: [{ sceneNumber: number }, {}],
    });
  });
});

test('a bid’s lettered sections are its categories, and its actuals are no rival to its estimates', () => {
  const reading = read(
    'budget',
    `,,ESTIMATED,,,ACTUAL,
A,PREP CREW,Days,Rate,Total,Days,Total
1,Scout,2,500,1000,3,1500
2,Coordinator,1,400,400,1,400
B,EQUIPMENT,Days,Rate,Total,Days,Total
9,Dolly,1,300,300,1,350`,
  );
  expect(reading.questions).toEqual([]);
  expect(reading.rows).toMatchObject([
    { name: 'Prep crew', description: 'Scout', planned: 100_000 },
    { name: 'Prep crew', description: 'Coordinator', planned: 40_000 },
    { name: 'Equipment', description: 'Dolly', planned: 30_000 },
  ]);
});

test('a timeline that opens with a plain head keeps each head with the row below', () => {
  const text =
    'Saturday, May 22, 2027\nGetting ready\n11:00 Details\n12:00 Dress\nCeremony\n15:00 Vows\n16:00 Portraits';
  expect(read('schedule', text).column('notes')).toEqual(['Getting ready', undefined, 'Ceremony', undefined]);
});

test('a typed day with a call at a place, noon and a wrap out needs no review', () => {
  const reading = read('schedule', '7am Crew call at the mill\n8am Weir\nNoon Hot meal\n4pm Wrap out\n5pm Wrap');
  expect(reading.asked).toEqual([]);
  expect(reading.column('type')).toEqual(['crew_call', 'scene', 'lunch', 'setup', 'wrap']);
});

test('a typed budget’s example is called an item, and its rate makes it no odd row', () => {
  expect(read('budget', 'Editor for 5 days at $250 - $1,250\nDrives - $300').guesses).toEqual([
    expect.stringContaining('Item “Editor for 5 days at $250”'),
  ]);
});

test('a note calls a scene by its own number', () => {
  const { notes } = read('script', 'INT. BARN - DAY #7#\n\nHay.\n\n.OMITTED #8#\n\nEXT. YARD - DAY #9#\n\nMud.');
  expect(notes).toEqual(['Scene 8: Left out: the scene is omitted.']);
});

test('a wrap with a length is listed, and may be the time to pack up', () => {
  const reading = read('schedule', 'Start,End,Title\n17:00,18:00,Roof\n18:00,18:45,Wrap & gear check');
  expect(reading.times).toEqual(['17:00/60', '18:00/undefined']);
  expect(reading.column('notes')).toEqual([undefined, 'Until 18:45']);
  expect(reading.answer('Wrap at its end').times).toEqual(['17:00/60', '18:00/45', '18:45/undefined']);
});

test('a length at the end of a title outranks the gap to the next start', () => {
  expect(read('schedule', 'Start,Title\n20:50,Portraits (15 mins)\n21:30,Exit').times[0]).toBe('20:50/15');
});

test('scenes with no starts begin at the shooting call', () => {
  const file =
    'Crew call 7:30 AM,Shooting call 8:45 AM\n\nScene,Set,Pages,Cast\n4,Dock,1,Ida + Jo\n5,Shed,1,June & the Tides';
  const reading = read('schedule', file);
  expect(reading.times.slice(0, 2)).toEqual(['07:30/75', '08:45/undefined']);
  expect(reading.column('cast').slice(1)).toEqual([['Ida', 'Jo'], ['June & the Tides']]);
});

test('a timed table of boards is a schedule, though it could be a shot list', () => {
  const file =
    'Sunset 7:03p\n\nFrom,To,Min,Board,Description,Talent,Notes\n08:15,09:00,45,1,Fridge,Mom,Dolly\n09:00,09:30,30,2,Cup,Mom,';
  expect(read('schedule', file).times).toEqual(['08:15/45', '09:00/30']);
});

test.each(['5.45 approx', 'about 5:45', '5:45 onwards', '5:45 (ish)'])(
  '%s after 4:00 in the afternoon is 17:45',
  (time) => {
    expect(read('schedule', `Time,Title\n12:30,Vows\n4:00,Meal\n${time},Speeches`).times[2]).toBe('17:45/undefined');
  },
);

test('a title that is merged across its row is no length, and a page’s foot no block', async () => {
  const rows = [
    ['Time', 'Allow', 'Description'],
    ['6:30A', 'CREW CALL', ''],
    ['7:00A', '90 min', 'Kitchen'],
    ['8:30A', '30 min', 'Derig and wrap'],
  ];
  const foot = [
    [50, 760, 'By T. Moss'],
    [150, 760, '|'],
    [260, 760, 'v3'],
  ];
  const reading = await readAny('schedule', pdf([...printed(100, [50, 150, 260], rows), ...foot]));
  expect(reading.column('type')).toEqual(['crew_call', 'scene', 'wrap']);
});

test('a template’s row numbers and spare rows are no scenes, and Nan is a name', () => {
  const rows = [
    '1,09:00,09:10,Doors,Nan',
    '2,09:10,09:20,Talk,NaN',
    '3,09:20,09:30,Close,',
    '4,09:30,09:30,,',
    '5,09:30,09:30,,',
  ];
  const reading = read('schedule', ['#,Start,End,Segment,Presenter', ...rows].join('\n'));
  expect(reading.rows.map(({ sceneLabel, sceneNumber, cast }) => [sceneLabel, sceneNumber, cast].join())).toEqual([
    'Doors,,Nan',
    'Talk,,',
    'Close,,',
  ]);
});

test('strips may be printed on two lines each, with labels in place of headings', () => {
  const file =
    '1. RUTH,2. SAM\n"Sheet #: 3\n1 2/8 pgs","Scenes:\n4","EXT\nDay","PORCH\nThe notice","1, 2"\n"Sheet #: 6\n4/8 pgs",Scenes: 30pt,INT Night,KITCHEN,2\nEnd of Shooting Day 1';
  expect(read('schedule', file).rows).toEqual([
    {
      type: 'scene',
      sceneNumber: '4',
      sceneLabel: 'PORCH',
      setting: 'EXT',
      timeOfDay: 'Day',
      pageEighths: 10,
      cast: ['RUTH', 'SAM'],
      notes: 'The notice',
    },
    {
      type: 'scene',
      sceneNumber: '30pt',
      sceneLabel: 'KITCHEN',
      setting: 'INT',
      timeOfDay: 'Night',
      pageEighths: 4,
      cast: ['SAM'],
    },
  ]);
});

test('a start that is not settled is listed', () => {
  expect(read('schedule', 'Start,Minutes,Title\n15:00,60,Dive\nTBC,30,Music').guesses).toEqual([
    'Row 3: “TBC” is no time, so it follows on at 16:00.',
  ]);
});
