import { useNow } from '@shootday/client/react';
import { type Block, blockDueAt, blockTitle, shotsToGet, step, toIso } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** For a block that is past its time only because nobody tapped End. Until then it shows `otherwise`. */
export function EndedOnTimeButton({ block, otherwise }: { block: Block; otherwise?: ReactNode }): ReactNode {
  const day = useDay();
  const now = useNow();
  const act = useAct();
  const clock = useClock();
  const due = blockDueAt(day, block);
  if (due === undefined || now <= due || shotsToGet(day, block.id).length > 0) return otherwise;
  const actions = [step('block.correctTimes', { id: block.id, set: { actualEnd: toIso(due) } })];
  return (
    <Button
      kind="quiet"
      label={`It ended on time, at ${clock(due)}`}
      onPress={() => act('batch', { summary: `End ${blockTitle(block)} on time`, actions })}
    />
  );
}
