import { useClient, useWorkspace } from '@shootday/client/react';
import {
  allowedMinutes,
  formatMinutes,
  isUnfinished,
  line,
  mayNote,
  mayReopen,
  SHOT_STATUS_LABELS,
  shooterName,
  shooterNames,
  shootersOf,
  usualCredit,
} from '@shootday/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StoredImage } from '../files/stored-image';
import { Button, ButtonRow, Sheet, Stack, useSheets } from '../kit';
import { ShotSheet } from '../schedule/shot-sheet';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { doneLabel } from './done-label';
import { LastChanceSheet } from './last-chance-sheet';
import { ReassignSheet } from './reassign-sheet';
import { ShareSheet } from './share-sheet';
import { ShotBrief } from './shot-brief';
import { ShotNoteSheet } from './shot-note-sheet';

export function EventShotSheet({ id }: { id: string }): ReactNode {
  const day = useDay();
  const workspace = useWorkspace();
  const client = useClient();
  const { actor } = client;
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayAssign = useMay('shot.assign');
  const mayFinish = useMay('shot.finish');
  const shot = day.shots.get(id);
  if (!shot || !workspace) return <Sheet title="This shot was removed." />;
  const { label, status, doneAt, shooterId, mustGet, lastChance, image } = shot;
  const takesCredit = usualCredit(workspace, day, actor.id, shot) === actor.id;
  const finish = (
    <Button
      kind="solid"
      icon={Check}
      label={doneLabel(client, day.shoot.id, shot)}
      onPress={() => act('shot.finish', { id })}
    />
  );
  const reopen = status === 'done' && mayReopen(day, actor, shot) && (
    <Button icon={Undo} label="Not done after all" onPress={() => act('shot.reopen', { id })} />
  );
  return (
    <Sheet
      title={label}
      detail={line(
        doneAt ? `Done ${clock(doneAt)}` : SHOT_STATUS_LABELS[status],
        shooterNames(workspace, day, shot),
        formatMinutes(allowedMinutes(shot)),
        mustGet && (lastChance ? `Must get by ${clock(lastChance)}` : 'Must get'),
        shot.size,
        shot.lens,
      )}
      footer={mayFinish && (isUnfinished(shot) ? finish : reopen)}
    >
      <Stack padded>
        {image && <StoredImage file={image} label={`Reference for ${label}`} />}
        <ShotBrief shot={shot} />
        {mayAssign && takesCredit && isUnfinished(shot) && !!shooterId && shooterId !== actor.id && (
          <Button
            icon={Check}
            label={`${shooterName(workspace, day, shooterId)} got it`}
            onPress={() => act('shot.finish', { id, shooterId })}
          />
        )}
        {mayFinish && takesCredit && status === 'done' && !shootersOf(workspace, day, shot).includes(actor.id) && (
          <Button icon={Check} label="I got it too" onPress={() => act('shot.finish', { id })} />
        )}
        <ButtonRow>
          {mayFinish && mayNote(day, actor, shot) && (
            <Button grow icon={NotebookPen} label="Notes" onPress={() => open(<ShotNoteSheet shot={shot} />)} />
          )}
          {mayAssign && isUnfinished(shot) && (
            <Button grow icon={ArrowRightLeft} label="Reassign" onPress={() => open(<ReassignSheet ids={[id]} />)} />
          )}
        </ButtonRow>
        {mayAssign && isUnfinished(shot) && (
          <ButtonRow>
            <Button grow icon={Hourglass} label="Last chance" onPress={() => open(<LastChanceSheet shot={shot} />)} />
            <Button grow icon={CalendarClock} label="Move or drop" onPress={() => open(<ShotSheet id={id} />)} />
          </ButtonRow>
        )}
        {mayAssign && isUnfinished(shot) && (
          <Button icon={Users} label="Share between shooters" onPress={() => open(<ShareSheet id={id} />)} />
        )}
      </Stack>
    </Sheet>
  );
}
