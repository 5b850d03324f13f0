import { Button } from '@mantine/core';
import {
  type Booking,
  decimalHours,
  likelyCall,
  likelyCheckOut,
  line,
  stillOnSite,
  TypedReadings,
  timeOnDay,
  timesheet,
  validate,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { RecordList, TwoLines } from '../kit/record-list';
import { SavedInput } from '../kit/saved-input';
import { Section } from '../kit/section';
import { TickBox } from '../kit/tick-box';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';

function TimeCell({ booking, field }: { booking: Booking; field: 'checkedInAt' | 'checkedOutAt' }): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const { id, personName, checkedInAt } = booking;
  const shown = useClock()(booking[field]);
  const out = field === 'checkedOutAt';
  if (!useMay('booking.correctTimes')) return shown;

  function write(text: string): Promise<unknown> {
    if (!text.trim())
      return out
        ? dispatch('booking.correctTimes', { id, set: { checkedOutAt: null } })
        : dispatch('booking.cancelCheckIn', { id, sawCheckedInAt: checkedInAt });
    const readings = validate(TypedReadings, text, 'Time');
    const instant =
      out && checkedInAt ? likelyCheckOut(day, checkedInAt, readings) : timeOnDay(day, likelyCall(day, readings));
    return dispatch('booking.correctTimes', { id, set: { [field]: instant } });
  }
  return (
    <SavedInput
      size="xs"
      w={{ base: 96, sm: 'auto' }}
      label={`${personName}: ${out ? 'out' : 'in'}`}
      labelHidden
      recordId={id}
      disabled={out ? !checkedInAt : booking.absent}
      value={shown}
      onSave={write}
    />
  );
}

export function TimesheetSection(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const act = useAct();
  const locked = !useMay('booking.checkOut');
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
