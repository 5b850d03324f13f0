import { Button, TextInput } from '@mantine/core';
import { useTask } from '@shootday/client/react';
import {
  type Booking,
  decimalHours,
  floorToMinute,
  laterOf,
  line,
  nextInstantAt,
  stillOnSite,
  TypedClock,
  timeOnDay,
  timesheet,
  validate,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { TickBox } from '../kit/tick-box';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useDispatch } from '../sync/use-act';

const TypedTime = z.object({ time: TypedClock });

function TimeCell({ booking, field }: { booking: Booking; field: 'checkedInAt' | 'checkedOutAt' }): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const { error, run } = useTask();
  const [typed, setTyped] = useState<string>();
  const { id, personName, checkedInAt } = booking;
  const shown = useClock()(booking[field]);
  const out = field === 'checkedOutAt';
  if (day.shoot.status === 'locked') return shown;

  function write(text: string): Promise<unknown> {
    if (!text.trim())
      return out
        ? dispatch('booking.correctTimes', { id, set: { checkedOutAt: null } })
        : dispatch('booking.cancelCheckIn', { id, sawCheckedInAt: checkedInAt });
    const { time } = validate(TypedTime, { time: text });
    // Someone leaves after they came, though that may be past midnight.
    const instant =
      out && checkedInAt
        ? laterOf(checkedInAt, nextInstantAt(floorToMinute(checkedInAt), time, day.shoot.timeZone))
        : timeOnDay(day, time);
    return dispatch('booking.correctTimes', { id, set: { [field]: instant } });
  }
  const save = (): Promise<void> =>
    run(async () => {
      if (typed !== undefined && typed !== shown) await write(typed);
      setTyped(undefined);
    });
  return (
    <TextInput
      size="xs"
      w={{ base: 96, sm: 'auto' }}
      aria-label={`${personName}: ${out ? 'out' : 'in'}`}
      disabled={out ? !checkedInAt : booking.absent}
      value={typed ?? shown}
      error={error}
      onChange={({ target }) => setTyped(target.value)}
      onBlur={save}
      onKeyDown={({ key }) => key === 'Enter' && save()}
    />
  );
}

export function TimesheetSection(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const act = useAct();
  const locked = day.shoot.status === 'locked';
  const ids = stillOnSite(day).map(({ id }) => id);
  return (
    <Section
      id="times"
      title="Times"
      about="Hours are from in to out, less a timed lunch."
      actions={
        !locked &&
        ids.length > 0 && (
          <Button size="xs" variant="default" onClick={() => act('booking.checkOut', { ids })}>
            Check out everyone left ({ids.length})
          </Button>
        )
      }
    >
      <RecordList
        empty="Nobody is booked."
        rows={timesheet(day).map((card) => ({ ...card, id: card.booking.id }))}
        columns={[
          {
            head: 'Name',
            line: 'first',
            cell: ({ booking }) => (
              <TwoLines first={booking.personName} second={line(booking.role, booking.department)} />
            ),
          },
          { head: 'Call', width: 100, cell: ({ booking }) => clock(booking.callTime) },
          { head: 'In', width: 120, cell: ({ booking }) => <TimeCell booking={booking} field="checkedInAt" /> },
          { head: 'Out', width: 120, cell: ({ booking }) => <TimeCell booking={booking} field="checkedOutAt" /> },
          {
            head: 'Absent',
            width: 80,
            cell: ({ booking: { id, personName, absent = false, checkedInAt } }) =>
              !checkedInAt && (
                <TickBox
                  aria-label={`${personName}: absent`}
                  checked={absent}
                  disabled={locked}
                  onChange={() => act('booking.markAbsent', { id, absent: !absent })}
                />
              ),
          },
          { head: 'Hours', width: 80, right: true, cell: ({ minutesWorked }) => decimalHours(minutesWorked) },
        ]}
      />
    </Section>
  );
}
