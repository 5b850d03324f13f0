import { useNow } from '@shootday/client/react';
import { rainText, wetScenes } from '@shootday/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactNode } from 'react';
import { Icon, Press, SPACE, TARGET, Text, themedStyles, useSheets } from '../kit';
import { useClock, useFromDay } from '../shoots/shoot-context';
import { CoverSheet } from './cover-sheet';

const useStyles = themedStyles((theme) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    backgroundColor: theme.amberWash,
  },
  words: { flex: 1 },
}));

export function RainLine(): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const clock = useClock();
  const { open } = useSheets();
  const text = useFromDay((day) => rainText(wetScenes(day, now), now, clock));
  if (!text) return null;
  return (
    <Press pressed="dimmed" onPress={() => open(<CoverSheet />)} style={styles.line}>
      <Icon of={CloudRain} colour="amber" size={20} />
      <Text kind="smallStrong" colour="amber" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.words}>
        {text}
      </Text>
      <Icon of={ChevronRight} colour="amber" size={20} />
    </Press>
  );
}
