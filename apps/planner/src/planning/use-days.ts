import { useClient, useLive } from '@shootday/client/react';
import type { Day, Shoot } from '@shootday/core';
import { useEffect, useRef } from 'react';

/** As `useLive`, for a list that is made afresh on each read. */
export function useLiveList<T>(read: () => readonly T[]): readonly T[] {
  const known = useRef<readonly T[]>([]);
  return useLive(() => {
    const items = read();
    if (items.length !== known.current.length || items.some((item, index) => item !== known.current[index]))
      known.current = items;
    return known.current;
  });
}

/** Opens several shoots, and gives those that have arrived. */
export function useDays(shoots: readonly Shoot[]): readonly Day[] {
  const client = useClient();
  const ids = shoots.map(({ id }) => id).join();
  useEffect(() => {
    const stops = (ids ? ids.split(',') : []).map((id) => client.watch(id));
    return () => {
      for (const stop of stops) stop();
    };
  }, [client, ids]);
  return useLiveList(() => shoots.flatMap(({ id }) => client.day(id) ?? []));
}
