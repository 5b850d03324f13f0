import { useClient, useLive } from '@shootday/client/react';
import type { Day, Shoot } from '@shootday/core';
import { useEffect, useRef } from 'react';

/** Opens several shoots, and gives those that have arrived. */
export function useDays(shoots: readonly Shoot[]): readonly Day[] {
  const client = useClient();
  const known = useRef<readonly Day[]>([]);
  const ids = shoots.map(({ id }) => id).join();
  useEffect(() => {
    const stops = (ids ? ids.split(',') : []).map((id) => client.watch(id));
    return () => {
      for (const stop of stops) stop();
    };
  }, [client, ids]);
  return useLive(() => {
    const days = shoots.flatMap(({ id }) => client.day(id) ?? []);
    if (days.length !== known.current.length || days.some((day, index) => day !== known.current[index]))
      known.current = days;
    return known.current;
  });
}
