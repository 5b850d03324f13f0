import { type Booking, likelyCall, likelyCheckOut, TypedReadings, timeOnDay, validate } from '@shootday/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { useClock, useDay } from '../shoots/day-context';
import { useDispatch, useMay } from '../sync/use-act';

export function TimeCell({ booking, field }: { booking: Booking; field: 'checkedInAt' | 'checkedOutAt' }): ReactNode {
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
