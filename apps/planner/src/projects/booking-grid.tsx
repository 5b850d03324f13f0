import { Alert, EmptyState, Stack, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { useClient, useShoots } from '@shootday/client/react';
import {
  bookingWarnings,
  count,
  formatDate,
  groupBy,
  orderedDays,
  type ProjectDay,
  projectScope,
  type Step,
  sortBy,
  step,
} from '@shootday/core';
import { CalendarCheck } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { Grid } from '../grid/grid';
import type { CellEdit, GridColumn } from '../grid/grid-props';
import { useDays } from '../planning/use-days';
import { attempt } from '../sync/use-act';
import { MergeAndSplit } from './merge-and-split';
import { useOpenProject } from './project-context';

const ALL = 'all';
const WARNINGS_LISTED = 3;

/** A phone has only names and days of the month, so that a working week fits. */
function columnsFor(days: readonly ProjectDay[], isNarrow: boolean): GridColumn[] {
  const name: GridColumn = { key: 'name', title: 'Name', width: isNarrow ? 112 : 180, readOnly: true, naming: true };
  const all: GridColumn = { key: ALL, title: 'All days', width: 76, look: 'flag' };
  const ofDays = days.map(
    ({ id, date, status }): GridColumn => ({
      key: id,
      ...(isNarrow ? { title: date.slice(-2), width: 44 } : { title: formatDate(date, 'short'), width: 96 }),
      look: 'flag',
      readOnly: status === 'locked',
    }),
  );
  return isNarrow
    ? [name, ...ofDays]
    : [name, { key: 'role', title: 'Role', width: 160, readOnly: true }, all, ...ofDays];
}

function bookingSteps(cells: readonly CellEdit[]): Step[] {
  return [...groupBy(cells, ({ column }) => column.key)].flatMap(([key, ofOneDay]) =>
    [...groupBy(ofOneDay, ({ text }) => /^(y|x|1|true|✓)/i.test(text))].map(([booked, alike]) =>
      step('person.book', { ids: alike.map(({ rowId }) => rowId), shootIds: key === ALL ? undefined : [key], booked }),
    ),
  );
}

/** People by days. */
export function BookingGrid(): ReactNode {
  const client = useClient();
  const project = useOpenProject();
  const shoots = useShoots();
  const { people, details } = project;
  const days = useMemo(() => orderedDays(project), [project]);
  const elsewhere = useDays(
    useMemo(() => {
      const dates = new Set(days.map(({ date }) => date));
      return shoots.filter(
        ({ projectId, date, archived, calledOff }) =>
          projectId !== details.id && dates.has(date) && !archived && !calledOff,
      );
    }, [shoots, days, details.id]),
  );
  const warnings = useMemo(() => bookingWarnings(project, elsewhere), [project, elsewhere]);
  const rowIds = useMemo(
    () =>
      sortBy(
        people.all(),
        ({ kind }) => Number(kind !== 'crew'),
        ({ order }) => order,
      ).map(({ id }) => id),
    [people],
  );
  const isNarrow = useMediaQuery('(width < 48em)', undefined, { getInitialValueInEffect: false });
  const columns = useMemo(() => columnsFor(days, isNarrow), [days, isNarrow]);
  if (people.size === 0 || days.length === 0)
    return (
      <EmptyState
        icon={<CalendarCheck />}
        title="Nobody to book yet"
        description="Add days, and people under Crew. Then tick here who works which day."
      />
    );

  function text(id: string, { key }: GridColumn): string {
    const { name = '', role = '', shootIds = [] } = people.get(id) ?? {};
    if (key === 'name' || key === 'role') return { name, role }[key];
    const isOn =
      key === ALL ? days.every((day) => day.status === 'locked' || shootIds.includes(day.id)) : shootIds.includes(key);
    return isOn ? 'yes' : 'no';
  }
  function book(cells: CellEdit[]): Promise<unknown> {
    const who = new Set(cells.map(({ rowId }) => people.get(rowId)?.name));
    const summary = `Change the days of ${who.size === 1 ? [...who][0] : count(who.size, 'person', 'people')}`;
    return attempt(() =>
      client.dispatch(step('batch', { summary, actions: bookingSteps(cells) }, projectScope(details.id))),
    );
  }
  return (
    <Stack gap={8} mih={0} mah="100%">
      <Grid
        label="People by days"
        {...{ columns, rowIds, text }}
        note={(id, { key }) =>
          warnings.has(`${id}/${key}`) ? { tone: 'warning', message: warnings.get(`${id}/${key}`) } : undefined
        }
        toolbar={(ids) => <MergeAndSplit ids={ids} />}
        onEdit={book}
      />
      <Text size="sm" c="dimmed">
        A locked day keeps its people. Select many cells and press Space to tick them together.
      </Text>
      {warnings.size > 0 && (
        <Alert color="amber" py="xs" flex="none">
          {[...warnings.values()].slice(0, WARNINGS_LISTED).join(' ')}
          {warnings.size > WARNINGS_LISTED && ' The others are marked in the grid.'}
        </Alert>
      )}
    </Stack>
  );
}
