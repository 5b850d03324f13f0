import { createContext, type ReactNode, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

/** `sideways` is a phone on its side. A tablet that gives the app only a narrow window counts as a phone. */
export type WindowShape = 'phone' | 'sideways' | 'tablet';

const TWO_PANES_WIDTH = 720;
/** No upright phone is this wide, and every tablet is. */
const TABLET_SIDE = 600;
const LARGE_FONT_SCALE = 1.2;

function windowShape(): WindowShape {
  const { width } = Dimensions.get('window');
  // It does not use the window's height, since a keyboard can take half of that.
  const screen = Dimensions.get('screen');
  if (Math.min(screen.width, screen.height) < TABLET_SIDE) return width < TABLET_SIDE ? 'phone' : 'sideways';
  return width < TWO_PANES_WIDTH ? 'phone' : 'tablet';
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useWindowShape(): WindowShape {
  return useSyncExternalStore(onResize, windowShape);
}

export function useIsTablet(): boolean {
  return useWindowShape() === 'tablet';
}

/** The system's text is so large that lines must wrap, where they would otherwise be cut. */
export const LargeText = createContext(false);

/** Every row needs this value, so one provider watches the window for all. */
export function LargeTextProvider({ children }: { children: ReactNode }): ReactNode {
  const large = useSyncExternalStore(onResize, () => Dimensions.get('window').fontScale > LARGE_FONT_SCALE);
  return <LargeText value={large}>{children}</LargeText>;
}
