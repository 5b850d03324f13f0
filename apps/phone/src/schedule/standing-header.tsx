import { useNow } from '@shootday/client/react';
import { type Standing, standing } from '@shootday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Across, BackButton, SPACE, Stack, Text, TONE_COLOURS, themedStyles, useIsTablet } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { LateWarning } from './late-warning';

const useStyles = themedStyles((theme) => ({
  header: { borderBottomWidth: 2, borderColor: theme.ink },
  figures: { height: 72, paddingRight: SPACE.l },
  headline: { lineHeight: 42, maxHeight: 46, flexShrink: 0 },
  // On a narrow phone it takes two lines.
  unit: { flexShrink: 1, alignSelf: 'flex-end', lineHeight: 16, paddingBottom: 5 },
}));

function Headline({ projection, headline, tone }: Standing): ReactNode {
  'use memo';
  const colour = TONE_COLOURS[tone];
  const styles = useStyles();
  const figure = projection.minutesBehind > 0 ? String(projection.minutesBehind) : '';
  if (!figure)
    return (
      <Text kind="title" colour={colour} maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.headline}>
        {headline}
      </Text>
    );
  return (
    <Across accessible gap="none">
      <Text kind="figure" colour={colour} style={styles.headline}>
        {figure}
        <Text kind="small"> </Text>
      </Text>
      <Text kind="smallStrong" colour={colour} maxFontSizeMultiplier={1.1} numberOfLines={2} style={styles.unit}>
        {headline.slice(figure.length + 1)}
      </Text>
    </Across>
  );
}

/** Where the day stands, above every tab. Its height never changes. */
export function StandingHeader(): ReactNode {
  'use memo';
  const styles = useStyles();
  const day = useDay();
  const clock = useClock();
  const tablet = useIsTablet();
  const stands = standing(day, useNow());
  const { projection, forecast } = stands;
  const small = { align: 'right', maxFontSizeMultiplier: 1.1 } as const;
  return (
    <View role="banner" style={styles.header}>
      <Across gap={tablet ? 'l' : 'none'} style={styles.figures}>
        {/* On a tablet, a screen below may have a Back of its own. */}
        <BackButton to={tablet ? 'Shoots' : undefined} />
        <Stack grow gap="none">
          <Headline {...stands} />
          <LateWarning />
        </Stack>
        <Stack gap="none">
          <Text kind="strong" {...small}>
            Wrap {clock(projection.wrap)}
          </Text>
          <Text kind="small" colour="soft" {...small}>
            Due {clock(day.shoot.wrapTime)}
          </Text>
          {forecast.wrap !== projection.wrap && (
            <Text kind="smallStrong" colour={forecast.minutesBehind > 0 ? 'red' : 'soft'} {...small}>
              By the clock {clock(forecast.wrap)}
            </Text>
          )}
        </Stack>
      </Across>
    </View>
  );
}
