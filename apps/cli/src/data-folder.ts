import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';

export const USER_FOLDERS = envPaths('shootday', { suffix: '' });

export interface DataOptions {
  data?: string;
  demo?: boolean;
  /** Makes new keys if they have been lost. */
  newKeys?: boolean;
}

/** The folder that holds an installation's database, files and keys. */
export class DataFolder {
  readonly root: string;

  constructor({ data, demo }: DataOptions) {
    // npm runs scripts from the package's folder, and says in INIT_CWD where the person was.
    this.root = data
      ? resolve(process.env.npm_lifecycle_event === 'start' ? (process.env.INIT_CWD ?? '') : '', data)
      : join(USER_FOLDERS.data, demo ? 'demo' : 'data');
    mkdirSync(this.path('keys'), { recursive: true, mode: 0o700 });
  }

  path(...parts: string[]): string {
    return join(this.root, ...parts);
  }

  read(name: string): string | undefined {
    return existsSync(this.path(name)) ? readFileSync(this.path(name), 'utf8').trim() : undefined;
  }

  write(name: string, text: string): string {
    writeFileSync(this.path(name), text, { mode: 0o600, flush: true });
    return text;
  }

  /** A random secret, made on first use. Of two processes that start together, the first to write wins. */
  secret(name: string): string {
    const path = this.path('keys', name);
    try {
      writeFileSync(path, randomBytes(32).toString('hex'), { flag: 'wx', mode: 0o600, flush: true });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    }
    const secret = this.read(join('keys', name));
    if (!secret)
      throw new Error(`${path} is empty. Put it back from a backup, or remove it and start with --new-keys.`);
    return secret;
  }
}
