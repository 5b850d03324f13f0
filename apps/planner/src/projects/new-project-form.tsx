import { Button, Group, TextInput } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import { ProjectFields } from '@shootday/core';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { useSchemaForm } from '../kit/form';
import { useAct } from '../sync/use-act';

export function NewProjectForm({ importsScript }: { importsScript?: true }): ReactNode {
  const client = useClient();
  const act = useAct();
  const [, navigate] = useLocation();
  const form = useSchemaForm(ProjectFields, { name: '' });
  async function create(name: string): Promise<void> {
    const id = client.newId();
    if (await act('project.add', { id, name })) navigate(`/projects/${id}/scenes${importsScript ? '?import' : ''}`);
  }
  return (
    <form noValidate onSubmit={form.onSubmit(({ name }) => create(name))}>
      <Group gap="xs" align="start" wrap="nowrap">
        <TextInput
          aria-label="Name of a new project"
          placeholder="Name"
          flex={1}
          data-autofocus
          {...form.getInputProps('name')}
        />
        <Button type="submit" flex="none">
          {importsScript ? 'Choose its script' : 'New project'}
        </Button>
      </Group>
    </form>
  );
}
