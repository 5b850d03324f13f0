import { useWorkspace } from '@shootday/client/react';
import { idsOf, isOnTheTeam, isUnfinished, TAKING_OFF_NOTE } from '@shootday/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo, type ReactNode } from 'react';
import { Bar, Button, Row, SPACE, Stack, Text, useSheets } from '../kit';
import { useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { ReassignSheet } from './reassign-sheet';

interface LaneRowProps {
  shooterId: string | undefined;
  name: string;
  done: number;
  total: number;
  detail: string;
  onPress(laneId: string): void;
}

export const UNASSIGNED = 'unassigned';

function ReassignTheRest({ shooterId, name }: Pick<LaneRowProps, 'shooterId' | 'name'>): ReactNode {
  const day = useDay();
  const workspace = useWorkspace();
  const act = useAct();
  return (
    <ReassignSheet ids={idsOf(day.shots.where('shooterId', shooterId).filter(isUnfinished))}>
      {!!shooterId && workspace && isOnTheTeam(workspace, day, shooterId) && (
        <Row
          colour="red"
          title={`Take ${name} off this event`}
          detail={TAKING_OFF_NOTE}
          onPress={() => act('shooter.remove', { id: shooterId })}
        />
      )}
    </ReassignSheet>
  );
}

/** It takes plain values, so that one shooter's mark redraws one row. */
export const LaneRow = memo(function LaneRow({
  shooterId,
  name,
  done,
  total,
  detail,
  onPress,
}: LaneRowProps): ReactNode {
  const { open } = useSheets();
  const mayChange = useMay('shot.assignMany');
  return (
    <Row
      title={name}
      onPress={() => onPress(shooterId ?? UNASSIGNED)}
      trailing={
        <Text kind="strong" align="right" style={{ minWidth: 3 * SPACE.xl }}>
          {done} of {total}
        </Text>
      }
      controls={
        mayChange && (
          <Button
            label={`Reassign what is left: ${name}`}
            icon={ArrowRightLeft}
            iconOnly
            kind="quiet"
            disabled={!shooterId && done === total}
            onPress={() => open(<ReassignTheRest shooterId={shooterId} name={name} />)}
          />
        )
      }
    >
      <Stack gap="xs" style={{ marginTop: SPACE.xs }}>
        <Bar label={name} value={done} of={total} colour="green" />
        <Text kind="small" colour="soft">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
});
