import { describe, expect, test } from 'vitest';
import { docx, ods, pdf, printed } from '../../../test/support/documents';
import { read, readAny } from './reading';

const sheet = (text) => ods(text.split('\n').map((row) => row.split('|')));

describe('a budget’s sections', () => {
  const linesOf = ({ rows }) => rows.map(({ name, description }) => [name, description].filter(Boolean).join('/'));
  const grouped = ['Crew/DP', 'Crew/Gaffer', 'Post/Edit', 'Fee'];

  test.each([
    ['in capitals', 'Item,Cost\nCREW,\nDP,900\nGaffer,500\nPOST,\nEdit,700\n,\nFee,210'],
    [
      'with subtotals',
      'Acct,Item,Cost\n10,Crew,\n11,DP,900\n12,Gaffer,500\n,Subtotal,1400\n20,Post,\n21,Edit,700\n,Subtotal,700\n,Fee,210',
    ],
  ])('%s are its categories', (_, file) => {
    const budget = read('budget', file);
    expect([budget.questions, linesOf(budget)]).toEqual([[], grouped]);
  });

  test('are asked about where they could be costs with no amount yet', () => {
    const budget = read('budget', 'Item,Cost\nCrew,\nDP,900\nGaffer,500\nPost,\nEdit,700\n,\nFee,210');
    expect(linesOf(budget.answer('That is right'))).toEqual(grouped);
    expect(linesOf(budget.answer('They are rows'))).toEqual(['Crew', 'DP', 'Gaffer', 'Post', 'Edit', 'Fee']);
  });

  test('are not made of initials in a plain list', () => {
    expect(linesOf(read('budget', 'Item,Cost\nGaffer,500\nDIT,\nVan,90\nVFX,\nMusic,300'))).toEqual([
      'Gaffer',
      'Van',
      'Music',
    ]);
  });

  test('do not replace a top sheet’s accounts', () => {
    const budget = read('budget', 'Description,Total\nABOVE THE LINE,\nCast,900\nBELOW THE LINE,\nCamera,500');
    expect(linesOf(budget)).toEqual(['Cast', 'Camera']);
  });
});

test('a budget that counts days under “Amt” keeps them, and does not say that it left them out', () => {
  const budget = read('budget', 'Item,Amt,Units,X,Rate,Total\nMeals,4,days,15,12,720');
  expect(budget).toMatchObject({ problems: [], rows: [{ periods: 4, quantity: 15, rate: 1200, planned: 72000 }] });
});

describe('a row is no row of headings', () => {
  test('for a label beside its value', () => {
    const budget = read('budget', 'Budget top sheet,Shoot days:,18\nAcct,Category,Total\n1100,Story,8000');
    expect(budget.rows).toEqual([{ name: 'Story', planned: 800000 }]);
  });

  test('for the values of a printed one-liner', async () => {
    const strips = printed(
      100,
      [40, 100, 140, 260, 320, 400],
      [
        ['Sc. 3', 'INT', 'KITCHEN', 'Day', '1 2/8 pgs', '1, 2'],
        ['Sc. 20', 'I/E', 'TRUCK', 'Day', '1 pgs', '1, 4'],
        ['Sc. 24', 'INT', 'BARN', 'Night', '7/8 pgs'],
      ],
    );
    const day = await readAny('schedule', pdf([...strips, [460, 128, '3']]));
    expect(day.column('sceneNumber')).toEqual(['3', '20', '24']);
    expect(day.rows[2]).toMatchObject({ sceneLabel: 'BARN', pageEighths: 7, cast: ['3'] });
  });
});

test('choosing the column of titles drops no other column unasked', () => {
  const day = read('schedule', 'Time,Bride,Groom\n8am,Hair,Breakfast\n1pm,Dress on,Greet guests').answer('Use Bride');
  expect(day.questions).toEqual([]);
  expect(day.column('notes')).toEqual(['Groom: Breakfast', 'Groom: Greet guests']);
});

test('addresses under any heading are read as addresses', () => {
  const places = read(
    'locations',
    'Spot,Found at,Parking\nTaco stand,"310 Main St, Salinas",Lot\nOld pier,Moss Landing,Kerb',
  );
  expect(places.column('address')).toEqual(['310 Main St, Salinas', 'Moss Landing']);
});

describe('a heading in a document', () => {
  test('is no bullet, though LibreOffice numbers it', async () => {
    const shots = await readAny(
      'shots',
      docx({ heading: 'Family' }, '• With Mum', '• With Gran', { heading: 'Details' }, '• Rings'),
    );
    expect(shots.column('sceneLabel')).toEqual(['Family', 'Family', 'Details']);
  });

  test('belongs to the table below it', async () => {
    const people = [
      ['Name', 'Role', 'Call'],
      ['Ida Moss', 'DP', '07:00'],
      ['Jo Penn', 'Gaffer', '07:00'],
    ];
    const crew = await readAny(
      'crew',
      docx(people, { heading: 'Schedule' }, [
        ['07.30', 'Load in'],
        ['09.30', 'Interview'],
      ]),
    );
    expect([crew.questions, crew.column('personName')]).toEqual([[], ['Ida Moss', 'Jo Penn']]);
  });

  test('is not joined to the time close under it', async () => {
    const line = (y, time, title) => [
      [40, y, time],
      [140, y, title],
    ];
    const page = [
      ...line(100, '1:00 pm', 'First look'),
      ...line(116, '1:30 pm', 'Portraits'),
      [40, 142, 'Ceremony'],
      ...line(155, '3:30 pm', 'Guests arrive'),
      ...line(171, '4:00 pm', 'Vows'),
    ];
    expect((await readAny('schedule', pdf(page))).column('plannedStart')).toEqual(['13:00', '13:30', '15:30', '16:00']);
  });
});

describe('a call sheet of boxes', () => {
  const crew = 'TITLE|NAME|PHONE|IN\nDirector|Ida Moss|555 010 0101|06:30\nGaffer|Jo Penn|555 010 0102|06:00';
  const file = sheet(`LOCATION||Crew call|06:00\nRidge Park||Lunch|12:00\n15 Ridge Dr||Wrap|18:00\n\n${crew}`);

  test('gives its key times as the schedule, with no lunch that lasts until wrap', async () => {
    const day = await readAny('schedule', file);
    expect(day).toMatchObject({ questions: [], times: ['06:00/360', '12:00/undefined', '18:00/undefined'] });
  });

  test('has its location under the label, and not in the next box', async () => {
    expect((await readAny('locations', file)).rows).toEqual([{ name: 'Ridge Park', address: '15 Ridge Dr' }]);
  });

  test('does not pass its crew off as a schedule', async () => {
    expect((await readAny('schedule', sheet(crew))).questions[0]).toContain(
      'These headings fit People better than Schedule.',
    );
  });
});

test('two lists with no headings may stand side by side', async () => {
  const crew = await readAny(
    'crew',
    sheet(
      'Ida Moss|Bridesmaid|555 010 0101||Al Roy|Usher|555 010 0103\nJo Penn|Reader|555 010 0102||Bo Li|Usher|555 010 0104',
    ),
  );
  expect(crew.column('personName')).toEqual(['Ida Moss', 'Jo Penn', 'Al Roy', 'Bo Li']);
  expect(crew.rows[3]).toMatchObject({ role: 'Usher', phone: '555 010 0104' });
});

test('a vendor’s firm is no second person', () => {
  const crew = read('crew', 'Planner: Ida Moss, Moss Events\n555 010 0101\n\nCaterer: Jo Penn, Tavola\n555 010 0102');
  expect(crew.answer('That is right')).toMatchObject({
    questions: [],
    rows: [
      { personName: 'Ida Moss', phone: '555 010 0101', notes: 'Moss Events' },
      { personName: 'Jo Penn', phone: '555 010 0102', notes: 'Tavola' },
    ],
  });
});

test('“Minor” in place of a name takes one answer, and marks a minor', () => {
  const cast = read('crew', 'Name,Character,Call\nIda Moss,Mother,08:00\nJo Penn,Father,08:00\nMinor,Child,08:00');
  expect(cast.answer('Call them Child')).toMatchObject({
    questions: [],
    rows: [{}, {}, { personName: 'Child', isMinor: true }],
  });
  expect(cast.answer('Leave them out').column('personName')).toEqual(['Ida Moss', 'Jo Penn']);
});

test('a one-liner’s synopsis may stand under its set, in one cell', () => {
  const day = read('schedule', 'Scene,Set,Pages\n3,"KITCHEN\nAda reads",1 2/8');
  expect(day.rows).toMatchObject([{ sceneLabel: 'KITCHEN', notes: 'Ada reads' }]);
});

test('a quote in Word has a table for each category', async () => {
  const table = (...row) => [['Item', 'Days', 'Total'], row];
  const budget = await readAny(
    'budget',
    docx('Production', table('Director', '2', '£1,200'), 'Post', table('Edit', '4', '£1,600')),
  );
  expect([budget.column('name'), budget.column('description')]).toEqual([
    ['Production', 'Post'],
    ['Director', 'Edit'],
  ]);
});

test('income under headings of its own is not added to the costs unasked', () => {
  const budget = read(
    'budget',
    'Expenses,Shoot,Total\nTravel,,400\nEditor,,900\nIncome,Status,Amount\nArts council,Secured,1500',
  );
  expect(budget.column('name')).toEqual(['Travel', 'Editor']);
  expect(budget.answer('They are costs').rows).toHaveLength(3);
});

test('each location may have a paragraph', () => {
  const places = read(
    'locations',
    'The Forge\n3 Church Lane, Ripon\nContact: Bill Hardy 07700 900201\n\nThe Rocks\nMoor Road, Ripon\nParking: main car park',
  );
  expect(places.rows).toEqual([
    {
      name: 'The Forge',
      address: '3 Church Lane, Ripon',
      onSiteContactName: 'Bill Hardy',
      onSiteContactPhone: '07700 900201',
    },
    { name: 'The Rocks', address: 'Moor Road, Ripon', parking: 'main car park' },
  ]);
});

test('an address outside those paragraphs is not dropped unasked', () => {
  const file = 'The Forge\n3 Church Lane, Ripon\n\nThe Rocks\nMoor Road, Ripon\n\nThe Mill, 1 Weir Rd';
  expect(read('locations', file).asked).toEqual([expect.stringContaining('left out: row 7')]);
});

test('“Sc” heads scene numbers, however many banners start there', () => {
  const day = read('schedule', 'Time,Sc,Set\n07:00,Unit call and breakfast,\n08:00,5,Shop\n13:00,Lunch,');
  expect(day.column('sceneNumber')).toEqual([undefined, '5', undefined]);
});

test('the names after a group photo are not its scene', async () => {
  const shots = await readAny(
    'shots',
    sheet('1|With her parents|Anne, Phil\n2|With his parents|Meera, Raj\n3|Bridesmaids|Jo, Kate'),
  );
  expect(shots.rows[0]).toEqual({ label: '1', description: 'With her parents', notes: 'Anne, Phil' });
});

test('a rough time takes its half of the day from the row above', () => {
  expect(read('schedule', 'Time,What\n2pm,Vows\n3.15ish,Confetti').column('plannedStart')).toEqual(['14:00', '15:15']);
});
