import { SimpleGrid, Stack } from '@mantine/core';
import { useLookUp, useProject } from '@shootday/client/react';
import { unavailableOn } from '@shootday/core';
import { placeSheet } from '@shootday/formats';
import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { Section } from '../kit/section';
import { ToolButton } from '../kit/tool-button';
import { LocationPanels } from '../places/location-panels';
import { LookUpNotes } from '../places/look-up-notes';
import { useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';
import { WeatherPanel } from '../weather/weather-panel';
import { AddressBookButton } from './address-book-button';
import { SheetGrid } from './sheet-grid';
import { useDaySheet } from './use-sheet';

export function LocationsView(): ReactNode {
  const day = useDay();
  const { shoot, locations } = day;
  const closed = unavailableOn(day, useProject(shoot.projectId));
  const act = useAct();
  const live = useDaySheet('locations');
  const lookUp = useLookUp(day);
  const main = locations.get(shoot.mainLocationId);
  return (
    <Stack>
      <SheetGrid
        title="Locations"
        noun={['location']}
        live={live}
        summary={
          main && `${main.name} is the main location. Blocks and people with no location of their own are there.`
        }
        note={(id, field) =>
          field === 'name'
            ? {
                hint: id === main?.id ? 'Main' : undefined,
                ...(closed.has(id) && { tone: 'warning', message: closed.get(id) }),
              }
            : undefined
        }
        tools={([id, another]) => (
          <>
            <AddressBookButton live={live} book={placeSheet} />
            <ToolButton
              icon={MapPin}
              disabled={live.locked || !id || id === main?.id || another !== undefined}
              onClick={() => act('shoot.edit', { id: shoot.id, set: { mainLocationId: id } })}
            >
              Make it the main one
            </ToolButton>
          </>
        )}
      />
      <LookUpNotes lookUp={lookUp} />
      {locations.size > 0 && (
        <Section title="On the map">
          <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
            <LocationPanels finding={lookUp.busy} />
            <WeatherPanel />
          </SimpleGrid>
        </Section>
      )}
    </Stack>
  );
}
