import { useLive } from '@shootday/client/react';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Empty, Screen, TitleBar } from '../kit';

const REASONS = {
  gone: { icon: SearchX, title: 'This shoot is not there.', hint: 'It was removed, or you are no longer on it.' },
  offline: {
    icon: CloudOff,
    title: 'This shoot is not on your phone yet.',
    hint: 'It opens as soon as you have signal.',
  },
  loading: { icon: CloudDownload, title: 'Fetching the shoot…' },
};

export function MissingShoot({ shootId }: { shootId: string }): ReactNode {
  const reason = useLive((client) =>
    client.isGone(shootId) ? 'gone' : client.connection === 'offline' ? 'offline' : 'loading',
  );
  return (
    <Screen header={<TitleBar title="Shoot" />}>
      <Empty {...REASONS[reason]} />
    </Screen>
  );
}
