import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useShootId } from '../shoots/shoot-context';
import type { RootRoutes, ShootRoutes } from './routes';

type Go = <Name extends keyof ShootRoutes>(
  screen: Name,
  ...params: undefined extends ShootRoutes[Name] ? [ShootRoutes[Name]?] : [ShootRoutes[Name]]
) => void;

/** Opens one of this shoot's screens, from a screen or from a sheet. */
export function useGo(): Go {
  const navigation = useNavigation<NavigationProp<RootRoutes>>();
  const shootId = useShootId();
  return useCallback(
    (screen, ...[params]) =>
      navigation.navigate('Shoot', { shootId, screen, params, pop: true } as RootRoutes['Shoot']),
    [navigation, shootId],
  );
}
