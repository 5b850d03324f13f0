import { Refusal, SECOND } from '@shootday/core';
import type { z } from 'zod';
import type { DeliveryFailure } from '../deliveries/delivery-failure';
import { callProvider } from '../deliveries/provider-http';
import { countUse, type Limit } from '../members/limits';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

const TIMEOUT_MS = 6 * SECOND;
// Both public services are free, and block a server that asks too much.
const LOOK_UPS: Limit = { name: 'look-ups', max: 200, minutes: 10, message: 'That was too many look-ups.' };

/** The workspace for which something is looked up. */
export interface Asker {
  services: Services;
  workspaceLog: WorkspaceLog;
}

interface Question<Body> {
  /** What a message calls it. */
  service: string;
  url: string;
  searchParams: Record<string, string | number>;
  schema: z.ZodType<Body>;
}

/** Every look-up leaves by this function, so none can go without the owner's consent. Each failure is a `Refusal`. */
export async function askService<Body>(
  { services, workspaceLog }: Asker,
  { service, url, searchParams, schema }: Question<Body>,
): Promise<{ body: Body; headers: Headers }> {
  if (!(await workspaceLog.workspace()).settings.lookUps)
    throw new Refusal('blocked', 'Look-ups are off. The workspace’s owner can turn them on.');
  await countUse(services, LOOK_UPS, workspaceLog.workspaceId);
  // MET Norway refuses a caller that does not say who it is.
  const headers = { 'user-agent': `Shootday ${new URL(services.publicUrl).origin}` };
  const reply = await callProvider(service, url, { method: 'get', searchParams, headers, timeout: TIMEOUT_MS }).catch(
    ({ reason }: DeliveryFailure) => {
      throw new Refusal('unavailable', reason);
    },
  );
  if (!reply.ok) throw new Refusal('unavailable', `${service} answered with error ${reply.status}.`);
  const { data: body } = schema.safeParse(reply.body);
  if (!body) throw new Refusal('unavailable', `${service} gave an answer that could not be read.`);
  return { body, headers: reply.headers };
}

export function asProblem(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  throw error;
}
