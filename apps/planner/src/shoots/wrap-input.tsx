import { likelyWrap, TypedReadings, validate } from '@shootday/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { useDispatch } from '../sync/use-act';
import { useClock, useDay } from './day-context';

export function WrapInput(): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const clock = useClock();
  const { shoot } = day;
  function save(text: string): Promise<unknown> {
    const wrapTime = likelyWrap(day, validate(TypedReadings, text, 'Wrap'));
    return dispatch('shoot.edit', { id: shoot.id, set: { wrapTime } });
  }
  return <SavedInput label="Wrap" value={clock(shoot.wrapTime)} onSave={save} />;
}
