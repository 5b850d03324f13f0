import { defineUpgrade } from './upgrade';

/** A revision's message did not say whom it was for, so it goes only to those who were last sent that revision. */
export const messagesAsRecords = defineUpgrade({
  name: 'messages as records',
  scope: 'shoot',
  collections: ['callsheetMessages', 'callsheetRevisions', 'callsheetSends'],
  records({ callsheetMessages, callsheetRevisions, callsheetSends }) {
    const messages = callsheetRevisions.flatMap(({ id, number, message, issuedAt, issuedBy }) => {
      const bookingIds = callsheetSends.flatMap(({ revision, bookingId }) => (revision === number ? bookingId : []));
      return message ? { id, text: message, bookingIds, sentAt: issuedAt, sentBy: issuedBy } : [];
    });
    return {
      callsheetMessages: [...callsheetMessages, ...messages],
      callsheetRevisions: callsheetRevisions.map(({ message: _, ...revision }) => revision),
    };
  },
});
