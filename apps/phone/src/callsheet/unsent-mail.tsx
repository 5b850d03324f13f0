import { unsentMailOffer } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Callout } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function UnsentMail(): ReactNode {
  const act = useAct();
  const offer = unsentMailOffer(useDay());
  if (!offer) return null;
  return (
    <>
      <Callout colour="amber">{offer.reason}</Callout>
      <Button label={offer.label} onPress={() => act('callsheet.retry', {})} />
    </>
  );
}
