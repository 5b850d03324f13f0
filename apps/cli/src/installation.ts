import { messageOf } from '@shootday/core';
import { connectDatabase, type Database, diskStorage, Keys, SignIns, type Storage } from '@shootday/server';
import { keepBackup } from './backup/own-backups';
import { DataFolder, type DataOptions } from './data-folder';
import { reachMongod } from './mongod/managed-mongod';
import { readSettings, type Settings } from './settings';

export interface Installation {
  settings: Settings;
  folder: DataFolder;
  database: Database;
  storage: Storage;
  keys: Keys;
  signIns: SignIns;
}

/** Opens an installation's database, files and keys, whether or not its server is running. */
export async function withInstallation(
  options: DataOptions,
  work: (installation: Installation) => Promise<void>,
): Promise<void> {
  const settings = readSettings();
  const folder = new DataFolder(options);
  const storage = diskStorage(folder.path('files'));
  const keys = new Keys(folder.secret('server'));
  const managed = settings.MONGODB_URL ? undefined : await reachMongod(folder);
  const beforeUpgrade =
    managed && ((database: Database) => keepBackup({ database, folder, storage }, 'before-upgrade'));
  let database: Database | undefined;
  try {
    database = await connectDatabase(managed?.url ?? settings.MONGODB_URL ?? '', beforeUpgrade).catch((error) => {
      throw new Error(`The database could not be opened. ${messageOf(error)}`);
    });
    await work({
      settings,
      folder,
      database,
      storage,
      keys,
      signIns: new SignIns({ database, keys, clock: Date.now }),
    });
  } finally {
    await database?.client.close();
    await managed?.stop();
  }
}
