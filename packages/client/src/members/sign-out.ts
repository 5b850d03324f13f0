import { Refusal } from '@shootday/core';
import pLimit from 'p-limit';
import { Api } from '../api/api';
import type { Platform } from '../react/platform';
import type { Store } from '../store/store';
import type { Session } from './session';

const STORE = 'shootday-sign-outs';
const BUCKET = 'waiting';

type Disk = Pick<Platform, 'openStore'>;
type SignOut = { serverUrl: string; token: string };

// A phone shares one connection between all who open a store, so one user's close would break the next.
const inTurn = pLimit(1);

function withStore<Result>(disk: Disk, use: (store: Store) => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    const store = await disk.openStore(STORE);
    return use(store).finally(() => store.close());
  });
}

/** Signing out works offline. The stored token can only end that sign-in. */
export function queueSignOut(disk: Disk, { serverUrl, signOutToken: token }: Session): Promise<void> {
  return withStore(disk, (store) =>
    store.transact((tx) => tx.put(BUCKET, `${serverUrl} ${token}`, { serverUrl, token })),
  );
}

/** Resolves to whether none is left waiting. */
export async function sendSignOuts(disk: Disk): Promise<boolean> {
  const waiting = await withStore(disk, (store) => store.transact((tx) => tx.list<SignOut>(BUCKET)));
  const outcomes = waiting.map(async ({ serverUrl, token }) => {
    try {
      await new Api({ serverUrl, token }).post('auth/sign-out');
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== 'unauthorized') return false;
    }
    await withStore(disk, (store) => store.transact((tx) => tx.delete(BUCKET, `${serverUrl} ${token}`)));
    return true;
  });
  return (await Promise.all(outcomes)).every(Boolean);
}
