import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { DAY, HOUR, MINUTE } from '@shootday/core';
import type { DataFolder } from '../data-folder';
import { backUp, type Source } from './back-up';

const KEPT = { daily: 7, 'before-upgrade': 3, 'before-restore': 3 };
type Occasion = keyof typeof KEPT;

/** The newest first. */
async function backupsOf(folder: DataFolder, occasion: Occasion): Promise<string[]> {
  await mkdir(folder.path('backups'), { recursive: true, mode: 0o700 });
  const names = (await readdir(folder.path('backups'))).filter(
    (name) => name.startsWith(occasion) && name.endsWith('.tar.gz'),
  );
  return names
    .sort()
    .reverse()
    .map((name) => folder.path('backups', name));
}

/** Backs up into the data folder, and removes the oldest of its kind. Returns the new one's path. */
export async function keepBackup(source: Source, occasion: Occasion): Promise<string> {
  const older = await backupsOf(source.folder, occasion);
  const path = source.folder.path('backups', `${occasion}-${new Date().toISOString().replaceAll(':', '-')}.tar.gz`);
  await backUp(source, path);
  await Promise.all(older.slice(KEPT[occasion] - 1).map((old) => rm(old)));
  return path;
}

export async function lastDailyBackup(folder: DataFolder): Promise<Date | undefined> {
  const [latest] = await backupsOf(folder, 'daily');
  return latest ? (await stat(latest)).mtime : undefined;
}

export async function backUpIfDue(source: Source): Promise<void> {
  if (Date.now() - Number((await lastDailyBackup(source.folder)) ?? 0) > DAY - HOUR) await keepBackup(source, 'daily');
}

/** It looks each minute, since a laptop is not on at any set hour. The returned function stops it. */
export function backUpDaily(source: Source, onFailure: (error: unknown) => void): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= backUpIfDue(source)
      .catch(onFailure)
      .finally(() => {
        running = undefined;
      });
  }, MINUTE);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
