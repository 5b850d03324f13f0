import { messageOf, NOT_INVITED } from '@shootday/core';
import { createContext, type ReactNode, use, useCallback, useEffect, useMemo, useState } from 'react';
import { Client } from '../client';
import { type Session, storeName } from '../members/session';
import { queueSignOut, sendSignOuts } from '../members/sign-out';
import { keepDraftsPruned } from '../releases/prune-drafts';
import type { Platform } from './platform';
import { useZoneChanges } from './use-zone-changes';

interface Ended {
  message: string;
  session?: Session;
}

export interface Account {
  /** Still reading the disk. */
  loading: boolean;
  client?: Client;
  /** Why the last session ended by itself, for the sign-in screen. */
  ended?: Ended;
  enter(session: Session): Promise<void>;
  signOut(): Promise<void>;
}

const EXPIRED = 'Your sign-in has expired. Sign in again: changes that were waiting are kept.';
const AccountContext = createContext<Account | undefined>(undefined);

/** Opens a client for whoever is signed in, and keeps it in sync. */
export function AccountProvider({
  platform,
  brief,
  children,
}: {
  platform: Platform;
  brief?: boolean;
  children: ReactNode;
}): ReactNode {
  const [state, setState] = useState<{ session?: Session; ended?: Ended }>();
  const [opened, setOpened] = useState<Client>();
  const session = state?.session;
  const client = opened?.session === session ? opened : undefined;

  const change = useCallback(
    async (next: Session | undefined, ended?: Ended) => {
      await platform.saveSession(next);
      setState({ session: next, ended });
    },
    [platform],
  );

  useEffect(() => {
    const load = (): void =>
      void platform.loadSession().then(
        (saved) => setState({ session: saved }),
        (error) => setState({ ended: { message: messageOf(error) } }),
      );
    load();
    return platform.onSessionChange?.(load);
  }, [platform]);

  useEffect(() => {
    if (!session) return;
    const opening = platform
      .openStore(storeName(session))
      .then((store) => Client.open({ session, store, brief, randomBytes: platform.randomBytes }));
    opening.then(setOpened, (error) =>
      setState({ ended: { session, message: `This device’s storage could not be opened. ${messageOf(error)}` } }),
    );
    return () =>
      void opening.then(
        (open) => open.close(),
        () => undefined,
      );
  }, [platform, session, brief]);

  useEffect(() => {
    if (!client) return;
    client.connect();
    const stopWaking = platform.onWake(() => void client.refresh());
    const stopUpdating = platform.keepUpdated?.(client);
    const stopPruning = keepDraftsPruned(client);
    const stopListening = client.subscribe(async () => {
      const { connection } = client;
      if (connection !== 'expired' && connection !== 'revoked') return;
      stopListening();
      await client.eraseShootData();
      await change(undefined, { session: client.session, message: connection === 'expired' ? EXPIRED : NOT_INVITED });
    });
    return () => {
      stopWaking();
      stopUpdating?.();
      stopPruning();
      stopListening();
    };
  }, [platform, client, change]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: each change of session may have queued a sign-out
  useEffect(() => {
    let done = false;
    async function send(): Promise<void> {
      if (!done) done = await sendSignOuts(platform).catch(() => false);
    }
    void send();
    return platform.onWake(send);
  }, [platform, session]);

  const account = useMemo<Account>(
    () => ({
      loading: !state || (state.session !== undefined && !client),
      client,
      ended: state?.ended,
      enter: change,
      async signOut() {
        if (client) await queueSignOut(platform, client.session);
        await client?.eraseShootData();
        await change(undefined);
      },
    }),
    [platform, state, client, change],
  );
  const zoneChanges = useZoneChanges(client);
  return (
    <AccountContext key={zoneChanges} value={account}>
      {children}
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountProvider above it.');
  return account;
}
