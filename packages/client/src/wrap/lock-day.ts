import { type ActionResult, type LockRequest, Refusal, type Step, toIso } from '@shootday/core';
import type { Client } from '../client';

/** Locks on the server alone, after all that this device did has arrived there. */
export async function lockDay(client: Client, shootId: string, request: LockRequest): Promise<void> {
  await client.flush();
  try {
    const { id, version } = await client.api.post<ActionResult>(`shoots/${shootId}/lock`, request);
    await client.keepApplied({ type: 'shoot.lock', args: request, shootId, id, at: toIso(client.now()) }, version);
  } finally {
    await client.refresh();
  }
}

/** Runs an action on the server and waits for its answer, for what must never be shown as done before it is. */
export async function performOnServer(client: Client, step: Step): Promise<void> {
  await client.flush();
  const action = { ...step, id: client.newId(), at: toIso(client.now()) };
  const [result] = (await client.api.post<{ results: ActionResult[] }>('actions', { actions: [action] })).results;
  if (result?.status === 'applied') await client.keepApplied(action, result.version);
  await client.refresh();
  if (result?.status !== 'applied') throw new Refusal(result?.code ?? 'invalid', result?.message ?? '');
}
