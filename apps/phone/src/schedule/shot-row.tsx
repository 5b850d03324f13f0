import {
  allowedMinutes,
  carriedFrom,
  count,
  formatMinutes,
  isLost,
  line,
  SHOT_STATUS_LABELS,
  type Shot,
} from '@shootday/core';
import { memo, type ReactNode } from 'react';
import { HStack, Row, type Signal, SPACE, Tag, Text, useSheets } from '../kit';
import { useFromDay, useMay } from '../shoots/shoot-context';
import { RollButton } from '../takes/roll-button';
import { ShotSheet } from './shot-sheet';

const STATUS_COLOURS: Partial<Record<Shot['status'], Signal>> = { rolling: 'accent', done: 'green' };

export const ShotRow = memo(function ShotRow({ shot }: { shot: Shot }): ReactNode {
  const { open } = useSheets();
  const takes = useFromDay((day) => day.takes.where('shotId', shot.id).length);
  const slated = useFromDay(({ shoot }) => shoot.type === 'production');
  const mayRoll = useMay('take.roll') && slated && !isLost(shot);
  return (
    <Row
      title={shot.label}
      colour={isLost(shot) ? 'soft' : 'ink'}
      detail={shot.description}
      onPress={() => open(<ShotSheet id={shot.id} />)}
      controls={mayRoll && <RollButton shot={shot} />}
    >
      <HStack wrap gap="xs" style={{ marginTop: SPACE.xs }}>
        <Tag label={SHOT_STATUS_LABELS[shot.status]} colour={STATUS_COLOURS[shot.status]} />
        {shot.mustGet && <Tag label="Must get" colour="amber" />}
        {shot.broughtBack && <Tag label="Was removed" colour="amber" />}
        <Text kind="small" colour="soft">
          {line(
            formatMinutes(allowedMinutes(shot)),
            takes > 0 && count(takes, 'take'),
            carriedFrom([shot.carriedFromDate]),
          )}
        </Text>
      </HStack>
    </Row>
  );
});
