import {
  PROTOCOL,
  type RecordsByCollection,
  SHOOT_LIST,
  scopeType,
  type Upgrade,
  upgradeAction,
  withHeldActions,
} from '@shootday/core';
import { rewriteAcknowledged } from '../sync/acknowledged';
import { rewriteQueue } from '../sync/queue';
import { rewriteReplica, storedScopes } from '../sync/replica';
import type { Waiting } from '../sync/waiting';
import { NEWER_STORE, type Store } from './store';

function upgradeScope(upgrade: Upgrade, records: RecordsByCollection, scope: string): RecordsByCollection {
  if (scope === SHOOT_LIST) {
    const { shoots = [] } = records;
    return { shoots: shoots.flatMap((shoot) => upgradeScope(upgrade, { shoots: [shoot] }, shoot.id).shoots ?? []) };
  }
  if (upgrade.scope !== scopeType(scope)) return records;
  const given = Object.fromEntries(upgrade.collections.map((name) => [name, records[name] ?? []]));
  const upgraded = { ...records };
  for (const [name, list] of Object.entries(upgrade.records?.(given, scope) ?? {})) if (list) upgraded[name] = list;
  return upgraded;
}

function upgradeEntry<Entry extends Pick<Waiting, 'action' | 'target'>>(entry: Entry, upgrade: Upgrade): Entry {
  // An undo would put the old shape back.
  const outdated =
    upgrade.records && entry.target?.changes.some(({ collection }) => upgrade.collections.includes(collection));
  return { ...entry, action: upgradeAction(upgrade, entry.action), target: outdated ? undefined : entry.target };
}

/** Brings a device's records and actions to today's shapes in one transaction, with no need of a connection. */
export function upgradeStore(store: Store, upgrades: readonly Upgrade[]): Promise<void> {
  return store.transact(async (tx) => {
    const applied = (await tx.get<number>('device', 'upgrades')) ?? 0;
    const protocol = (await tx.get<number>('device', 'protocol')) ?? 0;
    if (applied > upgrades.length || protocol > PROTOCOL) throw new Error(NEWER_STORE);
    if (applied === upgrades.length && protocol === PROTOCOL) return;

    const due = upgrades.slice(applied).flatMap(withHeldActions);
    for (const scope of await storedScopes(tx)) {
      await rewriteReplica(tx, scope, (stored) =>
        due.reduce((records, upgrade) => upgradeScope(upgrade, records, scope), stored),
      );
    }
    await rewriteQueue(tx, (entry) => due.reduce(upgradeEntry, entry));
    await rewriteAcknowledged(tx, (entry) => due.reduce(upgradeEntry, entry));
    await tx.put('device', 'upgrades', upgrades.length);
    await tx.put('device', 'protocol', PROTOCOL);
  });
}
