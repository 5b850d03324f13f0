import { Button, Group, Text } from '@mantine/core';
import { useClient, useProject, useShoots } from '@shootday/client/react';
import { line, projectScope, projectSpan, shootsOfProject } from '@shootday/core';
import { ArrowRight } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { Link } from 'wouter';
import { Stripboard } from '../arranging/stripboard';
import { ProjectBudget } from '../budget/project-budget';
import { PageTitle } from '../kit/page';
import { TabbedPage, type View, type ViewGroup } from '../kit/tabbed-page';
import { Calendar } from '../planning/calendar';
import { MissingScope } from '../sync/missing-scope';
import { ScopeContext } from '../sync/use-act';
import { AddDaysButton } from './add-days-button';
import { BookingGrid } from './booking-grid';
import { DetailsView } from './details-view';
import { LocationGrid } from './location-grid';
import { Overview } from './overview';
import { CastGrid, CrewGrid } from './people-grids';
import { ProjectContext, useProjectShoots } from './project-context';
import { ProjectDays } from './project-days';
import { SceneGrid } from './scene-grid';

function ProjectCalendar(): ReactNode {
  return <Calendar shoots={useProjectShoots()} />;
}

const TABS: (View | ViewGroup)[] = [
  { path: 'overview', title: 'Overview', component: Overview },
  { path: 'scenes', title: 'Scenes', component: () => <SceneGrid /> },
  {
    title: 'Schedule',
    views: [
      { path: 'stripboard', title: 'Stripboard', component: Stripboard },
      { path: 'days', title: 'Days', component: ProjectDays },
      { path: 'calendar', title: 'Calendar', component: ProjectCalendar },
    ],
  },
  {
    title: 'People',
    views: [
      { path: 'cast', title: 'Cast', component: CastGrid },
      { path: 'crew', title: 'Crew', component: CrewGrid },
      { path: 'bookings', title: 'Bookings', component: BookingGrid },
    ],
  },
  { path: 'locations', title: 'Locations', component: LocationGrid },
  { path: 'budget', title: 'Budget', component: ProjectBudget },
  { path: 'details', title: 'Details', component: DetailsView },
];

export function ProjectPage({ id, name, view }: { id: string; name: string; view?: string }): ReactNode {
  const client = useClient();
  const scope = projectScope(id);
  useEffect(() => client.watch(scope), [client, scope]);
  const project = useProject(id);
  const shoots = shootsOfProject(useShoots(), id);
  if (!project) return <MissingScope scope={scope} />;
  return (
    <ScopeContext value={scope}>
      <ProjectContext value={project}>
        <TabbedPage base={`/projects/${id}`} tabs={TABS} view={view}>
          <Group justify="space-between" wrap="nowrap" px="lg" pt={{ base: 'xs', sm: 'md' }} pb="xs">
            <div>
              <PageTitle lineClamp={2} fz={{ base: 'h2', sm: 'h1' }}>
                {name}
              </PageTitle>
              <Text fz={{ base: 'xs', sm: 'sm' }} c="dimmed">
                {line(project.details.client, projectSpan(shoots))}
              </Text>
            </div>
            <Group gap="xs" justify="end" flex="none">
              <AddDaysButton isNextStep={shoots.length === 0 && project.scenes.size > 0} />
              {shoots.length > 0 && project.scenes.size > 0 && project.strips.size === 0 && view !== 'stripboard' && (
                <Button
                  component={Link}
                  href={`/projects/${id}/stripboard`}
                  visibleFrom="sm"
                  rightSection={<ArrowRight size={16} />}
                >
                  Next: Put the scenes on days
                </Button>
              )}
            </Group>
          </Group>
        </TabbedPage>
      </ProjectContext>
    </ScopeContext>
  );
}
