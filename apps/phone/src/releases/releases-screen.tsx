import { useFocusEffect } from '@react-navigation/native';
import { pruneDrafts, type SigningDraft } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import {
  disputedReleases,
  isMinor,
  line,
  listedReleases,
  PEOPLE_TEXT,
  pendingReleases,
  RELEASE_STATE_LABELS,
  RELEASE_TEXT,
  type Release,
  type ReleaseState,
  releaseDetail,
  releaseName,
  releaseState,
  releasesToTextByHand,
  searchable,
  talentWithoutRelease,
} from '@shootday/core';
import QrIcon from 'lucide-react-native/icons/qr-code';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useCallback, useState } from 'react';
import {
  Button,
  Empty,
  HStack,
  List,
  Row,
  Screen,
  SearchField,
  SectionHeading,
  type Signal,
  SPACE,
  Stack,
  Tag,
  useSheets,
} from '../kit';
import { useOpenedItem } from '../navigation/use-opened-item';
import { useDay, useMay } from '../shoots/shoot-context';
import { TextNextButton } from '../texts/text-next-button';
import { NewReleaseSheet } from './new-release-sheet';
import { QrSheet } from './qr-sheet';
import { ReleaseSheet, UnsignedSheet } from './release-sheet';
import { SomeoneOnCameraSheet } from './someone-on-camera-sheet';
import { useStartSigning } from './use-start-signing';

const SEARCHED_FROM = 20;
const STATE_COLOURS: Partial<Record<ReleaseState, Signal>> = {
  pending: 'amber',
  files_waiting: 'accent',
  signed: 'green',
};

interface Line {
  key: string;
  title: string;
  detail?: string;
  tag?: ReactNode;
  /** A heading has none. */
  onPress?(): unknown;
}

function useDrafts(): SigningDraft[] {
  const client = useClient();
  const { shoot, releases, bookings } = useDay();
  const [drafts, setDrafts] = useState<SigningDraft[]>([]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a form goes when its person signs elsewhere, or is removed or erased
  useFocusEffect(useCallback(() => void pruneDrafts(client).then(setDrafts), [client, releases, bookings]));
  return drafts.filter((draft) => draft.shootId === shoot.id);
}

function useSections(): [heading: string, lines: Line[]][] {
  const day = useDay();
  const { open } = useSheets();
  const start = useStartSigning();
  const disputed = disputedReleases(day);
  function lineOf(release: Release): Line {
    const state = releaseState(release);
    return {
      key: release.id,
      title: releaseName(release),
      detail: line(releaseDetail(day, release), release.problem),
      tag: disputed.includes(release) ? (
        <Tag label="Check name" colour="amber" />
      ) : (
        <Tag label={RELEASE_STATE_LABELS[state]} colour={release.problem ? 'red' : STATE_COLOURS[state]} />
      ),
      onPress: () => open(<ReleaseSheet id={release.id} />),
    };
  }
  const drafts = useDrafts().map((draft) => ({
    key: `draft ${draft.id}`,
    title: draft.signerName || 'No name yet',
    detail: 'Tap to go on',
    onPress: () => start(draft),
  }));
  const talent = talentWithoutRelease(day).map((booking) => ({
    key: booking.id,
    title: booking.personName,
    detail: line(booking.role, isMinor(booking) && 'Minor', !booking.checkedInAt && 'Not in yet'),
    onPress: () => open(<UnsignedSheet wanted={{ bookingId: booking.id }} />),
  }));
  const latestWith = (status: Release['status']): Line[] =>
    listedReleases(day)
      .filter((release) => release.status === status && !disputed.includes(release))
      .reverse()
      .map(lineOf);
  return [
    ['Half-finished', drafts],
    ['Signed in another name', disputed.map(lineOf)],
    ['Pending', pendingReleases(day).map(lineOf)],
    [RELEASE_TEXT.unsignedTalent, talent],
    ['Signed', latestWith('signed')],
    ['Void', latestWith('void')],
  ];
}

function Controls(): ReactNode {
  const { open } = useSheets();
  const linksWait = releasesToTextByHand(useDay()).length > 0;
  return (
    <>
      {linksWait && <TextNextButton />}
      <HStack>
        <Button grow={3} label="Someone on camera" onPress={() => open(<SomeoneOnCameraSheet />)} />
        <Button grow={2} icon={QrIcon} label="Show QR" onPress={() => open(<QrSheet />)} />
      </HStack>
      <Button kind="solid" icon={Signature} label="New release" onPress={() => open(<NewReleaseSheet />)} />
    </>
  );
}

export function ReleasesScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const sections = useSections();
  useOpenedItem(ReleaseSheet);
  const lines = sections.flatMap(([title, all]): Line[] => {
    const found = searchable(all, (each) => `${each.title} ${each.detail}`)(query);
    return found.length > 0 ? [{ key: title, title, detail: String(found.length) }, ...found] : [];
  });
  return (
    <Screen
      footer={useMay('release.add') && <Controls />}
      tools={
        (!!query || lines.length > SEARCHED_FROM) && (
          <Stack style={{ padding: SPACE.s }}>
            <SearchField label={RELEASE_TEXT.search} value={query} onChange={setQuery} />
          </Stack>
        )
      }
    >
      <List
        items={lines}
        keyOf={({ key }) => key}
        kindOf={({ onPress }) => (onPress ? 'row' : 'heading')}
        draw={({ title, detail, tag, onPress }) =>
          onPress ? (
            <Row title={title} detail={detail} trailing={tag} onPress={onPress} />
          ) : (
            <SectionHeading title={title} aside={detail} />
          )
        }
        empty={
          <Empty
            icon={Signature}
            title={query ? PEOPLE_TEXT.noMatch : 'No releases yet.'}
            hint="Anyone on camera can sign on this phone, even with no signal, or on their own by QR code."
          />
        }
      />
    </Screen>
  );
}
