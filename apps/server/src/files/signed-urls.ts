import { MINUTE, Refusal } from '@shootday/core';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Services } from '../services';

const LIFETIME_MS = 10 * MINUTE;

export const SignedUrl = z.object({
  url: z.string().describe('A path on this server, good for ten minutes without a token.'),
});

export interface ReadGrant {
  key: string;
  contentType: string;
  fileName: string;
}

export async function signReadUrl({ keys, clock }: Services, grant: ReadGrant): Promise<z.infer<typeof SignedUrl>> {
  const token = await new SignJWT({ ...grant })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(clock() + LIFETIME_MS))
    .sign(keys.for('file read'));
  return { url: `/files/${token}` };
}

export async function openReadUrl({ keys, clock }: Services, token: string): Promise<ReadGrant> {
  try {
    return (
      await jwtVerify<ReadGrant>(token, keys.for('file read'), {
        algorithms: ['HS256'],
        currentDate: new Date(clock()),
      })
    ).payload;
  } catch {
    throw new Refusal('forbidden', 'This address has expired. Open the file again from the app.');
  }
}
