import type { ArgsOf } from '@shootday/core';
import type { Client } from '../client';

/** Locks on the server alone, after all that this device did has arrived there. */
export async function lockDay(client: Client, shootId: string, request: ArgsOf<'shoot.lock'>): Promise<void> {
  await client.flush();
  await client.api.post(`shoots/${shootId}/lock`, request);
  await client.refresh();
}
