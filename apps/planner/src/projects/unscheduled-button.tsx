import { Drawer, useMatches } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNow, useProject } from '@shootday/client/react';
import { sceneIdsOf, stripboard } from '@shootday/core';
import { Layers } from 'lucide-react';
import { type ReactNode, useCallback, useMemo } from 'react';
import { ToolButton } from '../kit/tool-button';
import { useDay } from '../shoots/day-context';
import { ProjectContext } from './project-context';
import { SceneGrid } from './scene-grid';

/** The project's scenes that need a day, to put on the open one. */
export function UnscheduledButton(): ReactNode {
  const { shoot } = useDay();
  const project = useProject(shoot.projectId);
  const now = useNow();
  const [opened, { open, close }] = useDisclosure();
  const height = useMatches({ base: '85%', sm: '50%' });
  const { unscheduled, owed } = useMemo(
    () => (project ? stripboard(project, now) : { unscheduled: [], owed: [] }),
    [project, now],
  );
  const waiting = useMemo(() => new Set(sceneIdsOf([...unscheduled, ...owed])), [unscheduled, owed]);
  const lists = useCallback((id: string) => waiting.has(id), [waiting]);
  if (!project || shoot.type === 'event') return null;
  return (
    <ProjectContext value={project}>
      <ToolButton icon={Layers} onClick={open}>
        Unscheduled ({unscheduled.length}){owed.length > 0 && `, owed (${owed.length})`}
      </ToolButton>
      <Drawer
        title="Unscheduled scenes"
        position="bottom"
        size={height}
        opened={opened}
        onClose={close}
        overlayProps={{ backgroundOpacity: 0.15 }}
      >
        <SceneGrid shootId={shoot.id} lists={lists} />
      </Drawer>
    </ProjectContext>
  );
}
