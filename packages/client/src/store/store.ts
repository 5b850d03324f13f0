/** JSON values on named buckets. */
export interface StoreTransaction {
  get<T>(bucket: string, key: string): Promise<T | undefined>;
  /** In the order of their keys. */
  list<T>(bucket: string): Promise<T[]>;
  put(bucket: string, key: string, value: unknown): Promise<void>;
  delete(bucket: string, key: string): Promise<void>;
  clear(bucket: string): Promise<void>;
}

/** One person's disk on one device: SQLite on a phone, IndexedDB in a browser. */
export interface Store {
  /** Runs alone, and is on disk whole or not at all. `work` may wait on nothing but the buckets. */
  transact<T>(work: (tx: StoreTransaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export const NEWER_STORE = 'It was written by a newer Shootday. Update the app.';

/** A key that sorts as its number does. */
export function numberKey(number: number): string {
  return String(number).padStart(12, '0');
}
