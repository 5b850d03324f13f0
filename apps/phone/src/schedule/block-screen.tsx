import { blockTitle, line, numberedKind, openTake, sceneLine, shotsOf, timetable } from '@shootday/core';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Empty, List, Row, Screen, SectionHeading, TitleBar, usePane, useSheets } from '../kit';
import type { ShootScreen } from '../navigation/routes';
import { SidesRow } from '../scenes/sides-sheet';
import { useDay, useMay } from '../shoots/shoot-context';
import { RollButton } from '../takes/roll-button';
import { AddShotSheet } from './add-shot-sheet';
import { BlockControls } from './block-controls';
import { BlockPlace, BlockTimes } from './block-facts';
import { showsKind } from './block-row';
import { BlockState } from './block-state';
import { ShotRow } from './shot-row';

export function BlockScreen({ route }: ShootScreen<'Block'>): ReactNode {
  const day = useDay();
  const { open } = useSheets();
  const mayChange = useMay('block.start');
  const besideOnSet = usePane() === 'main';
  const slot = timetable(day).slots.find(({ block }) => block.id === route.params.blockId);
  if (!slot)
    return (
      <Screen header={<TitleBar title="Block" />}>
        <Empty
          icon={SearchX}
          title={
            day.blocks.getEvenRemoved(route.params.blockId)?.movedTo
              ? 'This scene was moved off the day.'
              : 'This block was removed from the schedule.'
          }
        />
      </Screen>
    );

  const { block } = slot;
  const shots = shotsOf(day, block.id);
  const rolling = !besideOnSet && day.shots.get(openTake(day)?.shotId);
  const runnable = mayChange && block.type !== 'wrap';
  const detail = line(showsKind(day, block) && numberedKind(block), sceneLine({ ...block, castNumbers: undefined }));
  return (
    <Screen
      header={
        <TitleBar title={blockTitle(block)} detail={detail}>
          <BlockState day={day} slot={slot} />
        </TitleBar>
      }
      footer={runnable && (rolling ? <RollButton huge shot={rolling} /> : <BlockControls block={block} />)}
    >
      <List
        items={shots}
        keyOf={({ id }) => id}
        draw={(item) => <ShotRow shot={item} />}
        header={
          <>
            <BlockTimes slot={slot} />
            <SidesRow blockId={block.id} />
            {shots.length === 0 && <BlockPlace block={block} />}
            {(shots.length > 0 || runnable) && <SectionHeading title="Shots" />}
          </>
        }
        footer={
          <>
            {runnable && (
              <Row
                icon={Plus}
                colour="accent"
                title="Add a shot"
                onPress={() => open(<AddShotSheet block={block} />)}
              />
            )}
            {shots.length > 0 && <BlockPlace block={block} />}
          </>
        }
      />
    </Screen>
  );
}
