import { Button, Checkbox, Group, Stack, Text, Title } from '@mantine/core';
import { type ArgsOf, type LookUpHosts, PLACES_TEXT, type WorkspaceSettings } from '@shootday/core';
import type { ReactNode } from 'react';
import { ImageField } from '../files/image-field';
import { Page } from '../kit/page';
import { Problem } from '../kit/problem';
import { SavedInput } from '../kit/saved-input';
import { CountrySelect, CurrencySelect, PaperSelect, TimeZoneSelect } from '../kit/selects';
import { useAnswer } from '../kit/use-answer';
import { useAct, useDispatch } from '../sync/use-act';
import { useSamples } from './use-samples';
import { useLoadedWorkspace } from './workspace-context';

function Samples(): ReactNode {
  const { offered, present, busy, error, add, remove } = useSamples();
  if (!offered) return null;
  return (
    <Stack gap="xs">
      <Title order={2}>Sample shoots</Title>
      <Text size="sm" c="dimmed">
        An invented commercial, short film and wedding to try things on. Resetting discards what was done on them, and
        starts them again at this moment.
      </Text>
      <Group>
        <Button variant="default" loading={busy} onClick={add}>
          {present ? 'Reset the samples' : 'Add the samples'}
        </Button>
        {present && (
          <Button variant="default" disabled={busy} onClick={remove}>
            Remove the samples
          </Button>
        )}
      </Group>
      <Problem>{error}</Problem>
    </Stack>
  );
}

export function SettingsPage(): ReactNode {
  const { settings } = useLoadedWorkspace();
  const act = useAct();
  const dispatch = useDispatch();
  const { answer: hosts } = useAnswer<LookUpHosts>('look-ups');
  const { id } = settings;
  const edit = (set: ArgsOf<'workspace.edit'>['set']): Promise<boolean> => act('workspace.edit', { id, set });
  return (
    <Page title="Settings">
      <Stack maw={520} gap="xl">
        <Stack>
          <SavedInput
            label="Company"
            value={settings.name}
            onSave={(name) => dispatch('workspace.edit', { id, set: { name } })}
          />
          <ImageField
            label="Logo for callsheets"
            file={settings.logo}
            onChange={(logo) => dispatch('workspace.edit', { id, set: { logo: logo ?? null } })}
          />
          <TimeZoneSelect
            description="What a new shoot starts with."
            value={settings.timeZone}
            onChange={(timeZone) => timeZone && edit({ timeZone })}
          />
          <CountrySelect value={settings.country ?? null} onChange={(country) => country && edit({ country })} />
          <Group grow>
            <CurrencySelect value={settings.currency} onChange={(currency) => currency && edit({ currency })} />
            <PaperSelect
              value={settings.paper}
              onChange={(paper) => edit({ paper: paper as WorkspaceSettings['paper'] })}
            />
          </Group>
          <Checkbox
            label="Paperwork and mail say 6:30 PM, not 18:30"
            checked={settings.twelveHour ?? false}
            onChange={({ target }) => edit({ twelveHour: target.checked })}
          />
          <Checkbox
            label="Look up addresses, hospitals and the weather"
            description={hosts && PLACES_TEXT.whatIsSent(hosts)}
            checked={settings.lookUps ?? false}
            onChange={({ target }) => edit({ lookUps: target.checked })}
          />
        </Stack>
        <Samples />
      </Stack>
    </Page>
  );
}
