/** Where signatures, photos and PDFs are kept. A key is a path of letters, digits, dashes and dots that starts with its workspace. */
export interface Storage {
  /** Stores a file. It never overwrites: it returns false if the key is taken. */
  create(key: string, bytes: Uint8Array): Promise<boolean>;
  read(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
  /** The files in a folder, each with when `create` was last called for it. */
  list(folder: string): AsyncIterable<{ key: string; storedAt: number }>;
}
