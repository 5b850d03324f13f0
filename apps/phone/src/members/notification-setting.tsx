import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Button, Row } from '../kit';
import { platform, servedFrom } from '../platform/device';
import { notifier } from '../platform/notifications';
import type { Permission } from '../platform/notifier';

const MEANINGS: Record<Permission, string> = {
  granted: 'On, and always silent.',
  denied: 'Off. Late alerts show only in the app.',
  undetermined: 'Get a silent alert when a shot runs late.',
};

function usePermission(): [Permission | undefined, () => void] {
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const check = (): void => void notifier.permission().then(setPermission);
    check();
    return platform.onWake(check);
  }, []);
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

export function NotificationSetting(): ReactNode {
  const [permission, ask] = usePermission();
  return permission && <PermissionRow permission={permission} onAllow={ask} />;
}

/** Asks before any shoot is open, so that the system's question never covers Cut. A browser must be asked by a tap. */
export function AskForNotifications(): ReactNode {
  const [permission, ask] = usePermission();
  useEffect(() => {
    if (permission === 'undetermined' && !servedFrom) ask();
  }, [permission, ask]);
  return permission === 'undetermined' && <PermissionRow permission={permission} onAllow={ask} />;
}
