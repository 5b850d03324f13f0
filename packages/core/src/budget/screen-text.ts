export const BUDGET_TEXT = {
  byCategory: 'By category',
  request: 'Request a change',
  sendRequest: 'Send the request',
  mailAgain: 'Mail it again',
  amountIn: (currency: string): string => `Amount in ${currency}`,
  payer: 'Who pays',
  payerNote: 'Note on the payer',
  receipt: 'The receipt',
  notPriced: 'Not priced',
  askedBy: (name: string, time: string): string => `Asked by ${name}, ${time}`,
  askClient: 'Ask the client',
  askClientToAgree: 'Ask the client to agree',
  aboutClientLink: 'They see only this item, type their name, and agree or decline.',
  reverse: 'Reverse the decision',
  aboutReversing: (amount: string): string =>
    `The decision stays on record, and a linked change of ${amount} puts it right.`,
} as const;
