import { deadlineText, describeEstimate, describeSlack, describeTimes, line } from '@shootday/core';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button, Empty, Row, Sheet, Text, TONE_COLOURS, useSheets } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { RecordSheet } from './record-sheet';
import { RescueSheet } from './rescue-sheet';
import { useDaySituation } from './situation';

export function DeadlinesSheet(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { open } = useSheets();
  const { prospects = [], atRisk = [], cost = 0 } = useDaySituation()?.outlook ?? {};
  const live = day.shoot.status === 'live';
  return (
    <Sheet
      title="Deadlines"
      detail={line('As the day stands now', describeEstimate(day, cost))}
      footer={atRisk.length > 0 && <Button kind="solid" label="Save the day" onPress={() => open(<RescueSheet />)} />}
    >
      {prospects.map((prospect) => {
        const { deadline } = prospect;
        const slack = describeSlack(prospect);
        return (
          <Row
            key={deadline.id}
            title={deadlineText(deadline).title}
            detail={[describeTimes(prospect, clock), describeEstimate(day, prospect.cost)].filter(Boolean).join('\n')}
            onPress={live && deadline.awaits ? () => open(<RecordSheet prospect={prospect} />) : undefined}
            trailing={
              <Text kind="smallStrong" colour={TONE_COLOURS[slack.tone]}>
                {slack.text}
              </Text>
            }
          />
        );
      })}
      {prospects.length === 0 && (
        <Empty
          icon={Timer}
          title="Nothing is due."
          hint="Lunch, wrap, daylight and a minor’s hours show here while there is work before them."
        />
      )}
    </Sheet>
  );
}
