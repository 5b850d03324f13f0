import { useNow } from '@shootday/client/react';
import {
  type BoardDay,
  count,
  DAY,
  type DropEffect,
  dayBreakLine,
  FORECAST_DAYS,
  formatMoney,
  HOUR,
  line,
  projectDayName,
  toMs,
} from '@shootday/core';
import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { Link } from 'wouter';
import { RainOnDay } from '../weather/rain-note';
import styles from './stripboard.module.css';

interface DayBreakProps {
  boardDay: BoardDay;
  effect: DropEffect | undefined;
  dragging: boolean;
  /** Without it, no cost is shown. */
  currency: string | undefined;
}

function effectText({ effect, dragging, currency }: DayBreakProps): string {
  const { faults = [], holdDays = 0, cost = 0 } = effect ?? {};
  const sign = (change: number): string => (change > 0 ? '+' : '−');
  return line(
    dragging && faults.length === 0 && 'Fits',
    ...faults,
    holdDays !== 0 && sign(holdDays) + count(Math.abs(holdDays), 'hold day'),
    cost !== 0 && currency && sign(cost) + formatMoney(Math.abs(cost), currency, { short: true }),
  );
}

function whyClosed({ off, status }: BoardDay['day']): string {
  if (off) return 'Called off';
  return status === 'locked' ? 'Wrapped' : 'In the past';
}

export const DayBreak = memo(function DayBreak(props: DayBreakProps): ReactNode {
  const { boardDay, effect } = props;
  const { day, open, strips } = boardDay;
  const totals = open || strips.length > 0 ? dayBreakLine(boardDay) : undefined;
  const isForecast = Math.abs(toMs(day.start) - useNow(HOUR)) < FORECAST_DAYS * DAY;
  const isGood = open ? effect?.faults.length === 0 && effect.cost <= 0 : day.status === 'locked' && !day.off;
  return (
    <>
      <div className={styles.dayBreak}>
        <Link href={`/shoots/${day.id}/schedule`} draggable={false}>
          {projectDayName(day)}
        </Link>
        <span title={totals}>{totals}</span>
        <strong data-good={isGood || undefined}>{open ? effectText(props) : whyClosed(day)}</strong>
      </div>
      {open && isForecast && <RainOnDay shootId={day.id} />}
    </>
  );
}, dequal);
