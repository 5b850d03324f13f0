import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The record to open, when a notice or a warning leads here. */
type OpensItem = { open?: string } | undefined;

export type TabRoutes = {
  Schedule: undefined;
  OnSet: undefined;
  Shots: (OpensItem & { lane?: string }) | undefined;
  Callsheet: OpensItem;
  Releases: OpensItem;
  Budget: OpensItem;
};

export type ShootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Block: { blockId: string };
  CheckIn: undefined;
  ShotList: undefined;
  Slate: undefined;
  Signing: { releaseId: string };
  Wrap: undefined;
};

export type RootRoutes = {
  Shoots: undefined;
  Shoot: { shootId: string } & Partial<NavigatorScreenParams<ShootRoutes>>;
  NotApplied: undefined;
  Settings: undefined;
};

export type RootScreen<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type TabScreen<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;
export type ShootScreen<Name extends keyof ShootRoutes> = NativeStackScreenProps<ShootRoutes, Name>;

const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Schedule: 'schedule',
  OnSet: 'on-set',
  Shots: 'shots',
  Callsheet: 'callsheet',
  Releases: 'releases',
  Budget: 'budget',
};

const SHOOT_PATHS: Record<Exclude<keyof ShootRoutes, 'Tabs'>, string> = {
  Block: 'blocks/:blockId',
  CheckIn: 'check-in',
  ShotList: 'shot-list',
  Slate: 'slate',
  Signing: 'signing/:releaseId',
  Wrap: 'wrap',
};

/** Each screen's address: in the browser, in links, in notifications, and for reopening where the app was left. */
export const PATHS: LinkingOptions<Record<string, object | undefined>>['config'] = {
  path: 'app',
  initialRouteName: 'Shoots',
  screens: {
    Shoots: 'shoots',
    Shoot: {
      path: 'shoots/:shootId',
      initialRouteName: 'Tabs',
      screens: { ...SHOOT_PATHS, Tabs: { screens: TAB_PATHS } },
    } as never,
    NotApplied: 'not-applied',
    Settings: 'settings',
  },
};
