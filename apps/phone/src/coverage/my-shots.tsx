import { useNow } from '@shootday/client/react';
import {
  assigneesOf,
  blockTitle,
  COVERAGE_TEXT,
  count,
  coverage,
  line,
  mustGetsInDanger,
  type OpenShot,
  openShots,
  type Shot,
  sceneLabel,
  sceneNow,
  type Workspace,
} from '@shootday/core';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Bar, Empty, List, SectionHeading, SPACE, Stack, Text } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { EventShotRow } from './event-shot-row';
import { ShotCard } from './shot-card';
import { TickBlockButton } from './tick-block-button';

const SHOWN_LARGE = 3;

/** A heading, a large card, a row, or the button that ticks off a block's shots. */
type Item = string | OpenShot | Shot | { id: 'block'; blockId: string; shots: Shot[] };

const typeOf = (item: Item): string =>
  typeof item === 'string' ? 'heading' : 'shot' in item ? 'card' : 'shots' in item ? 'button' : 'row';
const keyOf = (item: Item): string =>
  typeof item === 'string' ? item : 'shot' in item ? `card ${item.shot.id}` : item.id;
const under = (heading: string, shots: Shot[]): Item[] => (shots.length > 0 ? [heading, ...shots] : []);

export function MyShots({ workspace, shooterId }: { workspace: Workspace; shooterId: string }): ReactNode {
  const day = useDay();
  const now = useNow();
  const scene = useMemo(() => sceneNow(day, now), [day, now]);
  const { lanes } = useMemo(() => coverage(workspace, day), [workspace, day]);
  const { shots = [], done = 0, mustGetsLeft = 0 } = lanes.find((lane) => lane.shooterId === shooterId) ?? {};
  const { items, inDanger } = useMemo(() => {
    const mine = openShots(day, now).filter(({ shot }) => assigneesOf(shot).includes(shooterId));
    const ahead = mine.filter(({ leftBehind }) => !leftBehind);
    const queue = ahead.length > 0 ? ahead : mine;
    const blockId = queue[0]?.shot.blockId ?? '';
    const inBlock = mine.flatMap(({ shot }) => (shot.blockId === blockId ? shot : []));
    const items = [
      ...queue.slice(0, SHOWN_LARGE),
      ...(inBlock.length > 1 ? [{ id: 'block' as const, blockId, shots: inBlock }] : []),
      ...under(
        'Later',
        queue.slice(SHOWN_LARGE).map(({ shot }) => shot),
      ),
      ...under(
        'Earlier, not done',
        mine.flatMap((open) => (queue.includes(open) ? [] : [open.shot])),
      ),
      ...under(
        'Done',
        shots.filter(({ status }) => status === 'done'),
      ),
    ];
    return { items, inDanger: mustGetsInDanger(workspace, day, mine, now) };
  }, [workspace, day, now, shooterId, shots]);

  function draw(item: Item): ReactElement {
    if (typeof item === 'string') return <SectionHeading title={item} />;
    const block = day.blocks.get('shot' in item ? item.shot.blockId : item.blockId);
    const title = block && blockTitle(block);
    if ('shots' in item) return <TickBlockButton title={title ?? 'this block'} shots={item.shots} />;
    return 'shot' in item ? (
      <ShotCard shot={item.shot} lastChance={item.lastChance} scene={title} atRisk={inDanger.has(item)} />
    ) : (
      <EventShotRow shot={item} detail={title} />
    );
  }

  return (
    <List
      items={items}
      keyOf={keyOf}
      kindOf={typeOf}
      draw={draw}
      header={
        <Stack gap="xs" style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.s }}>
          <Text kind="strong">
            {line(
              COVERAGE_TEXT.progress(done, shots.length),
              mustGetsLeft > 0 && `${count(mustGetsLeft, 'must-get')} left`,
            )}
          </Text>
          <Bar label="My shots" value={done} of={shots.length} colour="green" />
          <Text kind="small" colour="soft" numberOfLines={1}>
            {scene.current ? `${sceneLabel(scene)}: ${blockTitle(scene.current.block)}` : COVERAGE_TEXT.nothingRunning}
          </Text>
        </Stack>
      }
      empty={
        <Empty
          icon={Camera}
          title="No shots are yours yet."
          hint="Any that you are given will show here. You can also add your own."
        />
      }
    />
  );
}
