import { useClient } from '@shootday/client/react';
import { nextTakeNumber, openTake, type Shot } from '@shootday/core';
import Circle from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { Button, SPACE, Stack } from '../kit';
import { useShotsLeftFollowUp } from '../schedule/leave-block';
import { useFromDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** Rolls the shot's next take, and turns into Cut. It is unavailable while another shot's take rolls. */
export function RollButton({ shot, huge }: { shot: Shot; huge?: boolean }): ReactNode {
  const client = useClient();
  const act = useAct();
  const shotsLeft = useShotsLeftFollowUp();
  const open = useFromDay(openTake);
  const number = useFromDay((day) => nextTakeNumber(day, shot.id));
  if (open?.shotId === shot.id) {
    const cut = (): unknown => act('take.cut', { id: open.id }, { stay: true });
    return <Button kind="solid" colour="red" huge={huge} icon={Square} label="Cut" onPress={cut} />;
  }
  const roll = (): unknown => act('take.roll', { id: client.newId(), shotId: shot.id, number }, shotsLeft(shot));
  return (
    <Button
      kind={huge ? 'solid' : 'plain'}
      huge={huge}
      icon={Circle}
      label={huge ? `Roll take ${number}` : 'Roll'}
      spoken={`Roll take ${number} of ${shot.label}`}
      disabled={open !== undefined}
      onPress={roll}
    />
  );
}

/** Under every sheet while a take rolls, so that nothing covers Cut. */
export function CutBar(): ReactNode {
  const shot = useFromDay((day) => day.shots.get(openTake(day)?.shotId));
  const mayCut = useMay('take.cut');
  return (
    mayCut &&
    shot && (
      <Stack style={{ padding: SPACE.s }}>
        <RollButton huge shot={shot} />
      </Stack>
    )
  );
}
