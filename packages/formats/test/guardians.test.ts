import { expect, test } from 'vitest';
import { read } from './reading';

const contactsOf = ({ phone, email, guardianName, guardianPhone, guardianEmail }) =>
  [phone, email, guardianName, guardianPhone, guardianEmail].join();
const typed = (line) => read('crew', `${line}\nIda Moss - Gaffer - 555 010 0199`);

test.each([
  ['Mum: 555 0101', ',,,555 0101,'],
  ['Mum’s mobile 555 0101', ',,,555 0101,'],
  ['555 0101 (mother, Ann Lund)', ',,Ann Lund,555 0101,'],
  ['555 0101 (dad, after six)', ',,,555 0101,'],
  ['c/o Ann van Lund 555 0101', ',,Ann van Lund,555 0101,'],
  ['Ann Lund 555 0101', ',,Ann Lund,555 0101,'],
  ['Ann Lund (mum) 555 0101', ',,Ann Lund,555 0101,'],
  ['555 0101 Ann@example.test (parent)', ',,,555 0101,ann@example.test'],
  ['Mum 555 0101, Dad 555 0102', ',,,555 0101,'],
  ['555 0102 (own) / Dad 555 0101', '555 0102,,,555 0101,'],
  ['555 0102 / 555 0101 (mum)', '555 0102,,,555 0101,'],
])('a minor’s phone cell gives the guardian’s, for review: %s', (cell, contacts) => {
  const { rows, guesses, questions } = read('crew', `Name,Age,Phone\nMia Lund,9,"${cell}"`);
  expect([contactsOf(rows[0]), rows[0].notes]).toEqual([contacts, `Phone: ${cell}`]);
  expect([guesses, questions]).toEqual([[expect.stringContaining('reached through a guardian')], []]);
});

test.each([
  ['Email\nMia Lund,9,ann@example.test (mum)', ',,,,ann@example.test'],
  ['Notes\nMia Lund,9,Mum Ann Lund 555 0101', ',,Ann Lund,555 0101,'],
  ['Guardian,Phone,Email\nMia Lund,9,Ann Lund,555 0101,ann@example.test', ',,Ann Lund,555 0101,ann@example.test'],
  ['Phone,Guardian,Guardian phone\nMia Lund,9,Dad: Bo 555 0102,Ann Lund,555 0101', ',,Ann Lund,555 0101,'],
  ['Phone,Guardian\nMia Lund,16,555 0102,Ann Lund', '555 0102,,Ann Lund,,'],
  ['Phone,Notes\nMia Lund,16,555 0102,Dad drives her. School: 555 0103', '555 0102,,,,'],
  ['Phone\nMia Lund,9,c/o Sprig Agency 555 0103', '555 0103,,,,'],
])('other columns say whose a contact is: %j', (rest, contacts) => {
  expect(contactsOf(read('crew', `Name,Age,${rest}`).rows[0])).toBe(contacts);
});

// biome-ignore format: a case to a line
test.each([
  ['Mia Lund (age 9) - mother Ann Lund 555 010 0101', undefined, ',,Ann Lund,555 010 0101,'],
  ['Mia Lund (age 9) c/o Ann Lund 555 010 0101', undefined, ',,Ann Lund,555 010 0101,'],
  ['Mia Lund, age 9, guardian Ann Lund, 555 010 0101', undefined, ',,Ann Lund,555 010 0101,'],
  ['Mia Lund (minor) - Pip - mum: Ann 555 010 0101 ann@example.test - 9am', 'Pip', ',,Ann,555 010 0101,ann@example.test'],
  ['Mia Lund (age 16) - Pip - 555 010 0102 - dad Bo Lund 555 010 0101', 'Pip', '555 010 0102,,Bo Lund,555 010 0101,'],
  ['Mia Lund (age 16) - Pip - 555 010 0102 - her dad drives her', 'Pip', '555 010 0102,,,,'],
  ['Mia Lund (age 16) - Young Mother - 555 010 0102', 'Young Mother', '555 010 0102,,,,'],
  ['Mother: Mia Lund (age 16) 555 010 0102', 'Mother', '555 010 0102,,,,'],
  ['Mia Parent (16) - Pip - 555 010 0102', 'Pip', '555 010 0102,,,,'],
])('a typed line says whose a contact is: %s', (line, role, contacts) => {
  const [mia] = typed(line).rows;
  expect([mia.isMinor, mia.role, contactsOf(mia)]).toEqual([true, role, contacts]);
});

test('the guess can be taken back', () => {
  const { rows } = typed('Mia Lund (age 16) - Mother - 555 010 0102').answer('It is the child’s own');
  expect([rows[0].role, contactsOf(rows[0])]).toEqual(['Mother', '555 010 0102,,,,']);
});

test('a parent’s phone makes nobody a minor until a person says so', () => {
  const reading = read('crew', 'Name,Role,Phone\nMia Lund,Pip,Mum: 555 0101');
  expect(reading.questions).toEqual([expect.stringContaining('may mean that they are a minor')]);
  for (const { rows } of [reading, reading.answer('Not a minor')])
    expect([rows[0].isMinor, contactsOf(rows[0])]).toEqual([undefined, '555 0101,,,,']);
  const { rows, asked } = reading.answer('A minor');
  expect([rows[0].isMinor, contactsOf(rows[0]), asked]).toEqual([true, ',,,555 0101,', []]);
});

test.each(['Agent / Guardian', 'Parent or agent', 'Guardian/Manager'])(
  'a column headed %s makes no adult a minor',
  (heading) => {
    const reading = read(
      'crew',
      `Name,${heading}\nIda Moss,Bo Tran 555 0102\nMia Lund (age 9),Parent: Ann Lund 555 0101`,
    );
    const [ida, mia] = reading.rows;
    expect([ida.isMinor, contactsOf(ida), ida.notes]).toEqual([undefined, ',,,,', `${heading}: Bo Tran 555 0102`]);
    expect([mia.isMinor, contactsOf(mia)]).toEqual([true, ',,Ann Lund,555 0101,']);
    expect(reading.answer('They are minors').rows[0]).toMatchObject({ isMinor: true, guardianName: 'Bo Tran' });
  },
);

test('a parent in such a column is asked about', () => {
  const reading = read('crew', 'Name,Agent / Guardian\nMia Lund,Mum: Ann Lund 555 0101');
  expect([reading.rows[0].isMinor, reading.questions]).toEqual([undefined, [expect.stringContaining('a minor')]]);
  expect(reading.answer('A minor').rows[0]).toMatchObject({ isMinor: true, guardianPhone: '555 0101' });
});
