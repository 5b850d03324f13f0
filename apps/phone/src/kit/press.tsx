import { PressGuard } from '@shootday/client';
import { createContext, type KeyboardEvent, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { DIMMED, themedStyles } from './theme';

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

type KeyEvent = GestureResponderEvent & Pick<KeyboardEvent, 'key'>;
type Offer = Pick<PressProps, 'onPress' | 'onLongPress' | 'repeats' | 'disabled' | 'role'> & { name: string };

/** Its handlers keep their identity and follow the latest offer, so that a new closure alone redraws nothing. */
class PressHandlers {
  private touched: Offer | undefined;

  constructor(private offer: Offer) {}

  follow(offer: Offer): void {
    this.offer = offer;
  }

  private get asTouched(): Offer | undefined {
    return this.touched?.name === this.offer.name ? this.touched : undefined;
  }

  readonly touch = (): void => {
    this.touched = this.offer;
  };

  readonly release = (): void => {
    this.touched = undefined;
  };

  readonly hold = (): void => void this.asTouched?.onLongPress?.();

  readonly press = (event: GestureResponderEvent): void => {
    const { name, repeats } = this.offer;
    // A browser sends a finger's click to whatever is under it as it lifts, which may never have been touched.
    const act = (isByPointer(event) ? this.asTouched : this.offer)?.onPress;
    const area = event.currentTarget.getBoundingClientRect();
    this.release();
    if (act && guard.admits({ at: event.timeStamp, area, repeats: repeats ? name : undefined })) act();
  };

  // In a browser, Space presses only a button by itself, and not a tick box, choice or tab.
  readonly keyDown = (event: KeyEvent): void => {
    const { disabled, role = 'button' } = this.offer;
    if (event.key !== ' ' || disabled || role === 'button') return;
    event.preventDefault();
    this.press(event);
  };
}

/** Anything that can be tapped. It does what it offered when the finger came down, or nothing. */
export function Press({ pressed: look, does, repeats, onPress, onLongPress, style, ...props }: PressProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const { disabled, role } = props;
  const name = [use(PressSubject), does, props['aria-checked'], disabled].join('\n');
  const offer = { name, onPress, onLongPress, repeats, disabled, role };
  const [handlers] = useState(() => new PressHandlers(offer));
  useLayoutEffect(() => handlers.follow(offer));

  return (
    <Pressable
      role="button"
      // Android would click, which a microphone hears.
      android_disableSound
      {...{ ...props, ...BROWSER_DELAYS, onKeyDown: handlers.keyDown }}
      onTouchStart={handlers.touch}
      onPointerDown={handlers.touch}
      onPointerCancel={handlers.release}
      onPress={handlers.press}
      onLongPress={onLongPress && handlers.hold}
      style={({ pressed }) => [style, pressed && look && styles[look]]}
    />
  );
}
