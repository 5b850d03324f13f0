import { useNow } from '@shootday/client/react';
import { type Day, formatMinutes, minutesBetween, minutesLater, toIso, toMs } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { Button, HStack, Sheet, Stack, Text } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { useEdit } from '../sync/use-edit';

const STEPS = [1, 5, 15, 60];

interface TimeSheetProps {
  title: string;
  detail?: string;
  time: string;
  /** Where the day keeps the time, if someone else may correct it too. */
  timeIn?(day: Day): string | undefined;
  onSave(time: string): unknown;
}

/** Corrects when something happened. It steps by elapsed minutes, so midnight and a clock change need no thought. */
export function TimeSheet({ title, detail, time: recorded, timeIn, onSave }: TimeSheetProps): ReactNode {
  const clock = useClock();
  const now = useNow();
  const [time, setTime] = useState(recorded);
  const day = useDay();
  const edit = useEdit({ time: timeIn?.(day) });
  const ago = minutesBetween(time, now);
  const latest = Math.max(now, toMs(recorded));
  return (
    <Sheet
      title={title}
      detail={detail}
      warning={edit.warning}
      footer={<Button label="Save the time" kind="solid" onPress={() => edit.save({ time }, () => onSave(time))} />}
    >
      <Stack padded>
        <Text kind="clock" align="center">
          {clock(time)}
        </Text>
        <Text colour="soft" align="center">
          {ago > 0 ? `${formatMinutes(ago)} ago` : 'Now'}
        </Text>
        {[-1, 1].map((sign) => (
          <HStack key={sign}>
            {STEPS.map((minutes) => (
              <Button
                key={minutes}
                grow
                repeats
                label={`${sign < 0 ? '−' : '+'}${minutes}`}
                spoken={`${minutes} min ${sign < 0 ? 'earlier' : 'later'}`}
                disabled={sign > 0 && ago <= 0}
                onPress={() => setTime(toIso(Math.min(latest, toMs(minutesLater(time, sign * minutes)))))}
              />
            ))}
          </HStack>
        ))}
      </Stack>
    </Sheet>
  );
}
