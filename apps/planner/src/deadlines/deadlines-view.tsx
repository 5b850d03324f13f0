import { Fieldset, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { useSituation } from '@shootday/client/react';
import { deadlineText, describeEstimate, describeSlack } from '@shootday/core';
import type { ReactNode } from 'react';
import { RecordList } from '../kit/record-list';
import { TONE_COLOURS } from '../kit/theme';
import { useClock, useDay } from '../shoots/day-context';
import { useMay } from '../sync/use-act';
import { DeadlineWarnings } from './deadline-warnings';
import { FillOvertimeRate } from './fill-overtime-rate';
import { MinorsLimits } from './minors-limits';
import { PresetPicker } from './preset-picker';
import { RuleInput } from './rule-input';

function Prospects(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const prospects = useSituation(day)?.outlook.prospects ?? [];
  return (
    <RecordList
      empty="Deadlines appear once the day has a schedule."
      rows={prospects.map((prospect, place) => ({ ...prospect, id: String(place), left: describeSlack(prospect) }))}
      columns={[
        { head: 'Deadline', width: '32%', line: 'first', cell: ({ deadline }) => deadlineText(deadline).title },
        { head: 'Due', width: 100, cell: ({ dueAt }) => clock(dueAt) },
        { head: 'Heading for', width: 100, cell: ({ at }) => clock(at) },
        {
          head: 'How it stands',
          cell: ({ left }) => (
            <Text span inherit fw={600} c={TONE_COLOURS[left.tone]}>
              {left.text}
            </Text>
          ),
        },
        { head: 'Cost', cell: ({ cost }) => describeEstimate(day, cost) },
      ]}
    />
  );
}

export function DeadlinesView(): ReactNode {
  return (
    <Group align="start" gap="xl" maw={1400}>
      <Stack flex="2 1 600px" miw={0}>
        <Title order={2}>This day</Title>
        <Prospects />
        <DeadlineWarnings />
        <Text size="sm" c="dimmed">
          In Schedule, a block can be fixed, or must end by a time or by sunset. In People, give a minor’s age and
          scenes, and anyone’s hard out. Deadlines warn, and never block.
        </Text>
      </Stack>
      <Fieldset variant="unstyled" flex="1 1 340px" miw={0} disabled={!useMay('deadlines.edit')}>
        <Stack>
          <Title order={2}>Limits</Title>
          <PresetPicker />
          <SimpleGrid cols={2}>
            <RuleInput field="firstMealMinutes" label="First meal within" about="Of crew call" />
            <RuleInput field="nextMealMinutes" label="Next meal within" about="Of the last one’s end" />
            <RuleInput field="graceMinutes" label="Grace" about="A meal may be this late" />
            <RuleInput field="restMinutes" label="Rest between days" about="From wrap to next call" />
          </SimpleGrid>
          <Title order={2} mt="md">
            Rates
          </Title>
          <Text size="sm" c="dimmed" mt={-12}>
            Your own figures, for estimates. Without them, the phone shows minutes alone.
          </Text>
          <SimpleGrid cols={2} style={{ alignItems: 'end' }}>
            <RuleInput field="overtimeRate" label="Overtime, whole crew" about="The cost of one period after wrap" />
            <RuleInput field="overtimePeriodMinutes" label="Overtime period" about="Each one begun counts in full" />
            <RuleInput field="mealRate" label="Late meal, a head" about="The penalty for each person" />
            <RuleInput field="mealPeriodMinutes" label="Penalty period" about="It is paid again for each one begun" />
            <RuleInput field="mealHeads" label="Heads" about="How many people get it" placeholder="Everyone booked" />
          </SimpleGrid>
          <FillOvertimeRate />
          <Title order={2} mt="md">
            Minors
          </Title>
          <MinorsLimits />
        </Stack>
      </Fieldset>
    </Group>
  );
}
