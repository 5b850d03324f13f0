import {
  DarkTheme,
  DefaultTheme,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { storeName } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { DARK, SheetHost, useTheme } from '../kit';
import { SettingsScreen } from '../members/settings-screen';
import { watchOutbox } from '../outbox/watch-outbox';
import { notifier } from '../platform/notifications';
import { readPreference, savePreference } from '../platform/preferences';
import { watchAlerts } from '../schedule/alerts';
import { ShootListScreen } from '../shoots/shoot-list-screen';
import { NotAppliedScreen } from '../sync/not-applied-screen';
import { PATHS, type RootRoutes } from './routes';
import { screenLayout } from './screen-layout';
import { ShootNavigator } from './shoot-navigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): ReactNavigation.Theme {
  const theme = useTheme();
  return useMemo(() => {
    const { accent: primary, ground, ink: text, rule: border, red: notification } = theme;
    return {
      ...(theme === DARK ? DarkTheme : DefaultTheme),
      colors: { primary, background: ground, card: ground, text, border, notification },
    };
  }, [theme]);
}

/** All that is behind sign-in. */
export function Navigator(): ReactNode {
  'use memo';
  const client = useClient();
  const container = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const leftAt = `left-at.${storeName(client.session)}`;
  const linking = useMemo<LinkingOptions<Record<string, object | undefined>>>(
    () => ({
      prefixes: ['shootday://'],
      config: PATHS,
      getInitialURL: async () => (await Linking.getInitialURL()) ?? 'shootday://app',
      // An address that names no screen opens the one where the app was left.
      getStateFromPath: (path, config) =>
        getStateFromPath(path, config) ?? getStateFromPath(readPreference(leftAt) ?? '', config),
    }),
    [leftAt],
  );

  useEffect(() => watchOutbox(client, notifier), [client]);
  useEffect(() => watchAlerts(client, notifier), [client]);
  useEffect(() => {
    if (ready) return notifier.onTap((path) => container.resetRoot(getStateFromPath(`app/${path}`, PATHS)));
  }, [ready, container]);

  return (
    <NavigationContainer
      ref={container}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
      onStateChange={(state) => state && savePreference(leftAt, getPathFromState(state, PATHS))}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
          <Stack.Screen name="Shoots" getComponent={() => ShootListScreen} />
          <Stack.Screen name="Shoot" getComponent={() => ShootNavigator} />
          <Stack.Screen name="NotApplied" getComponent={() => NotAppliedScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
