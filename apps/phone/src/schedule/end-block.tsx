import { type Block, blockTitle, type Shot, shotNames, step, unfinishedShotsOf } from '@shootday/core';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Row, Sheet, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { CarryOverSheet } from './carry-over-sheet';
import { MoveShotsSheet } from './move-shots-sheet';

function UnfinishedShotsSheet({ block, shots }: { block: Block; shots: readonly Shot[] }): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const summary = `End ${blockTitle(block)}`;
  const endWith = (type: 'shot.finish' | 'shot.drop'): Promise<boolean> =>
    act('batch', {
      summary,
      actions: [...shots.map(({ id }) => step(type, { id })), step('block.end', { id: block.id })],
    });
  return (
    <Sheet title={summary} detail={`What about ${shotNames(shots)}?`}>
      <Row icon={Check} title="Done" detail="We got them." onPress={() => endWith('shot.finish')} />
      <Row
        icon={Clock}
        title="Later today"
        detail="Move them to another block."
        onPress={() => open(<MoveShotsSheet shots={shots} endingBlockId={block.id} />)}
      />
      <Row
        icon={CalendarArrowDown}
        title="Carry over"
        detail="Shoot them on another day."
        onPress={() => open(<CarryOverSheet shots={shots} endingBlockId={block.id} />)}
      />
      <Row icon={CircleOff} title="Drop" detail="We do without them." onPress={() => endWith('shot.drop')} />
    </Sheet>
  );
}

/** Ends a block, asking first what becomes of any unfinished shots. */
export function useEndBlock(): (block: Block) => void {
  const day = useDay();
  const act = useAct();
  const { open } = useSheets();
  return (block) => {
    const shots = unfinishedShotsOf(day, block.id);
    if (shots.length > 0) open(<UnfinishedShotsSheet block={block} shots={shots} />);
    else void act('block.end', { id: block.id });
  };
}
