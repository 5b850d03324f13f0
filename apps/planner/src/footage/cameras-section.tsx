import { Button, NativeSelect, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useEarlierCameras } from '@shootday/client/react';
import {
  CAMERA_MAKERS,
  type CameraMaker,
  cameraTitle,
  counterLine,
  counterOf,
  FOOTAGE_TEXT,
  newCameraId,
  orderedCameras,
  TypedCamera,
  usualCamera,
} from '@shootday/core';
import { Plus, StepForward } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../kit/confirm-dialog';
import { useSchemaForm } from '../kit/form';
import { RecordList } from '../kit/record-list';
import { Section } from '../kit/section';
import { ToolButton } from '../kit/tool-button';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';

function AddCamera({ onClose }: { onClose(): void }): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const [maker, setMaker] = useState<CameraMaker>('cinema');
  const form = useSchemaForm(TypedCamera, usualCamera(day, maker));
  function add(): unknown {
    if (form.validate().hasErrors) return false;
    const fields = form.getTransformedValues();
    return dispatch('camera.add', { ...fields, id: newCameraId(day, fields.name), sound: maker === 'sound' });
  }
  return (
    <ConfirmDialog opened title={FOOTAGE_TEXT.add} confirm="Add" onConfirm={add} onClose={onClose}>
      <NativeSelect
        label="Kind"
        data={Object.entries(CAMERA_MAKERS).map(([value, label]) => ({ value, label }))}
        value={maker}
        onChange={({ target }) => {
          setMaker(target.value as CameraMaker);
          form.setValues(usualCamera(day, target.value as CameraMaker));
        }}
      />
      <TextInput label="Name" {...form.getInputProps('name')} />
      <TextInput label="First clip" description={FOOTAGE_TEXT.firstClip} {...form.getInputProps('firstClip')} />
    </ConfirmDialog>
  );
}

export function CamerasSection(): ReactNode {
  const day = useDay();
  const act = useAct();
  const mayChange = useMay('camera.add');
  const [adding, { open, close }] = useDisclosure();
  const earlier = useEarlierCameras(day);
  if (!mayChange && day.cameras.size === 0) return null;
  const add = (
    <>
      {earlier && (
        <ToolButton
          icon={StepForward}
          title={earlier.names}
          onClick={() => act('camera.carryOn', { fromShootId: earlier.fromShootId })}
        >
          {earlier.label}
        </ToolButton>
      )}
      <ToolButton icon={Plus} onClick={open}>
        {FOOTAGE_TEXT.add}
      </ToolButton>
    </>
  );
  return (
    <Section title={FOOTAGE_TEXT.cameras} about={FOOTAGE_TEXT.whyCameras} actions={mayChange && add}>
      <RecordList
        rows={orderedCameras(day)}
        empty="None is set up. Cards are matched to takes without them too."
        columns={[
          { head: 'Name', line: 'first', cell: ({ name }) => cameraTitle(name) },
          { head: 'Counter', cell: (camera) => counterLine(counterOf(day, camera)) },
          {
            head: 'Change',
            line: 'beside',
            right: true,
            cell: ({ id, name }) => (
              <Button
                size="xs"
                variant="default"
                disabled={!mayChange}
                aria-label={`Remove ${cameraTitle(name)}`}
                onClick={() => act('camera.remove', { id })}
              >
                Remove
              </Button>
            ),
          },
        ]}
      />
      {adding && <AddCamera onClose={close} />}
    </Section>
  );
}
