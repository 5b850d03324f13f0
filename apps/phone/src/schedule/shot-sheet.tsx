import { useClient, useShoots } from '@shootday/client/react';
import {
  allowedMinutes,
  carriedFrom,
  formatDate,
  formatMinutes,
  isUnfinished,
  line,
  mayReopen,
  SHOT_STATUS_LABELS,
  type Shot,
  shotsOf,
  takesOf,
} from '@shootday/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Play from 'lucide-react-native/icons/play';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, use } from 'react';
import { carrying, noteOf, usePreview } from '../deadlines/use-preview';
import { StoredImage } from '../files/stored-image';
import { Button, ButtonRow, HStack, LargeText, SectionHeading, Sheet, Stack, Text, useSheets } from '../kit';
import { useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { TakeRow } from '../takes/take-row';
import { CarryOverSheet } from './carry-over-sheet';
import { ExtendSheet } from './extend';
import { useShotsLeftFollowUp } from './leave-block';
import { MoveShotsSheet } from './move-shots-sheet';

function Replanning({ shot }: { shot: Shot }): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const large = use(LargeText);
  const { id, label } = shot;
  const carried = usePreview(carrying([shot]));
  const siblings = shotsOf(useDay(), shot.blockId);
  const position = siblings.findIndex((sibling) => sibling.id === id);
  const placeBefore = (index: number): Promise<boolean> =>
    act('shot.move', { id, beforeId: siblings[index]?.id }, { stay: true });
  return (
    <>
      <ButtonRow>
        <Button
          grow
          icon={ClockPlus}
          tall
          label="Extend"
          onPress={() => open(<ExtendSheet target={{ type: 'shot.extend', id, name: label }} />)}
        />
        <Button
          grow
          icon={CalendarArrowDown}
          label="Carry over"
          {...noteOf(carried)}
          onPress={() => open(<CarryOverSheet shots={[shot]} />)}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          grow
          icon={ArrowRightLeft}
          label="Move to…"
          spoken="Move to a block"
          onPress={() => open(<MoveShotsSheet shots={[shot]} />)}
        />
        <Button grow icon={CircleOff} label="Drop" onPress={() => act('shot.drop', { id })} />
      </ButtonRow>
      {siblings.length > 1 && (
        <HStack>
          <Button
            grow
            iconOnly={large}
            icon={ArrowUp}
            repeats
            label="Earlier"
            disabled={position === 0}
            onPress={() => placeBefore(position - 1)}
          />
          <Text kind="small" colour="soft">
            {position + 1} of {siblings.length}
          </Text>
          <Button
            grow
            iconOnly={large}
            icon={ArrowDown}
            repeats
            label="Later"
            disabled={position === siblings.length - 1}
            onPress={() => placeBefore(position + 2)}
          />
        </HStack>
      )}
    </>
  );
}

function Progress({ shot }: { shot: Shot }): ReactNode {
  const act = useAct();
  const mayStart = useMay('shot.start');
  const day = useDay();
  const actor = useClient().actor;
  const shotsLeft = useShotsLeftFollowUp();
  const { id, status } = shot;
  if (status === 'carried_over')
    return mayStart && <Button icon={Undo} label="Bring back to today" onPress={() => act('shot.bringBack', { id })} />;
  return (
    <ButtonRow>
      {status === 'todo'
        ? mayStart && (
            <Button grow icon={Play} label="Shoot now" onPress={() => act('shot.start', { id }, shotsLeft(shot))} />
          )
        : mayReopen(day, actor, shot) && (
            <Button grow icon={Undo} label="Back to to-do" onPress={() => act('shot.reopen', { id })} />
          )}
      {isUnfinished(shot) && <Button grow icon={Check} label="Mark done" onPress={() => act('shot.finish', { id })} />}
    </ButtonRow>
  );
}

/** All that can be done to one shot, with its takes. `children` adds to the buttons. */
export function ShotSheet({ id, children }: { id: string; children?: ReactNode }): ReactNode {
  const day = useDay();
  const mayReplan = useMay('shot.move');
  const mayFinish = useMay('shot.finish');
  const shot = day.shots.get(id);
  const carriedTo = useShoots().find((shoot) => shoot.id === shot?.carriedToShootId);
  if (!shot) return <Sheet title="This shot was removed." />;
  const takes = takesOf(day, id);
  return (
    <Sheet
      title={shot.label}
      detail={line(
        carriedTo ? `Carried over to ${formatDate(carriedTo.date, 'short')}` : SHOT_STATUS_LABELS[shot.status],
        carriedFrom([shot.carriedFromDate]),
        formatMinutes(allowedMinutes(shot)),
        shot.mustGet && 'Must get',
        shot.size,
        shot.movement,
        shot.lens,
      )}
    >
      <Stack padded>
        {shot.image && <StoredImage file={shot.image} label={`Storyboard frame for ${shot.label}`} />}
        {!!shot.description && <Text>{shot.description}</Text>}
        {!!shot.notes && <Text colour="soft">{shot.notes}</Text>}
        {mayReplan && isUnfinished(shot) && <Replanning shot={shot} />}
        {mayFinish && <Progress shot={shot} />}
        {children}
      </Stack>
      {takes.length > 0 && <SectionHeading title="Takes" />}
      {takes.map((take) => (
        <TakeRow key={take.id} take={take} />
      ))}
    </Sheet>
  );
}
