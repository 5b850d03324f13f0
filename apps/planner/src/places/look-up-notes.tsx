import { type LookUpState, useIsOneOf } from '@shootday/client/react';
import { OWNERS, PLACES_TEXT, zoneOffer } from '@shootday/core';
import type { ReactNode } from 'react';
import { Offer } from '../callsheet/offer';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';

/** The owner's consent, a failure, or a pin in another time zone. */
export function LookUpNotes({ lookUp: { services, problem, timeZone, tryAgain } }: { lookUp: LookUpState }): ReactNode {
  const act = useAct();
  const day = useDay();
  const { id, lookUps } = useLoadedWorkspace().settings;
  const owner = useIsOneOf(OWNERS);
  const zone = zoneOffer(day, timeZone);
  if (!useMay('location.edit') || day.locations.size === 0) return null;
  return (
    <>
      {!lookUps && services && (
        <Offer
          color="accent"
          label={PLACES_TEXT.turnOn}
          onAccept={owner ? () => act('workspace.edit', { id, set: { lookUps: true } }) : undefined}
        >
          <b>{PLACES_TEXT.offer}</b> {owner ? PLACES_TEXT.whatIsSent(services) : PLACES_TEXT.askOwner}
        </Offer>
      )}
      {lookUps && problem && (
        <Offer label="Try again" onAccept={tryAgain}>
          {problem} You can still send the callsheet.
        </Offer>
      )}
      {zone && (
        <Offer label={zone.label} onAccept={() => act('shoot.edit', zone.args)}>
          {zone.text}
        </Offer>
      )}
    </>
  );
}
