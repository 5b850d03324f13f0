import { FIVE_CALLS } from './callsheets';
import { test as base } from './server-test';
import { startSmsProvider } from './sms-providers';

export { expect } from 'vitest';

export const test = base.extend({
  /** Starts a provider's stand-in, for a workspace in the US. */
  async provider({ site }, use) {
    let standIn;
    await site.act('workspace.edit', { id: site.workspaceId, set: { country: 'US' } });
    await use(async (name) => {
      standIn = await startSmsProvider(site, name);
      return standIn;
    });
    standIn?.close();
  },
});

export const [INES, TOM] = ['+12135550101', '+12135550102'];
export const BY_PHONE = {
  ...FIVE_CALLS,
  people: [
    ['Ines', '07:00', { phone: '(213) 555-0101' }],
    ['Tom', '07:00', { phone: '213.555.0102' }],
  ],
};

export const linkIn = ({ body }) => /http\S+/.exec(body)[0];
export const noticesOf = async (site, who) => (await site.call(who, 'GET', '/outbox')).body.records.notices ?? [];
