import { openFile, readTable } from '@shootday/formats';
import { expect, test } from 'vitest';
import { read, workbook } from './reading';

const date = '2026-10-14';
const cast = (text) => read('crew', text, { date });
const born = (...dates) => cast(`Name\tDOB\n${dates.map((each) => `Mia\t${each}`).join('\n')}`);
const MIA = { personName: 'Mia', isMinor: true, age: 11 };

// biome-ignore format: spellings side by side
test.each([
  '2015-04-27', '2015/4/27', '20150427', '2015-04-27T00:00:00.000Z', '27/04/2015', '4/27/15', '27.4.2015',
  '4/27/2015 12:00:00 AM', '27-Apr-15', '27APR2015', 'April 27th, 2015', 'Monday, 27 April 2015', '27. März 2015',
  '1er août 2015', '27 de abril de 2015', '4/27/2015 (11)', '3/4/2015',
])('someone born %s is 11, and the date is not kept', (written) => {
  expect(born(written)).toMatchObject({ questions: [], notes: [expect.stringContaining('Mia is 11 years old')] });
  expect(born(written).rows).toEqual([MIA]);
});

test.each([
  'Name,D.O.B.\nMia,27/4/15',
  'Name,Child’s date of birth,Parent DOB,Place of birth\nMia,27/4/15,1/1/80,Leeds',
  'Name,DOB (if minor)\nMia,27/4/15',
  'Name,Age / DOB\nMia,27/4/15',
  'Name;Geburtsdatum\nMia;27.04.2015',
  'Name,Notes\nMia,Nut allergy. DOB: 27 Apr 2015',
  'Mia - Daughter - DOB 04/27/2015 - 555 010 0101',
  'Mia\nBorn 27.04.2015',
])('%j gives her age', (file) => {
  expect(cast(file).rows).toMatchObject([MIA]);
});

test('an age is counted on the day of the shoot, a baby’s in months, and an adult’s not at all', () => {
  const { column, questions } = born('2008-10-15', '2008-10-14', '2026-04-14', '2026-04-15', '3/11/68', 'TBC');
  expect(column('age')).toEqual([17, undefined, 0.5, 0.41, undefined, undefined]);
  expect(column('isMinor')).toEqual([true, undefined, true, true, undefined, undefined]);
  expect(questions).toEqual([]);
});

test('the order of day and month is asked about where it changes the age and the list does not show it', () => {
  const reading = born('03/11/2008');
  expect(reading.questions).toEqual([
    'Row 2, DOB: Mia’s “03/11/2008” could be 3 November 2008 or 11 March 2008, which changes their age.',
  ]);
  expect(reading.answer('3 November 2008').column('age')).toEqual([17]);
  expect(reading.answer('11 March 2008').rows).toEqual([{ personName: 'Mia' }]);
  expect(cast('Name,DOB (MM/DD/YYYY)\nMia,11/03/2008').column('age')).toEqual([17]);
  expect(born('03/11/2008', '25/12/1980').column('age')).toEqual([17, undefined]);
  expect(born('03/11/2008', '25/12/1980', '12/25/1980').questions).toEqual(reading.questions);
});

test.each(['31/02/2015', '2015', 'April 2015', '27 April', '2027-01-01', '1/1/215'])('%s is asked about', (written) => {
  expect(born(written).questions).toEqual([expect.stringContaining('date of birth')]);
});

test('a date that contradicts an age is asked about, and one that makes an adult outranks a hint', () => {
  const reading = cast('Name,Age,DOB\nMia,19,2015-04-27');
  expect(reading.answer('Follow the date').rows).toEqual([MIA]);
  expect(reading.answer('Follow the age').rows).toEqual([{ personName: 'Mia', age: 19 }]);
  expect(cast('Name,Role,DOB,Parent\nIda,Nora (16),2005-01-01,May').column('isMinor')).toEqual([undefined]);
});

test('a birthday with no year is not read', () => {
  expect(cast('Name,Birthday\nIda,27 April')).toMatchObject({
    rows: [{ personName: 'Ida' }],
    asked: [expect.stringContaining('left out: Birthday')],
  });
});

test('a workbook’s date cell is read, and one that lost its format is offered', async () => {
  const cell = { value: new Date('2015-04-27'), format: 'mm/dd/yy' };
  const [table] = await openFile(
    await workbook({
      People: [
        ['Name', 'DOB'],
        ['Mia', cell],
      ],
    }),
  );
  expect(readTable(table, 'crew', { date }).rows).toEqual([MIA]);
  expect(born('42121').answer('27 April 2015').rows).toEqual([MIA]);
});
