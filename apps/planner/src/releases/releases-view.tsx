import { Alert, Button, EmptyState, Group, Stack, Text } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import {
  copyAddress,
  copyProgress,
  count,
  disputedReleases,
  knownSigner,
  line,
  linkAddress,
  listedReleases,
  METHOD_LABELS,
  RELEASE_TEXT,
  type Release,
  readPhone,
  releaseDetail,
  releaseEmail,
  releaseName,
  signerQuestion,
  step,
  talentWithoutRelease,
  typedAddress,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import { Signature } from 'lucide-react';
import type { ReactNode } from 'react';
import { DownloadButton } from '../files/download-button';
import { DialogButton } from '../kit/dialog-button';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { LocalMailNote } from '../members/local-mail-note';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';
import { MailButton } from './mail-button';
import { ContactCell, SignedButtons, StateCell } from './release-cells';

const ABOUT_LINKS = 'A link works for one signature, until a week after the shoot. A minor’s goes to their guardian.';

function MailLinkButton({ wanted }: { wanted: Partial<Release> }): ReactNode {
  const client = useClient();
  const dispatch = useDispatch();
  return (
    useMay('release.invite') && (
      <MailButton
        label={RELEASE_TEXT.mailLink}
        title={`Send a link to ${releaseName(wanted)}`}
        confirm={RELEASE_TEXT.sendLink}
        about={ABOUT_LINKS}
        takesPhone
        address={linkAddress(wanted)}
        onSend={(address) =>
          dispatch('release.invite', {
            id: wanted.id ?? client.newId(),
            bookingId: wanted.bookingId,
            ...typedAddress(address),
          })
        }
      />
    )
  );
}

function MailCopyButton({ release }: { release: Release }): ReactNode {
  const dispatch = useDispatch();
  return (
    <MailButton
      label="Mail copy"
      title={`Mail a copy to ${releaseName(release)}`}
      confirm={RELEASE_TEXT.sendCopy}
      about={`${copyProgress(release, useClock())}. The release itself does not change.`}
      address={copyAddress(useDay(), release)}
      onSend={(email) => dispatch('release.sendCopy', { id: release.id, email })}
    />
  );
}

function SignerQuestion({ release }: { release: Release }): ReactNode {
  const act = useAct();
  const question = signerQuestion(useDay(), release);
  return (
    <Alert color="amber" title={question?.title}>
      <Stack gap="xs">
        {question?.answers.map(({ samePerson, label, detail }) => (
          <Group key={label} gap="xs">
            <Button
              variant="default"
              size="xs"
              miw={120}
              onClick={() => act('release.confirmSigner', { id: release.id, samePerson })}
            >
              {label}
            </Button>
            <Text size="sm">{detail}</Text>
          </Group>
        ))}
      </Stack>
    </Alert>
  );
}

function UnsignedTalent(): ReactNode {
  const client = useClient();
  const day = useDay();
  const dispatch = useDispatch();
  const mayInvite = useMay('release.invite');
  const { textProvider, country } = useLoadedWorkspace().settings;
  const talent = talentWithoutRelease(day).map(({ id, role }) => ({
    id,
    role,
    signer: knownSigner(day, { bookingId: id }),
  }));
  const reachable = talent.flatMap(({ id: bookingId, signer }) => {
    const { email, phone } = typedAddress(linkAddress(signer) ?? '');
    const textable = phone && textProvider && readPhone(phone, country).number;
    return textable || releaseEmail(signer) ? { bookingId, email, phone } : [];
  });
  const links = count(reachable.length, 'link');
  const mailAll = (): Promise<unknown> =>
    dispatch('batch', {
      summary: `Send ${links} to sign`,
      actions: reachable.map((to) => step('release.invite', { ...to, id: client.newId() })),
    });
  if (talent.length === 0) return null;
  return (
    <Section
      title={RELEASE_TEXT.unsignedTalent}
      actions={
        mayInvite &&
        reachable.length > 1 && (
          <DialogButton
            variant="filled"
            label="Send links to all"
            title={`Send ${links}?`}
            confirm={`Send ${links}`}
            onConfirm={mailAll}
          >
            <Text>Everyone here who can be mailed or texted gets their own. {ABOUT_LINKS}</Text>
            <LocalMailNote />
          </DialogButton>
        )
      }
    >
      <RecordList
        rows={talent}
        columns={[
          {
            head: 'Name',
            line: 'first',
            width: '30%',
            cell: ({ signer, role }) => (
              <TwoLines first={signer.signerName} second={line(role, signer.isMinor && 'Minor')} />
            ),
          },
          { head: 'Contact', cell: ({ signer }) => <ContactCell release={signer} /> },
          { head: 'Actions', line: 'last', right: true, cell: ({ signer }) => <MailLinkButton wanted={signer} /> },
        ]}
      />
    </Section>
  );
}

export function ReleasesView(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { shoot } = day;
  const releases = listedReleases(day).reverse();
  const archive = (
    <DownloadButton
      fileName={fileName(`Releases ${shoot.title} ${shoot.date}`, 'zip')}
      from={(api) => api.getBytes(`shoots/${shoot.id}/releases.zip`)}
    >
      Download all as a ZIP
    </DownloadButton>
  );
  return (
    <Stack gap="xl" maw={1200}>
      {disputedReleases(day).map((release) => (
        <SignerQuestion key={release.id} release={release} />
      ))}
      <Section
        title="Releases"
        about={`${day.releases.where('status', 'signed').length} signed`}
        actions={releases.length > 0 && archive}
      >
        <RecordList
          empty={
            <EmptyState
              icon={<Signature />}
              title="No releases yet"
              description="They are signed on set, from the phone app’s Releases tab. Anyone ticked as talent under People can be mailed a link from here."
            />
          }
          rows={releases}
          columns={[
            {
              head: 'Name',
              line: 'first',
              width: '30%',
              cell: (release) => <TwoLines first={releaseName(release)} second={releaseDetail(day, release)} />,
            },
            { head: 'Contact', cell: (release) => <ContactCell release={release} /> },
            {
              head: 'Signed',
              width: 120,
              cell: ({ signedAt, method }) =>
                signedAt && <TwoLines first={clock(signedAt)} second={METHOD_LABELS[method]} />,
            },
            { head: 'Status', line: 'beside', cell: (release) => <StateCell release={release} /> },
            {
              head: 'Actions',
              line: 'last',
              right: true,
              cell: (release) =>
                release.status === 'pending' ? (
                  <MailLinkButton wanted={release} />
                ) : (
                  <SignedButtons shoot={shoot} release={release}>
                    {release.status === 'signed' && <MailCopyButton release={release} />}
                  </SignedButtons>
                ),
            },
          ]}
        />
      </Section>
      <UnsignedTalent />
    </Stack>
  );
}
