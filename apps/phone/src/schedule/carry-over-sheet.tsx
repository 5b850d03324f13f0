import { useShoots } from '@shootday/client/react';
import {
  carryTargets,
  dayLabel,
  formatDate,
  line,
  type Shoot,
  type Shot,
  type Step,
  shotNames,
  step,
} from '@shootday/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { Empty, Row, Sheet } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

interface CarryOverProps {
  shots: readonly Shot[];
  /** The step that ends their block in the same action. */
  leaving?: Step;
}

export function CarryOverSheet({ shots, leaving }: CarryOverProps): ReactNode {
  const act = useAct();
  const targets = carryTargets(useShoots(), useDay().shoot);
  const summary = `Carry ${shotNames(shots)} over`;
  function carry(to: Shoot): Promise<boolean> {
    const actions = shots.map(({ id }) => step('shot.carryOver', { id, toShootId: to.id })).concat(leaving ?? []);
    return act('batch', { summary, actions });
  }
  return (
    <Sheet title={summary} detail="To which day?">
      {targets.map((shoot) => (
        <Row
          key={shoot.id}
          title={formatDate(shoot.date)}
          detail={line(shoot.title, dayLabel(shoot))}
          onPress={() => carry(shoot)}
        />
      ))}
      {targets.length === 0 && (
        <Empty
          icon={CalendarPlus}
          title="There is no later day to carry to."
          hint="Create one in the planner, and it appears here. Until then you can drop the shot, and bring it back later."
        />
      )}
    </Sheet>
  );
}
