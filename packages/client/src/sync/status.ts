import { count } from '@shootday/core';
import type { Client } from '../client';

/** What the banner says. Nothing, while all is well. */
export function syncBanner({ connection, outdated, waiting, notApplied }: Client): string | undefined {
  const refused = notApplied.length > 0 ? ` ${notApplied.length} not applied.` : '';
  if (connection === 'offline')
    return `${outdated ?? 'Offline —'} ${count(waiting.length, 'change')} waiting.${refused}`;
  return notApplied.length > 0 ? `${count(notApplied.length, 'change')} not applied.` : undefined;
}

/** What only this device has, which signing out warns of. */
export function unsentCount({ waiting, notApplied, files }: Client): number {
  return waiting.length + notApplied.length + files.waiting.size;
}
