import { type Block, blocksAhead, blocksJumped, blockTitle, isRunning, runningBlock, step } from '@shootday/core';
import type { ReactNode } from 'react';
import { noteOf, usePreview } from '../deadlines/use-preview';
import { Across, Button, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEndBlock } from './end-block';
import { ExtendButton, ExtendSheet } from './extend';

export function BlockControls({ block }: { block: Block }): ReactNode {
  const day = useDay();
  const act = useAct();
  const { open } = useSheets();
  const endBlock = useEndBlock();
  const { id } = block;
  const target = { type: 'block.extend', id, name: blockTitle(block) } as const;
  const waiting = !block.actualStart && !block.actualEnd && !block.fixed;
  const mayMoveUp = waiting && (runningBlock(day) ? blocksAhead(day, id) : blocksJumped(day, id)).length > 0;
  const movedUp = usePreview(() => (mayMoveUp ? step('block.moveUp', { id }) : undefined));

  if (block.actualEnd) return <Button label="Go back into this block" onPress={() => act('block.start', { id })} />;
  return (
    <>
      <Across>
        <ExtendButton target={target} minutes={5} />
        <ExtendButton target={target} minutes={10} />
        <Button
          grow
          label="Custom"
          spoken="Extend by a custom length"
          onPress={() => open(<ExtendSheet target={target} />)}
        />
      </Across>
      <Across>
        {mayMoveUp && (
          <Button grow label="Do this next" {...noteOf(movedUp)} onPress={() => act('block.moveUp', { id })} />
        )}
        {isRunning(block) ? (
          <Button grow kind="solid" tall label="End block" onPress={() => endBlock(block)} />
        ) : (
          <Button grow kind="solid" tall label="Start block" onPress={() => act('block.start', { id })} />
        )}
      </Across>
    </>
  );
}
