import { Badge } from '@mantine/core';
import { SHOOT_STATUS_LABELS, type Shoot } from '@shootday/core';
import type { ReactNode } from 'react';

export function StatusBadge({ shoot: { status } }: { shoot: Shoot }): ReactNode {
  return (
    <Badge radius="sm" variant={status === 'live' ? 'filled' : 'default'}>
      {SHOOT_STATUS_LABELS[status]}
    </Badge>
  );
}
