import { NEWER_STORE, type Shelves, type Store } from '@shootday/client';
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
  const shelves: Shelves = {
    get: async <T>(shelf: string, key: string) => (await read<T>('shelf = ? AND key = ?', shelf, key))[0],
    list: (shelf) => read('shelf = ?', shelf),
    put: (shelf, key, value) =>
      write('INSERT OR REPLACE INTO shelves VALUES (?, ?, ?)', shelf, key, JSON.stringify(value)),
    delete: (shelf, key) => write('DELETE FROM shelves WHERE shelf = ? AND key = ?', shelf, key),
    clear: (shelf) => write('DELETE FROM shelves WHERE shelf = ?', shelf),
  };

  // `withTransactionAsync` lets other queries in, so transactions take turns.
  const inTurn = pLimit(1);
  return {
    transact: <T>(work: (shelves: Shelves) => Promise<T>) =>
      inTurn(async () => {
        let result: T | undefined;
        await database.withTransactionAsync(async () => {
          result = await work(shelves);
        });
        return result as T;
      }),
    close: () => inTurn(() => database.closeAsync()),
  };
}
