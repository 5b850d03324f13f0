import { type Block, blockTitle, project, type Shot, shotNames, step } from '@shootday/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Empty, Row, Sheet } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function MoveShotsSheet({
  shots,
  endingBlockId,
}: {
  shots: readonly Shot[];
  endingBlockId?: string;
}): ReactNode {
  const act = useAct();
  const clock = useClock();
  const slots = project(useDay()).slots.filter(
    ({ block }) => block.type !== 'wrap' && !block.actualEnd && block.id !== shots[0]?.blockId,
  );
  function move(to: Block): Promise<boolean> {
    const actions = shots.map(({ id }) => step('shot.move', { id, blockId: to.id }));
    // Ending comes first, since that is what stops the clock of a shot still running.
    if (endingBlockId) actions.unshift(step('block.end', { id: endingBlockId }));
    return act('batch', { summary: `Move ${shotNames(shots)} to ${blockTitle(to)}`, actions });
  }
  return (
    <Sheet title={`Move ${shotNames(shots)}`} detail="To which block?">
      {slots.map(({ block, start }) => (
        <Row key={block.id} title={blockTitle(block)} detail={clock(start)} onPress={() => move(block)} />
      ))}
      {slots.length === 0 && <Empty icon={CalendarX} title="No other block is left today." />}
    </Sheet>
  );
}
