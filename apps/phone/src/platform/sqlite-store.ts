import { NEWER_STORE, type Store, type StoreTransaction } from '@shootday/client';
import { openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';
import { SQLITE_FORMAT, SQLITE_SCHEMA } from './sqlite-schema';

export async function openSqliteStore(name: string): Promise<Store> {
  const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
  const stored = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (stored && stored.user_version > SQLITE_FORMAT) throw new Error(NEWER_STORE);
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    ${SQLITE_SCHEMA}
  `);

  async function read<T>(where: string, ...params: string[]): Promise<T[]> {
    const rows = await database.getAllAsync<{ value: string }>(
      `SELECT value FROM shelves WHERE ${where} ORDER BY key`,
      params,
    );
    return rows.map(({ value }) => JSON.parse(value));
  }
  async function write(sql: string, ...params: string[]): Promise<void> {
    await database.runAsync(sql, params);
  }
  const tx: StoreTransaction = {
    get: async <T>(bucket: string, key: string) => (await read<T>('shelf = ? AND key = ?', bucket, key))[0],
    list: (bucket) => read('shelf = ?', bucket),
    put: (bucket, key, value) =>
      write('INSERT OR REPLACE INTO shelves VALUES (?, ?, ?)', bucket, key, JSON.stringify(value)),
    delete: (bucket, key) => write('DELETE FROM shelves WHERE shelf = ? AND key = ?', bucket, key),
    clear: (bucket) => write('DELETE FROM shelves WHERE shelf = ?', bucket),
  };

  // `withTransactionAsync` lets other queries in, so transactions take turns.
  const inTurn = pLimit(1);
  return {
    transact: <T>(work: (tx: StoreTransaction) => Promise<T>) =>
      inTurn(async () => {
        let result: T | undefined;
        await database.withTransactionAsync(async () => {
          result = await work(tx);
        });
        return result as T;
      }),
    close: () => inTurn(() => database.closeAsync()),
  };
}
