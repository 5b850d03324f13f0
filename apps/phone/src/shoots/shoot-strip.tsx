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
      resting={line(
        shoot.status === 'locked' && 'Locked',
        shoot.calledOff && 'Called off',
        dayLabel(shoot),
        shoot.title,
      )}
      warns={shoot.calledOff !== undefined}
      clock={clock(useNow())}
    />
  );
}
