import { useClient, useTask } from '@shootday/client/react';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useEffect, useState } from 'react';
import { Button, Row } from '../kit';
import type { Permission } from '../platform/notifier';
import { DevicePush } from './device-push';

export function PushRow({ permission }: { permission: Permission }): ReactNode {
  const push = DevicePush.of(useClient());
  const [standing, setStanding] = useState('Checking…');
  const { busy, error, run } = useTask();
  // biome-ignore lint/correctness/useExhaustiveDependencies: the answer changes with the permission
  useEffect(() => {
    void push.connect().then((problem) => setStanding(problem ? `Off. ${problem}` : 'On, with the app closed too.'));
  }, [push, permission]);

  async function test(): Promise<void> {
    const problem = await push.sendTest();
    setStanding(problem ? `Not sent. ${problem}` : 'A test is on its way.');
  }
  return (
    <Row
      icon={Smartphone}
      title="Push, for alerts with the app closed"
      detail={error ?? standing}
      controls={permission === 'granted' && <Button label="Send me a test" busy={busy} onPress={() => run(test)} />}
    />
  );
}
