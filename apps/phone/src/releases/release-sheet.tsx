import {
  copyProgress,
  knownSigner,
  METHOD_LABELS,
  RELEASE_TEXT,
  type Release,
  releaseDetail,
  releaseName,
  releaseState,
} from '@shootday/core';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import QrIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StoredImage } from '../files/stored-image';
import { Button, ButtonRow, Callout, Row, Sheet, Stack, useSheets } from '../kit';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { MailCopySheet } from './mail-copy-sheet';
import { MailLinkSheet } from './mail-link-sheet';
import { QrSheet } from './qr-sheet';
import { SignerQuestion } from './signer-question';
import { usePresentRelease } from './use-present-release';
import { useStartSigning, type Wanted } from './use-start-signing';

function Notes({ children }: { children: string | undefined }): ReactNode {
  return (
    !!children && (
      <Stack padded>
        <Callout colour="amber">{children}</Callout>
      </Stack>
    )
  );
}

/** The ways to get a signature from someone who has not given one. */
export function UnsignedSheet({ wanted }: { wanted: Wanted }): ReactNode {
  const day = useDay();
  const act = useAct();
  const start = useStartSigning();
  const { open } = useSheets();
  const mayChange = useMay('release.add');
  const release = day.releases.get(wanted.id);
  return (
    <Sheet
      title={knownSigner(day, wanted).signerName ?? 'Someone on camera'}
      detail={release ? releaseDetail(day, release) : 'No release yet'}
    >
      {!!release?.description && <Row title="Look for" detail={release.description} />}
      <Notes>{mayChange ? release?.problem : 'The day is locked, so it takes no new releases.'}</Notes>
      {mayChange && (
        <>
          <Row icon={Signature} title="Sign on this phone" onPress={() => start(wanted)} />
          <Row icon={QrIcon} title="Show a QR code" onPress={() => open(<QrSheet wanted={wanted} />)} />
          <Row icon={Mail} title={RELEASE_TEXT.mailLink} onPress={() => open(<MailLinkSheet wanted={wanted} />)} />
          {!!release && (
            <Row icon={Trash} title="No release is needed" onPress={() => act('release.remove', { id: release.id })} />
          )}
        </>
      )}
    </Sheet>
  );
}

function SignedSheet({ release }: { release: Release }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const present = usePresentRelease();
  const { open } = useSheets();
  const { signedAt, photo, problem } = release;
  const state = releaseState(release);
  const facts = {
    Signed: signedAt && `${clock(signedAt)} · ${METHOD_LABELS[release.method]}`,
    Contact: release.signerContact,
    Guardian: release.guardianName,
    'Guardian’s contact': release.guardianContact,
    Address: release.address,
  };
  const buttons = (
    <ButtonRow>
      <Button grow icon={FileText} label="View PDF" onPress={() => present(release, 'view')} />
      <Button grow kind="solid" icon={Share} label="Share PDF" onPress={() => present(release, 'share')} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={releaseName(release)}
      detail={releaseDetail(day, release)}
      footer={release.status === 'signed' && buttons}
    >
      <SignerQuestion release={release} />
      {state === 'files_waiting' && (
        <Notes>
          It is signed. The server seals its PDF once the files have come from the phone that it was signed on.
        </Notes>
      )}
      <Notes>{state === 'void' ? `Void: ${release.voidReason}` : problem}</Notes>
      {Object.entries(facts).map(([title, detail]) => !!detail && <Row key={title} title={title} detail={detail} />)}
      {release.status === 'signed' && (
        <Row
          icon={Mail}
          title="Mail their copy"
          detail={copyProgress(release, clock)}
          onPress={() => open(<MailCopySheet release={release} />)}
        />
      )}
      {!!photo && (
        <Stack padded>
          <StoredImage file={photo} label="Their photo" />
        </Stack>
      )}
    </Sheet>
  );
}

export function ReleaseSheet({ id }: { id: string }): ReactNode {
  const release = useDay().releases.get(id);
  if (!release) return <Sheet title="This release was removed." />;
  return release.status === 'pending' ? <UnsignedSheet wanted={release} /> : <SignedSheet release={release} />;
}
