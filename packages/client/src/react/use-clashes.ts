import type { Clash } from '../sync/apply-again';
import type { NotApplied } from '../sync/queue';
import { useLive } from './hooks';

/** Both people's texts, for a change that was refused because someone else had typed there. */
export function useClashes(entry: NotApplied): Clash[] {
  // It is read as a string, so that an equal result causes no render.
  return JSON.parse(useLive((client) => JSON.stringify(client.clashes(entry))));
}
