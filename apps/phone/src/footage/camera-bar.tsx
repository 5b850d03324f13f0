import { FOOTAGE_TEXT, type Shot, slatedClips, type Take } from '@shootday/core';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Button, HStack, useSheets } from '../kit';
import { useGo } from '../navigation/use-go';
import { useFromDay } from '../shoots/shoot-context';
import { FlagButtons } from '../takes/flag-buttons';
import { CamerasSheet } from './cameras-sheet';

interface CameraBarProps {
  shot: Shot;
  take: Take | undefined;
  /** One row, on a short screen. */
  compact: boolean;
}

/** What On Set gains once a camera is set up. */
export function CameraBar({ shot, take, compact }: CameraBarProps): ReactNode {
  'use memo';
  const go = useGo();
  const { open } = useSheets();
  const clips = useFromDay((day) => slatedClips(day, shot));
  const openCameras = (): void => open(<CamerasSheet />);
  return (
    <>
      {!compact && (
        <HStack>
          <Button grow label={FOOTAGE_TEXT.cameras} note={clips} onPress={openCameras} />
          <Button icon={Clapperboard} label="Slate" onPress={() => go('Slate')} />
        </HStack>
      )}
      <HStack>
        <FlagButtons take={take} />
        {compact && <Button icon={Video} iconOnly label={FOOTAGE_TEXT.cameras} onPress={openCameras} />}
      </HStack>
    </>
  );
}
