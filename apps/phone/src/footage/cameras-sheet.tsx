import { useEarlierCameras } from '@shootday/client/react';
import {
  type Camera,
  cameraTitle,
  counterLine,
  counterOf,
  FOOTAGE_TEXT,
  onNextCard,
  orderedCameras,
} from '@shootday/core';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, ButtonRow, PressSubject, Sheet, Stack, Text, useSheets } from '../kit';
import { useGo } from '../navigation/use-go';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { AddCameraSheet, CounterSheet } from './camera-forms';

function CameraControls({ camera }: { camera: Camera }): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const counter = counterOf(useDay(), camera);
  const { id } = camera;
  const title = cameraTitle(camera.name);
  const sitting = counter.sittingOut ? 'Back in' : 'Sit out';
  return (
    <Stack gap="xs">
      <Text kind="strong">{title}</Text>
      <Text kind="small" colour={counter.sittingOut ? 'amber' : 'soft'}>
        {counterLine(counter)}
      </Text>
      <ButtonRow>
        <Button
          grow
          label="New card"
          spoken={`New card in ${title}`}
          note={counter.newCard ? undefined : onNextCard(counter).card}
          disabled={counter.newCard}
          onPress={() => act('camera.changeCard', { id })}
        />
        <Button
          grow
          label={sitting}
          spoken={`${sitting}: ${title}`}
          onPress={() => act('camera.sitOut', { id, sittingOut: !counter.sittingOut })}
        />
        <Button
          icon={Pencil}
          iconOnly
          label={`Correct ${title}`}
          onPress={() => open(<CounterSheet camera={camera} />)}
        />
      </ButtonRow>
    </Stack>
  );
}

export function CamerasSheet(): ReactNode {
  const day = useDay();
  const act = useAct();
  const go = useGo();
  const { open, close } = useSheets();
  const earlier = useEarlierCameras(day);
  function showSlate(): void {
    close();
    go('Slate');
  }
  return (
    <Sheet title={FOOTAGE_TEXT.cameras} detail={day.cameras.size === 0 ? FOOTAGE_TEXT.whyCameras : undefined}>
      <Stack padded gap="l">
        {orderedCameras(day).map((camera) => (
          <PressSubject key={camera.id} value={camera.id}>
            <CameraControls camera={camera} />
          </PressSubject>
        ))}
        {earlier && (
          <Button
            kind="solid"
            label={earlier.label}
            note={earlier.names}
            onPress={() => act('camera.carryOn', { fromShootId: earlier.fromShootId }, { stay: true })}
          />
        )}
        <ButtonRow long>
          <Button grow icon={Plus} label="Add" spoken={FOOTAGE_TEXT.add} onPress={() => open(<AddCameraSheet />)} />
          <Button grow icon={Clapperboard} label="Show the slate" onPress={showSlate} />
        </ButtonRow>
      </Stack>
    </Sheet>
  );
}
