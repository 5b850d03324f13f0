import { useProject } from '@shootday/client/react';
import { type Block, hasWorkLeft, progressOf } from '@shootday/core';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import type { ReactNode } from 'react';
import { Button, useSheets } from '../kit';
import { useDay, useMay } from '../shoots/shoot-context';
import { MoveSceneSheet } from './move-scene-sheet';

export function MoveSceneButton({ block }: { block: Block }): ReactNode {
  const day = useDay();
  const { open } = useSheets();
  const mayChange = useMay('scene.move');
  const scene = useProject(day.shoot.projectId)?.scenes.get(block.sceneId);
  if (!scene || !mayChange || !hasWorkLeft({ progress: progressOf(day, block) })) return null;
  return <Button icon={CalendarArrowUp} label="Move scene" onPress={() => open(<MoveSceneSheet block={block} />)} />;
}
