import { Text } from '@mantine/core';
import {
  type Booking,
  DayRate,
  describeSteps,
  orBlank,
  plainAmount,
  RateHours,
  TypedNumber,
  TypedSteps,
  typedMoney,
  USUAL_OVERTIME_STEPS,
  USUAL_RATE_HOURS,
  validate,
} from '@shootday/core';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { DialogButton } from '../kit/dialog-button';
import { RecordList, TwoLines } from '../kit/record-list';
import { SavedInput } from '../kit/saved-input';
import { useCurrency, useOpenProject, useSaveDetails } from '../projects/project-context';
import { useDispatch } from '../sync/use-act';

export function OvertimeSteps(): ReactNode {
  const { id, overtimeSteps = USUAL_OVERTIME_STEPS } = useOpenProject().details;
  const save = useSaveDetails();
  return (
    <SavedInput
      label="Overtime steps"
      description="Hours beyond a day rate are paid at these multiples of the hourly rate, rounded up to 15 minutes."
      recordId={id}
      value={describeSteps(overtimeSteps)}
      onSave={(text) => save({ overtimeSteps: validate(orBlank(TypedSteps), text, 'Overtime steps') ?? null })}
    />
  );
}

/** So that a one-day shoot can have rates without opening its project. */
export function RatesButton({ bookings }: { bookings: Booking[] }): ReactNode {
  const { people } = useOpenProject();
  const currency = useCurrency();
  const dispatch = useDispatch();
  const save =
    (id: string, field: 'dayRate' | 'rateHours', schema: z.ZodType<number, string>) =>
    (text: string): Promise<unknown> =>
      dispatch('person.correct', { id, set: { [field]: validate(orBlank(schema), text, 'It') ?? null } });
  return (
    <DialogButton label="Rates" title="Rates">
      <Text size="sm" c="dimmed">
        Only owners and producers see these, and each person their own.
      </Text>
      <OvertimeSteps />
      <RecordList
        empty="Nobody is booked."
        rows={bookings.flatMap(({ personId }) => people.get(personId) ?? [])}
        columns={[
          { head: 'Name', line: 'first', cell: ({ name, role }) => <TwoLines first={name} second={role} /> },
          {
            head: `Day, in ${currency}`,
            width: 110,
            cell: ({ id, name, dayRate }) => (
              <SavedInput
                size="xs"
                label={`${name}: day rate`}
                labelHidden
                recordId={id}
                value={dayRate === undefined ? '' : plainAmount(dayRate, currency)}
                onSave={save(id, 'dayRate', typedMoney(currency).pipe(DayRate))}
              />
            ),
          },
          {
            head: 'For hours',
            width: 90,
            cell: ({ id, name, rateHours }) => (
              <SavedInput
                size="xs"
                label={`${name}: hours in the rate`}
                labelHidden
                recordId={id}
                placeholder={String(USUAL_RATE_HOURS)}
                value={rateHours?.toString()}
                onSave={save(id, 'rateHours', TypedNumber.pipe(RateHours))}
              />
            ),
          },
        ]}
      />
    </DialogButton>
  );
}
