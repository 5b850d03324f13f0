import { unsentMailOffer } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';
import { Offer } from './offer';

export function UnsentMail(): ReactNode {
  const act = useAct();
  const offer = unsentMailOffer(useDay());
  if (!offer) return null;
  return (
    <Offer label={offer.label} onAccept={() => act('callsheet.retry', {})}>
      {offer.reason}
    </Offer>
  );
}
