import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useIsOneOf } from '@shootday/client/react';
import { PRODUCERS } from '@shootday/core';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { useLoadedOffice } from '../members/office-context';
import { useAct } from '../sync/use-act';
import { useDay } from './day-context';

/** Where a shoot is kept. A locked day can be filed too. */
export function Filing(): ReactNode {
  const { shoot } = useDay();
  const { projects } = useLoadedOffice();
  const act = useAct();
  const [, navigate] = useLocation();
  const mayRemove = useIsOneOf(PRODUCERS) && shoot.status !== 'locked';
  async function remove(): Promise<void> {
    if (!(await act('shoot.remove', {}))) return;
    navigate('/shoots');
    notifications.show({ message: `Removed ${shoot.title}. Undo brings it back.`, autoClose: 10_000 });
  }
  return (
    <>
      <NativeSelect
        label="Project"
        data={[{ value: '', label: 'None' }, ...projects.all().map(({ id, name }) => ({ value: id, label: name }))]}
        value={projects.get(shoot.projectId)?.id ?? ''}
        onChange={({ target }) => act('shoot.setProject', { projectId: target.value || undefined })}
      />
      <Group gap="xs">
        <Button variant="default" onClick={() => act(shoot.archived ? 'shoot.restore' : 'shoot.archive', {})}>
          {shoot.archived ? 'Restore this shoot' : 'Archive this shoot'}
        </Button>
        {mayRemove && (
          <Button variant="light" color="red" onClick={remove}>
            Remove this shoot
          </Button>
        )}
      </Group>
      <Text size="sm" c="dimmed">
        An archived shoot keeps everything, and leaves the list here and on phones.
      </Text>
    </>
  );
}
