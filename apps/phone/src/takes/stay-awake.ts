import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { definePreference, usePreference } from '../kit';

export const displayOnSet = definePreference<'awake' | 'sleeps'>('display-on-set', 'awake');

export function useStayAwake(): void {
  const wanted = usePreference(displayOnSet) === 'awake';
  const awake = useIsFocused() && wanted;
  useEffect(() => {
    if (!awake) return;
    // A browser refuses on low battery or over plain HTTP, and the display then sleeps as usual.
    const held = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void held.then((isHeld) => (isHeld ? deactivateKeepAwake() : undefined));
  }, [awake]);
}
