import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsOneOf } from '@shootday/client/react';
import { STAFF } from '@shootday/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Signature from 'lucide-react-native/icons/signature';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { BudgetScreen } from '../budget/budget-screen';
import { CallsheetScreen } from '../callsheet/callsheet-screen';
import { ShotsScreen } from '../coverage/shots-screen';
import { type Glyph, useIsTablet } from '../kit';
import { ReleasesScreen } from '../releases/releases-screen';
import { ScheduleScreen } from '../schedule/schedule-screen';
import { StandingHeader } from '../schedule/standing-header';
import { useFromDay } from '../shoots/shoot-context';
import { OnSetScreen } from '../takes/on-set-screen';
import type { TabRoutes } from './routes';
import { screenLayout } from './screen-layout';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function tab(title: string, Shape: Glyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Shape color={color} size={size} aria-hidden />,
  };
}

export function ShootTabs(): ReactNode {
  const staff = useIsOneOf(STAFF);
  const type = useFromDay(({ shoot }) => shoot.type);
  const tablet = useIsTablet();
  return (
    <>
      {!tablet && <StandingHeader />}
      <Tabs.Navigator
        initialRouteName={!staff && type === 'event' ? 'Shots' : 'Schedule'}
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Schedule" getComponent={() => ScheduleScreen} options={tab('Schedule', CalendarClock)} />
        {staff && type === 'production' && !tablet && (
          <Tabs.Screen name="OnSet" getComponent={() => OnSetScreen} options={tab('On Set', Clapperboard)} />
        )}
        {type === 'event' && (
          <Tabs.Screen name="Shots" getComponent={() => ShotsScreen} options={tab('Shots', Camera)} />
        )}
        {staff && (
          <Tabs.Screen
            name="Callsheet"
            getComponent={() => CallsheetScreen}
            options={tab('Callsheet', ClipboardList)}
          />
        )}
        {staff && (
          <Tabs.Screen name="Releases" getComponent={() => ReleasesScreen} options={tab('Releases', Signature)} />
        )}
        {staff && <Tabs.Screen name="Budget" getComponent={() => BudgetScreen} options={tab('Budget', Wallet)} />}
      </Tabs.Navigator>
    </>
  );
}
