import { count, type Shot, step } from '@shootday/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { Button, Stack } from '../kit';
import { useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** Nobody takes out a phone during a ceremony, so its shots are ticked off afterwards, together. */
export function TickBlockButton({ title, shots }: { title: string; shots: readonly Shot[] }): ReactNode {
  const act = useAct();
  const finish = (): Promise<boolean> =>
    act('batch', {
      summary: `Mark ${count(shots.length, 'shot')} done`,
      actions: shots.map(({ id }) => step('shot.finish', { id })),
    });
  return (
    <Stack padded>
      <Button
        icon={CheckCheck}
        label={`Got all ${shots.length} in ${title}`}
        disabled={!useMay('shot.finish')}
        onPress={finish}
      />
    </Stack>
  );
}
