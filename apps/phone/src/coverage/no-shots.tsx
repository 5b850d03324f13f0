import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { Empty } from '../kit';

export function NoShots(): ReactNode {
  return <Empty icon={Camera} title="No shots yet." hint="Add one here, or start from a shot list in the planner." />;
}
