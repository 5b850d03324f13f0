import { Anchor } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import { rainText, wetScenes } from '@shootday/core';
import { CloudRain } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useClock, useDay } from '../shoots/day-context';

/** Rain over an exterior, as a link to where it is dealt with. */
export function RainLine(): ReactNode {
  const day = useDay();
  const now = useNow();
  const clock = useClock();
  const wet = wetScenes(day, now);
  return (
    wet.length > 0 && (
      <Anchor component={Link} href={`/shoots/${day.shoot.id}/callsheet`} w="100%" size="sm" fw={600} c="amber">
        <CloudRain size={16} style={{ verticalAlign: -3 }} /> {rainText(wet, now, clock)}
      </Anchor>
    )
  );
}
