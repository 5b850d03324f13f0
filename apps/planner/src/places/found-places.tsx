import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import type { PlaceSearch } from '@shootday/client/react';
import { type FoundPlace, mapLink, PLACES_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { Problem } from '../kit/problem';

interface FoundPlacesProps {
  search: PlaceSearch;
  about: string;
  whenNone: string;
  label: string;
  detailOf?(place: FoundPlace): string;
  onChoose(place: FoundPlace): Promise<boolean>;
}

export function FoundPlaces({
  search: { places, error, close },
  about,
  whenNone,
  label,
  detailOf,
  onChoose,
}: FoundPlacesProps): ReactNode {
  if (!places) return error && <Problem>{error}</Problem>;
  return (
    <Stack gap="xs" p="sm" bg="var(--panel)" bdrs="sm">
      <Text size="sm" role="status">
        {places.length > 0 ? about : whenNone}
      </Text>
      {places.map((place) => (
        <Group key={place.label} gap="xs" justify="space-between">
          <Stack gap={0} flex={1} miw={160}>
            <Anchor size="sm" fw={600} href={mapLink(place)} target="_blank" rel="noreferrer">
              {place.label}
            </Anchor>
            <Text size="xs" c="dimmed">
              {detailOf?.(place)}
            </Text>
          </Stack>
          <Button
            size="xs"
            variant="default"
            aria-label={`${label}: ${place.label}`}
            onClick={async () => (await onChoose(place)) && close()}
          >
            {label}
          </Button>
        </Group>
      ))}
      <Group justify="space-between">
        <Text size="xs" c="dimmed">
          {PLACES_TEXT.credit}
        </Text>
        <Button size="compact-xs" variant="subtle" onClick={close}>
          Close the list
        </Button>
      </Group>
    </Stack>
  );
}
