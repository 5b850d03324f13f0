import { type DocumentRef, MINUTE, Refusal } from '@shootday/core';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Services } from '../services';

const LIFETIME_MS = 10 * MINUTE;

export const SignedUrl = z.object({
  url: z.string().describe('A path on this server, good for ten minutes without a token.'),
});
export type SignedUrl = z.infer<typeof SignedUrl>;

/** What a URL allows. Each method signs with its own key, so one never passes for the other. */
interface Grants {
  read: { key: string; contentType: string; fileName: string };
  write: { workspaceId: string; file: DocumentRef };
}

export async function signUrl<Use extends keyof Grants>(
  { keys, clock }: Services,
  use: Use,
  grant: Grants[Use],
): Promise<SignedUrl> {
  const token = await new SignJWT({ ...grant })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(clock() + LIFETIME_MS))
    .sign(keys.for(`file ${use}`));
  return { url: `/files/${token}` };
}

export async function openUrl<Use extends keyof Grants>(
  { keys, clock }: Services,
  use: Use,
  token: string,
): Promise<Grants[Use]> {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(clock()) };
    return (await jwtVerify<Grants[Use]>(token, keys.for(`file ${use}`), options)).payload;
  } catch {
    throw new Refusal('forbidden', 'This address has expired. Open the file again from the app.');
  }
}
