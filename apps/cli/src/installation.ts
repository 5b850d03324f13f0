import { messageOf } from '@shootday/core';
import { connectDatabase, diskStorage, Keys, SignIns, type Storage, type WholeDatabase } from '@shootday/server';
import { SERVER_KEY } from './backup/archive';
import { keepBackup } from './backup/own-backups';
import { DataFolder, type DataOptions } from './data-folder';
import { lockFolder, serverIn } from './folder-lock';
import { LostKeys } from './lost-keys';
import { reachMongod } from './mongod/managed-mongod';
import { readSettings, type Settings } from './settings';

export interface Installation {
  settings: Settings;
  folder: DataFolder;
  database: WholeDatabase;
  storage: Storage;
  keys: Keys;
  signIns: SignIns;
}

/** Opens an installation's database, files and keys, whether or not its server is running. */
export async function withInstallation(
  options: DataOptions & { asServer?: boolean },
  work: (installation: Installation) => Promise<void>,
): Promise<void> {
  const settings = readSettings();
  const folder = new DataFolder(options);
  const storage = diskStorage(folder.path('files'));
  const lock = settings.MONGODB_URL ? undefined : await lockFolder(folder);
  if (lock?.server && options.asServer)
    throw new Error(
      `Another Shootday server (process ${lock.server}) is already using ${folder.root}. Stop it, or choose another folder with --data.`,
    );
  const managed = settings.MONGODB_URL ? undefined : await reachMongod(folder, import.meta.dirname, options.newKeys);
  async function beforeUpgrade(database: WholeDatabase): Promise<void> {
    if (await serverIn(folder)) throw new Error('An older Shootday is still using it. Stop that, and start this one.');
    if (managed) await keepBackup({ database, folder, storage }, 'before-upgrade');
  }
  let database: WholeDatabase | undefined;
  try {
    database = await connectDatabase(managed?.url ?? settings.MONGODB_URL ?? '', beforeUpgrade).catch((error) => {
      throw new Error(`The database could not be opened. ${messageOf(error)}`);
    });
    if (!options.newKeys && folder.read(SERVER_KEY) === undefined && (await database.counters.findOne()))
      throw new LostKeys(folder);
    const keys = new Keys(folder.secret('server'));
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
    lock?.release();
  }
}
