import { useNow } from '@shootday/client/react';
import { dayLabel, line } from '@shootday/core';
import type { ReactNode } from 'react';
import { StatusStrip } from '../sync/status-strip';
import { useClock, useFromDay } from './shoot-context';

export function ShootStrip(): ReactNode {
  const shoot = useFromDay((day) => day.shoot);
  const clock = useClock();
  return (
    <StatusStrip
      resting={line(shoot.status === 'locked' && 'Locked', dayLabel(shoot), shoot.title)}
      clock={clock(useNow())}
    />
  );
}
