import { Button, CloseButton, Group, SimpleGrid, Stack } from '@mantine/core';
import {
  type AgeBand,
  formatMinutes,
  rulesOf,
  sortBy,
  TypedClock,
  TypedHours,
  TypedReadings,
  validate,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { SavedInput } from '../kit/saved-input';
import { shownClock, useDay } from '../shoots/day-context';
import { attempt, useDispatch } from '../sync/use-act';
import { RuleInput, TypedNumber } from './rule-input';

/** A bare "10:00" is at night. */
const TypedCurfew = TypedReadings.transform(([literal, otherHalf = literal]) => otherHalf);
const TypedBand = z
  .object({ fromAge: TypedNumber, onSiteMinutes: TypedHours, earliest: TypedClock, latest: TypedCurfew })
  .partial();
const FIRST_BAND: AgeBand = { fromAge: -1, onSiteMinutes: 300, earliest: '07:00', latest: '22:00' };

export function MinorsLimits(): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const bands = rulesOf(day).ageBands;
  const last = bands.at(-1) ?? FIRST_BAND;
  const save = (ageBands: AgeBand[]): Promise<unknown> =>
    dispatch('deadlines.edit', { id: day.shoot.id, set: { ageBands: sortBy(ageBands, ({ fromAge }) => fromAge) } });
  const change = (band: AgeBand, field: keyof AgeBand) => (text: string) =>
    save(bands.map((other) => (other === band ? { ...band, ...validate(TypedBand, { [field]: text }) } : other)));
  const input = (band: AgeBand, field: keyof AgeBand, label: string, value: string): ReactNode => (
    <SavedInput label={label} recordId={String(band.fromAge)} value={value} onSave={change(band, field)} />
  );
  return (
    <Stack component="section" aria-label="Limits by age" gap="xs">
      {bands.map((band, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a band has only its age, and changing that must not replace the fields
        <Group key={place} wrap="nowrap" align="start" gap="xs">
          <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="xs" verticalSpacing={4} mb={{ base: 'md', xs: 0 }} flex={1}>
            {input(band, 'fromAge', 'From age', String(band.fromAge))}
            {input(band, 'onSiteMinutes', 'Longest on site', formatMinutes(band.onSiteMinutes))}
            {input(band, 'earliest', 'Not before', shownClock(band.earliest))}
            {input(band, 'latest', 'Not after', shownClock(band.latest))}
          </SimpleGrid>
          <CloseButton
            mt={28}
            aria-label={`Remove the limits from age ${band.fromAge}`}
            onClick={() => attempt(() => save(bands.filter((other) => other !== band)))}
          />
        </Group>
      ))}
      <Group align="end" justify="space-between">
        <RuleInput field="minorMealMinutes" label="Meal time" about="It does not count towards those hours" />
        <Button
          variant="default"
          onClick={() => attempt(() => save([...bands, { ...last, fromAge: Math.floor(last.fromAge) + 1 }]))}
        >
          Add an age
        </Button>
      </Group>
    </Stack>
  );
}
