import {
  type Alert,
  ANNOUNCEMENT_FRESH_MS,
  alertsOf,
  asDay,
  clockIn,
  type DeliveryKind,
  HOUR,
  jobOf,
  type Member,
  MINUTE,
  maySee,
  type Notice,
  noticeAsReadBy,
  noticeKey,
  noticeMessage,
  type PhoneMessage,
  type PushTarget,
  pushNoticesJob,
  SECOND,
  STAFF,
  toMs,
  urgently,
} from '@shootday/core';
import type { PushDeviceDocument } from '../database/database';
import { NOT_REMOVED } from '../database/database';
import { handleDelivery } from '../deliveries/handle-delivery';
import { type DeliveryOutcome, handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import { nextDayOf } from '../shoots/next-day';
import type { WorkspaceLog } from '../sync/workspace-log';
import { claim, claimId, release } from './claims';
import { devicesOf, findDevice } from './devices';
import type { Push } from './push-services';

type About = { noticeId: string } | { shootId: string };

/** It holds only ids. The words are read when it goes, so that they are still true, and still the member's to read. */
type PushJob = About & { deviceId: string; key: string };

const webPushJob: DeliveryKind<PushJob, 'web push'> = { name: 'push.web', lane: 'web push' };
const expoPushJob: DeliveryKind<PushJob, 'expo push'> = { name: 'push.expo', lane: 'expo push' };

const NOTICE_FRESH_MS = 12 * HOUR;
const ALERT_FRESH_MS = 5 * MINUTE;
// A push cannot be called back when its shot is finished, so it waits no longer than this for a phone.
const ALERT_WAITS_MS = MINUTE;
// With these, any text fits in the 3,993 bytes of a push.
const [MAX_TITLE, MAX_BODY] = [200, 300];

/** Leaves out those that were shown already, or are waiting in the queue. */
export async function enqueuePushes(
  { database, jobs }: Services,
  workspaceId: string,
  pushes: readonly { device: PushDeviceDocument; key: string; about: About }[],
): Promise<void> {
  const wanted = pushes.map(({ device, key, about }) => {
    const kind = device.target.subscription ? webPushJob : expoPushJob;
    const job = jobOf<PushJob>('shootId' in about ? urgently(kind) : kind, { ...about, deviceId: device._id, key });
    return { ...job, _id: claimId(device._id, key) };
  });
  const shown = await database.pushClaims.distinct(
    '_id',
    { _id: { $in: wanted.map(({ _id }) => _id) } },
    { readConcern: 'local' },
  );
  await jobs.enqueue(
    workspaceId,
    wanted.filter(({ _id }) => !shown.includes(_id)),
  );
}

/** A day's alerts that are still to come, or came only just now. */
export async function freshAlerts(services: Services, workspaceLog: WorkspaceLog, shootId: string): Promise<Alert[]> {
  const { settings } = await workspaceLog.workspace();
  const nextDay = await nextDayOf(workspaceLog, (await workspaceLog.day(shootId)).shoot);
  const [day, now] = [await workspaceLog.day(shootId), services.clock()];
  return alertsOf({ day, nextDay, now }, (moment) => clockIn(moment, day.shoot.timeZone, settings.twelveHour)).filter(
    ({ dueAt }) => dueAt > now - ALERT_FRESH_MS,
  );
}

async function mayHearOf(workspaceLog: WorkspaceLog, member: Member, shootId: string | undefined): Promise<boolean> {
  if (!shootId) return true;
  const workspace = await workspaceLog.workspace();
  const day = asDay((await workspaceLog.scope(shootId)).tables);
  return day !== undefined && maySee(member, workspace, day);
}

/** Nothing, if it has gone or is not this member's to hear of. */
export async function alertFor(
  services: Services,
  workspaceLog: WorkspaceLog,
  member: Member,
  shootId: string,
  key: string,
): Promise<Alert | undefined> {
  if (!STAFF.includes(member.role) || !(await mayHearOf(workspaceLog, member, shootId))) return undefined;
  return (await freshAlerts(services, workspaceLog, shootId)).find(({ id }) => id === key);
}

async function readNotices(workspaceLog: WorkspaceLog, memberIds: string[], ids: string[]): Promise<Notice[]> {
  const { workspaceId } = workspaceLog;
  return (await workspaceLog.records('notices'))
    .find<Notice>({ workspaceId, memberId: { $in: memberIds }, id: { $in: ids }, ...NOT_REMOVED })
    .toArray();
}

/** An announcement is pushed only while it would be texted. */
async function expiryOf(workspaceLog: WorkspaceLog, { kind, at, shootId, subjectId }: Notice): Promise<number> {
  if (kind !== 'announcement' || !shootId) return toMs(at) + NOTICE_FRESH_MS;
  const message = (await workspaceLog.day(shootId)).callsheetMessages.get(subjectId);
  return message ? toMs(message.sentAt) + ANNOUNCEMENT_FRESH_MS : 0;
}

async function messageFor(
  services: Services,
  workspaceLog: WorkspaceLog,
  member: Member,
  job: PushJob,
): Promise<[message: PhoneMessage, ttl: number] | undefined> {
  if ('shootId' in job) {
    const alert = await alertFor(services, workspaceLog, member, job.shootId, job.key);
    return alert && alert.dueAt <= services.clock() ? [alert, ALERT_WAITS_MS] : undefined;
  }
  const [stored] = await readNotices(workspaceLog, [member.id], [job.noticeId]);
  const notice = stored && noticeKey(stored) === job.key && noticeAsReadBy(member.role, stored);
  if (!notice || !(await mayHearOf(workspaceLog, member, notice.shootId))) return undefined;
  const ttl = (await expiryOf(workspaceLog, notice)) - services.clock();
  return ttl > 0 ? [noticeMessage(notice), ttl] : undefined;
}

export function pushJobs(services: Services): JobHandler[] {
  const { database } = services;

  async function prepare(job: PushJob, workspaceLog: WorkspaceLog): Promise<(Push & PushTarget) | undefined> {
    const { deviceId, key } = job;
    const { member, ...target } = await findDevice(database, workspaceLog, deviceId);
    if (!member) return undefined;
    const due = await messageFor(services, workspaceLog, member, job);
    if (!due) {
      // A shot that was extended just in time may run late again.
      await release(database, deviceId, [key], 'server');
      return undefined;
    }
    if ((await claim(database, deviceId, key, 'server')) === 'device') return undefined;
    const [{ id, title, body, path, scheduledAhead }, ttl] = due;
    const message = { id, title: title.slice(0, MAX_TITLE), body: body.slice(0, MAX_BODY), path, scheduledAhead };
    return { ...target, deviceId, message, ttlSeconds: Math.ceil(ttl / SECOND) };
  }

  /** While a push is held up, the app may show the message itself. */
  async function record({ deviceId, key }: PushJob, _: WorkspaceLog, { status }: DeliveryOutcome): Promise<void> {
    if (status === 'waiting') await release(database, deviceId, [key], 'server');
  }

  return [
    handleJob(pushNoticesJob, {
      async run({ memberIds, noticeIds }, workspaceLog) {
        const { workspaceId } = workspaceLog;
        const { members } = await workspaceLog.workspace();
        const readers = memberIds.flatMap((id) => members.get(id) ?? []);
        const devices = await devicesOf(database, workspaceId, readers);
        if (devices.length === 0) return;
        const pushes = (await readNotices(workspaceLog, memberIds, noticeIds)).flatMap((notice) =>
          devices
            .filter(({ memberId }) => memberId === notice.memberId)
            .map((device) => ({ device, key: noticeKey(notice), about: { noticeId: notice.id } })),
        );
        await enqueuePushes(services, workspaceId, pushes);
      },
    }),
    handleDelivery(services, webPushJob, {
      record,
      async prepare(job, workspaceLog) {
        const push = await prepare(job, workspaceLog);
        return push?.subscription && { ...push, subscription: push.subscription };
      },
    }),
    handleDelivery(services, expoPushJob, {
      record,
      async prepare(job, workspaceLog) {
        const push = await prepare(job, workspaceLog);
        return push?.expoToken ? { ...push, expoToken: push.expoToken } : undefined;
      },
    }),
  ];
}
