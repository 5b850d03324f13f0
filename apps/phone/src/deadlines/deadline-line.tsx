import { type Advice, advice, type Tone } from '@shootday/core';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  HStack,
  Icon,
  LITTLE_GROWTH,
  Press,
  SPACE,
  TARGET,
  Text,
  TextGrowth,
  type Theme,
  TONE_COLOURS,
  useSheets,
  useTheme,
} from '../kit';
import { useClock, useMay } from '../shoots/shoot-context';
import { DeadlinesSheet } from './deadlines-sheet';
import { RecordSheet } from './record-sheet';
import { RescueSheet } from './rescue-sheet';
import { useDaySituation } from './situation';

const GROUNDS: Record<Tone, keyof Theme> = { late: 'redWash', 'at risk': 'amberWash', good: 'panel', neutral: 'panel' };

const LONG_TEXT = 40;

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: TARGET, paddingLeft: SPACE.m },
  words: { flex: 1 },
  // Three such lines are as tall as the bar.
  dense: { fontSize: 14, lineHeight: 16 },
});

function Line(): ReactNode {
  'use memo';
  const theme = useTheme();
  const clock = useClock();
  const { open } = useSheets();
  const seen = useDaySituation();
  if (seen?.situation.day.shoot.calledOff) return null;
  const tightest = seen && advice(seen.situation.day, seen.outlook, seen.situation.now, clock);
  const { text, tone, toRecord }: Advice = tightest ?? { text: 'No deadline is ahead', tone: 'neutral' };
  return (
    <HStack gap="none" style={{ backgroundColor: theme[GROUNDS[tone]] }}>
      <Press pressed="dimmed" onPress={() => open(<DeadlinesSheet />)} style={styles.line}>
        <Icon of={tone === 'late' ? TriangleAlert : Timer} colour={TONE_COLOURS[tone]} size={20} />
        <Text
          kind="smallStrong"
          colour={TONE_COLOURS[tone]}
          numberOfLines={3}
          maxFontSizeMultiplier={LITTLE_GROWTH}
          style={[styles.words, text.length > LONG_TEXT && styles.dense]}
        >
          {text}
        </Text>
      </Press>
      <TextGrowth value={LITTLE_GROWTH}>
        {toRecord ? (
          <Button kind="quiet" label="Record it" onPress={() => open(<RecordSheet prospect={toRecord} />)} />
        ) : (
          tone === 'late' && <Button kind="quiet" label="Save the day" onPress={() => open(<RescueSheet />)} />
        )}
      </TextGrowth>
    </HStack>
  );
}

/** The tightest deadline, for those who can act on it. Its place is always kept, so nothing moves when it changes. */
export function DeadlineLine(): ReactNode {
  return useMay('shoot.rescue') && <Line />;
}
