import { Flex, Tabs } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Redirect, useLocation } from 'wouter';
import { ContainFaults } from './contain-faults';

export interface View {
  path: string;
  title: string;
  component(): ReactNode;
}

interface TabbedPageProps {
  base: string;
  views: readonly View[];
  view: string | undefined;
  /** The heading. */
  children: ReactNode;
}

function bringIntoView(tab: HTMLElement | null): void {
  tab?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

export function TabbedPage({ base, views, view, children }: TabbedPageProps): ReactNode {
  const [, navigate] = useLocation();
  // On a phone, held either way, the heading scrolls out of the view's way.
  const roomy = useMediaQuery('(width >= 48em) and (height >= 32em)', undefined, { getInitialValueInEffect: false });
  const current = views.find(({ path }) => path === view);
  if (!current) return <Redirect to={`${base}/${views[0]?.path}`} replace />;
  return (
    <Tabs value={current.path} onChange={(path) => navigate(`${base}/${path}`)} h={roomy ? '100%' : undefined}>
      <Flex direction="column" h="100%">
        {children}
        <Tabs.List px="lg">
          {views.map(({ path, title }) => (
            <Tabs.Tab key={path} value={path} ref={path === view ? bringIntoView : undefined}>
              {title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel
          tabIndex={0}
          key={current.path}
          value={current.path}
          flex={1}
          mih={0}
          p="lg"
          style={{ overflow: 'auto' }}
        >
          <ContainFaults>
            <current.component />
          </ContainFaults>
        </Tabs.Panel>
      </Flex>
    </Tabs>
  );
}
