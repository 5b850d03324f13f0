import { PressGuard } from '@shootday/client';
import { createContext, type KeyboardEvent, type ReactNode, use, useRef } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { DIMMED, themedStyles } from './theme';
import { useStableHandler } from './use-stable-handler';

interface PressProps
  extends Pick<ViewProps, 'role' | 'style' | 'children' | 'aria-label' | 'aria-checked' | 'aria-selected'>,
    Pick<PressableProps, 'accessible' | 'tabIndex' | 'hitSlop'> {
  /** How it shows that it is pressed. A control with no background is shaded. */
  pressed?: 'dimmed' | 'shaded';
  /** Names what it does, where that can change, as from Roll to Cut. */
  does?: string;
  /** Each of several quick taps counts, as on +5. Without it, a double tap acts once. */
  repeats?: boolean;
  disabled?: boolean;
  onPress(): unknown;
  onLongPress?(): unknown;
}

type Handlers = Pick<PressProps, 'onPress' | 'onLongPress'>;

/** The record that the controls inside act on. A press does nothing if it changes while the finger is down. */
export const PressSubject = createContext('');

// One for the whole app, since a double tap can span two screens.
const guard = new PressGuard();

// A browser would draw the pressed look late and take it off early, both between the finger's lifting and its result.
const BROWSER_DELAYS = { delayPressIn: 0, delayPressOut: 100 };

const useStyles = themedStyles((theme) => ({
  dimmed: { opacity: DIMMED },
  shaded: { backgroundColor: theme.pressed },
}));

/** Keys and screen readers press without touching first. */
function isByPointer({ nativeEvent }: GestureResponderEvent): boolean {
  return Boolean(nativeEvent.changedTouches ?? ('pointerType' in nativeEvent && nativeEvent.pointerType));
}

/** Anything that can be tapped. It does what it offered when the finger came down, or nothing. */
export function Press({ pressed: look, does, repeats, onPress, onLongPress, style, ...props }: PressProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const offer = [use(PressSubject), does, props['aria-checked'], props.disabled].join('\n');
  const touched = useRef<Handlers & { offer: string }>(undefined);
  const asTouched = (): Handlers | undefined => (touched.current?.offer === offer ? touched.current : undefined);

  const touch = useStableHandler(() => {
    touched.current = { offer, onPress, onLongPress };
  });
  const release = useStableHandler(() => {
    touched.current = undefined;
  });
  const hold = useStableHandler(() => asTouched()?.onLongPress?.());
  const press = useStableHandler((event: GestureResponderEvent) => {
    // A browser sends a finger's click to whatever is under it as it lifts, which may never have been touched.
    const act = isByPointer(event) ? asTouched()?.onPress : onPress;
    const area = event.currentTarget.getBoundingClientRect();
    release();
    if (act && guard.admits({ at: event.timeStamp, area, repeats: repeats ? offer : undefined })) act();
  });
  // In a browser, Space presses only a button by itself, and not a tick box, choice or tab.
  const onKeyDown = useStableHandler((event: GestureResponderEvent & Pick<KeyboardEvent, 'key'>) => {
    if (event.key !== ' ' || props.disabled || (props.role ?? 'button') === 'button') return;
    event.preventDefault();
    press(event);
  });

  return (
    <Pressable
      role="button"
      // Android would click, which a microphone hears.
      android_disableSound
      {...{ ...props, ...BROWSER_DELAYS, onKeyDown }}
      onTouchStart={touch}
      onPointerDown={touch}
      onPointerCancel={release}
      onPress={press}
      onLongPress={onLongPress && hold}
      style={({ pressed }) => [style, pressed && look && styles[look]]}
    />
  );
}
