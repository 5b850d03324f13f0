import { MINUTE, outlook, rescue } from '@shootday/core';
import { expect, onTestFinished, test } from 'vitest';
import { sampleShoots } from '../../apps/cli/dev/samples';
import { MEMBERS } from '../support/plans';
import { startSite } from '../support/site';

// The sample's day is moved in steps of five minutes, so one that is made now starts as late as any can.
const now = '2026-10-14T11:44:50-07:00';

test('for half an hour, the sample commercial is at risk and its best plan meets every deadline', async () => {
  const site = await startSite({ now, samples: sampleShoots });
  onTestFinished(() => site.close());
  site.setTime(now);
  await site.call('owner', 'POST', '/samples');
  const log = await site.server.services.workspaceLogs.current(site.workspaceId);
  const workspace = await log.workspace();
  const shoots = await (await log.records('shoots')).find({ title: 'Morning Kite commercial' }).sort('date').toArray();
  const [day, nextDay] = await Promise.all(shoots.map(({ id }) => log.day(id)));
  const kindsIn = ({ atRisk }) => atRisk.map(({ deadline }) => deadline.kind).sort();
  for (const minutes of [0, 1, 10, 20, 30]) {
    const situation = { day, nextDay, workspace, actor: MEMBERS.ad, now: Date.parse(now) + minutes * MINUTE };
    expect(kindsIn(outlook(situation))).toEqual(['light', 'meal', 'minor', 'wrap']);
    expect(kindsIn(rescue(situation).plans[0].consequence.outlook)).toEqual([]);
  }
});
