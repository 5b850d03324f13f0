import { notifications } from '@mantine/notifications';
import type { Client } from '@shootday/client';
import { useClient, useMayIn } from '@shootday/client/react';
import { type ActionType, type ArgsOf, isShootScope, messageOf, step } from '@shootday/core';
import { createContext, use, useCallback } from 'react';

/** The shoot or project that actions go to. Outside one, they go to the workspace. */
export const ScopeContext = createContext<string | undefined>(undefined);

/** The shoot has been locked or removed, so nothing typed for it can be saved. */
export function isClosed(client: Client, scope: string | undefined): boolean {
  return scope !== undefined && isShootScope(scope) && (client.day(scope)?.shoot.status ?? 'locked') === 'locked';
}

export function useMay<Type extends ActionType>(type: Type, args?: ArgsOf<Type>): boolean {
  return useMayIn(use(ScopeContext), type, args);
}

type Dispatch<Result> = <Type extends ActionType>(type: Type, args: ArgsOf<Type>) => Promise<Result>;

/** Runs something that may be refused, and shows why if it is. Resolves to whether it worked. */
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    notifications.show({ color: 'red', message: messageOf(error), autoClose: 10_000 });
    return false;
  }
}

/** Throws a refusal, for a field or form that shows it in place. */
export function useDispatch(): Dispatch<unknown> {
  const client = useClient();
  const scope = use(ScopeContext);
  return useCallback((type, args) => client.dispatch(step(type, args, scope)), [client, scope]);
}

export function useAct(): Dispatch<boolean> {
  const dispatch = useDispatch();
  return useCallback((type, args) => attempt(() => dispatch(type, args)), [dispatch]);
}
