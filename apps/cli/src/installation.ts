import { connectDatabase, type Database, Keys, SignIns } from '@shootday/server';
import { DataFolder, type DataOptions } from './data-folder';
import { reachMongod } from './mongod/managed-mongod';
import { readSettings, type Settings } from './settings';

export interface Installation {
  settings: Settings;
  folder: DataFolder;
  database: Database;
  keys: Keys;
  signIns: SignIns;
  close(): Promise<void>;
}

/** Opens an installation's database and keys, whether or not its server is running. */
export async function openInstallation(options: DataOptions): Promise<Installation> {
  const settings = readSettings();
  const folder = new DataFolder(options);
  const mongod = settings.MONGODB_URL
    ? { url: settings.MONGODB_URL, stop: async () => undefined }
    : await reachMongod(folder);
  const database = await connectDatabase(mongod.url);
  const keys = new Keys(folder.secret('server'));
  return {
    settings,
    folder,
    database,
    keys,
    signIns: new SignIns({ database, keys, clock: Date.now }),
    async close() {
      await database.client.close();
      await mongod.stop();
    },
  };
}

export async function withInstallation(
  options: DataOptions,
  work: (installation: Installation) => Promise<void>,
): Promise<void> {
  const installation = await openInstallation(options);
  try {
    await work(installation);
  } finally {
    await installation.close();
  }
}
