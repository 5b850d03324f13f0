import type { Clash } from '../sync/apply-again';
import type { NotApplied } from '../sync/queue';
import { useLive } from './hooks';

/** Both people's texts, for a change that was refused because someone else had typed there. */
export function useClashes(entry: NotApplied): Clash[] {
  // As a string, so that an unchanged answer draws nothing again.
  return JSON.parse(useLive((client) => JSON.stringify(client.clashes(entry))));
}
