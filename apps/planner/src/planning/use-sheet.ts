import { useClient } from '@shootday/client/react';
import { type Step, step, type Workspace } from '@shootday/core';
import { daySheet, type PlanSheet, type SheetKind } from '@shootday/formats';
import { useMemo } from 'react';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';
import { inTurn } from '../sync/in-turn';

export interface LiveSheet {
  sheet: PlanSheet;
  /** What an exported file is named after. */
  owner: string;
  locked: boolean;
  /** The project that a screenplay's scenes go to. */
  projectId?: string;
  /** Makes one action, with one undo, from the sheet as it stands by then. It throws a refusal. */
  change(summary: string, stepsFor: (sheet: PlanSheet) => Step[] | Promise<Step[]>, actionId?: string): Promise<void>;
}

export function useChange(latest: () => PlanSheet, scope?: string): LiveSheet['change'] {
  const client = useClient();
  return (summary, stepsFor, actionId) =>
    inTurn(async () => {
      const actions = await stepsFor(latest());
      if (actions.length > 0) await client.dispatch(step('batch', { summary, actions }, scope), actionId);
    });
}

export function useDaySheet(kind: SheetKind): LiveSheet {
  const client = useClient();
  const day = useDay();
  const workspace = useLoadedWorkspace();
  const { id, title, date, status, type, projectId } = day.shoot;
  const sheet = useMemo(() => daySheet(kind, day, workspace), [kind, day, workspace]);
  const latest = (): PlanSheet =>
    client.day(id) === day ? sheet : daySheet(kind, client.day(id) ?? day, client.workspace());
  return {
    sheet,
    owner: `${title} ${date}`,
    locked: status === 'locked',
    projectId: type === 'event' ? undefined : projectId,
    change: useChange(latest, id),
  };
}

/** `open` must keep its identity between renders. */
export function useWorkspaceSheet(open: (workspace: Workspace) => PlanSheet): LiveSheet {
  const client = useClient();
  const workspace = useLoadedWorkspace();
  const sheet = useMemo(() => open(workspace), [open, workspace]);
  return {
    sheet,
    owner: workspace.settings.name,
    locked: false,
    change: useChange(() => open(client.workspace() ?? workspace)),
  };
}
