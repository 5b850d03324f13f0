import { ACTIONS, COLLECTIONS, deriveId, PROTOCOL } from '@shootday/core';
import { expect, test } from 'vitest';
import { z } from 'zod';

function fingerprint(schema) {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return deriveId(
    JSON.stringify(shape, (key, value) => (key === 'description' && typeof value === 'string' ? undefined : value)),
  ).slice(0, 8);
}

// Once a protocol is released, its file must not change: raise PROTOCOL, and `vitest -u` writes the next one.
test('records and actions have the shapes of their protocol', async () => {
  const lines = [
    ...Object.entries(COLLECTIONS).map(([name, { schema }]) => `${name} ${fingerprint(schema)}\n`),
    ...[...ACTIONS].map(([type, { args }]) => `${type} ${fingerprint(args)}\n`),
  ];
  await expect(lines.sort().join('')).toMatchFileSnapshot(`protocols/${PROTOCOL}.txt`);
});
