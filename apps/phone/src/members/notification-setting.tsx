import { useClient } from '@shootday/client/react';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, definePreference, Row, usePreference } from '../kit';
import { DevicePush } from '../outbox/device-push';
import { PushRow } from '../outbox/push-row';
import { platform, servedFrom } from '../platform/device';
import { notifier } from '../platform/notifications';
import type { Permission } from '../platform/notifier';

const MEANINGS: Record<Permission, string> = {
  granted: 'On, and always silent.',
  denied: 'Off. Late alerts show only in the app.',
  undetermined: 'Get a silent alert when a shot runs late.',
};

const DELAYS_ALARMS = Platform.OS === 'android' && Platform.Version >= 31;
// The app cannot read that setting, so the shoot list offers it until it has been opened once.
const exactAlarms = definePreference<'unseen' | 'shown'>('exact-alarms', 'unseen');

function usePermission(): [Permission | undefined, () => void] {
  const client = useClient();
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const check = (): void => void notifier.permission().then(setPermission);
    check();
    return platform.onWake(check);
  }, []);
  useEffect(() => {
    if (permission === 'granted') void DevicePush.of(client).connect();
  }, [client, permission]);
  return [permission, useCallback(() => void notifier.requestPermission().then(setPermission), [])];
}

function PermissionRow({ permission, onAllow }: { permission: Permission; onAllow(): void }): ReactNode {
  return (
    <Row
      icon={permission === 'denied' ? BellOff : Bell}
      title="Notifications"
      detail={MEANINGS[permission]}
      controls={permission === 'undetermined' && <Button label="Allow" onPress={onAllow} />}
    />
  );
}

function ExactAlarmRow(): ReactNode {
  function openSetting(): void {
    exactAlarms.set('shown');
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());
  }
  return (
    <Row
      icon={AlarmClock}
      title="Get late alerts on time"
      detail="Android delays them unless you allow Shootday under “Alarms & reminders”. Tap to go there."
      onPress={openSetting}
    />
  );
}

export function NotificationSetting(): ReactNode {
  const [permission, ask] = usePermission();
  return (
    <>
      {permission && <PermissionRow permission={permission} onAllow={ask} />}
      {permission && <PushRow permission={permission} />}
      {DELAYS_ALARMS && <ExactAlarmRow />}
    </>
  );
}

/** Asks before any shoot is open, so that the system's question never covers Cut. A browser must be asked by a tap. */
export function AskForNotifications(): ReactNode {
  const [permission, ask] = usePermission();
  useEffect(() => {
    if (permission === 'undetermined' && !servedFrom) ask();
  }, [permission, ask]);
  if (usePreference(exactAlarms) === 'unseen' && DELAYS_ALARMS && permission === 'granted') return <ExactAlarmRow />;
  return permission === 'undetermined' && <PermissionRow permission={permission} onAllow={ask} />;
}
