import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsOneOf } from '@shootday/client/react';
import { STAFF } from '@shootday/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import type { Glyph } from '../kit';
import { ScheduleScreen } from '../schedule/schedule-screen';
import { StandingHeader } from '../schedule/standing-header';
import { restWhileHidden, useFromDay } from '../shoots/shoot-context';
import { OnSetScreen } from '../takes/on-set-screen';
import type { TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function tab(title: string, Shape: Glyph, badge = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badge,
    tabBarIcon: ({ color, size }) => <Shape color={color} size={size} aria-hidden />,
  };
}

export function ShootTabs(): ReactNode {
  const staff = useIsOneOf(STAFF);
  const type = useFromDay(({ shoot }) => shoot.type);
  return (
    <>
      <StandingHeader />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={restWhileHidden}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Schedule" component={ScheduleScreen} options={tab('Schedule', CalendarClock)} />
        {staff && type === 'production' && (
          <Tabs.Screen name="OnSet" component={OnSetScreen} options={tab('On Set', Clapperboard)} />
        )}
      </Tabs.Navigator>
    </>
  );
}
