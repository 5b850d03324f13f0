import { useNow, useProject } from '@shootday/client/react';
import {
  formatMinutes,
  line,
  type Project,
  type SceneToPull,
  sceneDetails,
  sceneName,
  sceneStanding,
  scenesToPull,
  searchable,
} from '@shootday/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, Row, SearchField, Sheet, Stack, Text, useSheets } from '../kit';
import { useDay, useFromDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { Remarks } from './remarks';
import { useSceneMove } from './use-scene-move';

const MAX_LISTED = 20;

function ConfirmSheet({ scene, fromShootId }: SceneToPull): ReactNode {
  const act = useAct();
  const move = { id: scene.id, toShootId: useDay().shoot.id };
  const preview = useSceneMove(move, fromShootId);
  return (
    <Sheet
      title={sceneName(scene)}
      detail="It goes after the day’s last block."
      footer={<Button kind="solid" label="Add it to this day" onPress={() => act('scene.move', move)} />}
    >
      <Stack padded gap="xs">
        <Text kind="strong">This day</Text>
        <Remarks of={preview?.here} />
        {!!preview?.there.length && <Text kind="strong">The day that it leaves</Text>}
        <Remarks of={preview?.there} />
      </Stack>
    </Sheet>
  );
}

function PullSceneSheet({ project: opened }: { project: Project }): ReactNode {
  const day = useDay();
  const now = useNow();
  const { open } = useSheets();
  const project = useProject(opened.details.id) ?? opened;
  const [query, setQuery] = useState('');
  const all = useMemo(() => scenesToPull(day, project, now), [day, project, now]);
  const found = searchable(all, ({ scene }) => sceneName(scene))(query);
  return (
    <Sheet
      title="Pull a scene in"
      detail={
        all.length > 0
          ? 'Those whose cast and place are here come first.'
          : 'The project has no other scene left to shoot.'
      }
    >
      {all.length > MAX_LISTED && (
        <Stack padded>
          <SearchField label={`Find among ${all.length} scenes`} value={query} onChange={setQuery} />
        </Stack>
      )}
      {found.slice(0, MAX_LISTED).map((candidate) => {
        const { scene, missing } = candidate;
        return (
          <Row
            key={scene.id}
            title={sceneName(scene)}
            detail={line(
              sceneStanding(project, scene, now),
              formatMinutes(scene.minutes),
              sceneDetails(project, scene),
            )}
            onPress={() => open(<ConfirmSheet {...candidate} />)}
          >
            <Text kind="smallStrong" colour={missing.length > 0 ? 'amber' : 'green'}>
              {missing.length > 0 ? `Not here: ${missing.join(', ')}` : 'Cast and place are here'}
            </Text>
          </Row>
        );
      })}
    </Sheet>
  );
}

/** It shows only if the project has a scene that is not simply on this day. */
export function PullSceneRow(): ReactNode {
  const { open } = useSheets();
  const shoot = useFromDay((day) => day.shoot);
  const project = useProject(shoot.projectId);
  const mayChange = useMay('scene.move');
  if (!project || !mayChange || shoot.type === 'event' || shoot.status === 'locked') return null;
  const here = project.strips.where('shootId', shoot.id).filter(({ progress }) => progress !== 'moved');
  if (project.scenes.size + project.sceneShots.size <= here.length) return null;
  return (
    <Row
      icon={Plus}
      colour="accent"
      title="Pull a scene in"
      onPress={() => open(<PullSceneSheet project={project} />)}
    />
  );
}
