import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import './press.css';
import type { PressProps } from './press-props';
import { tapHandlers } from './tap-handlers.web';
import { DIMMED, themedStyles } from './theme';

const useStyles = themedStyles((theme) => ({
  dimmed: { '--dimmed': String(DIMMED) } as ViewStyle,
  shaded: { '--shaded': theme.pressed } as ViewStyle,
}));

/** The browser's own button. `Pressable` would render again for each of hover, focus, press and release. */
export function Press({ pressed, onPress, onLongPress, style, ...props }: PressProps): ReactNode {
  return createElement('button', {
    role: 'button',
    ...props,
    ...(!props.disabled && tapHandlers(onPress, onLongPress)),
    'data-pressed': pressed,
    style: [useStyles()[pressed], style],
  });
}
