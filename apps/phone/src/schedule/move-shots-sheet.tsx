import { type Block, blockTitle, type Shot, type Step, shotNames, step, timetable } from '@shootday/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Empty, Row, Sheet } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** `leaving` ends their block along with it. */
export function MoveShotsSheet({ shots, leaving }: { shots: readonly Shot[]; leaving?: Step }): ReactNode {
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const slots = timetable(day).slots.filter(
    ({ block, over }) => block.type !== 'wrap' && !over && !block.actualEnd && block.id !== shots[0]?.blockId,
  );
  // Ending comes first, since that is what stops the clock of a shot still running.
  const leaveWith = (summary: string, ...actions: Step[]): Promise<boolean> =>
    act('batch', { summary, actions: leaving ? [leaving, ...actions] : actions });
  const move = (to: Block): Promise<boolean> =>
    leaveWith(
      `Move ${shotNames(shots)} to ${blockTitle(to)}`,
      ...shots.map(({ id }) => step('shot.move', { id, blockId: to.id })),
    );
  const starting = leaving?.type === 'block.start' && day.blocks.get(String(leaving.args.id));
  return (
    <Sheet title={`Move ${shotNames(shots)}`} detail="To which block?">
      {starting && (
        <Row
          title={`Straight after ${blockTitle(starting)}`}
          detail="They stay in their own scene."
          onPress={() => leaveWith(`Start ${blockTitle(starting)}`)}
        />
      )}
      {slots.map(({ block, start }) => (
        <Row key={block.id} title={blockTitle(block)} detail={clock(start)} onPress={() => move(block)} />
      ))}
      {slots.length === 0 && <Empty icon={CalendarX} title="No other block is left today." />}
    </Sheet>
  );
}
