import { describe, expect, test } from 'vitest';
import { read, readAny, workbook } from './reading';

describe('a list of addresses with no usual heading for its names', () => {
  const rows = 'Prep,Hotel Emma,136 Grayson St,10am\nVows,Old Mission,807 Mission Rd,2pm';

  test('takes them from Where', () => {
    expect(read('locations', `What,Where,Address,Arrive by\n${rows}`).rows).toMatchObject([
      { name: 'Hotel Emma', address: '136 Grayson St' },
      { name: 'Old Mission', address: '807 Mission Rd' },
    ]);
  });

  test('asks for them, and reads no heading as a label', () => {
    const places = read('locations', `What,Building,Address,Arrive by\n${rows}`);
    expect(places.answer('Use Building').column('name')).toEqual(['Hotel Emma', 'Old Mission']);
  });
});

describe('an unread column of words', () => {
  test('tells a category’s lines apart', () => {
    const budget = read('budget', 'For,Category,Amount\nPaint,Art,312\nSnacks,Food,188\nLumber,Art,45');
    expect(budget.column('description')).toEqual(['For: Paint', 'For: Snacks', 'For: Lumber']);
  });

  test('joins the others in Notes, if it is private and a person says so', () => {
    const crew = read('crew', 'Name,Role,Diet,Agent phone\nIda Moss,DP,no peanuts,555 010 0101\nJo Penn,Gaffer,vegan,');
    expect(crew.answer('Put Diet in Notes').rows[0].notes).toBe('Diet: no peanuts\nAgent phone: 555 010 0101');
  });
});

describe('a budget’s sections', () => {
  const grouped = ['Crew', 'Crew', 'Post', 'Post'];

  test('hold beside a column that is filled in every row', () => {
    const text = 'Item,Cost,Paid\nCREW,,no\nDP,900,no\nGaffer,500,yes\nPOST,,no\nEdit,700,no\nGrade,350,no';
    expect(read('budget', text).column('name')).toEqual(grouped);
  });

  test.each(['Notes', 'Vendor'])('are asked about where a head has words under %s', (heading) => {
    const text = `Item,Cost,${heading}\nCREW,,\nDP,900,\nGaffer,500,\nPOST,,Various\nEdit,700,\nGrade,350,`;
    expect(read('budget', text).answer('It is a heading').column('name')).toEqual(grouped);
  });
});

describe('a schedule’s column that goes into Notes unasked', () => {
  test('holds for each row that it is merged over', async () => {
    const Day = [
      ['Start', 'Title', 'Backdrop'],
      ['09:00', 'Bikes', { value: 'Green screen', rowSpan: 2 }],
      ['10:00', 'Kites', null],
      ['11:00', 'Packshot', 'White cove'],
    ];
    expect((await readAny('schedule', workbook({ Day }))).rows[1].notes).toBe('Backdrop: Green screen');
  });

  test('may name its shots', () => {
    const day = read('schedule', 'Start,Scene,Shots,Title\n09:00,1,1A-1C,Bikes\n10:00,2,2A,Kites');
    expect(day.column('notes')).toEqual(['Shots: 1A-1C', 'Shots: 2A']);
  });
});
