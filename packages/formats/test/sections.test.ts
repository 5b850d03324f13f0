import { describe, expect, test } from 'vitest';
import { read, readAny, workbook } from './reading';

describe('a department of an unknown name', () => {
  const list = 'Role,Name,Call\nCamera,,\nDP,Ida Moss,07:00\nGlam Squad,,\nStylist,Jo Penn,';

  test('heads its people in a list that ends with a remark', () => {
    expect(read('crew', `${list}08:00\nKeep this list to yourself,,`).column('department')).toEqual([
      'Camera',
      'Glam Squad',
    ]);
  });

  test('is asked about where the layout does not tell', () => {
    const crew = read('crew', list);
    expect(crew.answer('“Glam Squad” heads the rows below').column('department')).toEqual(['Camera', 'Glam Squad']);
    expect(crew.answer('That is right').column('department')).toEqual(['Camera', 'Camera']);
  });
});

test.each([
  ['one list', 'Position,Name,Call\nDP,Ida Moss,07:00\nGaffer,Jo Penn,07:30'],
  ['two lists', 'Position,Name,Call,,Position,Name,Call\nDP,Ida Moss,07:00,,Gaffer,Jo Penn,07:30'],
])('the advance schedule under %s of crew names nobody', (_, list) => {
  const crew = read('crew', `${list}\n\nADVANCE SCHEDULE - Friday\n9,INT. MILL,,3,D2,1,Stage B`);
  expect(crew.column('personName')).toEqual(['Ida Moss', 'Jo Penn']);
  expect(crew.questions).toEqual([]);
});

describe('a budget', () => {
  const grouped = ['Crew', 'Crew', 'Post', 'VAT'];
  const amounts = ({ rows }) => rows.map(({ name, planned }) => `${name} ${planned / 100}`).sort();
  const sheetOf = (text) => text.split('\n').map((line) => line.split(','));
  const both = (first, second) => readAny('budget', workbook({ First: sheetOf(first), Second: sheetOf(second) }));

  test('takes its sections from an outline’s numbers', () => {
    const budget = read(
      'budget',
      'No.,Item,Sum\n1,Crew,\n1.1,Editor,900\n1.2,Gaffer,500\n2,Post,\n2.1,Grade,700\n,Subtotal,2100\n,VAT,420',
    );
    expect(budget.column('name')).toEqual(grouped);
    expect(budget.questions).toEqual([]);
  });

  test('has its sections, though a later row with no amount is in capitals', () => {
    const budget = read(
      'budget',
      'Item,Cost,Paid\nCrew,,no\nEditor,900,no\nGaffer,500,no\nPost,,no\nGrade,700,no\nVAT,,no',
    );
    expect(budget.column('name').slice(0, 3)).toEqual(grouped.slice(0, 3));
  });

  test('counts a top sheet and its detail once', async () => {
    const top = 'Category,Total\nCrew,1400\nPost,700\nContingency,210';
    const detail = 'Category,Item,Total\nCrew,DP,900\nCrew,Gaffer,500\nPost,Edit,700';
    expect(amounts(await both(top, detail))).toEqual(['Contingency 210', 'Crew 500', 'Crew 900', 'Post 700']);
  });

  test('counts the same cost on each of two days', async () => {
    const day = 'Category,Total\nCrew,1400\nFood,300';
    expect(amounts((await both(day, day)).answer('Import that too'))).toEqual([
      'Crew 1400',
      'Crew 1400',
      'Food 300',
      'Food 300',
    ]);
  });
});
