import { type IDBPDatabase, openDB } from 'idb';
import { NEWER_STORE, type Store, type StoreTransaction } from '../store/store';

const OBJECT_STORE = 'shelves';
const FORMAT = 1;

// An array sorts after every string, so this spans all of one bucket's keys.
const wholeBucket = (bucket: string): IDBKeyRange => IDBKeyRange.bound([bucket], [bucket, []]);

// iOS ends the process behind IndexedDB while a page is in the background. These are what the page then gets.
const CONNECTION_LOST = ['UnknownError', 'InvalidStateError', 'AbortError'];

const uncommitted = new Set<{ abort(): void }>();

/** Each runs again from its start, as after a lost connection. */
export function abortUncommitted(): void {
  for (const transaction of uncommitted) transaction.abort();
  uncommitted.clear();
}

function connect(name: string): Promise<IDBPDatabase> {
  return openDB(name, FORMAT, { upgrade: (upgrading) => void upgrading.createObjectStore(OBJECT_STORE) }).catch(
    (error: Error) => {
      throw error.name === 'VersionError' ? new Error(NEWER_STORE) : error;
    },
  );
}

async function transact<T>(connection: Promise<IDBPDatabase>, work: (tx: StoreTransaction) => Promise<T>): Promise<T> {
  const transaction = (await connection).transaction(OBJECT_STORE, 'readwrite', { durability: 'strict' });
  const { store, done } = transaction;
  uncommitted.add(transaction);
  // Requests run in order, so a write is not waited for until the end. That saves a tap a round trip.
  const writes: Promise<unknown>[] = [];
  async function write(request: Promise<unknown>): Promise<void> {
    writes.push(request);
    request.catch(() => undefined);
  }
  const working = work({
    get: (bucket, key) => store.get([bucket, key]),
    list: (bucket) => store.getAll(wholeBucket(bucket)),
    put: async (bucket, key, value) => write(store.put(value, [bucket, key])),
    delete: async (bucket, key) => write(store.delete([bucket, key])),
    clear: async (bucket) => write(store.delete(wholeBucket(bucket))),
  })
    .catch(async (error: unknown) => {
      // If it was aborted from outside, that is the cause to report.
      if (!uncommitted.delete(transaction)) await done;
      if (!transaction.error) transaction.abort();
      throw error;
    })
    .then(async (result) => {
      uncommitted.delete(transaction);
      transaction.commit();
      await Promise.all(writes);
      return result;
    });
  const [result] = await Promise.all([working, done]);
  return result;
}

export async function openIndexedDbStore(name: string): Promise<Store> {
  let connection = connect(name);
  let closed = false;
  await connection;
  const disconnect = (): Promise<void> =>
    connection.then(
      (database) => database.close(),
      () => undefined,
    );
  return {
    transact(work) {
      const used = connection;
      return transact(used, work).catch((error: Error) => {
        if (closed || !CONNECTION_LOST.includes(error.name)) throw error;
        if (connection === used) connection = disconnect().then(() => connect(name));
        return transact(connection, work);
      });
    },
    close() {
      closed = true;
      return disconnect();
    },
  };
}
