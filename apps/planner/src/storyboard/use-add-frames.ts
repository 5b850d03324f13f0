import { notifications } from '@mantine/notifications';
import { useClient, useTask } from '@shootday/client/react';
import { count, messageOf } from '@shootday/core';
import { type Frame, type FrameTarget, MAX_FRAMES_AT_ONCE, placeFrames } from '@shootday/formats';
import { addImage } from '../files/image-field';
import type { LiveSheet } from '../planning/use-sheet';

interface AddFrames {
  busy: boolean;
  error?: string;
  add(files: readonly File[], target?: FrameTarget): Promise<void>;
}

/** A file that is no picture is named, and the rest still go in, with one undo. */
export function useAddFrames({ change }: LiveSheet): AddFrames {
  const client = useClient();
  const { busy, error, run } = useTask();
  async function add(files: readonly File[], target: FrameTarget): Promise<void> {
    if (files.length > MAX_FRAMES_AT_ONCE) throw new Error(`Add at most ${MAX_FRAMES_AT_ONCE} frames at a time.`);
    const [frames, problems]: [Frame[], string[]] = [[], []];
    for (const file of files)
      await addImage(client.files, file).then(
        (image) => frames.push({ fileName: file.name, image }),
        (problem) => problems.push(`${file.name} was left out. ${messageOf(problem).replace(file.name, 'It')}`),
      );
    let told = '';
    if (frames.length > 0)
      await change(`Add ${count(frames.length, 'frame')}`, ({ day }) => {
        if (!day) return [];
        const { steps, named, inOrder, added } = placeFrames(day, frames, target, () => client.newId());
        const parts = [
          named > 0 && `${count(named, 'frame')} matched by file name`,
          inOrder > 0 && `${count(inOrder, 'frame')} placed in order`,
          added > 0 && count(added, 'new shot'),
        ];
        told =
          steps.length > 0
            ? `${parts.filter(Boolean).join(', ')}. Undo takes it back.`
            : 'These frames are already here.';
        return steps;
      });
    if (told) notifications.show({ message: told, autoClose: 8000 });
    if (problems.length > 0) throw new Error(problems.join(' '));
  }
  return { busy, error, add: (files, target = {}) => run(() => add(files, target)) };
}
