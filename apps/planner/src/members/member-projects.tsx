import { Checkbox, Radio, Stack, Text, TextInput } from '@mantine/core';
import { count, fold, type Member, searchable, sortBy } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { useDispatch } from '../sync/use-act';
import { useLoadedWorkspace } from './workspace-context';

const MAX_LISTED = 100;

function ProjectPicker({ ids, onChange }: { ids: string[]; onChange(ids: string[]): void }): ReactNode {
  const { projects } = useLoadedWorkspace();
  const [query, setQuery] = useState('');
  const [first] = useState(ids);
  const listed = sortBy(
    projects.all(),
    ({ id }) => Number(!first.includes(id)),
    ({ name }) => fold(name),
  );
  return (
    <>
      <TextInput type="search" label="Find a project" value={query} onChange={({ target }) => setQuery(target.value)} />
      <Checkbox.Group aria-label="Projects" value={ids} onChange={onChange}>
        <Stack gap="xs" mah="40vh" p={4} style={{ overflow: 'auto' }}>
          {searchable(
            listed,
            ({ name }) => name,
          )(query)
            .slice(0, MAX_LISTED)
            .map(({ id, name }) => (
              <Checkbox key={id} value={id} label={name} />
            ))}
        </Stack>
      </Checkbox.Group>
    </>
  );
}

/** Whether a producer or an AD has all projects or some. */
export function MemberProjects({ member, editable }: { member: Member; editable: boolean }): ReactNode {
  const { id, name, role, projectIds = null } = member;
  const dispatch = useDispatch();
  const [changed, change] = useState<string[] | null>();
  const chosen = changed === undefined ? projectIds : changed;
  const label = projectIds && role !== 'owner' ? count(projectIds.length, 'project') : 'All projects';
  if (role === 'shooter')
    return (
      <Text size="sm" c="dimmed">
        Their own shoots
      </Text>
    );
  if (role === 'owner' || !editable)
    return (
      <Text size="sm" c="dimmed">
        {label}
      </Text>
    );
  return (
    <DialogButton
      label={label}
      aria-label={`Projects of ${name}: ${label}`}
      title={`Projects of ${name}`}
      confirm="Save"
      onConfirm={() => dispatch('member.edit', { id, set: { projectIds: chosen } }).then(() => change(undefined))}
    >
      <Radio.Group
        aria-label="Which projects"
        value={chosen ? 'some' : 'all'}
        onChange={(which) => change(which === 'all' ? null : (projectIds ?? []))}
      >
        <Stack gap="xs">
          <Radio value="all" label="All projects" description="Those still to come too, and the address book." />
          <Radio
            value="some"
            label="Only some"
            description="They see nothing of the others, nor the address book. They keep any that they make."
          />
        </Stack>
      </Radio.Group>
      {chosen && <ProjectPicker ids={chosen} onChange={change} />}
    </DialogButton>
  );
}
