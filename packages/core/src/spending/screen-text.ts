export const SPENDING_TEXT = {
  aboutFigures: 'Actual is planned plus approved changes. Left is actual less spent.',
  withoutPay: 'Spent leaves out pay, which only producers see.',
  expenses: 'Expenses',
  add: 'Add an expense',
  vendor: 'Vendor',
  note: 'What it was for',
  tax: 'Tax included',
  payment: 'Paid with',
  payer: 'Whose money',
  duplicate: 'Likely duplicate',
  notADuplicate: 'It is not a duplicate',
  toAccept: 'Receipts to accept',
  floats: 'Floats',
  aboutFloats: 'A float is cash in someone’s hands. Only its receipts are spending.',
  handOut: 'Hand out a float',
  owed: 'Owed out of pocket',
  repay: 'Mark as paid back',
  request: (amount: string): string => `Request ${amount}`,
} as const;

export const FLOAT_TRANSFERS = { 'float.topUp': 'Top up', 'float.return': 'Take back' } as const;
