import { randomUUID } from 'node:crypto';
import { isWayToWrite, type Member, MINUTE, NOT_INVITED, pick, Refusal, SIGN_IN_MINUTES } from '@shootday/core';
import { NOT_REMOVED } from '../database/database';
import type { Services } from '../services';
import { sendText } from '../texts/send-text';
import { grantsFor } from './grants';
import { countUse, type Limit } from './limits';
import type { Identity } from './sign-ins';

// Anyone who knows a member's number can ask, and each text is paid for.
const TEXTED_CODES: Limit = {
  name: 'texted codes',
  max: 12,
  minutes: 24 * 60,
  message: 'Too many codes were texted to this number.',
};
const DIGITS_SOUGHT = 6;

/** An owner types the number, so it opens only the workspaces that have it, and none of the member's others. */
export async function identityOfPhone({ database }: Services, typed: string): Promise<Identity & { number: string }> {
  const ending = new RegExp(`${typed.replace(/\D/g, '').slice(-DIGITS_SOUGHT).padStart(DIGITS_SOUGHT, 'x')}$`);
  const alike = await database
    .records('members')
    .find<Member & { phone: string; workspaceId: string }>({ phone: ending, ...NOT_REMOVED }, { sort: { _id: 1 } })
    .toArray();
  const member = alike.find(({ phone }) => isWayToWrite(typed, phone));
  if (!member) throw new Refusal('not_invited', NOT_INVITED);
  const { email, phone: number } = member;
  const workspaceIds = alike.flatMap((other) =>
    other.phone === number && other.email === email ? other.workspaceId : [],
  );
  return { email, number, grants: pick(await grantsFor(database, email), workspaceIds) };
}

export async function textCode(
  services: Services,
  { number, grants }: Identity & { number: string },
  code: string,
): Promise<void> {
  const [workspaceId = ''] = Object.keys(grants);
  await countUse(services, TEXTED_CODES, services.keys.hash('sign-in', number).toString('base64url'));
  await sendText(
    services,
    {
      to: number,
      body: `${code} is your Shootday sign-in code. Give it to nobody.`,
      validMs: SIGN_IN_MINUTES * MINUTE,
    },
    { _id: randomUUID(), workspaceId, kind: 'member.signInCode', payload: {} },
  );
}
