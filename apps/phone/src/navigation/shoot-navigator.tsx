import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useClient, useIsOneOf, useLive } from '@shootday/client/react';
import { STAFF } from '@shootday/core';
import { type ReactNode, useEffect } from 'react';
import { CheckInScreen } from '../check-in/check-in-screen';
import { SituationProvider } from '../deadlines/situation';
import { SlateScreen } from '../footage/slate-screen';
import { SheetHost } from '../kit';
import { SigningScreen } from '../releases/signing-screen';
import { BlockScreen } from '../schedule/block-screen';
import { MissingShoot } from '../shoots/missing-shoot';
import { ShootContext } from '../shoots/shoot-context';
import { ShootStrip } from '../shoots/shoot-strip';
import { CutBar } from '../takes/roll-button';
import { ShotListScreen } from '../takes/shot-list-screen';
import { WrapScreen } from '../wrap/wrap-screen';
import type { RootScreen, ShootRoutes } from './routes';
import { screenLayout } from './screen-layout';
import { inShootPanes } from './shoot-panes';
import { ShootTabs } from './shoot-tabs';

const Stack = createNativeStackNavigator<ShootRoutes>();

export function ShootNavigator({ route }: RootScreen<'Shoot'>): ReactNode {
  const { shootId } = route.params;
  const client = useClient();
  const staff = useIsOneOf(STAFF);
  useEffect(() => client.watch(shootId), [client, shootId]);
  if (!useLive(() => client.day(shootId) !== undefined)) return <MissingShoot shootId={shootId} />;

  return (
    <ShootContext key={shootId} value={shootId}>
      <SituationProvider>
        <SheetHost pinned={<CutBar />}>
          <ShootStrip />
          <Stack.Navigator screenOptions={{ headerShown: false }} layout={inShootPanes} screenLayout={screenLayout}>
            <Stack.Screen name="Tabs" getComponent={() => ShootTabs} />
            <Stack.Screen name="Block" getComponent={() => BlockScreen} />
            {staff && (
              <>
                <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
                <Stack.Screen name="ShotList" getComponent={() => ShotListScreen} />
                <Stack.Screen name="Signing" getComponent={() => SigningScreen} options={{ gestureEnabled: false }} />
                <Stack.Screen name="Slate" getComponent={() => SlateScreen} />
                <Stack.Screen name="Wrap" getComponent={() => WrapScreen} />
              </>
            )}
          </Stack.Navigator>
        </SheetHost>
      </SituationProvider>
    </ShootContext>
  );
}
