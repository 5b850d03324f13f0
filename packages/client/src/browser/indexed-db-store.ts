import { openDB } from 'idb';
import { NEWER_STORE, type Store } from '../store/store';

const SHELVES = 'shelves';
const FORMAT = 1;

// An array sorts after every string, so this spans all of one shelf's keys.
const wholeShelf = (shelf: string): IDBKeyRange => IDBKeyRange.bound([shelf], [shelf, []]);

export async function openIndexedDbStore(name: string): Promise<Store> {
  const database = await openDB(name, FORMAT, {
    upgrade: (upgrading) => void upgrading.createObjectStore(SHELVES),
  }).catch((error: Error) => {
    throw error.name === 'VersionError' ? new Error(NEWER_STORE) : error;
  });
  return {
    async transact(work) {
      const transaction = database.transaction(SHELVES, 'readwrite', { durability: 'strict' });
      const { store, done } = transaction;
      // Requests run in order, so a write is not waited for until the end. That saves a tap a round trip.
      const writes: Promise<unknown>[] = [];
      async function write(request: Promise<unknown>): Promise<void> {
        writes.push(request);
        request.catch(() => undefined);
      }
      const working = work({
        get: (shelf, key) => store.get([shelf, key]),
        list: (shelf) => store.getAll(wholeShelf(shelf)),
        put: async (shelf, key, value) => write(store.put(value, [shelf, key])),
        delete: async (shelf, key) => write(store.delete([shelf, key])),
        clear: async (shelf) => write(store.delete(wholeShelf(shelf))),
      })
        .then(async (result) => {
          transaction.commit();
          await Promise.all(writes);
          return result;
        })
        .catch((error: unknown) => {
          if (!transaction.error) transaction.abort();
          throw error;
        });
      const [result] = await Promise.all([working, done]);
      return result;
    },
    close: async () => database.close(),
  };
}
