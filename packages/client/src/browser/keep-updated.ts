import { MINUTE, openTake, SECOND } from '@shootday/core';
import type { Client } from '../client';

const CHECK_MS = 3 * SECOND;
// If a reload did not help, the page must not keep reloading.
const RETRY_MS = 10 * MINUTE;
const RELOADED_AT = 'shootday.reloadedAt';

function isBusy(client: Client): boolean {
  const isRolling = client.shootsInUse().some((id) => {
    const day = client.day(id);
    return day && openTake(day);
  });
  return (
    isRolling ||
    location.pathname.includes('/signing/') ||
    !!document.querySelector('[role=dialog], :is(input, textarea):focus')
  );
}

/** A reload gets the new files only once the new service worker has taken over. */
async function hasNewFiles(): Promise<boolean> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  return !registration?.installing && !registration?.waiting;
}

/** The server serves the app that matches it, so a reload ends any mismatch. */
export function keepUpdated(client: Client): () => void {
  const timer = setInterval(async () => {
    if (!client.outdated || Date.now() - Number(sessionStorage.getItem(RELOADED_AT)) < RETRY_MS) return;
    if (!(await hasNewFiles().catch(() => false)) || isBusy(client)) return;
    sessionStorage.setItem(RELOADED_AT, String(Date.now()));
    location.reload();
  }, CHECK_MS);
  return () => clearInterval(timer);
}
