import type { Workspace } from '@shootday/core';
import { createContext, use } from 'react';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

/** The workspace's records, which every page within the shell has. */
export function useLoadedWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useLoadedWorkspace is for pages within the shell.');
  return workspace;
}
