import {
  type Block,
  blockDueAt,
  blockTitle,
  effectiveMinutes,
  formatMinutes,
  isLost,
  line,
  numberedTitle,
  placeOf,
  type Shot,
  shotsOf,
  slatedClips,
  timeLeft,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { StoredImage } from '../files/stored-image';
import { BAR_GROWTH, HStack, LITTLE_GROWTH, SPACE, Stack, Tag, Text, TextGrowth } from '../kit';
import { UnsignedNote } from '../releases/unsigned-note';
import { useClock, useDay } from '../shoots/shoot-context';
import { RainButton } from '../weather/rain-line';
import { Countdown } from './countdown';
import { SlateButtons } from './slate-buttons';

const LONG_NAME = 20;

const styles = StyleSheet.create({
  slate: { flex: 1, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs },
  // Where room is short the words scroll, and the countdown stays.
  words: { flexGrow: 0 },
  label: { maxWidth: '100%' },
  name: { rowGap: 0 },
  frame: { flex: 1, minHeight: 80, maxHeight: 320, marginTop: SPACE.s, backgroundColor: 'transparent' },
  middle: { flexGrow: 1, justifyContent: 'center' },
});

interface SlateProps {
  block: Block;
  shot: Shot | undefined;
  /** Hides the less important lines, on a short screen. */
  compact: boolean;
  withClips: boolean;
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
  const position = `shot\u00a0${shots.findIndex(({ id }) => id === shot?.id) + 1}\u00a0of\u00a0${shots.length}`;
  const heading = shot ? line(blockTitle(block), position) : block.actualStart ? 'Now' : 'Up next';
  const name = shot?.label ?? numberedTitle(block);
  const about = shot
    ? line(shot.description, shot.size, shot.movement, shot.lens)
    : line(placeOf(day, block)?.name, block.notes);
  // A long name takes the whole width, above the buttons.
  const isLong = name.length > LONG_NAME;
  const title = (
    <HStack wrap style={styles.name}>
      <Text kind={isLong ? 'strong' : 'title'} role="heading" style={styles.label}>
        {name}
      </Text>
      {shot?.mustGet && <Tag label="Must get" colour="amber" />}
    </HStack>
  );
  return (
    <View style={styles.slate}>
      <ScrollView style={styles.words} alwaysBounceVertical={false}>
        <TextGrowth value={compact ? LITTLE_GROWTH : BAR_GROWTH}>
          {isLong && title}
          <HStack>
            <Stack grow gap="none">
              <Text kind="label" colour="soft" numberOfLines={compact ? 1 : 2}>
                {heading}
              </Text>
              {!isLong && title}
            </Stack>
            <RainButton compact={compact} />
            <SlateButtons shooting={shot !== undefined} compact={compact} />
          </HStack>
        </TextGrowth>
        {!!about && <Text maxFontSizeMultiplier={BAR_GROWTH}>{about}</Text>}
      </ScrollView>
      <Stack style={styles.middle}>
        {shot?.image && !compact && (
          <StoredImage file={shot.image} label={`Storyboard frame for ${shot.label}`} style={styles.frame} />
        )}
        <TextGrowth value={LITTLE_GROWTH}>
          <TimeInHand {...props} />
          {shot && props.withClips && (
            <Text kind="smallStrong" colour="soft" align="center" numberOfLines={compact ? 1 : 2}>
              {slatedClips(day, shot)}
            </Text>
          )}
          {shot && <UnsignedNote shotId={shot.id} />}
        </TextGrowth>
      </Stack>
    </View>
  );
}
