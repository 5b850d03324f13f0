import { type Day, type WrapWarning, wrapWarnings } from '@shootday/core';
import { usePresence } from '../members/use-presence';
import { useClient, useNow, useOffice } from '../react/hooks';

/** The lock's checklist, with the phones that have gone quiet. */
export function useWrapWarnings(day: Day): WrapWarning[] {
  const actorId = useClient().actor.id;
  const office = useOffice();
  const lastHeard = usePresence();
  const now = useNow();
  return wrapWarnings(day, office && { office, actorId, now, lastHeard });
}
