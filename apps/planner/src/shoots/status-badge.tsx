import { Badge } from '@mantine/core';
import { archiveLabel, type Shoot, shootStatusLabel } from '@shootday/core';
import type { ReactNode } from 'react';

export function StatusBadge({ shoot }: { shoot: Shoot }): ReactNode {
  return (
    <Badge radius="sm" miw="max-content" variant={shoot.status === 'live' ? 'filled' : 'default'}>
      {archiveLabel(shoot) ?? shootStatusLabel(shoot)}
    </Badge>
  );
}
