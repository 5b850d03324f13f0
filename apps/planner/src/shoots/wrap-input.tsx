import { clockIn, generalCall, TypedClock, timeOnDay, validate, wrapAfterCall } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { SavedInput } from '../kit/saved-input';
import { useDispatch } from '../sync/use-act';
import { useClock, useDay } from './day-context';

const TypedWrap = z.object({ wrap: TypedClock });

export function WrapInput(): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const clock = useClock();
  const { shoot } = day;
  function save(text: string): Promise<unknown> {
    const { wrap } = validate(TypedWrap, { wrap: text });
    const call = generalCall(day);
    const wrapTime = call ? wrapAfterCall(shoot, clockIn(call, shoot.timeZone), wrap) : timeOnDay(day, wrap);
    return dispatch('shoot.edit', { id: shoot.id, set: { wrapTime } });
  }
  return <SavedInput label="Wrap" disabled={shoot.status === 'locked'} value={clock(shoot.wrapTime)} onSave={save} />;
}
