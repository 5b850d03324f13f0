import {
  blockTitle,
  fold,
  orderedBookings,
  orderedShots,
  parseClock,
  parseMinutes,
  sortBy,
  timeOnDay,
  workBlocks,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { useClock, useDay } from './day-context';
import { PlanTable } from './plan-table';

const readFlag = (text: string): boolean => /^[yxt]/i.test(text);

function useReadTime(): (text: string) => string | undefined {
  const day = useDay();
  return (text) => {
    const clock = parseClock(text);
    return clock && timeOnDay(day, clock);
  };
}

export function ScheduleView(): ReactNode {
  const day = useDay();
  const clock = useClock();
  return (
    <PlanTable
      kind="schedule"
      noun="block"
      rows={workBlocks(day)}
      blank={{}}
      columns={[
        { title: 'Start', field: 'plannedStart', show: (block) => clock(block.plannedStart), read: useReadTime() },
        { title: 'Minutes', field: 'plannedMinutes', read: parseMinutes },
        { title: 'Type', field: 'type' },
        { title: 'Title', field: 'sceneLabel' },
        {
          title: 'Location',
          field: 'locationId',
          show: (block) => day.locations.get(block.locationId)?.name,
          read: (text) => day.locations.all().find(({ name }) => fold(name) === fold(text))?.id,
        },
      ]}
    />
  );
}

export function ShotsView(): ReactNode {
  const day = useDay();
  return (
    <PlanTable
      kind="shots"
      noun="shot"
      rows={orderedShots(day)}
      blank={{ label: 'New shot', blockId: workBlocks(day).pop()?.id }}
      columns={[
        {
          title: 'Scene',
          field: 'blockId',
          show: (shot) => day.blocks.get(shot.blockId)?.sceneLabel,
          read: (text) => workBlocks(day).find((block) => fold(blockTitle(block)) === fold(text))?.id,
        },
        { title: 'Shot', field: 'label' },
        { title: 'Description', field: 'description' },
        { title: 'Minutes', field: 'plannedMinutes', read: parseMinutes },
        { title: 'Must get', field: 'mustGet', read: readFlag },
      ]}
    />
  );
}

export function PeopleView(): ReactNode {
  const clock = useClock();
  return (
    <PlanTable
      kind="crew"
      noun="booking"
      rows={orderedBookings(useDay())}
      blank={{ personName: 'New person' }}
      columns={[
        { title: 'Name', field: 'personName' },
        { title: 'Role', field: 'role' },
        { title: 'Email', field: 'email' },
        { title: 'Phone', field: 'phone' },
        { title: 'Call', field: 'callTime', show: (booking) => clock(booking.callTime), read: useReadTime() },
        { title: 'Talent', field: 'isTalent', read: readFlag },
        { title: 'Age', field: 'age', read: Number },
        { title: 'Guardian', field: 'guardianName' },
      ]}
    />
  );
}

export function LocationsView(): ReactNode {
  return (
    <PlanTable
      kind="locations"
      noun="location"
      rows={sortBy(useDay().locations.all(), ({ name }) => name)}
      blank={{ name: 'New location' }}
      columns={[
        { title: 'Name', field: 'name' },
        { title: 'Address', field: 'address' },
        { title: 'Contact', field: 'onSiteContactName' },
        { title: 'Phone', field: 'onSiteContactPhone' },
      ]}
    />
  );
}
