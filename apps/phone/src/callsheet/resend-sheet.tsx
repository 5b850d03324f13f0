import { type CallRecipient, isMinor, resendTo, textFailure } from '@shootday/core';
import type { ReactNode } from 'react';
import { AddressSheet } from '../members/address-sheet';
import { useAct } from '../sync/use-act';

export function ResendSheet({ person }: { person: CallRecipient }): ReactNode {
  const { booking, email, textTo, send } = person;
  const textFailed = send && !send.failure ? textFailure(send) : undefined;
  const act = useAct();
  return (
    <AddressSheet
      title={`Send to ${booking.personName}`}
      address={textFailed ? textTo : (email ?? textTo)}
      isMinor={isMinor(booking)}
      failure={send?.failure ?? textFailed}
      sendLabel="Send to this address"
      onSend={(to) => resendTo(act, person, to)}
    />
  );
}
