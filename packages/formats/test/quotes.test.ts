import { expect, test } from 'vitest';
import { docx, pdf, printed } from '../../../test/support/documents';
import { read, readAny, workbook } from './reading';

const costs = ({ rows }) => rows.map(({ name, planned }) => `${name} ${planned / 100}`);

test('letters only label the categories, and a currency’s sign may head the amounts', () => {
  const reading = read('budget', 'Section,Description,Original £,Revised £\nA,Casting,700,600\nB,Studio,900,950');
  expect(costs(reading.answer('Use Revised £'))).toEqual(['Casting 600', 'Studio 950']);
});

test('Expenses after other sections is one more', () => {
  const file = 'Item,Amount\nPREP,\nRecce,100\nSHOOT,\nCrew,900\nEXPENSES,\nParking,20';
  expect(costs(read('budget', file))).toEqual(['Prep 100', 'Shoot 900', 'Expenses 20']);
});

test('the sum of all the rows above is no cost, by any name', () => {
  const file = 'Category,Item,Amount\nCrew,DP,900\nCrew,AC,400\nKit,Lens,150\nFood,Lunch,70\n,Taxable base,1520';
  expect(costs(read('budget', file))).toEqual(['Crew 900', 'Crew 400', 'Kit 150', 'Food 70']);
});

test('a printed quote is one table across its pages, with each quantity in its own column', async () => {
  const headings = printed(100, [50, 80, 300, 380], [['Qty', 'Description', 'Rate', 'Total']]);
  const items = [
    ['8 Speaker', '$10', '$80'],
    ['2 Screen', '$50', '$100'],
    ['3 Camera', '$40', '$120'],
  ];
  const ending = [
    ['Total', '$300'],
    ['Due on signing', '$150'],
  ];
  const reading = await readAny(
    'budget',
    pdf([...headings, ...printed(114, [68, 300, 380], items)], [...headings, ...printed(114, [80, 380], ending)]),
  );
  expect([costs(reading), reading.column('quantity')]).toEqual([
    ['Speaker 80', 'Screen 100', 'Camera 120'],
    [8, 2, 3],
  ]);
});

test('a cost report is read, and the finance plan beside it is named as left out', async () => {
  const reading = await readAny(
    'budget',
    workbook({
      Report: [
        ['Code', 'Heading', 'Budget', 'Comment'],
        ['A', 'Research', 600, 'closed'],
        ['B', 'Crew', 900, 'rain'],
      ],
      'Finance plan': [
        ['Source', 'Amount'],
        ['Licence', 700],
        ['Fund', 500],
        ['Rebate', 300],
      ],
    }),
  );
  expect(costs(reading)).toEqual(['Research 600', 'Crew 900']);
  expect(reading.guesses).toContain('1 sheet is left out: “Finance plan”.');
});

test('a letter’s first cost is no heading, and its greeting no cost', async () => {
  const letter = [
    'Moss Photo',
    'Estimate 31',
    'Leeds, 10 May',
    'Client: Oska',
    'Dear Carys,',
    'Fee\t€ 2.750,00',
    'Usage\t€ 1.800,00',
    'Total\t€ 4.550,00',
  ];
  expect(costs(await readAny('budget', docx(...letter), { currency: 'EUR' }))).toEqual(['Fee 2750', 'Usage 1800']);
});

test.each([
  'What,Cost,,Money in,\nCast,900,,Fund,1300\nCrew,400,,Total in,1300\nSpare,130\nTotal,1430',
  'What,Cost\nCast,900\nCrew,400\nSpare,130\nTotal below the line,400\nGrand total,1430',
  'What,Cost\nCast,900\nCrew,400\nSpare,130\nEstimate total,1430\nAdvance,715',
])('only the costs are counted in %j', (file) => {
  const reading = read('budget', file);
  expect([costs(reading), reading.questions]).toEqual([['Cast 900', 'Crew 400', 'Spare 130'], []]);
});

test.each([
  'Item,Qty,Rate,Amount\nCrew,2,450,900\nKit,1,400,400\n,,Discount,-100\n,,Total,1200',
  'Summary of costs,Section,Estimated\nCrew,Total B,900\nKit,Totals C & D,400\nDiscount,,-100',
])('each amount has its own name in %j', (file) => {
  expect(costs(read('budget', file))).toEqual(['Crew 900', 'Kit 400', 'Discount -100']);
});

test('a sum of the subtotals is no cost, and a closing total must count every row', () => {
  const sections =
    'Item,Amount\nDP,900\nAC,400\nGrip,300\nSubtotal,1600\nVan,70\nFood,50\nFuel,30\n[Add item],0\nSubtotal,150';
  const reading = read('budget', `${sections}\nDirect costs,1750\nOverheads,175\nTotal,1925`);
  expect([costs(reading).slice(5), reading.asked]).toEqual([['Fuel 30', 'Overheads 175'], []]);
  expect(read('budget', `${sections}\nDirect costs,1700\nOverheads,175\nTotal,1875`).questions).toEqual([
    expect.stringContaining('add up to $3,625.00'),
  ]);
});

test('words before the items that hold for several are their categories', () => {
  const file = 'Area,What,Cost\nCrew,DP,900\n,AC,400\n,Grip,300\nKit,Lens,150\n,Van,70';
  expect(read('budget', file).column('name')).toEqual(['Crew', 'Crew', 'Crew', 'Kit', 'Kit']);
});

test('with no headings, letters label the sections, whose totals stand in a column of their own', () => {
  const file =
    ',Client: Hob Ltd,,\nA,FEES,,300\n,Creative fee,200,\n,Licence,100,\nB,CREW,,90\n,Assistant,50,\n,Producer,40,\n,Total,,390';
  const reading = read('budget', file);
  expect(reading.column('name')).toEqual(['Fees', 'Fees', 'Crew', 'Crew']);
  expect(reading.column('planned')).toEqual([20_000, 10_000, 5000, 4000]);
});

test('the amounts are still asked for once the categories are chosen', () => {
  const rows = ['Drone,Crew,650,715', 'Assistant,Crew,350,385', 'Motel,Travel,560,616', 'Fuel,Travel,140,154'];
  const reading = read('budget', ['What,Type,Before GST,After GST', ...rows].join('\n'), {
    mapping: [undefined, 'name'],
  });
  expect(reading.answer('Use Before GST').column('planned')).toEqual([65_000, 35_000, 56_000, 14_000]);
  expect(reading.answer('Import the names alone').asked).toEqual([]);
});

test('an item may have a colon and a figure of its own', () => {
  const { rows } = read('budget', 'Pre-light - $1,200\nUsage: 2 years, Canada - $5,500');
  expect(rows[1]).toMatchObject({ name: 'Usage: 2 years, Canada', planned: 550_000 });
});

test.each(['TOTAL BID', 'Total', 'Amount due'])('direct costs above “%s” are no cost of their own', (last) => {
  const section = (name, amounts) => [...amounts.map((amount) => `${name} hire,${amount}`), `${name} total,1000`];
  for (const amounts of [
    [110, 220, 290, 380],
    [300, 700],
  ]) {
    const rows = [...section('Crew', amounts), ...section('Kit', amounts), 'Direct costs,2000', 'Fee,410'];
    const planned = read('budget', ['Item,Estimate', ...rows, `${last},2410`].join('\n')).column('planned');
    expect(planned).toEqual([...amounts, ...amounts, 410].map((amount) => amount * 100));
  }
});

test('beside Days, Units counts things', () => {
  const { rows } = read('budget', 'Item,Units,Days,Unit price,Total\nMics,8,2,85,1360');
  expect(rows).toMatchObject([{ quantity: 8, periods: 2, planned: 136_000 }]);
});
