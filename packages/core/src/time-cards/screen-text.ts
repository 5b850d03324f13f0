import { count } from '../text';

export const DAY_NOTES_TEXT = {
  title: 'Delays and incidents',
  addDelay: 'Note a delay',
  minutesLost: 'Minutes lost',
  addIncident: 'Note an incident',
  whatHappened: 'What happened',
} as const;

export const TIME_CARD_TEXT = {
  title: 'Time cards',
  meals: 'Meals',
  aboutMeals: 'Such as 12:00 to 12:30, or None',
  school: 'School',
  rest: 'Rest and recreation',
  whenDidTheyEat: 'When did they eat?',
  sameFor: (others: number): string => `The same for ${count(others, 'other')} with no meal recorded`,
  send: (cards: number): string => `Send ${count(cards, 'card')}`,
  approve: (cards: number): string => `Approve ${count(cards, 'card')}`,
  withdraw: 'Withdraw the approval',
  estimate: 'Pay is an estimate for payroll, with no tax or fringes.',
  aboutSending: 'Each person gets a link to their own card, with their pay, and agrees or disputes it.',
  aboutApproving: 'An approved card becomes spending.',
  aboutLink: 'It shows their pay, so give it to them alone.',
} as const;
