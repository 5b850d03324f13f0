import {
  type ActionResult,
  type AnyRecord,
  COMMON_SCOPES,
  type Delta,
  type Envelope,
  idOfScope,
  MAX_ACTIONS_PER_REQUEST,
  Refusal,
  SHOOT_LIST,
  scopeType,
} from '@shootday/core';
import type { Api } from '../api/api';
import type { Device } from './device';
import type { LiveSocket } from './live-socket';
import { followZoneTable } from './server-zones';

// Small enough to cross a poor connection before the timeout. One larger action travels alone.
const CHARACTERS_A_REQUEST = 300 * 1024;

function nextRequest(device: Device, most: number): { actions: Envelope[]; characters: number } {
  const actions: Envelope[] = [];
  let characters = 0;
  for (const { action, version, sentBack } of device.queue.waiting) {
    if (version !== undefined) continue;
    const { length } = JSON.stringify(action);
    if (actions.length === most || (actions.length > 0 && characters + length > CHARACTERS_A_REQUEST)) break;
    actions.push(Object.assign({ sentBack }, action));
    characters += length;
  }
  return { actions, characters };
}

/** Sends the queue from disk, in order, until the server has answered for all of it. */
export async function push(api: Api, device: Device, live?: LiveSocket): Promise<void> {
  let most = MAX_ACTIONS_PER_REQUEST;
  for (;;) {
    await device.rereadQueue();
    const { actions, characters } = nextRequest(device, most);
    if (actions.length === 0) return;
    try {
      const results =
        (await live?.submit(actions, characters)) ??
        (await api.post<{ results: ActionResult[] }>('actions', { actions })).results;
      await device.settle(results);
    } catch (error) {
      if (!(error instanceof Refusal) || (error.code !== 'too_large' && error.code !== 'invalid')) throw error;
      // The same request would be refused for ever. Halve it until it passes, or one action is left to take the blame.
      const { code, message } = error;
      if (actions.length === 1)
        await device.settle(actions.map(({ id }) => ({ id, status: 'refused', version: 0, code, message })));
      most = actions.length === 1 ? MAX_ACTIONS_PER_REQUEST : Math.ceil(actions.length / 2);
    }
  }
}

type ShootList = Pick<Delta, 'from' | 'cursor' | 'version'> & { shoots: AnyRecord[]; removed: string[] };

/** Nothing, for a shoot or project that is gone or no longer this person's to see. */
async function fetchDelta(
  api: Api,
  scope: string,
  query: { since?: string; brief?: string },
): Promise<Delta | undefined> {
  if (scope === SHOOT_LIST) {
    const { shoots, removed, ...range } = await api.get<ShootList>('shoots', query);
    return { ...range, records: { shoots }, removed: removed.length > 0 ? { shoots: removed } : {}, settled: [] };
  }
  try {
    return await api.get<Delta>(
      COMMON_SCOPES.includes(scope) ? scope : `${scopeType(scope)}s/${idOfScope(scope)}`,
      query,
    );
  } catch (error) {
    if (error instanceof Refusal && ['not_found', 'invalid', 'forbidden'].includes(error.code)) return undefined;
    throw error;
  }
}

/** Pulls scopes and stores them together, so that a shot carried between two is never seen in both or neither. */
export async function pull(
  api: Api,
  device: Device,
  scopes: readonly string[],
  brief: boolean,
): Promise<{ gaps: string[]; gone: string[] }> {
  await device.load(scopes);
  const deltas: Record<string, Delta> = {};
  const gone: string[] = [];
  let zoneTable: string | undefined;
  const noting = api.with({
    onZoneTable(version) {
      zoneTable = version;
    },
  });
  await Promise.all(
    scopes.map(async (scope) => {
      const delta = await fetchDelta(noting, scope, {
        since: device.replicas.get(scope)?.cursor,
        brief: brief ? 'true' : undefined,
      });
      if (delta) deltas[scope] = delta;
      else gone.push(scope);
    }),
  );
  // First, since a shoot may be in a zone that this app's own table lacks.
  await followZoneTable(api, device.store, zoneTable);
  return { gaps: await device.receive(deltas, gone), gone };
}
