import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

/** Room for two phones' screens. */
const WINDOW_WIDTH = 720;
/** A phone on its side is as wide, but far shorter. */
const SHORTER_SIDE = 600;

function isTablet(): boolean {
  // The window's height would not do, since a keyboard can take half of it.
  const { width, height } = Dimensions.get('screen');
  return Dimensions.get('window').width >= WINDOW_WIDTH && Math.min(width, height) >= SHORTER_SIDE;
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A tablet that gives the app only a narrow window counts as a phone. */
export function useIsTablet(): boolean {
  return useSyncExternalStore(onResize, isTablet);
}
