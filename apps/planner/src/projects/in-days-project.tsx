import { useProject } from '@shootday/client/react';
import { projectScope } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';
import { ScopeContext } from '../sync/use-act';
import { ProjectContext } from './project-context';

/** For the parts of a day's view that belong to its project, and so stay open after the lock. */
export function InDaysProject({ children }: { children: ReactNode }): ReactNode {
  const project = useProject(useDay().shoot.projectId);
  if (!project) return null;
  return (
    <ScopeContext value={projectScope(project.details.id)}>
      <ProjectContext value={project}>{children}</ProjectContext>
    </ScopeContext>
  );
}
