import { expect, test } from 'vitest';
import { read } from './reading';

const bid = (secondHeading) => `A,PREP CREW,Qty,Rate,Estimated
1,Producer,2,500,1000
2,Scout,1,300,300
,Sub-total A,,,1300

B,EQUIPMENT,Qty,Rate,${secondHeading}
3,Camera,1,600,600
4,Radios,10,10,100
,Sub-total B,,,700

,Direct costs A–B,,,2000
,Production fee (20%),,,400
,GRAND TOTAL,,,2400`;

test('sections that repeat the headings are the categories of one table', () => {
  const reading = read('budget', bid('Estimated'));
  expect(reading.rows.map(({ name, planned }) => `${name} ${planned / 100}`)).toEqual([
    'Prep crew 1000',
    'Prep crew 300',
    'Equipment 600',
    'Equipment 100',
    'Production fee (20%) 400',
  ]);
  expect(reading.questions).toEqual([]);
});

test('a sheet that is read as several tables is held against its grand total', () => {
  const reading = read('budget', bid('Budget'));
  expect(reading.questions).toEqual(['Row 13 gives a total of $2,400.00, but the imported rows add up to $4,400.00.']);
  const mended = reading.answer('Leave out row 11, “Direct costs A–B”');
  expect(mended.column('planned')).toEqual([100000, 30000, 60000, 10000, 40000]);
  expect(mended.asked).toEqual([]);
  expect(reading.answer('The rows are right').asked).toEqual([]);
});

test.each([
  'Item,Amount\nTotal,900\nCrew,500\nVan,300',
  'Item,Amount\nCrew,500\nVan,300\nJob total (USD),900',
  'Total: $900\n\nItem,Amount\nCrew,500\nVan,300',
])('a total that the rows miss is asked about in %j', (text) => {
  expect(read('budget', text).questions).toEqual([expect.stringContaining('gives a total of $900.00')]);
});

test.each([
  'Item,Amount\nDirector,500\nGaffer,300\nTotal crew,800\nVan,70\nFuel,20\nTotal travel,90\nContingency,50',
  'Item,Amount\nINCOME,\nGrant,5000\nTotal,5000\nEXPENSES,\nCrew,500\nVan,300\nTotal,800',
  'Item,Amount\nCrew,500\nVan,300\nSubtotal,800\nDiscount,-80\nTotal,720',
  'Total shoot days: 3\n\nItem,Amount\nCrew,500\nVan,300',
])('the totals agree with the rows in %j', (text) => {
  expect(read('budget', text).questions).toEqual([]);
});
