import { setZoneTable, type ZoneTable, zoneTable } from '@shootday/core';
import type { Api } from '../api/api';
import type { Store } from '../store/store';

export async function loadZoneTable(store: Store): Promise<void> {
  const table = await store.transact((tx) => tx.get<ZoneTable>('device', 'zoneTable'));
  if (table) setZoneTable(table);
}

/** Takes the server's zone table if it differs, and keeps it for opening offline. */
export async function followZoneTable(api: Api, store: Store, version: string | undefined): Promise<void> {
  if (!version || version === zoneTable().version) return;
  const table = await api.get<ZoneTable>('time-zones');
  await store.transact((tx) => tx.put('device', 'zoneTable', table));
  setZoneTable(table);
}
