import 'fake-indexeddb/auto';
import { openIndexedDbStore } from '@shootday/client/browser';
import { forceCloseDatabase } from 'fake-indexeddb';
import { openDB } from 'idb';
import { expect, test, vi } from 'vitest';
import { abortUncommitted } from '../src/browser/indexed-db-store';
import { storeContract } from './store-contract';

storeContract({ test, expect }, openIndexedDbStore);

test('a store that a newer app wrote is refused, with what to do', async () => {
  (await openDB('from-the-future', 1000)).close();
  await expect(openIndexedDbStore('from-the-future')).rejects.toThrow('newer Shootday. Update the app.');
});

test('when the browser drops the connection, the next saves reconnect, and each is made once', async () => {
  const opened = vi.spyOn(indexedDB, 'open');
  const store = await openIndexedDbStore('dropped');
  const count = () =>
    store.transact(async (tx) => {
      const taps = ((await tx.get('a', 'taps')) ?? 0) + 1;
      await tx.put('a', 'taps', taps);
      return taps;
    });
  await count();
  forceCloseDatabase(opened.mock.results[0].value.result);
  expect(await Promise.all([count(), count()])).toEqual([2, 3]);

  // WebKit's words, in the middle of a transaction and then on the first try to reconnect.
  const lost = () => {
    throw new DOMException('Connection to Indexed Database server lost', 'UnknownError');
  };
  vi.spyOn(IDBObjectStore.prototype, 'put').mockImplementationOnce(lost);
  expect(await count()).toBe(4);
  forceCloseDatabase(opened.mock.results.at(-1).value.result);
  opened.mockImplementationOnce(lost);
  await expect(count()).rejects.toThrow('server lost');
  expect(await count()).toBe(5);
  vi.restoreAllMocks();

  await store.close();
  await expect(count()).rejects.toThrow();
});

test('a save that is under way as the page is left starts again, and is made once', async () => {
  const store = await openIndexedDbStore('left');
  let runs = 0;
  await store.transact(async (tx) => {
    await tx.put('a', `run ${++runs}`, runs);
    if (runs === 1) abortUncommitted();
    await tx.get('a', 'other');
  });
  expect(await store.transact((tx) => tx.list('a'))).toEqual([2]);
});
