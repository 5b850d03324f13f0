import { timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { type DeliveryState, notAllowed } from '@shootday/core';

export const TEXT_EVENTS_PATH = '/texts/events';

/** The code of a failure because the person has told the provider to stop. */
export const OPTED_OUT = 'opted out';

export interface Sms {
  /** The delivery's. It is the same at each attempt. */
  id: string;
  /** In international form. */
  to: string;
  body: string;
  /** How long the provider may hold it back before it gives up. */
  validSeconds: number;
}

export interface IncomingText {
  /** The provider's. It is the same if the provider repeats itself. */
  messageId: string;
  from: string;
  body: string;
}

export type SmsEvent = IncomingText | { deliveryId: string; state: DeliveryState };

export interface SmsProvider {
  /** Its texts stay on this computer. */
  local?: true;
  /** Throws a `DeliveryFailure`. */
  send(sms: Sms): Promise<void>;
  /** Reads what the provider posted to us, and refuses it unless the provider signed it. */
  hear?(request: { query: string; headers: IncomingHttpHeaders; body: string }): SmsEvent | undefined;
  /** Tells the provider where to post, if it must be told ahead. */
  listen?(): Promise<void>;
  /** Says what it found, and throws unless the provider accepts the account. It sends no text. */
  verify?(): Promise<string>;
}

export interface SmsAccount {
  /** With the user and password in it. */
  url: string;
  /** Where the provider can reach this server. Without it, there are no reports or replies. */
  eventsUrl?: string;
  timeout?: number;
}

export function splitAccount(url: string): {
  base: string;
  user: string;
  password: string;
  headers: { authorization: string };
} {
  const address = new URL(url);
  const [user, password] = [decodeURIComponent(address.username), decodeURIComponent(address.password)];
  const authorization = `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;
  return { base: address.origin + address.pathname.replace(/\/$/, ''), user, password, headers: { authorization } };
}

export function requireSignature(given: unknown, expected: string): void {
  const [theirs, ours] = [Buffer.from(String(given)), Buffer.from(expected)];
  if (theirs.length !== ours.length || !timingSafeEqual(theirs, ours)) throw notAllowed();
}
