import { defineUpgrade } from './upgrade';

export const signInsWithoutClocks = defineUpgrade({
  name: 'sign-ins without clocks',
  scope: 'workspace',
  collections: ['members'],
  records: ({ members }) => ({ members: members.map(({ signedOutAt: _, ...member }) => member) }),
});
