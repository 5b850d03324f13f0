import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { RADIUS, type Signal, SPACE, useTheme } from './theme';

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2 * SPACE.xl,
    paddingHorizontal: SPACE.xl,
  },
  callout: { borderRadius: RADIUS, padding: SPACE.m },
});

/** Stands where a list has nothing, and says what to do next. */
export function Empty({
  icon,
  title,
  hint,
  children,
}: {
  icon: Glyph;
  title: string;
  hint?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack gap="m" style={styles.empty}>
      <Icon of={icon} colour="soft" size={40} />
      <Text kind="strong" align="center">
        {title}
      </Text>
      {!!hint && (
        <Text kind="small" colour="soft" align="center">
          {hint}
        </Text>
      )}
      {children}
    </Stack>
  );
}

/** A message set apart. Without one it takes no room. A red one is read out at once. */
export function Callout({ colour, children }: { colour?: Signal; children: string | undefined }): ReactNode {
  const theme = useTheme();
  if (!children) return null;
  return (
    <View
      role={colour === 'red' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: colour ? theme[`${colour}Wash`] : theme.panel }]}
    >
      <Text kind="small" colour={colour ?? 'soft'}>
        {children}
      </Text>
    </View>
  );
}
