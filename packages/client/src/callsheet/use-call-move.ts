import { type ArgsOf, type Booking, callGroups, type Day, mayMoveSchedule, type SlipOffer } from '@shootday/core';
import { useState } from 'react';
import { useClient } from '../react/hooks';

export type WhoseCalls = { only?: Booking; offer?: SlipOffer };

interface Choices {
  /** A group's key. Its people follow the day, so someone who is booked or checks in meanwhile is treated rightly. */
  chosen: string;
  direction: 'Later' | 'Earlier';
  withSchedule: boolean;
}

export interface CallMove extends Choices {
  groups: ReturnType<typeof callGroups>;
  bookingIds: string[];
  /** The schedule may move along with these calls. */
  wholeDay: boolean;
  choose(choices: Partial<Choices>): void;
  moveBy(minutes: number): ArgsOf<'callsheet.moveCalls'>;
}

/** The state of the form that moves calls, for both apps. */
export function useCallMove(day: Day, whose: WhoseCalls): CallMove {
  const client = useClient();
  const groups = callGroups(day, client.now(), whose);
  const [choices, setChoices] = useState<Choices>({
    chosen: groups[0]?.key ?? '',
    direction: 'Later',
    withSchedule: true,
  });
  const { bookingIds = [] } = groups.find(({ key }) => key === choices.chosen) ?? {};
  const wholeDay = !whose.only && mayMoveSchedule(day, bookingIds);
  return {
    ...choices,
    groups,
    bookingIds,
    wholeDay,
    choose: (changed) => setChoices((before) => ({ ...before, ...changed })),
    moveBy: (minutes) => ({
      minutes: (choices.direction === 'Later' ? 1 : -1) * minutes,
      bookingIds,
      withSchedule: wholeDay && choices.withSchedule,
    }),
  };
}
