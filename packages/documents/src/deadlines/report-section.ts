import {
  type Day,
  deadlineText,
  formatMinutes,
  formatMoney,
  isolate,
  missedDeadlines,
  type Workspace,
} from '@shootday/core';
import { type Content, paperClock, tableSection } from '../layout';

export function deadlinesSection({ settings }: Workspace, day: Day): Content {
  const clock = paperClock(settings, day.shoot);
  return tableSection('Deadlines missed or not recorded', missedDeadlines(day), [
    { head: 'Deadline', width: 5, cell: ({ deadline }) => isolate(deadlineText(deadline).title) },
    { head: 'Due', width: 1, cell: ({ dueAt }) => clock(dueAt) },
    { head: 'Happened', width: 1.3, cell: ({ state, at }) => (state === 'missed' ? clock(at) : 'Not recorded') },
    {
      head: 'Late by',
      width: 1,
      right: true,
      cell: ({ minutesOver }) => minutesOver > 0 && formatMinutes(minutesOver),
    },
    {
      head: 'Estimated cost',
      width: 2,
      right: true,
      optional: true,
      cell: ({ cost }) => cost > 0 && formatMoney(cost, day.shoot.currency),
    },
  ]);
}
