import { Button, Checkbox, Group, Stack, TextInput } from '@mantine/core';
import { createWorkspace } from '@shootday/client';
import { useAccount, useServerInfo, useTask } from '@shootday/client/react';
import { Country, NewWorkspace } from '@shootday/core';
import countryToCurrency from 'country-to-currency';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { z } from 'zod';
import { useSchemaForm } from '../kit/form';
import { SignedOutPage } from '../kit/page';
import { Problem } from '../kit/problem';
import { CountrySelect, CurrencySelect, PaperSelect, TimeZoneSelect } from '../kit/selects';
import { useLinkPart } from './use-link-part';

const { name, ownerName, link: _, ...others } = NewWorkspace.shape;
// An error names its field by the key, so these two are keyed as they are labelled.
const Typed = z.object({ company: name, yourName: ownerName, ...others });
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

function localeDefaults(): Pick<NewWorkspace, 'timeZone' | 'country' | 'currency' | 'paper' | 'twelveHour'> {
  const { timeZone, hour12, locale } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const { region = 'US' } = new Intl.Locale(locale).maximize();
  const currency = countryToCurrency[region as keyof typeof countryToCurrency] ?? 'USD';
  return {
    timeZone,
    country: Country.safeParse(region).data,
    currency,
    paper: LETTER_COUNTRIES.includes(region) ? 'letter' : 'a4',
    twelveHour: hour12,
  };
}

export function SetUpPage(): ReactNode {
  const { enter } = useAccount();
  const [, navigate] = useLocation();
  const link = useLinkPart('link') ?? '';
  const offersSamples = useServerInfo(location.origin)?.samples;
  const { busy, error, run } = useTask();
  const form = useSchemaForm(Typed, { company: '', yourName: '', email: '', samples: true, ...localeDefaults() });
  async function create({ company, yourName, ...settings }: z.infer<typeof Typed>): Promise<void> {
    await enter(await createWorkspace(location.origin, { ...settings, name: company, ownerName: yourName, link }));
    navigate('/home', { replace: true });
  }
  return (
    <SignedOutPage
      title="Create your workspace"
      about="You become its owner, signed in to the planner and the phone app."
    >
      <form noValidate onSubmit={form.onSubmit((settings) => run(() => create(settings)))}>
        <Stack>
          <TextInput
            label="Company"
            description="It heads your callsheets and reports."
            autoFocus
            {...form.getInputProps('company')}
          />
          <TextInput label="Your name" autoComplete="name" {...form.getInputProps('yourName')} />
          <TextInput label="Your email" type="email" autoComplete="email" {...form.getInputProps('email')} />
          <TimeZoneSelect {...form.getInputProps('timeZone')} />
          <CountrySelect {...form.getInputProps('country')} />
          <Group grow align="start">
            <CurrencySelect {...form.getInputProps('currency')} />
            <PaperSelect {...form.getInputProps('paper')} />
          </Group>
          {offersSamples && (
            <Checkbox
              label="Add sample shoots"
              description="A commercial, a short film and a wedding, all under way. You can remove them in Settings."
              {...form.getInputProps('samples', { type: 'checkbox' })}
            />
          )}
          <Problem>{error}</Problem>
          <Button type="submit" loading={busy}>
            Create workspace
          </Button>
        </Stack>
      </form>
    </SignedOutPage>
  );
}
