import { blockTitle, FOOTAGE_TEXT, mealToBreakFor, openTake } from '@shootday/core';
import ListVideo from 'lucide-react-native/icons/list-video';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useDaySituation } from '../deadlines/situation';
import { CamerasSheet } from '../footage/cameras-sheet';
import { Button, useSheets } from '../kit';
import { useGo } from '../navigation/use-go';
import { useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** Once a meal is near, a scene can break for it, and goes on after it. */
export function SlateButtons({ shooting, compact }: { shooting: boolean; compact: boolean }): ReactNode {
  'use memo';
  const day = useDay();
  const act = useAct();
  const go = useGo();
  const { open } = useSheets();
  const mayChange = useMay('block.start');
  const hasCameras = mayChange && day.cameras.size > 0;
  const seen = useDaySituation();
  const meal = shooting && mayChange && seen ? mealToBreakFor(seen.situation, seen.outlook) : undefined;
  return (
    <>
      {meal && (
        <Button
          label="Lunch"
          spoken={`Break for ${blockTitle(meal)}`}
          disabled={openTake(day) !== undefined}
          onPress={() => act('block.start', { id: meal.id })}
        />
      )}
      {hasCameras && (
        <Button label={FOOTAGE_TEXT.cameras} icon={Video} iconOnly onPress={() => open(<CamerasSheet />)} />
      )}
      <Button
        label="Shot list"
        icon={ListVideo}
        iconOnly={compact || hasCameras || meal !== undefined}
        onPress={() => go('ShotList')}
      />
    </>
  );
}
