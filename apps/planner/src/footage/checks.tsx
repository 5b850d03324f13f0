import { Alert, Anchor, Button, Group, Text } from '@mantine/core';
import {
  type CameraTrack,
  cameraTitle,
  count,
  formatStopwatch,
  line,
  type MissingFootage,
  SECOND,
  sortBy,
  takeLength,
  takeName,
  takeVerdict,
  unexplainedGaps,
} from '@shootday/core';
import { CircleCheck, OctagonX, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { useClock, useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';

const MAX_OFFERS = 10;

interface Opens {
  onOpen(clipId: string): void;
}

export function ApprovedTakes({ missing, onOpen }: Opens & { missing: readonly MissingFootage[] }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const approved = day.takes.where('approved', true).length;
  if (approved === 0) return null;
  if (missing.length === 0)
    return (
      <Alert role="status" color="green" icon={<CircleCheck />} title="Every approved take has a clip.">
        That says the files are there. It does not check that a copy is whole.
      </Alert>
    );
  const title = `${count(missing.length, 'approved take is', 'approved takes are')} missing a clip. Wipe no card yet.`;
  return (
    <Alert color="red" icon={<OctagonX />} title={title}>
      {missing.map(({ take, lacks, mayBeIn }) => (
        <Text key={take.id} size="sm">
          <b>{takeName(day, take)}</b> at {clock(take.rolledAt)} lacks {lacks.join(', ')}.
          {mayBeIn.length > 0 && ' It may be in'}
          {mayBeIn.map(({ id, name }) => (
            <Anchor
              key={id}
              component="button"
              inherit
              c="inherit"
              ml={6}
              underline="always"
              onClick={() => onOpen(id)}
            >
              {name}
            </Anchor>
          ))}
        </Text>
      ))}
    </Alert>
  );
}

export function Gaps({ tracks }: { tracks: readonly CameraTrack[] }): ReactNode {
  const day = useDay();
  return unexplainedGaps(day, tracks).map(({ camera, takes }) => (
    <Alert
      key={camera}
      role="status"
      color="amber"
      icon={<TriangleAlert />}
      title={`${cameraTitle(camera)} has no clip of ${count(takes.length, 'approved take')}. Ask whether it sat out.`}
    >
      {takes.map((take) => takeName(day, take)).join(', ')}
    </Alert>
  ));
}

export function Offers({ onOpen }: Opens): ReactNode {
  const day = useDay();
  const clock = useClock();
  const act = useAct();
  const offers = day.clips.all().flatMap((clip) => {
    const take = day.takes.get(clip.offeredTakeId);
    return take ? { id: clip.id, clip, take } : [];
  });
  if (offers.length === 0) return null;
  return (
    <Section
      title={count(offers.length, 'doubtful match', 'doubtful matches')}
      about="No export gives them a take until you accept it. Accepting one may settle that camera’s others."
    >
      <RecordList
        rows={sortBy(offers, ({ take }) => take.rolledAt).slice(0, MAX_OFFERS)}
        columns={[
          {
            head: 'Clip',
            line: 'first',
            cell: ({ clip }) => (
              <TwoLines
                first={clip.name}
                second={line(formatStopwatch(clip.seconds * SECOND), cameraTitle(clip.camera))}
              />
            ),
          },
          {
            head: 'May be',
            cell: ({ take }) => (
              <TwoLines
                first={takeName(day, take)}
                second={line(formatStopwatch(takeLength(take, 0)), clock(take.rolledAt), takeVerdict(take))}
              />
            ),
          },
          {
            head: 'Answer',
            line: 'last',
            right: true,
            cell: ({ id, clip, take }) => (
              <Group gap="xs" justify="end" wrap="nowrap">
                <Button
                  size="xs"
                  variant="light"
                  aria-label={`Accept ${clip.name}`}
                  onClick={() => act('clip.match', { id, takeId: take.id })}
                >
                  Accept
                </Button>
                <Button
                  size="xs"
                  variant="default"
                  aria-label={`Not a take: ${clip.name}`}
                  onClick={() => act('clip.match', { id, takeId: null })}
                >
                  Not a take
                </Button>
                <Button size="xs" variant="default" aria-label={`Change ${clip.name}`} onClick={() => onOpen(id)}>
                  Change
                </Button>
              </Group>
            ),
          },
        ]}
      />
      {offers.length > MAX_OFFERS && <Text size="sm">The timeline has the other {offers.length - MAX_OFFERS}.</Text>}
    </Section>
  );
}
