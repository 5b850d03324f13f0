import { Tabs } from '@mantine/core';
import { contactSheet, placeSheet } from '@shootday/formats';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { Page } from '../kit/page';
import { SheetGrid } from './sheet-grid';
import { useWorkspaceSheet } from './use-sheet';

export function AddressBookPage(): ReactNode {
  const [address, navigate] = useLocation();
  const part = address.endsWith('/locations') ? 'locations' : 'people';
  const live = useWorkspaceSheet(part === 'people' ? contactSheet : placeSheet);
  return (
    <Page
      title="Address book"
      about="It fills as you plan. Each shoot keeps its own copy, so a change here never alters a day."
    >
      <Tabs value={part} onChange={(chosen) => navigate(`/address-book/${chosen}`)}>
        <Tabs.List mb="md">
          <Tabs.Tab value="people">People</Tabs.Tab>
          <Tabs.Tab value="locations">Locations</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel key={part} value={part}>
          {part === 'people' ? (
            <SheetGrid title="Contacts" noun={['person', 'people']} live={live} />
          ) : (
            <SheetGrid title="Places" noun={['location']} live={live} />
          )}
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
