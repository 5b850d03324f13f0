import { type Day, departmentOf, groupBy, idsOf, orderedBookings } from '@shootday/core';
import { useState } from 'react';

export interface AnnouncementAudience {
  options: Record<string, string>;
  chosen: string;
  choose(key: string): void;
  /** Those who are ticked, while people are being picked one by one. */
  picked?: string[];
  pick(bookingIds: string[]): void;
  /** Nothing stands for everyone. */
  bookingIds?: string[];
}

/** Whom an announcement is for, in both apps: everyone, a department or some people. */
export function useAnnouncementAudience(day: Day): AnnouncementAudience {
  const [chosen, choose] = useState('everyone');
  const [ticked, pick] = useState<string[]>([]);
  const departments = [...groupBy(orderedBookings(day), departmentOf)].map(([name, people]) => ({
    key: `department ${name}`,
    label: `${name} (${people.length})`,
    ids: idsOf(people),
  }));
  const picked = chosen === 'some' ? ticked : undefined;
  return {
    options: {
      everyone: 'Everyone',
      some: 'Some people',
      ...Object.fromEntries(departments.map(({ key, label }) => [key, label])),
    },
    chosen,
    choose,
    picked,
    pick,
    bookingIds:
      chosen === 'everyone' ? undefined : (picked ?? departments.find(({ key }) => key === chosen)?.ids ?? []),
  };
}
