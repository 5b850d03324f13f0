import { Group, Stack, Text } from '@mantine/core';
import { useProject } from '@shootday/client/react';
import {
  carriedFrom,
  count,
  daylight,
  findPlanProblems,
  formatMinutes,
  formatPages,
  line,
  type PlanProblem,
  plannedEnd,
  planTotals,
  sidesOf,
} from '@shootday/core';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import type { CellNote } from '../grid/grid-props';
import { UnneededCast } from '../projects/unneeded-cast';
import { UnscheduledButton } from '../projects/unscheduled-button';
import { useClock, useDay } from '../shoots/day-context';
import { WrapInput } from '../shoots/wrap-input';
import { MoveMenu } from './move-menu';
import { PrintButton } from './print-button';
import { SheetGrid } from './sheet-grid';
import { Timeline } from './timeline';
import { useDaySheet } from './use-sheet';

const PROBLEMS_LISTED = 6;

function PlanProblemList({ planProblems }: { planProblems: readonly PlanProblem[] }): ReactNode {
  return (
    <Group role="status" gap="0 16px" mih={22} fz="sm" c="dimmed">
      {planProblems.length === 0 && 'No gaps or overlaps, and every block has time for its shots.'}
      {planProblems.slice(0, PROBLEMS_LISTED).map(({ blockId, kind, message }) => (
        <Text key={blockId + message} inherit c={kind === 'gap' ? undefined : 'amber'}>
          {kind !== 'gap' && <TriangleAlert size={13} />} {message}
        </Text>
      ))}
      {planProblems.length > PROBLEMS_LISTED && `And ${planProblems.length - PROBLEMS_LISTED} more.`}
    </Group>
  );
}

export function ScheduleView(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const live = useDaySheet('schedule');
  const planProblems = useMemo(() => findPlanProblems(day), [day]);
  const { scenes, pageEighths, minutes } = planTotals([day]);
  const hasSides = sidesOf(day, useProject(day.shoot.projectId)).length > 0;
  const { sunrise, sunset } = daylight(day);

  function note(id: string, field: string): CellNote | undefined {
    const block = day.blocks.get(id);
    const warning = (...kinds: PlanProblem['kind'][]): CellNote | undefined => {
      const problem = planProblems.find(({ blockId, kind }) => blockId === id && kinds.includes(kind));
      return problem && { tone: 'warning', message: problem.message };
    };
    if (block && field === 'plannedStart') return { hint: `to ${clock(plannedEnd(block))}`, ...warning('overlap') };
    if (field === 'plannedMinutes') return warning('overfilled', 'late');
    const shots = field === 'sceneLabel' && day.shots.where('blockId', id).length;
    return shots ? { hint: line(count(shots, 'shot'), carriedFrom(block?.carriedFromDates)) } : undefined;
  }

  return (
    <Stack h="100%" gap="xs">
      <Group align="start" wrap="nowrap">
        <Stack gap={4} flex={1} miw={0}>
          <Timeline planProblems={planProblems} />
          {minutes > 0 && <PlanProblemList planProblems={planProblems} />}
        </Stack>
        <div style={{ width: 96 }}>
          <WrapInput />
        </div>
      </Group>
      <SheetGrid
        title="Schedule"
        noun={['block']}
        live={live}
        note={note}
        summary={line(
          count(scenes, 'scene'),
          pageEighths > 0 && `${formatPages(pageEighths)} pages`,
          `${formatMinutes(minutes)} planned`,
          sunrise
            ? `Sunrise ${clock(sunrise)}, sunset ${clock(sunset)}`
            : 'A location’s latitude and longitude add the daylight',
        )}
        tools={(ids) => (
          <>
            <PrintButton paper="schedule" />
            {hasSides && <PrintButton paper="sides" />}
            <UnscheduledButton />
            <MoveMenu type="plan.moveScenes" ids={ids} />
          </>
        )}
      />
      <UnneededCast />
    </Stack>
  );
}
