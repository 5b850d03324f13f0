import {
  clipNames,
  formatStopwatch,
  line,
  sharesNumber,
  type Take,
  takeFlags,
  takeLength,
  takeVerdict,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Row, Tag, Text, useSheets } from '../kit';
import { useClock, useFromDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { TakeSheet } from './take-sheet';

export function TakeRow({ take }: { take: Take }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMay('take.edit');
  const doubled = useFromDay((day) => sharesNumber(day, take));
  const clips = useFromDay((day) => clipNames(day, take).join(', '));
  const { id, number, approved, cutAt } = take;
  const verdict = takeVerdict(take);
  const length = cutAt ? `${take.cutEstimated ? 'about ' : ''}${formatStopwatch(takeLength(take, 0))}` : 'Rolling';
  return (
    <Row
      title={`Take ${number}`}
      detail={line(clock(take.rolledAt), length, ...takeFlags(take), clips, take.note)}
      tag={verdict && <Tag label={verdict} colour={approved ? 'green' : take.mark === 'hold' ? 'amber' : undefined} />}
      onPress={mayChange ? () => open(<TakeSheet take={take} />) : undefined}
      controls={
        mayChange &&
        !approved && (
          <Button
            label="Approve"
            spoken={`Approve take ${number}`}
            colour="green"
            onPress={() => act('take.approve', { id }, { stay: true })}
          />
        )
      }
    >
      {doubled && (
        <Text kind="small" colour="amber">
          Two phones slated this number.
        </Text>
      )}
    </Row>
  );
}
