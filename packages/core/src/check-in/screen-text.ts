export const PEOPLE_TEXT = {
  search: 'Search by name or role',
  noMatch: 'Nobody matches.',
  removed: 'This person was removed from the day.',
  guardianEmail: 'Guardian’s email',
  lunchFor: (people: number): string => `Lunch for ${people}`,
} as const;
