import { useClient } from '@shootday/client/react';
import {
  type Block,
  blockTitle,
  runningBlock,
  type Shot,
  type Step,
  shotNames,
  shotsToGet,
  step,
  unfinishedShotsOf,
} from '@shootday/core';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Row, Sheet, useSheets } from '../kit';
import { useDay, useShootId } from '../shoots/shoot-context';
import { type Act, useAct } from '../sync/use-act';
import { CarryOverSheet } from './carry-over-sheet';
import { MoveShotsSheet } from './move-shots-sheet';

interface UnfinishedShotsProps {
  blockId: string;
  summary: string;
  /** What ends the block, unless that has happened. */
  leaving?: Step;
}

function UnfinishedShotsSheet({ blockId, summary, leaving }: UnfinishedShotsProps): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const shots = unfinishedShotsOf(useDay(), blockId);
  const decide = (type: 'shot.finish' | 'shot.drop'): Promise<boolean> =>
    act('batch', { summary, actions: shots.map(({ id }) => step(type, { id })).concat(leaving ?? []) });
  const them = shots.length === 1 ? 'it' : 'them';
  if (shots.length === 0) return <Sheet title={summary} detail="Its shots have all been settled meanwhile." />;
  return (
    <Sheet title={summary} detail={`What about ${shotNames(shots)}?`}>
      <Row icon={Check} title="Done" detail={`We got ${them}.`} onPress={() => decide('shot.finish')} />
      <Row
        icon={Clock}
        title="Later today"
        detail={`Keep ${them} in the day.`}
        onPress={() => open(<MoveShotsSheet shots={shots} leaving={leaving} />)}
      />
      <Row
        icon={CalendarArrowDown}
        title="Carry over"
        detail={`Shoot ${them} on another day.`}
        onPress={() => open(<CarryOverSheet shots={shots} leaving={leaving} />)}
      />
      <Row icon={CircleOff} title="Drop" detail={`We do without ${them}.`} onPress={() => decide('shot.drop')} />
    </Sheet>
  );
}

/** Ends a block, asking first what becomes of any unfinished shots. */
export function useEndBlock(): (block: Block) => void {
  const day = useDay();
  const act = useAct();
  const { open } = useSheets();
  return (block) => {
    const { id } = block;
    if (unfinishedShotsOf(day, id).length === 0) void act('block.end', { id });
    else
      open(
        <UnfinishedShotsSheet blockId={id} summary={`End ${blockTitle(block)}`} leaving={step('block.end', { id })} />,
      );
  };
}

/** The running scene that work in this block would leave with shots to get. */
function useSceneLeftFor(): (blockId: string) => Block | undefined {
  const client = useClient();
  const shootId = useShootId();
  return (blockId) => {
    const day = client.day(shootId);
    const running = day && runningBlock(day);
    return running && running.id !== blockId && shotsToGet(day, running.id).length > 0 ? running : undefined;
  };
}

/** Starts a block, asking first about the shots that it leaves behind. A meal asks nothing. */
export function useStartBlock(): (block: Block) => void {
  const act = useAct();
  const { open } = useSheets();
  const sceneLeftFor = useSceneLeftFor();
  return ({ id, type }) => {
    const left = type !== 'lunch' && sceneLeftFor(id);
    if (!left) void act('block.start', { id });
    else
      open(
        <UnfinishedShotsSheet
          blockId={left.id}
          summary={`Leave ${blockTitle(left)}`}
          leaving={step('block.start', { id })}
        />,
      );
  };
}

/** Roll must never wait for a question, so any unfinished shots that it leaves are offered in its toast. */
export function useShotsLeftFollowUp(): (shot: Shot) => Parameters<Act>[2] {
  const client = useClient();
  const shootId = useShootId();
  const { open } = useSheets();
  const sceneLeftFor = useSceneLeftFor();
  return ({ blockId }) => {
    const isPickup = client.day(shootId)?.blocks.get(blockId)?.actualEnd;
    const left = isPickup ? undefined : sceneLeftFor(blockId);
    const ask = (scene: Block): void =>
      open(<UnfinishedShotsSheet blockId={scene.id} summary={`Leave ${blockTitle(scene)}`} />);
    return left && { followUp: { label: 'Shots left', onPress: () => ask(left) } };
  };
}
