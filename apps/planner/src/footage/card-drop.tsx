import { Alert, Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useTask } from '@shootday/client/react';
import { count } from '@shootday/core';
import { type FileWithPath, fromEvent } from 'file-selector';
import { FolderOpen } from 'lucide-react';
import { type ChangeEvent, type DragEvent, type ReactNode, useRef, useState } from 'react';
import { Problem } from '../kit/problem';
import { useDay } from '../shoots/day-context';
import { useDispatch } from '../sync/use-act';
import classes from './footage.module.css';
import { type CardReading, readCards } from './read-cards';

const MAX_LISTED = 8;

function Unread({ unread }: Pick<CardReading, 'unread'>): ReactNode {
  return (
    <Alert color="amber" title={`${count(unread.length, 'file')} could not be read`}>
      {unread.slice(0, MAX_LISTED).map(({ path, reason }) => (
        <Text key={path} size="sm" style={{ overflowWrap: 'anywhere' }}>
          {path}: {reason}
        </Text>
      ))}
      {unread.length > MAX_LISTED && <Text size="sm">And {unread.length - MAX_LISTED} more.</Text>}
    </Alert>
  );
}

/** Takes folders that are dropped on it or on `children`, or chosen with its button. */
export function CardDrop({ children }: { children: ReactNode }): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const { busy, error, run } = useTask();
  const picker = useRef<HTMLInputElement>(null);
  const stop = useRef(new AbortController());
  const [over, setOver] = useState(false);
  const [{ done, total }, setProgress] = useState({ done: 0, total: 0 });
  const [reading, setReading] = useState<CardReading>();

  const read = (event: DragEvent | ChangeEvent): Promise<void> =>
    run(async () => {
      setReading(undefined);
      setProgress({ done: 0, total: 0 });
      stop.current = new AbortController();
      const files = (await fromEvent(event)) as FileWithPath[];
      const result = await readCards(files, day.shoot, stop.current.signal, (done, total) =>
        setProgress({ done, total }),
      );
      // A card that is read again stays with the camera that it was given.
      const clips = result.clips.map((clip) => ({ ...clip, camera: day.clips.get(clip.id)?.camera ?? clip.camera }));
      if (clips.length > 0) await dispatch('clip.addMany', { clips });
      setReading(result);
    });

  function drag(event: DragEvent): void {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    event.dataTransfer.dropEffect = busy ? 'none' : 'copy';
    setOver(event.type === 'dragover' && !busy);
    if (event.type === 'drop' && !busy) void read(event);
  }

  return (
    <Stack gap="xl" mih="100%" onDragOver={drag} onDragLeave={drag} onDrop={drag}>
      <Stack gap="xs">
        <Group className={classes.drop} data-over={over || undefined} justify="space-between">
          <Stack gap={4} flex="1 1 260px">
            <Text fw={600} role={busy ? undefined : 'status'}>
              {busy && (total > 0 ? `Reading ${done} of ${count(total, 'file')}…` : 'Looking through the folders…')}
              {!busy && reading && `Read ${reading.clips.length} of ${count(reading.total, 'file')}. `}
              {!busy && 'Drop the cards’ folders here.'}
            </Text>
            {busy ? (
              <Progress my={6} value={total && (100 * done) / total} aria-label="Files read" />
            ) : (
              <Text size="sm" c="dimmed">
                This browser reads each file’s name, time and timecode. No footage is uploaded.
              </Text>
            )}
          </Stack>
          {busy ? (
            <Button variant="default" disabled={total === 0} onClick={() => stop.current.abort()}>
              Stop
            </Button>
          ) : (
            <Button
              variant={day.clips.size > 0 ? 'default' : 'filled'}
              leftSection={<FolderOpen size={16} />}
              onClick={() => picker.current?.click()}
            >
              Choose a folder
            </Button>
          )}
          <input
            hidden
            ref={picker}
            type="file"
            aria-label="Folder of cards"
            {...{ webkitdirectory: '' }}
            // Emptied, so that the same folder can be chosen again.
            onChange={(event) => read(event).then(() => Object.assign(event.target, { value: '' }))}
          />
        </Group>
        <Problem>{error}</Problem>
        {!!reading?.unread.length && <Unread unread={reading.unread} />}
      </Stack>
      {children}
    </Stack>
  );
}
