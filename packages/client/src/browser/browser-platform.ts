import type { Platform } from '../react/platform';
import { abortUncommitted, openIndexedDbStore } from './indexed-db-store';
import { keepUpdated } from './keep-updated';

// The planner and the phone app share one origin, so one sign-in serves both.
const SESSION_KEY = 'shootday.session';

export const TWELVE_HOUR = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export const browserPlatform: Platform = {
  loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') ?? undefined,
  async saveSession(session) {
    if (session) localStorage.setItem(SESSION_KEY, JSON.stringify(session));
    else localStorage.removeItem(SESSION_KEY);
  },
  onSessionChange(listener) {
    const onStorage = ({ key }: StorageEvent): void => void (key === SESSION_KEY && listener());
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
  openStore(name) {
    // Otherwise a browser that is short of space may clear the queue.
    void navigator.storage?.persist?.();
    // Safari freezes a page that is left. A transaction of its own would keep the next page out of the store for good.
    addEventListener('pagehide', abortUncommitted);
    return openIndexedDbStore(name);
  },
  // `randomUUID` is missing over plain HTTP on a LAN. This is not.
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  keepUpdated,
  onWake(listener) {
    const stop = new AbortController();
    const wake = (): void => void (document.hidden || listener());
    for (const event of ['online', 'offline', 'visibilitychange'])
      addEventListener(event, wake, { signal: stop.signal });
    return () => stop.abort();
  },
};
