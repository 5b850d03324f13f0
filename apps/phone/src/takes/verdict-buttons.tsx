import type { Take } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button } from '../kit';
import { useAct } from '../sync/use-act';

/** No good, Hold and Approve. A second tap takes the mark off. With no take yet, they keep their place. */
export function VerdictButtons({ take }: { take: Take | undefined }): ReactNode {
  const act = useAct();
  const id = take?.id ?? '';
  const mark = (to: Take['mark']): Promise<boolean> =>
    act('take.mark', { id, mark: take?.mark === to ? undefined : to }, { stay: true });
  const approve = (): Promise<boolean> =>
    take?.approved ? mark(undefined) : act('take.approve', { id }, { stay: true });
  return (
    <>
      <Button
        grow={1.1}
        label="No good"
        colour="ink"
        disabled={!take}
        selected={take?.mark === 'no_good'}
        onPress={() => mark('no_good')}
      />
      <Button
        grow={0.7}
        label="Hold"
        colour="amber"
        disabled={!take}
        selected={take?.mark === 'hold'}
        onPress={() => mark('hold')}
      />
      <Button
        grow={1.1}
        label="Approve"
        colour="green"
        disabled={!take}
        selected={take?.approved === true}
        onPress={approve}
      />
    </>
  );
}
