import { Button, Fieldset, Group, NativeSelect, Stack } from '@mantine/core';
import { useIsOneOf } from '@shootday/client/react';
import {
  type ArgsOf,
  clockIn,
  generalCall,
  PRODUCERS,
  TypedClock,
  timeOnDay,
  validate,
  wrapAfterCall,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { z } from 'zod';
import { SavedInput } from '../kit/saved-input';
import { CurrencySelect, TimeZoneSelect } from '../kit/selects';
import { attempt, useAct, useDispatch } from '../sync/use-act';
import { useClock, useDay } from './day-context';

const TypedWrap = z.object({ wrap: TypedClock });

export function DetailsView(): ReactNode {
  const day = useDay();
  const act = useAct();
  const dispatch = useDispatch();
  const clock = useClock();
  const [, navigate] = useLocation();
  const { shoot } = day;
  const edit = (set: ArgsOf<'shoot.edit'>['set']): Promise<unknown> => dispatch('shoot.edit', { id: shoot.id, set });
  const numberIn = (text: string): number | null => (text.trim() ? Number(text) || 0 : null);
  function saveWrap(text: string): Promise<unknown> {
    const { wrap } = validate(TypedWrap, { wrap: text });
    const call = generalCall(day);
    return edit({ wrapTime: call ? wrapAfterCall(shoot, clockIn(call, shoot.timeZone), wrap) : timeOnDay(day, wrap) });
  }
  return (
    <Fieldset variant="unstyled" disabled={shoot.status === 'locked'} maw={520}>
      <Stack>
        <SavedInput label="Title" value={shoot.title} onSave={(title) => edit({ title })} />
        <Group grow align="start">
          <SavedInput label="Date" value={shoot.date} onSave={(date) => edit({ date })} />
          <SavedInput label="Wrap" value={clock(shoot.wrapTime)} onSave={saveWrap} />
          <SavedInput
            label="Day"
            value={shoot.dayNumber?.toString()}
            onSave={(text) => edit({ dayNumber: numberIn(text) })}
          />
          <SavedInput
            label="Of days"
            value={shoot.dayCount?.toString()}
            onSave={(text) => edit({ dayCount: numberIn(text) })}
          />
        </Group>
        <TimeZoneSelect
          description="Changing the date or the zone keeps every clock time."
          value={shoot.timeZone}
          onChange={(timeZone) => timeZone && attempt(() => edit({ timeZone }))}
        />
        <CurrencySelect value={shoot.currency} onChange={(currency) => currency && attempt(() => edit({ currency }))} />
        <NativeSelect
          label="Main location"
          data={[
            { value: '', label: 'None yet' },
            ...day.locations.all().map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={shoot.mainLocationId ?? ''}
          onChange={({ target }) => attempt(() => edit({ mainLocationId: target.value || null }))}
        />
        {useIsOneOf(PRODUCERS) && (
          <Button
            variant="light"
            color="red"
            mr="auto"
            onClick={async () => (await act('shoot.remove', {})) && navigate('/shoots')}
          >
            Remove this shoot
          </Button>
        )}
      </Stack>
    </Fieldset>
  );
}
