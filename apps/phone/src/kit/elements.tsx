import type { ComponentType, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { BoxProps, PressProps, WordsProps } from './element-props';
import { DIMMED, themedStyles } from './theme';
import { usePressOnRecord } from './use-press-on-record';

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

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
      {...usePressOnRecord(onPress)}
      style={({ pressed }) => [style, pressed && styles[look]]}
    />
  );
}
