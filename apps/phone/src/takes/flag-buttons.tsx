import { TAKE_FLAGS, type Take, TakeFlag } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, PressSubject } from '../kit';
import { useAct } from '../sync/use-act';

/** A second tap takes a flag off. With no take yet, they keep their place. */
export function FlagButtons({ take }: { take: Take | undefined }): ReactNode {
  const act = useAct();
  const id = take?.id ?? '';
  return (
    <PressSubject value={id}>
      {TakeFlag.options.map((flag) => (
        <Button
          key={flag}
          grow
          label={TAKE_FLAGS[flag]}
          colour="ink"
          disabled={!take}
          selected={!!take?.[flag]}
          onPress={() => act('take.flag', { id, flag, on: !take?.[flag] }, { stay: true })}
        />
      ))}
    </PressSubject>
  );
}
