import { useNow } from '@shootday/client/react';
import { type Block, blocksDisplaced, blockTitle, isRunning, isUntouched, step } from '@shootday/core';
import type { ReactNode } from 'react';
import { noteOf, usePreview } from '../deadlines/use-preview';
import { Button, HStack, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { EndedOnTimeButton } from './ended-on-time-button';
import { ExtendButton, ExtendSheet } from './extend';
import { useEndBlock, useStartBlock } from './leave-block';

export function BlockControls({ block }: { block: Block }): ReactNode {
  const day = useDay();
  const act = useAct();
  const { open } = useSheets();
  const endBlock = useEndBlock();
  const startBlock = useStartBlock();
  const now = useNow();
  const { id } = block;
  const target = { type: 'block.extend', id, name: blockTitle(block) } as const;
  const mayMoveUp = isUntouched(block) && !block.fixed && blocksDisplaced(day, id, now).length > 0;
  const movedUp = usePreview(() => (mayMoveUp ? step('block.moveUp', { id }) : undefined));

  if (block.actualEnd)
    return (
      <Button
        label={block.actualStart ? 'Go back into this block' : 'Start it now'}
        onPress={() => startBlock(block)}
      />
    );
  return (
    <>
      <EndedOnTimeButton block={block} />
      <HStack>
        <ExtendButton target={target} minutes={5} />
        <ExtendButton target={target} minutes={10} />
        <Button
          grow
          tall
          label="Custom"
          spoken="Extend by a custom length"
          onPress={() => open(<ExtendSheet target={target} />)}
        />
      </HStack>
      <HStack>
        {mayMoveUp && (
          <Button grow label="Do this next" {...noteOf(movedUp)} onPress={() => act('block.moveUp', { id })} />
        )}
        {isRunning(block) ? (
          <Button grow kind="solid" tall label="End block" onPress={() => endBlock(block)} />
        ) : (
          <Button grow kind="solid" tall label="Start block" onPress={() => startBlock(block)} />
        )}
      </HStack>
    </>
  );
}
