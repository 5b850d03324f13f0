import { sortBy, Table } from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const steps = fc.array(
  fc.record({
    table: fc.nat(),
    id: fc.noBias(fc.nat(150)),
    colour: fc.nat(2),
    what: fc.constantFrom(
      ...Array(40).fill('set'),
      ...Array(8).fill('remove'),
      ...Array(8).fill('forget'),
      'read',
      'copy',
    ),
  }),
  { minLength: 600, maxLength: 800 },
);

test('a table and its copies each behave as a list of their own', () => {
  const ordered = (records) => sortBy(records, ({ id }) => id);
  function compare({ table, model }) {
    const standing = ordered([...model.values()].filter((record) => record && !record.removed));
    expect([table.size, ordered(table.all()), ordered(table.where('colour', 1))]).toEqual([
      standing.length,
      standing,
      standing.filter(({ colour }) => colour === 1),
    ]);
    expect([...model.keys()].map((id) => table.getEvenRemoved(id))).toEqual([...model.values()]);
  }
  fc.assert(
    fc.property(steps, (script) => {
      const pairs = [{ table: new Table(), model: new Map() }];
      for (const { table: which, id: number, colour, what } of script) {
        const { table, model } = pairs[which % pairs.length];
        const id = String(number);
        if (what === 'read') compare({ table, model });
        else if (what === 'copy')
          pairs[Math.min(pairs.length, colour)] = { table: table.copy(), model: new Map(model) };
        else
          for (const each of [table, model])
            each.set(id, what === 'forget' ? undefined : { id, colour, removed: what === 'remove' || undefined });
      }
      for (const pair of pairs) compare(pair);
    }),
    { seed: 64, numRuns: 25 },
  );
});
