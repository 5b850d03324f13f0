import { useClient, useIsOneOf, useShoots } from '@shootday/client/react';
import {
  type ArgsOf,
  currencyOf,
  dateIn,
  formatMoney,
  PRODUCERS,
  type Project,
  projectScope,
  type Shoot,
  shootsOfProject,
} from '@shootday/core';
import type { PlanSheet, ProjectSource } from '@shootday/formats';
import { createContext, use, useMemo } from 'react';
import { useLoadedWorkspace } from '../members/workspace-context';
import { type LiveSheet, useChange } from '../planning/use-sheet';
import { useDispatch } from '../sync/use-act';

export const ProjectContext = createContext<Project | undefined>(undefined);

export function useOpenProject(): Project {
  const project = use(ProjectContext);
  if (!project) throw new Error('useOpenProject is for a project’s views.');
  return project;
}

/** `open` must keep its identity between renders. */
export function useProjectSheet(open: (source: ProjectSource) => PlanSheet): LiveSheet {
  const client = useClient();
  const workspace = useLoadedWorkspace();
  const project = useOpenProject();
  const { id } = project.details;
  const seesRates = useIsOneOf(PRODUCERS);
  const today = dateIn(client.now(), workspace.settings.timeZone);
  const sheet = useMemo(
    () => open({ workspace, project, today, seesRates }),
    [open, workspace, project, today, seesRates],
  );
  const latest = (): PlanSheet =>
    client.project(id) === project
      ? sheet
      : open({ workspace, project: client.project(id) ?? project, today, seesRates });
  return {
    sheet,
    owner: workspace.projects.get(id)?.name ?? '',
    locked: false,
    projectId: id,
    change: useChange(latest, projectScope(id)),
  };
}

export function useProjectShoots(): Shoot[] {
  return shootsOfProject(useShoots(), useOpenProject().details.id);
}

export function useCurrency(): string {
  return currencyOf(useLoadedWorkspace(), useOpenProject());
}

export function useMoney(): (amount: number) => string {
  const currency = useCurrency();
  return (amount) => formatMoney(amount, currency);
}

export function useSaveDetails(): (set: ArgsOf<'project.editDetails'>['set']) => Promise<unknown> {
  const dispatch = useDispatch();
  const { id } = useOpenProject().details;
  return (set) => dispatch('project.editDetails', { id, set });
}
