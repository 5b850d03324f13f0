import { Badge } from '@mantine/core';
import { SHOOT_STATUS_LABELS, type Shoot } from '@shootday/core';
import type { ReactNode } from 'react';

export function StatusBadge({ shoot: { status, archived } }: { shoot: Shoot }): ReactNode {
  return (
    <Badge radius="sm" miw="max-content" variant={status === 'live' ? 'filled' : 'default'}>
      {archived ? 'Archived' : SHOOT_STATUS_LABELS[status]}
    </Badge>
  );
}
