import { Anchor, Box, Group, Stack, Text } from '@mantine/core';
import { useProject, useSituation } from '@shootday/client/react';
import {
  carriedFrom,
  count,
  daylight,
  describeRisk,
  findPlanProblems,
  formatMinutes,
  formatPages,
  line,
  type PlanProblem,
  plannedEnd,
  planTotals,
  planWarnings,
  sidesOf,
} from '@shootday/core';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { Link } from 'wouter';
import type { CellNote } from '../grid/grid-props';
import { UnneededCast } from '../projects/unneeded-cast';
import { UnscheduledButton } from '../projects/unscheduled-button';
import { useClock, useDay } from '../shoots/day-context';
import { WrapInput } from '../shoots/wrap-input';
import { MoveMenu } from './move-menu';
import { PrintButton } from './print-button';
import { SheetGrid } from './sheet-grid';
import { colourOfBlock } from './strip-colour';
import { Timeline } from './timeline';
import { useDaySheet } from './use-sheet';

const PROBLEMS_LISTED = 6;

function ProblemList({
  planProblems,
  deadlines,
}: {
  planProblems: readonly PlanProblem[];
  deadlines: string[];
}): ReactNode {
  const { id } = useDay().shoot;
  const problems = [...deadlines.map((message) => ({ blockId: '', kind: 'deadline', message })), ...planProblems];
  return (
    <Group role="status" gap="0 16px" mih={22} fz="sm" c="dimmed">
      {problems.length === 0 && 'No gaps or overlaps, and no deadline is at risk.'}
      {problems.slice(0, PROBLEMS_LISTED).map(({ blockId, kind, message }) => (
        <Text key={blockId + message} inherit c={kind === 'gap' ? undefined : 'amber'}>
          {kind !== 'gap' && <TriangleAlert size={13} />} {message}
        </Text>
      ))}
      {problems.length > PROBLEMS_LISTED && `And ${problems.length - PROBLEMS_LISTED} more.`}
      {deadlines.length > 0 && (
        <Anchor component={Link} href={`/shoots/${id}/deadlines`} inherit underline="always">
          See the deadlines
        </Anchor>
      )}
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
  const seen = useSituation(day);
  const unmet =
    seen?.outlook.prospects.filter(
      (prospect) =>
        (prospect.state === 'missed' || seen.outlook.unrecorded.includes(prospect)) &&
        !seen.outlook.atRisk.includes(prospect),
    ) ?? [];
  const deadlines = [
    ...(seen ? planWarnings(seen.situation.day, seen.outlook, clock) : []),
    ...unmet.map((prospect) => `${describeRisk(prospect, clock)}.`),
  ];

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
        <Box flex={1} miw={0}>
          <Timeline planProblems={planProblems} atRisk={seen?.outlook.atRisk} />
        </Box>
        <Box w={96}>
          <WrapInput />
        </Box>
      </Group>
      {scenes + planProblems.length > 0 && <ProblemList {...{ planProblems, deadlines }} />}
      <SheetGrid
        title="Schedule"
        noun={['block']}
        live={live}
        note={note}
        rowColour={(id) => colourOfBlock(day, id)}
        summary={line(
          count(scenes, 'scene'),
          pageEighths > 0 && `${formatPages(pageEighths)} pages`,
          `${formatMinutes(minutes)} planned`,
          sunrise ? `Sunrise ${clock(sunrise)}, sunset ${clock(sunset)}` : 'Pin a location to see the daylight',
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
