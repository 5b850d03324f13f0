import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Press, SPACE, TARGET, Text, themedStyles, useTheme, useWindowShape } from '../kit';
import { useBadges } from './use-badges';

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  tab: {
    flex: 1,
    minHeight: TARGET + SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  low: { minHeight: TARGET, flexDirection: 'row', gap: SPACE.xs },
  chosen: { borderColor: theme.accent },
  title: { fontSize: 12, lineHeight: 18 },
  onIcon: { position: 'absolute', top: 2, left: '55%' },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: theme.red,
  },
}));

/** The library's own bar clicks on Android, and adds a safe area that the app already keeps. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  'use memo';
  const badges = useBadges();
  const styles = useStyles();
  const theme = useTheme();
  const sideways = useWindowShape() === 'sideways';
  if (state.routes.length < 2) return null;
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const { title, tabBarIcon } = descriptors[key]?.options ?? {};
        const badge = badges[name];
        const focused = index === state.index;
        const colour = focused ? 'accent' : 'soft';
        return (
          <Press
            key={key}
            role="tab"
            aria-selected={focused}
            aria-label={badge ? `${title}, ${badge} waiting` : title}
            pressed="shaded"
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, sideways && styles.low, focused && styles.chosen]}
          >
            {tabBarIcon?.({ focused, color: theme[colour], size: 24 })}
            <Text kind="smallStrong" colour={colour} maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {!!badge && (
              <View style={[styles.badge, !sideways && styles.onIcon]}>
                <Text
                  kind="smallStrong"
                  colour="ground"
                  align="center"
                  maxFontSizeMultiplier={1.1}
                  style={styles.title}
                >
                  {badge}
                </Text>
              </View>
            )}
          </Press>
        );
      })}
    </View>
  );
}
