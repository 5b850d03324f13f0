import { useNow } from '@shootday/client/react';
import { rainText, SKY_LABELS, toMs, type WetSpell, wetScenes } from '@shootday/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { type ReactNode, useMemo } from 'react';
import { useDayAfterPaint } from '../deadlines/situation';
import { Button, Icon, Press, SPACE, TARGET, Text, themedStyles, useSheets } from '../kit';
import { useClock } from '../shoots/shoot-context';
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

function useRain(): { text?: string; spell?: WetSpell; now: number } {
  const now = useNow();
  const clock = useClock();
  const day = useDayAfterPaint();
  const wet = useMemo(() => wetScenes(day, now), [day, now]);
  return { now, text: rainText(wet, now, clock), spell: wet[0]?.spell };
}

/** On Set has no height to spare, so there it stands among the slate's buttons. */
export function RainButton({ compact }: { compact: boolean }): ReactNode {
  const clock = useClock();
  const { open } = useSheets();
  const { text, spell, now } = useRain();
  if (!text || !spell) return null;
  const look = compact
    ? { iconOnly: true, icon: CloudRain, label: text }
    : { label: SKY_LABELS[spell.sky], note: toMs(spell.start) > now ? clock(spell.start) : 'due now', spoken: text };
  return <Button {...look} colour="amber" noteColour="amber" onPress={() => open(<CoverSheet />)} />;
}

export function RainLine(): ReactNode {
  const styles = useStyles();
  const { open } = useSheets();
  const { text } = useRain();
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
