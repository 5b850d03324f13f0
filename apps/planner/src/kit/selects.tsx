import { type ComboboxItem, Select, type SelectProps } from '@mantine/core';
import { countryCodes, sortBy, timeZoneNames } from '@shootday/core';
import type { ReactNode } from 'react';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const currencyOption = (value: string): ComboboxItem => ({ value, label: `${value} · ${currencyNames.of(value)}` });
const CURRENCIES = Intl.supportedValuesOf('currency').map(currencyOption);

export function TimeZoneSelect(props: SelectProps): ReactNode {
  // The value may be an older name for a zone.
  const zones = new Set([...timeZoneNames(), props.value ?? 'UTC']);
  return (
    <Select
      label="Time zone"
      searchable
      allowDeselect={false}
      limit={50}
      data={[...zones].map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
      {...props}
    />
  );
}

export function CurrencySelect(props: SelectProps): ReactNode {
  // Another browser may have chosen a currency that this one does not list.
  const unlisted = CURRENCIES.every(({ value }) => value !== props.value) && props.value;
  const options = unlisted ? [currencyOption(unlisted), ...CURRENCIES] : CURRENCIES;
  return <Select label="Currency" searchable allowDeselect={false} limit={50} data={options} {...props} />;
}

const regionNames = new Intl.DisplayNames('en', { type: 'region' });

export function CountrySelect(props: SelectProps): ReactNode {
  const countries = countryCodes().map((value) => ({ value, label: regionNames.of(value) ?? value }));
  return (
    <Select
      label="Country"
      description="For phone numbers that have no country code."
      searchable
      allowDeselect={false}
      limit={50}
      data={sortBy(countries, ({ label }) => label)}
      {...props}
    />
  );
}

export function PaperSelect(props: SelectProps): ReactNode {
  return (
    <Select
      label="Paper"
      allowDeselect={false}
      data={[
        { value: 'letter', label: 'US Letter' },
        { value: 'a4', label: 'A4' },
      ]}
      {...props}
    />
  );
}
