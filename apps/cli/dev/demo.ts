import { randomUUID } from 'node:crypto';
import { type Role, SYSTEM, step } from '@shootday/core';
import { addSamples, createWorkspace, type Database, type Services } from '@shootday/server';

const OWNER = 'owner@demo.test';
const MEMBERS: { name: string; email: string; role: Role }[] = [
  { name: 'Kaia Farrowby', email: 'producer@demo.test', role: 'producer' },
  { name: 'Zoë Müller', email: 'ad@demo.test', role: 'ad' },
  { name: 'Ada Quill', email: 'shooter-a@demo.test', role: 'shooter' },
  { name: 'Ben Tarrow', email: 'shooter-b@demo.test', role: 'shooter' },
];

export async function isDemo(database: Database): Promise<boolean> {
  return (await database.records('members').findOne({ email: OWNER })) !== null;
}

/** Fills an empty database with a workspace, a member of each role and the samples. Returns who can sign in. */
export async function fillDemo(services: Services): Promise<string[] | undefined> {
  const { database, workspaceLogs } = services;
  if (!(await database.counters.findOne())) {
    const company = {
      name: 'Kite String Pictures',
      timeZone: 'America/Los_Angeles',
      currency: 'USD',
      country: 'US',
      paper: 'letter',
    } as const;
    const workspaceLog = workspaceLogs.of(
      await createWorkspace(services, { ...company, ownerName: 'Odile Marsh', email: OWNER }),
    );
    await workspaceLog.perform(
      SYSTEM,
      step('batch', { actions: MEMBERS.map((member) => step('member.add', { ...member, id: randomUUID() })) }),
    );
    await addSamples(services, workspaceLog);
  }
  return (await isDemo(database)) ? [OWNER, ...MEMBERS.map(({ email }) => email)] : undefined;
}
