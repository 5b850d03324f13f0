import { Anchor } from '@mantine/core';
import { dayLabel, line, SHOOT_TYPE_LABELS, type Shoot } from '@shootday/core';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useLoadedWorkspace } from '../members/workspace-context';

export function ShootLink({ shoot }: { shoot: Shoot }): ReactNode {
  return (
    <Anchor component={Link} href={`/shoots/${shoot.id}/schedule`} fw={700} style={{ overflowWrap: 'anywhere' }}>
      {shoot.title}
    </Anchor>
  );
}

/** A shoot's second line in a list: "Production · Day 1 of 2". */
export function useShootLine(): (shoot: Shoot) => string {
  const { projects } = useLoadedWorkspace();
  return (shoot) => {
    const project = projects.get(shoot.projectId)?.name;
    return line(
      SHOOT_TYPE_LABELS[shoot.type],
      project !== shoot.title && project,
      dayLabel(shoot),
      shoot.sample && 'Sample',
    );
  };
}
