import { Select, type SelectProps } from '@mantine/core';
import { timeZoneNames } from '@shootday/core';
import type { ReactNode } from 'react';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const CURRENCIES = Intl.supportedValuesOf('currency').map((value) => ({
  value,
  label: `${value} · ${currencyNames.of(value)}`,
}));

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
  return <Select label="Currency" searchable allowDeselect={false} limit={50} data={CURRENCIES} {...props} />;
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
