import { count } from '@shootday/core';
import type { Client } from '../client';
import type { NotApplied } from './queue';

/** What the banner says. Nothing, while all is well. */
export function syncBanner({ connection, waiting, notApplied }: Client): string | undefined {
  if (connection === 'offline') return `Offline — ${count(waiting.length, 'change')} waiting.`;
  return notApplied.length > 0 ? `${count(notApplied.length, 'change')} not applied.` : undefined;
}

/** What only this device has, which signing out warns of. */
export function unsentCount({ waiting, notApplied, files }: Client): number {
  return waiting.length + notApplied.length + files.waiting.size;
}

/** A conflict can be overruled, and a missing record may have come back since. */
export function mayApplyAgain({ code }: NotApplied): boolean {
  return code === 'conflict' || code === 'not_found';
}
