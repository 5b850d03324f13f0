import { randomUUID as newId } from 'node:crypto';
import { daySheet, missingRows, planImport, rowName, stepsToImport } from '@shootday/formats';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';
import { read } from './reading';

function loaded(kind, first) {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan();
  const sheet = () => daySheet(kind, shoot.day, rehearsal.workspace);
  const load = (file, decisions) =>
    shoot.act('batch', { actions: stepsToImport(sheet(), read(kind, file), { newId }, decisions) }, { by: 'producer' });
  load(first);
  return {
    load,
    shoot,
    sheet,
    rows: () => missingRows(sheet(), []),
    plan: (file, decisions) => planImport(sheet(), read(kind, file), newId, decisions),
  };
}

// biome-ignore format: a case to a line
test.each([
  ['crew', 'Name,Email', 'Jon Smith,js@example.test', 'John Smith,js@example.test', 'John Smith'],
  ['budget', 'Category,Planned', 'Caterng,500', 'Catering,600', 'Catering'],
  ['schedule', 'Start,Title', '09:00,Vows', '09:00,The ceremony', 'The ceremony'],
  ['shots', 'Scene,Shot,Description', 'Barn,4A,Keys', 'Pier,4A,Keys', 'Pier · 4A'],
  ['locations', 'Name,Address', 'Mill,1 Weir Rd', 'Unit base,1 Weir Rd', 'Unit base'],
])('%s: a corrected row is offered as a pair, and then keeps its record', (kind, headings, before, after, name) => {
  const { load, plan, rows } = loaded(kind, `${headings}\n${before}`);
  const [file, [{ id }]] = [`${headings}\n${after}`, rows()];
  const [{ likely }] = plan(file);
  expect(plan(file, { pairs: { [likely.pair]: false } })).toMatchObject([{ outcome: 'new', likely: undefined }]);
  load(file, { pairs: { [likely.pair]: true } });
  expect(rows().map((row) => [row.id, rowName(row)])).toEqual([[id, name]]);
  expect(plan(file)).toMatchObject([{ outcome: 'same' }]);
});

test('someone who is paired keeps their check-in, though both their name and their email changed', () => {
  const { load, plan, rows, shoot } = loaded('crew', 'Name,Email\nJon Smith,jon@example.test');
  const [file, [{ id }]] = ['Name,Email\nJohn Smith,john@example.test', rows()];
  shoot.act('booking.checkIn', { id });
  load(file, { pairs: { [plan(file)[0].likely.pair]: true } });
  expect(shoot.person('John Smith')).toMatchObject({ id, checkedInAt: expect.any(String) });
});

test('a name with the surname first is the same person, or a likely pair if all else differs', () => {
  const { plan, rows } = loaded('crew', 'Name,Role,Email\n"Moss, Ida",DP,ida@example.test');
  expect(rows()).toMatchObject([{ personName: 'Moss, Ida' }]);
  expect(plan('Name,Role\nIda Moss,Camera')[0].known).toEqual(rows()[0]);
  expect(plan('Name,Role,Email\nIda Moss,Camera,moss@example.test')[0].likely?.known).toEqual(rows()[0]);
});

test('a guardian who is listed with the surname first still gives their phone', () => {
  const { rows } = loaded('crew', 'Name,Phone,Age,Guardian\n"Lund, Ann",555 0101,,\n"Lund, Mia",,9,Ann Lund');
  expect(rows()[1].guardianPhone).toBe('555 0101');
});

test('the next of some numbered rows is no likely pair', () => {
  expect(loaded('crew', 'Name,Role\nPasser-by 1,Extra').plan('Name,Role\nPasser-by 2,Extra')[0].likely).toBeUndefined();
});

test('a block that starts at the crew call is not taken for it', () => {
  expect(loaded('schedule', 'Start,Title\n09:00,Crew call').plan('Start,Title\n09:00,Vows')[0].likely).toBeUndefined();
});

test('a row that the file lacks stays unless it is to go, and the others keep the file’s times', () => {
  const { load, plan, rows, sheet } = loaded(
    'schedule',
    'Start,Minutes,Title\n09:00,60,Barn\n10:00,60,Lane\n11:00,60,Pier',
  );
  const file = 'Start,Minutes,Title\n09:00,60,Barn\n11:00,60,Pier';
  const missing = missingRows(sheet(), plan(file));
  expect(missing.map(rowName)).toEqual(['Lane']);
  load(file);
  expect(rows()).toHaveLength(3);
  load(file, { removed: [missing[0].id] });
  expect(rows().map(({ plannedStart }) => plannedStart)).toEqual(['09:00', '11:00']);
});

test('a scene that is put into a script renumbers the later ones, and renames none', () => {
  const script = (...sets) => sets.map((set, index) => `EXT. ${set} - DAY #${index + 1}#\n\nWind.\n`).join('\n');
  const { load, rows } = loaded('schedule', script('CAFE', 'BEACH', 'PIER'));
  const [, beach, pier] = rows();
  load(script('CAFE', 'STREET', 'BEACH', 'PIER'));
  expect(rows().map(rowName)).toEqual(['1 · CAFE', '3 · BEACH', '4 · PIER', '2 · STREET']);
  expect(rows().slice(1, 3)).toMatchObject([{ id: beach.id }, { id: pier.id }]);
});
