import { setImmediate as settled } from 'node:timers/promises';
import { reordered, sortBy } from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { driveGrid } from './drive-grid';

const columns = ['name', 'role', 'note'].map((key) => ({ key, title: key, width: 100 }));
const holds = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 1014, numRuns: 300 });

/** Records that a colleague changes at once, and the typist only when their saves come through. */
function sharedList(sortsItself) {
  let made = 0;
  const newId = () => `row ${made++}`;
  const saves = [];
  const list = { rows: ['d', 'h', 'm', 't'].map((name) => ({ id: newId(), name })), touched: [] };
  const find = (id) => list.rows.find((row) => row.id === id);
  function change(work) {
    list.rows = work() ?? list.rows;
    if (sortsItself) list.rows = sortBy(list.rows, ({ name = '' }) => name);
    list.grid.render();
  }
  function later(ids, work) {
    list.touched.push(...ids);
    return new Promise((saved) => saves.push(() => saved(change(work))));
  }
  function write({ rowId: id, column, text }) {
    if (!find(id) && !list.removed.has(id)) list.rows.push({ id });
    if (find(id)) find(id)[column.key] = text;
  }
  function remove(ids) {
    for (const id of ids) list.removed.add(id);
    return list.rows.filter(({ id }) => !ids.includes(id));
  }
  list.removed = new Set();
  list.grid = driveGrid(() => ({
    columns,
    rowIds: list.rows.map(({ id }) => id),
    text: (id, { key }) => find(id)?.[key] ?? '',
    adding: { newId },
    onEdit: (edits) =>
      later(
        edits.map(({ rowId }) => rowId),
        () => edits.forEach(write),
      ),
    onRemove: (ids) => later(ids, () => remove(ids)),
    onMove: (ids, beforeId) => later(ids, () => reordered(list.rows, ids, beforeId)),
    onInsert: (id, beforeId) => later([], () => reordered([...list.rows, { id }], [id], beforeId)),
  }));
  list.happen = async ([event, place]) => {
    const at = place % (list.rows.length || 1);
    if (event === 'insert') change(() => list.rows.toSpliced(at, 0, { id: newId(), name: 'k' }));
    if (event === 'sort') change(() => [...list.rows.slice(at), ...list.rows.slice(0, at)].reverse());
    if (event === 'remove') change(() => remove([list.rows[at]?.id]));
    if (event === 'save') for (const save of saves.splice(0, 1 + place)) save();
    await settled();
    list.grid.render();
  };
  return list;
}

const eventsOf = (...kinds) => fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(6)), { maxLength: 2 });
const KEYS = `a x z Tab Tab Enter Enter Shift+Tab Shift+Enter Escape F2 Delete ArrowUp ArrowDown ArrowLeft ArrowRight
  Shift+ArrowUp Shift+ArrowDown Alt+ArrowUp Alt+ArrowDown Ctrl+a Ctrl+d Ctrl+Enter Ctrl+Delete`.split(/\s+/);

test('whatever a colleague does between two keys, a key changes only records that the last one left selected', () =>
  holds(
    fc.boolean(),
    fc.array(fc.tuple(eventsOf('insert', 'sort', 'remove', 'save', 'save'), fc.constantFrom(...KEYS)), {
      minLength: 20,
      maxLength: 60,
    }),
    async (sortsItself, turns) => {
      const list = sharedList(sortsItself);
      for (const [events, key] of turns) {
        const { cursor, editing } = list.grid.render();
        for (const event of events) await list.happen(event);
        expect(list.grid.render().editing.draft?.text).toBe(editing.draft?.text);
        list.grid.press(key);
        const aimedAt = [...cursor.range.rowIds].filter((id) => !list.removed.has(id));
        expect(aimedAt).toEqual(expect.arrayContaining(list.touched.splice(0)));
      }
    },
  ));

test('rows typed without looking each become one new record, and change no other', () => {
  const cell = fc.tuple(fc.constantFrom(...'aejpz'), eventsOf('insert', 'sort', 'save'));
  const row = fc.tuple(fc.array(cell, { minLength: 1, maxLength: 3 }), fc.constantFrom('\t', '\n'));
  return holds(fc.boolean(), fc.array(row, { minLength: 3 }), async (sortsItself, rows) => {
    const list = sharedList(sortsItself);
    list.grid.press('Ctrl+ArrowDown');
    for (const [cells, ending] of rows) {
      for (const [index, [letter, events]] of cells.entries()) {
        list.grid.type(letter + (index < cells.length - 1 ? '\t' : index === 2 ? ending : '\n'));
        for (const event of events) await list.happen(event);
      }
    }
    await list.happen(['save', 99]);
    const saved = list.rows.map((each) => columns.map(({ key }) => each[key]).join('')).filter((text) => text !== 'k');
    const typed = rows.map(([cells]) => cells.map(([letter]) => letter).join(''));
    expect(saved.sort()).toEqual([...'dhmt', ...typed].sort());
  });
});
