import { useClient } from '@shootday/client/react';
import { knownSigner, linkAddress, RELEASE_TEXT, typedAddress } from '@shootday/core';
import type { ReactNode } from 'react';
import { AddressSheet } from '../members/address-sheet';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import type { Wanted } from './use-start-signing';

export function MailLinkSheet({ wanted }: { wanted: Wanted }): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const signer = knownSigner(day, wanted);
  return (
    <AddressSheet
      title={RELEASE_TEXT.mailLink}
      detail="It works for one signature, until a week after the shoot."
      address={linkAddress({ ...day.releases.get(wanted.id), ...signer })}
      isMinor={signer.isMinor}
      sendLabel={RELEASE_TEXT.sendLink}
      onSend={(address) =>
        act('release.invite', {
          id: wanted.id ?? client.newId(),
          bookingId: wanted.bookingId,
          ...typedAddress(address),
        })
      }
    />
  );
}
