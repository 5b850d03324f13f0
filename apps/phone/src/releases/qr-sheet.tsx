import { useClient } from '@shootday/client/react';
import { COMMON_TEXT, knownSigner, line, listedReleases, releaseName, TERMS_TITLES, termsKindOf } from '@shootday/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import QrIcon from 'lucide-react-native/icons/qr-code';
import { Fragment, type ReactNode, useState } from 'react';
import { Button, Row, Sheet, Stack, Text, useSheets } from '../kit';
import { LinkCode } from '../links/link-code';
import { useClock, useDay } from '../shoots/shoot-context';
import { SignerQuestion } from './signer-question';
import { useStartSigning, type Wanted } from './use-start-signing';

/** One code for each person. An earlier code stays good, so a queue of extras can fill in their forms side by side. */
export function QrSheet({ wanted: first = {} }: { wanted?: Wanted }): ReactNode {
  const client = useClient();
  const day = useDay();
  const clock = useClock();
  const start = useStartSigning();
  const [wanted, setWanted] = useState(() => ({ ...first, id: first.id ?? client.newId() }));
  const [earlierIds, setEarlierIds] = useState<string[]>([]);
  const { id, bookingId, kind, isMinor } = wanted;
  const arrived = listedReleases(day).filter(
    (release) => release.status === 'signed' && [id, ...earlierIds].includes(release.id),
  );
  const used = arrived.some((release) => release.id === id);
  const signer = knownSigner(day, wanted);
  function next(): void {
    setEarlierIds([...earlierIds, id]);
    setWanted({ id: client.newId(), kind: signer.kind, isMinor: signer.isMinor });
  }
  return (
    <Sheet
      title="Scan to sign"
      detail={line(
        TERMS_TITLES[termsKindOf(signer)],
        signer.signerName && `For ${signer.signerName}`,
        'Good for one signature, for 24 hours',
      )}
      footer={<Button kind={used ? 'solid' : 'plain'} label="Next person" onPress={next} />}
    >
      <Stack padded>
        {used ? (
          <Text kind="figure" colour="green" align="center" role="status">
            Signed ✓
          </Text>
        ) : (
          <LinkCode
            key={id}
            ask={() => client.api.post(`shoots/${day.shoot.id}/releases/${id}/qr`, { bookingId, kind, isMinor })}
            instead={<Button kind="solid" label="Sign on this phone instead" onPress={() => start(wanted)} />}
          />
        )}
      </Stack>
      {arrived.reverse().map((release) => (
        <Fragment key={release.id}>
          <Row
            icon={CircleCheck}
            colour="green"
            title={releaseName(release)}
            detail={`Signed ${clock(release.signedAt ?? release.createdAt)}`}
          />
          <SignerQuestion release={release} />
        </Fragment>
      ))}
    </Sheet>
  );
}

export function QrButton({ name, wanted }: { name: string; wanted: Wanted }): ReactNode {
  const { open } = useSheets();
  return (
    <Button
      label={COMMON_TEXT.qrCodeFor(name)}
      icon={QrIcon}
      iconOnly
      kind="quiet"
      onPress={() => open(<QrSheet wanted={wanted} />)}
    />
  );
}
