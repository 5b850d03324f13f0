import { Button, Flex, Menu, Tabs } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Redirect, useLocation } from 'wouter';
import { ContainFaults } from './contain-faults';
import styles from './tabbed-page.module.css';

export interface View {
  path: string;
  title: string;
  component(): ReactNode;
}

/** Views that share a tab, and have a second row of their own. */
export interface ViewGroup {
  title: string;
  views: readonly View[];
  /** At the end of that row. */
  aside?(view: View): ReactNode;
}

interface TabbedPageProps {
  base: string;
  tabs: readonly (View | ViewGroup)[];
  /** Views that are seldom needed. One has a tab only while it is open. */
  more?: readonly View[];
  view: string | undefined;
  /** The heading. */
  children: ReactNode;
}

const viewsOf = (tab: View | ViewGroup): readonly View[] => ('views' in tab ? tab.views : [tab]);
const titlesOf = (views: readonly View[]): string => views.map(({ title }) => title).join(', ');

function bringIntoView(tab: HTMLElement | null): void {
  tab?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

function ViewPanel({ value, view }: { value: string; view: View }): ReactNode {
  return (
    <Tabs.Panel key={view.path} tabIndex={0} value={value} className={styles.panel}>
      <ContainFaults>
        <view.component />
      </ContainFaults>
    </Tabs.Panel>
  );
}

function MoreMenu({ base, views }: { base: string; views: readonly View[] }): ReactNode {
  return (
    <Menu position="bottom-start" shadow="md">
      <Menu.Target>
        <Button
          variant="subtle"
          color="gray"
          px="xs"
          pb={3}
          c="dimmed"
          fz={15}
          flex="none"
          title={titlesOf(views)}
          rightSection={<ChevronDown size={14} />}
        >
          More
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {views.map(({ path, title }) => (
          <Menu.Item key={path} component={Link} href={`${base}/${path}`}>
            {title}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function TabbedPage({ base, tabs, more = [], view, children }: TabbedPageProps): ReactNode {
  const [, navigate] = useLocation();
  // On a phone, held either way, the heading scrolls out of the view's way.
  const roomy = useMediaQuery('(width >= 48em) and (height >= 32em)', undefined, { getInitialValueInEffect: false });
  const shown = [...tabs, ...more.filter(({ path }) => path === view)];
  const views = shown.flatMap(viewsOf);
  const current = views.find(({ path }) => path === view);
  const tab = shown.find((each) => current && viewsOf(each).includes(current));
  if (!current || !tab) return <Redirect to={`${base}/${views[0]?.path}`} replace />;
  const open = (path: string | null): void => navigate(`${base}/${path}`);
  const firstPathOf = (each: View | ViewGroup): string => viewsOf(each)[0]?.path ?? '';
  return (
    <Tabs value={firstPathOf(tab)} onChange={open} h={roomy ? '100%' : undefined} className={styles.column}>
      {children}
      <Flex className={styles.bar}>
        <Tabs.List>
          {shown.map((each) => (
            <Tabs.Tab
              key={each.title}
              value={firstPathOf(each)}
              title={'views' in each ? titlesOf(each.views) : undefined}
              ref={each.title === tab.title ? bringIntoView : undefined}
            >
              {each.title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {more.length > 0 && <MoreMenu base={base} views={more} />}
      </Flex>
      {'views' in tab ? (
        <Tabs.Panel key={tab.title} value={firstPathOf(tab)} className={styles.column}>
          <Tabs variant="pills" value={current.path} onChange={open} className={styles.column}>
            <Flex className={styles.secondBar}>
              <Tabs.List aria-label={tab.title}>
                {tab.views.map(({ path, title }) => (
                  <Tabs.Tab key={path} value={path} ref={path === view ? bringIntoView : undefined}>
                    {title}
                  </Tabs.Tab>
                ))}
              </Tabs.List>
              {tab.aside?.(current)}
            </Flex>
            <ViewPanel value={current.path} view={current} />
          </Tabs>
        </Tabs.Panel>
      ) : (
        <ViewPanel value={current.path} view={current} />
      )}
    </Tabs>
  );
}
