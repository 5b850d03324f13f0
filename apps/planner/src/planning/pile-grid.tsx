import { useClient } from '@shootday/client/react';
import { count, step, type Workspace } from '@shootday/core';
import { pileSheet } from '@shootday/formats';
import { CalendarPlus } from 'lucide-react';
import { type ReactNode, use, useCallback } from 'react';
import { ToolButton } from '../kit/tool-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { attempt, ShootIdContext } from '../sync/use-act';
import { DayMenu } from './day-menu';
import { SheetGrid } from './sheet-grid';
import { useWorkspaceSheet } from './use-sheet';

/** A project's scenes that have no day yet. */
export function PileGrid({ projectId }: { projectId: string | undefined }): ReactNode {
  const client = useClient();
  const { unscheduledScenes } = useLoadedWorkspace();
  const openShootId = use(ShootIdContext);
  const live = useWorkspaceSheet(useCallback((workspace: Workspace) => pileSheet(workspace, projectId), [projectId]));

  function schedule(ids: string[], shootId: string): void {
    const actions = ids.map((id) => step('unscheduledScene.schedule', { id }));
    void attempt(() =>
      client.dispatch(step('batch', { summary: `Schedule ${count(ids.length, 'scene')}`, actions }, shootId)),
    );
  }
  return (
    <SheetGrid
      title="Unscheduled scenes"
      noun={['scene']}
      live={live}
      note={(id, field) => {
        const shots = field === 'sceneLabel' && unscheduledScenes.get(id)?.shots.length;
        return shots ? { hint: count(shots, 'shot') } : undefined;
      }}
      tools={(ids) =>
        openShootId ? (
          <ToolButton icon={CalendarPlus} disabled={ids.length === 0} onClick={() => schedule(ids, openShootId)}>
            Schedule on this day
          </ToolButton>
        ) : (
          <DayMenu
            label="Schedule on"
            projectId={projectId}
            disabled={ids.length === 0}
            onChoose={(shootId) => schedule(ids, shootId)}
          />
        )
      }
    />
  );
}
