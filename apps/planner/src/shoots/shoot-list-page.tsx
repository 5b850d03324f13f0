import { Button, EmptyState, Table, Tabs } from '@mantine/core';
import { useClient, useNow, useShoots } from '@shootday/client/react';
import { formatDate, groupBy, type Shoot, shootsBySection, sortBy, step } from '@shootday/core';
import { Archive } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useSearchParams } from 'wouter';
import { StartingPoints } from '../home/starting-points';
import { useHeldInForm } from '../home/use-held-in-form';
import { Page } from '../kit/page';
import { Calendar } from '../planning/calendar';
import { attempt } from '../sync/use-act';
import { NewShootButton } from './new-shoot-form';
import { ShootLink, useShootLine } from './shoot-link';
import { StatusBadge } from './status-badge';

const LISTED_AT_FIRST = 30;

function ShootRows({ heading, shoots }: { heading: string; shoots: readonly Shoot[] }): ReactNode {
  const client = useClient();
  const [listed, setListed] = useState(LISTED_AT_FIRST);
  const shootLine = useShootLine();
  return (
    <Table.Tbody>
      <Table.Tr bg="var(--panel)">
        <Table.Th colSpan={4} px="xs" py={{ base: 0, sm: 6 }}>
          {heading}
        </Table.Th>
      </Table.Tr>
      {shoots.slice(0, listed).map((shoot) => (
        <Table.Tr key={shoot.id}>
          <Table.Td w={{ sm: 160 }}>{formatDate(shoot.date)}</Table.Td>
          <Table.Td data-line="first">
            <ShootLink shoot={shoot} />
          </Table.Td>
          <Table.Td c="dimmed" miw={{ sm: 180 }}>
            {shootLine(shoot)}
          </Table.Td>
          <Table.Td w={{ sm: 110 }} data-line="beside">
            {shoot.archived ? (
              <Button
                variant="default"
                size="compact-sm"
                onClick={() => attempt(() => client.dispatch(step('shoot.restore', {}, shoot.id)))}
              >
                Restore
              </Button>
            ) : (
              <StatusBadge shoot={shoot} />
            )}
          </Table.Td>
        </Table.Tr>
      ))}
      {shoots.length > listed && (
        <Table.Tr>
          <Table.Td colSpan={4}>
            <Button variant="default" size="xs" onClick={() => setListed(listed + 100)}>
              Show more ({shoots.length - listed})
            </Button>
          </Table.Td>
        </Table.Tr>
      )}
    </Table.Tbody>
  );
}

export function ShootListPage(): ReactNode {
  const shoots = useShoots();
  const sections = shootsBySection(shoots, useNow());
  const archive = sortBy(
    shoots.filter(({ archived }) => archived),
    ({ date }) => date,
  ).reverse();
  const [isEmpty, onFocus] = useHeldInForm(sections.length === 0);
  const [address, setAddress] = useSearchParams();
  return (
    <Page title="Shoots" actions={<NewShootButton />}>
      <Tabs value={address.get('view') ?? 'list'} keepMounted={false} onChange={(view) => view && setAddress({ view })}>
        <Tabs.List mb="md">
          <Tabs.Tab value="list">List</Tabs.Tab>
          <Tabs.Tab value="calendar">Calendar</Tabs.Tab>
          <Tabs.Tab value="archive">Archive</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="list">
          {isEmpty && <StartingPoints onFocus={onFocus} />}
          <Table className="stacked" verticalSpacing="sm">
            {sections.map(({ section, shoots: listed }) => (
              <ShootRows key={section} heading={section} shoots={listed} />
            ))}
          </Table>
        </Tabs.Panel>
        <Tabs.Panel value="calendar">
          <Calendar shoots={sections.flatMap((section) => section.shoots)} />
        </Tabs.Panel>
        <Tabs.Panel value="archive">
          {archive.length === 0 ? (
            <EmptyState
              icon={<Archive />}
              title="Nothing is archived"
              description="Archive a shoot in its Details, to take it off the lists."
            />
          ) : (
            <Table className="stacked" verticalSpacing="sm">
              {[...groupBy(archive, ({ discarded }) => (discarded ? 'Removed' : 'Archived'))].map(
                ([heading, listed]) => (
                  <ShootRows key={heading} heading={heading} shoots={listed} />
                ),
              )}
            </Table>
          )}
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
