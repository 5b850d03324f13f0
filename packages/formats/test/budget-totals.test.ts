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

const amountsOf = ({ rows }) => rows.map(({ name, planned }) => `${name} ${planned / 100}`);
const WITH_CONTINGENCY = ['Cast 1320', 'Cast 280', 'Post 1200', 'Post 700', 'Contingency 350'];

test('heads that carry their totals are known beside a net and a grand total', () => {
  const costs = 'Cast,1600\nLeads,1320\nDay players,280\nPost,1900\nEditor,1200\nMix,700';
  const reading = read('budget', `Description,Total\n${costs}\nNet total,3500\nContingency,350\nTOTAL BUDGET,3850`);
  expect([amountsOf(reading), reading.questions]).toEqual([WITH_CONTINGENCY, []]);
});

test('a row that a person calls a total ends its section', () => {
  const costs = 'CAST,\nLeads,1320\nDay players,280\nPOST,\nEditor,1200\nMix,700';
  const reading = read('budget', `Description,Total\n${costs}\nNet total,3400\nContingency,350`);
  expect(amountsOf(reading.answer('It is a total'))).toEqual(WITH_CONTINGENCY);
});
