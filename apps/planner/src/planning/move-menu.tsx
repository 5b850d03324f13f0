import { Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';
import { DayMenu } from './day-menu';

export function MoveMenu({ type, ids }: { type: 'plan.moveScenes' | 'plan.moveShots'; ids: string[] }): ReactNode {
  const { shoot } = useDay();
  const act = useAct();
  if (!useMay(type)) return null;
  return (
    <DayMenu
      label="Move to"
      projectId={shoot.projectId}
      exceptId={shoot.id}
      disabled={ids.length === 0}
      onChoose={(toShootId) => act(type, { ids, toShootId })}
    >
      <Menu.Item onClick={() => act(type, { ids })}>{shoot.status === 'planned' ? 'Unscheduled' : 'Owed'}</Menu.Item>
    </DayMenu>
  );
}
