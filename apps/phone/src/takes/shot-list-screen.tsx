import {
  type Block,
  COVERAGE_TEXT,
  isLost,
  numberedTitle,
  onSet,
  type Shot,
  shotsOf,
  workBlocks,
} from '@shootday/core';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button, Empty, List, Screen, SectionHeading, TitleBar, useSheets } from '../kit';
import { AddShotSheet } from '../schedule/add-shot-sheet';
import { ShotRow } from '../schedule/shot-row';
import { useDay, useMay } from '../shoots/shoot-context';

export function ShotListScreen(): ReactNode {
  const day = useDay();
  const { open } = useSheets();
  const mayChange = useMay('shot.edit');
  const blocks = workBlocks(day);
  const inHand = onSet(day).block ?? blocks.at(-1);
  const rows = blocks.flatMap((block): (Block | Shot)[] => {
    const shots = shotsOf(day, block.id);
    return shots.length > 0 ? [block, ...shots] : [];
  });
  const [opensAt] = useState(() =>
    Math.max(
      0,
      rows.findIndex(({ id }) => id === inHand?.id),
    ),
  );
  const progress = COVERAGE_TEXT.progress(
    day.shots.where('status', 'done').length,
    day.shots.all().filter((shot) => !isLost(shot)).length,
  );
  return (
    <Screen
      header={
        <TitleBar title="Shot list" detail={progress}>
          {mayChange && inHand && (
            <Button kind="quiet" icon={Plus} label="Add a shot" onPress={() => open(<AddShotSheet block={inHand} />)} />
          )}
        </TitleBar>
      }
    >
      <List
        items={rows}
        opensAt={opensAt}
        keyOf={({ id }) => id}
        kindOf={(row) => ('label' in row ? 'shot' : 'block')}
        draw={(item) => ('label' in item ? <ShotRow shot={item} /> : <SectionHeading title={numberedTitle(item)} />)}
        empty={
          <Empty
            icon={ListVideo}
            title="No shots yet."
            hint={mayChange && inHand ? 'Plan them on the web, or add one here.' : 'They are planned on the web.'}
          />
        }
      />
    </Screen>
  );
}
