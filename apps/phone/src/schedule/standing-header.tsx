import { useNow } from '@shootday/client/react';
import { describePlannedWrap, type Standing, standing } from '@shootday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDayAfterPaint, useDaySituation } from '../deadlines/situation';
import { BackButton, HStack, SPACE, Stack, Text, TONE_COLOURS, themedStyles, useWindowShape } from '../kit';
import { useClock } from '../shoots/shoot-context';
import { useLateWarning } from './use-late-warning';

const useStyles = themedStyles((theme) => ({
  header: { borderBottomWidth: 2, borderColor: theme.ink },
  figures: { height: 50, paddingRight: SPACE.l },
  cause: { height: 22, alignItems: 'flex-start', justifyContent: 'flex-end', paddingHorizontal: SPACE.l },
  between: { flex: 2 },
  keeps: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
  headline: { lineHeight: 42, maxHeight: 46, flexShrink: 0 },
  // It wraps to two lines on a narrow phone.
  unit: { flexShrink: 1, alignSelf: 'flex-end', lineHeight: 16, paddingBottom: 5, paddingRight: SPACE.s },
}));

function Headline({ headline, tone }: Pick<Standing, 'headline' | 'tone'>): ReactNode {
  'use memo';
  const colour = TONE_COLOURS[tone];
  const styles = useStyles();
  const [figure] = /^\d+/.exec(headline) ?? [];
  if (!figure)
    return (
      <Text kind="title" colour={colour} maxFontSizeMultiplier={1} numberOfLines={1} style={styles.headline}>
        {headline}
      </Text>
    );
  return (
    <HStack accessible gap="none">
      <Text kind="figure" colour={colour} style={styles.headline}>
        {figure}
        <Text kind="small"> </Text>
      </Text>
      <Text kind="smallStrong" colour={colour} maxFontSizeMultiplier={1} numberOfLines={2} style={styles.unit}>
        {headline.slice(figure.length + 1)}
      </Text>
    </HStack>
  );
}

/** Why the day will not end as projected. A shot that is over its time is said even when it changes nothing. */
function CauseLine({ projection, forecast, cause }: Standing): ReactNode {
  'use memo';
  const styles = useStyles();
  const clock = useClock();
  const late = useLateWarning();
  const { name, fact } = late ?? cause ?? {};
  const result = cause && forecast.wrap !== projection.wrap ? `, so wrap ${clock(forecast.wrap)}` : '';
  const text = {
    kind: 'smallStrong',
    colour: late || forecast.minutesBehind > 0 ? 'red' : 'soft',
    maxFontSizeMultiplier: 1,
    numberOfLines: 1,
  } as const;
  return (
    <HStack accessible gap="none" style={styles.cause}>
      <Text {...text} style={styles.shrinks}>
        {name}
      </Text>
      <Text {...text} style={styles.keeps}>
        {fact && `\u00a0${fact}${result}`}
      </Text>
    </HStack>
  );
}

/** Where the day stands, above every tab. Its height never changes. */
export function StandingHeader(): ReactNode {
  'use memo';
  const styles = useStyles();
  const clock = useClock();
  const shape = useWindowShape();
  const tablet = shape === 'tablet';
  const now = useNow();
  const seen = useDaySituation();
  const day = useDayAfterPaint();
  const stands = standing(day, now, seen?.outlook);
  const { projection } = stands;
  const cause = <CauseLine {...stands} />;
  const small = { align: 'right', maxFontSizeMultiplier: 1 } as const;
  return (
    <View role="banner" style={styles.header}>
      <HStack gap={tablet ? 'l' : 'none'} style={styles.figures}>
        {/* On a tablet, a screen below may have a Back of its own. */}
        <BackButton to={tablet ? 'Shoots' : undefined} />
        <Stack grow gap="none">
          <Headline headline={stands.headline} tone={stands.tone} />
        </Stack>
        {shape === 'sideways' && <View style={styles.between}>{cause}</View>}
        <Stack gap="none">
          <Text kind="strong" {...small}>
            Wrap {clock(projection.wrap)}
          </Text>
          <Text kind="small" colour="soft" {...small}>
            {describePlannedWrap(stands, day.shoot, clock)}
          </Text>
        </Stack>
      </HStack>
      {shape !== 'sideways' && cause}
    </View>
  );
}
