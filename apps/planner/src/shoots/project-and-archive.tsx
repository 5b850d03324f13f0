import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { useShoots } from '@shootday/client/react';
import { listedProjects, standsAlone, whyKept } from '@shootday/core';
import type { ReactNode } from 'react';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useAct, useMay } from '../sync/use-act';
import { useDay } from './day-context';
import { DeleteShootButton, RemoveShootButton } from './remove-button';

/** These work on a locked day too. */
export function ProjectAndArchive(): ReactNode {
  const day = useDay();
  const { shoot } = day;
  const projects = listedProjects(useLoadedWorkspace(), useShoots());
  const act = useAct();
  const mayRemove = useMay('shoot.remove') && !whyKept(day);
  return (
    <>
      <NativeSelect
        label="Project"
        data={[{ value: '', label: 'None' }, ...projects.map(({ id, name }) => ({ value: id, label: name }))]}
        value={standsAlone(shoot) ? '' : shoot.projectId}
        onChange={({ target }) => act('shoot.setProject', { projectId: target.value || undefined })}
      />
      <Group gap="xs">
        <Button variant="default" onClick={() => act(shoot.archived ? 'shoot.restore' : 'shoot.archive', {})}>
          {shoot.archived ? 'Restore this shoot' : 'Archive this shoot'}
        </Button>
        {mayRemove && (shoot.discarded ? <DeleteShootButton /> : <RemoveShootButton />)}
      </Group>
      <Text size="sm" c="dimmed">
        An archived shoot keeps everything, and leaves the list here and on phones.
      </Text>
    </>
  );
}
