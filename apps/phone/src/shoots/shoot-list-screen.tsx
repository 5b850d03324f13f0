import { useFocusEffect } from '@react-navigation/native';
import { membershipOf } from '@shootday/client';
import { useClient, useIsOneOf, useLive, useNow, useShoots, useWorkspace } from '@shootday/client/react';
import {
  dayLabel,
  formatDate,
  line,
  SHOOT_TYPE_LABELS,
  type Shoot,
  STAFF,
  shootStatusLabel,
  shootsBySection,
} from '@shootday/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useCallback, useDeferredValue } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button, Callout, Empty, List, Row, Screen, SectionHeading, Stack, Tag, Text, TitleBar } from '../kit';
import { InstallGuide } from '../members/install-guide';
import { AskForNotifications } from '../members/notification-setting';
import type { RootScreen } from '../navigation/routes';
import { inIosBrowserTab, reopensOffline } from '../platform/device';
import { StatusStrip } from '../sync/status-strip';
import { useAttempt } from '../sync/take-back';
import { Fetching } from './fetching';

const PLAIN_HTTP =
  'Keep this tab open. It works with no signal, but cannot reopen without one, because this server’s address is not https://.';
const styles = StyleSheet.create({ date: { minWidth: 40 } });

function ShootRow({ shoot, onPress }: { shoot: Shoot; onPress(): void }): ReactNode {
  return (
    <Row
      title={shoot.title}
      detail={line(formatDate(shoot.date), SHOOT_TYPE_LABELS[shoot.type])}
      leading={
        <Stack gap="none" aria-hidden style={styles.date}>
          <Text kind="label" colour="soft" align="center">
            {formatDate(shoot.date, 'month')}
          </Text>
          <Text kind="title" align="center">
            {formatDate(shoot.date, 'day')}
          </Text>
        </Stack>
      }
      trailing={<Tag label={shootStatusLabel(shoot)} colour={shoot.status === 'live' ? 'accent' : undefined} />}
      onPress={onPress}
    >
      {!!shoot.dayNumber && (
        <Text kind="small" colour="soft">
          {dayLabel(shoot)}
        </Text>
      )}
    </Row>
  );
}

function EarlierShootsRow(): ReactNode {
  const client = useClient();
  const attempt = useAttempt();
  const shown = useLive(() => client.mayLackEarlierShoots);
  return (
    shown && (
      <Row colour="accent" title="Fetch earlier shoots" onPress={() => attempt(() => client.fetchEarlierShoots())} />
    )
  );
}

function NoShoots(): ReactNode {
  const { api } = useClient();
  const staff = useIsOneOf(STAFF);
  return (
    <Empty
      icon={CalendarDays}
      title="No shoots yet — shoots are created on the web."
      hint={staff ? undefined : 'Each event that you are put on shows here.'}
    >
      {staff && <Button label="Open the planner" onPress={() => Linking.openURL(api.url('/plan/'))} />}
    </Empty>
  );
}

function ShootList({ navigation }: RootScreen<'Shoots'>): ReactNode {
  const client = useClient();
  const workspace = useWorkspace();
  const rows = shootsBySection(useShoots(), useNow()).flatMap(({ section, shoots }) => [section, ...shoots]);
  useFocusEffect(useCallback(() => void client.refresh(), [client]));

  return (
    <>
      <StatusStrip resting={workspace?.settings.name ?? membershipOf(client.session).workspaceName} />
      <Screen
        header={
          <TitleBar first title="Shoots">
            <Button
              label="Settings"
              icon={Settings}
              iconOnly
              kind="quiet"
              onPress={() => navigation.navigate('Settings')}
            />
          </TitleBar>
        }
        footer={reopensOffline ? inIosBrowserTab && <InstallGuide /> : <Callout>{PLAIN_HTTP}</Callout>}
      >
        <List
          items={rows}
          keyOf={(row) => (typeof row === 'string' ? row : row.id)}
          kindOf={(row) => typeof row}
          draw={(item) =>
            typeof item === 'string' ? (
              <SectionHeading title={item} />
            ) : (
              <ShootRow shoot={item} onPress={() => navigation.navigate('Shoot', { shootId: item.id })} />
            )
          }
          empty={workspace ? <NoShoots /> : <Fetching what="your shoots" />}
          footer={
            <>
              <EarlierShootsRow />
              <AskForNotifications />
            </>
          }
        />
      </Screen>
    </>
  );
}

/** When the app opens on a shoot, the list beneath it is drawn afterwards. */
export function ShootListScreen(props: RootScreen<'Shoots'>): ReactNode {
  return useDeferredValue(true, props.navigation.isFocused()) && <ShootList {...props} />;
}
