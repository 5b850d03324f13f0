import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressProps } from './press-props';
import { DIMMED, themedStyles } from './theme';

const useStyles = themedStyles((theme) => ({
  dimmed: { opacity: DIMMED },
  shaded: { backgroundColor: theme.pressed },
}));

/** Anything that can be tapped. */
export function Press({ pressed: look, onPress, style, ...props }: PressProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      // Android would click, which a microphone hears.
      android_disableSound
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles[look]]}
    />
  );
}
