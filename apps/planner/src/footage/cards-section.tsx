import { Button, Group, TextInput } from '@mantine/core';
import { type Clip, cameraTitle, formatStopwatch, groupBy, idsOf, SECOND, sortBy, sum } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { RecordList } from '../kit/record-list';
import { Section } from '../kit/section';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch } from '../sync/use-act';

interface Card {
  id: string;
  name: string;
  camera: string;
  clips: Clip[];
}

function CardButtons({ name, camera, clips }: Card): ReactNode {
  const act = useAct();
  const dispatch = useDispatch();
  const [typed, setTyped] = useState(camera);
  const ids = idsOf(clips);
  return (
    <Group gap="xs" justify="end" wrap="nowrap">
      <DialogButton
        label="Change camera"
        aria-label={`Change camera of ${name}`}
        title={`Which camera shot ${name}?`}
        confirm="Save"
        onConfirm={() => dispatch('clip.setCamera', { ids, camera: typed })}
      >
        <TextInput
          data-autofocus
          label="Camera"
          description="Cards with the same camera share a clock."
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
      </DialogButton>
      <Button size="xs" variant="default" aria-label={`Remove ${name}`} onClick={() => act('clip.removeMany', { ids })}>
        Remove
      </Button>
    </Group>
  );
}

export function CardsSection(): ReactNode {
  const grouped = groupBy(useDay().clips.all(), ({ camera, card = '' }) => `${camera}\n${card}`);
  const cards = [...grouped].map(([id, clips]): Card => {
    const { camera = '', card = 'Loose files' } = clips[0] ?? {};
    return { id, name: card, camera, clips };
  });
  return (
    <Section title="Cards read">
      <RecordList
        rows={sortBy(cards, ({ id }) => id)}
        columns={[
          { head: 'Card', line: 'first', cell: ({ name }) => name },
          { head: 'From', cell: ({ camera }) => cameraTitle(camera) },
          { head: 'Clips', right: true, cell: ({ clips }) => clips.length },
          { head: 'Matched', right: true, cell: ({ clips }) => clips.filter(({ takeId }) => takeId).length },
          {
            head: 'Length',
            right: true,
            cell: ({ clips }) => formatStopwatch(sum(clips, ({ seconds }) => seconds) * SECOND),
          },
          { head: 'Change', line: 'last', right: true, cell: (card) => <CardButtons {...card} /> },
        ]}
      />
    </Section>
  );
}
