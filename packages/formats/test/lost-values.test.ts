import { describe, expect, test } from 'vitest';
import { pdf, printed } from '../../../test/support/documents';
import { read, readAny, workbook } from './reading';

test.each([[[190, 350, 500]], [[30, 190, 350]], [[190, 350]]])(
  'a printed table with rules only at %j keeps its outer columns',
  async (sides) => {
    const rows = [
      ['Role', 'Name', 'Phone'],
      ['DP', 'Ida Moss', '555 010 0101'],
      ['Gaffer', 'Jo Penn', '555 010 0102'],
    ];
    const file = pdf([
      ...sides.map((x) => `${x} 706 m ${x} 646 l S`),
      ...[706, 686, 666, 646].map((y) => `30 ${y} m 500 ${y} l S`),
      ...rows.flatMap((row, at) => printed(100 + at * 20, [40, 200, 360], [row])),
    ]);
    expect(await readAny('crew', file)).toMatchObject({
      asked: [],
      rows: rows.slice(1).map(([role, personName, phone]) => ({ role, personName, phone })),
    });
  },
);

describe('the review names', () => {
  test.each([
    ['schedule', 'I/E,Set,Pages\n4,,\nINT,BARN,1\n9,,\nEXT,YARD,2', '“9”'],
    ['crew', 'Name,Role,Phone\nIda Moss,DP,\n,,5550100101\nJo Penn,Gaffer,5550100102', '5550100101'],
    [
      'schedule',
      'Weather,Cloudy with showers later and a strong wind from the west,Curfew,9:30 PM\n\nStart,Title\n09:00,Barn\n10:00,Yard',
      '9:30 PM',
    ],
    ['budget', 'Category,Amount\nCrew,900\nGear,450\nFood,300\nVan,120\nTotal,420', 'add up to $1,770'],
  ])('what a %s would lose: %j', (kind, text, lost) => {
    expect(read(kind, text).asked.join()).toContain(lost);
  });

  test.each([
    ['crew', 'Role,Name\nDP,Ida Moss\nRunner,TBC\nGaffer,Jo Penn\nHeadcount,2'],
    ['crew', 'DP: Ida Moss - 555 010 0101\nGaffer: Jo Penn - 555 010 0102\n\nText me if you are late.'],
    ['locations', 'Name,Nearest A&E\nThe Mill,St Anne\nThe Weir,St Anne'],
    ['budget', 'Item,No.,Days,Rate,Total\nGrips,3,1,600,1800\nVan,1,2,50,100'],
  ])('nothing of this %s: %j', (kind, text) => {
    expect(read(kind, text)).toMatchObject({ asked: [], rows: { length: 2 } });
  });
});

describe('lunch and wrap above a schedule', () => {
  const scenes = '\n\nStart,Title,Location,Notes\n10:30,Barn\n13:15,Yard';

  test.each([
    'Lunch,12:30 PM\nEst. wrap,5:00 PM',
    'Lunch at 12:30. Wrap: 17:00',
    'Weather,Lunch,Wrap\nDry,12:30,17:00',
  ])('are imported from %j', (box) => {
    const reading = read('schedule', box + scenes);
    expect(reading.times).toEqual(['10:30/120', '12:30/45', '13:15/undefined', '17:00/undefined']);
    expect(reading.answer('Leave lunch out')).toMatchObject({
      asked: [],
      times: ['10:30/165', '13:15/undefined', '17:00/undefined'],
    });
  });

  test('do not take each other’s time', () => {
    expect(read('schedule', `Lunch TBC. Wrap 17:00${scenes}`).column('type')).toEqual(['scene', 'scene', 'wrap']);
  });

  test('are only named where a block’s own length overlaps them', () => {
    expect(read('schedule', 'Lunch 12:30\n\nStart,End,Title\n10:30,13:00,Barn\n13:15,14:00,Yard')).toMatchObject({
      times: ['10:30/150', '13:15/45'],
      guesses: [expect.stringContaining('Lunch 12:30')],
    });
  });
});

test('an opening amount that the total does not count is no cost', () => {
  const reading = read('budget', 'Category,Amount\nFrom the label,6000\nCrew,900\nGear,450\nTotal,1350');
  expect(reading.column('name')).toEqual(['Crew', 'Gear']);
  expect(reading.answer('Import that too')).toMatchObject({ asked: [], rows: { length: 3 } });
});

test('filling a project’s days takes the sheets that are named for days, and asks about others', async () => {
  const day = (title) => [
    ['Start', 'Title'],
    ['09:00', title],
    ['13:00', 'Lunch'],
  ];
  const filled = (one, other) =>
    readAny('schedule', workbook({ [one]: day('Barn'), [other]: day('Yard') }), { allDays: true });
  expect(await filled('Sat 6 Mar', 'Sun 7 Mar')).toMatchObject({ asked: [], rows: { length: 4 } });
  expect((await filled('Dry', 'Wet')).questions).toEqual([expect.stringContaining('another day')]);
});

test('a lone question about a minor stands under the review, and cannot be accepted with it', () => {
  const reading = read('crew', 'Name,Role,Day rate\nMia Lund (9),Ivy,$100\nIda Moss,DP,$600');
  expect(() => reading.answer('That is right')).toThrow('is not among');
  expect(reading.answer('A minor')).toMatchObject({ asked: [], rows: [{ isMinor: true }, {}] });
  expect(reading.answer('Put Day rate in Notes').asked.join()).toContain('may mean that they are a minor');
});

test('a budget’s phases are its categories, and its estimate needs no review beside its actuals', () => {
  expect(
    read('budget', 'Phase,Item,Estimate,Actual\nPrep,Scout,100,90\nPrep,Casting,250,\nShoot,Crew,900,'),
  ).toMatchObject({
    asked: [],
    rows: [{ name: 'Prep', planned: 10000 }, { name: 'Prep', description: 'Casting' }, { name: 'Shoot' }],
  });
});

test('a day starts at the call after its date', () => {
  const text = 'Sc.,Set,Pages\n"DAY 1 - April 5, 2027 - Call 7:00 AM"\n4,BARN,1\n9,YARD,2\nEnd of Day 1';
  expect(read('schedule', text).column('plannedStart')).toEqual(['07:00', undefined]);
  expect(read('schedule', text.replace('Call', 'Meet')).asked.join()).toContain('Meet 7:00 AM');
});

test('a guardian’s cell gives their phone', () => {
  expect(read('crew', 'Name,Age,Parent/guardian\nMia Lund,9,Dana Lund 0491 570 157').rows).toMatchObject([
    { guardianName: 'Dana Lund', guardianPhone: '0491 570 157' },
  ]);
});
