import { useNow } from '@shootday/client/react';
import { rainText, wetScenes } from '@shootday/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { type ReactNode, useMemo } from 'react';
import { Button, Icon, Press, SPACE, TARGET, Text, themedStyles, useSheets } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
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

function useRainText(): string | undefined {
  const now = useNow();
  const clock = useClock();
  const day = useDay();
  return rainText(
    useMemo(() => wetScenes(day, now), [day, now]),
    now,
    clock,
  );
}

/** For a screen that has no room for the line. */
export function RainButton(): ReactNode {
  const { open } = useSheets();
  const text = useRainText();
  return (
    !!text && (
      <Button iconOnly icon={CloudRain} kind="solid" colour="amber" label={text} onPress={() => open(<CoverSheet />)} />
    )
  );
}

export function RainLine(): ReactNode {
  const styles = useStyles();
  const { open } = useSheets();
  const text = useRainText();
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
