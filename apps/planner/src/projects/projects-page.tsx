import { Anchor, Table, Text } from '@mantine/core';
import { useShoots } from '@shootday/client/react';
import { listedProjects, projectSpan, shootsOfProject } from '@shootday/core';
import type { ReactNode } from 'react';
import { Link, useRoute } from 'wouter';
import { Page } from '../kit/page';
import { useLoadedWorkspace } from '../members/workspace-context';
import { NewProjectForm } from './new-project-form';
import { ProjectPage } from './project-page';

export function ProjectsPage(): ReactNode {
  const workspace = useLoadedWorkspace();
  const shoots = useShoots();
  const projects = listedProjects(workspace, shoots);
  const [, address] = useRoute('/projects/:id/:view?');
  const open = workspace.projects.get(address?.id);
  if (open) return <ProjectPage key={open.id} {...open} view={address?.view} />;
  return (
    <Page
      title="Projects"
      about="A project holds the scenes, cast, crew and locations that its days share."
      actions={<NewProjectForm />}
    >
      {projects.length === 0 && (
        <Text c="dimmed">No projects yet. Name one above, or duplicate a shoot to make its day 2.</Text>
      )}
      <Table className="stacked" verticalSpacing="sm">
        <Table.Tbody>
          {projects.map(({ id, name }) => (
            <Table.Tr key={id}>
              <Table.Td data-line="first">
                <Anchor component={Link} href={`/projects/${id}`} fw={600}>
                  {name}
                </Anchor>
              </Table.Td>
              <Table.Td c="dimmed">{projectSpan(shootsOfProject(shoots, id))}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Page>
  );
}
