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
import { Button, ButtonRow, Choice, FormField, Sheet, Stack, Text, useSchemaForm, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';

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

const Renamed = TypedCamera.pick({ name: true });

function RenameSheet({ camera }: { camera: Camera }): ReactNode {
  const day = useDay();
  const act = useAct();
  const current = day.cameras.get(camera.id) ?? camera;
  const form = useSchemaForm(Renamed, { name: camera.name });
  const edit = useEdit({ name: current.name });
  const save = form.handleSubmit((typed) => edit.save(typed, (set) => act('camera.edit', { id: camera.id, set })));
  return (
    <Sheet
      title={`Rename ${cameraTitle(camera.name)}`}
      detail="Its takes and clips stay with it, and keep their own names."
      warning={edit.warning}
      footer={<Button kind="solid" label="Save the name" onPress={save} />}
    >
      <Stack padded>
        <FormField
          form={form}
          name="name"
          label="Name"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={save}
        />
      </Stack>
    </Sheet>
  );
}

const TypedCounter = z.object({ clip: orBlank(CountedName), card: Name });
// A blank would leave a counter as it is.
const NumberedCounter = TypedCounter.extend({ clip: CountedName });

export function CounterSheet({ camera }: { camera: Camera }): ReactNode {
  const act = useAct();
  const { open } = useSheets();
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
        <ButtonRow>
          <Button
            grow
            label="Rename"
            spoken={`Rename ${title}`}
            onPress={() => open(<RenameSheet camera={camera} />)}
          />
          <Button
            grow
            colour="red"
            label="Remove"
            spoken={`Remove ${title}`}
            onPress={() => act('camera.remove', { id })}
          />
        </ButtonRow>
      </Stack>
    </Sheet>
  );
}
