import { useLive } from '@shootday/client/react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Empty, Screen, TitleBar } from '../kit';
import { Fetching } from './fetching';

const REASONS = {
  gone: { icon: SearchX, title: 'This shoot is not there.', hint: 'It was removed, or you are no longer on it.' },
  offline: {
    icon: CloudOff,
    title: 'This shoot is not on your phone yet.',
    hint: 'It opens as soon as you have signal.',
  },
};

export function MissingShoot({ shootId }: { shootId: string }): ReactNode {
  const reason = useLive((client) =>
    client.isGone(shootId) ? 'gone' : client.connection === 'offline' ? 'offline' : 'loading',
  );
  return (
    <Screen header={<TitleBar title="Shoot" />}>
      {reason === 'loading' ? <Fetching what="the shoot" /> : <Empty {...REASONS[reason]} />}
    </Screen>
  );
}
