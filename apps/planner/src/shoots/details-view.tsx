import { Fieldset, Group, NativeSelect, Stack } from '@mantine/core';
import type { ArgsOf } from '@shootday/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { TimeZoneSelect } from '../kit/selects';
import { BillingInputs } from '../projects/detail-inputs';
import { InDaysProject } from '../projects/in-days-project';
import { attempt, useDispatch, useMay } from '../sync/use-act';
import { CurrencyField } from './currency-field';
import { useDay } from './day-context';
import { ProjectAndArchive } from './project-and-archive';
import { WrapInput } from './wrap-input';

export function DetailsView(): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const { shoot } = day;
  const edit = (set: ArgsOf<'shoot.edit'>['set']): Promise<unknown> => dispatch('shoot.edit', { id: shoot.id, set });
  const numberIn = (text: string): number | null => (text.trim() ? Number(text) || 0 : null);
  return (
    <Stack maw={520}>
      <Fieldset variant="unstyled" disabled={!useMay('shoot.edit')}>
        <Stack>
          <SavedInput label="Title" value={shoot.title} onSave={(title) => edit({ title })} />
          <SavedInput label="Date" type="date" value={shoot.date} onSave={(date) => edit({ date })} />
          <Group grow align="start">
            <WrapInput />
            <SavedInput
              label="Day number"
              value={shoot.dayNumber?.toString()}
              onSave={(text) => edit({ dayNumber: numberIn(text) })}
            />
            <SavedInput
              label="Days in all"
              value={shoot.dayCount?.toString()}
              onSave={(text) => edit({ dayCount: numberIn(text) })}
            />
          </Group>
          <TimeZoneSelect
            description="Changing the date or the zone keeps every clock time."
            value={shoot.timeZone}
            onChange={(timeZone) => timeZone && attempt(() => edit({ timeZone }))}
          />
          <CurrencyField />
          <NativeSelect
            label="Main location"
            data={[
              { value: '', label: 'None yet' },
              ...day.locations.all().map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={shoot.mainLocationId ?? ''}
            onChange={({ target }) => attempt(() => edit({ mainLocationId: target.value || null }))}
          />
        </Stack>
      </Fieldset>
      <InDaysProject>
        <BillingInputs />
      </InDaysProject>
      <ProjectAndArchive />
    </Stack>
  );
}
