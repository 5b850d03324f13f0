import {
  type ActionType,
  describeConsequence,
  describeKnockOn,
  describeRisk,
  type Plan,
  rescue,
  type Situation,
} from '@shootday/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, Callout, Empty, SectionHeading, Sheet, Stack, Text, TONE_COLOURS } from '../kit';
import { useClock } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useDaySituation } from './situation';

const NOT_ENOUGH = 'No plan meets every deadline. This one comes closest.';
const NOTHING_TO_CUT =
  'No plan helps: nothing before the deadline can be dropped or shortened. In the planner, give a shot a shortest length or clear its must-get.';

function Offer({
  name,
  plan,
  situation,
  best,
}: {
  name: string;
  plan: Plan;
  situation: Situation;
  best?: boolean;
}): ReactNode {
  const act = useAct();
  const clock = useClock();
  const { changes, consequence, step } = plan;
  const { full, tone } = describeConsequence(consequence);
  const { atRisk, timing } = consequence.outlook;
  const untouched = atRisk.filter((prospect) => ![...consequence.worse, ...consequence.better].includes(prospect));
  return (
    <>
      <SectionHeading
        title={name}
        aside={atRisk.length === 0 ? 'Meets every deadline' : `${atRisk.length} still at risk`}
      />
      <Stack padded gap="xs">
        {changes.map((change) => (
          <Text key={change} kind="strong">
            {change}
          </Text>
        ))}
        <Text kind="small" colour={TONE_COLOURS[tone]}>
          {full}
        </Text>
        {untouched.map((prospect) => (
          <Text key={prospect.deadline.id} kind="small" colour="red">
            {describeRisk(prospect, clock)}
          </Text>
        ))}
        <Text kind="small" colour="soft">
          Today ends {clock(timing.wrap)}. {describeKnockOn(situation, consequence, clock)}
        </Text>
        <Button
          kind={best ? 'solid' : 'plain'}
          label="Apply"
          spoken={`Apply: ${changes.join(', ')}`}
          onPress={() => act(step.type as ActionType, step.args)}
        />
      </Stack>
    </>
  );
}

/** The plans follow the day for as long as the sheet is open. If they change, they must be looked at again before one is applied. */
export function RescueSheet(): ReactNode {
  const seen = useDaySituation();
  const { plans = [], lastResorts = [] } = useMemo(() => seen && rescue(seen.situation, seen.outlook), [seen]) ?? {};
  const offered = JSON.stringify([...plans, ...lastResorts].map(({ step }) => step));
  const [read, setRead] = useState(offered);
  if (!seen?.outlook.atRisk.length)
    return (
      <Sheet title="Save the day">
        <Empty icon={CircleCheck} title="No deadline is at risk now." />
      </Sheet>
    );
  if (offered !== read) {
    return (
      <Sheet
        title="Save the day"
        footer={<Button kind="solid" label="Show the new plans" onPress={() => setRead(offered)} />}
      >
        <Stack padded>
          <Callout colour="amber">The day has moved on, so the plans were worked out again.</Callout>
        </Stack>
      </Sheet>
    );
  }

  const { situation } = seen;
  return (
    <Sheet title="Save the day" detail="Nothing changes until you apply a plan, and one Undo takes it back.">
      {plans[0]?.consequence.outlook.atRisk.length !== 0 && (
        <Stack padded>
          <Callout colour="amber">{plans.length > 0 ? NOT_ENOUGH : NOTHING_TO_CUT}</Callout>
        </Stack>
      )}
      {plans.map((plan, index) => (
        <Offer
          key={plan.changes.join()}
          name={index === 0 ? 'Best plan' : `Plan ${index + 1}`}
          best={index === 0}
          plan={plan}
          situation={situation}
        />
      ))}
      {lastResorts.map((plan) => (
        <Offer key={plan.changes.join()} name="With the crew’s agreement" plan={plan} situation={situation} />
      ))}
    </Sheet>
  );
}
