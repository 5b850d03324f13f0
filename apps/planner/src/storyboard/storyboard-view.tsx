import { EmptyState, FileButton, Group, Stack, Text } from '@mantine/core';
import { FileRef, isLost, numberedTitle, orderedShots, sceneLine, shotsOf, step, workBlocks } from '@shootday/core';
import type { FrameTarget } from '@shootday/formats';
import { ImagePlus, Images } from 'lucide-react';
import { type DragEvent, type KeyboardEvent, type ReactNode, type SyntheticEvent, useRef, useState } from 'react';
import { Problem } from '../kit/problem';
import { ToolButton } from '../kit/tool-button';
import { PrintButton } from '../planning/print-button';
import { colourOfBlock } from '../planning/strip-colour';
import { useDaySheet } from '../planning/use-sheet';
import { useClock, useDay } from '../shoots/day-context';
import { attempt } from '../sync/use-act';
import { ShotCard } from './shot-card';
import { ShotDialog } from './shot-dialog';
import styles from './storyboard.module.css';
import { useAddFrames } from './use-add-frames';

const DRAGGED_SHOT = 'application/x-shootday-shot';

function targetOf({ target }: SyntheticEvent): FrameTarget {
  const { shot, block } = (target as Element).closest<HTMLElement>('[data-shot], [data-block]')?.dataset ?? {};
  return { shotId: shot, blockId: block };
}

export function StoryboardView(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const live = useDaySheet('shots');
  const { busy, error, add } = useAddFrames(live);
  const [openId, open] = useState<string>();
  const forgetChoice = useRef<() => void>(null);
  const scenes = workBlocks(day)
    .map((block) => ({ block, shots: shotsOf(day, block.id).filter((shot) => !isLost(shot)) }))
    .filter(({ block, shots }) => block.type === 'scene' || shots.length > 0);

  /** A shot takes the place of the one that it is put on, or goes last in a scene. */
  function move(id: string, target: FrameTarget): void {
    const [shot, other] = [day.shots.get(id), day.shots.get(target.shotId)];
    const blockId = other?.blockId ?? target.blockId;
    if (!shot || !blockId || shot === other) return;
    const there = shotsOf(day, blockId);
    const goesAfter = other && there.includes(shot) && there.indexOf(shot) < there.indexOf(other);
    const beforeId = (goesAfter ? there[there.indexOf(other) + 1] : other)?.id;
    void attempt(() =>
      live.change(`Move ${shot.label}`, () => [step('shot.move', { id, blockId, beforeId, onSet: false })]),
    );
  }
  function onDrop(event: DragEvent): void {
    event.preventDefault();
    const { dataTransfer } = event;
    const draggedId = dataTransfer.getData(DRAGGED_SHOT);
    if (draggedId) move(draggedId, targetOf(event));
    else if (!live.locked) void add([...dataTransfer.files], targetOf(event));
  }
  function onKeyDown(event: KeyboardEvent): void {
    const by = event.altKey && { ArrowUp: -1, ArrowDown: 1 }[event.key];
    const { shotId } = targetOf(event);
    if (!by || !shotId || live.locked) return;
    event.preventDefault();
    const shots = orderedShots(day).filter((shot) => !isLost(shot));
    move(shotId, { shotId: shots[shots.findIndex(({ id }) => id === shotId) + by]?.id });
  }

  return (
    <>
      <Stack
        mih="100%"
        gap="sm"
        onClick={(event) => open(targetOf(event).shotId)}
        onDragStart={(event) => event.dataTransfer.setData(DRAGGED_SHOT, targetOf(event).shotId ?? '')}
        onDragOver={(event) => event.preventDefault()}
        {...{ onDrop, onKeyDown }}
      >
        <Group gap={6}>
          {!live.locked && (
            <FileButton
              multiple
              accept={FileRef.shape.contentType.options.join()}
              resetRef={forgetChoice}
              inputProps={{ 'aria-label': 'Frames to add' }}
              onChange={(files) => {
                forgetChoice.current?.();
                void add(files);
              }}
            >
              {(props) => (
                <ToolButton icon={ImagePlus} loading={busy} {...props}>
                  Add frames
                </ToolButton>
              )}
            </FileButton>
          )}
          <PrintButton paper="shot-list" />
          {!live.locked && (
            <Text size="sm" c="dimmed" flex="1 1 320px" ml={{ sm: 'xs' }}>
              Drop pictures here. One named after a shot, such as 2A.png, goes to it. The rest fill the empty cards,
              then make new shots.
            </Text>
          )}
        </Group>
        <Problem>{error}</Problem>
        {scenes.length === 0 && (
          <EmptyState
            icon={<Images />}
            title="No scenes yet"
            description="Add them under Schedule, and each of their shots gets a card here."
          />
        )}
        {scenes.map(({ block, shots }) => (
          <section key={block.id} className={styles.scene} aria-label={numberedTitle(block)} data-block={block.id}>
            <h2 className={styles.strip} style={{ background: colourOfBlock(day, block.id) }}>
              <span>{clock(block.plannedStart)}</span> <b>{numberedTitle(block)}</b> <span>{sceneLine(block)}</span>
            </h2>
            {shots.map((shot) => (
              <ShotCard key={shot.id} shot={shot} movable={!live.locked} />
            ))}
            {shots.length === 0 && (
              <Text size="sm" c="dimmed">
                No shots yet.
              </Text>
            )}
          </section>
        ))}
      </Stack>
      <ShotDialog shotId={openId} onClose={() => open(undefined)} />
    </>
  );
}
