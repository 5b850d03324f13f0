import { type Day, formatMinutes, formatMoney, isolate, missedDeadlines, type Office, wordsFor } from '@shootday/core';
import { type Content, paperClock, tableSection } from '../layout';

export function deadlinesSection({ workspace }: Office, day: Day): Content {
  const clock = paperClock(workspace, day.shoot);
  return tableSection('Deadlines missed', missedDeadlines(day), [
    { head: 'Deadline', width: 5, cell: ({ deadline }) => isolate(wordsFor(deadline).title) },
    { head: 'Due', width: 1, cell: ({ dueAt }) => clock(dueAt) },
    { head: 'Happened', width: 1, cell: ({ at }) => clock(at) },
    { head: 'Late by', width: 1, right: true, cell: ({ minutesOver }) => formatMinutes(minutesOver) },
    {
      head: 'Estimated cost',
      width: 2,
      right: true,
      optional: true,
      cell: ({ cost }) => cost > 0 && formatMoney(cost, day.shoot.currency),
    },
  ]);
}
