import { useNow } from '@shootday/client/react';
import {
  type Block,
  blockTitle,
  formatStopwatch,
  isRunning,
  isUnfinished,
  isUntouched,
  openTake,
  orderedShots,
  remainingWork,
  SECOND,
  type Shot,
  type Take,
  takeLength,
  takesOf,
} from '@shootday/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import History from 'lucide-react-native/icons/rotate-ccw';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { CamerasSheet } from '../footage/cameras-sheet';
import { Button, ButtonRow, HStack, Sheet, Stack, useSheets } from '../kit';
import { AddShotSheet } from '../schedule/add-shot-sheet';
import { EndedOnTimeButton } from '../schedule/ended-on-time-button';
import { type Extendable, ExtendButton, ExtendSheet } from '../schedule/extend';
import { useEndBlock, useStartBlock } from '../schedule/leave-block';
import { ShotSheet } from '../schedule/shot-sheet';
import { useDay } from '../shoots/shoot-context';
import { RecentChangesSheet } from '../sync/take-back';
import { useAct } from '../sync/use-act';
import { FlagButtons } from './flag-buttons';
import { RollButton } from './roll-button';
import { TakeSheet } from './take-sheet';
import { VerdictButtons } from './verdict-buttons';

const startLabel = (block: Block): string => `${block.actualStart ? 'Back to' : 'Start'} ${blockTitle(block)}`;

function MoreButtons({ block }: { block: Block }): ReactNode {
  const { open } = useSheets();
  const endBlock = useEndBlock();
  const startBlock = useStartBlock();
  const meal = remainingWork(useDay()).blocks.find((other) => other.type === 'lunch' && isUntouched(other));
  return (
    <>
      <ButtonRow>
        <Button grow icon={Plus} label="Add a shot" onPress={() => open(<AddShotSheet block={block} />)} />
        <Button
          grow
          icon={History}
          label="Undo…"
          spoken="Your recent changes"
          onPress={() => open(<RecentChangesSheet />)}
        />
      </ButtonRow>
      {isRunning(block) && <Button label={`End ${blockTitle(block)}`} onPress={() => endBlock(block)} />}
      {isRunning(block) && meal && <Button label={`Break for ${blockTitle(meal)}`} onPress={() => startBlock(meal)} />}
      {!isRunning(block) && <Button label={startLabel(block)} onPress={() => startBlock(block)} />}
      <Button kind="quiet" icon={Video} label="Cameras and slate" onPress={() => open(<CamerasSheet />)} />
    </>
  );
}

function TimeRow({ target, more, children }: { target: Extendable; more: ReactNode; children: ReactNode }): ReactNode {
  'use memo';
  const { open } = useSheets();
  return (
    <HStack>
      <ExtendButton target={target} minutes={5} />
      <ExtendButton target={target} minutes={10} />
      <Button tall icon={Ellipsis} iconOnly label="More" onPress={() => open(more)} />
      {children}
    </HStack>
  );
}

function LastTake({ take }: { take: Take }): ReactNode {
  const { open } = useSheets();
  const length = formatStopwatch(takeLength(take, useNow(take.cutAt ? undefined : SECOND)));
  return (
    <Button
      grow
      kind="quiet"
      colour={take.cutAt ? 'accent' : 'red'}
      label={`Take ${take.number}`}
      note={`${length} · notes`}
      onPress={() => open(<TakeSheet take={take} />)}
    />
  );
}

function MoveOnButton({ shot, nextShot }: { shot: Shot; nextShot: Shot | undefined }): ReactNode {
  const act = useAct();
  const rolling = openTake(useDay()) !== undefined;
  if (shot.status === 'todo')
    return <Button tall grow={0.9} label="Start shot" onPress={() => act('shot.start', { id: shot.id })} />;

  return (
    <Button
      tall
      grow={0.9}
      label={nextShot ? 'Next shot' : 'End scene'}
      disabled={rolling}
      onPress={() => act('shot.moveOn', { id: shot.id, nextId: nextShot?.id })}
    />
  );
}

export function ShotControls({
  block,
  shot,
  nextShot,
  withFlags,
}: {
  block: Block;
  shot: Shot;
  nextShot: Shot | undefined;
  withFlags: boolean;
}): ReactNode {
  'use memo';
  const day = useDay();
  const take = openTake(day) ?? takesOf(day, shot.id).pop();
  return (
    <>
      {withFlags && (
        <HStack>
          <FlagButtons take={take} />
        </HStack>
      )}
      <HStack>
        {take ? <LastTake take={take} /> : <Stack grow />}
        <VerdictButtons take={take} />
      </HStack>
      <TimeRow
        target={{ type: 'shot.extend', id: shot.id, name: shot.label }}
        more={
          <ShotSheet id={shot.id}>
            <MoreButtons block={block} />
          </ShotSheet>
        }
      >
        <MoveOnButton shot={shot} nextShot={nextShot} />
      </TimeRow>
      <RollButton huge shot={shot} />
    </>
  );
}

/** For a block with nothing to roll on: a call, a setup, lunch or a move. */
export function PlainBlockControls({ block, nextBlock }: { block: Block; nextBlock: Block | undefined }): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const firstShot = orderedShots(useDay()).find(isUnfinished);
  const title = blockTitle(block);
  const target = { type: 'block.extend', id: block.id, name: title } as const;
  const toStart = isRunning(block) ? nextBlock : block;
  const end = (): Promise<boolean> => act('block.end', { id: block.id });
  const skipAhead = firstShot && !toStart?.actualStart && (
    <Button
      kind="quiet"
      label={`Skip ahead to ${firstShot.label}`}
      onPress={() => act('shot.start', { id: firstShot.id })}
    />
  );
  const more = (
    <Sheet title={title}>
      <Stack padded>
        <Button label="Extend" onPress={() => open(<ExtendSheet target={target} />)} />
        <MoreButtons block={block} />
      </Stack>
    </Sheet>
  );
  return (
    <>
      <EndedOnTimeButton block={block} otherwise={skipAhead} />
      <TimeRow target={target} more={more}>
        <Button tall grow={0.9} label="End block" disabled={!isRunning(block)} onPress={end} />
      </TimeRow>
      {toStart ? (
        <Button huge kind="solid" label={startLabel(toStart)} onPress={() => act('block.start', { id: toStart.id })} />
      ) : (
        <Button huge kind="solid" label={`End ${title}`} onPress={end} />
      )}
    </>
  );
}
