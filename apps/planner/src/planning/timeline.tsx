import {
  blockTitle,
  clockIn,
  daylight,
  HOUR,
  line,
  MINUTE,
  type Moment,
  type PlanProblem,
  plannedEnd,
  toMs,
  workBlocks,
} from '@shootday/core';
import type { CSSProperties, ReactNode } from 'react';
import { useClock, useDay } from '../shoots/day-context';
import styles from './timeline.module.css';

const MAX_HOURS = 36;

/** The planned day from left to right, under its daylight, with what does not fit drawn on top. */
export function Timeline({ planProblems }: { planProblems: readonly PlanProblem[] }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { wrapTime, timeZone } = day.shoot;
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
    <div role="img" aria-label={`Timeline, ${clock(first)} to ${clock(last)}`} className={styles.timeline}>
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
            style={span(block.plannedStart, plannedEnd(block))}
            title={line(blockTitle(block), `${clock(block.plannedStart)}–${clock(plannedEnd(block))}`)}
          >
            {blockTitle(block)}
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
          {last === toMs(wrapTime) && 'Wrap'}
        </span>
      </div>
    </div>
  );
}
