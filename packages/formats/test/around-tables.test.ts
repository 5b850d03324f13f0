import { randomUUID } from 'node:crypto';
import { corrected, importSteps, questionsIn, readTables } from '@shootday/formats';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';
import { read } from './reading';

const tableOf = (text, more = {}) => ({ rows: text.split('\n').map((line) => line.split('|')), ...more });

test('a heading merged over an agent’s columns keeps them from the actor', () => {
  const { rows } = read(
    'crew',
    ',,Artist,,Agent,,\nCharacter,Artist name,Phone,Email,Name,Phone,Email\nMO,Ida Moss,,ida@example.com,Bo Tran,555 010 0199,bo@example.com',
  );
  expect(rows).toMatchObject([{ personName: 'Ida Moss', email: 'ida@example.com' }]);
  expect(rows[0].phone).toBeUndefined();
});

test('a second reply to a form corrects the first', () => {
  const reading = read(
    'crew',
    'Name,Email,Phone,Notes\nIda Moss,ida@example.com,555 010 0101,Has a van\nIda Moss,ida@example.com,555 010 0102,',
  );
  expect(reading.rows).toMatchObject([{ phone: '555 010 0102', notes: 'Has a van' }]);
  expect(reading.answer('Keep both').rows).toHaveLength(2);
});

test('a department over a list’s headings is its people’s, and “Crew” is only a title', () => {
  const under = (title) => read('crew', `${title},,\nName,Role,Phone\nIda Moss,A1,555 010 0101`).column('department');
  expect([under('AUDIO'), under('CREW')]).toEqual([['Audio'], [undefined]]);
});

test('a card may have two roles, or stand under its group', () => {
  const { rows } = read(
    'crew',
    'Ida Moss\nWriter / Director\n555 010 0101\n\nBo Tran\nGaffer\n555 010 0102\n\nWitnesses\nCy Obi\nBeekeeper\n555 010 0103',
  );
  expect(rows.map(({ personName, role }) => `${personName}: ${role}`)).toEqual([
    'Ida Moss: Writer / Director',
    'Bo Tran: Gaffer',
    'Cy Obi: Beekeeper',
  ]);
});

test('a stripboard takes its cast’s names from their key, and a move’s length from its banner', () => {
  const board = tableOf('Scene|Set|Pages|Cast\n4|BARN|1|1, 2\nCOMPANY MOVE (45 min)\n5|YARD|2|2', { name: 'Board' });
  const { rows } = readTables([board, tableOf('ID|Character\n1|Mo\n2|Al', { name: 'Key' })], 'schedule');
  expect(rows).toMatchObject([{ cast: ['Mo', 'Al'] }, { plannedMinutes: 45 }, { cast: ['Al'] }]);
});

test('a day of a week’s grid takes only what is merged across from the others', () => {
  const week = tableOf(
    'Time|Mon 5 July|Tue 6 July\n09:00|Yard|Kiln\n10:00|Office|\n11:00|Shop|\n12:00|Lunch|\n13:00|Roof|Gate',
    { merges: [{ row: 1, column: 2, lastRow: 2 }], emphasised: new Set(['Lunch']) },
  );
  const [{ answers }] = questionsIn(readTables([week], 'schedule'));
  const reading = readTables([week], 'schedule', corrected({}, answers[1]));
  expect(reading.rows.map((row) => [row.sceneLabel, row.plannedMinutes])).toEqual([
    ['Kiln', 120],
    ['Lunch', 60],
    ['Gate', undefined],
  ]);
  expect(questionsIn(reading)).toEqual([]);
});

test.each(['Mo hides\nCast Members:\n1. Mo\n2. Al\nProps: Rope', 'Mo hides Cast Members: 1. Mo, 2. Al Props: Rope'])(
  'the lines under a scene give its cast: %j',
  (lines) => {
    const { rows } = readTables(
      [tableOf(`Scene|Set|Pages\n4|BARN|1\n${lines.replace(/^/gm, '|')}\n5|YARD|2`)],
      'schedule',
    );
    expect(rows).toMatchObject([{ cast: ['Mo', 'Al'], notes: 'Mo hides\nProps: Rope' }, { sceneNumber: '5' }]);
  },
);

test.each(['CREW CALL 07:00,,', 'Tide Films,CREW CALL,\nDay 2,07:00,'])('a schedule takes the call in %j', (box) => {
  const reading = read('schedule', `${box}\n\nStart,Title,Minutes\n08:00,Barn,60`);
  expect(reading.rows[0]).toMatchObject({ type: 'crew_call', plannedStart: '07:00', plannedMinutes: 60 });
  expect(reading.guesses).toEqual([expect.stringMatching(/from row \d, “CREW CALL (- )?07:00”/)]);
  expect(reading.answer('Leave the call out')).toMatchObject({ times: ['08:00/60'], asked: [] });
});

test.each([
  'Location|Unit base|Nearest hospital\nThe Mill, 1 Weir Rd|Yard, 3 Weir Rd|St Anne, 9 High St',
  'LOCATION\nName|The Mill\nAddress|1 Weir Rd',
])('a call sheet’s box gives its location: %j', (box) => {
  const sheet = tableOf(
    `Tide call sheet\nDirector: Ida Moss\n\n${box}\n\nStart|Title|Minutes\n08:00|Barn|60\n09:00|Yard|30`,
  );
  expect(readTables([sheet], 'locations').rows).toMatchObject([{ name: expect.stringContaining('The Mill') }]);
});

test('a bid’s sections may each have their own headings, and one total', () => {
  const reading = read(
    'budget',
    'A,CREW LABOR,Days,Rate,Estimate\n1,Gaffer,2,500,1000\n2,Grip,2,400,800\n\nB,LOCATION & TRAVEL,No.,Rate,Estimate\n11,Permit,1,300,300\n12,Van,2,70,140\n,BID TOTAL,,,2240',
  );
  expect(reading.column('planned')).toEqual([100000, 80000, 30000, 14000]);
  expect(reading.questions).toEqual([]);
});

test('“Above the line” with no other half is a category, and counts once', () => {
  const top = tableOf('Category|Total\nAbove the line|700\nPost|350', { name: 'Top sheet' });
  const detail = tableOf('Description|Amount\nABOVE THE LINE\nWriter|300\nDirector|400\nPOST\nEdit|200\nMix|150', {
    name: 'Detail',
  });
  expect(readTables([top, detail], 'budget').rows.map(({ name }) => name)).toEqual([
    'Above the line',
    'Above the line',
    'Post',
    'Post',
  ]);
});

test('a row that a person imports needs no second answer', () => {
  const reading = read('crew', 'Name,Role\nIda Moss,DP\nTBC,Boom op\nBo Tran,Gaffer', { rows: { 2: true } });
  expect(reading.guesses).toEqual([expect.stringContaining('they are called “Boom op”')]);
  expect(reading.asked).toEqual([]);
});

test('scenes with no times follow the call from its box', () => {
  const shoot = rehearse().plan();
  const reading = read('schedule', 'CREW CALL 10:15,,\n\nScene,Set,Pages\n4,Barn,1').answer('That is right');
  shoot.act('batch', { actions: importSteps(shoot.day, reading, { newId: randomUUID }) });
  const [[call], [scene]] = ['crew_call', 'scene'].map((type) => shoot.day.blocks.where('type', type));
  expect(call.plannedStart).toBe(shoot.time('10:15'));
  expect(scene.plannedStart).toBe(shoot.time('10:45'));
});
