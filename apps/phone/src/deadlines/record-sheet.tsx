import { useNow } from '@shootday/client/react';
import {
  type Block,
  type Booking,
  blockTitle,
  deadlineText,
  type Prospect,
  step,
  timetable,
  toIso,
} from '@shootday/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import LogOut from 'lucide-react-native/icons/log-out';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Row, Sheet, useSheets } from '../kit';
import { TimeSheet } from '../schedule/time-sheet';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

function MealSheet({ block, people = [] }: { block: Block; people?: Booking[] }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const now = useNow();
  const { open } = useSheets();
  const { id } = block;
  const title = `When was ${blockTitle(block)}?`;
  const likely = toIso(Math.min(now, timetable(useDay()).slots.find((slot) => slot.block.id === id)?.start ?? now));
  const breakfasts = people.map((person) => step('booking.edit', { id: person.id, set: { hadBreakfast: true } }));
  const record = (start: string): Promise<boolean> => act('block.record', { id, start });
  return (
    <Sheet title={title}>
      {people.length > 0 && (
        <Row
          icon={Coffee}
          title={`${people.map(({ personName }) => personName).join(', ')} had breakfast`}
          detail="Their meal is then due from crew call."
          onPress={() => act('batch', { summary: 'Had breakfast', actions: breakfasts })}
        />
      )}
      <Row icon={Check} title={`It began at ${clock(likely)}`} onPress={() => record(likely)} />
      <Row
        icon={Clock}
        title="At another time"
        onPress={() => open(<TimeSheet title={title} time={likely} onSave={record} />)}
      />
      <Row icon={Utensils} title="Not yet: start it now" onPress={() => act('block.start', { id })} />
    </Sheet>
  );
}

function LeavingSheet({ booking: { id, personName } }: { booking: Booking }): ReactNode {
  const act = useAct();
  const now = toIso(useNow());
  const { open } = useSheets();
  const title = `When did ${personName} leave?`;
  const record = (checkedOutAt: string): Promise<boolean> => act('booking.correctTimes', { id, set: { checkedOutAt } });
  return (
    <Sheet title={title}>
      <Row icon={LogOut} title="Just now" onPress={() => record(now)} />
      <Row icon={Clock} title="Earlier" onPress={() => open(<TimeSheet title={title} time={now} onSave={record} />)} />
    </Sheet>
  );
}

/** Asks for the time that a deadline is waiting for: a meal's start, or a minor's leaving. */
export function RecordSheet({ prospect: { deadline } }: { prospect: Prospect }): ReactNode {
  const day = useDay();
  const block = day.blocks.get(deadline.awaits?.blockId);
  const booking = day.bookings.get(deadline.awaits?.bookingId);
  if (block && !block.actualStart) return <MealSheet block={block} people={deadline.people} />;
  if (booking && !booking.checkedOutAt) return <LeavingSheet booking={booking} />;
  return <Sheet title={deadlineText(deadline).title} detail="Someone else has just settled this." />;
}
