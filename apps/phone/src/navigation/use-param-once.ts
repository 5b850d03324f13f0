import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { TabRoutes, TabScreen } from './routes';

type Screen = TabScreen<'Shots'>;

/** Acts on what a link asks of a tab, and then forgets it, so that the same link works again. */
export function useParamOnce(name: keyof NonNullable<TabRoutes['Shots']>, follow: (value: string) => void): void {
  const navigation = useNavigation<Screen['navigation']>();
  const value = useRoute<Screen['route']>().params?.[name];
  useEffect(() => {
    if (!value) return;
    follow(value);
    navigation.setParams({ [name]: undefined });
  }, [name, value, follow, navigation]);
}
