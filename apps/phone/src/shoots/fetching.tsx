import { useIsSlow } from '@shootday/client/react';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Empty } from '../kit';

export function Fetching({ what }: { what: string }): ReactNode {
  return useIsSlow() && <Empty icon={CloudDownload} title={`Fetching ${what}…`} />;
}
