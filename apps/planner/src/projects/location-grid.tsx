import { Stack } from '@mantine/core';
import { placeSheet, projectLocationSheet } from '@shootday/formats';
import type { ReactNode } from 'react';
import { AddressBookButton } from '../planning/address-book-button';
import { SheetGrid } from '../planning/sheet-grid';
import { useOpenProject, useProjectSheet } from './project-context';
import { SetLocationsOffer } from './set-locations-offer';

export function LocationGrid(): ReactNode {
  const live = useProjectSheet(projectLocationSheet);
  return (
    <Stack gap="sm" mih={0} mah="100%">
      <SetLocationsOffer project={useOpenProject()} />
      <SheetGrid
        title="Locations"
        noun={['location']}
        live={live}
        summary="An address can be a pasted map link. Each day that uses a location gets its sun, forecast and hospitals."
        tools={() => <AddressBookButton live={live} book={placeSheet} />}
      />
    </Stack>
  );
}
