import { EmptyState, SimpleGrid } from '@mantine/core';
import { useShoots } from '@shootday/client/react';
import { groupBy, listedProjects, type Shoot, shootsOfProject, sortBy, toMs } from '@shootday/core';
import { Clapperboard } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRoute } from 'wouter';
import { Page } from '../kit/page';
import { useLoadedWorkspace } from '../members/workspace-context';
import { NewProjectForm } from './new-project-form';
import { ProjectCard } from './project-card';
import { ProjectPage } from './project-page';

export function ProjectsPage(): ReactNode {
  const workspace = useLoadedWorkspace();
  const shoots = useShoots();
  const [, address] = useRoute('/projects/:id/:view?');
  const open = workspace.projects.get(address?.id);
  if (open) return <ProjectPage key={open.id} {...open} view={address?.view} />;
  const projects = listedProjects(workspace, shoots);
  const byProject = groupBy(shoots, ({ projectId }) => projectId);
  const daysOf = (id: string): Shoot[] => shootsOfProject(byProject.get(id) ?? [], id);
  return (
    <Page
      title="Projects"
      about="A project holds the scenes, cast, crew and locations that its days share."
      actions={<NewProjectForm />}
    >
      {projects.length === 0 && (
        <EmptyState
          icon={<Clapperboard />}
          title="No projects yet"
          description="Name one above and import its script, or duplicate a shoot to make its day 2."
        />
      )}
      <SimpleGrid minColWidth={300}>
        {sortBy(projects, ({ id }) => -toMs(daysOf(id).at(-1)?.date ?? '9999-01-01')).map(({ id, name }) => (
          <ProjectCard key={id} id={id} name={name} shoots={daysOf(id)} />
        ))}
      </SimpleGrid>
    </Page>
  );
}
