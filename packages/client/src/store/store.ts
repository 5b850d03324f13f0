/** JSON values on named shelves. */
export interface Shelves {
  get<T>(shelf: string, key: string): Promise<T | undefined>;
  /** In the order of their keys. */
  list<T>(shelf: string): Promise<T[]>;
  put(shelf: string, key: string, value: unknown): Promise<void>;
  delete(shelf: string, key: string): Promise<void>;
  clear(shelf: string): Promise<void>;
}

/** One person's disk on one device: SQLite on a phone, IndexedDB in a browser. */
export interface Store {
  /** Runs alone, and is on disk whole or not at all. `work` may wait on nothing but the shelves. */
  transact<T>(work: (shelves: Shelves) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export const NEWER_STORE = 'It was written by a newer Shootday. Update the app.';

/** A key that sorts as its number does. */
export function numberKey(number: number): string {
  return String(number).padStart(12, '0');
}
