import { Switch, Text } from '@mantine/core';
import {
  type CameraTrack,
  type Clip,
  cameraClockLine,
  cameraTitle,
  type FootageColumn,
  footageTimeline,
  formatStopwatch,
  line,
  type MissingFootage,
  SECOND,
  type Take,
  takeFlags,
  takeLength,
  takeName,
  takeVerdict,
  withoutExtension,
} from '@shootday/core';
import { type CSSProperties, type DragEvent, type ReactNode, useState } from 'react';
import { Section } from '../kit/section';
import { useClock, useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';
import classes from './footage.module.css';

const CLIP_TYPE = 'application/x-shootday-clip';

const secondsOf = (take: Take): number => (take.cutAt ? takeLength(take, 0) / SECOND : 0);
/** A minute fills half the bar, so that both false starts and interviews can be told apart. */
const bar = (seconds: number): CSSProperties =>
  ({ '--length': `${(100 * seconds) / (seconds + 60)}%` }) as CSSProperties;

function stateOf({ takeId, offeredTakeId, chosen }: Clip): { state: string; words?: string } {
  if (takeId) return { state: 'matched', words: chosen === takeId ? 'By hand' : undefined };
  if (offeredTakeId) return { state: 'doubtful', words: 'Doubtful' };
  return { state: 'stray', words: chosen === 'none' ? 'Not a take' : 'No take' };
}

function ClipItem({ clip, onOpen }: { clip: Clip; onOpen(id: string): void }): ReactNode {
  const { state, words } = stateOf(clip);
  return (
    <button
      type="button"
      draggable
      title={clip.name}
      className={classes.item}
      data-state={state}
      style={bar(clip.seconds)}
      onClick={() => onOpen(clip.id)}
      onDragStart={({ dataTransfer }) => dataTransfer.setData(CLIP_TYPE, clip.id)}
    >
      <b>{withoutExtension(clip.name)}</b> <span>{line(formatStopwatch(clip.seconds * SECOND), words)}</span>
    </button>
  );
}

interface ColumnProps {
  column: FootageColumn;
  tracks: readonly CameraTrack[];
  onOpen(id: string): void;
}

function Column({ column: { take, at, clips }, tracks, onOpen }: ColumnProps): ReactNode {
  const day = useDay();
  const clock = useClock();
  const act = useAct();
  const [over, setOver] = useState(false);
  function drag(event: DragEvent): void {
    if (!take || !event.dataTransfer.types.includes(CLIP_TYPE)) return;
    event.preventDefault();
    setOver(event.type === 'dragover');
    if (event.type === 'drop') void act('clip.match', { id: event.dataTransfer.getData(CLIP_TYPE), takeId: take.id });
  }
  const name = take ? takeName(day, take) : 'No take';
  return (
    // biome-ignore lint/a11y/useSemanticElements: a fieldset cannot be a subgrid
    <div
      role="group"
      aria-label={name}
      className={classes.column}
      data-over={over || undefined}
      onDragOver={drag}
      onDragLeave={drag}
      onDrop={drag}
    >
      <div className={classes.lane}>
        {take && (
          <div
            title={name}
            className={classes.item}
            data-state={take.approved && 'approved'}
            style={bar(secondsOf(take))}
          >
            <b>{name}</b>
            <span>{line(formatStopwatch(secondsOf(take) * SECOND), clock(at))}</span>
            <span>{line(takeVerdict(take), ...takeFlags(take)) || '\u00a0'}</span>
          </div>
        )}
      </div>
      {tracks.map(({ camera }) => {
        const own = clips.filter((clip) => clip.camera === camera);
        return (
          <div key={camera} className={classes.lane}>
            {own.map((clip) => (
              <ClipItem key={clip.id} clip={clip} onOpen={onOpen} />
            ))}
            {own.length === 0 && take && (
              <div className={classes.item} data-state="absent">
                No clip
              </div>
            )}
          </div>
        );
      })}
    </div>
  );
}

interface TimelineProps extends Omit<ColumnProps, 'column'> {
  missing: readonly MissingFootage[];
}

/** Takes against each camera's clips, in order of time, with the waits between them left out. */
export function Timeline({ tracks, missing, onOpen }: TimelineProps): ReactNode {
  const day = useDay();
  const [narrowed, setNarrowed] = useState(false);
  const needsLook = ({ take, clips }: FootageColumn): boolean =>
    clips.length === 0 ||
    clips.some(({ takeId, chosen }) => !takeId && chosen !== 'none') ||
    missing.some((each) => each.take === take);
  const columns = footageTimeline(day, tracks).filter((column) => !narrowed || needsLook(column));
  return (
    <Section
      title="Timeline"
      about="Drag a clip onto its take, or click it to choose one."
      actions={
        <Switch
          label="Only what is unmatched"
          checked={narrowed}
          onChange={({ target }) => setNarrowed(target.checked)}
        />
      }
    >
      <div className={classes.scroller}>
        <div className={classes.timeline} style={{ '--lanes': tracks.length + 1 } as CSSProperties}>
          <div className={`${classes.column} ${classes.heads}`}>
            <Text className={classes.lane} size="sm" fw={600} px={10}>
              Takes
            </Text>
            {tracks.map((track) => (
              <div key={track.camera} className={classes.lane}>
                <Text size="sm" fw={600}>
                  {cameraTitle(track.camera)}
                </Text>
                <Text size="xs" c="dimmed">
                  {cameraClockLine(track)}
                </Text>
              </div>
            ))}
          </div>
          {columns.map((column) => (
            <Column key={column.id} {...{ column, tracks, onOpen }} />
          ))}
        </div>
      </div>
    </Section>
  );
}
