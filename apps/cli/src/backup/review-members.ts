import { createInterface } from 'node:readline';
import { mailAddressOf, ROLES } from '@shootday/core';
import type { WholeDatabase } from '@shootday/server';
import { type Access, setAccess, whoCanSignIn } from './restored-members';

export type Ask = (question: string) => Promise<string>;

const ANSWERS = new Map<string, Access>([
  ['removed', { removed: true }],
  ...ROLES.map((role): [string, Access] => [role, { role }]),
]);

export async function askAtTerminal(question: string): Promise<string> {
  process.stdout.write(question);
  const lines = createInterface({ input: process.stdin });
  const { done, value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (done) throw new Error('The restore is unfinished until the members are checked. Run it again.');
  return value;
}

/** An empty installation cannot know who has lost access since the backup, so the host is asked before anyone can sign in. */
export async function reviewMembers(database: WholeDatabase, ask: Ask): Promise<void> {
  const answerTo = async (question: string): Promise<string> => (await ask(question)).trim().toLowerCase();
  let problem = '';
  for (;;) {
    const listed = await whoCanSignIn(database);
    const answer = await answerTo(
      `These people can sign in:\n${listed.map(({ label }, index) => `  ${index + 1}. ${label}\n`).join('')}${problem}` +
        'Type the number of anyone who was removed or given another role since the backup, or “ok” if all are right: ',
    );
    if (answer === 'ok') return;
    const chosen = listed[Number(answer) - 1];
    const access =
      chosen && ANSWERS.get(await answerTo(`${chosen.label} is now (${[...ANSWERS.keys()].join(', ')}): `));
    if (!access) problem = 'That is not one of the choices.\n';
    else if (access.role && access.role !== 'shooter' && !mailAddressOf(chosen.member))
      problem = 'Staff need an email address. Invite them with one afterwards.\n';
    else if (await setAccess(database, chosen.member, access)) problem = '';
    else problem = 'A workspace needs an owner. Make someone else an owner first.\n';
  }
}
