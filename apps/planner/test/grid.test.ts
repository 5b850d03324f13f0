import { randomUUID as newId } from 'node:crypto';
import { contactSheet, daySheet, readEdits } from '@shootday/formats';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';
import { driveGrid } from './drive-grid';

/** A grid on a real sheet, with the cursor in its blank row. */
function open(kind, fields, plan = {}) {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(plan);
  const sheet = () =>
    kind === 'contacts' ? contactSheet(rehearsal.workspace) : daySheet(kind, shoot.day, rehearsal.workspace);
  const props = {};
  const grid = driveGrid(() => ({
    columns: fields.map((key) => ({ key, multiline: key === 'address' })),
    rowIds: sheet().rows.flatMap(({ id, type }) => (type === 'wrap' ? [] : id)),
    text: (id, { key }) => String(sheet().rows.find((row) => row.id === id)?.[key] ?? ''),
    adding: { newId },
    onEdit(cells) {
      const edits = readEdits(
        sheet(),
        cells.map((cell) => ({ ...cell, field: cell.column.key })),
      );
      shoot.act('batch', { actions: sheet().write(edits, { newId }) });
    },
    ...props,
  }));
  grid.press('Ctrl+ArrowDown');
  const lines = (...more) =>
    sheet().rows.map((row) =>
      [...fields, ...more]
        .map((field) => row[field])
        .join(' ')
        .trim(),
    );
  return { ...grid, shoot, props, lines, draft: () => grid.render().editing.draft };
}

test.each([
  ['locations', ['name', 'address']],
  ['contacts', ['personName', 'role']],
  ['shots', ['sceneLabel', 'label']],
])('three rows typed with Tab and Enter are three %s, wherever they are sorted to', (kind, fields) => {
  const grid = open(kind, fields, THREE_BLOCKS);
  const before = grid.lines();
  grid.type('Street\tx\nGarden\ty\nKitchen\tz\n');
  expect(grid.lines().sort()).toEqual([...before, 'Street x', 'Garden y', 'Kitchen z'].sort());
});

test('a schedule is typed as it is said: in any order, with bare afternoon times, a drive back and wrap', () => {
  const grid = open('schedule', ['plannedStart', 'sceneLabel']);
  grid.type('9:00\tKitchen\n12:00\tLunch\n8:00\tSetup\n1:00\tGarden\n5:30\tDrive back\n7:00\tWrap\n');
  expect(grid.lines('type')).toEqual([
    '08:00 Setup setup',
    '09:00 Kitchen scene',
    '12:00 Lunch lunch',
    '13:00 Garden scene',
    '17:30 Drive back travel',
    '19:00 Wrap wrap',
  ]);
});

test('a bare call or hard out falls in the working day, by day or by night', () => {
  const fields = ['personName', 'callTime', 'hardOut'];
  const day = open('crew', fields, { wrap: '18:00', blocks: [['09:00', 60, 'Kitchen']] });
  day.type('Ida\t6:00\t5:00\nJo\t1:30\t7:00\nKit\t01:30\t11:00\n');
  expect(day.lines()).toEqual(['Ida 06:00 17:00', 'Jo 13:30 19:00', 'Kit 01:30 11:00']);
  const night = open('crew', fields, { wrap: '23:59', blocks: [['18:00', 60, 'Street']] });
  night.type('Ida\t5:30\t1:00\n');
  expect(night.lines()).toEqual(['Ida 17:30 01:00']);
});

test('the second of two people in one cell is told, and replaces the first only with another Enter', () => {
  const grid = open('shots', ['description'], THREE_BLOCKS);
  const { id } = grid.shoot.shot('3A');
  grid.press('ArrowUp');
  grid.type('Mine');
  grid.shoot.act('shot.edit', { id, set: { description: 'Theirs' } }, { by: 'producer' });
  grid.type('\n\t!\n');
  expect(grid.draft()).toMatchObject({ text: 'Mine!', problem: expect.stringContaining('changed this to “Theirs”') });
  expect(grid.shoot.shot('3A').description).toBe('Theirs');
  grid.type('\n');
  expect(grid.shoot.shot('3A').description).toBe('Mine!');
});

test.each([
  ['removed', (grid) => grid.shoot.act('shot.remove', { id: grid.shoot.shot('2A').id })],
  ['locked', (grid) => Object.assign(grid.props, { readOnly: true, adding: undefined })],
])('text stays in its cell, with the reason, when its row is %s', (reason, interrupt) => {
  const grid = open('shots', ['description'], THREE_BLOCKS);
  grid.press('ArrowUp', 'ArrowUp');
  grid.type('Wi');
  interrupt(grid);
  grid.type('de\n');
  expect(grid.draft()).toMatchObject({ text: 'Wide', problem: expect.stringContaining(reason) });
  expect(grid.lines().join('')).toBe('');
});

test('rows pasted into an open cell are rows, and lines pasted into an open address are its text', () => {
  const grid = open('locations', ['name', 'address']);
  grid.press('Enter');
  expect(grid.render().editing.paste('Barn\t1 Lane\nMill\t2 Road\n')).toBe(true);
  expect(grid.lines()).toEqual(['Barn 1 Lane', 'Mill 2 Road']);
  grid.press('ArrowRight', 'Enter');
  expect(grid.render().editing.paste('1 Lane\nLeeds')).toBe(false);
});
