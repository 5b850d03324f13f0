import { useIsOneOf, useNow } from '@shootday/client/react';
import { forecast, headcount, isRunning, STAFF, timetable } from '@shootday/core';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useState } from 'react';
import { ArrangeRow } from '../arranging/arrange-sheet';
import { DeadlineLine } from '../deadlines/deadline-line';
import { Button, HStack, List, Screen, usePane } from '../kit';
import { useGo } from '../navigation/use-go';
import { PullSceneRow } from '../scenes/pull-scene-sheet';
import { SidesRow } from '../scenes/sides-sheet';
import { useDay } from '../shoots/shoot-context';
import { BlockRow } from './block-row';
import { NothingScheduled } from './nothing-scheduled';

function DayButtons(): ReactNode {
  const go = useGo();
  const { booked, present, late } = headcount(useDay(), useNow());
  return (
    <HStack>
      <Button
        grow={2}
        label="Check-in"
        icon={UserCheck}
        note={`${present} of ${booked} in${late > 0 ? `, ${late} late` : ''}`}
        noteColour={late > 0 ? 'red' : undefined}
        onPress={() => go('CheckIn')}
      />
      <Button grow label="Wrap" spoken="Wrap the day" icon={Flag} onPress={() => go('Wrap')} />
    </HStack>
  );
}

export function ScheduleScreen(): ReactNode {
  const day = useDay();
  const staff = useIsOneOf(STAFF);
  const { slots } = timetable(day);
  const byTheClock = forecast(day, useNow()).slots;
  const [opensAt] = useState(() => Math.max(0, slots.findIndex(({ block }) => isRunning(block)) - 1));
  return (
    <Screen tools={!usePane() && staff && <DeadlineLine />} footer={staff && <DayButtons />}>
      <List
        items={slots}
        opensAt={opensAt}
        rowHeight={120}
        footer={
          <>
            {slots.length <= 1 && <NothingScheduled />}
            <SidesRow />
            <PullSceneRow />
            <ArrangeRow />
          </>
        }
        keyOf={({ block }) => block.id}
        draw={(item, index) => <BlockRow day={day} slot={item} byTheClock={byTheClock[index] ?? item} />}
      />
    </Screen>
  );
}
