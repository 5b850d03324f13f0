import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { diskStorage } from '@shootday/server';
import { vi } from 'vitest';
import { expect, test } from '../support/server-test';

test('on a disk with no hard links a file is stored whole, and never overwritten', async ({
  folder,
  onTestFinished,
}) => {
  // What Linux answers on exFAT.
  const link = vi.spyOn(fs, 'link').mockRejectedValue(Object.assign(new Error('Not permitted'), { code: 'EPERM' }));
  syncBuiltinESMExports();
  onTestFinished(() => {
    link.mockRestore();
    syncBuiltinESMExports();
  });
  const storage = diskStorage(folder);
  const texts = ['one', 'two', 'three'];
  const stored = await Promise.all(texts.map((text) => storage.create('a/b', Buffer.from(text))));
  expect(texts.filter((_, index) => stored[index])).toEqual([String(await storage.read('a/b'))]);
  expect([link.mock.calls.length, await fs.readdir(`${folder}/a`)]).toEqual([3, ['b']]);
});
