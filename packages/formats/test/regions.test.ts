import { markedPart, openText, readTable } from '@shootday/formats';
import { expect, test } from 'vitest';
import { bytesOf, read, readAny, workbook } from './reading';

const CREW = 'Role,Name,Phone\nDP,Ida Moss,555 0101\nGaffer,Jo Penn,555 0102';
const DAY = 'Time,Activity\n09:00,Barn\n10:00,Pier';
const BESIDE = 'Time,Activity,,Role,Name,Phone\n09:00,Barn,,DP,Ida Moss,555 0101\n10:00,Pier,,Gaffer,Jo Penn,555 0102';

// biome-ignore format: a case to a line
test.each([
  ['schedule', 'above a crew list', `${DAY}\n\n${CREW}`, DAY],
  ['crew', 'right under a schedule', `${DAY}\n${CREW}`, CREW],
  ['schedule', 'beside a crew list', BESIDE, DAY],
  ['crew', 'beside a schedule', BESIDE, CREW],
  ['crew', 'above the day’s particulars', `${CREW}\n\nSITE FACTS\nTopic,Detail\nHospital,North Infirmary\nParking,Behind the barn`, CREW],
  ['crew', 'in two columns', 'Role,Name,Phone,Role,Name,Phone\nDP,Ida Moss,555 0101,Gaffer,Jo Penn,555 0102', CREW],
  ['crew', 'in two tables with other headings', 'Role,Name,Phone\nDP,Ida Moss,555 0101\n\nMobile,Position,Full name\n555 0102,Gaffer,Jo Penn', CREW],
  ['crew', 'with a blank column within it', 'Role,Name,,Phone,Email\nDP,Ida Moss,,555 0101,\nGaffer,Jo Penn,,555 0102,', CREW],
  ['shots', 'with its headings under each scene', 'Barn\nShot,Description\n1,Door\n\nPier\nShot,Description\n2,Keys', 'Scene,Shot,Description\nBarn,1,Door\nPier,2,Keys'],
])('%s %s reads as it does alone', (kind, _, file, alone) => {
  expect(read(kind, file).questions).toEqual([]);
  expect(read(kind, file).rows).toEqual(read(kind, alone).rows);
  expect(read(kind, alone).rows).toHaveLength(2);
});

test('costs beside the income are read alone, once a person agrees', () => {
  const budget = read(
    'budget',
    'Money in,,,Money out,\nBacker,Amount,,Description,Amount\nFund,3000,,Tent,1200\n,,,Food,480',
  );
  expect(budget.answer('That is right')).toMatchObject({
    questions: [],
    rows: [{ planned: 120000 }, { planned: 48000 }],
  });
});

test('tomorrow’s scenes are not taken for today’s', () => {
  const same = read('schedule', `${DAY}\n\nAdvance\nTime,Activity\n08:00,Lane`);
  expect(same.answer('Only the rows with no date').column('sceneLabel')).toEqual(['Barn', 'Pier']);
  const other = read('schedule', `${DAY}\n\nScene,Set,Pages\n9,Lane,2/8`);
  expect(other.answer('That is right')).toMatchObject({ questions: [], rows: [{}, {}] });
  expect(other.answer('Import that too').rows).toHaveLength(3);
});

test('people who are named above the table are taken, and one who is in both is one', () => {
  const crew = read('crew', `Director,Kit Ray,555 0103\nDP,Ida Moss,ida@example.test\n\n${CREW}`);
  expect(crew.questions).toEqual([]);
  expect(crew.rows).toMatchObject([{ phone: '555 0101', email: 'ida@example.test' }, {}, { personName: 'Kit Ray' }]);
  expect(read('crew', `Camera,Arri Alexa\n\n${CREW}`).guesses[0]).toContain('Another table for People is left out');
});

test('a second sheet of people is asked about', async () => {
  const file = workbook({
    Crew: [
      ['Name', 'Role'],
      ['Ida', 'DP'],
    ],
    'Day 2': [
      ['Actor', 'Character'],
      ['Lu', 'Mother'],
    ],
  });
  expect((await readAny('crew', file)).answer('Import that too').column('personName')).toEqual(['Ida', 'Lu']);
});

test.each([
  ['07.30 - 08.00 h', '10.30 - 12.30 h', '12.30 - 13.15 h'],
  ['07.30 Uhr', '10.30 Uhr', '12.30 Uhr'],
  ['7.30-8.00', '10.30-12.30', '12.30-13.15'],
])('times such as %s under a crew list are a schedule of their own', (first, second, third) => {
  const crew = 'Role,Name,Call\nDP,Ida Moss,07.30\nGaffer,Jo Penn,07.30\n1st AC,Al Roy,07.30';
  const file = `${crew}\n\nTiming\n${first},Get-in\n${second},Barn\n${third},Lunch`;
  expect(read('schedule', file).column('plannedStart')).toEqual(['07:30', '10:30', '12:30']);
  expect(read('schedule', file).column('sceneLabel')).toEqual(['Get-in', 'Barn', 'Lunch']);
  expect(read('crew', file).column('personName')).toEqual(['Ida Moss', 'Jo Penn', 'Al Roy']);
});

test('a person may mark other cells as the table', () => {
  const { table } = markedPart([openText(bytesOf(BESIDE), 'crew')], 'crew', 0, {
    top: 0,
    bottom: 1,
    left: 3,
    right: 4,
  });
  expect(readTable(table, 'crew').rows).toEqual([{ personName: 'Ida Moss', role: 'DP' }]);
});
