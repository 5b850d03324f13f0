import { markAllUnsent } from '../files/uploads';
import type { Store } from '../store/store';
import { forgetAcknowledged, KEPT_FOR_A_RESTORE_MS, listAcknowledged } from './acknowledged';
import { loadQueue, requeue } from './queue';
import { eraseReplica, shelvedScopes } from './replica';
import type { Waiting } from './waiting';

function asSentBack(entry: Waiting): Waiting {
  const { held, version, sentBack = { status: 'held' } } = entry;
  return { ...entry, sentBack: held ? sentBack : { status: 'applied', version } };
}

/**
 * A restore ends every sign-in, and the next one names a new epoch. What this device did lately then goes back in the
 * queue, in its first order. The server answers what it already has from its log.
 */
export function followEpoch(store: Store, epoch: string, now: number): Promise<void> {
  return store.transact(async (shelves) => {
    const known = await shelves.get<string>('device', 'epoch');
    await forgetAcknowledged(shelves, now - KEPT_FOR_A_RESTORE_MS);
    if (known === epoch) return;

    const applied = (await loadQueue(shelves)).waiting.filter(({ version }) => version !== undefined);
    await requeue(shelves, [...(await listAcknowledged(shelves)), ...applied].map(asSentBack));
    await forgetAcknowledged(shelves);
    await markAllUnsent(shelves);
    for (const scope of await shelvedScopes(shelves)) await eraseReplica(shelves, scope);
    await shelves.put('device', 'epoch', epoch);
  });
}
