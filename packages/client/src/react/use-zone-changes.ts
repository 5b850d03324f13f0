import { zoneRules, zoneTable } from '@shootday/core';
import { useEffect, useState } from 'react';
import type { Client } from '../client';

/** How often the server's table has changed the rules of a shoot's zone. Screens memoise times, so they must start over. */
export function useZoneChanges(client: Client | undefined): number {
  const [changes, setChanges] = useState(0);
  useEffect(() => {
    let shownBy = zoneTable();
    return client?.subscribe(() => {
      const before = shownBy;
      shownBy = zoneTable();
      if (
        shownBy !== before &&
        client.shoots().some(({ timeZone }) => zoneRules(before, timeZone) !== zoneRules(shownBy, timeZone))
      )
        setChanges((count) => count + 1);
    });
  }, [client]);
  return changes;
}
