import { markAllUnsent } from '../files/uploads';
import type { Store } from '../store/store';
import { forgetAcknowledged, KEPT_FOR_A_RESTORE_MS, listAcknowledged } from './acknowledged';
import { loadQueue, requeue } from './queue';
import { eraseReplica, storedScopes } from './replica';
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
  return store.transact(async (tx) => {
    const known = await tx.get<string>('device', 'epoch');
    await forgetAcknowledged(tx, now - KEPT_FOR_A_RESTORE_MS);
    if (known === epoch) return;

    const applied = (await loadQueue(tx)).waiting.filter(({ version }) => version !== undefined);
    await requeue(tx, [...(await listAcknowledged(tx)), ...applied].map(asSentBack));
    await forgetAcknowledged(tx);
    await markAllUnsent(tx);
    for (const scope of await storedScopes(tx)) await eraseReplica(tx, scope);
    await tx.put('device', 'epoch', epoch);
  });
}
