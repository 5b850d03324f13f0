import { NativeSelect, Text } from '@mantine/core';
import {
  type Clip,
  cameraTitle,
  dateIn,
  formatDate,
  formatStopwatch,
  line,
  MATCH_LABELS,
  plainLine,
  SECOND,
  takeLength,
  takeName,
  takesInOrderRolled,
  takeVerdict,
  timeOfDayIn,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../kit/confirm-dialog';
import { useClock, useDay } from '../shoots/day-context';
import { useDispatch } from '../sync/use-act';

const [AUTOMATIC, NO_TAKE] = ['automatic', 'none'];

export function ClipDialog({ clip, onClose }: { clip: Clip; onClose(): void }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const dispatch = useDispatch();
  const [choice, setChoice] = useState(clip.takeId ?? clip.offeredTakeId ?? NO_TAKE);
  const { timeZone } = day.shoot;
  const takes = takesInOrderRolled(day).map((take) => ({
    value: take.id,
    label: plainLine(
      takeName(day, take),
      clock(take.rolledAt),
      formatStopwatch(takeLength(take, 0)),
      takeVerdict(take),
    ),
  }));
  const takeId = choice === AUTOMATIC ? undefined : choice === NO_TAKE ? null : choice;
  return (
    <ConfirmDialog
      opened
      title={clip.name}
      confirm="Save"
      onConfirm={() => dispatch('clip.match', { id: clip.id, takeId })}
      onClose={onClose}
    >
      <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
        {line(
          cameraTitle(clip.camera),
          formatStopwatch(clip.seconds * SECOND),
          clip.frameRate !== undefined && `${clip.frameRate} fps`,
          clip.timecode && `Timecode ${clip.timecode}`,
          clip.reel && `Reel ${clip.reel}`,
          clip.slateScene && `Slated ${clip.slateScene} take ${clip.slateTake ?? '?'}`,
          `Stamped ${formatDate(dateIn(clip.startedAt, timeZone))} ${timeOfDayIn(clip.startedAt, timeZone)}`,
          clip.path,
        )}
      </Text>
      <NativeSelect
        data-autofocus
        label="Take"
        description={clip.matchedBy && MATCH_LABELS[clip.matchedBy]}
        data={[
          { value: NO_TAKE, label: 'Not a take' },
          ...(clip.chosen ? [{ value: AUTOMATIC, label: 'Match it automatically' }] : []),
          ...takes,
        ]}
        value={choice}
        onChange={({ target }) => setChoice(target.value)}
      />
    </ConfirmDialog>
  );
}
