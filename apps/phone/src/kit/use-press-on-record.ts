import { createContext, use, useRef } from 'react';
import type { PressableProps } from 'react-native';

/** The key of the record that a list's row shows. */
export const RowRecord = createContext('');

/** FlashList gives a row to another record even while a finger rests on it. That press must then do nothing. */
export function usePressOnRecord(onPress: () => unknown): PressableProps {
  const record = use(RowRecord);
  const touched = useRef<string>(undefined);
  const lift = (): void => {
    touched.current = undefined;
  };
  return {
    onTouchStart() {
      touched.current = record;
    },
    onPress() {
      // A screen reader presses without touching.
      if ((touched.current ?? record) === record) onPress();
    },
    onTouchEnd: lift,
    onTouchCancel: lift,
  };
}
