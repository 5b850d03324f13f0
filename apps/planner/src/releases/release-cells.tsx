import { Badge, Group, Text, TextInput } from '@mantine/core';
import { performOnServer } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import {
  RELEASE_STATE_LABELS,
  type Release,
  type ReleaseState,
  releaseName,
  releaseState,
  type Shoot,
  step,
} from '@shootday/core';
import { fileName, releaseTitle } from '@shootday/documents';
import { type ReactNode, useState } from 'react';
import { DownloadButton } from '../files/download-button';
import { DialogButton } from '../kit/dialog-button';
import { TwoLines } from '../kit/record-list';

const STATE_COLOURS: Record<ReleaseState, string> = {
  pending: 'amber',
  files_waiting: 'accent',
  signed: 'green',
  void: 'gray',
  erased: 'gray',
};

export function StateCell({ release }: { release: Release }): ReactNode {
  const state = releaseState(release);
  return (
    <>
      <Badge variant="light" radius="sm" color={STATE_COLOURS[state]} miw="max-content">
        {RELEASE_STATE_LABELS[state]}
      </Badge>
      <Text size="xs" c={release.voidReason ? 'dimmed' : 'red'}>
        {release.voidReason ?? release.problem}
      </Text>
    </>
  );
}

export function ContactCell({
  release: { signerContact, guardianName, guardianContact },
}: {
  release: Partial<Release>;
}): ReactNode {
  return (
    <TwoLines
      first={signerContact}
      second={
        guardianName && (
          <>
            Guardian {guardianName}
            <br />
            {guardianContact}
          </>
        )
      }
    />
  );
}

interface SignedButtonsProps {
  shoot: Pick<Shoot, 'id' | 'title'>;
  release: Release;
  onVoided?(): void;
  children?: ReactNode;
}

export function SignedButtons({ shoot, release, onVoided, children }: SignedButtonsProps): ReactNode {
  const client = useClient();
  const [reason, setReason] = useState('');
  const { id } = release;
  const name = releaseName(release);
  return (
    <Group gap={6} justify="end" wrap="nowrap">
      {children}
      {release.pdfKey && (
        <DownloadButton
          aria-label={`PDF of ${name}`}
          fileName={fileName(releaseTitle(shoot, release), 'pdf')}
          from={(api) => api.getSigned(`shoots/${shoot.id}/releases/${id}/pdf`)}
        >
          PDF
        </DownloadButton>
      )}
      {release.status === 'signed' && (
        <DialogButton
          label="Void"
          aria-label={`Void: ${name}`}
          color="red"
          title={`Void the release of ${name}?`}
          confirm="Void the release"
          onConfirm={() => performOnServer(client, step('release.void', { id, reason }, shoot.id)).then(onVoided)}
        >
          <Text>
            It no longer counts, and this cannot be undone. Its PDF is kept. To correct a release, void it and have it
            signed again.
          </Text>
          <TextInput label="Reason" data-autofocus value={reason} onChange={({ target }) => setReason(target.value)} />
        </DialogButton>
      )}
    </Group>
  );
}
