import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { definePreference, usePreference } from '../kit';

export const displayOnSet = definePreference<'awake' | 'sleeps'>('display-on-set', 'awake');

export function useStayAwake(): void {
  const wanted = usePreference(displayOnSet) === 'awake';
  const awake = useIsFocused() && wanted;
  useEffect(() => {
    if (!awake) return;
    // A browser refuses on low battery or over plain HTTP, and the display then sleeps as usual.
    const hold = (): Promise<void> => activateKeepAwakeAsync().catch(() => undefined);
    let held = hold();
    // A browser also lets go whenever the page is hidden.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      returning.remove();
      held.then(() => deactivateKeepAwake()).catch(() => undefined);
    };
  }, [awake]);
}
