import type { Client } from '@shootday/client';
import { type Alert, alertsOf, DAY, MINUTE, nextShootDay, STAFF } from '@shootday/core';
import pLimit from 'p-limit';
import { DevicePush } from '../outbox/device-push';
import type { Notifier } from '../platform/notifier';
import { deviceClock } from '../shoots/shoot-context';

/** An alert that was passed to the system. Once its time has passed it counts as shown, and is not shown again. */
type ScheduledAlert = Pick<Alert, 'id' | 'dueAt'>;

const BUCKET = 'alerts';
const REMEMBERED_MS = 14 * DAY;
// Alerts are updated a moment later, so that the work does not delay a tap.
const DEBOUNCE_MS = 200;

/** Gives staff each alert of their live shoots once, across restarts. One that is not yet due moves or goes as the day does. */
export function watchAlerts(client: Client, notifier: Notifier): () => void {
  const inTurn = pLimit(1);
  const push = DevicePush.of(client);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let debouncing = false;
  let stopped = false;

  function wanted(now: number): Alert[] {
    const days = stopped || !STAFF.includes(client.actor.role) ? [] : client.shootsInUse().map((id) => client.day(id));
    return days.flatMap((day) => {
      if (!day) return [];
      const nextDay = client.day(nextShootDay(client.shoots(), day.shoot)?.id ?? '');
      return alertsOf({ day, nextDay, now }, (moment) => deviceClock(moment, day.shoot.timeZone));
    });
  }

  /** A push may have moved or cancelled it while the app slept. Then it has not been shown, though its time has passed. */
  function afterPushes({ id, dueAt }: ScheduledAlert, alerts: Alert[], now: number): ScheduledAlert {
    const change = notifier.later?.changeOf(id);
    // An app that has just woken would raise it from a day that is out of date.
    const awaitsSync = dueAt <= now && alerts.some((alert) => alert.id === id && alert.dueAt === dueAt);
    return { id, dueAt: !change || awaitsSync ? dueAt : (change.to?.dueAt ?? Number.POSITIVE_INFINITY) };
  }

  async function reconcile(): Promise<void> {
    const now = client.now();
    const alerts = wanted(now);
    if (!debouncing) wakeIn(Math.min(MINUTE, ...alerts.map(({ dueAt }) => dueAt - now).filter((delay) => delay > 0)));
    const stored = await client.store.transact((tx) => tx.list<ScheduledAlert>(BUCKET));
    const handed = stored.map((each) => afterPushes(each, alerts, now));

    for (const { id, dueAt } of handed) {
      const withdrawn = dueAt > now && !alerts.some((alert) => alert.id === id);
      if (withdrawn) await Promise.all([notifier.later?.cancel(id), push.release(id)]);
      if (withdrawn || dueAt < now - REMEMBERED_MS) await client.store.transact((tx) => tx.delete(BUCKET, id));
    }
    for (const alert of alerts) {
      const { id, shootId, dueAt } = alert;
      const before = handed.find((earlier) => earlier.id === id)?.dueAt;
      if (before === dueAt || (before !== undefined && before <= now) || (dueAt > now && !notifier.later)) continue;
      await client.store.transact((tx) =>
        tx.put(BUCKET, id, { id, dueAt: Math.max(dueAt, now) } satisfies ScheduledAlert),
      );
      await notifier.later?.cancel(id);
      if (!(await push.claim(id, dueAt > now ? { shootId, dueAt } : undefined))) continue;
      const delay = dueAt - client.now();
      await (delay > 0 ? notifier.later?.schedule(alert, delay) : notifier.raise(alert));
    }
  }

  function wakeIn(delay: number): void {
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(() => {
      debouncing = false;
      inTurn(reconcile).catch((error) => console.warn('An alert could not be raised.', error));
    }, delay);
  }

  const unsubscribe = client.subscribe(() => {
    if (!debouncing) wakeIn(DEBOUNCE_MS);
    debouncing = true;
  });
  wakeIn(DEBOUNCE_MS);
  return () => {
    stopped = true;
    clearTimeout(timer);
    inTurn.clearQueue();
    unsubscribe();
  };
}
