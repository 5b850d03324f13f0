import { useSituation } from '@shootday/client/react';
import { blockTitle, mealToBreakFor, openTake } from '@shootday/core';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Button } from '../kit';
import { useDay, useMayChange } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** It shows once a meal is near. The scene goes on after it. */
export function MealBreakButton(): ReactNode {
  const day = useDay();
  const act = useAct();
  const mayChange = useMayChange();
  const seen = useSituation(day);
  const meal = mayChange && seen && mealToBreakFor(seen.situation, seen.outlook);
  return (
    meal && (
      <Button
        icon={Utensils}
        label="Break"
        spoken={`Break for ${blockTitle(meal)}`}
        disabled={openTake(day) !== undefined}
        onPress={() => act('block.start', { id: meal.id })}
      />
    )
  );
}
