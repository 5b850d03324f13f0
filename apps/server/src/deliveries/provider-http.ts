import { SECOND } from '@shootday/core';
import ky, { type Options } from 'ky';
import { DeliveryFailure } from './delivery-failure';

const USUAL_TIMEOUT_MS = 15 * SECOND;
const NEVER_CONNECTED = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|UND_ERR_CONNECT_TIMEOUT)$/;

/** The code of a failure after which the provider may have the message, or may not. */
export const NO_ANSWER = 'no answer';

export interface ProviderReply {
  ok: boolean;
  status: number;
  headers: Headers;
  /** Nothing, unless it is JSON. */
  body: unknown;
}

/** One request, with no redirect followed. Trying again is left to the queue. */
export async function callProvider(
  provider: string,
  url: string,
  { timeout = USUAL_TIMEOUT_MS, ...options }: Options & { timeout?: number },
): Promise<ProviderReply> {
  try {
    const reply = await ky(url, {
      method: 'post',
      ...options,
      retry: 0,
      redirect: 'error',
      throwHttpErrors: false,
      // ky's own timeout ends with the headers.
      timeout: false,
      signal: AbortSignal.timeout(timeout),
    });
    return {
      ok: reply.ok,
      status: reply.status,
      headers: reply.headers,
      body: await reply.json().catch(() => undefined),
    };
  } catch (error) {
    const code = (error as { cause?: { code?: string } }).cause?.code ?? '';
    throw NEVER_CONNECTED.test(code)
      ? new DeliveryFailure(code, `${provider} cannot be reached.`, false)
      : new DeliveryFailure(NO_ANSWER, `${provider} did not answer.`, false);
  }
}
