import 'fake-indexeddb/auto';
import { randomBytes, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { Client } from '@shootday/client';
import { openIndexedDbStore } from '@shootday/client/browser';
import { test as base } from 'vitest';
import { WebSocket } from 'ws';
import { temporaryFolder } from './command';
import { startSite } from './site';

export { expect } from 'vitest';

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: vitest reads a fixture's needs from this pattern
  async site({}, use) {
    const site = await startSite();
    await use(site);
    await site.close();
  },

  // biome-ignore lint/correctness/noEmptyPattern: vitest reads a fixture's needs from this pattern
  async folder({}, use) {
    const folder = await temporaryFolder();
    await use(folder);
    await rm(folder, { recursive: true });
  },

  /** Opens the real client for a member. It syncs on `refresh()` alone, unless it is `live`. The same `disk` reopens a device. */
  async device({ site }, use) {
    const clients = [];
    await use(async (who, { disk = randomUUID(), live = false, ...options } = {}) => {
      const client = await Client.open({
        session: await site.session(who),
        store: await openIndexedDbStore(disk),
        randomBytes,
        deviceNow: site.now,
        ...options,
      });
      clients.push(client);
      if (live) client.connect((url) => new WebSocket(url));
      await client.refresh();
      return client;
    });
    await Promise.all(clients.map((client) => client.close()));
  },
});
