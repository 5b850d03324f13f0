import {
  type Block,
  blockDueAt,
  blockTitle,
  effectiveMinutes,
  formatMinutes,
  isLost,
  line,
  placeOf,
  type Shot,
  shotsOf,
  timeLeft,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StoredImage } from '../files/stored-image';
import { HStack, SPACE, Stack, Tag, Text } from '../kit';
import { UnsignedNote } from '../releases/unsigned-note';
import { useClock, useDay } from '../shoots/shoot-context';
import { Countdown } from './countdown';
import { SlateButtons } from './slate-buttons';

const styles = StyleSheet.create({
  slate: { flexGrow: 1, paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  label: { flexShrink: 1 },
  frame: { flex: 1, minHeight: 80, maxHeight: 320, marginTop: SPACE.s, backgroundColor: 'transparent' },
  middle: { flexGrow: 1, justifyContent: 'center' },
});

interface SlateProps {
  block: Block;
  shot: Shot | undefined;
  /** Hides the less important lines, on a short screen. */
  compact: boolean;
}

function TimeInHand({ block, shot, compact }: SlateProps): ReactNode {
  'use memo';
  const day = useDay();
  const clock = useClock();
  const size = compact ? 'figure' : 'clock';
  const length = effectiveMinutes(day, block);
  const due = blockDueAt(day, block);
  if (shot?.status === 'done')
    return (
      <Text kind={size} colour="green" align="center">
        Got it ✓
      </Text>
    );
  if (shot) return <Countdown small={compact} leftAt={(now) => timeLeft(shot, now)} />;
  if (due) return <Countdown small={compact} leftAt={(now) => due - now} />;
  return (
    <Text kind="figure" align="center">
      {clock(block.plannedStart)}
      <Text kind="title" colour="soft">
        {' '}
        for {formatMinutes(length)}
      </Text>
    </Text>
  );
}

/** What the set is working on, and how long it has. */
export function Slate(props: SlateProps): ReactNode {
  'use memo';
  const { block, shot, compact } = props;
  const day = useDay();
  const shots = shotsOf(day, block.id).filter((other) => !isLost(other));
  const heading = shot
    ? line(blockTitle(block), `shot ${shots.findIndex(({ id }) => id === shot.id) + 1} of ${shots.length}`)
    : block.actualStart
      ? 'Now'
      : 'Up next';
  const about = shot
    ? line(shot.description, shot.size, shot.movement, shot.lens)
    : line(placeOf(day, block)?.name, block.notes);
  return (
    <ScrollView contentContainerStyle={styles.slate} alwaysBounceVertical={false}>
      <HStack>
        <Stack grow gap="none">
          <Text kind="label" colour="soft" numberOfLines={1}>
            {heading}
          </Text>
          <HStack>
            <Text kind="title" role="heading" numberOfLines={1} style={styles.label}>
              {shot?.label ?? blockTitle(block)}
            </Text>
            {shot?.mustGet && <Tag label="Must get" colour="amber" />}
          </HStack>
        </Stack>
        <SlateButtons shooting={shot !== undefined} compact={compact} />
      </HStack>
      {!!about && <Text numberOfLines={compact ? 1 : 3}>{about}</Text>}
      <Stack style={styles.middle}>
        {shot?.image && !compact && (
          <StoredImage file={shot.image} label={`Storyboard frame for ${shot.label}`} style={styles.frame} />
        )}
        <TimeInHand {...props} />
        {shot && <UnsignedNote shotId={shot.id} />}
      </Stack>
    </ScrollView>
  );
}
