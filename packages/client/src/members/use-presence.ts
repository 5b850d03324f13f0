import { MINUTE, type Presence } from '@shootday/core';
import { useEffect, useState } from 'react';
import { useClient } from '../react/hooks';

/** When each member's device was last heard from, by member id. Offline, it keeps what it last knew. */
export function usePresence(): ReadonlyMap<string, string> {
  const { api } = useClient();
  const [lastHeard, setLastHeard] = useState<ReadonlyMap<string, string>>(new Map());
  useEffect(() => {
    const ask = (): Promise<void> =>
      api.get<Presence>('presence').then(
        ({ members }) => setLastHeard(new Map(members.map(({ memberId, lastHeardAt }) => [memberId, lastHeardAt]))),
        () => undefined,
      );
    void ask();
    const timer = setInterval(ask, 2 * MINUTE);
    return () => clearInterval(timer);
  }, [api]);
  return lastHeard;
}
