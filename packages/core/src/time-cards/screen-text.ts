export const DAY_NOTES_TEXT = {
  title: 'Delays and incidents',
  addDelay: 'Note a delay',
  minutesLost: 'Minutes lost',
  addIncident: 'Note an incident',
  whatHappened: 'What happened',
} as const;
