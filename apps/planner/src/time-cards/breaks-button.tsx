import { Button, Checkbox, TextInput } from '@mantine/core';
import {
  describeMeals,
  isMinor,
  othersWithoutAMeal,
  startingBreaks,
  TIME_CARD_TEXT,
  type TimeCard,
  typedBreaks,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../kit/confirm-dialog';
import { useSchemaForm } from '../kit/form';
import { useClock, useDay } from '../shoots/day-context';
import { useDispatch, useMay } from '../sync/use-act';

function BreaksDialog({ card, onClose }: { card: TimeCard; onClose(): void }): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const form = useSchemaForm(typedBreaks(day, card), startingBreaks(card, useClock()));
  const [forAll, setForAll] = useState(false);
  const others = othersWithoutAMeal(day, card);
  async function save(): Promise<unknown> {
    return (
      !form.validate().hasErrors &&
      dispatch('booking.logBreaks', { ...form.getTransformedValues(), ids: [card.id, ...(forAll ? others : [])] })
    );
  }
  return (
    <ConfirmDialog opened title={card.booking.personName} confirm="Save" onConfirm={save} onClose={onClose}>
      <TextInput
        label={TIME_CARD_TEXT.meals}
        description={TIME_CARD_TEXT.aboutMeals}
        data-autofocus
        {...form.getInputProps('meals')}
      />
      {isMinor(card.booking) && (
        <>
          <TextInput label={TIME_CARD_TEXT.school} {...form.getInputProps('schoolMinutes')} />
          <TextInput label={TIME_CARD_TEXT.rest} {...form.getInputProps('restMinutes')} />
        </>
      )}
      {others.length > 0 && (
        <Checkbox label={TIME_CARD_TEXT.sameFor(others.length)} checked={forAll} onChange={() => setForAll(!forAll)} />
      )}
    </ConfirmDialog>
  );
}

export function BreaksButton({ card }: { card: TimeCard }): ReactNode {
  const [opened, setOpened] = useState(false);
  const { gap, missing, booking } = card;
  const meals = describeMeals(card, useClock());
  if (!useMay('booking.logBreaks') || !booking.checkedInAt) return meals;
  const label =
    gap === 'meal' ? TIME_CARD_TEXT.whenDidTheyEat : missing && !gap ? 'Log school and rest' : meals || 'Add';
  return (
    <>
      <Button
        size="compact-xs"
        variant={missing && gap !== 'out' ? 'light' : 'subtle'}
        color={missing && gap !== 'out' ? 'amber' : undefined}
        aria-label={`${booking.personName}: meals, ${label}`}
        onClick={() => setOpened(true)}
      >
        {label}
      </Button>
      {opened && <BreaksDialog card={card} onClose={() => setOpened(false)} />}
    </>
  );
}
