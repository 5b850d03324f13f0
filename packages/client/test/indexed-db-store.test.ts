import 'fake-indexeddb/auto';
import { openIndexedDbStore } from '@shootday/client/browser';
import { openDB } from 'idb';
import { expect, test } from 'vitest';
import { storeContract } from './store-contract';

storeContract({ test, expect }, openIndexedDbStore);

test('a store that a newer app wrote is refused, with what to do', async () => {
  (await openDB('from-the-future', 1000)).close();
  await expect(openIndexedDbStore('from-the-future')).rejects.toThrow('newer Shootday. Update the app.');
});
