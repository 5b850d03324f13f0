import { Anchor, Button, Group, Table, Text, TextInput } from '@mantine/core';
import { useClient, useShoots } from '@shootday/client/react';
import { listedProjects, ProjectFields, projectSpan, shootsOfProject } from '@shootday/core';
import type { ReactNode } from 'react';
import { Link, useLocation, useRoute } from 'wouter';
import { useSchemaForm } from '../kit/form';
import { Page } from '../kit/page';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useAct } from '../sync/use-act';
import { ProjectPage } from './project-page';

function NewProjectForm(): ReactNode {
  const client = useClient();
  const act = useAct();
  const [, navigate] = useLocation();
  const form = useSchemaForm(ProjectFields, { name: '' });
  async function create(name: string): Promise<void> {
    const id = client.newId();
    if (await act('project.add', { id, name })) navigate(`/projects/${id}/scenes`);
  }
  return (
    <form noValidate onSubmit={form.onSubmit(({ name }) => create(name))}>
      <Group gap="xs" align="start" wrap="nowrap">
        <TextInput aria-label="Name of a new project" placeholder="Name" {...form.getInputProps('name')} />
        <Button type="submit" flex="none">
          New project
        </Button>
      </Group>
    </form>
  );
}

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
