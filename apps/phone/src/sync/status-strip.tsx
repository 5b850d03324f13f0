import { NavigationContainerRefContext, type NavigationProp, useNavigation } from '@react-navigation/native';
import { syncBanner } from '@shootday/client';
import { useLive } from '@shootday/client/react';
import { type ReactNode, use } from 'react';
import { Press, SPACE, Text, themedStyles } from '../kit';
import type { RootRoutes } from '../navigation/routes';

const useStyles = themedStyles((theme) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: 32, paddingHorizontal: SPACE.l },
  soft: { backgroundColor: theme.panel },
  amber: { backgroundColor: theme.amberWash },
  red: { backgroundColor: theme.redWash },
  message: { flex: 1 },
}));

interface StatusStripProps {
  resting: string;
  /** Shows `resting` as a warning. */
  warns?: boolean;
  clock?: string;
}

/** The offline banner. It is always there, saying `resting` while all is well, so nothing moves when signal goes. */
export function StatusStrip({ resting, warns, clock }: StatusStripProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<RootRoutes>>();
  const container = use(NavigationContainerRefContext);
  const banner = useLive(syncBanner);
  const offline = useLive((client) => client.connection === 'offline');
  const refused = useLive((client) => client.notApplied.length > 0);
  const colour = refused ? 'red' : offline || warns ? 'amber' : 'soft';
  return (
    <Press
      role={banner ? 'button' : undefined}
      disabled={!banner}
      hitSlop={SPACE.s}
      // While a release is being signed, a stranger holds the phone.
      onPress={() => container?.getCurrentRoute()?.name !== 'Signing' && navigation.navigate('NotApplied')}
      style={[styles.strip, styles[colour]]}
    >
      <Text
        kind={banner || warns ? 'smallStrong' : 'small'}
        colour={colour}
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.message}
      >
        {banner ?? resting}
      </Text>
      {/* The two counts need the whole line. */}
      {!(offline && refused) && (
        <Text kind="smallStrong" maxFontSizeMultiplier={1.2}>
          {clock}
        </Text>
      )}
    </Press>
  );
}
