import { randomUUID } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { count, DAY, messageOf, SECOND, ServerInfo, SHIPPED_ZONE_TABLE, toMs } from '@shootday/core';
import { countPausedMail, DeliveryFailure, smtpMailer, withMailbox } from '@shootday/server';
import { requireRoom } from './backup/back-up';
import { BACKUP_FAILURE, lastBackupAt } from './backup/own-backups';
import type { DataOptions } from './data-folder';
import { type Installation, withInstallation } from './installation';
import { anyServerRuns } from './running-servers';
import { refuseUnsafeStart } from './safe-start';
import { smsProvider } from './sms';

const MIN_FREE_GB = 1;
const MAX_ZONE_TABLE_DAYS = 365;

/** Each says what it found, or throws what is wrong. */
const CHECKS: Record<string, (installation: Installation) => Promise<string>> = {
  async Settings(installation) {
    await refuseUnsafeStart(installation);
    return `Data is in ${installation.folder.root}`;
  },

  async Database({ database }) {
    const { version } = await database.db.admin().buildInfo();
    const found = `MongoDB ${version}, with ${count(await database.counters.countDocuments(), 'workspace')}`;
    return (await anyServerRuns(database)) ? found : `${found}. No server is using it.`;
  },

  async Disk({ folder, storage }) {
    const key = `doctor/${randomUUID()}`;
    await storage.create(key, Buffer.from('check'));
    await storage.remove(key);
    const { bavail, bsize } = await statfs(folder.path('files'));
    const free = (bavail * bsize) / 1e9;
    if (free < MIN_FREE_GB) throw new Error(`Only ${free.toFixed(1)} GB is free.`);
    return `Writable, with ${Math.floor(free)} GB free`;
  },

  async Mail({ settings: { SMTP_URL, MAIL_FROM = '' } }) {
    if (!SMTP_URL) return 'It goes to the local inbox alone. Set SMTP_URL to send it.';
    const mailer = smtpMailer({ url: SMTP_URL, from: MAIL_FROM }, import.meta.dirname);
    await mailer.verify().finally(mailer.close);
    return `${new URL(SMTP_URL).host} accepts the connection`;
  },

  async Bounces({ settings: { IMAP_URL } }) {
    if (!IMAP_URL) return 'A late bounce goes unseen. Set IMAP_URL to read them.';
    return withMailbox(IMAP_URL, async (_, { path }) => `${path} on ${new URL(IMAP_URL).host} can be read`);
  },

  async Texts({ settings }) {
    return (
      smsProvider(settings)?.verify?.() ?? 'Members send them from their own phones. Set SMS_URL for the server to.'
    );
  },

  async Push({ settings, database }) {
    const registered = `${count(await database.pushDevices.countDocuments(), 'device')} registered`;
    const heldUp = await database.jobs.distinct('lane', {
      lane: { $in: ['web push', 'expo push'] },
      attempts: { $gt: 3 },
    });
    if (heldUp.length > 0)
      throw new Error(`${registered}, but ${heldUp.join(' and ')} keeps failing. The server’s log says why.`);
    return settings.PUBLIC_URL?.startsWith('https:')
      ? registered
      : `${registered}. Phones’ browsers need an https:// PUBLIC_URL.`;
  },

  async Jobs({ database }) {
    const paused = await countPausedMail(database);
    const stuck = await database.jobs.distinct('kind', { attempts: { $gt: 5 } });
    if (paused > 0)
      throw new Error(
        `A restore paused ${count(paused, 'mail')}. Run “shootday mail send” or “shootday mail discard”.`,
      );
    if (stuck.length > 0)
      throw new Error(`These keep failing, and are still being tried: ${stuck.join(', ')}. The server’s log says why.`);
    return `${await database.jobs.countDocuments()} waiting`;
  },

  async Address({ settings, folder, database }) {
    const url = settings.PUBLIC_URL ?? folder.read('public-url');
    if (!url || !(await anyServerRuns(database))) return 'Not tried, because the server is not running';
    const reply = await fetch(`${url}/health`, { signal: AbortSignal.timeout(10 * SECOND) }).catch((error) => {
      throw new Error(`${url} cannot be reached from here (${messageOf(error.cause ?? error)}).`);
    });
    if (!ServerInfo.safeParse(await reply.json().catch(() => undefined)).success)
      throw new Error(`${url} answers ${reply.status}, but not as Shootday.`);
    return `${url} answers`;
  },

  async Backups(installation) {
    const { settings, folder } = installation;
    if (settings.MONGODB_URL) return 'They are yours to schedule, with “shootday backup”';
    const [failure, last] = [folder.read(BACKUP_FAILURE), await lastBackupAt(folder)];
    if (failure !== undefined) throw new Error(`The last one failed. ${failure}`);
    await requireRoom(installation, folder.path('backups'));
    return last
      ? `The last one was made ${new Date(last).toLocaleString()}`
      : 'The first is made once the server has run for a minute';
  },

  async Zones() {
    const { version, madeOn } = SHIPPED_ZONE_TABLE;
    const days = Math.floor((Date.now() - toMs(madeOn)) / DAY);
    const found = `The time zone table is ${version}, ${count(days, 'day')} old`;
    if (days > MAX_ZONE_TABLE_DAYS) throw new Error(`${found}. Some clocks have changed since, so upgrade Shootday.`);
    return found;
  },
};

function print(mark: 'ok' | 'FAIL', name: string, finding: string): void {
  if (mark === 'FAIL') process.exitCode = 1;
  console.log(`${mark.padEnd(4)}  ${name.padEnd(9)} ${finding}`);
}

export function doctor(options: DataOptions): Promise<void> {
  return withInstallation(options, async (installation) => {
    for (const [name, check] of Object.entries(CHECKS)) {
      await check(installation).then(
        (found) => print('ok', name, found),
        (error) => print('FAIL', name, error instanceof DeliveryFailure ? error.reason : messageOf(error)),
      );
    }
  }).catch((error) => {
    print('FAIL', 'Opening', messageOf(error));
    process.exit();
  });
}
