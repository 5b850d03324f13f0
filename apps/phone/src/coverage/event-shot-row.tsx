import { useLive } from '@shootday/client/react';
import { line, type Shot } from '@shootday/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { Button, Icon, Row, Text, useSheets } from '../kit';
import { useMay, useShootId } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { doneLabel } from './done-label';
import { EventShotSheet } from './event-shot-sheet';
import { ReassignSheet } from './reassign-sheet';

interface EventShotRowProps {
  shot: Shot;
  detail?: string;
  /** Defined while shots are being picked. */
  selected?: boolean;
  onToggle?(id: string): void;
}

export const EventShotRow = memo(function EventShotRow({
  shot,
  detail,
  selected,
  onToggle,
}: EventShotRowProps): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const shootId = useShootId();
  const finish = useLive((client) => doneLabel(client, shootId, shot));
  const { id, label, mustGet } = shot;
  const done = shot.status === 'done';
  const mayMark = useMay('shot.finish') && !done;
  const mayReassign = useMay('shot.assign') && !done;
  const picking = selected !== undefined && !done;
  const reassign = (): void => open(<ReassignSheet ids={[id]} />);
  return (
    <Row
      title={label}
      colour={done ? 'soft' : 'ink'}
      current={selected}
      leading={picking && <Icon of={selected ? SquareCheck : Square} colour={selected ? 'accent' : 'soft'} size={26} />}
      trailing={done && <Icon of={CircleCheck} colour="green" size={26} />}
      onPress={() => (picking ? onToggle?.(id) : open(<EventShotSheet id={id} />))}
      onLongPress={mayReassign && !picking ? reassign : undefined}
      controls={
        mayMark &&
        !picking && (
          <>
            {mayReassign && (
              <Button label={`Reassign ${label}`} icon={ArrowRightLeft} iconOnly kind="quiet" onPress={reassign} />
            )}
            <Button label={finish} spoken={`${finish}: ${label}`} onPress={() => act('shot.finish', { id })} />
          </>
        )
      }
    >
      <Text kind="small" colour="soft" numberOfLines={2}>
        {mustGet && !done && (
          <Text kind="smallStrong" colour="amber">
            Must get ·{' '}
          </Text>
        )}
        {line(done && 'Done', selected && 'Selected', detail)}
      </Text>
    </Row>
  );
});
