import {
  type Block,
  blockTitle,
  contactOf,
  effectiveMinutes,
  formatMinutes,
  line,
  mapLink,
  numberedCast,
  phoneLink,
  placeOf,
  type Slot,
  slipOf,
  toIso,
} from '@shootday/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, HStack, Row, SectionHeading, Stack, Text, useSheets } from '../kit';
import { MoveSceneButton } from '../scenes/move-scene-button';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { TimeSheet } from './time-sheet';

function RecordedTime({
  block,
  field,
  name,
}: {
  block: Block;
  field: 'actualStart' | 'actualEnd';
  name: string;
}): ReactNode {
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMay('block.correctTimes');
  const time = block[field];
  if (!time) return null;
  const label = `${name} ${clock(time)}`;
  const correct = (): void =>
    open(
      <TimeSheet
        title={name}
        detail={blockTitle(block)}
        time={time}
        timeIn={({ blocks }) => blocks.get(block.id)?.[field]}
        onSave={(to) => act('block.correctTimes', { id: block.id, set: { [field]: to } })}
      />,
    );
  return mayChange ? (
    <Button label={label} note="Correct the time" onPress={correct} />
  ) : (
    <Text kind="strong">{label}</Text>
  );
}

function RecordButton({ slot: { block, start } }: { slot: Slot }): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const ask = (): void =>
    open(
      <TimeSheet
        title="Started"
        detail={blockTitle(block)}
        time={toIso(start)}
        onSave={(time) => act('block.record', { id: block.id, start: time })}
      />,
    );
  return useMay('block.record') && <Button label="Record when it was" onPress={ask} />;
}

export function BlockTimes({ slot }: { slot: Slot }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { block, start, end } = slot;
  const length = effectiveMinutes(day, block);
  const plan = line(
    `Planned for ${clock(block.plannedStart)}`,
    formatMinutes(block.plannedMinutes),
    length !== block.plannedMinutes && `now ${formatMinutes(length)}`,
  );
  return (
    <Stack padded>
      <Text kind="figure" colour={slipOf(slot) > 0 && !slot.over ? 'red' : 'ink'}>
        {clock(start)}
        {end > start && !(block.actualStart && block.endInferred) && (
          <Text kind="title" colour="soft">
            {' '}
            to {clock(end)}
          </Text>
        )}
      </Text>
      <Text kind="small" colour="soft">
        {block.type === 'wrap' ? 'Wrap is a fixed time, the same as on the callsheet.' : plan}
      </Text>
      {!!block.mustEndBy && (
        <Text kind="smallStrong" colour="amber">
          Must end by {clock(block.mustEndBy)}
        </Text>
      )}
      {!!block.notes && <Text>{block.notes}</Text>}
      {!!block.cast && <Text kind="smallStrong">Cast: {numberedCast(block)}</Text>}
      <HStack wrap>
        <RecordedTime block={block} field="actualStart" name="Started" />
        {(!!block.actualStart || !block.endInferred) && (
          <RecordedTime block={block} field="actualEnd" name={block.endInferred ? 'Ended by' : 'Ended'} />
        )}
        {slot.over && !block.actualStart && <RecordButton slot={slot} />}
        <MoveSceneButton block={block} />
      </HStack>
    </Stack>
  );
}

export function BlockPlace({ block }: { block: Block }): ReactNode {
  const day = useDay();
  const place = placeOf(day, block);
  const contact = contactOf(day, block);
  if (!place) return null;
  const map = mapLink(place);
  const phone = contact?.phone;
  return (
    <>
      <SectionHeading title="Place" />
      <Row
        icon={MapPin}
        title={place.name}
        detail={place.address}
        onPress={map ? () => Linking.openURL(map) : undefined}
      >
        {!!place.parking && (
          <Text kind="small" colour="soft">
            Parking: {place.parking}
          </Text>
        )}
      </Row>
      {contact && (
        <Row
          icon={Phone}
          title={contact.name ?? 'Ring the location'}
          detail={line('On-site contact', phone)}
          onPress={phone ? () => Linking.openURL(phoneLink(phone)) : undefined}
        />
      )}
    </>
  );
}
