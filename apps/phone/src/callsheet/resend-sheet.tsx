import { type CallRecipient, isMinor, resendTo } from '@shootday/core';
import type { ReactNode } from 'react';
import { AddressSheet } from '../members/address-sheet';
import { useAct } from '../sync/use-act';

export function ResendSheet({ person: { booking, email, send } }: { person: CallRecipient }): ReactNode {
  const act = useAct();
  return (
    <AddressSheet
      title={`Send to ${booking.personName}`}
      email={email}
      isMinor={isMinor(booking)}
      failure={send?.failure}
      sendLabel="Send to this address"
      onSend={(to) => resendTo(act, booking, to)}
    />
  );
}
