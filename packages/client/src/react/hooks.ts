import {
  type ActionType,
  type ActorRole,
  type ArgsOf,
  type Day,
  MINUTE,
  may,
  type Project,
  type ServerInfo,
  type Shoot,
  type Workspace,
} from '@shootday/core';
import { createContext, use, useEffect, useReducer, useState, useSyncExternalStore } from 'react';
import type { Client } from '../client';
import { serverInfo } from '../members/sign-in';
import { useAccount } from './account';

/** Where it is false, hooks stop following the client and the clock. They catch up when it turns true. */
export const InView = createContext(true);
const ignoreChanges = (): (() => void) => () => undefined;

export function useClient(): Client {
  const { client } = useAccount();
  if (!client) throw new Error('useClient is for screens behind sign-in.');
  return client;
}

/** Reads from the client, and renders again when that value changes. `read` must not make a new object. */
export function useLive<T>(read: (client: Client) => T): T {
  const client = useClient();
  return useSyncExternalStore(use(InView) ? client.subscribe : ignoreChanges, () => read(client));
}

export function useShoots(): readonly Shoot[] {
  return useLive((client) => client.shoots());
}

export function useWorkspace(): Workspace | undefined {
  return useLive((client) => client.workspace());
}

/** Whether to offer an action, on a shoot or with none on the workspace. */
export function useMayIn<Type extends ActionType>(
  shootId: string | undefined,
  type: Type,
  args?: ArgsOf<Type>,
): boolean {
  return useLive((client) => {
    const day = shootId ? client.day(shootId) : undefined;
    return may({ actor: client.actor, now: client.now(), day, workspace: client.workspace() }, type, args);
  });
}

/** For which screens a member has. A button asks `useMayIn`. */
export function useIsOneOf(roles: readonly ActorRole[]): boolean {
  return useLive((client) => roles.includes(client.actor.role));
}

/** Opens a shoot: fetches what is new, and follows it while the screen is up. */
export function useWatchedDay(shootId: string): Day | undefined {
  const client = useClient();
  useEffect(() => client.watch(shootId), [client, shootId]);
  return useLive(() => client.day(shootId));
}

/** A project that is open, or that an open shoot is in. */
export function useProject(projectId: string | undefined): Project | undefined {
  return useLive((client) => client.project(projectId));
}

/** The corrected time, rounded down to `step`. Only the component that calls it renders on each tick. */
export function useNow(step: number = MINUTE): number {
  const client = useClient();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const now = useLive(() => Math.floor(client.now() / step) * step);
  const inView = use(InView);
  useEffect(() => {
    if (!inView) return;
    const timer = setTimeout(tick, now + step - client.now());
    return () => clearTimeout(timer);
  });
  return now;
}

/** A value, one frame late. `useDeferredValue` would start its work at once, in the way of the frame. */
export function useAfterPaint<T>(value: T): T {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}

export function useServerInfo(serverUrl: string | undefined): ServerInfo | undefined {
  const [info, setInfo] = useState<ServerInfo>();
  useEffect(() => {
    // It only adds hints, which can be missed while offline.
    if (serverUrl) serverInfo(serverUrl).then(setInfo, () => undefined);
  }, [serverUrl]);
  return info;
}
