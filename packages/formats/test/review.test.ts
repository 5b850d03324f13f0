import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { docx } from '../../../test/support/documents';
import { read, readAny, workbook } from './reading';

const cellsOf = (text) => text.split('\n').map((row) => row.split('|'));

// biome-ignore format: a case to a line
test.each([
  ['crew', 'Name,Role,Department,Phone,Email,Call\nIda Moss,DP,Camera,555 010 0101,ida@example.test,07:00\nJo Penn,Mixer,Sound,,,7:30 AM'],
  ['schedule', 'Start,End,Title,Location\n9:00,12:00,Barn,Farm\n12:00,1:00,Lunch,\n1:00,3:00,Pier,Quay'],
  ['shots', 'Scene,Shot,Description,Size\n1,A,Kettle,CU\n1,B,Porch,WS'],
  ['budget', 'Category,Amount\nCrew,900\nVan,60\nTotal,960'],
  ['locations', 'Name,Address,Notes\nThe Mill,1 Weir Rd,Key under the mat'],
])('a plain %s file asks nothing', (kind, file) => {
  expect(read(kind, file).asked).toEqual([]);
});

// biome-ignore format: a case to a line
test.each([
  ['crew', 'Name,Role\nBOAT,\nIda Moss,DP\nSHORE,\nJo Penn,Mixer', '“BOAT”; “SHORE”', 'department', ['Boat', 'Shore'], 'Ignore them', [undefined, undefined]],
  ['crew', 'Crew call 7:30 AM\nName,Role\nIda Moss,DP', 'called at 07:30', 'callTime', ['07:30'], 'Leave the calls blank', [undefined]],
  ['crew', 'Name,Mobile,Office\nIda Moss,555 010 0101,555 010 0199', 'and not from Office (“555 010 0199”)', 'phone', ['555 010 0101'], 'Use Office', ['555 010 0199']],
  ['crew', 'Name,Phone\nIda Moss,0803 555 0101/0701 555 0102', 'Notes keep the whole cell', 'phone', ['0803 555 0101'], 'Use the last number', ['0701 555 0102']],
  ['crew', 'Name,Phone\nIda Moss,ask her agent', 'gives no Phone', 'phone', [undefined], 'Keep it whole', ['ask her agent']],
  ['crew', 'Name,Phone\nIda Moss (DP),555 010 0101', 'Name “Ida Moss”, Role “DP”', 'role', ['DP'], 'Keep it whole', [undefined]],
  ['crew', 'MOSS\tIda\tGaffer\nPENN\tJo\tRunner', 'Last name “MOSS”', 'personName', ['Ida MOSS', 'Jo PENN'], 'Swap first and last names', ['MOSS Ida', 'PENN Jo']],
  ['crew', 'Name,Sukunimi,Role\nIda,Koski,DP\nJo,Laine,Gaffer', 'Notes take Sukunimi (“Koski”)', 'personName', ['Ida', 'Jo'], 'Use Sukunimi as Last name', ['Ida Koski', 'Jo Laine']],
  ['crew', 'Name,Role,Phone,Sat\nIda,DP,555 0101,x\nJo,AC,555 0102,x\nAl,PA,555 0103,\nIn all,,,2', 'Row 5 is unlike the others', 'personName', ['Ida', 'Jo', 'Al', 'In all'], 'Leave the row out', ['Ida', 'Jo', 'Al']],
  ['crew', 'Name,Role,Phone\nIda Moss,DP,555 010 0101\n,Caterer,555 010 0102', 'they are called “Caterer”', 'personName', ['Ida Moss', 'Caterer'], 'Leave the row out', ['Ida Moss']],
  ['shots', 'Scene,Shot\n4,A\n,B', 'from the row above', 'sceneLabel', ['4', '4'], 'Leave it blank', ['4', undefined]],
  ['shots', 'Street\tShop\tTill\nCoins\tQueue\tDoor', 'With no headings', 'label', ['Street', 'Coins'], 'Each cell is a shot', ['Street', 'Shop', 'Till', 'Coins', 'Queue', 'Door']],
  ['schedule', 'Time,What\n11:00,Lunch rush at the counter', 'is read as Lunch', 'type', ['lunch'], 'It is filmed', ['scene']],
  ['schedule', 'Time,What\n12.45,Pub\n1.3,Vows', 'Row 3, Time', 'plannedStart', ['12:45', '13:30'], '01:30', ['12:45', '01:30']],
  ['budget', 'Item,Jan,Feb,Mar\nEditor,100,200,\nStore,10,10,10', 'the sum of Jan (“100”)', 'planned', [30000, 3000], 'Only Feb', [20000, 1000]],
  ['budget', 'Item,Amount,Cost to date\nEditor,900,450', 'keeps Cost to date (“450”)', 'description', ['Cost to date: 450'], 'Use Cost to date', [undefined]],
  ['budget', 'Item,Cost\nEdit,100\nVAT 20%,20\nTotal,120', 'Counted as a cost: row 3', 'name', ['Edit', 'VAT 20%'], 'Leave it out', ['Edit']],
  ['budget', 'Item,Cost\nVan,60\nExtras,\nFuel,20', 'with no amount yet: row 3', 'name', ['Van', 'Extras', 'Fuel'], 'It is a heading', ['Van', 'Extras']],
  ['budget', 'Pot,Item,Cost\nFood,Pizza,60\nKit,Lens,90', 'and not from Pot', 'name', ['Pizza', 'Lens'], 'Use Pot', ['Food', 'Kit']],
  ['script', 'INT. BARN - DAY\n\nDust.\n\nTHE YARD - NIGHT\n\nRain.', 'A scene starts at “THE YARD - NIGHT”', 'set', ['BARN', 'THE YARD'], 'Only INT. and EXT. headings', ['BARN']],
  ['script', 'INT. BARN - DAY\n\nIDA: Who?\n\nSIGN: Keep out.', '“IDA”; “SIGN”', 'cast', [['IDA', 'SIGN']], 'Not SIGN', [['IDA']]],
])('%s guess %# is named and applied, and one answer accepts it or takes it back', (kind, file, words, field, guessed, undo, undone) => {
  const reading = read(kind, file);
  expect(reading.asked).toEqual([expect.stringContaining(words)]);
  expect(reading.column(field)).toEqual(guessed);
  expect(reading.answer('That is right')).toMatchObject({ asked: [], rows: reading.rows });
  expect(reading.answer(undo).column(field)).toEqual(undone);
  expect(reading.answer(undo).asked).toEqual([]);
});

describe('a review', () => {
  test('names each line of a typed list that reached no field, but for its title', () => {
    const shots = read('shots', 'Photos\nThe dress on its hanger, and the shoes\nFamily\n1. With Gran\n2. With both');
    expect(shots.guesses).toContain('1 row is left out: row 2, “The dress on its hanger, and the shoes”.');
  });

  test('keeps its other alternatives after one is chosen', () => {
    const crew = read('crew', 'Name,Role,Call,Diet\nCAMERA,,,\nIda Moss,DP,2:00,Vegan').answer('Morning');
    expect(crew.asked).toEqual([]);
    expect(crew.answer('Put Diet in Notes').answer('Ignore it').rows).toEqual([
      { personName: 'Ida Moss', role: 'DP', callTime: '02:00', notes: 'Diet: Vegan' },
    ]);
  });

  test('keeps each remark with its own day', () => {
    const days = read(
      'schedule',
      'Time,What\nDay 1,\n9am,Barn\n,Bring boots.\nDay 2,\n8am,Pier\n,Mind the tide.\n9am,Lane',
    );
    expect(days.answer('Only Day 2')).toMatchObject({ asked: [], rows: [{ notes: 'Mind the tide.' }, {}] });
  });

  test('opens again for a guess that a correction brings', () => {
    const crew = read('crew', 'Name,Mobile,Office\nIda Moss,555 010 0101,555 010 0199 (reception)');
    expect(crew.answer('Use Office').asked).toEqual([expect.stringContaining('(reception)')]);
  });

  test('is answered along with the day, or a possible minor, whom no other answer settles', () => {
    const days = read('schedule', 'Date,Time,What\n3 May,9am,Barn\n4 May,after 2pm,Pier');
    expect(days.asked).toEqual([expect.stringMatching(/another day.*“after 2pm”/)]);
    expect(days.answer('Only 4 May')).toMatchObject({ asked: [], rows: [{ plannedStart: '14:00' }] });
    const crew = read('crew', 'Name,Role,Call\nMia Lund (9),Daughter,2:00');
    expect(crew.answer('Morning').asked).toEqual([expect.stringContaining('a minor')]);
  });
});

// biome-ignore format: a case to a line
test.each([
  ['schedule', 'times across the top', ',09:00,10:00,11:30\nUnit,Rig,Barn,Pier', [{ plannedStart: '09:00', sceneLabel: 'Rig' }, { plannedMinutes: 90 }, { sceneLabel: 'Pier' }]],
  ['schedule', 'a one-liner in plain lines', 'Kite\n\n4 INT. BARN - DAY 1 2/8 pgs Cast: 1, 2\nIda finds it\n7A EXT. PIER - NIGHT It flies 2', [{ sceneNumber: '4', sceneLabel: 'BARN', pageEighths: 10, cast: ['1', '2'], notes: 'Ida finds it' }, { setting: 'EXT', timeOfDay: 'NIGHT', pageEighths: 16, notes: 'It flies' }]],
  ['schedule', 'a heading for a title', 'Sc,Set,D/N,Pgs\n4,INT. BARN,D,2/8\n5,Ext shots,N2,1', [{ sceneLabel: 'BARN', setting: 'INT', timeOfDay: 'DAY' }, { sceneLabel: 'Ext shots', timeOfDay: 'NIGHT 2' }]],
  ['schedule', 'two rows of its own headings', 'Timing,,Segment,Tech,\nStart,TRT,,Mics,Screens\n09:00,00:20:00,Welcome,Lav,Logo', [{ plannedMinutes: 20, notes: 'Mics: Lav\nScreens: Logo' }]],
  ['schedule', 'a word between its times', '12:30\tto\t13:15\tDress\n13:15\tto\t14:00\tVows', [{ sceneLabel: 'Dress', plannedMinutes: 45 }, {}]],
  ['schedule', 'its table right under the crew’s', 'Name,Job,Call\nIda Moss,DP,07:00\nJo Penn,Mixer,07:30\nTime,Filming\n08:00,Auction\n09:30,Nets', [{ sceneLabel: 'Auction' }, { plannedStart: '09:30' }]],
  ['crew', 'a second table with no usual heading for its names', 'Name,Part,Call\nIda Moss,Nurse,08:00\n\nJob,Hire,Phone\nSteadicam,Jo Penn,555 010 0102', [{}, { personName: 'Jo Penn', role: 'Steadicam' }]],
  ['crew', 'two people and their phones in a row', 'Name,Phone\nIda Moss / Jo Penn,555 010 0101 / 555 010 0102\nAl Roy (days 1-3),', [{ phone: '555 010 0101' }, { phone: '555 010 0102' }, { personName: 'Al Roy', notes: 'days 1-3' }]],
  ['schedule', 'one time for two rows', 'Time,What,Where\n11:00,Hair,Suite\n,Suits,Pub\n12 noon,Cars,Gate', [{}, { plannedStart: '11:00' }, { plannedStart: '12:00' }]],
  ['schedule', 'a marker among its lengths', 'Start,Length,What,Cue\n10:00,60,Doors,1\n,,Stand by,S\n,10,Welcome,2', [{}, { plannedStart: '11:00' }]],
  ['script', 'cues in small letters', 'INT. BARN - DAY\n\nIda\nWho?\n\nJo\nMe.\n\nIda\nOh.', [{ cast: ['IDA', 'JO'] }]],
  ['crew', 'a title after each name', 'Name / Title,Phone\nIda Moss Best Boy,555 010 0101', [{ personName: 'Ida Moss', role: 'Best Boy' }]],
  ['locations', 'label boxes side by side', 'Date;3 May;Meet;05:15\nPlace;Fish Hall, 1 North Quay;High tide;06:42', [{ name: 'Fish Hall', address: '1 North Quay' }]],
  ['budget', 'a price in a line’s name', 'Arch - $450\n4 posies @ $95 - $380\nA $200 retainer holds your date.', [{ planned: 45000 }, { planned: 38000 }]],
  ['script', 'numbers in words', 'SCENE 1: EXT. PIER - DAY\n\nGulls.\n\nINSERT - THE MAP\nA red cross.\n\nSC. 4 - Barn\n\nIDA\nWho?', [{ sceneNumber: '1', set: 'PIER' }, { sceneNumber: '4', set: 'BARN', cast: ['IDA'] }]],
])('%s with %s needs at most its review', (kind, _, file, rows) => {
  expect(read(kind, file)).toMatchObject({ questions: [], rows });
});

test('a television script in Word has no indents, and an insert in it does not speak', async () => {
  const file = docx('2/1\tEXT. PLOT. DAY 1. 07:10\t2/1', 'INSERT - THE SPADE', 'Mud.', 'IDA', 'Gone.');
  expect((await readAny('script', file)).rows).toMatchObject([
    { sceneNumber: '2/1', set: 'PLOT', timeOfDay: 'DAY', cast: ['IDA'] },
  ]);
});

test('sheets with the same headings and other rows are categories, and an old copy is left out', async () => {
  const [Venue, Post] = [cellsOf('Item|Cost\nHall|900\nChairs|80'), cellsOf('Item|Cost\nGrade|700')];
  expect((await readAny('budget', workbook({ Venue, Post }))).column('name')).toEqual(['Venue', 'Venue', 'Post']);
  expect((await readAny('budget', workbook({ Venue, Old: Post }))).column('name')).toEqual(['Hall', 'Chairs']);
});

// LibreOffice saved these.
test.each(['xlsx', 'xls', 'ods'])('in %s, a formula shows a total, and a colour a head', async (type) => {
  const file = readFile(new URL(`fixtures/sums-and-colours.${type}`, import.meta.url));
  const budget = await readAny('budget', file);
  expect(budget).toMatchObject({ asked: [], rows: ['Hall', 'Chairs', 'Band', 'Cake'].map((name) => ({ name })) });
  expect((await readAny('crew', file)).column('department')).toEqual(['Front Desk', 'Front Desk', 'Glam Squad']);
});
