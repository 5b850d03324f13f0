import { useLive, useNow, useProject } from '@shootday/client/react';
import {
  type ArgsOf,
  type Block,
  count,
  isStillToCome,
  noLongerNeeded,
  numberedTitle,
  orderedDays,
  projectDayName,
  standDownSteps,
  unfinishedShotsOf,
  workBlocks,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { Row, SectionHeading, Sheet, Stack, Text, TickBox } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { Remarks } from './remarks';
import { useSceneMove } from './use-scene-move';

function OnThatDay({ move }: { move: ArgsOf<'scene.move'> }): ReactNode {
  return <Remarks of={useSceneMove(move, move.toShootId)?.there} />;
}

function DayRow({
  title,
  move,
  onPress,
}: {
  title: string;
  move: ArgsOf<'scene.move'>;
  onPress(): unknown;
}): ReactNode {
  const isFetched = useLive((client) => client.day(move.toShootId ?? '') !== undefined);
  return (
    <Row title={title} onPress={onPress}>
      {isFetched && <OnThatDay move={move} />}
    </Row>
  );
}

export function MoveSceneSheet({ block }: { block: Block }): ReactNode {
  const day = useDay();
  const act = useAct();
  const now = useNow();
  const { shoot } = day;
  const project = useProject(shoot.projectId);
  const [pullUp, setPullUp] = useState(shoot.status === 'planned');
  const to = (toShootId: string | null): ArgsOf<'scene.move'> => ({
    id: block.sceneId ?? '',
    fromShootId: shoot.id,
    toShootId,
    pullUp,
  });
  const today = useSceneMove(to(null), undefined);
  const freed = today ? noLongerNeeded(today.day, block.personIds) : [];
  const names = freed.map(({ personName }) => personName).join(', ');
  const days = project
    ? orderedDays(project).filter(({ id }) => id !== shoot.id && isStillToCome(project, id, now))
    : [];
  const left = unfinishedShotsOf(day, block.id).length;

  function move(toShootId: string | null): Promise<boolean> {
    const standDown = (): void => void act('batch', { summary: `Let ${names} go`, actions: standDownSteps(freed) });
    return act(
      'scene.move',
      to(toShootId),
      freed.length > 0 ? { followUp: { label: `Let ${freed.length} go`, onPress: standDown } } : {},
    );
  }
  return (
    <Sheet
      title={`Move ${numberedTitle(block)}`}
      detail={block.actualStart ? `What is left of it${left > 0 ? `: ${count(left, 'shot')}` : ''}` : 'The whole scene'}
    >
      <Stack padded gap="xs">
        <Text kind="strong">This day</Text>
        <Remarks of={today?.here} />
        {freed.length > 0 && (
          <Text kind="smallStrong" colour="green">
            {shoot.status === 'planned' ? 'No longer needed' : 'Can go home'}: {names}
          </Text>
        )}
        {workBlocks(day).some(({ order }) => order > block.order) && (
          <TickBox label="Pull the rest of the day up" value={pullUp} onChange={setPullUp} />
        )}
      </Stack>
      <SectionHeading title="Move it to" />
      <Row title={shoot.status === 'planned' ? 'Unscheduled' : 'Owed'} detail="No day yet" onPress={() => move(null)} />
      {days.map((other) => (
        <DayRow key={other.id} title={projectDayName(other)} move={to(other.id)} onPress={() => move(other.id)} />
      ))}
    </Sheet>
  );
}
