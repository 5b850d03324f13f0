import { MEMBERS } from './plans';

export const [A, B, C] = ['shooterA', 'shooterB', 'shooterC'].map((key) => MEMBERS[key].id);

/** Shooter A has four shots, and shooter B has one. */
export const SMALL_WEDDING = {
  type: 'event',
  wrap: '21:00',
  blocks: [
    ['15:00', 60, 'Ceremony', { shots: ['Aisle', 'Vows', 'Rings'].map((label) => [label, 5, { shooterId: A }]) }],
    [
      '16:00',
      60,
      'Drinks',
      {
        shots: [
          ['Toast', 5, { shooterId: A, mustGet: true }],
          ['Guests', 20, { shooterId: B }],
        ],
      },
    ],
  ],
};

/** At 17:10, B has 25 minutes of work before a must-get that is due by 17:30. */
export function lastChanceDay(shotsOfC = [['Canapés', 5, { shooterId: C }]]) {
  const grandparents = ['Grandparents', 5, { shooterId: B, mustGet: true, lastChance: '2026-10-14T17:30:00-07:00' }];
  const shots = [['Groups', 25, { shooterId: B }], ...shotsOfC, grandparents];
  return { type: 'event', wrap: '21:00', blocks: [['17:00', 60, 'Drinks', { shots }]] };
}
