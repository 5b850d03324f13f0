import { describe, expect, test } from 'vitest';
import { read, readAny, workbook } from './reading';

describe('what a file proves is not asked about', () => {
  test.each([
    ['schedule', '2:00 PM - First look\n3:00 PM - Vows @ Orchard (20 min)'],
    ['schedule', 'Mill film,\n"Saturday, May 22, 2027",\nSchedule,\n09:00,Interview\n10:30,Exteriors'],
    ['schedule', 'Start,Set\n09:00,"INT. BARN - DAY\nIda hides"\n10:00,"EXT. YARD - DAY\nBo looks"'],
    ['crew', 'DP: Ida Moss - 555 010 0101 - 7am\nGaffer: Bo Tran - 555 010 0102 - 7am'],
    ['crew', 'Role,Name\nCAMERA,\nOperator,Ida Moss\nSOUND,\nMixer,Bo Tran\nTotal,2'],
    [
      'crew',
      'Timestamp,Your full name,Which role are you doing?\n1/4/2027 9:12,Ida Moss,DP\n1/5/2027 8:00,Bo Tran,Gaffer',
    ],
    ['budget', 'Crew: $4,500\nCatering ... 350'],
    ['budget', 'Acct,Category,Total\n1100,Story,500\n2100,Camera,900'],
    ['shots', '3A - WS - Dad opens the door (15 min)\n3B - CU - The key (10 min)'],
    ['locations', 'Name,Contact\nThe Mill,Ida Moss 555 010 0101\nThe Weir,Bo Tran 555 010 0102'],
  ])('%s: %j', (kind, text) => {
    expect(read(kind, text)).toMatchObject({ asked: [], rows: { length: 2 } });
  });

  test.each([
    ['crew', 'DP: Ida Moss - 555 010 0101\nBo Tran - Old Tom - 555 010 0102'],
    ['schedule', '09:00,Interview,Boardroom\n10:30,Exteriors,Yard'],
    ['budget', 'Crew: $4,500\nCatering: $300\nRoom 204'],
  ])('but a %s with a line of another form is', (kind, text) => {
    expect(read(kind, text).asked.join()).toContain('With no headings');
  });
});

describe('the result is checked', () => {
  test('a blank field whose value is in the notes', () => {
    const reading = read('crew', 'Name,Notes\nIda Moss,ring 555 010 0101\nBo Tran,agent 555 010 0102');
    expect(reading.answer('Use it as Phone').column('phone')).toEqual(['555 010 0101', undefined]);
    const shots = read('shots', 'Shot,Notes\n1A,allow 20 min');
    expect(shots.answer('Use it as Minutes').column('plannedMinutes')).toEqual([20]);
  });

  test('names in the notes of a schedule with no cast', () => {
    const reading = read('schedule', 'Start,Title,Location,Witness\n09:00,Interview,Mill,Ida Moss');
    expect(reading.answer('Use Witness as Cast').column('cast')).toEqual([['Ida Moss']]);
  });

  test('a row that repeats another', () => {
    const reading = read('budget', 'Category,Planned\nVan,200\nFood,90\nVan,200');
    expect(reading.answer('Leave repeats out').column('name')).toEqual(['Van', 'Food']);
  });

  test('several days that became one', () => {
    const reading = read('schedule', 'Start,Title,Notes\n09:00,Interview,8 March 2027\n11:00,Yard,9 March 2027');
    expect(reading.asked.join()).toContain('All rows go on one day');
  });

  test('a list of times that is in no table', () => {
    const text = '08:00,Load in\n09:30,Interview\n11:00,Yard\n\nRole,Name,Phone\nDP,Ida Moss,555 010 0101';
    expect(read('crew', text).asked.join()).toContain('3 rows are left out: row 1');
  });
});

test('a remark does not hide a call sheet’s running order', () => {
  const text =
    'Role,Name,Phone\nDP,Ida Moss,555 010 0101\n\nRUNNING ORDER\n08:00,Load in\n09:30,Yard\n\nNo dogs on set';
  expect(read('crew', text).notes.join()).toContain('may be imported into Schedule');
});

test('the words over each of two lists are its department', () => {
  const text = 'Expo\n\nHALL,,,FOYER\nName,Role,,Name,Role\nIda Moss,DP,,Bo Tran,Runner';
  expect(read('crew', text).column('department')).toEqual(['Hall', 'Foyer']);
});

test('one column gives the scene and the shot', () => {
  const reading = read('shots', 'Sc/Sh,Action\n4/1,Door\n4/2,Key\n6/1,Yard');
  expect(reading.rows.map((row) => `${row.sceneLabel} ${row.label}`)).toEqual(['4 1', '4 2', '6 1']);
  expect(reading.answer('It is only the scene').column('sceneLabel')).toEqual(['4/1', '4/2', '6/1']);
});

test('contributors are the cast, or the titles where there are no others', () => {
  expect(read('schedule', 'Start,Title,Contributor\n09:00,Talk,Ida Moss').column('cast')).toEqual([['Ida Moss']]);
  expect(read('schedule', 'Start,Contributor\n09:00,Ida Moss\n10:00,Bo Tran').column('sceneLabel')).toEqual([
    'Ida Moss',
    'Bo Tran',
  ]);
});

test('two people share a role after a dash', () => {
  const reading = read('crew', 'DP - Ida Moss\nPAs - Bo Tran (555 010 0102) and Cy Oh (555 010 0103)');
  expect(reading.column('phone')).toEqual([undefined, '555 010 0102', '555 010 0103']);
});

test('a team’s cell that is merged down is one block', async () => {
  const rows = [
    ['Time', 'Red', 'Blue'],
    ['13:00', { value: 'Parade', rowSpan: 2 }, 'Tent'],
    ['14:00', null, 'Stalls'],
    ['15:00', 'Band', 'Crowd'],
  ];
  const reading = (await readAny('schedule', workbook({ Day: rows }))).answer('Each column has its own blocks');
  expect(reading.rows.filter((row) => row.sceneLabel.startsWith('Parade'))).toMatchObject([{ plannedMinutes: 120 }]);
});

test('what follows a place’s name opens its address', () => {
  const text = 'Location:,"The Mill, 4th floor"\nAddress:,1 Weir Rd\n\nRole,Name,Phone\nDP,Ida Moss,555 010 0101';
  expect(read('locations', text).rows).toEqual([{ name: 'The Mill', address: '4th floor, 1 Weir Rd' }]);
});
