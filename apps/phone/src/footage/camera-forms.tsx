import {
  CAMERA_MAKERS,
  type Camera,
  type CameraMaker,
  CountedName,
  cameraTitle,
  counterOf,
  FOOTAGE_TEXT,
  Name,
  newCameraId,
  orBlank,
  reelIn,
  TypedCamera,
  usualCamera,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button, Choice, FormField, Sheet, Stack, Text, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export const AS_ON_CAMERA = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function AddCameraSheet(): ReactNode {
  const day = useDay();
  const act = useAct();
  const [maker, setMaker] = useState<CameraMaker>('cinema');
  const form = useSchemaForm(TypedCamera, usualCamera(day, maker));
  const add = form.handleSubmit((fields) =>
    act('camera.add', { ...fields, id: newCameraId(day, fields.name), sound: maker === 'sound' }),
  );
  function choose(chosen: CameraMaker): void {
    setMaker(chosen);
    form.reset(usualCamera(day, chosen));
  }
  return (
    <Sheet title={FOOTAGE_TEXT.add} footer={<Button kind="solid" label="Add" onPress={add} />}>
      <Stack padded gap="m">
        <Choice label="Kind" value={maker} onChange={choose} options={CAMERA_MAKERS} />
        <FormField form={form} name="name" label="Name" autoCorrect={false} />
        <FormField form={form} name="firstClip" label="Next clip" {...AS_ON_CAMERA} />
        <Text kind="small" colour="soft">
          {FOOTAGE_TEXT.firstClip}
        </Text>
      </Stack>
    </Sheet>
  );
}

const TypedCounter = z.object({ clip: orBlank(CountedName), card: Name });
// A blank would leave a counter as it is.
const NumberedCounter = TypedCounter.extend({ clip: CountedName });

export function CounterSheet({ camera }: { camera: Camera }): ReactNode {
  const act = useAct();
  const { clip = '', card } = counterOf(useDay(), camera);
  const form = useSchemaForm(clip ? NumberedCounter : TypedCounter, { clip, card });
  const { id } = camera;
  const title = cameraTitle(camera.name);
  const save = form.handleSubmit((counter) => act('camera.setCounter', { ...counter, id }));
  return (
    <Sheet
      title={title}
      detail="If earlier takes are wrong too, correct the first of them instead."
      footer={<Button kind="solid" label="Save" onPress={save} />}
    >
      <Stack padded gap="m">
        <FormField form={form} name="clip" label="Next clip" {...AS_ON_CAMERA} />
        {!reelIn(clip) && <FormField form={form} name="card" label="Card" {...AS_ON_CAMERA} />}
        <Button kind="quiet" colour="red" label={`Remove ${title}`} onPress={() => act('camera.remove', { id })} />
      </Stack>
    </Sheet>
  );
}
