import { Menu } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import { count, countScenes, sceneCountText, sceneName, sceneStanding, sceneState, step } from '@shootday/core';
import { sceneSheet } from '@shootday/formats';
import { BookOpen, CalendarPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useState } from 'react';
import type { CellNote, GridColumn } from '../grid/grid-props';
import { ToolButton } from '../kit/tool-button';
import { DayMenu } from '../planning/day-menu';
import { SheetGrid } from '../planning/sheet-grid';
import { colourOfScene } from '../planning/strip-colour';
import { ScriptDrawer } from '../scenes/script-drawer';
import { attempt } from '../sync/use-act';
import { useOpenProject, useProjectSheet } from './project-context';

const STANDING: GridColumn = { key: 'standing', title: 'Status', width: 130, readOnly: true };

interface SceneGridProps {
  /** The day that its button schedules on. Without one, it asks which. */
  shootId?: string;
  lists?(sceneId: string): boolean;
}

export function SceneGrid({ shootId, lists }: SceneGridProps): ReactNode {
  const project = useOpenProject();
  const now = useNow();
  const live = useProjectSheet(sceneSheet);
  const [readId, read] = useState<string>();
  const { scenes, sceneShots, details } = project;

  function move(ids: string[], toShootId: string | null): void {
    const [only, other] = ids.flatMap((id) => scenes.get(id) ?? []);
    const summary = `${toShootId ? 'Schedule' : 'Unschedule'} ${only && !other ? sceneName(only) : count(ids.length, 'scene')}`;
    void attempt(() => live.change(summary, () => ids.map((id) => step('scene.move', { id, toShootId }))));
  }
  function standing(id: string): string {
    const scene = scenes.get(id);
    return scene ? sceneStanding(project, scene, now) : '';
  }
  function note(id: string, field: string): CellNote | undefined {
    const scene = scenes.get(id);
    if (field === STANDING.key && scene && sceneState(project, scene, now) === 'owed')
      return { tone: 'warning', message: 'Its day went by, and it was not shot.' };
    const shots = field === 'sceneLabel' && sceneShots.where('sceneId', id).length;
    return shots ? { hint: count(shots, 'shot') } : undefined;
  }
  return (
    <>
      <SheetGrid
        title={lists ? 'Unscheduled scenes' : 'Scenes'}
        noun={['scene']}
        whenEmpty="Import the script, as a PDF, Final Draft, Fountain or Word file. Or type in the blank row."
        {...{ live, lists, note }}
        rowColour={(id) => colourOfScene(scenes.get(id))}
        extra={[2, STANDING, standing]}
        summary={sceneCountText(
          countScenes(scenes.all().filter(({ id, omitted }) => !omitted && (lists?.(id) ?? true))),
        )}
        tools={(ids) => (
          <>
            {shootId ? (
              <ToolButton icon={CalendarPlus} disabled={ids.length === 0} onClick={() => move(ids, shootId)}>
                Schedule on this day
              </ToolButton>
            ) : (
              <DayMenu
                label="Schedule on"
                projectId={details.id}
                disabled={ids.length === 0}
                onChoose={(id) => move(ids, id)}
              >
                <Menu.Item onClick={() => move(ids, null)}>No day</Menu.Item>
              </DayMenu>
            )}
            <ToolButton icon={BookOpen} disabled={ids.length !== 1} onClick={() => read(ids[0])}>
              Script
            </ToolButton>
          </>
        )}
      />
      <ScriptDrawer sceneId={readId} onClose={() => read(undefined)} />
    </>
  );
}
