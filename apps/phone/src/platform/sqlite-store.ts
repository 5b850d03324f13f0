import type { Shelves, Store } from '@shootday/client';
import { openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';

const FORMAT = 1;

export async function openSqliteStore(name: string): Promise<Store> {
  const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
  const stored = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (stored && stored.user_version > FORMAT) throw new Error('It was written by a newer Shootday. Update the app.');
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS shelves (shelf TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (shelf, key));
    PRAGMA user_version = ${FORMAT};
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
