import { existsSync } from 'node:fs';
import { count } from '@shootday/core';
import { decidePausedMail, retryMail } from '@shootday/server';
import type { DataOptions } from '../data-folder';
import { withInstallation } from '../installation';
import { anyServerRuns } from '../running-servers';
import { backUp } from './back-up';
import { keepBackup, pruneBackups } from './own-backups';
import { checkBackup, RESTORE_UNDER_WAY, restore } from './restore';
import { whoCanSignIn } from './restored-members';
import { askAtTerminal } from './review-members';

const AFTERWARDS = `Everyone must sign in again. Their devices then send back what they did since.
Mail that may already have gone out is paused: “shootday mail send” sends it, and “shootday mail discard” marks it failed.`;
const CHECK_MEMBERS = `These people can sign in. Someone who was removed since the backup, or given a lesser role, may be among them.
If so, an owner must sign in first and put that right in the planner, under Members. Until then, keep others from
reaching the server: start it without --lan, or with its proxy stopped.`;

export function backupCommand(path: string, options: DataOptions): Promise<void> {
  if (existsSync(path)) throw new Error(`${path} is already there. Choose another name.`);
  return withInstallation(options, async (installation) => {
    if (!(await installation.database.counters.findOne()))
      throw new Error(`${installation.folder.root} has no workspace to back up. Name the right folder with --data.`);
    await backUp(installation, path);
    console.log(`Backed up to ${path}. It holds personal details and the server’s key, so keep it safe.`);
  });
}

export async function restoreCommand(
  path: string,
  options: DataOptions & { replace?: boolean; yes?: boolean },
): Promise<void> {
  const { madeAt } = await checkBackup(path);
  await withInstallation({ ...options, newKeys: true }, async (installation) => {
    const { database, folder } = installation;
    if (await anyServerRuns(database))
      throw new Error('A Shootday server is using this database. Stop it, then restore.');
    if (!folder.read(RESTORE_UNDER_WAY) && (await database.counters.findOne())) {
      if (!options.replace)
        throw new Error(
          'This installation already holds a workspace. Add --replace to overwrite it, or restore into another folder with --data.',
        );
      console.log(`What was here is kept in ${await keepBackup(installation, 'before-restore')}`);
    }
    const ask = process.stdin.isTTY && !options.yes ? askAtTerminal : undefined;
    await restore(installation, path, ask);
    await pruneBackups(folder, path);
    console.log(`Restored the backup of ${madeAt}.\n${AFTERWARDS}`);
    if (!ask) console.log([CHECK_MEMBERS, ...(await whoCanSignIn(database)).map(({ label }) => label)].join('\n  '));
  });
}

export function mailCommand(verdict: 'send' | 'discard' | 'retry', options: DataOptions): Promise<void> {
  return withInstallation(options, async ({ database }) => {
    if (verdict === 'retry')
      return console.log(`${count(await retryMail(database), 'waiting mail')} will be tried now.`);
    console.log(
      `${count(await decidePausedMail(database, verdict), 'paused mail')} will be ${verdict === 'send' ? 'sent' : 'marked failed'}.`,
    );
  });
}
