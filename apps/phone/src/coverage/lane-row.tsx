import { isUnfinished } from '@shootday/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo, type ReactNode } from 'react';
import { Bar, Button, Row, SPACE, Stack, Text, useSheets } from '../kit';
import { useDay, useMayChange } from '../shoots/shoot-context';
import { ReassignSheet } from './reassign-sheet';

interface LaneRowProps {
  shooterId: string | undefined;
  name: string;
  done: number;
  total: number;
  detail: string;
  onPress(name: string): void;
}

function ReassignTheRest({ shooterId }: Pick<LaneRowProps, 'shooterId'>): ReactNode {
  const left = useDay().shots.where('shooterId', shooterId).filter(isUnfinished);
  return <ReassignSheet ids={left.map(({ id }) => id)} />;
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
  const mayChange = useMayChange();
  return (
    <Row
      title={name}
      onPress={() => onPress(name)}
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
            disabled={done === total}
            onPress={() => open(<ReassignTheRest shooterId={shooterId} />)}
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
