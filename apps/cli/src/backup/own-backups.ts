import { mkdir, readdir, realpath, rm, stat, writeFile } from 'node:fs/promises';
import { DAY, HOUR, keysOf, MINUTE, messageOf, toIso } from '@shootday/core';
import { NOT_REMOVED, repeat } from '@shootday/server';
import type { DataFolder } from '../data-folder';
import { backUp, type Source } from './back-up';
import { backUpInOwnProcess } from './in-own-process';

const KEPT = { daily: 7, hourly: 3, 'before-upgrade': 3, 'before-restore': 3 };
type Occasion = keyof typeof KEPT;

/** While this file is in the data folder, it says why the last backup failed. */
export const BACKUP_FAILURE = 'backup-failure';
const PAUSE_AFTER_FAILURE_MS = 30 * MINUTE;

/** The newest first. */
async function backupsOf(folder: DataFolder, occasion: Occasion, ending = '.tar.gz'): Promise<string[]> {
  await mkdir(folder.path('backups'), { recursive: true, mode: 0o700 });
  const names = (await readdir(folder.path('backups'))).filter(
    (name) => name.startsWith(occasion) && name.endsWith(ending),
  );
  return names
    .sort()
    .reverse()
    .map((name) => folder.path('backups', name));
}

/** Backs up into the data folder, and returns the path. */
export async function keepBackup(source: Source, occasion: Occasion, write = backUp): Promise<string> {
  const { folder } = source;
  for (const cutShort of await backupsOf(folder, occasion, '.partial')) await rm(cutShort);
  const path = folder.path('backups', `${occasion}-${new Date().toISOString().replaceAll(':', '-')}.tar.gz`);
  await write(source, path);
  return path;
}

/** Removes the oldest of each kind. `keepBackup` must not, since one of them may be about to be restored. */
export async function pruneBackups(folder: DataFolder, spared: string): Promise<void> {
  for (const occasion of keysOf(KEPT))
    for (const old of (await backupsOf(folder, occasion)).slice(KEPT[occasion]))
      if ((await realpath(old)) !== (await realpath(spared))) await rm(old);
}

/** When the newest of these kinds was made, or 0. */
export async function lastBackupAt(folder: DataFolder, occasions: Occasion[] = ['daily', 'hourly']): Promise<number> {
  const paths = await Promise.all(occasions.map((occasion) => backupsOf(folder, occasion)));
  return Math.max(0, ...(await Promise.all(paths.flat().map(async (path) => (await stat(path)).mtimeMs))));
}

async function occasionDue({ folder, database }: Source, now: number): Promise<Occasion | undefined> {
  if (!(await database.counters.findOne())) return undefined;
  if (now - (await lastBackupAt(folder, ['daily'])) > DAY - HOUR) return 'daily';
  if (now - (await lastBackupAt(folder)) < HOUR) return undefined;
  // No device can send back what a guest signed. A day that nobody locked stops counting a day after its wrap.
  const live = { status: 'live', ...NOT_REMOVED, wrapTime: { $gt: toIso(now - DAY) } };
  return (await database.records('shoots').findOne(live)) ? 'hourly' : undefined;
}

/** Makes a backup whenever it is called and one is due, except soon after a failure. */
export function backupSchedule(
  source: Source,
  onFailure: (error: unknown) => void,
  write = backUp,
): (now: number) => Promise<void> {
  let pausedUntil = 0;
  return async (now) => {
    if (now < pausedUntil) return;
    try {
      const occasion = await occasionDue(source, now);
      if (occasion) await pruneBackups(source.folder, await keepBackup(source, occasion, write));
      await rm(source.folder.path(BACKUP_FAILURE), { force: true });
    } catch (error) {
      pausedUntil = now + PAUSE_AFTER_FAILURE_MS;
      onFailure(error);
      await writeFile(source.folder.path(BACKUP_FAILURE), messageOf(error)).catch(onFailure);
    }
  };
}

/** It looks each minute, since a laptop is not on at any set hour. The returned function stops it. */
export function keepBackingUp(source: Source, onFailure: (error: unknown) => void): () => Promise<void> {
  const backUpIfDue = backupSchedule(source, onFailure, backUpInOwnProcess);
  return repeat(() => backUpIfDue(Date.now()).then(() => MINUTE), onFailure, MINUTE);
}
