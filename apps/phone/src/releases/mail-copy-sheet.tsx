import { copyAddress, RELEASE_TEXT, type Release } from '@shootday/core';
import type { ReactNode } from 'react';
import { AddressSheet } from '../members/address-sheet';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function MailCopySheet({ release }: { release: Release }): ReactNode {
  const act = useAct();
  return (
    <AddressSheet
      title="Mail their copy"
      detail="The release itself does not change."
      mailOnly
      address={copyAddress(useDay(), release)}
      isMinor={release.isMinor}
      failure={release.problem}
      sendLabel={RELEASE_TEXT.sendCopy}
      onSend={(email) => act('release.sendCopy', { id: release.id, email })}
    />
  );
}
