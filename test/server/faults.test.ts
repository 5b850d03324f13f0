import { runFaults } from '../cluster/run-faults';
import { expect, test } from '../support/server-test';

test('nothing is lost or doubled while servers, database, network, mail, texts, push and disk each fail', {
  timeout: 600_000,
}, async ({ folder }) => {
  const result = await runFaults({ folder, actions: 1200, seed: 7 });
  expect(result).toMatchObject({ actions: 1200, problems: [] });
  expect(result.expenses).toBeGreaterThan(0);
});
