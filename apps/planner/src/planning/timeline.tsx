import { useNow } from '@shootday/client/react';
import {
  clockIn,
  daylight,
  describeRisk,
  HOUR,
  line,
  MINUTE,
  type Moment,
  numberedTitle,
  type PlanProblem,
  type Prospect,
  plannedEnd,
  sceneLine,
  toMs,
  workBlocks,
} from '@shootday/core';
import type { CSSProperties, ReactNode } from 'react';
import { useClock, useDay } from '../shoots/day-context';
import { colourOfBlock } from './strip-colour';
import styles from './timeline.module.css';

const MAX_HOURS = 36;

interface TimelineProps {
  planProblems?: readonly PlanProblem[];
  atRisk?: readonly Prospect[];
  /** Only the blocks, without their titles. */
  compact?: true;
}

/** The planned day from left to right, under its daylight, with what does not fit drawn on top. */
export function Timeline({ planProblems = [], atRisk = [], compact }: TimelineProps): ReactNode {
  const now = useNow();
  const day = useDay();
  const clock = useClock();
  const { wrapTime, timeZone, status } = day.shoot;
  const planned = workBlocks(day);
  if (planned.length === 0) return null;

  const first = Math.min(...planned.map((block) => toMs(block.plannedStart)));
  const from = first - Number(clockIn(first, timeZone).slice(3)) * MINUTE;
  const last = Math.max(toMs(wrapTime), ...planned.map((block) => toMs(plannedEnd(block))));
  const hours = Math.min(MAX_HOURS, Math.ceil((last - from) / HOUR + 0.5));
  const share = (moment: Moment): number => Math.max(0, Math.min(100, (100 * (toMs(moment) - from)) / (hours * HOUR)));
  const span = (start: Moment, end: Moment): CSSProperties => ({
    left: `${share(start)}%`,
    width: `${share(end) - share(start)}%`,
  });
  const blocks = planned.filter((block) => share(plannedEnd(block)) > share(block.plannedStart));
  const { sunrise, goldenHour, sunset } = daylight(day);
  const marks = Array.from({ length: hours }, (_, hour) => from + hour * HOUR).filter(
    (_, hour) => hours <= 16 || hour % 2 === 0,
  );

  function problemSpan({ kind, blockId, minutes }: PlanProblem): CSSProperties | undefined {
    const block = day.blocks.get(blockId);
    if (!block) return undefined;
    const [start, end, length] = [toMs(block.plannedStart), toMs(plannedEnd(block)), minutes * MINUTE];
    return {
      gap: span(start - length, start),
      overlap: span(start, start + length),
      overfilled: span(start, end),
      late: span(end - length, end),
    }[kind];
  }

  return (
    <div
      role="img"
      aria-label={`Timeline, ${clock(first)} to ${clock(last)}`}
      className={styles.timeline}
      data-compact={compact}
    >
      <div className={styles.lane}>
        {marks.map((hour) => (
          <span key={hour} className={styles.hour} style={{ left: `${share(hour)}%` }}>
            {clock(hour)}
          </span>
        ))}
      </div>
      {sunrise && sunset && (
        <div className={`${styles.lane} ${styles.sky}`} title={`Sunrise ${clock(sunrise)}, sunset ${clock(sunset)}`}>
          <span className={styles.day} style={span(sunrise, sunset)} />
          {goldenHour && <span className={styles.golden} style={span(goldenHour, sunset)} />}
        </div>
      )}
      <div className={`${styles.lane} ${styles.blocks}`}>
        {blocks.map((block) => (
          <span
            key={block.id}
            className={styles.block}
            data-type={block.type}
            style={{ ...span(block.plannedStart, plannedEnd(block)), background: colourOfBlock(day, block.id) }}
            title={line(
              numberedTitle(block),
              sceneLine(block),
              `${clock(block.plannedStart)}–${clock(plannedEnd(block))}`,
            )}
          >
            {!compact && numberedTitle(block)}
          </span>
        ))}
        {planProblems.map((problem) => (
          <span
            key={problem.blockId + problem.message}
            className={styles.problem}
            data-kind={problem.kind}
            style={problemSpan(problem)}
          />
        ))}
        <span className={styles.wrap} style={{ left: `${share(wrapTime)}%` }}>
          {!compact && last === toMs(wrapTime) && 'Wrap'}
        </span>
        {atRisk.map((prospect) => (
          <span
            key={prospect.deadline.id}
            className={styles.due}
            style={{ left: `${share(prospect.dueAt)}%` }}
            title={describeRisk(prospect, clock)}
          />
        ))}
        {status === 'live' && (
          <span className={styles.now} style={{ left: `${share(now)}%` }} title={`Now, ${clock(now)}`} />
        )}
      </div>
    </div>
  );
}
