import { count } from '../text';

export const CALLSHEET_TEXT = {
  aboutSending: 'Each person gets their own call, the PDF and a calendar entry.',
  sendTo: 'Send to',
  sendTest: 'Send a test to me',
  changedMeanwhile: 'Someone has just changed the callsheet.',
  acceptChange: 'Go on with their change',
  remind: 'Remind unopened',
  getLink: 'Get their link',
  confirmByPhone: 'Mark confirmed by phone',
  message: 'Message (optional)',
  writeMessage: 'Write them a message',
  messageTo: (name: string): string => `Message to ${name}`,
  sendMessage: 'Send the message',
  moveCalls: 'Move calls',
  moveTheirCall: 'Move their call',
  whoseCalls: 'Whose calls',
  moveSchedule: 'Move the schedule too. Wrap stays.',
  moveOnly: 'Move only',
  moveAndSend: (people: number): string => `Move and send to ${people}`,
  callOff: 'Call off the day',
  callOffReason: 'Reason (optional)',
  putBackOn: 'Put back on',
  putDayBackOn: 'Put the day back on',
  slipped: (people: number): string =>
    `The day has slipped, and ${count(people, 'person', 'people')} not yet in would only wait.`,
} as const;
