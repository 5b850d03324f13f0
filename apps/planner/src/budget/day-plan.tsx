import { Button, SegmentedControl, Text } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import { budgetOf, STARTER_SETS, type StarterSet, standsAlone, step } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../kit/confirm-dialog';
import { Section } from '../kit/section';
import { useDaySheet } from '../planning/use-sheet';
import { useOpenProject } from '../projects/project-context';
import { useDay } from '../shoots/day-context';
import { attempt, useAct } from '../sync/use-act';
import { LineGrid, useWholeProjectLines } from './line-grid';
import { Percentages } from './percentages';

const EXTENTS = { day: 'This day', project: 'The whole project' };
type Extent = keyof typeof EXTENTS;

/** A day's own lines, with the whole project's one click away. */
export function DayPlan(): ReactNode {
  const client = useClient();
  const act = useAct();
  const day = useDay();
  const { id: shootId } = day.shoot;
  const sheets = { day: useDaySheet('budget'), project: useWholeProjectLines() };
  const hasProjectLines = useOpenProject()
    .projectCategories.all()
    .some(({ lines }) => lines?.length);
  const offersProject = hasProjectLines || !standsAlone(day.shoot);
  const [extent, setExtent] = useState<Extent>('day');
  const [asking, setAsking] = useState<{ resolve(goesAhead: boolean): void }>();
  function answer(chosen?: Extent): void {
    if (chosen) setExtent(chosen);
    asking?.resolve(chosen !== undefined);
    setAsking(undefined);
  }
  const isOpenDay = extent === 'day' && !sheets.day.locked;
  const actions = (
    <>
      {isOpenDay &&
        (Object.keys(STARTER_SETS) as StarterSet[]).map((set) => (
          <Button
            key={set}
            size="xs"
            variant="default"
            onClick={() => attempt(() => client.dispatch(step('budgetCategory.addStarterSet', { set }, shootId)))}
          >
            Add {STARTER_SETS[set].title} categories
          </Button>
        ))}
      {isOpenDay && offersProject && budgetOf(day).total.planned !== 0 && (
        <Button
          size="xs"
          variant="default"
          onClick={async () => (await act('budgetLine.moveToProject', { shootId })) && setExtent('project')}
        >
          Move these to the whole project
        </Button>
      )}
    </>
  );
  return (
    <Section title="Plan" about="Type, paste or import lines. A category is the sum of its lines." actions={actions}>
      {offersProject && (
        <SegmentedControl
          aria-label="Lines for"
          mr="auto"
          size="xs"
          data={Object.entries(EXTENTS).map(([value, label]) => ({ value, label }))}
          value={extent}
          onChange={(value) => setExtent(value as Extent)}
        />
      )}
      <LineGrid
        live={sheets[extent]}
        beforeImport={offersProject ? () => new Promise((resolve) => setAsking({ resolve })) : undefined}
      />
      {standsAlone(day.shoot) && <Percentages />}
      <ConfirmDialog opened={asking !== undefined} title="What is this budget for?" onClose={() => answer()}>
        <Text size="sm">A bid or an estimate is usually for the whole project.</Text>
        {(Object.keys(EXTENTS) as Extent[]).map((each) => (
          <Button key={each} variant="default" onClick={() => answer(each)}>
            {EXTENTS[each]}
          </Button>
        ))}
      </ConfirmDialog>
    </Section>
  );
}
