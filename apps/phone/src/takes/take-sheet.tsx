import { type ArgsOf, Note, orBlank, type Take, TakeFields, takeFlags, takeName } from '@shootday/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { TakeClips } from '../footage/take-clips';
import { Button, ButtonRow, FormField, Sheet, Stack, useSchemaForm, useSheets } from '../kit';
import { SomeoneOnCameraSheet } from '../releases/someone-on-camera-sheet';
import { TimeSheet } from '../schedule/time-sheet';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';
import { FlagButtons } from './flag-buttons';
import { VerdictButtons } from './verdict-buttons';

const Notes = z.object({
  note: orBlank(Note),
  clips: z
    .string()
    .transform((text) =>
      text
        .split(/[,;\n]/)
        .map((clip) => clip.trim())
        .filter(Boolean),
    )
    .pipe(TakeFields.shape.clips.unwrap()),
});

export function TakeSheet({ take: opened }: { take: Take }): ReactNode {
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const { open, close } = useSheets();
  const take = day.takes.get(opened.id) ?? opened;
  const title = takeName(day, take);
  const hasCameras = day.cameras.size > 0;
  const form = useSchemaForm(Notes, { note: take.note ?? '', clips: take.clips?.join(', ') ?? '' });
  const { isDirty } = form.formState;
  const { warning, save } = useEdit({ note: take.note, clips: take.clips ?? [] });
  const edit = (set: ArgsOf<'take.edit'>['set']): Promise<boolean> => act('take.edit', { id: take.id, set });

  const saveThen = (next: () => void): (() => Promise<unknown>) =>
    form.handleSubmit(async ({ note = null, clips }) => {
      if (!isDirty || (await save({ note, clips }, edit))) next();
    });
  const timeButton = (name: string, field: 'rolledAt' | 'cutAt', time: string): ReactNode => (
    <Button
      grow
      label={`${name} ${clock(time)}`}
      note="Correct the time"
      onPress={saveThen(() =>
        open(
          <TimeSheet
            title={name}
            detail={title}
            time={time}
            timeIn={({ takes }) => takes.get(take.id)?.[field]}
            onSave={(to) => edit({ [field]: to })}
          />,
        ),
      )}
    />
  );
  return (
    <Sheet title={title} warning={warning} footer={<Button kind="solid" label="Save" onPress={saveThen(close)} />}>
      <Stack padded gap="m">
        <ButtonRow>
          <VerdictButtons take={take} />
        </ButtonRow>
        {(hasCameras || takeFlags(opened).length > 0) && (
          <ButtonRow>
            <FlagButtons take={take} />
          </ButtonRow>
        )}
        <FormField form={form} name="note" label="Note" multiline />
        <TakeClips take={take} onOpen={(sheet) => saveThen(() => open(sheet))()} />
        {(!hasCameras || !!opened.clips?.length) && (
          <FormField
            form={form}
            name="clips"
            label="Clips"
            placeholder="A001C003, B001C002"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <ButtonRow>
          {timeButton('Rolled', 'rolledAt', take.rolledAt)}
          {!!take.cutAt && timeButton('Cut at', 'cutAt', take.cutAt)}
        </ButtonRow>
        <Button
          icon={UserPlus}
          label="Someone on camera"
          note="Needs a release"
          onPress={saveThen(() => open(<SomeoneOnCameraSheet takeId={take.id} />))}
        />
      </Stack>
    </Sheet>
  );
}
