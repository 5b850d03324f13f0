import {
  type Camera,
  CountedName,
  cameraTitle,
  countedClips,
  orderedCameras,
  type Take,
  takeName,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { AS_ON_CAMERA } from './camera-forms';

const TypedClip = z.object({ clip: CountedName });

function TakeClipSheet({ take, camera, name }: { take: Take; camera: Camera; name: string | undefined }): ReactNode {
  const act = useAct();
  const form = useSchemaForm(TypedClip, { clip: name ?? '' });
  const correct = (clip?: string): Promise<boolean> =>
    act('camera.correctTake', { id: camera.id, takeId: take.id, clip });
  return (
    <Sheet
      title={`${cameraTitle(camera.name)}, ${takeName(useDay(), take)}`}
      detail="The takes after it count on from here."
      footer={<Button kind="solid" label="Save" onPress={form.handleSubmit(({ clip }) => correct(clip))} />}
    >
      <Stack padded gap="m">
        <FormField form={form} name="clip" label="Clip" {...AS_ON_CAMERA} />
        {!!name && <Button label="It did not roll on this take" onPress={() => correct()} />}
      </Stack>
    </Sheet>
  );
}

/** Each camera's name for a take. `onOpen` is given the sheet that corrects it. */
export function TakeClips({ take, onOpen }: { take: Take; onOpen(sheet: ReactNode): void }): ReactNode {
  const day = useDay();
  const counted = countedClips(day, take);
  return orderedCameras(day).map((camera) => {
    const name = counted.find((each) => each.camera === camera)?.name;
    return (
      <Button
        key={camera.id}
        label={`${cameraTitle(camera.name)}: ${name ?? 'did not roll'}`}
        onPress={() => onOpen(<TakeClipSheet take={take} camera={camera} name={name} />)}
      />
    );
  });
}
