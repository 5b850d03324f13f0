import { randomUUID } from 'node:crypto';
import { existsSync, renameSync } from 'node:fs';
import { link, mkdir, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Storage } from './storage';
import { isStorageKey } from './storage-key';

function unless<T>(code: string, value: T): (error: NodeJS.ErrnoException) => T {
  return (error) => {
    if (error.code !== code) throw error;
    return value;
  };
}

/** For exFAT and network shares, which have no hard links. It is synchronous so that no other request comes between. */
function renameUnlessTaken(from: string, to: string): boolean {
  if (existsSync(to)) return false;
  renameSync(from, to);
  return true;
}

export function diskStorage(directory: string): Storage {
  function pathOf(key: string): string {
    if (!isStorageKey(key)) throw new Error('A storage key is malformed.');
    return join(directory, key);
  }

  return {
    async create(key, bytes) {
      const path = pathOf(key);
      const partial = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, bytes, { flush: true, mode: 0o600 });
        // Unlike a rename, a link fails where the name exists. Either way, no reader sees half a file.
        const isNew = await link(partial, path).then(
          () => true,
          () => renameUnlessTaken(partial, path),
        );
        if (!isNew) await utimes(path, new Date(), new Date());
        return isNew;
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: async (key) => readFile(pathOf(key)).catch(unless('ENOENT', undefined)),
    remove: async (key) => rm(pathOf(key), { force: true }),
    async *list(folder) {
      for (const name of await readdir(pathOf(folder)).catch(unless('ENOENT', []))) {
        const found = await stat(join(pathOf(folder), name)).catch(unless('ENOENT', undefined));
        if (found) yield { key: `${folder}/${name}`, storedAt: found.mtimeMs };
      }
    },
  };
}
