import { Button } from '@mantine/core';
import { useLive, useNow } from '@shootday/client/react';
import {
  blockTitle,
  COVERAGE_TEXT,
  count,
  coverage,
  type Day,
  groupBy,
  line,
  mustGetRisks,
  type Shot,
  type ShotTally,
  sceneLabel,
  sceneNow,
  shotNames,
  standing,
  tallyShots,
} from '@shootday/core';
import { type ReactNode, useEffect, useRef } from 'react';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { wrapLine } from '../shoots/wrap-line';
import './board.css';

const NEXT_SHOWN = 3;

type Share = ShotTally & { key: string; name: string };

function byScene(day: Day, shots: readonly Shot[]): Share[] {
  return [...groupBy(shots, ({ blockId }) => day.blocks.get(blockId))].flatMap(([block, inBlock]) =>
    block ? [{ key: block.id, name: blockTitle(block), ...tallyShots(inBlock) }] : [],
  );
}

/** Nobody touches a wall screen, so it would go to sleep. A browser may say no, and the board works without it. */
function useWakeLock(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    const ask = (): void => {
      lock = navigator.wakeLock?.request().catch(() => undefined);
    };
    ask();
    document.addEventListener('visibilitychange', ask);
    return () => {
      document.removeEventListener('visibilitychange', ask);
      void lock?.then((held) => held?.release());
    };
  }, []);
}

/** Read-only, for a screen across the room. */
export function BoardView(): ReactNode {
  const day = useDay();
  const workspace = useLoadedWorkspace();
  const now = useNow();
  const clock = useClock();
  const offline = useLive(({ connection }) => connection === 'offline');
  const board = useRef<HTMLDivElement>(null);
  useWakeLock();

  const stands = standing(day, now);
  const { headline, tone } = stands;
  const scene = sceneNow(day, now);
  const { current, coming } = scene;
  const whole = coverage(workspace, day);
  const isEvent = day.shoot.type === 'event';
  const shares: Share[] = isEvent
    ? whole.lanes.map((lane) => ({ ...lane, key: lane.shooterId ?? '' }))
    : byScene(day, whole.shots);
  const [shooting] = isEvent ? [] : day.shots.where('status', 'rolling');
  const atRisk = mustGetRisks(workspace, day, now).map(({ shot }) => shot);

  return (
    <div className="board-frame" ref={board}>
      <div className="board">
        <div className="board-top">
          <div>
            <p className="board-soft">{day.shoot.title}</p>
            <p className="board-huge">{clock(now)}</p>
          </div>
          <div className="board-standing">
            <p className="board-soft">{wrapLine(day, stands, clock)}</p>
            <p className="board-huge" data-tone={offline ? 'at risk' : tone}>
              {offline ? 'Offline' : headline}
            </p>
          </div>
        </div>
        <section>
          <h2>{sceneLabel(scene)}</h2>
          <p className="board-large">{current ? blockTitle(current.block) : COVERAGE_TEXT.nothingRunning}</p>
          <p>{line(shooting?.label, shooting?.description)}</p>
          <p className="board-soft">{current && `${clock(current.start)} to ${clock(current.end)}`}</p>
          {coming.length > 0 && <h2>Next</h2>}
          {coming.slice(0, NEXT_SHOWN).map(({ block, start }) => (
            <p key={block.id}>
              <b>{clock(start)}</b> {blockTitle(block)}
            </p>
          ))}
        </section>
        <section>
          <h2>Coverage</h2>
          <p className="board-large">{`${whole.done} of ${count(whole.shots.length, 'shot')}`}</p>
          <p className="board-soft">{count(whole.mustGetsLeft, 'must-get')} left</p>
          {atRisk.length > 0 && (
            <p data-tone="at risk">
              {day.shoot.status === 'locked' ? 'Missed' : 'At risk'}: {shotNames(atRisk)}
            </p>
          )}
          <div className="board-shares" data-many={shares.length > 5}>
            {shares.map(({ key, name, done, shots }) => (
              <label key={key}>
                <span>{name}</span>
                <b>{`${done}/${shots.length}`}</b>
                <progress value={done} max={shots.length || 1} />
              </label>
            ))}
          </div>
        </section>
      </div>
      <Button className="board-expand" color="dark" onClick={() => board.current?.requestFullscreen?.()}>
        Full screen
      </Button>
    </div>
  );
}
