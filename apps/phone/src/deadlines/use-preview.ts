import {
  type Consequence,
  consequenceOf,
  describeConsequence,
  type Shot,
  type Situation,
  type Step,
  step,
} from '@shootday/core';
import { useMemo } from 'react';
import { type ButtonProps, TONE_COLOURS } from '../kit';
import { useDaySituation } from './situation';

/** What a step would break or save, before it is taken. */
export function usePreview(stepFor: (situation: Situation) => Step | undefined): Consequence | undefined {
  const seen = useDaySituation();
  // The step is a new object on each render, so it is compared by content.
  const stepJson = seen && JSON.stringify(stepFor(seen.situation));
  return useMemo(
    () => (seen && stepJson ? consequenceOf(seen.situation, JSON.parse(stepJson), seen.outlook) : undefined),
    [seen, stepJson],
  );
}

/** A button's note for what its tap would break or save. */
export function noteOf(
  consequence: Consequence | undefined,
): Pick<ButtonProps, 'note' | 'spokenNote' | 'noteColour' | 'tall'> {
  if (!consequence) return { tall: true };
  const { brief, full, tone } = describeConsequence(consequence);
  return { tall: true, note: brief, spokenNote: full, noteColour: tone === 'neutral' ? 'soft' : TONE_COLOURS[tone] };
}

/** A preview can assume the next day, since today gains the same time whichever day takes the shots. */
export function carrying(shots: readonly Shot[]): (situation: Situation) => Step {
  return ({ nextDay }) =>
    step('batch', {
      actions: shots.map(({ id }) =>
        nextDay ? step('shot.carryOver', { id, toShootId: nextDay.shoot.id }) : step('shot.drop', { id }),
      ),
    });
}
