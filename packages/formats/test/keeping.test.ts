import { readFile } from 'node:fs/promises';
import { choosingField, openFile } from '@shootday/formats';
import { expect, test } from 'vitest';
import { lostFrom } from './conservation';
import { bytesOf, read, readAny, workbook } from './reading';

const lostIn = async (kind, text) => lostFrom(await openFile(bytesOf(text), kind), kind);

// biome-ignore format: a case to a line
test.each([
  ['crew', 'Name,Role,Agent\nIda,DP,555 010 0101', 'notes', ['Agent: 555 010 0101']],
  ['crew', 'Name,Role,Call,Wrap,Notes\nIda,DP,07:00,18:00,Own van', 'notes', ['Own van\nWrap: 18:00']],
  ['crew', 'Name,Hat,Drives?\nIda,Snacks,yes\nJo,Greens,', 'notes', ['Hat: Snacks\nDrives? yes', 'Hat: Greens']],
  ['crew', 'Name,Mobile,Office\nIda,555 010 0101,555 010 0199', 'notes', ['Office: 555 010 0199']],
  ['crew', 'Name,Call\nIda,10:00 - 12:00', 'notes', ['Call: 10:00 - 12:00']],
  ['locations', 'Place,Town,Light\nThe Cove,Lyme,Low sun\nHigh Tor,Bude,Flat', 'notes', ['Light: Low sun', 'Light: Flat']],
  ['crew', 'Name,Role,Call\nIda,DP,7am\nJo,Editor,O/C', 'notes', [undefined, 'Call: O/C']],
  ['crew', 'Name,Agency,Notes\nMia Lund,Small Stars,age 9\nJo Penn,Northside,', 'isMinor', [true, undefined]],
  ['crew', 'Bridesmaids\nIda Moss - 555 010 0101\nFamily\nJo Penn - 555 010 0102', 'department', ['Bridesmaids', 'Family']],
  ['schedule', '1pm Formals\nGran will need a chair for this\n2pm Vows', 'notes', ['Gran will need a chair for this', undefined]],
  ['schedule', '4:30 PM Drinks\n6ish Dinner', 'notes', [undefined, 'Start: 6ish']],
  ['schedule', 'Time,What\nAT THE HOUSE,\n9am,Hair\nAT THE CHURCH,\n1pm,Vows', 'notes', ['AT THE HOUSE', 'AT THE CHURCH']],
  ['shots', 'Scene,Shot,Description\nINT. BARN - DAY,,\n4,A,Master\n4,B,Hands', 'notes', ['INT. BARN - DAY', undefined]],
  ['shots', 'Family:\n- Both mums\nNote: keep the dads apart.\nParty:\n- Cake', 'notes', ['Note: keep the dads apart.', undefined]],
  ['budget', 'Item,Vendor,Cost\nHall,,600\nCake,Sugar Loaf,gift!', 'description', [undefined, 'Sugar Loaf - Cost: gift!']],
])('%s case %# keeps every word', async (kind, file, field, values) => {
  const reading = read(kind, file);
  expect(reading.questions).toEqual([]);
  expect(reading.column(field)).toEqual(values);
  expect(await lostIn(kind, file)).toEqual([]);
});

test('a greeting is not kept', async () => {
  expect(await lostIn('crew', 'DP: Ida Moss\nGaffer: Jo Penn\nThanks!')).toEqual([expect.stringContaining('Thanks!')]);
});

// biome-ignore format: a case to a line
test.each([
  ['crew', 'Name,Role,Day rate\nIda,DP,scale plus ten', 'scale'],
  ['crew', 'Name,Role,Terms\nIda,DP,$700 flat', '700'],
  ['crew', 'Name,Role,Passport\nIda,DP,XK123 Ireland', 'XK123'],
  ['crew', 'Name,Role,Lives at\nIda,DP,4 Weir Road', 'Weir'],
  ['crew', 'Name,Role,Anything else?\nIda,DP,I have asthma', 'asthma'],
  ['crew', 'Name,Role,Status\nIda,Mum,Booked\nAl,Dad,Pencilled\nMia,Pip,Booked (minor)', 'minor'],
  ['schedule', 'Time,What,Ring\n9am,Hair,555 010 0101\n1pm,Vows,', '0101'],
  ['schedule', '1pm Formals\nGran has diabetes and must eat first.\n2pm Vows', 'diabetes'],
  ['shots', 'Shot,Description,Model fee\n1,Coat,300\n2,Hat,450', '450'],
])('%s case %# asks before a private detail goes into notes', (kind, file, detail) => {
  const reading = read(kind, file);
  expect(reading.asked).toEqual([expect.stringContaining('left out')]);
  expect(JSON.stringify(reading.rows)).not.toContain(detail);
});

test('a kept column that a person takes out stays out, and the others stay in', () => {
  const file = 'Name,Role,Agency,Shirt\nIda,DP,Northside,Large\nJo,AC,Small Stars,Medium';
  const reading = read('crew', file, choosingField(read('crew', file).mapping, 2));
  expect(reading.questions).toEqual([]);
  expect(reading.column('notes')).toEqual(['Shirt: Large', 'Shirt: Medium']);
});

test('a call above a list is everyone’s, unless the list has its own', () => {
  const calls = (table) => read('crew', `Crew call 7:30 AM\n${table}`).column('callTime');
  expect(calls('Name,Role\nIda,DP\nJo,AC')).toEqual(['07:30', '07:30']);
  expect(calls('Name,Call\nIda,6am\nJo,')).toEqual(['06:00', undefined]);
});

test('sheets for crew and cast are one list', async () => {
  const list = (...person) => [['Name', 'Role'], person];
  const reading = await readAny('crew', workbook({ Crew: list('Ida', 'DP'), Cast: list('Lu', 'Mother') }));
  expect(reading.questions).toEqual([]);
  expect(reading.rows).toMatchObject([{ personName: 'Ida' }, { personName: 'Lu', isTalent: true }]);
});

test('one answer settles the amount, the other columns and the total', () => {
  const budget = read(
    'budget',
    'Item,Quote,Actual,Deposit\nHall,600,650,100\nCake,90,80,20\nTotal,690,730,120\nEach,345,365,',
  );
  expect(budget.asked).toHaveLength(1);
  expect(budget.answer('That is right')).toMatchObject({
    asked: [],
    rows: [{ planned: 60000 }, { planned: 9000 }],
  });
  expect(budget.answer('Use Actual').column('planned')).toEqual([65000, 8000]);
});

// LibreOffice saved one list in each format. Only bold type tells its heads from its names.
test.each(['xlsx', 'xls', 'ods', 'docx', 'pdf'])('a bold line heads the rows below it in %s', async (format) => {
  const reading = await readAny('crew', readFile(new URL(`fixtures/bold-heads.${format}`, import.meta.url)));
  expect(reading.questions).toEqual([]);
  expect(reading.rows.map(({ personName, department }) => `${personName}, ${department}`)).toEqual([
    'Ida Moss, Top Table',
    'Al Roy, Top Table',
    'Bo Lind, Top Table',
    'Jo Penn, Close Friends',
  ]);
});

const withBold = (text) =>
  workbook({
    List: text
      .split('\n')
      .map((row) =>
        row
          .split(',')
          .map((cell) => ({ value: cell.replace('*', ''), fontWeight: cell.startsWith('*') ? 'bold' : undefined })),
      ),
  });

test('where heads are bold, a plain lone text is none', async () => {
  const crew =
    'Role,Name,Call\n*Up Top\nProducer,Ida Moss,7am\nCatering\nScript,Jo Penn,7am\n*Pictures\nLoader,Al Roy,6am';
  const reading = await readAny('crew', withBold(crew));
  expect(reading.questions).toEqual([]);
  expect(reading.column('department')).toEqual(['Up Top', 'Up Top', 'Pictures']);
  const places = 'Location,Address\n*North\nMill,1 Weir Rd\nThe Moor\n*South\nBarn,2 Oak Ave';
  expect((await readAny('locations', withBold(places))).column('name')).toEqual(['Mill', 'The Moor', 'Barn']);
});

test('a last row of any name is the total, if it is bold or sums up the subtotals', async () => {
  const plain = read('budget', 'Item,Cost\nCamera,25\nOperator,16\nKit,9\nSound,6\nMixer,6\nAll in,31');
  expect(plain.column('planned')).toEqual([1600, 900, 600]);
  const bold = await readAny('budget', withBold('Item,Cost\nVan,20\nLunch,15\n*We need,35'));
  expect(bold.column('name')).toEqual(['Van', 'Lunch']);
});

test('tables of one kind share a question, and one answer settles them all', () => {
  const crew = read(
    'crew',
    'Name,Role,Diet\nIda Moss,DP,Vegan\nJo Penn,AC,\n\nActor,Character,Phone,Allergies\nAl Roy,Dad,555 010 0101,Nuts',
  );
  expect(crew.asked).toEqual([expect.stringMatching(/Diet.*Allergies/)]);
  expect(crew.answer('That is right').asked).toEqual([]);
  expect(crew.answer('Put Diet in Notes').answer('Put Allergies in Notes').column('notes')).toEqual([
    'Diet: Vegan',
    undefined,
    'Allergies: Nuts',
  ]);
});

test('bold that only stresses some rows makes no heads', async () => {
  const names = async (kind, text, field) => (await readAny(kind, withBold(text))).column(field);
  expect(await names('shots', 'Shot,Notes\nRings,macro\n*Kiss\nCake,early\n*Gran\nExit,late', 'label')).toHaveLength(5);
  expect(await names('budget', 'Item,Cost\nVan,20\n*Permit\nLunch,15', 'name')).toEqual(['Van', 'Permit', 'Lunch']);
  const crew = 'Name,Role\n*Ida Moss,DP\nJo Penn,AC\n*Al Roy\nBo Lind,Grip';
  expect(await names('crew', crew, 'personName')).toEqual(['Ida Moss', 'Jo Penn', 'Al Roy', 'Bo Lind']);
});

test('days or lengths under an unknown heading are no remarks', () => {
  const days = read('schedule', 'Time,What,Held on\n9am,Talks,Tuesday\n10am,Recap,Wednesday');
  expect(days.answer('Only Wednesday').column('sceneLabel')).toEqual(['Recap']);
  const lengths = read('schedule', 'Time,What,Allow\n9am,Talks,45m\n10am,Recap,20m');
  expect(lengths.times).toEqual(['09:00/45', '10:00/20']);
});

test('a table is found among others, though most of its headings are its own', () => {
  const file =
    'Name,Role,Agency,Shirt,Hat\nIda Moss,DP,Northside,Large,Small\n\nActor,Character,Phone\nAl Roy,Dad,555 010 0101';
  expect(read('crew', file)).toMatchObject({
    questions: [],
    rows: [{ personName: 'Ida Moss' }, { personName: 'Al Roy' }],
  });
});
